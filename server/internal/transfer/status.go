package transfer

import (
	"context"
	"strings"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

// ApproveTransfer approves a request.
func ApproveTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, target Target) (*Detail, error) {
	return runStep(ctx, db, actor, target, ActionApprove, func(s *step) error {
		s.transfer.ApprovedBy = &actor.MemberID
		return nil
	})
}

// RejectTransfer refuses a request. The reason appears in its timeline.
func RejectTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, reason string) (*Detail, error) {
	return runStep(ctx, db, actor, target, ActionReject, func(s *step) error {
		s.reason = strings.TrimSpace(reason)
		return nil
	})
}

// CancelTransfer withdraws a transfer that has not been dispatched.
func CancelTransfer(ctx context.Context, db *database.Database, actor authorization.Actor, target Target) (*Detail, error) {
	return runStep(ctx, db, actor, target, ActionCancel, nil)
}
