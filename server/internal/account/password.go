package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// maxPasswordBytes is the most that bcrypt reads.
const maxPasswordBytes = 72

// ErrIncorrectPassword is returned to a signed-in user. It is not a 401, which would sign them out.
var ErrIncorrectPassword = apperror.New(apperror.KindInvalid, "incorrect_password", "That isn't your current password.")

// ChangePassword replaces the actor's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor authorization.Actor, currentPassword, newPassword string) error {
	passwordHash, err := s.hashPassword(newPassword, "newPassword")
	if err != nil {
		return err
	}
	return database.RunWithoutResult(ctx, s.db, func(tx *database.Transaction) error {
		user, err := lockUserWithPassword(tx, actor.UserID, currentPassword, "currentPassword")
		if err != nil {
			return err
		}
		if err := storePasswordHash(tx, user, passwordHash); err != nil {
			return err
		}
		if err := revokeOtherSessions(tx, user.ID, actor.SessionID); err != nil {
			return err
		}
		return appendAccountEntry(tx, user.ID, "password_changed")
	})
}

// lockUserWithPassword is LockUser with a check of the password. fieldPath names the input in the error.
func lockUserWithPassword(tx *database.Transaction, userID uuid.UUID, password, fieldPath string) (*model.User, error) {
	user, err := LockUser(tx, userID)
	if err == nil && !matchesPassword([]byte(user.PasswordHash), password) {
		return nil, ErrIncorrectPassword.WithField(fieldPath)
	}
	return user, err
}

// storePasswordHash also voids an outstanding reset code.
func storePasswordHash(tx *database.Transaction, user *model.User, passwordHash string) error {
	if err := tx.Model(user).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", user.ID, err)
	}
	return deleteResetCode(tx, user)
}

// hashPassword hashes a new password. fieldPath names the input in the error for one that is too long.
func (s *Service) hashPassword(password, fieldPath string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError(fieldPath, "This password is too long. Choose a shorter one.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	if err != nil {
		return "", fmt.Errorf("hash password at cost %d: %w", s.options.PasswordCost, err)
	}
	return string(hash), nil
}

// matchesPassword refuses a longer password itself, since bcrypt would compare only its first 72 bytes.
func matchesPassword(hash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}
