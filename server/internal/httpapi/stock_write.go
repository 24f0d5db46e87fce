package httpapi

import (
	"context"
	"errors"

	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/stock"
)

func (h *handlers) AdjustStock(ctx context.Context, request generated.AdjustStockRequestObject) (generated.AdjustStockResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	adjustment, err := stock.AdjustLevel(ctx, h.db, actor, stock.AdjustInput{
		Key: key, Quantity: body.Quantity, Reason: model.MovementReason(body.Reason), Note: lo.FromPtr(body.Note), Version: body.Version,
	})
	if err != nil {
		return nil, attachCurrentLevel(actor.Currency, err)
	}
	return generated.AdjustStock200JSONResponse{StockLevelJSONResponse: presentAdjustment(actor.Currency, adjustment)}, nil
}

func (h *handlers) SetStockThreshold(ctx context.Context, request generated.SetStockThresholdRequestObject) (generated.SetStockThresholdResponseObject, error) {
	actor := getActor(ctx)
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	change := stock.ThresholdChange{Key: key, ReorderThreshold: request.Body.ReorderThreshold}
	level, err := stock.SetThreshold(ctx, h.db, actor, change, request.Body.Version)
	if err != nil {
		return nil, attachCurrentLevel(actor.Currency, err)
	}
	return generated.SetStockThreshold200JSONResponse{StockLevelJSONResponse: generated.StockLevelJSONResponse(presentStockLevel(actor.Currency, *level))}, nil
}

func (h *handlers) UndoStockMovement(ctx context.Context, request generated.UndoStockMovementRequestObject) (generated.UndoStockMovementResponseObject, error) {
	actor := getActor(ctx)
	adjustment, err := stock.UndoMovement(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.UndoStockMovement200JSONResponse{StockLevelJSONResponse: presentAdjustment(actor.Currency, adjustment)}, nil
}

func presentAdjustment(currency money.Currency, adjustment *stock.Adjustment) generated.StockLevelJSONResponse {
	level := presentStockLevel(currency, adjustment.Level)
	level.MovementID = &adjustment.MovementID
	return generated.StockLevelJSONResponse(level)
}

// attachCurrentLevel puts the current row in a version conflict's details. It returns any other error unchanged.
func attachCurrentLevel(currency money.Currency, err error) error {
	if conflict, ok := errors.AsType[*stock.VersionConflictError](err); ok {
		return apperror.ErrVersionConflict.WithDetail("current", presentStockLevel(currency, conflict.Current))
	}
	return err
}
