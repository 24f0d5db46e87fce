package accounting

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/model"
)

const (
	// MaxAttempts is the number of failed attempts after which an entry is failed.
	MaxAttempts = 5
	// batchSize is the number of requests in flight to one organization's endpoint.
	batchSize = 8
	// timeSlice is how long one organization may keep starting batches before it yields its worker.
	timeSlice = 5 * time.Second
)

// attemptResult is an entry's state after an attempt.
type attemptResult struct {
	ID           uuid.UUID               `json:"id"`
	SyncStatus   model.JournalSyncStatus `json:"sync_status"`
	Attempts     int                     `json:"attempts"`
	LastError    *string                 `json:"last_error"`
	DelaySeconds float64                 `json:"delay_seconds"`
}

// DeliverEntries attempts an organization's due entries, until none is due or timeSlice has passed.
// A failed attempt is recorded in its entry and is not an error.
func (s *Service) DeliverEntries(ctx context.Context, orgID uuid.UUID) error {
	for start := time.Now(); time.Since(start) < timeSlice; {
		entryCount, err := s.deliverBatch(ctx, orgID)
		if err != nil || entryCount == 0 {
			return err
		}
	}
	return nil
}

// deliverBatch opens no transaction, so it holds no database connection while it waits for the endpoint.
func (s *Service) deliverBatch(ctx context.Context, orgID uuid.UUID) (entryCount int, err error) {
	organization, connection, err := s.loadConnection(s.Database.Query(ctx), orgID)
	if err != nil || !connection.IsConnected() {
		return 0, err
	}
	entries, err := s.leaseDueEntries(ctx, orgID)
	if err != nil || len(entries) == 0 {
		return 0, err
	}
	events := make([]event, len(entries))
	for index, entry := range entries {
		if events[index], err = buildEntryEvent(organization, entry); err != nil {
			return 0, err
		}
	}
	results := make([]attemptResult, len(entries))
	var requests sync.WaitGroup
	for index, entry := range entries {
		requests.Go(func() {
			results[index] = s.buildResult(entry, s.Client.sendEvent(ctx, connection, events[index], s.Database.Now()))
		})
	}
	requests.Wait()
	// When ctx is canceled this stores nothing: a shutdown costs no attempt, and the entries are due when their lease ends.
	return len(entries), s.storeResults(ctx, results)
}

func (s *Service) buildResult(entry leasedEntry, sendError error) attemptResult {
	result := attemptResult{ID: entry.ID, SyncStatus: model.JournalSynced, Attempts: entry.Attempts + 1}
	if sendError == nil {
		return result
	}
	result.LastError = new(describeFailure(sendError))
	if result.Attempts >= MaxAttempts {
		result.SyncStatus = model.JournalFailed
	} else {
		result.SyncStatus, result.DelaySeconds = model.JournalPending, s.GetRetryDelay(entry.Attempts).Seconds()
	}
	return result
}
