package httpapi

import (
	"context"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/report"
)

func (h *handlers) GetDashboard(ctx context.Context, request generated.GetDashboardRequestObject) (generated.GetDashboardResponseObject, error) {
	actor := getActor(ctx)
	dashboard, err := report.GetDashboard(ctx, h.db, actor, request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.GetDashboard200JSONResponse{
		HasProducts:      dashboard.HasProducts,
		Stock:            presentStockSummary(actor.Currency, *dashboard.Stock),
		Orders:           presentOrderSummary(dashboard.Orders),
		Transfers:        presentTransferSummary(actor.Currency, dashboard.Transfers),
		ActiveAlertCount: dashboard.ActiveAlertCount,
		RecentActivity:   mapSlice(dashboard.RecentActivity, presentActivityEntry),
	}, nil
}

func (h *handlers) GetBadges(ctx context.Context, request generated.GetBadgesRequestObject) (generated.GetBadgesResponseObject, error) {
	badges, err := report.GetBadges(ctx, h.db, getActor(ctx), request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.GetBadges200JSONResponse{
		ActiveAlertCount:        badges.ActiveAlertCount,
		OrderTaskCount:          badges.OrderTaskCount,
		TransferTaskCount:       badges.TransferTaskCount,
		FailedJournalEntryCount: badges.FailedJournalEntryCount,
	}, nil
}
