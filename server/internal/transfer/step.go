package transfer

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/workflow"
)

// Target names the transfer of an action. Version is checked when it is not nil.
type Target struct {
	TransferID uuid.UUID
	Version    *int
}

// step is an action in progress on a locked transfer. A use case changes transfer, lines, reason and note.
type step struct {
	tx       *database.Transaction
	actor    authorization.Actor
	transfer *model.Transfer
	lines    []model.TransferLine
	reason   string
	note     string
}

// runStep locks a transfer, checks action against the transition table and calls apply, which may be nil.
// It then saves the transfer in the action's status, and logs the step.
func runStep(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, action workflow.Action, apply func(*step) error) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		transfer, err := lockTransfer(tx, actor, target.TransferID)
		if err != nil {
			return nil, err
		}
		transition, err := transitions.Require(actor, transfer, action, target.Version)
		if err != nil {
			return nil, err
		}
		lines, err := database.FindAll[model.TransferLine](tx.Where("transfer_id = ?", transfer.ID).Order("position"))
		if err != nil {
			return nil, err
		}
		current := &step{tx: tx, actor: actor, transfer: transfer, lines: lines}
		if apply != nil {
			if err := apply(current); err != nil {
				return nil, err
			}
		}
		before := model.Fields{"status": transfer.Status}
		transfer.Status = transition.To
		if err := workflow.SaveDocument(tx, transfer); err != nil {
			return nil, err
		}
		return logAndLoad(tx, actor, transfer.ID, model.ActivityEntry{
			Action: transition.PastTense, Before: before, Reason: current.reason, Note: current.note,
		})
	})
}

func lockTransfer(tx *database.Transaction, actor authorization.Actor, transferID uuid.UUID) (*model.Transfer, error) {
	transfer, err := database.FindOne[model.Transfer](tx.
		Where("org_id = ? AND id = ?", actor.OrgID, transferID).Scopes(database.LockForUpdate("transfers")))
	if err != nil {
		return nil, err
	}
	return transfer, requireEitherLocation(actor, transfer)
}

// logAndLoad completes entry with the saved transfer's state, stores it, and returns the transfer.
func logAndLoad(tx *database.Transaction, actor authorization.Actor, transferID uuid.UUID, entry model.ActivityEntry) (*Detail, error) {
	header, err := loadHeader(tx.DB, actor, transferID)
	if err != nil {
		return nil, err
	}
	entry.EntityType, entry.EntityID, entry.EntityName = model.EntityTransfer, transferID.String(), header.RefNo
	entry.LocationIDs = model.UUIDArray{header.FromLocationID, header.ToLocationID}
	entry.After = model.Fields{"status": header.Status, "from": header.FromLocationName, "to": header.ToLocationName, "qtySent": header.TotalSent}
	if header.TotalReceived != nil {
		entry.After["qtyReceived"] = *header.TotalReceived
	}
	if err := activity.AppendEntry(tx, actor, entry); err != nil {
		return nil, err
	}
	return loadDetail(tx.DB, header)
}

func (s *step) matchLines(inputs []LineQuantity) (map[uuid.UUID]workflow.LineEdit[LineQuantity], error) {
	lineIDs := lo.Map(s.lines, func(line model.TransferLine, _ int) uuid.UUID { return line.ID })
	return workflow.MatchLines(lineIDs, inputs, func(input LineQuantity) uuid.UUID { return input.LineID })
}

func (s *step) applyMovements(movements []stock.Movement) ([]model.StockMovement, error) {
	source := stock.Source{Type: model.SourceTransfer, ID: s.transfer.ID, Label: s.transfer.RefNo}
	return stock.ApplyDocumentMovements(s.tx, s.actor, source, movements)
}
