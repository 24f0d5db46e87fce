package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
)

func (h *handlers) ListInvitations(ctx context.Context, request generated.ListInvitationsRequestObject) (generated.ListInvitationsResponseObject, error) {
	page, err := h.invitations.List(ctx, getActor(ctx), parsePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListInvitations200JSONResponse{Items: mapSlice(page.Items, presentInvitation), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) CreateInvitation(ctx context.Context, request generated.CreateInvitationRequestObject) (generated.CreateInvitationResponseObject, error) {
	body := request.Body
	issued, err := h.invitations.Create(ctx, getActor(ctx), body.Email, model.Grants{
		Role: model.Role(body.Role), LocationIDs: body.LocationIds,
		Screens: convertEnums[model.Screen](body.Screens), HomeScreen: model.Screen(body.HomeScreen),
		Permissions: parseOptionalEnums[model.Permission](body.Permissions),
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateInvitation201JSONResponse{IssuedInvitationJSONResponse: presentIssuedInvitation(issued)}, nil
}

func (h *handlers) ResendInvitation(ctx context.Context, request generated.ResendInvitationRequestObject) (generated.ResendInvitationResponseObject, error) {
	issued, err := h.invitations.Resend(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.ResendInvitation200JSONResponse{IssuedInvitationJSONResponse: presentIssuedInvitation(issued)}, nil
}

func (h *handlers) RevokeInvitation(ctx context.Context, request generated.RevokeInvitationRequestObject) (generated.RevokeInvitationResponseObject, error) {
	invitation, err := h.invitations.Revoke(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.RevokeInvitation200JSONResponse(presentInvitation(invitation)), nil
}

func (h *handlers) AcceptInvitation(ctx context.Context, request generated.AcceptInvitationRequestObject) (generated.AcceptInvitationResponseObject, error) {
	member, err := h.invitations.Accept(ctx, getActor(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return generated.AcceptInvitation200JSONResponse(presentMember(*member)), nil
}

func presentInvitation(invitation team.Invitation) generated.Invitation {
	return generated.Invitation{
		ID: invitation.ID, Email: invitation.Email, Role: generated.Role(invitation.Role),
		LocationIds: invitation.LocationIDs, LocationNames: invitation.LocationNames,
		Screens: convertEnums[generated.Screen](invitation.Screens), HomeScreen: generated.Screen(invitation.HomeScreen),
		Permissions: convertEnums[generated.Permission](invitation.Permissions),
		Status:      generated.InvitationStatus(invitation.Status), InvitedByName: invitation.InviterName,
		SentAt: invitation.SentAt, ExpiresAt: invitation.ExpiresAt, AllowedActions: invitation.AllowedActions,
	}
}

func presentIssuedInvitation(issued team.IssuedInvitation) generated.IssuedInvitationJSONResponse {
	return generated.IssuedInvitationJSONResponse{Invitation: presentInvitation(issued.Invitation), Code: issued.Code}
}
