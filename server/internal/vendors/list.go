package vendors

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
)

// Detail is a vendor with the number of its items for active variants, and of its open orders at the actor's locations.
type Detail struct {
	model.Vendor
	ItemCount      int
	OpenOrderCount int
}

// Filter narrows ListVendors. Archived selects archived vendors in place of active ones.
type Filter struct {
	Search   string
	Archived bool
}

var detailKeyset = database.NewNameKeyset("name", "id", func(vendor Detail) database.NameCursor {
	return database.NameCursor{Name: vendor.Name, ID: vendor.ID}
})

// ListVendors returns the organization's vendors by name.
func ListVendors(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, page database.PageRequest) (database.Page[Detail], error) {
	query := selectDetails(db.Query(ctx), actor).
		Where("archived = ?", filter.Archived).
		Scopes(searchtext.MatchWords("search_text", filter.Search))
	return database.FindPage(query, detailKeyset, page)
}

// GetVendor returns a vendor, archived or not.
func GetVendor(ctx context.Context, db *database.Database, actor authorization.Actor, vendorID uuid.UUID) (*Detail, error) {
	return database.FindOne[Detail](selectDetails(db.Query(ctx), actor).Where("id = ?", vendorID))
}

// FindVendor is GetVendor without the counts.
func FindVendor(query *gorm.DB, actor authorization.Actor, vendorID uuid.UUID) (*model.Vendor, error) {
	return database.FindOne[model.Vendor](query.Where("org_id = ? AND id = ?", actor.OrgID, vendorID))
}

func selectDetails(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	openOrderCount := query.Table("purchase_orders").Select("count(*)").
		Where("vendor_id = vendors.id AND status = ANY(?)", model.OpenOrderStatuses).
		Scopes(actor.RestrictToLocations("location_id", nil))
	itemCount := query.Table("vendor_items").Select("count(*)").
		Joins("JOIN variants ON variants.id = vendor_items.variant_id JOIN products ON products.id = variants.product_id").
		Where("vendor_items.vendor_id = vendors.id AND NOT variants.archived AND NOT products.archived")
	return query.Table("vendors").
		Select("vendors.*, (?) AS item_count, (?) AS open_order_count", itemCount, openOrderCount).
		Where("org_id = ?", actor.OrgID)
}
