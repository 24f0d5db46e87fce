package catalog

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// ErrVariantArchived is returned when an archived item would join a new order or transfer.
var ErrVariantArchived = apperror.New(apperror.KindInvalid, "variant_archived", "This item is archived.")

// VariantSummary is a variant with fields of its product. Archived is true when either is archived.
type VariantSummary struct {
	ID              uuid.UUID
	ProductID       uuid.UUID
	ProductName     string
	CategoryID      *uuid.UUID
	DefaultVendorID *uuid.UUID
	Name            string
	SKU             string
	Unit            string
	UnitCost        decimal.Decimal
	Archived        bool
	SortKey         string
}

// FormatItemName returns the name by which users know the variant.
func (v VariantSummary) FormatItemName() string {
	return model.FormatItemName(v.ProductName, v.Name)
}

// VariantSummaryColumns is the select list of a VariantSummary.
const VariantSummaryColumns = `variants.id, variants.product_id, products.name AS product_name, products.category_id,
	products.default_vendor_id, variants.name, variants.sku, products.unit, variants.unit_cost,
	variants.archived OR products.archived AS archived, variants.sort_key`

// SelectVariantSummaries starts a query for the organization's VariantSummary rows.
func SelectVariantSummaries(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	return query.Table("variants").
		Select(VariantSummaryColumns).
		Joins("JOIN products ON products.id = variants.product_id").
		Where("variants.org_id = ?", actor.OrgID)
}

// LookUpVariant returns the variant with this SKU, ignoring case and outer spaces.
func LookUpVariant(ctx context.Context, db *database.Database, actor authorization.Actor, sku string) (*VariantSummary, error) {
	variant, err := database.ScanOne[VariantSummary](SelectVariantSummaries(db.Query(ctx), actor).
		Where("variants.normalized_sku = ?", NormalizeSKU(sku)))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, apperror.ErrNotFound.WithMessage("No match")
	}
	return variant, err
}

// GetVariant returns a variant, archived or not.
func GetVariant(query *gorm.DB, actor authorization.Actor, variantID uuid.UUID) (*VariantSummary, error) {
	return database.FindOne[VariantSummary](SelectVariantSummaries(query, actor).Where("variants.id = ?", variantID))
}

// LoadLineVariants returns the variant of each line of a document, by index. It refuses a variant that is
// unknown, and one that is archived unless keptIDs shows that the document already has it.
func LoadLineVariants(tx *database.Transaction, actor authorization.Actor, variantIDs, keptIDs []uuid.UUID) ([]VariantSummary, error) {
	rows, err := database.FindAll[VariantSummary](SelectVariantSummaries(tx.DB, actor).Where("variants.id = ANY(?)", model.UUIDArray(variantIDs)))
	if err != nil {
		return nil, err
	}
	variantsByID := lo.KeyBy(rows, func(variant VariantSummary) uuid.UUID { return variant.ID })
	variants := make([]VariantSummary, len(variantIDs))
	for index, variantID := range variantIDs {
		path := fmt.Sprintf("lines.%d.variantId", index)
		variant, ok := variantsByID[variantID]
		if !ok {
			return nil, apperror.ErrNotFound.WithMessage("This item isn't in the catalog.").WithField(path)
		}
		if variant.Archived && !lo.Contains(keptIDs, variantID) {
			return nil, ErrVariantArchived.WithMessage(variant.FormatItemName() + " is archived. Restore it or remove the line.").WithField(path)
		}
		variants[index] = variant
	}
	return variants, nil
}
