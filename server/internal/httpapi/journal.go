package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

func (h *handlers) ListJournalEntries(ctx context.Context, request generated.ListJournalEntriesRequestObject) (generated.ListJournalEntriesResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := journal.Filter{LocationID: params.LocationID, SyncStatus: model.JournalSyncStatus(lo.FromPtr(params.SyncStatus))}
	page, err := journal.ListEntries(ctx, h.db, actor, filter, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListJournalEntries200JSONResponse{
		Items:      mapSlice(page.Items, func(entry journal.EntryDetail) generated.JournalEntry { return presentJournalEntry(actor, entry) }),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, nil
}

func (h *handlers) GetJournalSummary(ctx context.Context, request generated.GetJournalSummaryRequestObject) (generated.GetJournalSummaryResponseObject, error) {
	summary, err := journal.GetSummary(ctx, h.db, getActor(ctx), request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.GetJournalSummary200JSONResponse(presentJournalSummary(summary)), nil
}

func (h *handlers) RetryJournalEntry(ctx context.Context, request generated.RetryJournalEntryRequestObject) (generated.RetryJournalEntryResponseObject, error) {
	actor := getActor(ctx)
	entry, err := journal.RetryEntry(ctx, h.db, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.RetryJournalEntry200JSONResponse(presentJournalEntry(actor, *entry)), nil
}

func (h *handlers) RetryAllJournalEntries(ctx context.Context, request generated.RetryAllJournalEntriesRequestObject) (generated.RetryAllJournalEntriesResponseObject, error) {
	summary, err := journal.RetryAllEntries(ctx, h.db, getActor(ctx), request.Params.LocationID)
	if err != nil {
		return nil, err
	}
	return generated.RetryAllJournalEntries200JSONResponse(presentJournalSummary(summary)), nil
}

func presentJournalEntry(actor authorization.Actor, entry journal.EntryDetail) generated.JournalEntry {
	allowedActions := []generated.JournalAction{}
	if journal.CheckRetry(actor, entry.JournalEntry) == nil {
		allowedActions = append(allowedActions, generated.JournalActionRetry)
	}
	return generated.JournalEntry{
		ID:            entry.ID,
		SourceType:    generated.JournalSourceType(entry.SourceType),
		SourceID:      entry.SourceID,
		TransferID:    entry.TransferID,
		Description:   entry.Description,
		LocationNames: entry.LocationNames,
		Lines: mapSlice(entry.Lines, func(line model.JournalLine) generated.JournalLine {
			return generated.JournalLine{Account: line.Account, Debit: line.Debit, Credit: line.Credit}
		}),
		Total:          actor.Currency.FormatAmount(entry.SumDebits()),
		SyncStatus:     generated.JournalSyncStatus(entry.SyncStatus),
		Attempts:       entry.Attempts,
		LastError:      entry.LastError,
		CreatedAt:      entry.CreatedAt,
		AllowedActions: allowedActions,
	}
}

func presentJournalSummary(summary *journal.Summary) generated.JournalSummary {
	return generated.JournalSummary{
		IsConnected: summary.IsConnected, AccountCodes: presentAccountCodes(summary.AccountCodes),
		PendingCount: summary.PendingCount, FailedCount: summary.FailedCount,
	}
}
