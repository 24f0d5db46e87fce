package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
)

func postOrderAction(f *testfixture.Fixture, user *testfixture.User, orderID uuid.UUID, action string, body any) generated.PurchaseOrder {
	f.T.Helper()
	response := f.Send(user, http.MethodPost, "/po/"+orderID.String()+"/"+action, body)
	return testfixture.DecodeResponse[generated.PurchaseOrder](f.T, response, http.StatusOK)
}

// buildNewOrderBody returns an order from a new vendor with one line of a new item whose cost is 2.50.
func buildNewOrderBody(f *testfixture.Fixture, line testfixture.JSON) testfixture.JSON {
	input := f.CompleteOrderInput(purchasing.OrderInput{})
	line["variantId"] = input.Lines[0].VariantID
	return testfixture.JSON{"vendorId": input.VendorID, "locationId": input.LocationID, "lines": []testfixture.JSON{line}}
}

func TestStaffSubmitsOrderAndManagerApprovesIt(t *testing.T) {
	f := testfixture.New(t)
	staff, manager := f.CreateStaff(f.LocationID), f.CreateManager(f.LocationID)
	body := buildNewOrderBody(f, testfixture.JSON{"qtyOrdered": 10, "unitCost": "2.50"})
	draft := testfixture.DecodeResponse[generated.PurchaseOrder](t, f.Send(staff, http.MethodPost, "/po", body), http.StatusCreated)

	submitted := postOrderAction(f, staff, draft.ID, "submit", nil)
	approved := postOrderAction(f, manager, draft.ID, "approve", nil)

	assert.NotContains(t, submitted.AllowedActions, generated.OrderAction("approve"))
	assert.EqualValues(t, "approved", approved.Status)
	assert.Equal(t, "PO-000001", approved.RefNo)
	assert.Equal(t, &manager.MemberID, approved.ApprovedBy)
}

func TestPartialDeliveryShowsOutstandingQuantityAndValue(t *testing.T) {
	f := testfixture.New(t)
	order := f.PlaceOrder(testfixture.BuildOrderLine(f.CreateItem(testfixture.Item{}), 10, "2.50"))

	received := postOrderAction(f, f.Owner, order.ID, "receive", testfixture.JSON{"lines": []testfixture.JSON{{"lineId": order.Lines[0].ID, "quantity": 7}}})

	line := received.Lines[0]
	assert.EqualValues(t, "partially_received", received.Status)
	assert.Equal(t, []int{7, 3, -3, 7}, []int{line.QtyReceived, line.QtyOutstanding, line.Variance, line.OnHand})
	assert.Equal(t, []string{"25.00", "17.50", "7.50"}, []string{received.Total, received.ReceivedTotal, received.OutstandingTotal})
}

func TestReconcileFlagsAndCorrectsLine(t *testing.T) {
	f := testfixture.New(t)
	order := f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(f.CreateItem(testfixture.Item{}), 10, "2.50")), 7)
	finding := testfixture.JSON{"lineId": order.Lines[0].ID, "qtyReceived": 6, "flagged": true, "flagNote": "One box was empty"}

	reconciled := postOrderAction(f, f.Owner, order.ID, "reconcile", testfixture.JSON{"lines": []testfixture.JSON{finding}})

	line := reconciled.Lines[0]
	assert.EqualValues(t, "reconciled", reconciled.Status)
	assert.Equal(t, []int{6, 6}, []int{line.QtyReceived, line.OnHand})
	assert.True(t, line.Flagged)
	assert.Equal(t, new("One box was empty"), line.FlagNote)
}

func TestReceiptResentConcurrentlyWithItsKeyIsBookedOnce(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	level := f.CreateItem(testfixture.Item{})
	order, key := f.PlaceOrder(testfixture.BuildOrderLine(level, 10, "2.50")), uuid.NewString()
	body := testfixture.JSON{"lines": []testfixture.JSON{{"lineId": order.Lines[0].ID, "quantity": 7}}}

	statuses := testfixture.CallConcurrently(3, func(int) int {
		request := f.NewRequest(f.Owner, http.MethodPost, "/po/"+order.ID.String()+"/receive", body)
		request.Header.Set("Idempotency-Key", key)
		return f.Serve(request).Code
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusOK, http.StatusOK}, statuses)
	assert.Equal(t, 7, f.GetLevel(level.StockLevelKey).OnHand)
	assert.Equal(t, []string{"receipt: debit inventory, credit payable 17.50"}, f.ListPostings())
}

func TestOrderLinePrice(t *testing.T) {
	f := testfixture.New(t)
	for name, testCase := range map[string]struct {
		line             testfixture.JSON
		expectedUnitCost string
		expectedTotal    string
	}{
		"defaults to the variant's cost": {testfixture.JSON{"qtyOrdered": 4}, "2.50", "10.00"},
		"keeps a cost under a cent":      {testfixture.JSON{"qtyOrdered": 3000, "unitCost": "0.068"}, "0.068", "204.00"},
		"comes from the pack price":      {testfixture.JSON{"qtyOrdered": 3000, "packSize": 3000, "packPrice": "100"}, "0.0333", "100.00"},
	} {
		t.Run(name, func(t *testing.T) {
			response := f.Send(f.Owner, http.MethodPost, "/po", buildNewOrderBody(f, testCase.line))

			line := testfixture.DecodeResponse[generated.PurchaseOrder](t, response, http.StatusCreated).Lines[0]
			assert.Equal(t, testCase.expectedUnitCost, line.UnitCost)
			assert.Equal(t, testCase.expectedTotal, line.Total)
		})
	}
}

func TestInvalidOrderLineIsRefusedWithItsPath(t *testing.T) {
	f := testfixture.New(t)
	for name, testCase := range map[string]struct {
		line         testfixture.JSON
		expectedPath string
	}{
		"quantity 0":           {testfixture.JSON{"qtyOrdered": 0}, "lines.0.qtyOrdered"},
		"negative cost":        {testfixture.JSON{"qtyOrdered": 1, "unitCost": "-1"}, "lines.0.unitCost"},
		"part of a pack":       {testfixture.JSON{"qtyOrdered": 35, "packSize": 10, "packPrice": "9"}, "lines.0.qtyOrdered"},
		"pack without a price": {testfixture.JSON{"qtyOrdered": 10, "packSize": 10, "unitCost": "1"}, "lines.0.packPrice"},
	} {
		t.Run(name, func(t *testing.T) {
			response := f.Send(f.Owner, http.MethodPost, "/po", buildNewOrderBody(f, testCase.line))

			assert.Equal(t, http.StatusUnprocessableEntity, response.Code)
			assert.Contains(t, response.Body.String(), testCase.expectedPath)
		})
	}
}

func TestRejectingOrderNeedsReason(t *testing.T) {
	f := testfixture.New(t)
	order := f.CreateOrderInStatus(f.Owner, model.OrderSubmitted, purchasing.OrderInput{})

	response := f.Send(f.Owner, http.MethodPost, "/po/"+order.ID.String()+"/reject", testfixture.JSON{"reason": "  "})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Code)
}

func TestOrderListTakesSeveralStatuses(t *testing.T) {
	f := testfixture.New(t)
	for _, status := range []model.DocumentStatus{model.OrderDraft, model.OrderSubmitted, model.OrderCancelled} {
		f.CreateOrderInStatus(f.Owner, status, purchasing.OrderInput{})
	}

	response := f.Send(f.Owner, http.MethodGet, "/po?status=draft&status=cancelled", nil)

	require.Len(t, testfixture.DecodeResponse[generated.PurchaseOrderPage](t, response, http.StatusOK).Items, 2)
}
