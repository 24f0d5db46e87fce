package team

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
)

// Reasons that an invitation cannot be created or changed.
var (
	ErrEmailIsMember    = apperror.New(apperror.KindConflict, "email_is_member", "This person is already on your team. Open them in Users to change their access.")
	ErrAlreadyInvited   = apperror.New(apperror.KindConflict, "already_invited", "This address already has an invitation. Resend or revoke that one.")
	ErrInvitationClosed = apperror.New(apperror.KindConflict, "invitation_closed", "This invitation has already been accepted or revoked.")
)

// Create invites an address and mails it a code. Nil grants.Permissions means the role's default.
func (s Invitations) Create(ctx context.Context, actor authorization.Actor, email string, grants model.Grants) (IssuedInvitation, error) {
	if grants.Permissions == nil {
		grants.Permissions = roleTemplates[grants.Role].permissions
	}
	invitation := &model.Invitation{
		ID: model.NewID(), OrgID: actor.OrgID, Email: account.NormalizeEmail(email), Grants: normalizeGrants(grants), State: model.InvitationOpen,
	}
	if !mail.IsValidAddress(invitation.Email) {
		return IssuedInvitation{}, account.ErrInvalidEmail
	}
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (IssuedInvitation, error) {
		caller, err := lockAsAdmin(tx, actor, operationCreateInvitation)
		if err != nil {
			return IssuedInvitation{}, err
		}
		if err := caller.validateInvitation(invitation); err != nil {
			return IssuedInvitation{}, err
		}
		if err := requireNonMember(tx, caller, invitation.Email); err != nil {
			return IssuedInvitation{}, err
		}
		if err := revokeUnusableInvitation(tx, caller, invitation.Email); err != nil {
			return IssuedInvitation{}, err
		}
		return s.issueCode(ctx, tx, caller, invitation, activity.ActionCreated)
	})
}

// Resend mails a new code, which replaces the old one, and makes the actor the inviter.
func (s Invitations) Resend(ctx context.Context, actor authorization.Actor, invitationID uuid.UUID) (IssuedInvitation, error) {
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (IssuedInvitation, error) {
		caller, invitation, err := lockOpenInvitation(tx, actor, invitationID, operationResendInvitation)
		if err != nil {
			return IssuedInvitation{}, err
		}
		if err := caller.validateInvitation(invitation); err != nil {
			return IssuedInvitation{}, err
		}
		return s.issueCode(ctx, tx, caller, invitation, "resent")
	})
}

// Revoke makes an invitation's code stop working.
func (s Invitations) Revoke(ctx context.Context, actor authorization.Actor, invitationID uuid.UUID) (Invitation, error) {
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (Invitation, error) {
		caller, invitation, err := lockOpenInvitation(tx, actor, invitationID, operationRevokeInvitation)
		if err != nil {
			return Invitation{}, err
		}
		inviter, err := findInviter(tx, invitation)
		if err != nil {
			return Invitation{}, err
		}
		if err := markRevoked(tx, caller, invitation); err != nil {
			return Invitation{}, err
		}
		return caller.buildInvitationView(invitation, inviter, tx.Now), nil
	})
}

func lockOpenInvitation(tx *database.Transaction, actor authorization.Actor, invitationID uuid.UUID, operationID string) (admin, *model.Invitation, error) {
	caller, err := lockAsAdmin(tx, actor, operationID)
	if err != nil {
		return admin{}, nil, err
	}
	invitation, err := database.FindOne[model.Invitation](tx.Where("org_id = ? AND id = ?", actor.OrgID, invitationID))
	if err != nil {
		return admin{}, nil, err
	}
	if err := caller.requireManageable(invitation.Grants); err != nil {
		return admin{}, nil, err
	}
	if invitation.State != model.InvitationOpen {
		return admin{}, nil, ErrInvitationClosed
	}
	return caller, invitation, nil
}

// requireNonMember returns ErrEmailIsMember for the address of an active or deactivated member.
func requireNonMember(tx *database.Transaction, caller admin, email string) error {
	member, err := database.FindOne[model.Member](tx.Where("org_id = ? AND email = ?", caller.OrgID, email))
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return nil
	case err != nil:
		return err
	case !caller.IsOwner() && caller.requireManageable(member.Grants) != nil:
		return ErrEmailIsMember.WithMessage("This person is already on the team. Ask the owner to change their access.").WithField("email")
	default:
		return ErrEmailIsMember.WithField("email")
	}
}

// revokeUnusableInvitation revokes an expired or suspended invitation to email. A pending one gives ErrAlreadyInvited.
func revokeUnusableInvitation(tx *database.Transaction, caller admin, email string) error {
	existing, err := database.FindOne[model.Invitation](tx.Where("org_id = ? AND email = ? AND state = ?", caller.OrgID, email, model.InvitationOpen))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	} else if err != nil {
		return err
	}
	inviter, err := findInviter(tx, existing)
	if err != nil {
		return err
	}
	switch {
	case getStatus(existing, inviter, caller.locations, tx.Now) != StatusPending:
		return markRevoked(tx, caller, existing)
	case caller.requireManageable(existing.Grants) != nil:
		return ErrAlreadyInvited.WithMessage("This address already has an invitation. Ask the owner to change it.").WithField("email")
	default:
		return ErrAlreadyInvited.WithField("email")
	}
}

func markRevoked(tx *database.Transaction, caller admin, invitation *model.Invitation) error {
	if err := setState(tx, invitation, model.InvitationRevoked); err != nil {
		return err
	}
	entry := newInvitationEntry(invitation, "revoked")
	entry.Before = describeGrants(invitation.Grants, caller.locations)
	return activity.AppendEntry(tx, caller.Actor, entry)
}

func setState(tx *database.Transaction, invitation *model.Invitation, state model.InvitationState) error {
	if err := tx.Model(invitation).Update("state", state).Error; err != nil {
		return fmt.Errorf("set state of invitation %s to %s: %w", invitation.ID, state, err)
	}
	return nil
}
