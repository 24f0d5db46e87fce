package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/httpapi/generated"
)

func (h *handlers) ListCategories(ctx context.Context, request generated.ListCategoriesRequestObject) (generated.ListCategoriesResponseObject, error) {
	params := request.Params
	page, err := catalog.ListCategories(ctx, h.db, getActor(ctx), lo.FromPtr(params.IncludeArchived), parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item catalog.CategoryDetail) generated.Category {
		return generated.Category(presentCategory(&item))
	})
	return generated.ListCategories200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) CreateCategory(ctx context.Context, request generated.CreateCategoryRequestObject) (generated.CreateCategoryResponseObject, error) {
	category, err := catalog.CreateCategory(ctx, h.db, getActor(ctx), parseCategoryInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateCategory201JSONResponse{CategoryJSONResponse: presentCategory(category)}, nil
}

func (h *handlers) UpdateCategory(ctx context.Context, request generated.UpdateCategoryRequestObject) (generated.UpdateCategoryResponseObject, error) {
	category, err := catalog.UpdateCategory(ctx, h.db, getActor(ctx), request.ID, parseCategoryInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateCategory200JSONResponse{CategoryJSONResponse: presentCategory(category)}, nil
}

func (h *handlers) SetCategoryArchived(ctx context.Context, request generated.SetCategoryArchivedRequestObject) (generated.SetCategoryArchivedResponseObject, error) {
	category, err := catalog.SetCategoryArchived(ctx, h.db, getActor(ctx), request.ID, request.Body.Archived)
	if err != nil {
		return nil, err
	}
	return generated.SetCategoryArchived200JSONResponse{CategoryJSONResponse: presentCategory(category)}, nil
}

func parseCategoryInput(input *generated.CategoryInput) catalog.CategoryInput {
	return catalog.CategoryInput{Name: input.Name, Icon: string(lo.FromPtr(input.Icon))}
}

func presentCategory(category *catalog.CategoryDetail) generated.CategoryJSONResponse {
	return generated.CategoryJSONResponse{
		ID: category.ID, Name: category.Name, Icon: generated.CategoryIcon(category.Icon),
		Archived: category.Archived, ProductCount: category.ProductCount,
	}
}
