package purchasing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
	"parwell.app/server/internal/vendors"
	"parwell.app/server/internal/workflow"
)

// isOverdueExpression takes today's date in the organization's time zone.
const isOverdueExpression = "(status IN ('sent', 'partially_received') AND coalesce(expected_date < ?, false))"

// Header is an order without its lines, as one member sees it.
type Header struct {
	model.PurchaseOrder
	VendorName    string
	VendorEmail   string
	LocationName  string
	CreatedByName string
	ReorderRefNo  *string
	IsOverdue     bool
	Actions       workflow.Actions `gorm:"-"`
}

// Filter narrows ListOrders. A zero field does not filter.
type Filter struct {
	LocationID *uuid.UUID
	VendorID   *uuid.UUID
	Statuses   []model.DocumentStatus
	Overdue    bool
	// Search matches the reference number and the vendor.
	Search string
}

var headerKeyset = workflow.NewKeyset("purchase_orders", func(header Header) int32 { return header.RefNumber })

// ListOrders returns the orders for the actor's locations, newest first.
func ListOrders(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, request database.PageRequest) (database.Page[Header], error) {
	today, err := calendar.GetDate(db.Now(), actor.TimeZone)
	if err != nil {
		return database.Page[Header]{}, err
	}
	query := selectHeaders(db.Query(ctx), actor, today).Scopes(
		actor.RestrictToLocations("location_id", filter.LocationID),
		searchtext.MatchWords("lower(ref_no) || ' ' || vendors.search_text", filter.Search),
	)
	if filter.VendorID != nil {
		if _, err := vendors.FindVendor(db.Query(ctx), actor, *filter.VendorID); err != nil {
			return database.Page[Header]{}, err
		}
		query = query.Where("vendor_id = ?", *filter.VendorID)
	}
	if len(filter.Statuses) > 0 {
		query = query.Where("status IN ?", filter.Statuses)
	}
	if filter.Overdue {
		query = query.Where(isOverdueExpression, today)
	}
	page, err := database.FindPage(query, headerKeyset, request)
	for index := range page.Items {
		page.Items[index].Actions = transitions.ListActions(actor, &page.Items[index].PurchaseOrder)
	}
	return page, err
}

func selectHeaders(query *gorm.DB, actor authorization.Actor, today time.Time) *gorm.DB {
	return query.Table("purchase_orders").
		Select(`purchase_orders.*, vendors.name AS vendor_name, vendors.email AS vendor_email, locations.name AS location_name,
			members.display_name AS created_by_name, `+isOverdueExpression+` AS is_overdue,
			(SELECT ref_no FROM purchase_orders reorder WHERE reorder.id = purchase_orders.reorder_id) AS reorder_ref_no`, today).
		Joins(`JOIN vendors ON vendors.id = purchase_orders.vendor_id
			JOIN locations ON locations.id = purchase_orders.location_id
			JOIN members ON members.id = purchase_orders.created_by`).
		Where("purchase_orders.org_id = ?", actor.OrgID)
}
