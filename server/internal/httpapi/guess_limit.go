package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/ratelimit"
)

const (
	maxGuessesPerWindow = 10
	guessWindow         = 15 * time.Minute
)

// secretByOperation names the secret that an authenticated operation checks. Operations with one secret share a limit.
var secretByOperation = map[string]string{
	"changePassword":   "password",
	"deleteAccount":    "password",
	"acceptInvitation": "invitation-code",
}

// limitGuesses counts a user's attempts at a secret. It runs before applyIdempotencyKey,
// whose transaction would roll the count back together with the failed attempt.
func limitGuesses(db *database.Database) gin.HandlerFunc {
	return func(c *gin.Context) {
		secret, ok := secretByOperation[getRoute(c).Operation.OperationID]
		if !ok {
			return
		}
		limit := ratelimit.Limit{Key: secret + ":" + getActor(c).UserID.String(), MaxAttempts: maxGuessesPerWindow, Window: guessWindow}
		if err := ratelimit.RecordAttempt(c.Request.Context(), db, limit); err != nil {
			abortWithError(c, err)
		}
	}
}
