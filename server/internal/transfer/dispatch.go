package transfer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// LineQuantity is the quantity that was sent, or that arrived, on one line.
type LineQuantity struct {
	LineID   uuid.UUID
	Quantity int
}

// DispatchTransfer takes the stock out of the source at its moving average, and carries that value on each line.
// A line that quantities leaves out is sent in full.
func DispatchTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, quantities []LineQuantity) (*Detail, error) {
	return runStep(ctx, db, actor, target, ActionDispatch, func(s *step) error {
		edits, err := s.matchLines(quantities)
		if err != nil {
			return err
		}
		var sentLines []*model.TransferLine
		var movements []stock.Movement
		for index := range s.lines {
			line := &s.lines[index]
			if edit, ok := edits[line.ID]; ok {
				if edit.Input.Quantity > line.QtyRequested {
					return apperror.NewFieldError(edit.FormatPath("qtySent"), fmt.Sprintf("Only %d requested", line.QtyRequested))
				}
				line.QtySent = edit.Input.Quantity
			}
			if line.QtySent > 0 {
				key := model.StockLevelKey{LocationID: s.transfer.FromLocationID, VariantID: line.VariantID}
				movements = append(movements, stock.Movement{Key: key, Quantity: -line.QtySent, Reason: model.ReasonTransferOut})
				sentLines = append(sentLines, line)
			}
		}
		if len(movements) == 0 {
			return apperror.NewFieldError("lines", "Send at least one item, or cancel the transfer.")
		}
		applied, err := s.applyMovements(movements)
		if err != nil {
			return err
		}
		for index, line := range sentLines {
			line.SentValue = applied[index].Value.Neg()
		}
		return database.UpsertAll(s.tx.DB, s.lines)
	})
}
