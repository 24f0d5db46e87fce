package transfer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

// Summary counts the pending transfers that a member can see, and totals the stock in transit on them.
type Summary struct {
	workflow.Summary
	InTransitUnitCount int
	InTransitValue     decimal.Decimal
}

// transferGroup holds every column that the transition table reads, so one transfer stands for its whole group.
type transferGroup struct {
	model.Transfer
	TransferCount int
	QtySent       int
	SentValue     decimal.Decimal
}

// GetSummary covers the actor's locations, or only locationID when it is not nil.
func GetSummary(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Summary, error) {
	const groupColumns = "status, from_location_id, to_location_id, requested_by"
	rows, err := database.FindAll[transferGroup](db.Query(ctx).Table("transfers").
		Select(groupColumns+", count(DISTINCT transfers.id) AS transfer_count, sum(qty_sent) AS qty_sent, sum(sent_value) AS sent_value").
		Joins("JOIN transfer_lines ON transfer_lines.transfer_id = transfers.id").
		Where("transfers.org_id = ? AND status = ANY(?)", actor.OrgID, model.PendingTransferStatuses).
		Scopes(restrictToLocations(actor, locationID, "")).
		Group(groupColumns))
	if err != nil {
		return nil, err
	}
	var summary Summary
	groups := make([]workflow.Group, len(rows))
	for index, row := range rows {
		if row.Status == model.TransferInTransit {
			summary.InTransitUnitCount += row.QtySent
			summary.InTransitValue = summary.InTransitValue.Add(row.SentValue)
		}
		groups[index] = workflow.Group{
			StatusCount: workflow.StatusCount{Status: row.Status, Count: row.TransferCount},
			NextAction:  transitions.ListActions(actor, &row.Transfer).Next,
		}
	}
	summary.Summary = workflow.SummarizeGroups(groups, model.PendingTransferStatuses)
	return &summary, nil
}

// SumInTransit returns the quantity that has been dispatched to a stock level and has not been confirmed.
func SumInTransit(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey) (int, error) {
	var quantity int
	err := db.Query(ctx).Raw(`
		SELECT coalesce(sum(qty_sent), 0)
		FROM transfers JOIN transfer_lines ON transfer_lines.transfer_id = transfers.id
		WHERE transfers.org_id = ? AND status = ? AND to_location_id = ? AND variant_id = ?`,
		actor.OrgID, model.TransferInTransit, key.LocationID, key.VariantID).Scan(&quantity).Error
	if err != nil {
		return 0, fmt.Errorf("sum quantity in transit to stock level %s: %w", key.FormatID(), err)
	}
	return quantity, nil
}
