package accounting

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// leaseMargin is how much longer than the request timeout a lease lasts.
const leaseMargin = time.Minute

// leasedEntry is an entry that no other server attempts until its lease ends.
type leasedEntry struct {
	model.JournalEntry
	Locations []locationData `gorm:"serializer:json"`
}

// ListPendingOrganizationIDs returns the connected organizations that have a pending entry.
func (s *Service) ListPendingOrganizationIDs(ctx context.Context) ([]uuid.UUID, error) {
	return database.FindAll[uuid.UUID](s.Database.Query(ctx).Raw(`
		SELECT id FROM organizations
		WHERE accounting_endpoint IS NOT NULL
			AND EXISTS (SELECT FROM journal_entries WHERE org_id = organizations.id AND sync_status = 'pending')`))
}

// GetNextDelay returns the time until DeliverEntries should run again for an organization, or nil if it need not.
func (s *Service) GetNextDelay(ctx context.Context, orgID uuid.UUID) (*time.Duration, error) {
	var secondsUntilDue *float64
	err := s.Database.Query(ctx).Raw(`
		SELECT extract(epoch FROM min(next_attempt_at) - now())::float8 FROM journal_entries
		WHERE org_id = ? AND sync_status = 'pending'
			AND EXISTS (SELECT FROM organizations WHERE id = ? AND accounting_endpoint IS NOT NULL)`, orgID, orgID).
		Scan(&secondsUntilDue).Error
	if err != nil {
		return nil, fmt.Errorf("find next attempt of organization %s: %w", orgID, err)
	}
	if secondsUntilDue == nil {
		return nil, nil
	}
	// The limit keeps a new entry from waiting out the long backoff of an older one.
	return new(min(time.Duration(max(*secondsUntilDue, 0)*float64(time.Second)), s.GetRetryDelay(0))), nil
}

// leaseDueEntries postpones the entries that have been due longest, and returns them.
// If the server dies before it stores their results, they are due again when the lease ends.
func (s *Service) leaseDueEntries(ctx context.Context, orgID uuid.UUID) ([]leasedEntry, error) {
	leaseDuration := s.Client.http.Timeout + leaseMargin
	return database.FindAll[leasedEntry](s.Database.Query(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM journal_entries
			WHERE org_id = ? AND sync_status = 'pending' AND next_attempt_at <= now()
			ORDER BY next_attempt_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE journal_entries SET next_attempt_at = now() + make_interval(secs => ?)
		WHERE id = ANY(ARRAY(SELECT id FROM due))
		RETURNING *, (
			SELECT jsonb_agg(jsonb_build_object('id', id, 'name', name) ORDER BY id)
			FROM locations WHERE id = ANY(journal_entries.location_ids)
		) AS locations`, orgID, batchSize, leaseDuration.Seconds()))
}

// storeResults skips an entry whose attempt another server has recorded after the lease ended.
func (s *Service) storeResults(ctx context.Context, results []attemptResult) error {
	encoded, err := json.Marshal(results)
	if err != nil {
		return fmt.Errorf("encode %d attempt results: %w", len(results), err)
	}
	ids := make(model.UUIDArray, len(results))
	for index, result := range results {
		ids[index] = result.ID
	}
	err = s.Database.Query(ctx).Exec(`
		UPDATE journal_entries AS entry
		SET sync_status = result.sync_status, attempts = result.attempts, last_error = result.last_error,
			next_attempt_at = now() + make_interval(secs => result.delay_seconds)
		FROM jsonb_to_recordset(?::jsonb) AS result (id uuid, sync_status text, attempts integer, last_error text, delay_seconds float8)
		WHERE entry.id = ANY(?) AND entry.id = result.id AND entry.attempts = result.attempts - 1`, string(encoded), ids).Error
	if err != nil {
		return fmt.Errorf("store %d attempt results: %w", len(results), err)
	}
	return nil
}
