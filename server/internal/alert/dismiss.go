package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// ErrNotActive is returned when dismissing an alert that is already dismissed or resolved.
var ErrNotActive = apperror.New(apperror.KindConflict, "alert_not_active", "This alert has already been dealt with.")

// DismissAlert hides an active alert. The next change that leaves its level low raises a new one.
func DismissAlert(ctx context.Context, db *database.Database, actor authorization.Actor, alertID uuid.UUID) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		alert, err := database.FindOne[Detail](selectDetails(tx.DB, actor.OrgID).
			Where("alerts.id = ?", alertID).
			Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Table: clause.Table{Name: "alerts"}}))
		if err != nil {
			return nil, err
		}
		if err := actor.RequireLocation(alert.LocationID); err != nil {
			return nil, err
		}
		if alert.State != model.AlertActive {
			return nil, ErrNotActive
		}
		alert.State = model.AlertDismissed
		if err := tx.Model(&model.Alert{ID: alertID}).Update("state", alert.State).Error; err != nil {
			return nil, fmt.Errorf("dismiss alert %s: %w", alertID, err)
		}
		return alert, activity.AppendEntry(tx, actor, model.ActivityEntry{
			EntityType: model.EntityAlert, EntityID: alertID.String(), EntityName: alert.FormatItemName(),
			Action: "dismissed", LocationIDs: model.UUIDArray{alert.LocationID},
		})
	})
}
