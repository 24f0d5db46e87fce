package transfer

import (
	"context"
	"fmt"
	"strings"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// ConfirmInput says what arrived. A line that it leaves out arrived in full.
type ConfirmInput struct {
	Lines []LineQuantity
	Note  string
}

// ConfirmTransfer adds what was sent to the destination, and writes off what did not arrive.
func ConfirmTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, input ConfirmInput) (*Detail, error) {
	return runStep(ctx, db, actor, target, ActionConfirm, func(s *step) error {
		edits, err := s.matchLines(input.Lines)
		if err != nil {
			return err
		}
		s.transfer.ConfirmedBy, s.note = &actor.MemberID, strings.TrimSpace(input.Note)
		var movements []stock.Movement
		for index := range s.lines {
			line := &s.lines[index]
			line.QtyReceived = new(line.QtySent)
			if edit, ok := edits[line.ID]; ok {
				if edit.Input.Quantity > line.QtySent {
					return apperror.NewFieldError(edit.FormatPath("qtyReceived"), fmt.Sprintf("Only %d sent", line.QtySent))
				}
				line.QtyReceived = new(edit.Input.Quantity)
			}
			movements = append(movements, s.buildArrival(*line)...)
		}
		if _, err := s.applyMovements(movements); err != nil {
			return err
		}
		return database.UpsertAll(s.tx.DB, s.lines)
	})
}

// buildArrival returns +sent, then −loss for a shortfall. The loss takes its share of the value in transit,
// not the destination's average.
func (s *step) buildArrival(line model.TransferLine) []stock.Movement {
	if line.QtySent == 0 {
		return nil
	}
	key := model.StockLevelKey{LocationID: s.transfer.ToLocationID, VariantID: line.VariantID}
	movements := []stock.Movement{{Key: key, Quantity: line.QtySent, Price: &line.SentValue, Reason: model.ReasonTransferIn}}
	if loss := line.QtySent - *line.QtyReceived; loss > 0 {
		price := s.actor.Currency.Prorate(line.SentValue, -loss, line.QtySent)
		movements = append(movements, stock.Movement{Key: key, Quantity: -loss, Price: &price, Reason: model.ReasonTransferLoss, Note: s.note})
	}
	return movements
}
