package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
)

func (h *handlers) ListLocations(ctx context.Context, request generated.ListLocationsRequestObject) (generated.ListLocationsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	page, err := location.ListLocations(ctx, h.db, actor, lo.FromPtr(params.IncludeArchived), parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item model.Location) generated.Location { return generated.Location(presentLocation(actor, &item)) })
	return generated.ListLocations200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) CreateLocation(ctx context.Context, request generated.CreateLocationRequestObject) (generated.CreateLocationResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	input := parseLocationInput(generated.LocationInput{Name: body.Name, Type: body.Type, Address: body.Address})
	created, err := location.CreateLocation(ctx, h.db, actor, input, body.CopyFromLocationID)
	if err != nil {
		return nil, err
	}
	return generated.CreateLocation201JSONResponse{LocationJSONResponse: presentLocation(actor, created)}, nil
}

func (h *handlers) UpdateLocation(ctx context.Context, request generated.UpdateLocationRequestObject) (generated.UpdateLocationResponseObject, error) {
	actor := getActor(ctx)
	updated, err := location.UpdateLocation(ctx, h.db, actor, request.ID, parseLocationInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateLocation200JSONResponse{LocationJSONResponse: presentLocation(actor, updated)}, nil
}

func (h *handlers) SetLocationArchived(ctx context.Context, request generated.SetLocationArchivedRequestObject) (generated.SetLocationArchivedResponseObject, error) {
	actor := getActor(ctx)
	updated, err := location.SetLocationArchived(ctx, h.db, actor, request.ID, request.Body.Archived)
	if err != nil {
		return nil, err
	}
	return generated.SetLocationArchived200JSONResponse{LocationJSONResponse: presentLocation(actor, updated)}, nil
}

func parseLocationInput(input generated.LocationInput) location.Input {
	return location.Input{Name: input.Name, Type: model.LocationType(input.Type), Address: lo.FromPtr(input.Address)}
}

func presentLocation(actor authorization.Actor, site *model.Location) generated.LocationJSONResponse {
	return generated.LocationJSONResponse{
		ID: site.ID, Name: site.Name, Type: generated.LocationType(site.Type), Address: site.Address,
		Archived: site.Archived, IsAssigned: actor.HasLocation(site.ID),
	}
}
