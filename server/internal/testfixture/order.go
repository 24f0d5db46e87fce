package testfixture

import (
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/vendors"
)

// BuildOrderLine returns a line for quantity single units of a level's variant.
func BuildOrderLine(level *model.StockLevelDetail, quantity int, unitCost string) purchasing.LineInput {
	return BuildPackLine(level, quantity, 1, unitCost)
}

// BuildPackLine returns a line for packCount packs of a level's variant.
func BuildPackLine(level *model.StockLevelDetail, packCount, packSize int, packPrice string) purchasing.LineInput {
	pack := model.Pack{PackSize: packSize, PackPrice: decimal.RequireFromString(packPrice)}
	return purchasing.LineInput{VariantID: level.VariantID, QtyOrdered: packCount * packSize, Pack: &pack}
}

// CompleteOrderInput fills what input leaves out: a new vendor, the first location, and 10 of a new item at 2.50.
func (o *Organization) CompleteOrderInput(input purchasing.OrderInput) purchasing.OrderInput {
	f := o.fixture
	f.T.Helper()
	if input.VendorID == uuid.Nil {
		vendor, err := vendors.CreateVendor(f.Ctx, f.DB, o.Owner.Actor, vendors.Input{Name: "Vendor " + rand.Text()})
		require.NoError(f.T, err)
		input.VendorID = vendor.ID
	}
	if input.LocationID == uuid.Nil {
		input.LocationID = o.LocationID
	}
	if input.Lines == nil {
		input.Lines = []purchasing.LineInput{BuildOrderLine(o.CreateItem(Item{}), 10, "2.50")}
	}
	return input
}

// CreateOrderInStatus has creator draft the completed input, and the owner take it to status.
// A partially received order has one unit of its first line.
func (o *Organization) CreateOrderInStatus(creator *User, status model.DocumentStatus, input purchasing.OrderInput) *purchasing.Order {
	f, owner := o.fixture, o.Owner.Actor
	f.T.Helper()
	previousStatuses := map[model.DocumentStatus]model.DocumentStatus{
		model.OrderSubmitted: model.OrderDraft, model.OrderCancelled: model.OrderDraft,
		model.OrderApproved: model.OrderSubmitted, model.OrderRejected: model.OrderSubmitted,
		model.OrderSent: model.OrderApproved, model.OrderPartiallyReceived: model.OrderSent,
		model.OrderReceived: model.OrderSent, model.OrderReconciled: model.OrderReceived,
	}
	if status == model.OrderDraft {
		order, err := purchasing.CreateOrder(f.Ctx, f.DB, creator.Actor, o.CompleteOrderInput(input))
		require.NoError(f.T, err)
		return order
	}
	require.Contains(f.T, previousStatuses, status)
	order := o.CreateOrderInStatus(creator, previousStatuses[status], input)
	target := purchasing.Target{OrderID: order.ID}
	var err error
	switch status {
	case model.OrderSubmitted:
		order, err = purchasing.SubmitOrder(f.Ctx, f.DB, owner, target)
	case model.OrderCancelled:
		order, err = purchasing.CancelOrder(f.Ctx, f.DB, owner, target)
	case model.OrderApproved:
		order, err = purchasing.ApproveOrder(f.Ctx, f.DB, owner, target)
	case model.OrderRejected:
		order, err = purchasing.RejectOrder(f.Ctx, f.DB, owner, target, "Over budget")
	case model.OrderSent:
		order, err = purchasing.SendOrder(f.Ctx, f.DB, f.App.Mail, owner, target, purchasing.SendInput{})
	case model.OrderPartiallyReceived:
		order, err = o.ReceiveDelivery(order, 1)
	case model.OrderReceived:
		order, err = o.ReceiveDelivery(order, lo.Map(order.Lines, func(line purchasing.Line, _ int) int { return line.QtyOrdered })...)
	default:
		order, err = purchasing.ReconcileOrder(f.Ctx, f.DB, owner, target, purchasing.ReconcileInput{})
	}
	require.NoError(f.T, err)
	require.Equal(f.T, status, order.Status)
	return order
}

// PlaceOrder returns the owner's sent order of lines for the first location.
func (o *Organization) PlaceOrder(lines ...purchasing.LineInput) *purchasing.Order {
	o.fixture.T.Helper()
	return o.CreateOrderInStatus(o.Owner, model.OrderSent, purchasing.OrderInput{Lines: lines})
}

// ReceiveDelivery receives one quantity for each line of order, by index, as the owner.
func (o *Organization) ReceiveDelivery(order *purchasing.Order, quantities ...int) (*purchasing.Order, error) {
	f := o.fixture
	lines := lo.Map(quantities, func(quantity, index int) purchasing.ReceiveLineInput {
		return purchasing.ReceiveLineInput{LineID: order.Lines[index].ID, Quantity: quantity}
	})
	return purchasing.ReceiveOrder(f.Ctx, f.DB, o.Owner.Actor, purchasing.Target{OrderID: order.ID}, purchasing.ReceiveInput{Lines: lines})
}

// MustReceiveDelivery is ReceiveDelivery for a step that has to succeed.
func (o *Organization) MustReceiveDelivery(order *purchasing.Order, quantities ...int) *purchasing.Order {
	o.fixture.T.Helper()
	received, err := o.ReceiveDelivery(order, quantities...)
	require.NoError(o.fixture.T, err)
	return received
}

// CorrectReceived reconciles order with one received quantity for each line, by index, as the owner.
func (o *Organization) CorrectReceived(order *purchasing.Order, quantities ...int) (*purchasing.Order, error) {
	f := o.fixture
	lines := lo.Map(quantities, func(quantity, index int) purchasing.ReconcileLineInput {
		return purchasing.ReconcileLineInput{LineID: order.Lines[index].ID, QtyReceived: &quantity, FlagNote: "Recounted"}
	})
	return purchasing.ReconcileOrder(f.Ctx, f.DB, o.Owner.Actor, purchasing.Target{OrderID: order.ID}, purchasing.ReconcileInput{Lines: lines})
}
