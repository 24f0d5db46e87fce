package location

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// Reasons that a location cannot be archived.
var (
	ErrHoldsStock       = apperror.New(apperror.KindConflict, "location_holds_stock", "This location still holds stock.")
	ErrHasOpenDocuments = apperror.New(apperror.KindConflict, "location_has_open_documents", "This location has open orders or transfers.")
	ErrLastLocation     = apperror.New(apperror.KindConflict, "last_location", "You need at least one active location.")
)

// SetLocationArchived archives a location without stock or open documents, or restores one.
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
	if err := requireNoOpenDocuments(tx, location); err != nil {
		return err
	}
	activeCount, err := countActive(tx, actor)
	if err == nil && activeCount == 1 {
		return ErrLastLocation
	}
	return err
}

func requireNoOpenDocuments(tx *database.Transaction, location *model.Location) error {
	refNos, err := database.FindAll[string](tx.Raw(`
		SELECT ref_no FROM purchase_orders WHERE org_id = ? AND status = ANY(?) AND location_id = ?
		UNION ALL
		SELECT ref_no FROM transfers WHERE org_id = ? AND status = ANY(?) AND ? IN (from_location_id, to_location_id)
		ORDER BY ref_no LIMIT 5`,
		location.OrgID, model.OpenOrderStatuses, location.ID, location.OrgID, model.PendingTransferStatuses, location.ID))
	if err != nil || len(refNos) == 0 {
		return err
	}
	return ErrHasOpenDocuments.WithMessage(fmt.Sprintf(
		"%s has open orders or transfers (%s). Finish or cancel them first.", location.Name, strings.Join(refNos, ", ")))
}

// HoldActive returns a location for a new document, and keeps it from being archived until the transaction ends.
// fieldPath names the input in the error for a location that is archived already.
func HoldActive(tx *database.Transaction, actor authorization.Actor, locationID uuid.UUID, fieldPath string) (*model.Location, error) {
	location, err := findLocation(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}), actor, locationID)
	if err != nil {
		return nil, err
	}
	if location.Archived {
		return nil, apperror.NewFieldError(fieldPath, location.Name+" is archived. Choose another location.")
	}
	return location, nil
}
