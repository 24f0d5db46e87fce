package purchasing

import (
	"context"
	"strings"
	"time"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

// SubmitOrder asks for approval of a draft.
func SubmitOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionSubmit, nil)
}

// ApproveOrder approves a submitted order.
func ApproveOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionApprove, func(s *step) error {
		s.order.ApprovedBy = &actor.MemberID
		return nil
	})
}

// RejectOrder closes a submitted order. The reason appears in its timeline.
func RejectOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, reason string) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionReject, func(s *step) error {
		s.entry.Reason = strings.TrimSpace(reason)
		return nil
	})
}

// CancelOrder closes an order that has not been sent. It keeps its reference number.
func CancelOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionCancel, nil)
}

// SetExpectedDate changes when an open order is expected. A nil date clears it.
func SetExpectedDate(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, date *time.Time) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionReschedule, func(s *step) error {
		s.setExpectedDate(date)
		return nil
	})
}

func (s *step) setExpectedDate(date *time.Time) {
	if before, after := formatDate(s.order.ExpectedDate), formatDate(date); before != after {
		s.entry.Before["expectedDate"], s.entry.After["expectedDate"] = before, after
	}
	s.order.ExpectedDate = date
}

// formatDate returns the date as an activity entry holds it: text, or nil when there is none.
func formatDate(date *time.Time) any {
	if date == nil {
		return nil
	}
	return date.Format(time.DateOnly)
}
