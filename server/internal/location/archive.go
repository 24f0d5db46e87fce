package location

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// Reasons that a location cannot be archived.
var (
	ErrHoldsStock   = apperror.New(apperror.KindConflict, "location_holds_stock", "This location still holds stock.")
	ErrLastLocation = apperror.New(apperror.KindConflict, "last_location", "You need at least one active location.")
)

// SetLocationArchived archives an empty location, or restores one.
func SetLocationArchived(ctx context.Context, db *database.Database, actor authorization.Actor, locationID uuid.UUID, archived bool) (*model.Location, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Location, error) {
		location, err := lockLocation(tx, actor, locationID)
		if err != nil || location.Archived == archived {
			return location, err
		}
		levels, err := stock.LockLocationLevels(tx, actor, locationID)
		if err != nil {
			return nil, err
		}
		if archived {
			err = requireArchivable(tx, actor, location, levels)
		} else {
			err = requireCapacity(tx, actor)
		}
		if err != nil {
			return nil, err
		}
		if err := tx.Model(location).Update("archived", archived).Error; err != nil {
			return nil, fmt.Errorf("set archived of location %s to %t: %w", locationID, archived, err)
		}
		if err := stock.RefreshArchived(tx, levels); err != nil {
			return nil, err
		}
		return location, activity.AppendEntry(tx, actor, newEntry(location, activity.GetArchiveAction(archived)))
	})
}

func requireArchivable(tx *database.Transaction, actor authorization.Actor, location *model.Location, levels stock.LockedLevels) error {
	var stockedNames []string
	for _, level := range levels {
		if level.OnHand > 0 {
			stockedNames = append(stockedNames, level.FormatItemName())
		}
	}
	if len(stockedNames) > 0 {
		held := stockedNames[0]
		if len(stockedNames) > 1 {
			held = fmt.Sprintf("%d items", len(stockedNames))
		}
		return ErrHoldsStock.WithMessage(fmt.Sprintf("%s still holds stock of %s. Move or remove it first.", location.Name, held))
	}
	activeCount, err := countActive(tx, actor)
	if err == nil && activeCount == 1 {
		return ErrLastLocation
	}
	return err
}
