// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across servers and restarts.
package ratelimit

import (
	"context"
	"fmt"
	"math"
	"time"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
)

// ErrRateLimited is returned for an attempt beyond a limit. Its detail retryAfterSeconds says how long to wait.
var ErrRateLimited = apperror.New(apperror.KindRateLimited, "rate_limited", "Too many attempts. Try again later.")

// Limit allows MaxAttempts under Key in each Window, which starts at the first attempt.
type Limit struct {
	Key         string
	MaxAttempts int
	Window      time.Duration
}

// RecordAttempt counts one attempt against each limit in turn, and stops at the first that is exceeded.
// Callers count before they do the work, so that concurrent attempts cannot pass the limit together.
func RecordAttempt(ctx context.Context, db *database.Database, limits ...Limit) error {
	now := db.Now()
	for _, limit := range limits {
		var counter struct {
			AttemptCount int
			ExpiresAt    time.Time
		}
		err := db.Query(ctx).Raw(`
			INSERT INTO rate_limit_counters AS counter (key, attempt_count, expires_at) VALUES (?, 1, ?)
			ON CONFLICT (key) DO UPDATE SET
				attempt_count = CASE WHEN counter.expires_at <= ? THEN 1 ELSE counter.attempt_count + 1 END,
				expires_at = CASE WHEN counter.expires_at <= ? THEN excluded.expires_at ELSE counter.expires_at END
			RETURNING attempt_count, expires_at`, limit.Key, now.Add(limit.Window), now, now).Scan(&counter).Error
		if err != nil {
			return fmt.Errorf("record attempt: %w", err)
		}
		if counter.AttemptCount > limit.MaxAttempts {
			return newRateLimitedError(counter.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// ResetAttempts forgets the attempts counted against each limit.
func ResetAttempts(ctx context.Context, db *database.Database, limits ...Limit) error {
	keys := make([]string, len(limits))
	for index, limit := range limits {
		keys[index] = limit.Key
	}
	if err := db.Query(ctx).Exec("DELETE FROM rate_limit_counters WHERE key IN ?", keys).Error; err != nil {
		return fmt.Errorf("reset %d rate limits: %w", len(limits), err)
	}
	return nil
}

// DeleteExpiredCounters deletes the counters whose window has ended.
func DeleteExpiredCounters(ctx context.Context, db *database.Database) error {
	if err := db.Query(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", db.Now()).Error; err != nil {
		return fmt.Errorf("delete expired rate limit counters: %w", err)
	}
	return nil
}

func newRateLimitedError(remaining time.Duration) error {
	message := "Too many attempts. Try again in a minute."
	if remaining > time.Minute {
		message = fmt.Sprintf("Too many attempts. Try again in %.0f minutes.", math.Ceil(remaining.Minutes()))
	}
	return ErrRateLimited.WithMessage(message).WithDetail("retryAfterSeconds", int(math.Ceil(remaining.Seconds())))
}
