package httpapi

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/report"
	"parwell.app/server/internal/stock"
)

func (h *handlers) ListStockLevels(ctx context.Context, request generated.ListStockLevelsRequestObject) (generated.ListStockLevelsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := stock.ListLevels(ctx, h.db, actor, stock.Filter{
		LocationID: params.LocationID, CategoryID: params.CategoryID, Search: lo.FromPtr(params.Search),
		LowStock: lo.FromPtr(params.LowStock), OutOfStock: lo.FromPtr(params.OutOfStock),
	}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(level model.StockLevelDetail) generated.StockLevel {
		return presentStockLevel(actor.Currency, level)
	})
	return generated.ListStockLevels200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) GetStockLevel(ctx context.Context, request generated.GetStockLevelRequestObject) (generated.GetStockLevelResponseObject, error) {
	actor := getActor(ctx)
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	level, err := stock.GetLevel(ctx, h.db, actor, key)
	if err != nil {
		return nil, err
	}
	return generated.GetStockLevel200JSONResponse{StockLevelJSONResponse: generated.StockLevelJSONResponse(presentStockLevel(actor.Currency, *level))}, nil
}

func (h *handlers) GetStockSummary(ctx context.Context, request generated.GetStockSummaryRequestObject) (generated.GetStockSummaryResponseObject, error) {
	actor := getActor(ctx)
	summary, err := stock.GetSummary(ctx, h.db, actor, request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.GetStockSummary200JSONResponse(presentStockSummary(actor.Currency, *summary)), nil
}

func (h *handlers) ListOtherLocationQuantities(ctx context.Context, request generated.ListOtherLocationQuantitiesRequestObject) (generated.ListOtherLocationQuantitiesResponseObject, error) {
	actor := getActor(ctx)
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	quantities, err := stock.ListOtherLocations(ctx, h.db, actor, key)
	if err != nil {
		return nil, err
	}
	items := mapSlice(quantities, func(quantity stock.LocationQuantity) generated.LocationQuantity {
		item := generated.LocationQuantity{LocationID: quantity.LocationID, LocationName: quantity.LocationName, OnHand: quantity.OnHand}
		if actor.HasLocation(quantity.LocationID) {
			item.StockLevelID = new(quantity.FormatID())
		}
		return item
	})
	return generated.ListOtherLocationQuantities200JSONResponse{Items: items}, nil
}

func (h *handlers) ListStockMovements(ctx context.Context, request generated.ListStockMovementsRequestObject) (generated.ListStockMovementsResponseObject, error) {
	actor := getActor(ctx)
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	page, err := stock.ListMovements(ctx, h.db, actor, key, parsePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(entry stock.HistoryEntry) generated.StockMovement { return presentMovement(actor.Currency, entry) })
	return generated.ListStockMovements200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) GetIncomingStock(ctx context.Context, request generated.GetIncomingStockRequestObject) (generated.GetIncomingStockResponseObject, error) {
	key, err := parseStockLevelID(request.ID)
	if err != nil {
		return nil, err
	}
	incoming, err := report.GetIncomingStock(ctx, h.db, getActor(ctx), key)
	if err != nil {
		return nil, err
	}
	return generated.GetIncomingStock200JSONResponse{OnOrder: incoming.OnOrder, InTransit: incoming.InTransit}, nil
}

func parseStockLevelID(id string) (model.StockLevelKey, error) {
	locationText, variantText, _ := strings.Cut(id, "#")
	locationID, locationErr := uuid.Parse(locationText)
	variantID, variantErr := uuid.Parse(variantText)
	if locationErr != nil || variantErr != nil {
		return model.StockLevelKey{}, apperror.ErrNotFound
	}
	return model.StockLevelKey{LocationID: locationID, VariantID: variantID}, nil
}

func presentStockLevel(currency money.Currency, level model.StockLevelDetail) generated.StockLevel {
	return generated.StockLevel{
		ID: level.FormatID(), LocationID: level.LocationID, LocationName: level.LocationName,
		VariantID: level.VariantID, VariantName: level.VariantName, Sku: level.SKU,
		ProductID: level.ProductID, ProductName: level.ProductName, CategoryID: level.CategoryID, Unit: level.Unit,
		OnHand: level.OnHand, ReorderThreshold: level.ReorderThreshold, IsLow: level.IsLow(),
		Value: currency.FormatAmount(level.Value), Archived: level.Archived, Version: level.Version, UpdatedAt: level.UpdatedAt,
	}
}

func presentStockSummary(currency money.Currency, summary stock.Summary) generated.StockSummary {
	presentTotals := func(totals stock.Totals) generated.StockTotals {
		return generated.StockTotals{
			ItemCount: totals.ItemCount, UnitCount: totals.UnitCount, Value: currency.FormatAmount(totals.Value),
			LowStockCount: totals.LowStockCount, OutOfStockCount: totals.OutOfStockCount,
		}
	}
	return generated.StockSummary{
		Totals: presentTotals(summary.Totals),
		Locations: mapSlice(summary.Locations, func(location stock.LocationTotals) generated.LocationTotals {
			return generated.LocationTotals{LocationID: location.LocationID, LocationName: location.LocationName, Totals: presentTotals(location.Totals)}
		}),
	}
}

func presentMovement(currency money.Currency, entry stock.HistoryEntry) generated.StockMovement {
	allowedActions := []generated.MovementAction{}
	if entry.CanUndo {
		allowedActions = append(allowedActions, generated.MovementActionUndo)
	}
	return generated.StockMovement{
		ID: entry.ID, Quantity: entry.Quantity, Value: currency.FormatAmount(entry.Value), OnHandAfter: entry.OnHandAfter,
		Reason: generated.MovementReason(entry.Reason), Note: entry.Note, MemberName: entry.MemberName, At: entry.At,
		SourceType: generated.MovementSourceType(entry.SourceType), SourceID: entry.SourceID, SourceLabel: entry.SourceLabel,
		IsReversal: entry.ReversedMovementID != nil, IsReversed: entry.IsReversed, AllowedActions: allowedActions,
	}
}
