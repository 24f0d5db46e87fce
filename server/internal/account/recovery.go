package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/onetimecode"
	"parwell.app/server/internal/ratelimit"
)

const (
	resetCodeGroupCount     = 2
	resetCodeLifetime       = time.Hour
	maxAttemptsPerResetCode = 5
	maxResetRequestsPerHour = 5
)

// ErrInvalidResetCode does not say whether the address has an account or a code.
var ErrInvalidResetCode = apperror.New(apperror.KindInvalid, "invalid_reset_code", "That code is incorrect or has expired. Check it, or ask for a new one.").WithField("code")

// RequestPasswordReset mails a code that replaces any earlier one.
// It runs the same statements for an address without an account, so neither result nor timing differs.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	email = NormalizeEmail(email)
	if !mail.IsValidAddress(email) {
		return ErrInvalidEmail
	}
	emailLimit := ratelimit.Limit{Key: "reset-request:" + email, MaxAttempts: maxResetRequestsPerHour, Window: time.Hour}
	if err := ratelimit.RecordAttempt(ctx, s.db, s.getAddressLimit(clientAddress), emailLimit); err != nil {
		return err
	}
	code := onetimecode.Generate(resetCodeGroupCount)
	message, err := composeResetMessage(email, code)
	if err != nil {
		return err
	}
	return database.RunWithoutResult(ctx, s.db, func(tx *database.Transaction) error {
		reset := model.PasswordReset{
			Email: email, CodeDigest: onetimecode.ComputeDigest(s.options.Keyring, email, code), ExpiresAt: tx.Now.Add(resetCodeLifetime),
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
			return fmt.Errorf("store reset code: %w", err)
		}
		userCount, err := database.CountRows(tx.Table("users").Where("email = ?", email))
		if err != nil {
			return err
		}
		if userCount == 0 {
			return s.options.Mail.AddDecoy(tx, message)
		}
		return s.options.Mail.Add(tx, message)
	})
}

// ResetPassword sets credentials.Password as the new password, and revokes the code and every session.
func (s *Service) ResetPassword(ctx context.Context, credentials Credentials, code string) error {
	if err := ratelimit.RecordAttempt(ctx, s.db, s.getAddressLimit(credentials.ClientAddress)); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(credentials.Password, "newPassword")
	if err != nil {
		return err
	}
	email := NormalizeEmail(credentials.Email)
	codeDigest := onetimecode.ComputeDigest(s.options.Keyring, email, code)
	if err := s.verifyResetCode(ctx, email, codeDigest); err != nil {
		return err
	}
	return database.RunWithoutResult(ctx, s.db, func(tx *database.Transaction) error {
		user, err := consumeResetCode(tx, email, codeDigest)
		if err != nil {
			return err
		}
		if err := storePasswordHash(tx, user, passwordHash); err != nil {
			return err
		}
		if err := RevokeSessions(tx, user.ID); err != nil {
			return err
		}
		// The failed sign-ins that led to the reset must not block the new password.
		if err := ratelimit.ResetAttempts(database.WithTransaction(ctx, tx), s.db, getSignInLimits(email, credentials.ClientAddress)...); err != nil {
			return err
		}
		return appendAccountEntry(tx, user.ID, "password_reset")
	})
}

// verifyResetCode counts the attempt in a statement of its own, so that a refusal does not roll the count back.
func (s *Service) verifyResetCode(ctx context.Context, email string, codeDigest []byte) error {
	var isMatch bool
	err := s.db.Query(ctx).Raw(`UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE email = ? AND expires_at > ? AND attempt_count < ? RETURNING code_digest = ?`,
		email, s.db.Now(), maxAttemptsPerResetCode, codeDigest).Scan(&isMatch).Error
	if err != nil {
		return fmt.Errorf("count reset attempt: %w", err)
	}
	if !isMatch {
		return ErrInvalidResetCode
	}
	return nil
}

// consumeResetCode locks the user and deletes the code. Of concurrent callers, one succeeds.
func consumeResetCode(tx *database.Transaction, email string, codeDigest []byte) (*model.User, error) {
	user, err := database.FindOne[model.User](tx.Clauses(rowLock).Where("email = ?", email))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, ErrInvalidResetCode
	} else if err != nil {
		return nil, err
	}
	deletion := tx.Delete(&model.PasswordReset{}, "email = ? AND code_digest = ?", email, codeDigest)
	if deletion.Error != nil {
		return nil, fmt.Errorf("consume reset code of user %s: %w", user.ID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return nil, ErrInvalidResetCode
	}
	return user, nil
}

func deleteResetCode(tx *database.Transaction, user *model.User) error {
	if err := tx.Delete(&model.PasswordReset{Email: user.Email}).Error; err != nil {
		return fmt.Errorf("delete reset code of user %s: %w", user.ID, err)
	}
	return nil
}

// DeleteExpiredResetCodes deletes the reset codes that can no longer be used.
func DeleteExpiredResetCodes(ctx context.Context, db *database.Database) error {
	if err := db.Query(ctx).Delete(&model.PasswordReset{}, "expires_at <= ?", db.Now()).Error; err != nil {
		return fmt.Errorf("delete expired reset codes: %w", err)
	}
	return nil
}

func composeResetMessage(email, code string) (mail.Message, error) {
	return mail.ComposeCodeMessage(email, mail.CodeContent{
		Subject:      "Reset your Parwell password",
		Introduction: []string{"Enter this code in the Parwell app to choose a new password."},
		Code:         code,
		Footnote:     "The code works once, within an hour of your request. If you didn't ask for it, ignore this email and your password stays the same.",
	})
}
