package purchasing_test

import (
	"errors"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func TestReceiptAddsStockAndPostsPayable(t *testing.T) {
	for name, testCase := range map[string]struct {
		packCount, packSize int
		packPrice           string
		quantity            int
		expectedValue       string
	}{
		"part of a line":          {10, 1, "2.50", 7, "17.50"},
		"cost under a cent":       {3000, 1, "0.068", 3000, "204.00"},
		"whole packs":             {2, 76, "22.04", 152, "44.08"},
		"unit cost that recurs":   {1, 3000, "100.00", 3000, "100.00"},
		"part of a pack":          {1, 3, "10.00", 1, "3.33"},
		"more than was ordered":   {10, 1, "2.50", 12, "30.00"},
		"an item that costs none": {5, 1, "0", 5, "0.00"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			order := f.PlaceOrder(testfixture.BuildPackLine(f.gloves, testCase.packCount, testCase.packSize, testCase.packPrice))

			f.MustReceiveDelivery(order, testCase.quantity)

			assert.Equal(t, balance{testCase.quantity, testCase.expectedValue}, f.getBalance(f.gloves))
			assert.Equal(t, []string{"receipt: debit inventory, credit payable " + testCase.expectedValue}, f.ListPostings())
		})
	}
}

func TestOrderIsReceivedOnlyWhenEveryLineIs(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "1"), testfixture.BuildOrderLine(f.masks, 4, "1"))

	first := f.MustReceiveDelivery(order, 7, 4)
	second := f.MustReceiveDelivery(order, 3)

	assert.Equal(t, model.OrderPartiallyReceived, first.Status)
	assert.Equal(t, model.OrderReceived, second.Status)
}

func TestSurplusOnOneLineDoesNotHideShortfallOnAnother(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 5, "1"), testfixture.BuildOrderLine(f.masks, 5, "1"))

	received := f.MustReceiveDelivery(order, 10, 0)

	assert.Equal(t, model.OrderPartiallyReceived, received.Status)
	assert.Equal(t, []int{5, -5}, mapLines(received, getVariance))
	assert.Equal(t, []int{0, 5}, mapLines(received, getQtyOutstanding))
}

func TestEachDeliveryIsStoredWithItsPackingSlip(t *testing.T) {
	f := newFixture(t)
	order := f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50")), 7)
	input := purchasing.ReceiveInput{PackingSlipNumber: " PS-2 ", Lines: []purchasing.ReceiveLineInput{{LineID: order.Lines[0].ID, Quantity: 3}}}

	received, err := purchasing.ReceiveOrder(f.Ctx, f.DB, f.CreateStaff(f.LocationID).Actor, purchasing.Target{OrderID: order.ID}, input)

	require.NoError(t, err)
	require.Len(t, received.Receipts, 2)
	receipt := received.Receipts[1]
	assert.Equal(t, []string{"PS-2", "Sam Staff", "7.5"}, []string{receipt.PackingSlipNumber, receipt.MemberName, receipt.Total.String()})
	assert.Equal(t, 3, receipt.Lines[0].Quantity)
}

func TestStoredReceiptCannotBeChanged(t *testing.T) {
	f := newFixture(t)
	f.createOrder(model.OrderReceived)

	for _, statement := range []string{"UPDATE receipts SET total = 0", "DELETE FROM receipt_lines"} {
		assert.ErrorContains(t, f.DB.Query(f.Ctx).Exec(statement).Error, "append-only", statement)
	}
}

func TestWritingOffLastUnitsTakesAllReceivedValue(t *testing.T) {
	f := newFixture(t)
	f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 2, "1.00"), testfixture.BuildOrderLine(f.gloves, 1, "1.01"))

	f.MustAdjustStock(f.gloves.StockLevelKey, -3, model.ReasonDamaged)

	assert.Equal(t, balance{0, "0.00"}, f.getBalance(f.gloves))
	assert.Equal(t, "adjustment: debit shrinkage, credit inventory 3.01", lo.LastOrEmpty(f.ListPostings()))
}

