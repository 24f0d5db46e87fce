package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
)

func (h *handlers) SignUp(ctx context.Context, request generated.SignUpRequestObject) (generated.SignUpResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password, ClientAddress: getClientAddress(ctx)}
	token, err := h.accounts.SignUp(ctx, credentials, request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return generated.SignUp201JSONResponse{SessionTokenJSONResponse: generated.SessionTokenJSONResponse{Token: token}}, nil
}

func (h *handlers) SignIn(ctx context.Context, request generated.SignInRequestObject) (generated.SignInResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password, ClientAddress: getClientAddress(ctx)}
	token, err := h.accounts.SignIn(ctx, credentials)
	if err != nil {
		return nil, err
	}
	return generated.SignIn200JSONResponse{SessionTokenJSONResponse: generated.SessionTokenJSONResponse{Token: token}}, nil
}

func (h *handlers) SignOut(ctx context.Context, _ generated.SignOutRequestObject) (generated.SignOutResponseObject, error) {
	return generated.SignOut204Response{}, h.accounts.SignOut(ctx, getActor(ctx))
}

func (h *handlers) GetMe(ctx context.Context, _ generated.GetMeRequestObject) (generated.GetMeResponseObject, error) {
	actor := getActor(ctx)
	profile, err := account.GetProfile(ctx, h.db, actor)
	if err != nil {
		return nil, err
	}
	me := generated.GetMe200JSONResponse{
		User:           presentUser(profile.User),
		AllowedActions: authorization.ListAllowedOperations(actor),
	}
	if actor.IsMember() {
		me.Member, me.Organization = new(presentMember(*profile.Member)), new(presentOrganization(profile.Organization))
	}
	return me, nil
}

func (h *handlers) UpdateProfile(ctx context.Context, request generated.UpdateProfileRequestObject) (generated.UpdateProfileResponseObject, error) {
	user, err := account.RenameUser(ctx, h.db, getActor(ctx), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return generated.UpdateProfile200JSONResponse(presentUser(user)), nil
}

func (h *handlers) DeleteAccount(ctx context.Context, request generated.DeleteAccountRequestObject) (generated.DeleteAccountResponseObject, error) {
	return generated.DeleteAccount204Response{}, h.accounts.DeleteAccount(ctx, getActor(ctx), request.Body.Password)
}

func (h *handlers) CreateOrganization(ctx context.Context, request generated.CreateOrganizationRequestObject) (generated.CreateOrganizationResponseObject, error) {
	organization, err := account.CreateOrganization(ctx, h.db, getActor(ctx), account.OrganizationInput{
		Name: request.Body.Name, Currency: request.Body.Currency, TimeZone: lo.FromPtr(request.Body.TimeZone),
		FirstLocation: parseLocationInput(request.Body.FirstLocation),
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateOrganization201JSONResponse{OrganizationJSONResponse: generated.OrganizationJSONResponse(presentOrganization(organization))}, nil
}

func (h *handlers) UpdateOrganization(ctx context.Context, request generated.UpdateOrganizationRequestObject) (generated.UpdateOrganizationResponseObject, error) {
	changes := account.OrganizationChanges{Name: lo.FromPtr(request.Body.Name), TimeZone: lo.FromPtr(request.Body.TimeZone)}
	organization, err := account.UpdateOrganization(ctx, h.db, getActor(ctx), changes)
	if err != nil {
		return nil, err
	}
	return generated.UpdateOrganization200JSONResponse{OrganizationJSONResponse: generated.OrganizationJSONResponse(presentOrganization(organization))}, nil
}

func presentUser(user *model.User) generated.User {
	return generated.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName}
}

func presentMember(member model.Member) generated.Member {
	return generated.Member{
		ID: member.ID, OrgID: member.OrgID, UserID: member.UserID, Email: member.Email, DisplayName: member.DisplayName,
		Role: generated.Role(member.Role), LocationIds: lo.CoalesceSliceOrEmpty(member.LocationIDs),
		Screens: convertEnums[generated.Screen](member.Screens), HomeScreen: generated.Screen(member.HomeScreen),
		Permissions: convertEnums[generated.Permission](member.Permissions), Active: member.Active,
	}
}

func presentOrganization(organization *model.Organization) generated.Organization {
	return generated.Organization{
		ID: organization.ID, Name: organization.Name, TimeZone: organization.TimeZone, CreatedAt: organization.CreatedAt,
		Currency: string(organization.Currency), CurrencyDigits: int(organization.Currency.GetDigits()),
	}
}
