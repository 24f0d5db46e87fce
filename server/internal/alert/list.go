package alert

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Detail is an alert with the current state of its stock level.
type Detail struct {
	AlertID  uuid.UUID
	State    model.AlertState
	RaisedAt time.Time
	model.StockLevelDetail
}

// Filter narrows ListAlerts. An empty State selects active alerts.
type Filter struct {
	LocationID *uuid.UUID
	State      model.AlertState
}

var detailKeyset = database.NewNewestFirstKeyset("alerts.raised_at", "alerts.id",
	func(alert Detail) database.TimeCursor {
		return database.TimeCursor{Time: alert.RaisedAt, ID: alert.AlertID}
	})

// ListAlerts returns the alerts at the actor's locations, newest first.
func ListAlerts(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, page database.PageRequest) (database.Page[Detail], error) {
	query := selectDetails(db.Query(ctx), actor.OrgID).
		Where("alerts.state = ?", cmp.Or(filter.State, model.AlertActive)).
		Scopes(actor.RestrictToLocations("alerts.location_id", filter.LocationID))
	return database.ScanPage(query, detailKeyset, page)
}

// CountActive returns the number of active alerts at the actor's locations, or at locationID when it is not nil.
func CountActive(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (int, error) {
	return database.CountRows(db.Query(ctx).Table("alerts").
		Where("org_id = ? AND state = ?", actor.OrgID, model.AlertActive).
		Scopes(actor.RestrictToLocations("location_id", locationID)))
}

func selectDetails(query *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return model.SelectStockLevelDetails(query, orgID).
		Select("alerts.id AS alert_id, alerts.state, alerts.raised_at, " + model.StockLevelDetailColumns).
		Joins("JOIN alerts ON (alerts.org_id, alerts.location_id, alerts.variant_id) = (stock_levels.org_id, stock_levels.location_id, stock_levels.variant_id)")
}
