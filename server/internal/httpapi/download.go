package httpapi

import (
	"bytes"
	"context"
	"mime"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/download"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/purchasing"
)

func (h *handlers) CreateOrderPdfLink(ctx context.Context, request generated.CreateOrderPdfLinkRequestObject) (generated.CreateOrderPdfLinkResponseObject, error) {
	actor := getActor(ctx)
	order, err := purchasing.GetOrder(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	link := download.NewLink(actor.SessionID, order.ID, h.db.Now())
	token, err := download.EncodeToken(h.keyring, link)
	if err != nil {
		return nil, err
	}
	return generated.CreateOrderPdfLink201JSONResponse{Path: "/downloads/" + token, ExpiresAt: link.ExpiresAt}, nil
}

func (h *handlers) DownloadFile(ctx context.Context, request generated.DownloadFileRequestObject) (generated.DownloadFileResponseObject, error) {
	link, err := download.DecodeToken(h.keyring, request.Token, h.db.Now())
	if err != nil {
		return nil, err
	}
	actor, err := h.accounts.LoadActor(ctx, link.SessionID)
	if err != nil {
		return nil, err
	}
	if err := authorization.Authorize(actor, "createOrderPdfLink"); err != nil {
		return nil, err
	}
	file, err := purchasing.RenderOrderPDF(ctx, h.db, actor, link.OrderID)
	if err != nil {
		return nil, err
	}
	return generated.DownloadFile200ApplicationPdfResponse{
		Body: bytes.NewReader(file.Content), ContentLength: int64(len(file.Content)),
		Headers: generated.DownloadFile200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("inline", map[string]string{"filename": file.Name}),
		},
	}, nil
}
