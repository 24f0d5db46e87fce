package account

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// rowLock excludes other writers of a row without blocking the inserts that reference it.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser serializes changes to a user's password, sessions and membership.
// A transaction that also calls LockTeam calls LockUser first.
func LockUser(tx *database.Transaction, userID uuid.UUID) (*model.User, error) {
	user, err := database.FindOne[model.User](tx.Clauses(rowLock).Where("id = ?", userID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, ErrUnauthenticated
	}
	return user, err
}

// LockTeam serializes changes to an organization's members and invitations.
func LockTeam(tx *database.Transaction, orgID uuid.UUID) error {
	return tx.AcquireLock("team:" + orgID.String())
}
