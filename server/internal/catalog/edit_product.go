package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// ProductInput is the editable part of a product. Version is checked on update when it is not nil.
type ProductInput struct {
	Name            string
	Unit            string
	CategoryID      *uuid.UUID
	DefaultVendorID *uuid.UUID
	Version         *int
	Variants        []VariantInput
}

// VariantInput is a new variant, or an existing one when ID is set.
type VariantInput struct {
	ID       *uuid.UUID
	Name     string
	SKU      string
	UnitCost decimal.Decimal
	// OpeningStock names the locations at which to start stocking the variant.
	// When it is nil, a new variant is stocked at every active location.
	OpeningStock []OpeningStock
}

// CreateProduct adds a product with its variants and their stock levels.
func CreateProduct(ctx context.Context, db *database.Database, actor authorization.Actor, input ProductInput) (*model.Product, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Product, error) {
		if err := LockCatalog(tx, actor); err != nil {
			return nil, err
		}
		return saveProduct(tx, actor, nil, input)
	})
}

// UpdateProduct replaces a product. A stored variant that input leaves out is archived.
func UpdateProduct(ctx context.Context, db *database.Database, actor authorization.Actor, productID uuid.UUID, input ProductInput) (*model.Product, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Product, error) {
		stored, err := lockProduct(tx, actor, productID)
		if err != nil {
			return nil, err
		}
		if input.Version != nil && *input.Version != stored.Version {
			return nil, apperror.ErrVersionConflict
		}
		return saveProduct(tx, actor, stored, input)
	})
}

// SetProductArchived archives or restores a product. Restoring it also restores its category.
func SetProductArchived(ctx context.Context, db *database.Database, actor authorization.Actor, productID uuid.UUID, archived bool) (*model.Product, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Product, error) {
		product, err := lockProduct(tx, actor, productID)
		if err != nil || product.Archived == archived {
			return product, err
		}
		if err := tx.Model(product).Updates(map[string]any{"archived": archived, "version": product.Version + 1}).Error; err != nil {
			return nil, fmt.Errorf("set archived of product %s to %t: %w", productID, archived, err)
		}
		if !archived && product.CategoryID != nil {
			if err := restoreCategory(tx, actor, *product.CategoryID); err != nil {
				return nil, err
			}
		}
		levels, err := stock.LockProductLevels(tx, actor, productID)
		if err != nil {
			return nil, err
		}
		if err := stock.RefreshArchived(tx, levels); err != nil {
			return nil, err
		}
		return product, activity.AppendEntry(tx, actor, newProductEntry(product, activity.GetArchiveAction(archived)))
	})
}

func restoreCategory(tx *database.Transaction, actor authorization.Actor, categoryID uuid.UUID) error {
	category, err := lockCategory(tx, actor, categoryID)
	if err != nil {
		return err
	}
	return saveCategoryArchived(tx, actor, &category.Category, false)
}

func lockProduct(tx *database.Transaction, actor authorization.Actor, productID uuid.UUID) (*model.Product, error) {
	if err := LockCatalog(tx, actor); err != nil {
		return nil, err
	}
	return loadProduct(tx.DB, actor, productID)
}

// saveProduct creates a product when stored is nil, and otherwise updates it.
func saveProduct(tx *database.Transaction, actor authorization.Actor, stored *model.Product, input ProductInput) (*model.Product, error) {
	product, err := buildProduct(stored, input)
	if err != nil {
		return nil, err
	}
	if err := validateCategory(tx, actor, product); err != nil {
		return nil, err
	}
	if err := validateDefaultVendor(tx, actor, product); err != nil {
		return nil, err
	}
	if err := validateSKUs(tx, actor, product); err != nil {
		return nil, err
	}
	if err := SaveProducts(tx, actor, []ProductChange{{Before: stored, After: product}}, false); err != nil {
		return nil, err
	}
	if err := updateStockLevels(tx, actor, product, input.Variants); err != nil {
		return nil, err
	}
	return loadProduct(tx.DB, actor, product.ID)
}

// buildProduct returns the product that input describes. Its first variants correspond to input.Variants by index.
func buildProduct(stored *model.Product, input ProductInput) (*model.Product, error) {
	product := model.Product{ID: model.NewID()}
	if stored != nil {
		product = *stored
	}
	omitted := slices.Clone(product.Variants)
	product.Name, product.Unit, product.Variants = input.Name, input.Unit, nil
	product.CategoryID, product.DefaultVendorID = input.CategoryID, input.DefaultVendorID
	for index, variantInput := range input.Variants {
		variant := model.Variant{ID: model.NewID()}
		if variantInput.ID != nil {
			storedIndex := slices.IndexFunc(omitted, func(candidate model.Variant) bool { return candidate.ID == *variantInput.ID })
			if storedIndex < 0 {
				return nil, apperror.NewFieldError(fmt.Sprintf("variants.%d.id", index), "This variant is listed twice or belongs to another product.")
			}
			variant = omitted[storedIndex]
			omitted = slices.Delete(omitted, storedIndex, storedIndex+1)
		}
		variant.Name, variant.SKU, variant.UnitCost, variant.Archived = variantInput.Name, variantInput.SKU, variantInput.UnitCost, false
		product.Variants = append(product.Variants, variant)
	}
	for _, variant := range omitted {
		variant.Archived = true
		product.Variants = append(product.Variants, variant)
	}
	return &product, nil
}
