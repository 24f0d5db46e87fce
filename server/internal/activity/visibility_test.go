package activity_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func appendEntryWithoutLocation(f *testfixture.Fixture, author *testfixture.User, entityType model.EntityType) {
	f.T.Helper()
	require.NoError(f.T, database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		return activity.AppendEntry(tx, author.Actor, model.ActivityEntry{EntityType: entityType, Action: activity.ActionUpdated})
	}))
}

func countVisibleEntries(f *testfixture.Fixture, viewer *testfixture.User, entityType model.EntityType) int {
	f.T.Helper()
	page, err := activity.ListEntries(f.Ctx, f.DB, viewer.Actor, activity.Filter{EntityType: entityType}, database.PageRequest{})
	require.NoError(f.T, err)
	return len(page.Items)
}

func TestVendorEntryIsVisibleToEveryMember(t *testing.T) {
	f := testfixture.New(t)

	appendEntryWithoutLocation(f, f.Owner, model.EntityVendor)

	assert.Equal(t, 1, countVisibleEntries(f, f.CreateStaff(f.LocationID), model.EntityVendor))
}

func TestUnsharedEntryWithoutLocationIsVisibleToItsAuthorButNotColleagues(t *testing.T) {
	f := testfixture.New(t)
	author := f.CreateManager(f.LocationID)

	appendEntryWithoutLocation(f, author, model.EntityOrganization)

	assert.Equal(t, 1, countVisibleEntries(f, author, model.EntityOrganization))
	assert.Zero(t, countVisibleEntries(f, f.CreateManager(f.LocationID), model.EntityOrganization))
}
