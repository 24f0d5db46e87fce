package report

import (
	"context"

	"github.com/google/uuid"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/transfer"
)

// Badges holds the counts beside the navigation entries. The count of a screen that is not granted is 0.
type Badges struct {
	ActiveAlertCount        int
	OrderTaskCount          int
	TransferTaskCount       int
	FailedJournalEntryCount int
}

// GetBadges covers the actor's locations, or only locationID when it is not nil.
func GetBadges(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Badges, error) {
	orders, err := purchasing.GetSummary(ctx, db, actor, locationID)
	if err != nil {
		return nil, err
	}
	transfers, err := transfer.GetSummary(ctx, db, actor, locationID)
	if err != nil {
		return nil, err
	}
	badges := &Badges{OrderTaskCount: orders.TaskCount, TransferTaskCount: transfers.TaskCount}
	if actor.HasScreen(model.ScreenAlerts) {
		if badges.ActiveAlertCount, err = alert.CountActive(ctx, db, actor, locationID); err != nil {
			return nil, err
		}
	}
	if actor.HasScreen(model.ScreenJournal) {
		if badges.FailedJournalEntryCount, err = journal.CountEntries(ctx, db, actor, journal.Filter{LocationID: locationID, SyncStatus: model.JournalFailed}); err != nil {
			return nil, err
		}
	}
	return badges, nil
}
