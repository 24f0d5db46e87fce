package purchasing_test

import (
	"errors"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/workflow"
)

func TestTimelineNamesEachStepAndItsMember(t *testing.T) {
	f := newFixture(t)

	order := f.CreateOrderInStatus(f.CreateStaff(f.LocationID), model.OrderRejected, purchasing.OrderInput{})

	now := f.Clock.Now()
	assert.Equal(t, []workflow.TimelineEvent{
		{Action: "created", MemberName: "Sam Staff", At: now},
		{Action: "submitted", MemberName: "Olivia Owner", At: now},
		{Action: "rejected", MemberName: "Olivia Owner", Reason: "Over budget", At: now},
	}, lo.Map(order.Timeline, func(event workflow.TimelineEvent, _ int) workflow.TimelineEvent {
		event.At = event.At.UTC()
		return event
	}))
}

func TestManagerIsToldWhyTheyCannotApproveOwnOrder(t *testing.T) {
	f := newFixture(t)
	manager := f.CreateManager(f.LocationID)
	order := f.CreateOrderInStatus(manager, model.OrderSubmitted, purchasing.OrderInput{})

	_, err := purchasing.ApproveOrder(f.Ctx, f.DB, manager.Actor, purchasing.Target{OrderID: order.ID})

	assert.ErrorIs(t, err, purchasing.ErrOwnOrder)
}

func TestCancellingClosesOrderWithNothingOutstanding(t *testing.T) {
	f := newFixture(t)

	order := f.createOrder(model.OrderCancelled)

	assert.NotNil(t, order.ClosedAt)
	assert.Equal(t, []int{0}, mapLines(order, getQtyOutstanding))
	assert.True(t, order.OutstandingTotal.IsZero())
}

func TestOnlyOneOfConcurrentApprovalAndRejectionApplies(t *testing.T) {
	f := newFixture(t)
	target := purchasing.Target{OrderID: f.createOrder(model.OrderSubmitted).ID}

	results := testfixture.CallConcurrently(2, func(index int) (err error) {
		if index == 0 {
			_, err = purchasing.ApproveOrder(f.Ctx, f.DB, f.Owner.Actor, target)
		} else {
			_, err = purchasing.RejectOrder(f.Ctx, f.DB, f.Owner.Actor, target, "Over budget")
		}
		return err
	})

	require.Len(t, lo.Compact(results), 1)
	assert.ErrorIs(t, errors.Join(results...), workflow.ErrWrongStatus)
}

func TestExpectedDateCanBeCleared(t *testing.T) {
	f := newFixture(t)
	order := f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{ExpectedDate: buildMarchDate(1)})

	updated, err := purchasing.SetExpectedDate(f.Ctx, f.DB, f.Owner.Actor, purchasing.Target{OrderID: order.ID}, nil)

	require.NoError(t, err)
	assert.Nil(t, updated.ExpectedDate)
	assert.Equal(t, "2027-03-01", f.GetLatestActivityEntry(model.EntityPurchaseOrder).Before["expectedDate"])
}

func TestRepeatedApprovalSaysThatOrderIsAlreadyApproved(t *testing.T) {
	f := newFixture(t)
	order := f.CreateOrderInStatus(f.Owner, model.OrderApproved, purchasing.OrderInput{})

	_, err := purchasing.ApproveOrder(f.Ctx, f.DB, f.Owner.Actor, purchasing.Target{OrderID: order.ID})

	assert.ErrorContains(t, err, "PO-000001 is already approved.")
}
