package testfixture

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/transfer"
)

// BuildTransferInput returns a transfer from a level to a location, with one line of its variant for each quantity.
func BuildTransferInput(source *model.StockLevelDetail, toLocationID uuid.UUID, quantities ...int) transfer.Input {
	lines := lo.Map(quantities, func(quantity, _ int) transfer.LineInput {
		return transfer.LineInput{VariantID: source.VariantID, Quantity: quantity}
	})
	return transfer.Input{FromLocationID: source.LocationID, ToLocationID: toLocationID, Lines: lines}
}

// CreateTransferInStatus has requester ask for input, and the owner take it to status.
func (o *Organization) CreateTransferInStatus(requester *User, status model.DocumentStatus, input transfer.Input) *transfer.Detail {
	f, owner := o.fixture, o.Owner.Actor
	f.T.Helper()
	previousStatuses := map[model.DocumentStatus]model.DocumentStatus{
		model.TransferApproved: model.TransferRequested, model.TransferRejected: model.TransferRequested,
		model.TransferCancelled: model.TransferRequested, model.TransferInTransit: model.TransferApproved,
		model.TransferCompleted: model.TransferInTransit,
	}
	if status == model.TransferRequested {
		detail, err := transfer.RequestTransfer(f.Ctx, f.DB, requester.Actor, input)
		require.NoError(f.T, err)
		return detail
	}
	require.Contains(f.T, previousStatuses, status)
	detail := o.CreateTransferInStatus(requester, previousStatuses[status], input)
	target := transfer.Target{TransferID: detail.ID}
	var err error
	switch status {
	case model.TransferApproved:
		detail, err = transfer.ApproveTransfer(f.Ctx, f.DB, owner, target)
	case model.TransferRejected:
		detail, err = transfer.RejectTransfer(f.Ctx, f.DB, owner, target, "None to spare")
	case model.TransferCancelled:
		detail, err = transfer.CancelTransfer(f.Ctx, f.DB, owner, target)
	case model.TransferInTransit:
		detail, err = o.DispatchLines(detail)
	default:
		detail, err = o.ConfirmLines(detail)
	}
	require.NoError(f.T, err)
	require.Equal(f.T, status, detail.Status)
	return detail
}

// DispatchLines dispatches one quantity for each line, by index, as the owner. Further lines are sent in full.
func (o *Organization) DispatchLines(detail *transfer.Detail, quantities ...int) (*transfer.Detail, error) {
	f := o.fixture
	return transfer.DispatchTransfer(f.Ctx, f.DB, o.Owner.Actor, transfer.Target{TransferID: detail.ID}, buildLineQuantities(detail, quantities))
}

// ConfirmLines confirms one quantity for each line, by index, as the owner. Further lines arrive in full.
func (o *Organization) ConfirmLines(detail *transfer.Detail, quantities ...int) (*transfer.Detail, error) {
	f, input := o.fixture, transfer.ConfirmInput{Lines: buildLineQuantities(detail, quantities)}
	return transfer.ConfirmTransfer(f.Ctx, f.DB, o.Owner.Actor, transfer.Target{TransferID: detail.ID}, input)
}

func buildLineQuantities(detail *transfer.Detail, quantities []int) []transfer.LineQuantity {
	return lo.Map(quantities, func(quantity, index int) transfer.LineQuantity {
		return transfer.LineQuantity{LineID: detail.Lines[index].ID, Quantity: quantity}
	})
}
