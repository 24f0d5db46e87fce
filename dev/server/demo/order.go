package demo

import (
	"context"
	"fmt"
	"time"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
)

// stepDuration bounds the time between two steps of a document on one day.
const stepDuration = 3 * time.Minute

// plannedLine is a line of an order or a transfer, in stock units.
type plannedLine struct {
	sku      string
	quantity int
	// missingQuantity is the part that does not arrive. It is negative when a vendor sends too many.
	missingQuantity int
}

// orderPlan is an order from the default vendor of its lines, and the status that it reaches.
type orderPlan struct {
	locationName string
	status       model.DocumentStatus
	lines        []plannedLine
	note         string
	// leadDays is the number of workdays from sending to the expected date, and to the delivery if there is one.
	leadDays int
	// remark is the reason for a rejection, or the note on each line that was reconciled short.
	remark string
}

// buyers names who creates and receives a location's orders, and who approves and reconciles them.
var buyers = map[string]struct{ creatorEmail, approverEmail string }{
	storeroom: {managerEmail, ownerEmail},
	downtown:  {northgateStaffEmail, managerEmail},
	northgate: {northgateStaffEmail, managerEmail},
	riverside: {riversideManagerEmail, ownerEmail},
}

// orderRun is an orderPlan in progress.
type orderRun struct {
	*seeder
	plan              orderPlan
	creator, approver authorization.Actor
	order             *purchasing.Order
}

func (s *seeder) runOrderPlan(ctx context.Context, plan orderPlan) (err error) {
	buyer := buyers[plan.locationName]
	run := &orderRun{seeder: s, plan: plan, creator: s.actorsByEmail[buyer.creatorEmail], approver: s.actorsByEmail[buyer.approverEmail]}
	input := purchasing.OrderInput{LocationID: s.locationIDsByName[plan.locationName], Note: plan.note}
	for _, line := range plan.lines {
		item := s.vendorItemsBySKU[line.sku]
		input.VendorID = item.VendorID
		input.Lines = append(input.Lines, purchasing.LineInput{
			VariantID: item.VariantID, QtyOrdered: item.RoundUpToPacks(line.quantity), Pack: &item.Pack, VendorItemNumber: item.ItemNumber,
		})
	}
	s.advanceClock(stepDuration)
	if run.order, err = purchasing.CreateOrder(ctx, s.db, run.creator, input); err != nil {
		return err
	}
	for run.order.Status != plan.status && run.order.Status != model.OrderSent {
		if run.order, err = run.takeNextStep(ctx); err != nil {
			return fmt.Errorf("take an order for %s to %s: %w", plan.locationName, plan.status, err)
		}
	}
	if run.order.Status != plan.status {
		s.scheduleStep(plan.leadDays, func() error { return run.receiveDelivery(ctx) })
	}
	return nil
}

// takeNextStep moves an order that has not been sent one status towards the plan's.
func (r *orderRun) takeNextStep(ctx context.Context) (*purchasing.Order, error) {
	r.advanceClock(stepDuration)
	target := purchasing.Target{OrderID: r.order.ID}
	switch {
	case r.order.Status == model.OrderDraft:
		return purchasing.SubmitOrder(ctx, r.db, r.creator, target)
	case r.plan.status == model.OrderCancelled:
		return purchasing.CancelOrder(ctx, r.db, r.creator, target)
	case r.plan.status == model.OrderRejected:
		return purchasing.RejectOrder(ctx, r.db, r.approver, target, r.plan.remark)
	case r.order.Status == model.OrderSubmitted:
		return purchasing.ApproveOrder(ctx, r.db, r.approver, target)
	default:
		expectedDate := addWorkdays(r.tx.Now, r.plan.leadDays)
		return purchasing.SendOrder(ctx, r.db, r.outbox, r.creator, target, purchasing.SendInput{ExpectedDate: &expectedDate})
	}
}

func (r *orderRun) receiveDelivery(ctx context.Context) error {
	r.advanceClock(stepDuration)
	target := purchasing.Target{OrderID: r.order.ID}
	input := purchasing.ReceiveInput{PackingSlipNumber: fmt.Sprintf("PS-%d", 400_000+r.random.IntN(100_000))}
	var findings []purchasing.ReconcileLineInput
	for index, line := range r.order.Lines {
		missingQuantity := r.plan.lines[index].missingQuantity
		input.Lines = append(input.Lines, purchasing.ReceiveLineInput{LineID: line.ID, Quantity: line.QtyOrdered - missingQuantity})
		if missingQuantity != 0 {
			findings = append(findings, purchasing.ReconcileLineInput{LineID: line.ID, Flagged: true, FlagNote: r.plan.remark})
		}
	}
	if _, err := purchasing.ReceiveOrder(ctx, r.db, r.creator, target, input); err != nil {
		return err
	}
	if r.plan.status == model.OrderPartiallyReceived {
		// The vendor has promised the rest, so the order is not overdue.
		if _, err := purchasing.SetExpectedDate(ctx, r.db, r.creator, target, new(addWorkdays(r.tx.Now, workdaysPerWeek))); err != nil {
			return err
		}
	}
	if r.plan.status == model.OrderReconciled {
		r.advanceClock(stepDuration)
		if _, err := purchasing.ReconcileOrder(ctx, r.db, r.approver, target, purchasing.ReconcileInput{Lines: findings}); err != nil {
			return err
		}
	}
	return r.reloadLevels(r.plan.locationName, r.plan.lines)
}
