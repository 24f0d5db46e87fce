package httpapi

import (
	"context"

	"github.com/samber/lo"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
)

func (h *handlers) ListActivity(ctx context.Context, request generated.ListActivityRequestObject) (generated.ListActivityResponseObject, error) {
	params := request.Params
	page, err := activity.ListEntries(ctx, h.db, getActor(ctx), activity.Filter{
		LocationID: params.LocationID, MemberID: params.MemberID,
		EntityType: model.EntityType(lo.FromPtr(params.EntityType)), Days: parseDayRange(params.From, params.To),
	}, parsePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListActivity200JSONResponse{Items: mapSlice(page.Items, presentActivityEntry), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func (h *handlers) ListActivityMembers(ctx context.Context, request generated.ListActivityMembersRequestObject) (generated.ListActivityMembersResponseObject, error) {
	page, err := activity.ListMembers(ctx, h.db, getActor(ctx), parsePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(member model.Member) generated.MemberName {
		return generated.MemberName{ID: member.ID, DisplayName: member.DisplayName}
	})
	return generated.ListActivityMembers200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}, nil
}

func presentActivityEntry(entry activity.Entry) generated.ActivityEntry {
	return generated.ActivityEntry{
		ID: entry.ID, At: entry.At, MemberID: entry.MemberID, MemberName: entry.MemberName,
		EntityType: generated.EntityType(entry.EntityType), EntityID: entry.EntityID, EntityName: entry.EntityName,
		Action: entry.Action, Before: presentFields(entry.Before), After: presentFields(entry.After),
		Reason: lo.EmptyableToPtr(entry.Reason), Note: lo.EmptyableToPtr(entry.Note), LocationNames: entry.LocationNames,
	}
}
