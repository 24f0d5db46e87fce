package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

func (h *handlers) ListProducts(ctx context.Context, request generated.ListProductsRequestObject) (generated.ListProductsResponseObject, error) {
	params := request.Params
	filter := catalog.ProductFilter{CategoryID: params.CategoryID, Search: lo.FromPtr(params.Search), Archived: lo.FromPtr(params.Archived)}
	page, err := catalog.ListProducts(ctx, h.db, getActor(ctx), filter, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListProducts200JSONResponse{Items: mapSlice(page.Items, presentProduct), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) CreateProduct(ctx context.Context, request generated.CreateProductRequestObject) (generated.CreateProductResponseObject, error) {
	product, err := catalog.CreateProduct(ctx, h.db, getActor(ctx), parseProductInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateProduct201JSONResponse{ProductJSONResponse: presentProductWithStock(product)}, nil
}

func (h *handlers) GetProduct(ctx context.Context, request generated.GetProductRequestObject) (generated.GetProductResponseObject, error) {
	product, err := catalog.GetProduct(ctx, h.db, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetProduct200JSONResponse{ProductJSONResponse: presentProductWithStock(product)}, nil
}

func (h *handlers) UpdateProduct(ctx context.Context, request generated.UpdateProductRequestObject) (generated.UpdateProductResponseObject, error) {
	product, err := catalog.UpdateProduct(ctx, h.db, getActor(ctx), request.ID, parseProductInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateProduct200JSONResponse{ProductJSONResponse: presentProductWithStock(product)}, nil
}

func (h *handlers) SetProductArchived(ctx context.Context, request generated.SetProductArchivedRequestObject) (generated.SetProductArchivedResponseObject, error) {
	product, err := catalog.SetProductArchived(ctx, h.db, getActor(ctx), request.ID, request.Body.Archived)
	if err != nil {
		return nil, err
	}
	return generated.SetProductArchived200JSONResponse{ProductJSONResponse: presentProductWithStock(product)}, nil
}

func (h *handlers) LookUpVariant(ctx context.Context, request generated.LookUpVariantRequestObject) (generated.LookUpVariantResponseObject, error) {
	variant, err := catalog.LookUpVariant(ctx, h.db, getActor(ctx), request.Params.Sku)
	if err != nil {
		return nil, err
	}
	return generated.LookUpVariant200JSONResponse(presentVariantSummary(*variant)), nil
}

func parseProductInput(input *generated.ProductInput) catalog.ProductInput {
	return catalog.ProductInput{
		Name: input.Name, Unit: input.Unit, CategoryID: input.CategoryID, DefaultVendorID: input.DefaultVendorID, Version: input.Version,
		Variants: mapSlice(input.Variants, parseVariantInput),
	}
}

func parseVariantInput(input generated.VariantInput) catalog.VariantInput {
	variant := catalog.VariantInput{ID: input.ID, Name: lo.FromPtr(input.Name), SKU: input.Sku, UnitCost: parseDecimal(input.UnitCost)}
	if input.StockLevels != nil {
		variant.OpeningStock = mapSlice(*input.StockLevels, func(opening generated.OpeningStockInput) catalog.OpeningStock {
			return catalog.OpeningStock{
				LocationID: opening.LocationID, Quantity: lo.FromPtr(opening.OpeningQuantity),
				ReorderThreshold: lo.FromPtr(opening.ReorderThreshold),
			}
		})
	}
	return variant
}

func presentProduct(product model.Product) generated.Product {
	return generated.Product{
		ID: product.ID, Name: product.Name, Unit: product.Unit, CategoryID: product.CategoryID,
		DefaultVendorID: product.DefaultVendorID, DefaultVendorName: product.DefaultVendorName,
		Archived: product.Archived, Version: product.Version, Variants: mapSlice(product.Variants, presentVariant),
	}
}

func presentVariant(variant model.Variant) generated.Variant {
	return generated.Variant{
		ID: variant.ID, ProductID: variant.ProductID, Name: variant.Name, Sku: variant.SKU,
		UnitCost: money.FormatUnitCost(variant.UnitCost), Archived: variant.Archived,
	}
}

func presentVariantSummary(variant catalog.VariantSummary) generated.VariantSummary {
	return generated.VariantSummary{
		ID: variant.ID, ProductID: variant.ProductID, ProductName: variant.ProductName, CategoryID: variant.CategoryID, Name: variant.Name,
		Sku: variant.SKU, Unit: variant.Unit, UnitCost: money.FormatUnitCost(variant.UnitCost), Archived: variant.Archived,
	}
}

func presentProductWithStock(product *model.Product) generated.ProductJSONResponse {
	presented := presentProduct(*product)
	for index, variant := range product.Variants {
		presented.Variants[index].StockLevels = new(mapSlice(variant.StockLevels, presentVariantStockLevel))
	}
	return generated.ProductJSONResponse(presented)
}

func presentVariantStockLevel(level model.StockLevel) generated.VariantStockLevel {
	return generated.VariantStockLevel{
		ID: level.FormatID(), LocationID: level.LocationID, OnHand: level.OnHand,
		ReorderThreshold: level.ReorderThreshold, IsLow: level.IsLow(),
	}
}
