package stock

import (
	"context"

	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// HistoryEntry is a movement as one member sees it.
type HistoryEntry struct {
	model.StockMovement
	MemberName string
	IsReversed bool
	CanUndo    bool `gorm:"-"`
}

var historyKeyset = database.Keyset[HistoryEntry, int32]{
	OrderBy:   "sequence_number DESC",
	GetCursor: func(entry HistoryEntry) int32 { return int32(entry.SequenceNumber) },
	SeekAfter: func(query *gorm.DB, sequenceNumber int32) *gorm.DB {
		return query.Where("sequence_number < ?", sequenceNumber)
	},
}

// ListMovements returns the history of a level at one of the actor's locations, newest first.
func ListMovements(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey, request database.PageRequest) (database.Page[HistoryEntry], error) {
	if _, err := GetLevel(ctx, db, actor, key); err != nil {
		return database.Page[HistoryEntry]{}, err
	}
	query := db.Query(ctx).Table("stock_movements").
		Select(`stock_movements.*, members.display_name AS member_name,
			EXISTS (SELECT FROM stock_movements reversal WHERE reversal.reversed_movement_id = stock_movements.id) AS is_reversed`).
		Joins("JOIN members ON members.id = stock_movements.member_id").
		Where("variant_id = ? AND location_id = ?", key.VariantID, key.LocationID)
	page, err := database.FindPage(query, historyKeyset, request)
	for index, entry := range page.Items {
		page.Items[index].CanUndo = authorizeUndo(actor, entry.StockMovement, entry.IsReversed, db.Now()) == nil
	}
	return page, err
}
