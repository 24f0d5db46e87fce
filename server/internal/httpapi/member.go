package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
)

func (h *handlers) ListMembers(ctx context.Context, request generated.ListMembersRequestObject) (generated.ListMembersResponseObject, error) {
	page, err := team.ListMembers(ctx, h.db, getActor(ctx), parsePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListMembers200JSONResponse{Items: mapSlice(page.Items, presentTeamMember), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) GetMember(ctx context.Context, request generated.GetMemberRequestObject) (generated.GetMemberResponseObject, error) {
	member, err := team.GetMember(ctx, h.db, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetMember200JSONResponse{TeamMemberJSONResponse: generated.TeamMemberJSONResponse(presentTeamMember(member))}, nil
}

func (h *handlers) UpdateMember(ctx context.Context, request generated.UpdateMemberRequestObject) (generated.UpdateMemberResponseObject, error) {
	body := request.Body
	member, err := team.UpdateMember(ctx, h.db, getActor(ctx), request.ID, team.MemberChanges{
		Grants: model.Grants{
			Role: model.Role(lo.FromPtr(body.Role)), LocationIDs: lo.FromPtr(body.LocationIds),
			Screens: parseOptionalEnums[model.Screen](body.Screens), HomeScreen: model.Screen(lo.FromPtr(body.HomeScreen)),
			Permissions: parseOptionalEnums[model.Permission](body.Permissions),
		},
		Active: body.Active, Version: body.Version,
	})
	if err != nil {
		return nil, err
	}
	return generated.UpdateMember200JSONResponse{TeamMemberJSONResponse: generated.TeamMemberJSONResponse(presentTeamMember(member))}, nil
}

func (h *handlers) GetGrantOptions(ctx context.Context, _ generated.GetGrantOptionsRequestObject) (generated.GetGrantOptionsResponseObject, error) {
	options, err := team.GetGrantOptions(ctx, h.db, getActor(ctx))
	if err != nil {
		return nil, err
	}
	locations := mapSlice(options.Locations, func(location model.Location) generated.LocationName {
		return generated.LocationName{ID: location.ID, Name: location.Name}
	})
	return generated.GetGrantOptions200JSONResponse{Roles: mapSlice(options.Roles, presentRoleOption), Locations: locations}, nil
}

// parseOptionalEnums returns nil for an omitted list, and an empty slice for an empty one.
func parseOptionalEnums[To, From ~string](values *[]From) []To {
	if values == nil {
		return nil
	}
	return convertEnums[To](*values)
}

func presentTeamMember(member team.Member) generated.TeamMember {
	return generated.TeamMember{
		Member:        presentMember(member.Member),
		LocationNames: member.LocationNames, Version: member.Version, AllowedActions: member.AllowedActions,
	}
}

func presentRoleOption(option team.RoleOption) generated.RoleOption {
	permissions := convertEnums[generated.Permission](option.Permissions)
	return generated.RoleOption{
		Role: generated.Role(option.Role), Screens: mapSlice(option.Screens, presentScreenOption),
		Permissions: permissions, DefaultPermissions: permissions,
		DefaultScreens: convertEnums[generated.Screen](option.DefaultScreens), DefaultHomeScreen: generated.Screen(option.DefaultHomeScreen),
	}
}

func presentScreenOption(screen model.Screen) generated.ScreenOption {
	permission := generated.Permission(team.GetRequiredPermission(screen))
	return generated.ScreenOption{Screen: generated.Screen(screen), RequiredPermission: lo.EmptyableToPtr(permission)}
}
