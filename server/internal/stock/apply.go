package stock

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

// Source is the document that causes a change. Label is its name in a stock level's history.
type Source struct {
	Type  model.MovementSourceType
	ID    uuid.UUID
	Label string
}

// ThresholdChange sets a stock level's reorder threshold.
type ThresholdChange struct {
	Key              model.StockLevelKey
	ReorderThreshold int
}

// Change is everything that one request does to stock. Movements apply in order.
type Change struct {
	Source     Source
	Movements  []Movement
	Thresholds []ThresholdChange
}

// ApplyMovements is the only writer of quantity, value and threshold. It applies change to levels,
// records each movement, appends the activity and journal entries, and evaluates alerts on the final
// balances. It returns one stored movement for each of change.Movements, in order.
func ApplyMovements(tx *database.Transaction, actor authorization.Actor, levels LockedLevels, change Change) ([]model.StockMovement, error) {
	pending := pendingChange{actor: actor, levels: levels, source: change.Source, now: tx.Now}
	for _, movement := range change.Movements {
		if err := pending.addMovement(movement); err != nil {
			return nil, err
		}
	}
	for _, threshold := range change.Thresholds {
		if err := pending.setThreshold(threshold); err != nil {
			return nil, err
		}
	}
	levelChanges := pending.listLevelChanges()
	if err := requireActiveLocations(tx, actor, levelChanges); err != nil {
		return nil, err
	}
	if err := saveLevels(tx, levelChanges); err != nil {
		return nil, err
	}
	if err := database.InsertAll(tx.DB, pending.movements); err != nil {
		return nil, err
	}
	if err := activity.AppendEntry(tx, actor, pending.activityEntries...); err != nil {
		return nil, err
	}
	for _, entry := range pending.journalEntries {
		if err := journal.PostEntry(tx, actor, entry); err != nil {
			return nil, err
		}
	}
	return pending.movements, alert.EvaluateThreshold(tx, levelChanges)
}

// ApplyDocumentMovements is ApplyMovements for an order or a transfer. It first creates and locks the levels.
func ApplyDocumentMovements(tx *database.Transaction, actor authorization.Actor, source Source, movements []Movement) ([]model.StockMovement, error) {
	keys := lo.Map(movements, func(movement Movement, _ int) model.StockLevelKey { return movement.Key })
	if err := CreateMissingLevels(tx, actor, keys); err != nil {
		return nil, err
	}
	levels, err := LockLevels(tx, actor, keys)
	if err != nil {
		return nil, err
	}
	return ApplyMovements(tx, actor, levels, Change{Source: source, Movements: movements})
}

// saveLevels updates the locked rows in one statement.
func saveLevels(tx *database.Transaction, changes []alert.LevelChange) error {
	rows := lo.Map(changes, func(change alert.LevelChange, _ int) model.StockLevel { return change.After })
	return database.InsertAll(tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "variant_id"}, {Name: "location_id"}, {Name: "org_id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"on_hand", "value", "reorder_threshold", "movement_count", "version", "updated_at",
		}),
	}), rows)
}

// requireActiveLocations keeps stock out of archived locations, where no list or total would show it.
func requireActiveLocations(tx *database.Transaction, actor authorization.Actor, changes []alert.LevelChange) error {
	var locationIDs model.UUIDArray
	for _, change := range changes {
		if change.After.Archived {
			locationIDs = append(locationIDs, change.After.LocationID)
		}
	}
	if len(locationIDs) == 0 {
		return nil
	}
	archived, err := database.FindAll[model.Location](tx.Where("org_id = ? AND id = ANY(?) AND archived", actor.OrgID, locationIDs))
	if err != nil || len(archived) == 0 {
		return err
	}
	return ErrLocationArchived.WithMessage(fmt.Sprintf("%s is archived. Restore it first.", archived[0].Name))
}