func TestArchivedProductCanStillBeReceived(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50"))
	f.SetProductArchived(f.gloves.ProductID, true)

	f.MustReceiveDelivery(order, 10)

	assert.Equal(t, balance{10, "25.00"}, f.getBalance(f.gloves))
}

func TestReceiptCreatesMissingStockLevel(t *testing.T) {
	f := newFixture(t)
	key := model.StockLevelKey{LocationID: f.CreateLocation("Northgate"), VariantID: f.gloves.VariantID}
	input := purchasing.OrderInput{LocationID: key.LocationID, Lines: []purchasing.LineInput{testfixture.BuildOrderLine(f.gloves, 10, "2.50")}}

	f.CreateOrderInStatus(f.Owner, model.OrderReceived, input)

	assert.Equal(t, 10, f.GetLevel(key).OnHand)
}

func TestReceiptResolvesAlert(t *testing.T) {
	f := newFixture(t)
	f.SetReorderThreshold(f.gloves.StockLevelKey, 5)

	f.createOrder(model.OrderReceived, testfixture.BuildOrderLine(f.gloves, 6, "1"))

	alert, err := database.FindOne[model.Alert](f.DB.Query(f.Ctx))
	require.NoError(t, err)
	assert.Equal(t, model.AlertResolved, alert.State)
}

func TestReceiptPostsNothingWithoutAccountingConnection(t *testing.T) {
	f := testfixture.New(t)

	f.CreateOrderInStatus(f.Owner, model.OrderReceived, purchasing.OrderInput{})

	assert.Empty(t, f.ListPostings())
}

func TestDeliveryOfNothingIsRefused(t *testing.T) {
	f := newFixture(t)

	_, err := f.ReceiveDelivery(f.PlaceOrder(), 0)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines")
}

func TestDeliveryAppliesNoLineWhenOneFails(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.masks.StockLevelKey, stock.MaxQuantity, "0")
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 1, "1"), testfixture.BuildOrderLine(f.masks, 1, "1"))

	_, err := f.ReceiveDelivery(order, 1, 1)

	require.ErrorIs(t, err, stock.ErrQuantityTooLarge)
	assert.Equal(t, order, f.getOrder(order.ID))
}

func TestTwoDevicesReceivingOneVersionBookDeliveryOnce(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50"))
	input := purchasing.ReceiveInput{Lines: []purchasing.ReceiveLineInput{{LineID: order.Lines[0].ID, Quantity: 7}}}

	results := testfixture.CallConcurrently(2, func(int) error {
		_, err := purchasing.ReceiveOrder(f.Ctx, f.DB, f.Owner.Actor, purchasing.Target{OrderID: order.ID, Version: &order.Version}, input)
		return err
	})

	require.ErrorIs(t, errors.Join(results...), apperror.ErrVersionConflict)
	assert.Equal(t, balance{7, "17.50"}, f.getBalance(f.gloves))
}

func TestConcurrentDeliveriesWithoutVersionAllCount(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 10, "2.50"))

	results := testfixture.CallConcurrently(6, func(int) error {
		_, err := f.ReceiveDelivery(order, 1)
		return err
	})

	require.NoError(t, errors.Join(results...))
	assert.Equal(t, []int{4}, mapLines(f.getOrder(order.ID), getQtyOutstanding))
	assert.Equal(t, balance{6, "15.00"}, f.getBalance(f.gloves))
}

func TestLineShowsLastPriceUntilItsOwnDelivery(t *testing.T) {
	f := newFixture(t)
	f.createOrder(model.OrderReceived, testfixture.BuildPackLine(f.gloves, 1, 10, "20"))

	sent := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 2, "2.50"))
	received := f.MustReceiveDelivery(sent, 1)

	assert.Equal(t, "2", sent.Lines[0].LastPrice.GetUnitCost().String())
	assert.Nil(t, received.Lines[0].LastPrice)
}
