package purchasing

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/workflow"
)

// ReceiveInput is one delivery.
type ReceiveInput struct {
	Lines             []ReceiveLineInput
	PackingSlipNumber string
	Note              string
}

// ReceiveLineInput is the quantity, in stock units, that a delivery brought for one line.
type ReceiveLineInput struct {
	LineID   uuid.UUID
	Quantity int
}

// ReceiveOrder records a delivery and adds it to stock at line cost. More than was ordered is accepted.
func ReceiveOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, input ReceiveInput) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionReceive, func(s *step) error {
		edits, err := workflow.MatchLines(s.getLineIDs(), input.Lines, func(line ReceiveLineInput) uuid.UUID { return line.LineID })
		if err != nil {
			return err
		}
		receipt := model.Receipt{
			ID: model.NewID(), OrgID: actor.OrgID, OrderID: s.order.ID, MemberID: actor.MemberID, ReceivedAt: s.tx.Now,
			PackingSlipNumber: strings.TrimSpace(input.PackingSlipNumber), Note: strings.TrimSpace(input.Note),
		}
		s.entry.Before["qtyReceived"] = sumReceived(s.lines)

		var receiptLines []model.ReceiptLine
		var movements []stock.Movement
		for index := range s.lines {
			line := &s.lines[index]
			quantity := edits[line.ID].Input.Quantity
			if quantity == 0 {
				continue
			}
			movement := s.changeReceived(line, quantity, model.ReasonReceipt, receipt.Note)
			movements, receipt.Total = append(movements, movement), receipt.Total.Add(*movement.Price)
			receiptLines = append(receiptLines, model.ReceiptLine{OrgID: actor.OrgID, ReceiptID: receipt.ID, OrderLineID: line.ID, Quantity: quantity})
		}
		if len(movements) == 0 {
			return apperror.NewFieldError("lines", "Enter a quantity for at least one item.")
		}
		if err := s.applyMovements(model.SourceReceipt, movements); err != nil {
			return err
		}
		if err := s.tx.Create(&receipt).Error; err != nil {
			return fmt.Errorf("insert receipt of order %s: %w", s.order.ID, err)
		}

		s.order.Status = model.OrderReceived
		if slices.ContainsFunc(s.lines, func(line Line) bool { return line.GetShortfall() > 0 }) {
			s.order.Status = model.OrderPartiallyReceived
		}
		s.entry.Note = receipt.Note
		s.entry.After = model.Fields{
			"qtyReceived": sumReceived(s.lines), "qtyOrdered": lo.SumBy(s.lines, func(line Line) int { return line.QtyOrdered }),
			"packingSlipNumber": receipt.PackingSlipNumber,
		}
		return database.InsertAll(s.tx.DB, receiptLines)
	})
}

// changeReceived adds a signed quantity to what a line has received, and returns the matching movement.
func (s *step) changeReceived(line *Line, quantity int, reason model.MovementReason, note string) stock.Movement {
	price := line.CalculateValue(s.actor.Currency, quantity)
	line.QtyReceived += quantity
	// Each delivery was rounded by itself, so taking units back is capped at what the line has posted.
	if line.QtyReceived == 0 || line.ReceivedValue.Add(price).IsNegative() {
		price = line.ReceivedValue.Neg()
	}
	line.ReceivedValue = line.ReceivedValue.Add(price)
	if quantity > 0 {
		line.ReceivedAt = &s.tx.Now
	}
	key := model.StockLevelKey{LocationID: s.order.LocationID, VariantID: line.VariantID}
	return stock.Movement{Key: key, Quantity: quantity, Price: &price, Reason: reason, Note: note}
}

// applyMovements moves the stock and saves the order's lines.
func (s *step) applyMovements(sourceType model.MovementSourceType, movements []stock.Movement) error {
	if slices.ContainsFunc(s.lines, func(line Line) bool { return line.QtyReceived > stock.MaxQuantity }) {
		return stock.ErrQuantityTooLarge
	}
	source := stock.Source{Type: sourceType, ID: s.order.ID, Label: s.order.RefNo}
	if _, err := stock.ApplyDocumentMovements(s.tx, s.actor, source, movements); err != nil {
		return err
	}
	return database.UpsertAll(s.tx.DB, s.getRows())
}

func sumReceived(lines []Line) int {
	return lo.SumBy(lines, func(line Line) int { return line.QtyReceived })
}
