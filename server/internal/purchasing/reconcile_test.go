package purchasing_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func (f orderFixture) reconcileOrder(order *purchasing.Order, input purchasing.ReconcileInput) (*purchasing.Order, error) {
	return purchasing.ReconcileOrder(f.Ctx, f.DB, f.Owner.Actor, purchasing.Target{OrderID: order.ID}, input)
}

func TestDownwardCorrectionReversesPayableAtLineCost(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.gloves.StockLevelKey, 3, "30.00")
	order := f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50")), 7)

	reconciled, err := f.CorrectReceived(order, 6)

	require.NoError(t, err)
	assert.Equal(t, "15", reconciled.ReceivedTotal.String())
	assert.Equal(t, balance{9, "45.00"}, f.getBalance(f.gloves))
	assert.Equal(t, "reconcile: debit payable, credit inventory 2.50", lo.LastOrEmpty(f.ListPostings()))
}

func TestUpwardCorrectionPostsPayable(t *testing.T) {
	f := newFixture(t)
	order := f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50")), 7)

	_, err := f.CorrectReceived(order, 9)

	require.NoError(t, err)
	assert.Equal(t, balance{9, "22.50"}, f.getBalance(f.gloves))
	assert.Equal(t, "reconcile: debit inventory, credit payable 5.00", lo.LastOrEmpty(f.ListPostings()))
}

func TestCorrectionPastRemainingValuePostsDifferenceToCOGS(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.gloves.StockLevelKey, 9, "0")
	order := f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 1, "10.00"))
	f.MustAdjustStock(f.gloves.StockLevelKey, -8, model.ReasonUsed)

	_, err := f.CorrectReceived(order, 0)

	require.NoError(t, err)
	assert.Equal(t, balance{1, "0.00"}, f.getBalance(f.gloves))
	assert.Equal(t, []string{"reconcile: debit payable, credit inventory 10.00", "reconcile: debit inventory, credit cogs 8.00"}, f.ListPostings()[3:])
}

func TestCorrectionThatEmptiesLevelPostsRemainingValueToCOGS(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.gloves.StockLevelKey, 1, "9.00")
	order := f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 1, "1.00"))
	f.MustAdjustStock(f.gloves.StockLevelKey, -1, model.ReasonUsed)

	_, err := f.CorrectReceived(order, 0)

	require.NoError(t, err)
	assert.Equal(t, balance{0, "0.00"}, f.getBalance(f.gloves))
	assert.Equal(t, []string{"reconcile: debit payable, credit inventory 1.00", "reconcile: debit cogs, credit inventory 4.00"}, f.ListPostings()[3:])
}

func TestCorrectionToZeroReversesExactlyWhatDeliveriesPosted(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildPackLine(f.gloves, 1, 3, "1.00"))
	f.MustReceiveDelivery(order, 1)
	f.MustReceiveDelivery(order, 1)

	_, err := f.CorrectReceived(order, 0)

	require.NoError(t, err)
	assert.Equal(t, []string{"reconcile: debit payable, credit inventory 0.66"}, f.ListPostings()[2:])
}

func TestCorrectionCannotRemoveStockThatWasUsed(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 10, "2.50"))
	f.MustAdjustStock(f.gloves.StockLevelKey, -8, model.ReasonUsed)

	_, err := f.CorrectReceived(order, 5)

	assert.Equal(t, "Only 2 available", testfixture.RequireRefusal(t, err, stock.ErrInsufficientStock).Message)
	assert.Equal(t, model.OrderReceived, f.getOrder(order.ID).Status)
}

func TestCorrectionsOfOneVariantAreSummedBeforeAvailabilityIsChecked(t *testing.T) {
	f := newFixture(t)
	line := testfixture.BuildOrderLine(f.gloves, 5, "1")
	order := f.MustReceiveDelivery(f.PlaceOrder(line, line), 5, 0)
	f.MustAdjustStock(f.gloves.StockLevelKey, -5, model.ReasonUsed)

	reconciled, err := f.CorrectReceived(order, 0, 5)

	require.NoError(t, err)
	assert.Equal(t, []int{-5, 0}, mapLines(reconciled, getVariance))
}

func TestChangedQuantityNeedsNote(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(model.OrderReceived)
	finding := purchasing.ReconcileLineInput{LineID: order.Lines[0].ID, QtyReceived: new(9), FlagNote: " "}

	_, err := f.reconcileOrder(order, purchasing.ReconcileInput{Lines: []purchasing.ReconcileLineInput{finding}})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines.0.flagNote")
}

func TestFlagAloneMovesNoStock(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 10, "2.50"))
	finding := purchasing.ReconcileLineInput{LineID: order.Lines[0].ID, Flagged: true}

	reconciled, err := f.reconcileOrder(order, purchasing.ReconcileInput{Lines: []purchasing.ReconcileLineInput{finding}})

	require.NoError(t, err)
	assert.True(t, reconciled.Lines[0].Flagged)
	assert.Equal(t, 1, f.CountRows("stock_movements"))
}

func TestClosingSentOrderEndsWhatIsOutstanding(t *testing.T) {
	f := newFixture(t)

	reconciled, err := f.reconcileOrder(f.PlaceOrder(), purchasing.ReconcileInput{})

	require.NoError(t, err)
	assert.NotNil(t, reconciled.ClosedAt)
	assert.Equal(t, []int{0}, mapLines(reconciled, getQtyOutstanding))
	assert.Empty(t, f.ListPostings())
}

func TestShortfallIsReorderedInWholePacks(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildPackLine(f.gloves, 5, 10, "20"), testfixture.BuildOrderLine(f.masks, 4, "1"))
	f.MustReceiveDelivery(order, 15, 4)

	reconciled, err := f.reconcileOrder(order, purchasing.ReconcileInput{ReorderShortfall: true})

	require.NoError(t, err)
	assert.Equal(t, new("PO-000002"), reconciled.ReorderRefNo)
	assert.Equal(t, []int{40}, mapLines(f.getOrder(*reconciled.ReorderID), getQtyOrdered))
}

func TestNothingIsReorderedWithoutShortfall(t *testing.T) {
	f := newFixture(t)

	reconciled, err := f.reconcileOrder(f.createOrder(model.OrderReceived), purchasing.ReconcileInput{ReorderShortfall: true})

	require.NoError(t, err)
	assert.Nil(t, reconciled.ReorderID)
}
