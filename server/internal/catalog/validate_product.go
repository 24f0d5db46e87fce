package catalog

import (
	"fmt"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// ErrSKUTaken is returned when two variants of an organization would share a SKU.
var ErrSKUTaken = apperror.New(apperror.KindConflict, "sku_taken", "This SKU is already in use.")

func validateCategory(tx *database.Transaction, actor authorization.Actor, product *model.Product) error {
	if product.CategoryID == nil {
		return nil
	}
	category, err := database.FindOne[model.Category](tx.Where("org_id = ? AND id = ?", actor.OrgID, *product.CategoryID))
	if err != nil {
		return err
	}
	if category.Archived && !product.Archived {
		return apperror.NewFieldError("categoryId", "This category is archived. Choose another.")
	}
	return nil
}

func validateDefaultVendor(tx *database.Transaction, actor authorization.Actor, product *model.Product) error {
	if product.DefaultVendorID == nil {
		return nil
	}
	_, err := database.FindOne[model.Vendor](tx.Where("org_id = ? AND id = ?", actor.OrgID, *product.DefaultVendorID))
	return err
}

// validateSKUs reports the first variant whose SKU another variant of the organization has.
func validateSKUs(tx *database.Transaction, actor authorization.Actor, product *model.Product) error {
	indexBySKU := map[string]int{}
	var skus model.TextArray[string]
	for index, variant := range product.Variants {
		sku := NormalizeSKU(variant.SKU)
		firstIndex, isRepeated := indexBySKU[sku]
		switch {
		case sku == "":
			return apperror.NewFieldError(formatSKUPath(index), "Enter a SKU.")
		case isRepeated && variant.Archived:
			return ErrSKUTaken.WithMessage("An archived variant of this product has this SKU. Restore it instead.").WithField(formatSKUPath(firstIndex))
		case isRepeated:
			return ErrSKUTaken.WithMessage("Two variants can't share a SKU.").WithField(formatSKUPath(index))
		}
		indexBySKU[sku], skus = index, append(skus, sku)
	}

	others, err := database.FindAll[VariantSummary](SelectVariantSummaries(tx.DB, actor).
		Where("variants.normalized_sku = ANY(?) AND variants.product_id <> ?", skus, product.ID))
	if err != nil || len(others) == 0 {
		return err
	}
	other := others[0]
	return ErrSKUTaken.
		WithMessage(fmt.Sprintf("%s already has this SKU.", other.FormatItemName())).
		WithField(formatSKUPath(indexBySKU[NormalizeSKU(other.SKU)]))
}

func formatSKUPath(variantIndex int) string {
	return fmt.Sprintf("variants.%d.sku", variantIndex)
}
