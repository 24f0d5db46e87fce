package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

func (h *handlers) ListAlerts(ctx context.Context, request generated.ListAlertsRequestObject) (generated.ListAlertsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := alert.Filter{LocationID: params.LocationID, State: model.AlertState(lo.FromPtr(params.State))}
	page, err := alert.ListAlerts(ctx, h.db, actor, filter, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(detail alert.Detail) generated.Alert { return presentAlert(actor.Currency, detail) })
	return generated.ListAlerts200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) DismissAlert(ctx context.Context, request generated.DismissAlertRequestObject) (generated.DismissAlertResponseObject, error) {
	actor := getActor(ctx)
	detail, err := alert.DismissAlert(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.DismissAlert200JSONResponse(presentAlert(actor.Currency, *detail)), nil
}

func presentAlert(currency money.Currency, detail alert.Detail) generated.Alert {
	return generated.Alert{
		ID: detail.AlertID, State: generated.AlertState(detail.State), RaisedAt: detail.RaisedAt,
		StockLevelID: detail.FormatID(), StockLevel: presentStockLevel(currency, detail.StockLevelDetail),
	}
}
