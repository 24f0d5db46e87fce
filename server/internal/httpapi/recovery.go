package httpapi

import (
	"context"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/httpapi/generated"
)

func (h *handlers) RequestPasswordReset(ctx context.Context, request generated.RequestPasswordResetRequestObject) (generated.RequestPasswordResetResponseObject, error) {
	return generated.RequestPasswordReset202Response{}, h.accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h *handlers) ResetPassword(ctx context.Context, request generated.ResetPasswordRequestObject) (generated.ResetPasswordResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.NewPassword, ClientAddress: getClientAddress(ctx)}
	return generated.ResetPassword204Response{}, h.accounts.ResetPassword(ctx, credentials, request.Body.Code)
}

func (h *handlers) ChangePassword(ctx context.Context, request generated.ChangePasswordRequestObject) (generated.ChangePasswordResponseObject, error) {
	return generated.ChangePassword204Response{}, h.accounts.ChangePassword(ctx, getActor(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

func (h *handlers) SignOutEverywhere(ctx context.Context, _ generated.SignOutEverywhereRequestObject) (generated.SignOutEverywhereResponseObject, error) {
	return generated.SignOutEverywhere204Response{}, h.accounts.SignOutEverywhere(ctx, getActor(ctx))
}

func (h *handlers) LeaveOrganization(ctx context.Context, request generated.LeaveOrganizationRequestObject) (generated.LeaveOrganizationResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password, ClientAddress: getClientAddress(ctx)}
	token, err := h.accounts.LeaveOrganization(ctx, credentials)
	if err != nil {
		return nil, err
	}
	return generated.LeaveOrganization200JSONResponse{SessionTokenJSONResponse: generated.SessionTokenJSONResponse{Token: token}}, nil
}
