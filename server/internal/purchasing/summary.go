package purchasing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

// Summary counts the open orders that a member can see.
type Summary struct {
	workflow.Summary
	OverdueCount int
}

// orderGroup holds every column that the transition table reads, so one order stands for its whole group.
type orderGroup struct {
	model.PurchaseOrder
	OrderCount   int
	OverdueCount int
}

// GetSummary covers the actor's locations, or only locationID when it is not nil.
func GetSummary(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Summary, error) {
	today, err := calendar.GetDate(db.Now(), actor.TimeZone)
	if err != nil {
		return nil, err
	}
	rows, err := database.FindAll[orderGroup](db.Query(ctx).Table("purchase_orders").
		Select("status, created_by, count(*) AS order_count, count(*) FILTER (WHERE "+isOverdueExpression+") AS overdue_count", today).
		Where("org_id = ? AND status = ANY(?)", actor.OrgID, model.OpenOrderStatuses).
		Scopes(actor.RestrictToLocations("location_id", locationID)).
		Group("status, created_by"))
	if err != nil {
		return nil, err
	}
	var summary Summary
	groups := make([]workflow.Group, len(rows))
	for index, row := range rows {
		summary.OverdueCount += row.OverdueCount
		groups[index] = workflow.Group{
			StatusCount: workflow.StatusCount{Status: row.Status, Count: row.OrderCount},
			NextAction:  transitions.ListActions(actor, &row.PurchaseOrder).Next,
		}
	}
	summary.Summary = workflow.SummarizeGroups(groups, model.OpenOrderStatuses)
	return &summary, nil
}

// SumOnOrder returns the quantity that approved and sent orders have yet to deliver to a stock level.
func SumOnOrder(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey) (int, error) {
	var quantity int
	err := db.Query(ctx).Raw(`
		SELECT coalesce(sum(greatest(qty_ordered - qty_received, 0)), 0)
		FROM order_lines JOIN purchase_orders ON purchase_orders.id = order_lines.order_id
		WHERE purchase_orders.org_id = ? AND location_id = ? AND variant_id = ? AND status IN ?`,
		actor.OrgID, key.LocationID, key.VariantID, append(statuses{model.OrderApproved}, awaitingDeliveryStatuses...)).Scan(&quantity).Error
	if err != nil {
		return 0, fmt.Errorf("sum quantity on order for stock level %s: %w", key.FormatID(), err)
	}
	return quantity, nil
}
