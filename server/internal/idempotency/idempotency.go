// Package idempotency makes a write safe to resend by storing its response in the write's own transaction.
package idempotency

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
)

const keyLifetime = 45 * 24 * time.Hour

// ErrKeyReused is returned when a key arrives with a request other than the one that it was first used for.
var ErrKeyReused = apperror.New(apperror.KindInvalid, "idempotency_key_reused", "This request's key was already used for a different request.")

// Request identifies a write. Content is everything that distinguishes it from another write.
type Request struct {
	UserID  uuid.UUID
	Key     string
	Content []byte
}

// Response is the result of a successful write.
type Response struct {
	Status int
	Body   []byte
}

// Store keeps the responses of writes. They are encrypted because some hold secrets.
type Store struct {
	Database *database.Database
	Keyring  *encryption.Keyring
}

// RunOnce calls write in a transaction, unless the request has succeeded before, and returns the first response.
// When write fails, the key is rolled back with everything else and can be sent again.
func (s Store) RunOnce(ctx context.Context, request Request, write func(ctx context.Context) (Response, error)) (Response, error) {
	digest := s.Keyring.ComputeDigest(request.Content)
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (Response, error) {
		// A concurrent request with the same key blocks on this insert until the first one ends.
		claim := tx.Exec(`INSERT INTO idempotency_keys (user_id, key, request_digest, created_at)
			VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`, request.UserID, request.Key, digest, tx.Now)
		if claim.Error != nil {
			return Response{}, fmt.Errorf("claim idempotency key %q: %w", request.Key, claim.Error)
		}
		if claim.RowsAffected == 0 {
			return s.loadResponse(tx, request, digest)
		}
		response, err := write(database.WithTransaction(ctx, tx))
		if err != nil {
			return Response{}, err
		}
		err = tx.Exec("UPDATE idempotency_keys SET response_status = ?, encrypted_response = ? WHERE user_id = ? AND key = ?",
			response.Status, s.Keyring.Encrypt(response.Body), request.UserID, request.Key).Error
		if err != nil {
			return Response{}, fmt.Errorf("store response of idempotency key %q: %w", request.Key, err)
		}
		return response, nil
	})
}

// DeleteExpiredKeys deletes the keys that are older than keyLifetime.
func DeleteExpiredKeys(ctx context.Context, db *database.Database) error {
	if err := db.Query(ctx).Exec("DELETE FROM idempotency_keys WHERE created_at < ?", db.Now().Add(-keyLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired idempotency keys: %w", err)
	}
	return nil
}

type storedResponse struct {
	RequestDigest     []byte
	ResponseStatus    int
	EncryptedResponse []byte
}

func (s Store) loadResponse(tx *database.Transaction, request Request, digest []byte) (Response, error) {
	stored, err := database.FindOne[storedResponse](tx.Table("idempotency_keys").Where("user_id = ? AND key = ?", request.UserID, request.Key))
	if err != nil {
		return Response{}, err
	}
	if !bytes.Equal(stored.RequestDigest, digest) {
		return Response{}, ErrKeyReused
	}
	body, err := s.Keyring.Decrypt(stored.EncryptedResponse)
	return Response{Status: stored.ResponseStatus, Body: body}, err
}
