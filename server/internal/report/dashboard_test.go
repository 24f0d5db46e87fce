package report_test

import (
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/report"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func getDashboard(f *testfixture.Fixture, user *testfixture.User, locationID *uuid.UUID) *report.Dashboard {
	f.T.Helper()
	dashboard, err := report.GetDashboard(f.Ctx, f.DB, user.Actor, locationID)
	require.NoError(f.T, err)
	return dashboard
}

// stockTwoLocations stocks one item at 2.00 a unit: 5 at Downtown, and 50 at North, where it is low.
func stockTwoLocations(f *testfixture.Fixture) (northID uuid.UUID) {
	f.T.Helper()
	northID = f.CreateLocation("North")
	f.SetReorderThreshold(f.StockAtLocation(f.CreateItem(testfixture.Item{OnHand: 5, UnitCost: "2.00"}), northID, 50), 60)
	return northID
}

func TestDashboardOfNewOrganizationHasOneEmptyLocation(t *testing.T) {
	f := testfixture.New(t)
	f.CreateOrganization("EUR").CreateItem(testfixture.Item{OnHand: 5})

	dashboard := getDashboard(f, f.Owner, nil)

	assert.False(t, dashboard.HasProducts)
	assert.Len(t, dashboard.Stock.Locations, 1)
	assert.Zero(t, dashboard.Stock.Totals.UnitCount)
}

func TestDashboardTotalsEveryLocationForOwner(t *testing.T) {
	f := testfixture.New(t)
	stockTwoLocations(f)

	summary := getDashboard(f, f.Owner, nil).Stock

	assert.Equal(t, []int{5, 50}, lo.Map(summary.Locations, func(totals stock.LocationTotals, _ int) int { return totals.UnitCount }))
	assert.Equal(t, 55, summary.Totals.UnitCount)
	assert.Equal(t, "110", summary.Totals.Value.String())
}

func TestDashboardFiltersByLocation(t *testing.T) {
	f := testfixture.New(t)
	northID := stockTwoLocations(f)

	assert.Equal(t, 50, getDashboard(f, f.Owner, &northID).Stock.Totals.UnitCount)
}

func TestDashboardExcludesUnassignedLocations(t *testing.T) {
	f := testfixture.New(t)
	stockTwoLocations(f)

	dashboard := getDashboard(f, f.CreateStaff(f.LocationID), nil)

	assert.Equal(t, 5, dashboard.Stock.Totals.UnitCount)
	assert.Equal(t, "10", dashboard.Stock.Totals.Value.String())
	assert.Zero(t, dashboard.Stock.Totals.LowStockCount)
	assert.Zero(t, dashboard.ActiveAlertCount)
}

func TestLowStockCountIncludesDismissedRows(t *testing.T) {
	f := testfixture.New(t)
	stockTwoLocations(f)
	alerts, err := alert.ListAlerts(f.Ctx, f.DB, f.Owner.Actor, alert.Filter{}, database.PageRequest{})
	require.NoError(t, err)
	_, err = alert.DismissAlert(f.Ctx, f.DB, f.Owner.Actor, alerts.Items[0].AlertID)
	require.NoError(t, err)

	dashboard := getDashboard(f, f.Owner, nil)

	assert.Equal(t, 1, dashboard.Stock.Totals.LowStockCount)
	assert.Zero(t, dashboard.ActiveAlertCount)
}

func TestDashboardShowsLastTenEntries(t *testing.T) {
	f := testfixture.New(t)
	for index := range 11 {
		f.CreateCategory(strconv.Itoa(index))
	}

	entries := getDashboard(f, f.Owner, nil).RecentActivity

	require.Len(t, entries, 10)
	assert.Equal(t, "10", entries[0].EntityName)
}

func TestAlertBadgeCountsOwnLocationsAndNeedsAlertsScreen(t *testing.T) {
	f := testfixture.New(t)
	northID := stockTwoLocations(f)
	getAlertCount := func(locationID uuid.UUID, screen model.Screen) int {
		staff := f.CreateMember("Sam", model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{locationID}, Screens: []model.Screen{screen}})
		badges, err := report.GetBadges(f.Ctx, f.DB, staff.Actor, nil)
		require.NoError(t, err)
		return badges.ActiveAlertCount
	}

	assert.Equal(t, 1, getAlertCount(northID, model.ScreenAlerts))
	assert.Zero(t, getAlertCount(f.LocationID, model.ScreenAlerts))
	assert.Zero(t, getAlertCount(northID, model.ScreenInventory))
}
