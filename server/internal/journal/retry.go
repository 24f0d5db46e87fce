package journal

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Reasons that a retry is refused.
var (
	ErrNotFailed    = apperror.New(apperror.KindConflict, "entry_not_failed", "This entry is already synced or on its way.")
	ErrNotConnected = apperror.New(apperror.KindConflict, "accounting_not_connected", "No accounting system is connected. The owner can connect one in Settings.")
)

// CheckRetry returns the reason that actor cannot retry entry, or nil.
func CheckRetry(actor authorization.Actor, entry model.JournalEntry) error {
	switch {
	case !slices.ContainsFunc(entry.LocationIDs, actor.HasLocation):
		return authorization.ErrLocationForbidden
	case entry.SyncStatus != model.JournalFailed:
		return ErrNotFailed
	case actor.AccountCodes == nil:
		return ErrNotConnected
	default:
		return nil
	}
}

// RetryEntry sets a failed entry to pending, with its attempts reset.
func RetryEntry(ctx context.Context, db *database.Database, actor authorization.Actor, entryID uuid.UUID) (*EntryDetail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*EntryDetail, error) {
		selectEntry := func() *gorm.DB {
			return tx.Table("journal_entries").Where("org_id = ? AND id = ?", actor.OrgID, entryID)
		}
		entry, err := database.FindOne[model.JournalEntry](selectEntry().Scopes(database.LockForUpdate("journal_entries")))
		if err != nil {
			return nil, err
		}
		if err := CheckRetry(actor, *entry); err != nil {
			return nil, err
		}
		record := model.ActivityEntry{EntityID: entry.ID.String(), EntityName: entry.Description, LocationIDs: entry.LocationIDs}
		if err := resetEntries(tx, actor, selectEntry(), record); err != nil {
			return nil, err
		}
		return database.FindOne[EntryDetail](selectEntry().Select(entryDetailColumns))
	})
}

// RetryAllEntries retries the failed entries of the actor's locations, or only of locationID when it is not nil.
func RetryAllEntries(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Summary, error) {
	if actor.AccountCodes == nil {
		return nil, ErrNotConnected
	}
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Summary, error) {
		// Two updates of many rows could lock them in different orders and deadlock.
		if err := tx.AcquireLock("journal-retry:" + actor.OrgID.String()); err != nil {
			return nil, err
		}
		failedEntries := selectEntries(tx.DB, actor, Filter{LocationID: locationID, SyncStatus: model.JournalFailed})
		if err := resetEntries(tx, actor, failedEntries, model.ActivityEntry{EntityID: actor.OrgID.String()}); err != nil {
			return nil, err
		}
		return GetSummary(database.WithTransaction(ctx, tx), db, actor, locationID)
	})
}

// resetEntries makes the selected entries due, and appends record to the activity log unless there are none.
func resetEntries(tx *database.Transaction, actor authorization.Actor, entries *gorm.DB, record model.ActivityEntry) error {
	result := entries.Updates(map[string]any{
		"sync_status": model.JournalPending, "attempts": 0, "last_error": nil, "next_attempt_at": gorm.Expr("now()"),
	})
	if result.Error != nil {
		return fmt.Errorf("reset journal entries of organization %s: %w", actor.OrgID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	tx.ScheduleDelivery(DeliveryKind, actor.OrgID)
	record.EntityType, record.Action, record.After = model.EntityJournalEntry, "retried", model.Fields{"entryCount": result.RowsAffected}
	return activity.AppendEntry(tx, actor, record)
}
