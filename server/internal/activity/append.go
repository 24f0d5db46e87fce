// Package activity writes and reads the audit trail.
package activity

import (
	"reflect"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Actions shared by several entity types.
const (
	ActionCreated  = "created"
	ActionUpdated  = "updated"
	ActionArchived = "archived"
	ActionRestored = "restored"
)

// GetArchiveAction returns the action that set an entity's archived flag to archived.
func GetArchiveAction(archived bool) string {
	if archived {
		return ActionArchived
	}
	return ActionRestored
}

// AppendEntry stores entries as made by actor at the transaction's time.
func AppendEntry(tx *database.Transaction, actor authorization.Actor, entries ...model.ActivityEntry) error {
	for index := range entries {
		entry := &entries[index]
		entry.ID, entry.OrgID, entry.MemberID, entry.At = model.NewID(), actor.OrgID, actor.MemberID, tx.Now
	}
	return database.InsertAll(tx.DB, entries)
}

// AppendUpdate stores entry with only the fields that differ between Before and After.
// It stores nothing when none differ.
func AppendUpdate(tx *database.Transaction, actor authorization.Actor, entry model.ActivityEntry) error {
	entry.Before, entry.After = DiffFields(entry.Before, entry.After)
	if len(entry.After) == 0 {
		return nil
	}
	return AppendEntry(tx, actor, entry)
}

// DiffFields returns the old and new values of the fields of after that differ from before.
func DiffFields(before, after model.Fields) (changedBefore, changedAfter model.Fields) {
	changedBefore, changedAfter = model.Fields{}, model.Fields{}
	for name, value := range after {
		if !reflect.DeepEqual(before[name], value) {
			changedBefore[name], changedAfter[name] = before[name], value
		}
	}
	return changedBefore, changedAfter
}
