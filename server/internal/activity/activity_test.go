package activity_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

// listEntries returns every matching entry. The small page size exercises the cursor.
func listEntries(f *testfixture.Fixture, actor authorization.Actor, filter activity.Filter) []activity.Entry {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[activity.Entry], error) {
		return activity.ListEntries(f.Ctx, f.DB, actor, filter, request)
	})
}

func describeEntries(entries []activity.Entry) []string {
	return lo.Map(entries, func(entry activity.Entry, _ int) string { return entry.EntityName + " " + entry.Action })
}

func TestAdjustmentEntryShowsWhoWhenAndWhy(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 12})
	_, err := stock.AdjustLevel(f.Ctx, f.DB, f.CreateStaff(f.LocationID).Actor, stock.AdjustInput{
		Key: level.StockLevelKey, Quantity: -3, Reason: model.ReasonUsed, Note: "Room 2", Version: level.Version,
	})
	require.NoError(t, err)

	entry := listEntries(f, f.Owner.Actor, activity.Filter{})[0]

	assert.Equal(t, "Sam Staff", entry.MemberName)
	assert.WithinDuration(t, f.Clock.Now(), entry.At, 0)
	assert.Equal(t, "used", entry.Reason)
	assert.Equal(t, "Room 2", entry.Note)
	assert.Equal(t, model.Fields{"onHand": 12.0}, entry.Before)
	assert.Equal(t, model.Fields{"onHand": 9.0}, entry.After)
	assert.Equal(t, model.TextArray[string]{"Downtown"}, entry.LocationNames)
}

func TestListEntriesPaginatesEqualTimesNewestFirst(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{Name: "Gauze", OnHand: 12}).StockLevelKey
	f.SetReorderThreshold(key, 2)
	f.MustAdjustStock(key, -1, model.ReasonUsed)

	entries := listEntries(f, f.Owner.Actor, activity.Filter{})

	assert.Equal(t, []string{"Gauze adjusted", "Gauze threshold_changed", "Gauze created", "Downtown created", "Lakeside Dental created"},
		describeEntries(entries))
}

func TestEntityTypeFilterIncludesDetailEntries(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{Name: "Gauze", OnHand: 12})

	entries := listEntries(f, f.Owner.Actor, activity.Filter{EntityType: model.EntityStockLevel})

	assert.Equal(t, []string{"Gauze adjusted"}, describeEntries(entries))
}

func TestListEntriesFiltersByMember(t *testing.T) {
	f := testfixture.New(t)
	manager := f.CreateManager(f.LocationID)
	_, err := catalog.CreateCategory(f.Ctx, f.DB, manager.Actor, catalog.CategoryInput{Name: "Hygiene"})
	require.NoError(t, err)

	entries := listEntries(f, f.Owner.Actor, activity.Filter{MemberID: &manager.MemberID})

	assert.Equal(t, []string{"Hygiene created"}, describeEntries(entries))
}

func TestMemberSeesEntriesOfOwnLocationsAndCatalog(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{Name: "Gauze", LocationID: f.CreateLocation("North"), OnHand: 50})
	f.MustAdjustStock(level.StockLevelKey, -1, model.ReasonUsed)

	entries := listEntries(f, f.CreateStaff(f.LocationID).Actor, activity.Filter{})

	assert.Equal(t, []string{"Gauze created", "Downtown created"}, describeEntries(entries))
}

func TestDateFilterIncludesBothEndDaysInOrganizationTimeZone(t *testing.T) {
	f := testfixture.New(t)
	actor := f.Owner.Actor
	actor.TimeZone = "Pacific/Auckland"
	start := time.Date(2027, time.May, 31, 12, 0, 0, 0, time.UTC)
	end := start.Add(48 * time.Hour)
	for name, at := range map[string]time.Time{
		"Before": start.Add(-time.Microsecond), "First": start, "Last": end.Add(-time.Microsecond), "After": end,
	} {
		f.Clock.Set(at)
		f.CreateCategory(name)
	}
	from, to := time.Date(2027, time.June, 1, 0, 0, 0, 0, time.UTC), time.Date(2027, time.June, 2, 0, 0, 0, 0, time.UTC)

	entries := listEntries(f, actor, activity.Filter{Days: calendar.DayRange{From: &from, To: &to}})

	assert.Equal(t, []string{"Last created", "First created"}, describeEntries(entries))
}

func TestListMembersReturnsOwnerAndMembersAtSharedLocation(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	f.CreateManager(f.CreateLocation("North"))

	members := testfixture.CollectPages(t, 1, func(request database.PageRequest) (database.Page[model.Member], error) {
		return activity.ListMembers(f.Ctx, f.DB, staff.Actor, request)
	})

	assert.Equal(t, []string{"Olivia Owner", "Sam Staff"}, lo.Map(members, func(member model.Member, _ int) string { return member.DisplayName }))
}
