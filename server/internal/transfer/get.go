package transfer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

// Detail is a transfer in full, as one member sees it.
type Detail struct {
	Header
	Lines    []Line
	Timeline []workflow.TimelineEvent
}

// Line is a transfer line with its item and the quantity now at the source.
type Line struct {
	model.TransferLine
	model.LineItem
	Available int
}

// GetTransfer returns a transfer from or to one of the actor's locations.
func GetTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, transferID uuid.UUID) (*Detail, error) {
	header, err := loadHeader(db.Query(ctx), actor, transferID)
	if err != nil {
		return nil, err
	}
	return loadDetail(db.Query(ctx), header)
}

func loadHeader(query *gorm.DB, actor authorization.Actor, transferID uuid.UUID) (*Header, error) {
	header, err := database.FindOne[Header](selectHeaders(query, actor).Where("transfers.id = ?", transferID))
	if err != nil {
		return nil, err
	}
	header.Actions = transitions.ListActions(actor, &header.Transfer)
	return header, requireEitherLocation(actor, &header.Transfer)
}

func loadDetail(query *gorm.DB, header *Header) (*Detail, error) {
	lines, err := database.FindAll[Line](query.Table("transfer_lines").
		Select("transfer_lines.*, coalesce(stock_levels.on_hand, 0) AS available, "+model.LineItemColumns).
		Joins(`JOIN variants ON variants.id = transfer_lines.variant_id
			JOIN products ON products.id = variants.product_id
			LEFT JOIN stock_levels ON stock_levels.variant_id = variants.id AND stock_levels.location_id = ?`, header.FromLocationID).
		Where("transfer_id = ?", header.ID).
		Order("position"))
	if err != nil {
		return nil, err
	}
	timeline, err := workflow.ListTimeline(query, header.ID)
	return &Detail{Header: *header, Lines: lines, Timeline: timeline}, err
}
