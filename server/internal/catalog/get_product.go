package catalog

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// GetProduct returns a product with every variant and their levels at the actor's active locations.
func GetProduct(ctx context.Context, db *database.Database, actor authorization.Actor, productID uuid.UUID) (*model.Product, error) {
	return loadProduct(db.Query(ctx), actor, productID)
}

func loadProduct(query *gorm.DB, actor authorization.Actor, productID uuid.UUID) (*model.Product, error) {
	product, err := database.FindOne[model.Product](query.Where("org_id = ? AND id = ?", actor.OrgID, productID))
	if err != nil {
		return nil, err
	}
	product.Variants, err = database.FindAll[model.Variant](query.Where("product_id = ?", productID).Order("sort_key"))
	if err != nil {
		return nil, err
	}
	levels, err := database.FindAll[model.StockLevelDetail](model.SelectStockLevelDetails(query, actor.OrgID).
		Where("variants.product_id = ? AND NOT locations.archived", productID).
		Scopes(actor.RestrictToLocations("stock_levels.location_id", nil)).
		Order("lower(locations.name)"))
	if err != nil {
		return nil, err
	}
	levelsByVariant := lo.GroupByMap(levels, func(level model.StockLevelDetail) (uuid.UUID, model.StockLevel) {
		return level.VariantID, level.StockLevel
	})
	for index, variant := range product.Variants {
		product.Variants[index].StockLevels = levelsByVariant[variant.ID]
	}
	return product, nil
}

// VariantSummary is a variant with its product's name and unit. Archived is true when either is archived.
type VariantSummary struct {
	ID          uuid.UUID
	ProductID   uuid.UUID
	ProductName string
	Name        string
	SKU         string
	Unit        string
	UnitCost    decimal.Decimal
	Archived    bool
}

// LookUpVariant returns the variant with this SKU, ignoring case and outer spaces.
func LookUpVariant(ctx context.Context, db *database.Database, actor authorization.Actor, sku string) (*VariantSummary, error) {
	variant, err := database.FindOne[VariantSummary](selectVariantSummaries(db.Query(ctx), actor).
		Where("variants.normalized_sku = ?", NormalizeSKU(sku)))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, apperror.ErrNotFound.WithMessage("No match")
	}
	return variant, err
}

func selectVariantSummaries(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	return query.Table("variants").
		Select(`variants.id, variants.product_id, products.name AS product_name, variants.name, variants.sku,
			products.unit, variants.unit_cost, variants.archived OR products.archived AS archived`).
		Joins("JOIN products ON products.id = variants.product_id").
		Where("variants.org_id = ?", actor.OrgID)
}
