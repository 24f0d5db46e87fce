package journal

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

const entryDetailColumns = `journal_entries.*,
	ARRAY(SELECT name FROM locations WHERE id = ANY(journal_entries.location_ids) ORDER BY name) AS location_names,
	(SELECT id FROM transfers WHERE id = journal_entries.source_id) AS transfer_id`

// EntryDetail is a stored entry with the names of its locations.
type EntryDetail struct {
	model.JournalEntry
	LocationNames model.TextArray[string]
	// TransferID is set for a transfer's dispatch, and for the adjustment that writes off its loss.
	TransferID *uuid.UUID
}

// Filter selects among the entries of the actor's locations. A zero field does not filter.
type Filter struct {
	LocationID *uuid.UUID
	SyncStatus model.JournalSyncStatus
}

// Summary counts the entries that are not synced.
type Summary struct {
	IsConnected bool
	// AccountCodes outlasts a disconnection, so that the accounts of existing entries keep their names.
	AccountCodes *model.AccountCodes
	PendingCount int
	FailedCount  int
}

var entryKeyset = database.NewNewestFirstKeyset("created_at", "id",
	func(entry EntryDetail) database.TimeCursor {
		return database.TimeCursor{Time: entry.CreatedAt, ID: entry.ID}
	})

// ListEntries returns the entries that filter selects, newest first.
func ListEntries(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, page database.PageRequest) (database.Page[EntryDetail], error) {
	return database.FindPage(selectEntries(db.Query(ctx), actor, filter).Select(entryDetailColumns), entryKeyset, page)
}

// CountEntries returns the number of entries that filter selects.
func CountEntries(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter) (int, error) {
	return database.CountRows(selectEntries(db.Query(ctx), actor, filter))
}

// GetSummary covers the actor's locations, or only locationID when it is not nil.
func GetSummary(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Summary, error) {
	organization, err := database.FindOne[model.Organization](db.Query(ctx).Where("id = ?", actor.OrgID))
	if err != nil {
		return nil, err
	}
	summary := &Summary{IsConnected: organization.AccountingEndpoint != nil, AccountCodes: organization.AccountCodes}
	if summary.PendingCount, err = CountEntries(ctx, db, actor, Filter{locationID, model.JournalPending}); err != nil {
		return nil, err
	}
	if summary.FailedCount, err = CountEntries(ctx, db, actor, Filter{locationID, model.JournalFailed}); err != nil {
		return nil, err
	}
	return summary, nil
}

// statusConditions holds literals, because a prepared statement's generic plan cannot match a parameter to a partial index.
var statusConditions = map[model.JournalSyncStatus]string{
	model.JournalPending: "sync_status = 'pending'",
	model.JournalSynced:  "sync_status = 'synced'",
	model.JournalFailed:  "sync_status = 'failed'",
}

func selectEntries(query *gorm.DB, actor authorization.Actor, filter Filter) *gorm.DB {
	query = query.Table("journal_entries").Where("org_id = ?", actor.OrgID).
		Scopes(actor.RestrictToAnyLocation("location_ids", filter.LocationID))
	if condition, ok := statusConditions[filter.SyncStatus]; ok {
		query = query.Where(condition)
	}
	return query
}
