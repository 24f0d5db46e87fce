package team

import (
	"context"
	"errors"
	"fmt"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/onetimecode"
)

// Reasons that a code is refused.
var (
	ErrInvalidCode         = apperror.New(apperror.KindInvalid, "invalid_invitation_code", "That code isn't valid.")
	ErrInvitationExpired   = apperror.New(apperror.KindInvalid, "invitation_expired", "This invitation has expired. Ask your manager to send it again.").WithField("code")
	ErrInvitationSuspended = apperror.New(apperror.KindInvalid, "invitation_suspended", "This invitation is no longer valid. Ask your manager for a new one.").WithField("code")
)

// Accept makes the actor a member, if code was sent to their address and the inviter could still send it.
func (s Invitations) Accept(ctx context.Context, actor authorization.Actor, code string) (*model.Member, error) {
	if actor.IsMember() {
		return nil, account.ErrAlreadyMember
	}
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (*model.Member, error) {
		user, err := account.LockUser(tx, actor.UserID)
		if err != nil {
			return nil, err
		}
		invitation, err := lockInvitationByCode(tx, onetimecode.ComputeDigest(s.Keyring, user.Email, code))
		if errors.Is(err, apperror.ErrNotFound) {
			message := fmt.Sprintf("That code isn't valid for %s. Check the code, and that the invitation went to this address.", user.Email)
			return nil, ErrInvalidCode.WithMessage(message).WithField("code")
		} else if err != nil {
			return nil, err
		}
		locations, err := loadLocations(tx.DB, invitation.OrgID)
		if err != nil {
			return nil, err
		}
		if err := requirePending(tx, invitation, locations); err != nil {
			return nil, err
		}
		if err := setState(tx, invitation, model.InvitationAccepted); err != nil {
			return nil, err
		}
		member, err := account.InsertMember(tx, invitation.OrgID, user.ID, invitation.Grants)
		if err != nil {
			return nil, err
		}
		entry := account.NewMemberEntry(member, "joined")
		entry.After = describeGrants(member.Grants, locations)
		return member, activity.AppendEntry(tx, account.NewMemberActor(member), entry)
	})
}

// lockInvitationByCode reads twice: first to learn which team to lock, then to see a resend or revocation that held the lock.
func lockInvitationByCode(tx *database.Transaction, codeDigest []byte) (*model.Invitation, error) {
	findInvitation := func() (*model.Invitation, error) {
		return database.FindOne[model.Invitation](tx.Where("code_digest = ? AND state = ?", codeDigest, model.InvitationOpen))
	}
	invitation, err := findInvitation()
	if err != nil {
		return nil, err
	}
	if err := account.LockTeam(tx, invitation.OrgID); err != nil {
		return nil, err
	}
	return findInvitation()
}

func requirePending(tx *database.Transaction, invitation *model.Invitation, locations locationList) error {
	inviter, err := findInviter(tx, invitation)
	if err != nil {
		return err
	}
	switch getStatus(invitation, inviter, locations, tx.Now) {
	case StatusPending:
		return nil
	case StatusExpired:
		return ErrInvitationExpired
	default:
		return ErrInvitationSuspended
	}
}
