package journal_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/report"
	"parwell.app/server/internal/testfixture"
)

func postEntry(f *testfixture.Fixture, description string, locationID uuid.UUID) {
	level := f.CreateItem(testfixture.Item{Name: description, LocationID: locationID, OnHand: 1})
	f.MustAdjustStock(level.StockLevelKey, -1, model.ReasonUsed)
}

// newJournalFixture has, oldest first, the failed entries Gauze (Downtown) and Masks (northID), and the pending entry Bibs (Downtown).
func newJournalFixture(t *testing.T) (f *testfixture.Fixture, northID uuid.UUID) {
	t.Helper()
	f = testfixture.New(t)
	f.ConnectAccounting()
	northID = f.CreateLocation("Northgate")
	postEntry(f, "Gauze", f.LocationID)
	postEntry(f, "Masks", northID)
	f.FailJournalEntries()
	postEntry(f, "Bibs", f.LocationID)
	return f, northID
}

func listDescriptions(f *testfixture.Fixture, user *testfixture.User, filter journal.Filter) []string {
	entries := testfixture.CollectPages(f.T, 2, func(page database.PageRequest) (database.Page[journal.EntryDetail], error) {
		return journal.ListEntries(f.Ctx, f.DB, user.Actor, filter, page)
	})
	return lo.Map(entries, func(entry journal.EntryDetail, _ int) string { return entry.Description })
}

func TestListIsNewestFirst(t *testing.T) {
	f, _ := newJournalFixture(t)

	assert.Equal(t, []string{"Bibs", "Masks", "Gauze"}, listDescriptions(f, f.Owner, journal.Filter{}))
}

func TestListFiltersByStatusAndLocation(t *testing.T) {
	f, _ := newJournalFixture(t)

	assert.Equal(t, []string{"Gauze"}, listDescriptions(f, f.Owner, journal.Filter{LocationID: &f.LocationID, SyncStatus: model.JournalFailed}))
}

func TestMemberListsOnlyOwnLocations(t *testing.T) {
	f, northID := newJournalFixture(t)

	assert.Equal(t, []string{"Masks"}, listDescriptions(f, f.CreateStaff(northID), journal.Filter{}))
}

func TestSummaryCountsOnlyOwnLocations(t *testing.T) {
	f, _ := newJournalFixture(t)

	summary := lo.Must(journal.GetSummary(f.Ctx, f.DB, f.CreateStaff(f.LocationID).Actor, nil))

	assert.Equal(t, &journal.Summary{IsConnected: true, AccountCodes: &codes, PendingCount: 1, FailedCount: 1}, summary)
}

func TestBadgeCountsFailedEntries(t *testing.T) {
	f, _ := newJournalFixture(t)

	assert.Equal(t, 2, lo.Must(report.GetBadges(f.Ctx, f.DB, f.Owner.Actor, nil)).FailedJournalEntryCount)
}

func TestBadgeIsZeroWithoutJournalScreen(t *testing.T) {
	f, northID := newJournalFixture(t)
	member := f.CreateMember("Sam", model.Grants{Role: model.RoleStaff, LocationIDs: []uuid.UUID{northID}, Screens: []model.Screen{model.ScreenInventory}})

	assert.Zero(t, lo.Must(report.GetBadges(f.Ctx, f.DB, member.Actor, nil)).FailedJournalEntryCount)
}
