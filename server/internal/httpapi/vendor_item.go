package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/picker"
	"parwell.app/server/internal/vendors"
)

func (h *handlers) ListVendorCatalog(ctx context.Context, request generated.ListVendorCatalogRequestObject) (generated.ListVendorCatalogResponseObject, error) {
	params := request.Params
	page, err := vendors.ListCatalog(ctx, h.db, getActor(ctx), request.ID, lo.FromPtr(params.Search), parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListVendorCatalog200JSONResponse{Items: mapSlice(page.Items, presentCatalogEntry), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) ListVariants(ctx context.Context, request generated.ListVariantsRequestObject) (generated.ListVariantsResponseObject, error) {
	params := request.Params
	query := picker.Query{Search: lo.FromPtr(params.Search), VariantID: params.VariantID, VendorID: params.VendorID, LocationID: params.LocationID}
	page, err := picker.ListVariants(ctx, h.db, getActor(ctx), query, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListVariants200JSONResponse{Items: mapSlice(page.Items, presentVariantOption), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) CreateVendorItem(ctx context.Context, request generated.CreateVendorItemRequestObject) (generated.CreateVendorItemResponseObject, error) {
	item, err := vendors.CreateItem(ctx, h.db, getActor(ctx), request.ID, parseVendorItemInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateVendorItem201JSONResponse(presentVendorItem(*item, nil)), nil
}

func (h *handlers) UpdateVendorItem(ctx context.Context, request generated.UpdateVendorItemRequestObject) (generated.UpdateVendorItemResponseObject, error) {
	item, err := vendors.UpdateItem(ctx, h.db, getActor(ctx), request.ID, parseVendorItemInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateVendorItem200JSONResponse(presentVendorItem(*item, nil)), nil
}

func (h *handlers) DeleteVendorItem(ctx context.Context, request generated.DeleteVendorItemRequestObject) (generated.DeleteVendorItemResponseObject, error) {
	return generated.DeleteVendorItem204Response{}, vendors.DeleteItem(ctx, h.db, getActor(ctx), request.ID)
}

func parseVendorItemInput(input *generated.VendorItemInput) vendors.ItemInput {
	return vendors.ItemInput{
		VariantID: input.VariantID, ItemNumber: lo.FromPtr(input.ItemNumber),
		Pack: model.Pack{PackSize: input.PackSize, PackPrice: parseDecimal(input.PackPrice)},
	}
}

func presentCatalogEntry(entry vendors.CatalogEntry) generated.VendorCatalogEntry {
	presented := generated.VendorCatalogEntry{Variant: presentVariantSummary(entry.Variant), LastPrice: presentLastPrice(entry.LastPrice)}
	if entry.Item != nil {
		presented.Item = new(presentVendorItem(*entry.Item, entry.LastPrice))
	}
	return presented
}

func presentVariantOption(option picker.Option) generated.VariantOption {
	return generated.VariantOption{
		Variant: presentVariantSummary(option.VariantSummary), OnHand: option.OnHand, IsLow: option.IsLow,
		LastPrice:   presentLastPrice(option.LastPrice),
		VendorItems: mapSlice(option.VendorItems, func(item model.VendorItem) generated.VendorItem { return presentVendorItem(item, option.LastPrice) }),
	}
}

func presentVendorItem(item model.VendorItem, lastPrice *vendors.LastPrice) generated.VendorItem {
	return generated.VendorItem{
		ID: item.ID, VendorID: item.VendorID, VariantID: item.VariantID, ItemNumber: item.ItemNumber, PackSize: item.PackSize,
		PackPrice: money.FormatUnitCost(item.PackPrice), UnitCost: money.FormatUnitCost(item.GetUnitCost()),
		PriceIncreasePercent: presentPriceIncrease(lastPrice, item.Pack),
	}
}

func presentLastPrice(price *vendors.LastPrice) *generated.LastPrice {
	if price == nil {
		return nil
	}
	return &generated.LastPrice{UnitCost: money.FormatUnitCost(price.GetUnitCost()), VendorName: price.VendorName, ReceivedAt: price.ReceivedAt}
}

func presentPriceIncrease(lastPrice *vendors.LastPrice, pack model.Pack) *string {
	percent := lastPrice.CalculateIncrease(pack)
	if percent == nil {
		return nil
	}
	return new(percent.String())
}
