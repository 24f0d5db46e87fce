package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/purchasing"
)

func (h *handlers) SubmitPurchaseOrder(ctx context.Context, request generated.SubmitPurchaseOrderRequestObject) (generated.SubmitPurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), lo.FromPtr(request.Body)
	order, err := purchasing.SubmitOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version})
	if err != nil {
		return nil, err
	}
	return generated.SubmitPurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) ApprovePurchaseOrder(ctx context.Context, request generated.ApprovePurchaseOrderRequestObject) (generated.ApprovePurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), lo.FromPtr(request.Body)
	order, err := purchasing.ApproveOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version})
	if err != nil {
		return nil, err
	}
	return generated.ApprovePurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) CancelPurchaseOrder(ctx context.Context, request generated.CancelPurchaseOrderRequestObject) (generated.CancelPurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), lo.FromPtr(request.Body)
	order, err := purchasing.CancelOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version})
	if err != nil {
		return nil, err
	}
	return generated.CancelPurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) RejectPurchaseOrder(ctx context.Context, request generated.RejectPurchaseOrderRequestObject) (generated.RejectPurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	order, err := purchasing.RejectOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version}, body.Reason)
	if err != nil {
		return nil, err
	}
	return generated.RejectPurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) SendPurchaseOrder(ctx context.Context, request generated.SendPurchaseOrderRequestObject) (generated.SendPurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), lo.FromPtr(request.Body)
	input := purchasing.SendInput{ExpectedDate: parseDate(body.ExpectedDate), EmailToVendor: lo.FromPtr(body.EmailToVendor)}
	order, err := purchasing.SendOrder(ctx, h.db, h.mail, actor, purchasing.Target{OrderID: request.ID, Version: body.Version}, input)
	if err != nil {
		return nil, err
	}
	return generated.SendPurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) SetOrderExpectedDate(ctx context.Context, request generated.SetOrderExpectedDateRequestObject) (generated.SetOrderExpectedDateResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	order, err := purchasing.SetExpectedDate(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version}, parseDate(body.ExpectedDate))
	if err != nil {
		return nil, err
	}
	return generated.SetOrderExpectedDate200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) ReceivePurchaseOrder(ctx context.Context, request generated.ReceivePurchaseOrderRequestObject) (generated.ReceivePurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	input := purchasing.ReceiveInput{
		Lines: mapSlice(body.Lines, parseReceiptLine), PackingSlipNumber: lo.FromPtr(body.PackingSlipNumber), Note: lo.FromPtr(body.Note),
	}
	order, err := purchasing.ReceiveOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version}, input)
	if err != nil {
		return nil, err
	}
	return generated.ReceivePurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) ReconcilePurchaseOrder(ctx context.Context, request generated.ReconcilePurchaseOrderRequestObject) (generated.ReconcilePurchaseOrderResponseObject, error) {
	actor, body := getActor(ctx), lo.FromPtr(request.Body)
	input := purchasing.ReconcileInput{
		Lines: mapSlice(lo.FromPtr(body.Lines), parseReconcileLine), ReorderShortfall: lo.FromPtr(body.ReorderShortfall),
	}
	order, err := purchasing.ReconcileOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: body.Version}, input)
	if err != nil {
		return nil, err
	}
	return generated.ReconcilePurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func parseReceiptLine(line generated.ReceiptLine) purchasing.ReceiveLineInput {
	return purchasing.ReceiveLineInput{LineID: line.LineID, Quantity: line.Quantity}
}

func parseReconcileLine(line generated.ReconcileLineInput) purchasing.ReconcileLineInput {
	return purchasing.ReconcileLineInput{
		LineID: line.LineID, QtyReceived: line.QtyReceived, Flagged: lo.FromPtr(line.Flagged), FlagNote: lo.FromPtr(line.FlagNote),
	}
}
