package stock

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// AdjustInput is a change of quantity made by hand. Version is that of the row that the member saw.
type AdjustInput struct {
	Key      model.StockLevelKey
	Quantity int
	Reason   model.MovementReason
	Note     string
	Version  int
}

// Adjustment is a stock level after an adjustment, with the movement that made it.
type Adjustment struct {
	Level      model.StockLevelDetail
	MovementID uuid.UUID
}

// AdjustLevel changes the quantity on hand at one of the actor's locations.
func AdjustLevel(ctx context.Context, db *database.Database, actor authorization.Actor, input AdjustInput) (*Adjustment, error) {
	movement := Movement{Key: input.Key, Quantity: input.Quantity, Reason: input.Reason, Note: strings.TrimSpace(input.Note)}
	if err := validateAdjustment(movement); err != nil {
		return nil, err
	}
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Adjustment, error) {
		levels, err := lockOwnLevel(tx, actor, input.Key)
		if err != nil {
			return nil, err
		}
		if err := requireVersion(levels[input.Key], input.Version); err != nil {
			return nil, err
		}
		return applyAdjustment(tx, actor, levels, movement)
	})
}

func validateAdjustment(movement Movement) error {
	mayAdd := movement.Reason == model.ReasonCountCorrection || movement.Reason == model.ReasonOther
	switch {
	case movement.Quantity == 0:
		return apperror.NewFieldError("quantity", "Enter a quantity other than 0.")
	case movement.Quantity > 0 && !mayAdd:
		return apperror.NewFieldError("reason", "To add stock, choose Count correction or Other.")
	case movement.Reason == model.ReasonOther && movement.Note == "":
		return apperror.NewFieldError("note", "Add a note that says what happened.")
	default:
		return nil
	}
}

func applyAdjustment(tx *database.Transaction, actor authorization.Actor, levels LockedLevels, movement Movement) (*Adjustment, error) {
	movements, err := ApplyMovements(tx, actor, levels, Change{
		Source:    Source{Type: model.SourceAdjustment, ID: model.NewID()},
		Movements: []Movement{movement},
	})
	if err != nil {
		return nil, err
	}
	return &Adjustment{Level: *levels[movement.Key], MovementID: movements[0].ID}, nil
}

// SetThreshold sets the reorder threshold of a level at one of the actor's locations.
func SetThreshold(ctx context.Context, db *database.Database, actor authorization.Actor, change ThresholdChange, version int) (*model.StockLevelDetail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.StockLevelDetail, error) {
		levels, err := lockOwnLevel(tx, actor, change.Key)
		if err != nil {
			return nil, err
		}
		if err := requireVersion(levels[change.Key], version); err != nil {
			return nil, err
		}
		_, err = ApplyMovements(tx, actor, levels, Change{
			Source:     Source{Type: model.SourceAdjustment},
			Thresholds: []ThresholdChange{change},
		})
		return levels[change.Key], err
	})
}
