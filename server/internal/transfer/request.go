package transfer

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

const refNoPrefix = "TR"

// Input describes a new transfer.
type Input struct {
	FromLocationID uuid.UUID
	ToLocationID   uuid.UUID
	Note           string
	Lines          []LineInput
}

// LineInput is the quantity of one variant to move.
type LineInput struct {
	VariantID uuid.UUID
	Quantity  int
}

// RequestTransfer asks for stock to be moved from or to one of the actor's locations.
// Availability is checked at dispatch.
func RequestTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, input Input) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		transfer := &model.Transfer{FromLocationID: input.FromLocationID, ToLocationID: input.ToLocationID, RequestedBy: actor.MemberID}
		if err := validateLocations(tx, actor, transfer); err != nil {
			return nil, err
		}
		variantIDs := lo.Map(input.Lines, func(line LineInput, _ int) uuid.UUID { return line.VariantID })
		_, err := catalog.LoadLineVariants(tx, actor, variantIDs, nil)
		if err != nil {
			return nil, err
		}
		if transfer.Document, err = workflow.NewDocument(tx, actor, refNoPrefix, model.TransferRequested); err != nil {
			return nil, err
		}
		transfer.Note = strings.TrimSpace(input.Note)
		if err := tx.Create(transfer).Error; err != nil {
			return nil, fmt.Errorf("insert transfer %s: %w", transfer.ID, err)
		}
		lines := lo.Map(input.Lines, func(line LineInput, index int) model.TransferLine {
			return model.TransferLine{
				ID: model.NewID(), OrgID: actor.OrgID, TransferID: transfer.ID, Position: index,
				VariantID: line.VariantID, QtyRequested: line.Quantity, QtySent: line.Quantity,
			}
		})
		if err := database.InsertAll(tx.DB, lines); err != nil {
			return nil, err
		}
		return logAndLoad(tx, actor, transfer.ID, model.ActivityEntry{Action: "requested", Note: transfer.Note})
	})
}

// SendNow requests, approves and dispatches a transfer in one transaction. Each step is checked and logged as usual.
func SendNow(ctx context.Context, db *database.Database, actor authorization.Actor, input Input) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		ctx := database.WithTransaction(ctx, tx)
		requested, err := RequestTransfer(ctx, db, actor, input)
		if err != nil {
			return nil, err
		}
		target := Target{TransferID: requested.ID}
		if _, err := ApproveTransfer(ctx, db, actor, target); err != nil {
			return nil, err
		}
		return DispatchTransfer(ctx, db, actor, target, nil)
	})
}

func validateLocations(tx *database.Transaction, actor authorization.Actor, transfer *model.Transfer) error {
	if _, err := location.HoldActive(tx, actor, transfer.FromLocationID, "fromLocationId"); err != nil {
		return err
	}
	if _, err := location.HoldActive(tx, actor, transfer.ToLocationID, "toLocationId"); err != nil {
		return err
	}
	if transfer.FromLocationID == transfer.ToLocationID {
		return apperror.NewFieldError("toLocationId", "Choose two different locations.")
	}
	return requireEitherLocation(actor, transfer)
}
