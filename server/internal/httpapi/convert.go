package httpapi

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
)

func parsePageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtr(limit)}
}

func parseDayRange(from, to *types.Date) calendar.DayRange {
	return calendar.DayRange{From: parseDate(from), To: parseDate(to)}
}

func parseDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

func presentDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

// parseDecimal converts text that the schema's pattern has already established to be a decimal.
func parseDecimal(text string) decimal.Decimal {
	return decimal.RequireFromString(text)
}

// mapSlice converts each element. The result is never nil, so it is encoded as [] and not as null.
func mapSlice[From, To any](elements []From, convert func(From) To) []To {
	return lo.Map(elements, func(element From, _ int) To { return convert(element) })
}

// convertEnums converts between a model enumeration and its generated counterpart.
func convertEnums[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}

// presentFields leaves an empty object out of the response.
func presentFields(fields map[string]any) *map[string]any {
	if len(fields) == 0 {
		return nil
	}
	return &fields
}
