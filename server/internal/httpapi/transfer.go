package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/transfer"
)

func (h *handlers) ListTransfers(ctx context.Context, request generated.ListTransfersRequestObject) (generated.ListTransfersResponseObject, error) {
	params := request.Params
	page, err := transfer.ListTransfers(ctx, h.db, getActor(ctx), transfer.Filter{
		LocationID: params.LocationID, Direction: transfer.Direction(lo.FromPtr(params.Direction)),
		Statuses: convertEnums[model.DocumentStatus](lo.FromPtr(params.Status)), Search: lo.FromPtr(params.Search),
	}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListTransfers200JSONResponse{Items: mapSlice(page.Items, presentTransferHeader), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) GetTransfer(ctx context.Context, request generated.GetTransferRequestObject) (generated.GetTransferResponseObject, error) {
	detail, err := transfer.GetTransfer(ctx, h.db, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetTransfer200JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) CreateTransfer(ctx context.Context, request generated.CreateTransferRequestObject) (generated.CreateTransferResponseObject, error) {
	detail, err := transfer.RequestTransfer(ctx, h.db, getActor(ctx), parseTransferInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateTransfer201JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) SendTransferNow(ctx context.Context, request generated.SendTransferNowRequestObject) (generated.SendTransferNowResponseObject, error) {
	detail, err := transfer.SendNow(ctx, h.db, getActor(ctx), parseTransferInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.SendTransferNow201JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) ApproveTransfer(ctx context.Context, request generated.ApproveTransferRequestObject) (generated.ApproveTransferResponseObject, error) {
	body := lo.FromPtr(request.Body)
	detail, err := transfer.ApproveTransfer(ctx, h.db, getActor(ctx), transfer.Target{TransferID: request.ID, Version: body.Version})
	if err != nil {
		return nil, err
	}
	return generated.ApproveTransfer200JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) CancelTransfer(ctx context.Context, request generated.CancelTransferRequestObject) (generated.CancelTransferResponseObject, error) {
	body := lo.FromPtr(request.Body)
	detail, err := transfer.CancelTransfer(ctx, h.db, getActor(ctx), transfer.Target{TransferID: request.ID, Version: body.Version})
	if err != nil {
		return nil, err
	}
	return generated.CancelTransfer200JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) RejectTransfer(ctx context.Context, request generated.RejectTransferRequestObject) (generated.RejectTransferResponseObject, error) {
	body := request.Body
	detail, err := transfer.RejectTransfer(ctx, h.db, getActor(ctx), transfer.Target{TransferID: request.ID, Version: body.Version}, body.Reason)
	if err != nil {
		return nil, err
	}
	return generated.RejectTransfer200JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) DispatchTransfer(ctx context.Context, request generated.DispatchTransferRequestObject) (generated.DispatchTransferResponseObject, error) {
	body := lo.FromPtr(request.Body)
	quantities := mapSlice(lo.FromPtr(body.Lines), func(line generated.DispatchLineInput) transfer.LineQuantity {
		return transfer.LineQuantity{LineID: line.LineID, Quantity: line.QtySent}
	})
	detail, err := transfer.DispatchTransfer(ctx, h.db, getActor(ctx), transfer.Target{TransferID: request.ID, Version: body.Version}, quantities)
	if err != nil {
		return nil, err
	}
	return generated.DispatchTransfer200JSONResponse(presentTransfer(detail)), nil
}

func (h *handlers) ConfirmTransfer(ctx context.Context, request generated.ConfirmTransferRequestObject) (generated.ConfirmTransferResponseObject, error) {
	body := lo.FromPtr(request.Body)
	quantities := mapSlice(lo.FromPtr(body.Lines), func(line generated.ConfirmLineInput) transfer.LineQuantity {
		return transfer.LineQuantity{LineID: line.LineID, Quantity: line.QtyReceived}
	})
	input := transfer.ConfirmInput{Lines: quantities, Note: lo.FromPtr(body.Note)}
	detail, err := transfer.ConfirmTransfer(ctx, h.db, getActor(ctx), transfer.Target{TransferID: request.ID, Version: body.Version}, input)
	if err != nil {
		return nil, err
	}
	return generated.ConfirmTransfer200JSONResponse(presentTransfer(detail)), nil
}

func parseTransferInput(body *generated.TransferInput) transfer.Input {
	return transfer.Input{
		FromLocationID: body.FromLocationID, ToLocationID: body.ToLocationID, Note: lo.FromPtr(body.Note),
		Lines: mapSlice(body.Lines, func(line generated.TransferLineInput) transfer.LineInput {
			return transfer.LineInput{VariantID: line.VariantID, Quantity: line.Quantity}
		}),
	}
}
