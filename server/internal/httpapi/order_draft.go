package httpapi

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
)

func (h *handlers) CreatePurchaseOrder(ctx context.Context, request generated.CreatePurchaseOrderRequestObject) (generated.CreatePurchaseOrderResponseObject, error) {
	actor := getActor(ctx)
	input, err := parseOrderInput(request.Body)
	if err != nil {
		return nil, err
	}
	order, err := purchasing.CreateOrder(ctx, h.db, actor, input)
	if err != nil {
		return nil, err
	}
	return generated.CreatePurchaseOrder201JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) UpdatePurchaseOrder(ctx context.Context, request generated.UpdatePurchaseOrderRequestObject) (generated.UpdatePurchaseOrderResponseObject, error) {
	actor := getActor(ctx)
	input, err := parseOrderInput(request.Body)
	if err != nil {
		return nil, err
	}
	order, err := purchasing.UpdateOrder(ctx, h.db, actor, purchasing.Target{OrderID: request.ID, Version: request.Body.Version}, input)
	if err != nil {
		return nil, err
	}
	return generated.UpdatePurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) CopyPurchaseOrder(ctx context.Context, request generated.CopyPurchaseOrderRequestObject) (generated.CopyPurchaseOrderResponseObject, error) {
	actor := getActor(ctx)
	order, err := purchasing.CopyOrder(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.CopyPurchaseOrder201JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) AddToDraftOrder(ctx context.Context, request generated.AddToDraftOrderRequestObject) (generated.AddToDraftOrderResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	key := model.StockLevelKey{LocationID: body.LocationID, VariantID: body.VariantID}
	order, err := purchasing.AddToDraft(ctx, h.db, actor, purchasing.DraftLineInput{StockLevelKey: key, VendorID: body.VendorID})
	if err != nil {
		return nil, err
	}
	return generated.AddToDraftOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func parseOrderInput(body *generated.PurchaseOrderInput) (purchasing.OrderInput, error) {
	input := purchasing.OrderInput{
		VendorID: body.VendorID, LocationID: body.LocationID, ExpectedDate: parseDate(body.ExpectedDate), Note: lo.FromPtr(body.Note),
	}
	for index, line := range body.Lines {
		packSize := lo.FromPtrOr(line.PackSize, 1)
		var pack *model.Pack
		switch {
		case line.PackPrice != nil:
			pack = &model.Pack{PackSize: packSize, PackPrice: parseDecimal(*line.PackPrice)}
		case packSize > 1:
			return input, apperror.NewFieldError(fmt.Sprintf("lines.%d.packPrice", index), "Enter the price of one pack.")
		case line.UnitCost != nil:
			pack = &model.Pack{PackSize: 1, PackPrice: parseDecimal(*line.UnitCost)}
		}
		input.Lines = append(input.Lines, purchasing.LineInput{
			VariantID: line.VariantID, QtyOrdered: line.QtyOrdered, Pack: pack, VendorItemNumber: lo.FromPtr(line.VendorItemNumber),
		})
	}
	return input, nil
}
