package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

// Reasons that a token is refused.
var (
	ErrUnauthenticated   = apperror.New(apperror.KindUnauthenticated, "unauthenticated", "Your session has ended. Sign in again.")
	ErrMemberDeactivated = apperror.New(apperror.KindUnauthenticated, "member_deactivated", "Your access has been turned off. Ask your manager to turn it back on.")
)

// actorQuery runs on every request, so that a revoked session or a changed grant takes effect at once.
const actorQuery = `
	SELECT sessions.id AS session_id, sessions.user_id, members.id AS member_id, members.org_id,
		coalesce(members.role, '') AS role, coalesce(members.home_screen, '') AS home_screen,
		members.location_ids::text, members.screens::text, members.permissions::text, members.active IS FALSE AS is_deactivated,
		coalesce(organizations.currency, '') AS currency, coalesce(organizations.time_zone, '') AS time_zone,
		CASE WHEN organizations.accounting_endpoint IS NOT NULL THEN organizations.account_codes END AS account_codes
	FROM sessions
	LEFT JOIN members ON members.user_id = sessions.user_id
	LEFT JOIN organizations ON organizations.id = members.org_id
	WHERE sessions.id = ?`

type actorRow struct {
	authorization.Actor
	IsDeactivated bool
}

// Authenticate returns the actor whose session token this is.
func (s *Service) Authenticate(ctx context.Context, token string) (authorization.Actor, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return authorization.Actor{}, ErrUnauthenticated
	}
	return s.LoadActor(ctx, sessionID)
}

// LoadActor returns the actor of a session that the caller has already proved to hold.
func (s *Service) LoadActor(ctx context.Context, sessionID uuid.UUID) (authorization.Actor, error) {
	row, err := database.ScanOne[actorRow](s.db.Query(ctx).Raw(actorQuery, sessionID))
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return authorization.Actor{}, ErrUnauthenticated
	case err != nil:
		return authorization.Actor{}, err
	case row.IsDeactivated:
		return authorization.Actor{}, ErrMemberDeactivated
	default:
		return row.Actor, nil
	}
}

// SignOut revokes the actor's session.
func (s *Service) SignOut(ctx context.Context, actor authorization.Actor) error {
	if err := s.db.Query(ctx).Delete(&model.Session{ID: actor.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", actor.SessionID, err)
	}
	return nil
}

// SignOutEverywhere revokes every session of the actor, including the current one.
func (s *Service) SignOutEverywhere(ctx context.Context, actor authorization.Actor) error {
	return database.RunWithoutResult(ctx, s.db, func(tx *database.Transaction) error {
		if _, err := LockUser(tx, actor.UserID); err != nil {
			return err
		}
		if err := RevokeSessions(tx, actor.UserID); err != nil {
			return err
		}
		return appendAccountEntry(tx, actor.UserID, "signed_out_everywhere")
	})
}

// RevokeSessions deletes every session of a user.
func RevokeSessions(tx *database.Transaction, userID uuid.UUID) error {
	return revokeOtherSessions(tx, userID, uuid.Nil)
}

func revokeOtherSessions(tx *database.Transaction, userID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return nil
}

// DeleteExpiredSessions deletes the sessions whose token has expired.
func DeleteExpiredSessions(ctx context.Context, db *database.Database) error {
	if err := db.Query(ctx).Delete(&model.Session{}, "expires_at <= ?", db.Now()).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Service) createSession(tx *database.Transaction, userID uuid.UUID) (string, error) {
	session := model.Session{ID: model.NewID(), UserID: userID, CreatedAt: tx.Now, ExpiresAt: tx.Now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.options.TokenSecret))
	if err != nil {
		return "", fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.options.TokenSecret), nil }
	_, err = jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.db.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
