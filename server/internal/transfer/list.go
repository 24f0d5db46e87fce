package transfer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
	"parwell.app/server/internal/workflow"
)

// Header is a transfer with a summary of its lines, as one member sees it.
type Header struct {
	model.Transfer
	FromLocationName string
	ToLocationName   string
	RequestedByName  string
	LineCount        int
	TotalSent        int
	TotalReceived    *int
	// LineItem is that of the first line.
	model.LineItem
	Actions workflow.Actions `gorm:"-"`
}

// Direction is a transfer's direction relative to the member's locations. The zero value means both.
type Direction string

// The directions.
const (
	DirectionIncoming Direction = "incoming"
	DirectionOutgoing Direction = "outgoing"
)

// Filter narrows ListTransfers. A zero field does not filter.
type Filter struct {
	LocationID *uuid.UUID
	Direction  Direction
	Statuses   []model.DocumentStatus
	// Search matches the reference number.
	Search string
}

var headerKeyset = workflow.NewKeyset("transfers", func(header Header) int32 { return header.RefNumber })

// ListTransfers returns the transfers that touch the actor's locations, newest first.
func ListTransfers(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, request database.PageRequest) (database.Page[Header], error) {
	query := selectHeaders(db.Query(ctx), actor).Scopes(
		restrictToLocations(actor, filter.LocationID, filter.Direction),
		searchtext.MatchWords("lower(ref_no)", filter.Search),
	)
	if len(filter.Statuses) > 0 {
		query = query.Where("status IN ?", filter.Statuses)
	}
	page, err := database.FindPage(query, headerKeyset, request)
	for index := range page.Items {
		page.Items[index].Actions = transitions.ListActions(actor, &page.Items[index].Transfer)
	}
	return page, err
}

func restrictToLocations(actor authorization.Actor, locationID *uuid.UUID, direction Direction) func(*gorm.DB) *gorm.DB {
	switch direction {
	case DirectionIncoming:
		return actor.RestrictToLocations("to_location_id", locationID)
	case DirectionOutgoing:
		return actor.RestrictToLocations("from_location_id", locationID)
	default:
		return actor.RestrictToAnyLocation("ARRAY[from_location_id, to_location_id]", locationID)
	}
}

func selectHeaders(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	return query.Table("transfers").
		Select(`transfers.*, source.name AS from_location_name, destination.name AS to_location_name,
			members.display_name AS requested_by_name, totals.*, `+model.LineItemColumns).
		Joins(`JOIN locations source ON source.id = transfers.from_location_id
			JOIN locations destination ON destination.id = transfers.to_location_id
			JOIN members ON members.id = transfers.requested_by
			JOIN transfer_lines first_line ON first_line.transfer_id = transfers.id AND first_line.position = 0
			JOIN variants ON variants.id = first_line.variant_id
			JOIN products ON products.id = variants.product_id
			CROSS JOIN LATERAL (
				SELECT count(*) AS line_count, sum(qty_sent) AS total_sent, sum(qty_received) AS total_received
				FROM transfer_lines WHERE transfer_id = transfers.id) AS totals`).
		Where("transfers.org_id = ?", actor.OrgID)
}
