package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/report"
	"parwell.app/server/internal/testfixture"
)

func getIncomingStock(f *testfixture.Fixture, key model.StockLevelKey) report.IncomingStock {
	f.T.Helper()
	incoming, err := report.GetIncomingStock(f.Ctx, f.DB, f.Owner.Actor, key)
	require.NoError(f.T, err)
	return *incoming
}

func TestOnOrderIsWhatApprovedAndSentOrdersHaveYetToDeliver(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{})
	lines := []purchasing.LineInput{testfixture.BuildOrderLine(level, 10, "1")}
	for _, status := range append(model.OpenOrderStatuses, model.OrderCancelled) {
		f.CreateOrderInStatus(f.Owner, status, purchasing.OrderInput{Lines: lines})
	}
	f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{Lines: lines, LocationID: f.CreateLocation("Northgate")})

	assert.Equal(t, report.IncomingStock{OnOrder: 10 + 10 + 9}, getIncomingStock(f, level.StockLevelKey))
}

func TestInTransitCountsDispatchedStockAtDestinationOnly(t *testing.T) {
	f := testfixture.New(t)
	source := f.CreateItem(testfixture.Item{OnHand: 20})
	destination := f.StockAtLocation(source, f.CreateLocation("Northgate"), 1)
	for _, status := range []model.DocumentStatus{model.TransferApproved, model.TransferInTransit, model.TransferCompleted} {
		f.CreateTransferInStatus(f.Owner, status, testfixture.BuildTransferInput(source, destination.LocationID, 5))
	}

	assert.Equal(t, report.IncomingStock{InTransit: 5}, getIncomingStock(f, destination))
	assert.Zero(t, getIncomingStock(f, source.StockLevelKey))
}

func TestBadgesCountTasksOfGrantedScreensOnly(t *testing.T) {
	f := testfixture.New(t)
	f.PlaceOrder()
	f.CreateTransferInStatus(f.Owner, model.TransferApproved, testfixture.BuildTransferInput(f.CreateItem(testfixture.Item{}), f.CreateLocation("Northgate"), 1))

	for screen, expected := range map[model.Screen]report.Badges{
		model.ScreenPurchaseOrders: {OrderTaskCount: 1}, model.ScreenTransfers: {TransferTaskCount: 1},
	} {
		staff := f.CreateMember("Sam", model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{f.LocationID}, Screens: []model.Screen{screen}})

		badges, err := report.GetBadges(f.Ctx, f.DB, staff.Actor, nil)

		require.NoError(t, err)
		assert.Equal(t, expected, *badges, screen)
	}
}

func TestDashboardKeepsStockInTransitVisible(t *testing.T) {
	f := testfixture.New(t)
	source := f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "4.00"})
	f.CreateTransferInStatus(f.Owner, model.TransferInTransit, testfixture.BuildTransferInput(source, f.CreateLocation("Northgate"), 3))

	dashboard, err := report.GetDashboard(f.Ctx, f.DB, f.Owner.Actor, nil)

	require.NoError(t, err)
	assert.Equal(t, []string{"28", "12"}, []string{dashboard.Stock.Totals.Value.String(), dashboard.Transfers.InTransitValue.String()})
}
