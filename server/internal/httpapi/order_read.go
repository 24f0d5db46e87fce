package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
)

func (h *handlers) ListPurchaseOrders(ctx context.Context, request generated.ListPurchaseOrdersRequestObject) (generated.ListPurchaseOrdersResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := purchasing.ListOrders(ctx, h.db, actor, purchasing.Filter{
		LocationID: params.LocationID, Statuses: convertEnums[model.DocumentStatus](lo.FromPtr(params.Status)),
		Overdue: lo.FromPtr(params.Overdue), Search: lo.FromPtr(params.Search),
	}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListPurchaseOrders200JSONResponse(presentOrderPage(actor.Currency, page)), nil
}

func (h *handlers) ListVendorOrders(ctx context.Context, request generated.ListVendorOrdersRequestObject) (generated.ListVendorOrdersResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := purchasing.ListOrders(ctx, h.db, actor, purchasing.Filter{VendorID: &request.ID}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListVendorOrders200JSONResponse(presentOrderPage(actor.Currency, page)), nil
}

func (h *handlers) GetPurchaseOrder(ctx context.Context, request generated.GetPurchaseOrderRequestObject) (generated.GetPurchaseOrderResponseObject, error) {
	actor := getActor(ctx)
	order, err := purchasing.GetOrder(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetPurchaseOrder200JSONResponse(presentOrder(actor.Currency, order)), nil
}

func (h *handlers) GetOrderSummary(ctx context.Context, request generated.GetOrderSummaryRequestObject) (generated.GetOrderSummaryResponseObject, error) {
	summary, err := purchasing.GetSummary(ctx, h.db, getActor(ctx), request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.GetOrderSummary200JSONResponse(presentOrderSummary(summary)), nil
}
