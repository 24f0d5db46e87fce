package accounting

import (
	"context"
	"time"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/ratelimit"
)

const maxTestsPerMinute = 20

// TestResult is what the endpoint answered, in the owner's words.
type TestResult struct {
	IsSuccess bool
	Message   string
}

// SendTestEvent sends one signed event to the stored endpoint.
// ctx must not carry a transaction, whose connection would be held until the endpoint responds.
func (s *Service) SendTestEvent(ctx context.Context, actor authorization.Actor) (*TestResult, error) {
	connection, err := s.GetConnection(ctx, actor)
	if err != nil {
		return nil, err
	}
	if !connection.IsConnected() {
		return nil, journal.ErrNotConnected
	}
	limit := ratelimit.Limit{Key: "accounting-test:" + actor.OrgID.String(), MaxAttempts: maxTestsPerMinute, Window: time.Minute}
	if err := ratelimit.RecordAttempt(ctx, s.Database, limit); err != nil {
		return nil, err
	}
	now := s.Database.Now()
	if err := s.Client.sendEvent(ctx, connection, buildTestEvent(actor.OrgID, now), now); err != nil {
		return &TestResult{Message: describeFailure(err)}, nil
	}
	return &TestResult{IsSuccess: true, Message: "The accounting system accepted the test."}, nil
}
