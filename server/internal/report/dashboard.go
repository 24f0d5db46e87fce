// Package report gathers figures from the other use cases.
package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/transfer"
)

const recentActivityCount = 10

// Dashboard holds the figures of the home screen.
type Dashboard struct {
	HasProducts      bool
	Stock            *stock.Summary
	Orders           *purchasing.Summary
	Transfers        *transfer.Summary
	ActiveAlertCount int
	RecentActivity   []activity.Entry
}

// GetDashboard covers the actor's locations, or only locationID when it is not nil.
func GetDashboard(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Dashboard, error) {
	var dashboard Dashboard
	err := db.Query(ctx).Raw("SELECT EXISTS (SELECT FROM products WHERE org_id = ?)", actor.OrgID).Scan(&dashboard.HasProducts).Error
	if err != nil {
		return nil, fmt.Errorf("check for products of organization %s: %w", actor.OrgID, err)
	}
	if dashboard.Stock, err = stock.GetSummary(ctx, db, actor, locationID); err != nil {
		return nil, err
	}
	if dashboard.Orders, err = purchasing.GetSummary(ctx, db, actor, locationID); err != nil {
		return nil, err
	}
	if dashboard.Transfers, err = transfer.GetSummary(ctx, db, actor, locationID); err != nil {
		return nil, err
	}
	if dashboard.ActiveAlertCount, err = alert.CountActive(ctx, db, actor, locationID); err != nil {
		return nil, err
	}
	entries, err := activity.ListEntries(ctx, db, actor, activity.Filter{LocationID: locationID}, database.PageRequest{Limit: recentActivityCount})
	if err != nil {
		return nil, err
	}
	dashboard.RecentActivity = entries.Items
	return &dashboard, nil
}
