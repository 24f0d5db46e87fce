package vendors

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
)

// CatalogEntry is a variant that a vendor supplies. Item is nil when the vendor has no price for it.
type CatalogEntry struct {
	Variant   catalog.VariantSummary
	Item      *model.VendorItem
	LastPrice *LastPrice
}

// catalogRow has a PackSize of 0 for a variant without an item.
type catalogRow struct {
	catalog.VariantSummary
	ItemID     *uuid.UUID
	ItemNumber string
	model.Pack
}

type catalogCursor struct {
	SortKey  string
	PackSize int32
}

var catalogKeyset = database.Keyset[catalogRow, catalogCursor]{
	OrderBy:   "variants.sort_key, pack_size",
	GetCursor: func(row catalogRow) catalogCursor { return catalogCursor{row.SortKey, int32(row.PackSize)} },
	SeekAfter: func(query *gorm.DB, cursor catalogCursor) *gorm.DB {
		return query.Where("(variants.sort_key, coalesce(item.pack_size, 0)) > (?, ?)", cursor.SortKey, cursor.PackSize)
	},
}

// ListCatalog returns a vendor's items, and the variants without one whose default vendor it is, by name.
func ListCatalog(ctx context.Context, db *database.Database, actor authorization.Actor, vendorID uuid.UUID, search string, request database.PageRequest) (database.Page[CatalogEntry], error) {
	if _, err := FindVendor(db.Query(ctx), actor, vendorID); err != nil {
		return database.Page[CatalogEntry]{}, err
	}
	query := catalog.SelectVariantSummaries(db.Query(ctx), actor).
		Select(catalog.VariantSummaryColumns+`, item.id AS item_id, item.item_number,
			coalesce(item.pack_size, 0) AS pack_size, coalesce(item.pack_price, 0) AS pack_price`).
		Joins("LEFT JOIN vendor_items item ON item.variant_id = variants.id AND item.vendor_id = ?", vendorID).
		Where("NOT variants.archived AND NOT products.archived").
		Where("(item.id IS NOT NULL OR products.default_vendor_id = ?)", vendorID).
		Scopes(searchtext.MatchWords("concat(variants.search_text, ' ', lower(item.item_number))", search))
	page, err := database.FindPage(query, catalogKeyset, request)
	if err != nil {
		return database.Page[CatalogEntry]{}, err
	}
	lastPrices, err := FindLastPrices(db.Query(ctx), actor, lo.Map(page.Items, func(row catalogRow, _ int) uuid.UUID { return row.ID }))
	if err != nil {
		return database.Page[CatalogEntry]{}, err
	}
	entries := lo.Map(page.Items, func(row catalogRow, _ int) CatalogEntry {
		entry := CatalogEntry{Variant: row.VariantSummary, LastPrice: lastPrices[row.ID]}
		if row.ItemID != nil {
			entry.Item = &model.VendorItem{ID: *row.ItemID, VendorID: vendorID, VariantID: row.ID, ItemNumber: row.ItemNumber, Pack: row.Pack}
		}
		return entry
	})
	return database.Page[CatalogEntry]{Items: entries, NextCursor: page.NextCursor}, nil
}
