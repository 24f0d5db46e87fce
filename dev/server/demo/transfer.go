package demo

import (
	"context"
	"fmt"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/transfer"
)

// transferPlan is a transfer and the status that it reaches. It arrives on the workday after its dispatch.
type transferPlan struct {
	sourceName      string
	destinationName string
	status          model.DocumentStatus
	lines           []plannedLine
	note            string
	// remark is the reason for a rejection, or the note on a loss.
	remark string
}

// requesterEmails names who requests and confirms the transfers to each clinic.
var requesterEmails = map[string]string{downtown: staffEmail, northgate: managerEmail, riverside: riversideManagerEmail}

// transferRun is a transferPlan in progress.
type transferRun struct {
	*seeder
	plan              transferPlan
	requester, sender authorization.Actor
	detail            *transfer.Detail
}

func (s *seeder) runTransferPlan(ctx context.Context, plan transferPlan) (err error) {
	run := &transferRun{seeder: s, plan: plan, requester: s.actorsByEmail[requesterEmails[plan.destinationName]], sender: s.actorsByEmail[managerEmail]}
	input := transfer.Input{FromLocationID: s.locationIDsByName[plan.sourceName], ToLocationID: s.locationIDsByName[plan.destinationName], Note: plan.note}
	for _, line := range plan.lines {
		input.Lines = append(input.Lines, transfer.LineInput{VariantID: s.vendorItemsBySKU[line.sku].VariantID, Quantity: line.quantity})
	}
	s.advanceClock(stepDuration)
	if run.detail, err = transfer.RequestTransfer(ctx, s.db, run.requester, input); err != nil {
		return err
	}
	for run.detail.Status != plan.status && run.detail.Status != model.TransferInTransit {
		if run.detail, err = run.takeNextStep(ctx); err != nil {
			return fmt.Errorf("take a transfer of %v from %s to %s: %w", plan.lines, plan.sourceName, plan.status, err)
		}
	}
	if plan.status == model.TransferCompleted {
		s.scheduleStep(1, func() error { return run.confirmArrival(ctx) })
	}
	return s.reloadLevels(plan.sourceName, plan.lines)
}

// takeNextStep moves a transfer that has not been dispatched one status towards the plan's.
func (r *transferRun) takeNextStep(ctx context.Context) (*transfer.Detail, error) {
	r.advanceClock(stepDuration)
	target := transfer.Target{TransferID: r.detail.ID}
	switch {
	case r.plan.status == model.TransferCancelled:
		return transfer.CancelTransfer(ctx, r.db, r.requester, target)
	case r.plan.status == model.TransferRejected:
		return transfer.RejectTransfer(ctx, r.db, r.sender, target, r.plan.remark)
	case r.detail.Status == model.TransferRequested:
		return transfer.ApproveTransfer(ctx, r.db, r.sender, target)
	default:
		return transfer.DispatchTransfer(ctx, r.db, r.sender, target, nil)
	}
}

func (r *transferRun) confirmArrival(ctx context.Context) error {
	r.advanceClock(stepDuration)
	input := transfer.ConfirmInput{Note: r.plan.remark}
	for index, line := range r.detail.Lines {
		input.Lines = append(input.Lines, transfer.LineQuantity{LineID: line.ID, Quantity: line.QtySent - r.plan.lines[index].missingQuantity})
	}
	if _, err := transfer.ConfirmTransfer(ctx, r.db, r.requester, transfer.Target{TransferID: r.detail.ID}, input); err != nil {
		return err
	}
	return r.reloadLevels(r.plan.destinationName, r.plan.lines)
}
