package catalog

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// GetProduct returns a product with every variant and their levels at the actor's active locations.
func GetProduct(ctx context.Context, db *database.Database, actor authorization.Actor, productID uuid.UUID) (*model.Product, error) {
	return loadProduct(db.Query(ctx), actor, productID)
}

func loadProduct(query *gorm.DB, actor authorization.Actor, productID uuid.UUID) (*model.Product, error) {
	product, err := database.FindOne[model.Product](query.
		Select("products.*, (SELECT name FROM vendors WHERE id = default_vendor_id) AS default_vendor_name").
		Where("org_id = ? AND id = ?", actor.OrgID, productID))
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
