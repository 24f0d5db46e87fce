package stock_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func undoAsOwner(f *testfixture.Fixture, movementID uuid.UUID) (*stock.Adjustment, error) {
	return stock.UndoMovement(f.Ctx, f.DB, f.Owner.Actor, movementID)
}

// createUsage returns the adjustment that takes a new item from 10 to 7.
func createUsage(f *testfixture.Fixture) *stock.Adjustment {
	f.T.Helper()
	return f.MustAdjustStock(f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "2.00"}).StockLevelKey, -3, model.ReasonUsed)
}

func TestUndoAppendsReversingMovement(t *testing.T) {
	f := testfixture.New(t)
	usage := createUsage(f)

	undo, err := undoAsOwner(f, usage.MovementID)

	require.NoError(t, err)
	assert.Equal(t, 10, undo.Level.OnHand)
	history := listHistory(f, f.Owner, usage.Level.StockLevelKey)
	require.Len(t, history, 3)
	assert.Equal(t, &usage.MovementID, history[0].ReversedMovementID)
	assert.True(t, history[1].IsReversed)
}

func TestUndoRestoresOriginalValueAfterAverageChanged(t *testing.T) {
	f := testfixture.New(t)
	usage := createUsage(f)
	f.AddStockWithValue(usage.Level.StockLevelKey, 1, "100.00")

	undo, err := undoAsOwner(f, usage.MovementID)

	require.NoError(t, err)
	assert.Equal(t, "120", undo.Level.Value.String())
}

func TestUndoAppliesOnceWhenConcurrent(t *testing.T) {
	f := testfixture.New(t)
	usage := createUsage(f)

	failures := lo.Compact(testfixture.CallConcurrently(4, func(int) error {
		_, err := undoAsOwner(f, usage.MovementID)
		return err
	}))

	require.Len(t, failures, 3)
	for _, err := range failures {
		require.ErrorIs(t, err, stock.ErrUndoUnavailable)
	}
	assert.Equal(t, 10, f.GetLevel(usage.Level.StockLevelKey).OnHand)
}

func TestUndoRejectsReversal(t *testing.T) {
	f := testfixture.New(t)
	undo, err := undoAsOwner(f, createUsage(f).MovementID)
	require.NoError(t, err)

	_, err = undoAsOwner(f, undo.MovementID)

	require.ErrorIs(t, err, stock.ErrUndoUnavailable)
}

func TestUndoRejectsOpeningBalance(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 10})

	_, err := undoAsOwner(f, listHistory(f, f.Owner, level.StockLevelKey)[0].ID)

	require.ErrorIs(t, err, stock.ErrUndoUnavailable)
}

func TestUndoRejectsAdjustmentOfAnotherMember(t *testing.T) {
	f := testfixture.New(t)

	_, err := stock.UndoMovement(f.Ctx, f.DB, f.CreateManager(f.LocationID).Actor, createUsage(f).MovementID)

	require.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestUndoExpiresAfter15Minutes(t *testing.T) {
	f := testfixture.New(t)
	first, second := createUsage(f), createUsage(f)

	f.Clock.Advance(15 * time.Minute)
	_, errAtLimit := undoAsOwner(f, first.MovementID)
	f.Clock.Advance(time.Second)
	_, errAfterLimit := undoAsOwner(f, second.MovementID)

	require.NoError(t, errAtLimit)
	require.ErrorIs(t, errAfterLimit, stock.ErrUndoUnavailable)
}

func TestUndoRejectsAdditionWhoseUnitsWereUsed(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{}).StockLevelKey
	addition := f.MustAdjustStock(key, 5, model.ReasonCountCorrection)
	f.MustAdjustStock(key, -3, model.ReasonUsed)

	_, err := undoAsOwner(f, addition.MovementID)

	assert.Equal(t, "Only 2 available", testfixture.RequireRefusal(t, err, stock.ErrInsufficientStock).Message)
}

func TestUndoRejectsAdditionWhenValueWouldBeInconsistent(t *testing.T) {
	f := testfixture.New(t)
	testCases := map[string]struct {
		laterValue string
		usedCount  int
	}{
		"negative value":      {"0.00", 2},
		"value without units": {"90.00", 3},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			key := f.CreateItem(testfixture.Item{UnitCost: "10.00"}).StockLevelKey
			addition := f.MustAdjustStock(key, 1, model.ReasonCountCorrection)
			f.AddStockWithValue(key, 3, testCase.laterValue)
			f.MustAdjustStock(key, -testCase.usedCount, model.ReasonUsed)

			_, err := undoAsOwner(f, addition.MovementID)

			require.ErrorIs(t, err, stock.ErrUndoUnavailable)
		})
	}
}

func TestHistoryOffersUndoOnlyForOwnRecentAdjustment(t *testing.T) {
	f := testfixture.New(t)
	key := createUsage(f).Level.StockLevelKey
	f.Clock.Advance(time.Hour)
	f.MustAdjustStock(key, -1, model.ReasonUsed)
	listCanUndo := func(user *testfixture.User) []bool {
		return lo.Map(listHistory(f, user, key), func(entry stock.HistoryEntry, _ int) bool { return entry.CanUndo })
	}

	assert.Equal(t, []bool{true, false, false}, listCanUndo(f.Owner))
	assert.Equal(t, []bool{false, false, false}, listCanUndo(f.CreateStaff(f.LocationID)))
}
