package account

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"parwell.app/server/internal/apperror"
)

// maxPasswordBytes is the most that bcrypt reads.
const maxPasswordBytes = 72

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
