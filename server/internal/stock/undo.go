package stock

import (
	"context"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

const undoWindow = 15 * time.Minute

// UndoMovement adds a movement that exactly reverses the actor's own recent adjustment.
func UndoMovement(ctx context.Context, db *database.Database, actor authorization.Actor, movementID uuid.UUID) (*Adjustment, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Adjustment, error) {
		original, err := database.FindOne[model.StockMovement](tx.Where("org_id = ? AND id = ?", actor.OrgID, movementID))
		if err != nil {
			return nil, err
		}
		key := original.GetLevelKey()
		levels, err := lockOwnLevel(tx, actor, key)
		if err != nil {
			return nil, err
		}
		// Counted under the level's lock, so that of two concurrent undos the second sees the first.
		reversalCount, err := database.CountRows(tx.Table("stock_movements").Where("reversed_movement_id = ?", movementID))
		if err != nil {
			return nil, err
		}
		if err := authorizeUndo(actor, *original, reversalCount > 0, tx.Now); err != nil {
			return nil, err
		}
		if !keepsValueConsistent(levels[key], *original) {
			return nil, ErrUndoUnavailable
		}
		return applyAdjustment(tx, actor, levels, Movement{
			Key: key, Quantity: -original.Quantity, Value: new(original.Value.Neg()),
			Reason: original.Reason, LotID: original.LotID, ReversedMovementID: &original.ID,
		})
	})
}

func authorizeUndo(actor authorization.Actor, movement model.StockMovement, isReversed bool, now time.Time) error {
	if movement.MemberID != actor.MemberID {
		return apperror.ErrForbidden.WithMessage("You can undo only your own adjustments.")
	}
	isAdjustment := movement.SourceType == model.SourceAdjustment && movement.ReversedMovementID == nil
	if !isAdjustment || isReversed || now.Sub(movement.At) > undoWindow {
		return ErrUndoUnavailable
	}
	return nil
}

// keepsValueConsistent is false when later movements changed the average so much that reversing an addition
// would leave a negative value, or value without units. ApplyMovements reports a shortage of units.
func keepsValueConsistent(level *model.StockLevelDetail, original model.StockMovement) bool {
	onHandAfter, valueAfter := level.OnHand-original.Quantity, level.Value.Sub(original.Value)
	switch {
	case onHandAfter < 0:
		return true
	case onHandAfter == 0:
		return valueAfter.IsZero()
	default:
		return !valueAfter.IsNegative()
	}
}
