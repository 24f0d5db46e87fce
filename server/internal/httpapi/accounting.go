package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
)

func (h *handlers) GetAccountingConnection(ctx context.Context, _ generated.GetAccountingConnectionRequestObject) (generated.GetAccountingConnectionResponseObject, error) {
	connection, err := h.accounting.GetConnection(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetAccountingConnection200JSONResponse(presentAccountingConnection(connection)), nil
}

func (h *handlers) SetAccountingConnection(ctx context.Context, request generated.SetAccountingConnectionRequestObject) (generated.SetAccountingConnectionResponseObject, error) {
	codes := request.Body.AccountCodes
	connection, err := h.accounting.SetConnection(ctx, getActor(ctx), accounting.ConnectionInput{
		Endpoint:     request.Body.Endpoint,
		AccountCodes: model.AccountCodes{Inventory: codes.Inventory, COGS: codes.Cogs, Shrinkage: codes.Shrinkage, Payable: codes.Payable},
	})
	if err != nil {
		return nil, err
	}
	return generated.SetAccountingConnection200JSONResponse(presentAccountingConnection(connection)), nil
}

func (h *handlers) DeleteAccountingConnection(ctx context.Context, _ generated.DeleteAccountingConnectionRequestObject) (generated.DeleteAccountingConnectionResponseObject, error) {
	connection, err := h.accounting.DeleteConnection(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return generated.DeleteAccountingConnection200JSONResponse(presentAccountingConnection(connection)), nil
}

func (h *handlers) TestAccountingConnection(ctx context.Context, _ generated.TestAccountingConnectionRequestObject) (generated.TestAccountingConnectionResponseObject, error) {
	result, err := h.accounting.SendTestEvent(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return generated.TestAccountingConnection200JSONResponse{IsSuccess: result.IsSuccess, Message: result.Message}, nil
}

func presentAccountingConnection(connection *accounting.Connection) generated.AccountingConnection {
	return generated.AccountingConnection{
		IsConnected:   connection.IsConnected(),
		Endpoint:      lo.EmptyableToPtr(connection.Endpoint),
		SigningSecret: lo.EmptyableToPtr(connection.SigningSecret),
		AccountCodes:  presentAccountCodes(connection.AccountCodes),
	}
}

func presentAccountCodes(codes *model.AccountCodes) *generated.AccountCodes {
	if codes == nil {
		return nil
	}
	return &generated.AccountCodes{Inventory: codes.Inventory, Cogs: codes.COGS, Shrinkage: codes.Shrinkage, Payable: codes.Payable}
}
