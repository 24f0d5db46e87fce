package vendors

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// ErrItemExists is returned for a second price of one variant, pack size and vendor.
var ErrItemExists = apperror.New(apperror.KindConflict, "vendor_item_exists", "This vendor already has a price for this item in this pack size.").WithField("packSize")

// ItemInput is the editable part of a vendor item.
type ItemInput struct {
	VariantID  uuid.UUID
	ItemNumber string
	Pack       model.Pack
}

// CreateItem records a vendor's price for a variant.
func CreateItem(ctx context.Context, db *database.Database, actor authorization.Actor, vendorID uuid.UUID, input ItemInput) (*model.VendorItem, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.VendorItem, error) {
		item := model.VendorItem{ID: model.NewID(), OrgID: actor.OrgID, VendorID: vendorID, VariantID: input.VariantID}
		return saveItem(tx, actor, item, nil, input)
	})
}

// UpdateItem replaces a vendor item. Order lines keep the price that they were written with.
func UpdateItem(ctx context.Context, db *database.Database, actor authorization.Actor, itemID uuid.UUID, input ItemInput) (*model.VendorItem, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.VendorItem, error) {
		item, err := lockItem(tx, actor, itemID)
		if err != nil {
			return nil, err
		}
		if input.VariantID != item.VariantID {
			return nil, apperror.NewFieldError("variantId", "A price can't be moved to another item. Add a new one instead.")
		}
		return saveItem(tx, actor, *item, item, input)
	})
}

// DeleteItem removes a vendor item. Nothing refers to one, and the activity log keeps its last values.
func DeleteItem(ctx context.Context, db *database.Database, actor authorization.Actor, itemID uuid.UUID) error {
	return database.RunWithoutResult(ctx, db, func(tx *database.Transaction) error {
		item, err := lockItem(tx, actor, itemID)
		if err != nil {
			return err
		}
		change, err := loadItemChange(tx, actor, *item)
		if err != nil {
			return err
		}
		if err := tx.Delete(item).Error; err != nil {
			return fmt.Errorf("delete vendor item %s: %w", itemID, err)
		}
		entry := newEntry(*change.Vendor, actionItemRemoved)
		entry.Before = describeItem(*item)
		entry.Before[itemNameField] = change.Variant.FormatItemName()
		return activity.AppendEntry(tx, actor, entry)
	})
}

// ListItems returns the organization's items for variantIDs, cheapest per stock unit first.
// When vendorID is not nil, it returns only that vendor's.
func ListItems(query *gorm.DB, actor authorization.Actor, vendorID *uuid.UUID, variantIDs []uuid.UUID) ([]model.VendorItem, error) {
	query = query.Where("org_id = ? AND variant_id = ANY(?)", actor.OrgID, model.UUIDArray(variantIDs))
	if vendorID != nil {
		query = query.Where("vendor_id = ?", *vendorID)
	}
	return database.FindAll[model.VendorItem](query.Order("pack_price / pack_size, pack_size"))
}

func lockItem(tx *database.Transaction, actor authorization.Actor, itemID uuid.UUID) (*model.VendorItem, error) {
	return database.FindOne[model.VendorItem](tx.Where("org_id = ? AND id = ?", actor.OrgID, itemID).Scopes(database.LockForUpdate("vendor_items")))
}

// saveItem applies input to item and writes it. stored is nil for a new item.
func saveItem(tx *database.Transaction, actor authorization.Actor, item model.VendorItem, stored *model.VendorItem, input ItemInput) (*model.VendorItem, error) {
	item.ItemNumber, item.Pack = strings.TrimSpace(input.ItemNumber), input.Pack
	change, err := loadItemChange(tx, actor, item)
	if err != nil {
		return nil, err
	}
	change.Stored = stored
	const isDetail = false
	return &item, SaveItems(tx, actor, []ItemChange{change}, isDetail)
}

// loadItemChange also establishes that the item's vendor and variant belong to the actor's organization.
func loadItemChange(tx *database.Transaction, actor authorization.Actor, item model.VendorItem) (ItemChange, error) {
	vendor, err := FindVendor(tx.DB, actor, item.VendorID)
	if err != nil {
		return ItemChange{}, err
	}
	variant, err := catalog.GetVariant(tx.DB, actor, item.VariantID)
	return ItemChange{Vendor: vendor, Variant: variant, Item: item}, err
}
