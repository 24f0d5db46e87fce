package purchasing

import (
	"context"
	"time"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

// SendInput holds the options of marking an order as sent. A nil ExpectedDate keeps the order's date.
type SendInput struct {
	ExpectedDate *time.Time
}

// SendOrder marks an approved order as sent to its vendor.
func SendOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, input SendInput) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionSend, func(s *step) error {
		if input.ExpectedDate != nil {
			s.setExpectedDate(input.ExpectedDate)
		}
		return nil
	})
}
