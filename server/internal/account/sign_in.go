package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/ratelimit"
)

const (
	attemptWindow = 15 * time.Minute
	// One address is stopped long before the account is, so that a stranger cannot lock its owner out.
	maxFailuresPerEmailAndAddress = 10
	maxFailuresPerEmail           = 100
)

// Errors of signing up and in.
var (
	ErrInvalidEmail       = apperror.NewFieldError("email", "Enter a valid email address.")
	ErrEmailTaken         = apperror.New(apperror.KindConflict, "email_taken", "An account with this email already exists. Sign in instead.").WithField("email")
	ErrInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "Incorrect email or password.")
)

// Credentials is an attempt to sign up or in. ClientAddress is the network address that it came from.
type Credentials struct {
	Email         string
	Password      string
	ClientAddress string
}

// SignUp creates a user and returns a session token.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, displayName string) (string, error) {
	email := NormalizeEmail(credentials.Email)
	// An address that cannot receive mail could neither be invited nor reset its password.
	if !mail.IsValidAddress(email) {
		return "", ErrInvalidEmail
	}
	if err := ratelimit.RecordAttempt(ctx, s.db, s.getAddressLimit(credentials.ClientAddress)); err != nil {
		return "", err
	}
	passwordHash, err := s.hashPassword(credentials.Password, "password")
	if err != nil {
		return "", err
	}
	return database.RunInTransaction(ctx, s.db, func(tx *database.Transaction) (string, error) {
		user := model.User{
			ID: model.NewID(), Email: email, DisplayName: strings.TrimSpace(displayName),
			PasswordHash: passwordHash, CreatedAt: tx.Now,
		}
		if err := tx.Create(&user).Error; errors.Is(err, gorm.ErrDuplicatedKey) {
			return "", ErrEmailTaken
		} else if err != nil {
			return "", fmt.Errorf("insert user %s: %w", user.ID, err)
		}
		return s.createSession(tx, user.ID)
	})
}

// SignIn checks credentials and returns a session token.
func (s *Service) SignIn(ctx context.Context, credentials Credentials) (string, error) {
	return s.startSession(ctx, credentials, func(_ *database.Transaction, member *model.Member) error {
		if !member.Active {
			return ErrMemberDeactivated
		}
		return nil
	})
}

// startSession checks credentials and returns a session token.
// handleMembership runs first, in the same transaction, when the user belongs to an organization.
func (s *Service) startSession(ctx context.Context, credentials Credentials, handleMembership func(*database.Transaction, *model.Member) error) (string, error) {
	verifiedUser, err := s.verifyCredentials(ctx, credentials)
	if err != nil {
		return "", err
	}
	return database.RunInTransaction(ctx, s.db, func(tx *database.Transaction) (string, error) {
		user, err := LockUser(tx, verifiedUser.ID)
		if err != nil {
			return "", err
		}
		// A reset that committed while bcrypt ran must not be followed by a session for the old password.
		if user.PasswordHash != verifiedUser.PasswordHash {
			return "", ErrInvalidCredentials
		}
		member, err := findMembership(tx, user.ID)
		if member != nil {
			err = handleMembership(tx, member)
		}
		if err != nil {
			return "", err
		}
		return s.createSession(tx, user.ID)
	})
}

func (s *Service) verifyCredentials(ctx context.Context, credentials Credentials) (*model.User, error) {
	email := NormalizeEmail(credentials.Email)
	failureLimits := getSignInLimits(email, credentials.ClientAddress)
	allLimits := append([]ratelimit.Limit{s.getAddressLimit(credentials.ClientAddress)}, failureLimits...)
	if err := ratelimit.RecordAttempt(ctx, s.db, allLimits...); err != nil {
		return nil, err
	}
	user, err := s.verifyPassword(ctx, email, credentials.Password)
	if err != nil {
		return nil, err
	}
	return user, ratelimit.ResetAttempts(ctx, s.db, failureLimits...)
}

func (s *Service) verifyPassword(ctx context.Context, email, password string) (*model.User, error) {
	user, err := database.FindOne[model.User](s.db.Query(ctx).Where("email = ?", email))
	if errors.Is(err, apperror.ErrNotFound) {
		matchesPassword(s.decoyPasswordHash, password)
		return nil, ErrInvalidCredentials
	}
	if err != nil {
		return nil, err
	}
	if !matchesPassword([]byte(user.PasswordHash), password) {
		return nil, ErrInvalidCredentials
	}
	return user, nil
}

func (s *Service) getAddressLimit(clientAddress string) ratelimit.Limit {
	return ratelimit.Limit{Key: "address:" + clientAddress, MaxAttempts: s.options.AddressAttemptLimit, Window: attemptWindow}
}

func getSignInLimits(email, clientAddress string) []ratelimit.Limit {
	return []ratelimit.Limit{
		{Key: "sign-in:" + email + " " + clientAddress, MaxAttempts: maxFailuresPerEmailAndAddress, Window: attemptWindow},
		{Key: "sign-in:" + email, MaxAttempts: maxFailuresPerEmail, Window: attemptWindow},
	}
}
