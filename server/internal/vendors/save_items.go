package vendors

import (
	"errors"

	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

// The actions of a vendor's activity entries that concern one of its items.
const (
	actionItemAdded   = "item_added"
	actionItemUpdated = "item_updated"
	actionItemRemoved = "item_removed"
)

// itemNameField names the variant in such an entry, whose entity is the vendor.
const itemNameField = "itemName"

// ItemChange is a vendor item as it is to be stored, with the rows that it refers to. Stored is nil for a new item.
type ItemChange struct {
	Vendor  *model.Vendor
	Variant *catalog.VariantSummary
	Stored  *model.VendorItem
	Item    model.VendorItem
}

// IsUnchanged reports whether Item equals Stored.
func (c ItemChange) IsUnchanged() bool {
	return c.Stored != nil && c.Stored.ItemNumber == c.Item.ItemNumber &&
		c.Stored.PackSize == c.Item.PackSize && c.Stored.PackPrice.Equal(c.Item.PackPrice)
}

// SaveItems writes the new and changed items and their activity entries in batches.
func SaveItems(tx *database.Transaction, actor authorization.Actor, changes []ItemChange, isDetail bool) error {
	var items []model.VendorItem
	var entries []model.ActivityEntry
	for _, change := range changes {
		if change.IsUnchanged() {
			continue
		}
		entry := newEntry(*change.Vendor, actionItemAdded)
		entry.After, entry.IsDetail = describeItem(change.Item), isDetail
		if change.Stored != nil {
			entry.Action = actionItemUpdated
			entry.Before, entry.After = activity.DiffFields(describeItem(*change.Stored), entry.After)
		}
		entry.After[itemNameField] = change.Variant.FormatItemName()
		items, entries = append(items, change.Item), append(entries, entry)
	}
	err := database.UpsertAll(tx.DB, items)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrItemExists
	}
	if err != nil {
		return err
	}
	return activity.AppendEntry(tx, actor, entries...)
}

func describeItem(item model.VendorItem) model.Fields {
	return model.Fields{"itemNumber": item.ItemNumber, "packSize": item.PackSize, "packPrice": money.FormatUnitCost(item.PackPrice)}
}
