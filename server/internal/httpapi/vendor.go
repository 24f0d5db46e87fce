package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/vendors"
)

func (h *handlers) ListVendors(ctx context.Context, request generated.ListVendorsRequestObject) (generated.ListVendorsResponseObject, error) {
	params := request.Params
	filter := vendors.Filter{Search: lo.FromPtr(params.Search), Archived: lo.FromPtr(params.Archived)}
	page, err := vendors.ListVendors(ctx, h.db, getActor(ctx), filter, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListVendors200JSONResponse{Items: mapSlice(page.Items, presentVendor), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) ListVendorNames(ctx context.Context, request generated.ListVendorNamesRequestObject) (generated.ListVendorNamesResponseObject, error) {
	params := request.Params
	page, err := vendors.ListVendors(ctx, h.db, getActor(ctx), vendors.Filter{}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListVendorNames200JSONResponse{Items: mapSlice(page.Items, presentVendorName), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) GetVendor(ctx context.Context, request generated.GetVendorRequestObject) (generated.GetVendorResponseObject, error) {
	vendor, err := vendors.GetVendor(ctx, h.db, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetVendor200JSONResponse(presentVendor(*vendor)), nil
}

func (h *handlers) CreateVendor(ctx context.Context, request generated.CreateVendorRequestObject) (generated.CreateVendorResponseObject, error) {
	vendor, err := vendors.CreateVendor(ctx, h.db, getActor(ctx), parseVendorInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateVendor201JSONResponse(presentVendor(*vendor)), nil
}

func (h *handlers) UpdateVendor(ctx context.Context, request generated.UpdateVendorRequestObject) (generated.UpdateVendorResponseObject, error) {
	vendor, err := vendors.UpdateVendor(ctx, h.db, getActor(ctx), request.ID, parseVendorInput(request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateVendor200JSONResponse(presentVendor(*vendor)), nil
}

func (h *handlers) SetVendorArchived(ctx context.Context, request generated.SetVendorArchivedRequestObject) (generated.SetVendorArchivedResponseObject, error) {
	vendor, err := vendors.SetVendorArchived(ctx, h.db, getActor(ctx), request.ID, request.Body.Archived)
	if err != nil {
		return nil, err
	}
	return generated.SetVendorArchived200JSONResponse(presentVendor(*vendor)), nil
}

func parseVendorInput(input *generated.VendorInput) vendors.Input {
	return vendors.Input{
		Name: input.Name, ContactName: lo.FromPtr(input.ContactName), Email: lo.FromPtr(input.Email),
		Phone: lo.FromPtr(input.Phone), AccountNumber: lo.FromPtr(input.AccountNumber), Notes: lo.FromPtr(input.Notes),
	}
}

func presentVendor(vendor vendors.Detail) generated.Vendor {
	return generated.Vendor{
		ID: vendor.ID, Name: vendor.Name, ContactName: vendor.ContactName, Email: vendor.Email, Phone: vendor.Phone,
		AccountNumber: vendor.AccountNumber, Notes: vendor.Notes, Archived: vendor.Archived,
		ItemCount: vendor.ItemCount, OpenOrderCount: vendor.OpenOrderCount,
	}
}

func presentVendorName(vendor vendors.Detail) generated.VendorName {
	return generated.VendorName{ID: vendor.ID, Name: vendor.Name}
}
