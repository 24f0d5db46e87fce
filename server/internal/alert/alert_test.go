package alert_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

// listAlerts returns the alerts in state. The small page size exercises the cursor.
func listAlerts(f *testfixture.Fixture, state model.AlertState) []alert.Detail {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[alert.Detail], error) {
		return alert.ListAlerts(f.Ctx, f.DB, f.Owner.Actor, alert.Filter{State: state}, request)
	})
}

func createLowLevel(f *testfixture.Fixture) *model.StockLevelDetail {
	f.T.Helper()
	return f.CreateItem(testfixture.Item{OnHand: 5, ReorderThreshold: 10})
}

func dismissActiveAlert(f *testfixture.Fixture) uuid.UUID {
	f.T.Helper()
	dismissed, err := alert.DismissAlert(f.Ctx, f.DB, f.Owner.Actor, listAlerts(f, model.AlertActive)[0].AlertID)
	require.NoError(f.T, err)
	return dismissed.AlertID
}

func TestAlertIsRaisedWhenOnHandReachesThreshold(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{OnHand: 11, ReorderThreshold: 10}).StockLevelKey
	require.Empty(t, listAlerts(f, model.AlertActive))

	f.MustAdjustStock(key, -1, model.ReasonUsed)

	alerts := listAlerts(f, model.AlertActive)
	require.Len(t, alerts, 1)
	assert.Equal(t, key, alerts[0].StockLevelKey)
}

func TestAlertIsRaisedWhenThresholdReachesOnHand(t *testing.T) {
	f := testfixture.New(t)

	f.SetReorderThreshold(f.CreateItem(testfixture.Item{OnHand: 5}).StockLevelKey, 5)

	assert.Len(t, listAlerts(f, model.AlertActive), 1)
}

func TestThresholdZeroRaisesNoAlert(t *testing.T) {
	f := testfixture.New(t)

	f.MustAdjustStock(f.CreateItem(testfixture.Item{OnHand: 1}).StockLevelKey, -1, model.ReasonUsed)

	assert.Zero(t, f.CountRows("alerts"))
}

func TestLowLevelKeepsItsOneActiveAlert(t *testing.T) {
	f := testfixture.New(t)

	f.MustAdjustStock(createLowLevel(f).StockLevelKey, -1, model.ReasonUsed)

	assert.Equal(t, 1, f.CountRows("alerts"))
}

func TestAlertIsEvaluatedOnFinalBalance(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{OnHand: 12, ReorderThreshold: 10}).StockLevelKey

	require.NoError(t, f.ApplyMovements(
		stock.Movement{Key: key, Quantity: -8, Reason: model.ReasonUsed},
		stock.Movement{Key: key, Quantity: 7, Reason: model.ReasonCountCorrection},
	))

	assert.Zero(t, f.CountRows("alerts"))
}

func TestAlertResolvesWhenLevelIsNoLongerLow(t *testing.T) {
	f := testfixture.New(t)
	changes := map[string]func(level *model.StockLevelDetail){
		"stock above threshold": func(level *model.StockLevelDetail) { f.AddStockWithValue(level.StockLevelKey, 6, "6.00") },
		"threshold below stock": func(level *model.StockLevelDetail) { f.SetReorderThreshold(level.StockLevelKey, 4) },
		"threshold 0":           func(level *model.StockLevelDetail) { f.SetReorderThreshold(level.StockLevelKey, 0) },
		"archived product":      func(level *model.StockLevelDetail) { f.SetProductArchived(level.ProductID, true) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			level := createLowLevel(f)

			applyChange(level)

			assert.Empty(t, listAlerts(f, model.AlertActive))
			assert.Equal(t, level.StockLevelKey, listAlerts(f, model.AlertResolved)[0].StockLevelKey)
		})
	}
}

func TestArchivedProductRaisesNoAlertUntilRestored(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 12, ReorderThreshold: 10})
	f.SetProductArchived(level.ProductID, true)

	f.MustAdjustStock(level.StockLevelKey, -3, model.ReasonUsed)
	require.Empty(t, listAlerts(f, model.AlertActive))
	f.SetProductArchived(level.ProductID, false)

	assert.Len(t, listAlerts(f, model.AlertActive), 1)
}

func TestDismissHidesAlertFromDefaultList(t *testing.T) {
	f := testfixture.New(t)
	createLowLevel(f)

	dismissActiveAlert(f)

	assert.Empty(t, listAlerts(f, ""))
	assert.Len(t, listAlerts(f, model.AlertDismissed), 1)
}

func TestChangeAfterDismissRaisesNewAlert(t *testing.T) {
	f := testfixture.New(t)
	level := createLowLevel(f)
	dismissedID := dismissActiveAlert(f)

	f.MustAdjustStock(level.StockLevelKey, 1, model.ReasonCountCorrection)

	alerts := listAlerts(f, model.AlertActive)
	require.Len(t, alerts, 1)
	assert.NotEqual(t, dismissedID, alerts[0].AlertID)
}

func TestDismissRejectsInactiveAlert(t *testing.T) {
	f := testfixture.New(t)
	createLowLevel(f)

	_, err := alert.DismissAlert(f.Ctx, f.DB, f.Owner.Actor, dismissActiveAlert(f))

	require.ErrorIs(t, err, alert.ErrNotActive)
}

func TestListAlertsPaginatesEqualTimesNewestFirst(t *testing.T) {
	f := testfixture.New(t)
	variantIDs := lo.Times(5, func(int) uuid.UUID { return createLowLevel(f).VariantID })

	alerts := listAlerts(f, model.AlertActive)

	slices.Reverse(variantIDs)
	assert.Equal(t, variantIDs, lo.Map(alerts, func(detail alert.Detail, _ int) uuid.UUID { return detail.VariantID }))
}
