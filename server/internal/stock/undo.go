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
		if !canReverseValue(levels[key], *original) {
			return nil, ErrUndoUnavailable
		}
		return applyAdjustment(tx, actor, levels, Movement{
			Key: key, Quantity: -original.Quantity, Price: new(original.Value.Neg()),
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

// canReverseValue is false when later movements changed the average so much that the level cannot give back
// exactly the value of an addition. A shortage of units is left for ApplyMovements to report.
func canReverseValue(level *model.StockLevelDetail, original model.StockMovement) bool {
	price := original.Value.Neg()
	return level.OnHand < original.Quantity || limitToRemainingValue(level, -original.Quantity, price).Equal(price)
}
