package journal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

var failedFilter = journal.Filter{SyncStatus: model.JournalFailed}

func TestRetryResetsOnlyItsEntry(t *testing.T) {
	f, _ := newJournalFixture(t)

	entry, err := journal.RetryEntry(f.Ctx, f.DB, f.Owner.Actor, f.ListJournalEntries()[0].ID)

	require.NoError(t, err)
	assert.Equal(t, model.JournalPending, entry.SyncStatus)
	assert.Zero(t, entry.Attempts)
	assert.Nil(t, entry.LastError)
	assert.Equal(t, []string{"Masks"}, listDescriptions(f, f.Owner, failedFilter))
}

func TestRetryRefusesEntryThatIsNotFailed(t *testing.T) {
	f, _ := newJournalFixture(t)

	_, err := journal.RetryEntry(f.Ctx, f.DB, f.Owner.Actor, f.ListJournalEntries()[2].ID)

	assert.ErrorIs(t, err, journal.ErrNotFailed)
}

func TestRetryNeedsConnection(t *testing.T) {
	f, _ := newJournalFixture(t)
	f.DisconnectAccounting()

	_, err := journal.RetryEntry(f.Ctx, f.DB, f.Owner.Actor, f.ListJournalEntries()[0].ID)

	assert.ErrorIs(t, err, journal.ErrNotConnected)
}

func TestRetryAllNeedsConnection(t *testing.T) {
	f, _ := newJournalFixture(t)
	f.DisconnectAccounting()

	_, err := journal.RetryAllEntries(f.Ctx, f.DB, f.Owner.Actor, nil)

	assert.ErrorIs(t, err, journal.ErrNotConnected)
}

func TestRetryAllCoversOnlyOwnLocations(t *testing.T) {
	f, northID := newJournalFixture(t)

	summary, err := journal.RetryAllEntries(f.Ctx, f.DB, f.CreateStaff(northID).Actor, nil)

	require.NoError(t, err)
	assert.Equal(t, 1, summary.PendingCount)
	assert.Equal(t, []string{"Gauze"}, listDescriptions(f, f.Owner, failedFilter))
}

func TestRetryAllCoversOnlySelectedLocation(t *testing.T) {
	f, _ := newJournalFixture(t)

	_, err := journal.RetryAllEntries(f.Ctx, f.DB, f.Owner.Actor, &f.LocationID)

	require.NoError(t, err)
	assert.Equal(t, []string{"Masks"}, listDescriptions(f, f.Owner, failedFilter))
}

func TestRetryAllLogsEntryCountOnce(t *testing.T) {
	f, _ := newJournalFixture(t)

	for range 2 {
		_, err := journal.RetryAllEntries(f.Ctx, f.DB, f.Owner.Actor, nil)
		require.NoError(t, err)
	}

	entry := f.GetLatestActivityEntry(model.EntityJournalEntry)
	assert.Equal(t, "retried", entry.Action)
	assert.EqualValues(t, 2, entry.After["entryCount"])
}
