package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
)

const (
	operationCreateInvitation = "createInvitation"
	operationResendInvitation = "resendInvitation"
	operationRevokeInvitation = "revokeInvitation"
)

// InvitationStatus says whether an invitation's code works now.
type InvitationStatus string

// The invitation statuses.
const (
	StatusPending InvitationStatus = "pending"
	StatusExpired InvitationStatus = "expired"
	// StatusSuspended means that the inviter could not send this invitation now.
	StatusSuspended InvitationStatus = "suspended"
	StatusRevoked   InvitationStatus = "revoked"
)

// Invitations holds the use cases of invitations.
type Invitations struct {
	Database *database.Database
	Keyring  *encryption.Keyring
	Mail     *mail.Outbox
}

// Invitation is an invitation as one admin sees it.
type Invitation struct {
	model.Invitation
	Status         InvitationStatus
	InviterName    string
	LocationNames  []string
	AllowedActions []string
}

var invitationKeyset = database.NewNewestFirstKeyset("sent_at", "id",
	func(invitation model.Invitation) database.TimeCursor {
		return database.TimeCursor{Time: invitation.SentAt, ID: invitation.ID}
	})

// List returns the open invitations that the actor may see, newest first.
func (s Invitations) List(ctx context.Context, actor authorization.Actor, request database.PageRequest) (database.Page[Invitation], error) {
	caller, err := loadAdmin(s.Database.Query(ctx), actor)
	if err != nil {
		return database.Page[Invitation]{}, err
	}
	query := s.Database.Query(ctx).Where("state = ?", model.InvitationOpen).Scopes(caller.restrictToVisible)
	page, err := database.FindPage(query, invitationKeyset, request)
	if err != nil {
		return database.Page[Invitation]{}, err
	}
	inviterIDs := lo.Map(page.Items, func(invitation model.Invitation, _ int) uuid.UUID { return invitation.InviterID })
	inviters, err := database.FindAll[model.Member](s.Database.Query(ctx).Where("id = ANY(?)", model.UUIDArray(inviterIDs)))
	if err != nil {
		return database.Page[Invitation]{}, err
	}
	inviterByID := lo.KeyBy(inviters, func(inviter model.Member) uuid.UUID { return inviter.ID })
	invitations := lo.Map(page.Items, func(invitation model.Invitation, _ int) Invitation {
		return caller.buildInvitationView(&invitation, new(inviterByID[invitation.InviterID]), s.Database.Now())
	})
	return database.Page[Invitation]{Items: invitations, NextCursor: page.NextCursor}, nil
}

func (a admin) buildInvitationView(invitation *model.Invitation, inviter *model.Member, now time.Time) Invitation {
	view := Invitation{
		Invitation: *invitation, Status: getStatus(invitation, inviter, a.locations, now), InviterName: inviter.DisplayName,
		LocationNames: a.locations.selectIDs(invitation.LocationIDs).selectActive().listNames(), AllowedActions: []string{},
	}
	if invitation.State != model.InvitationOpen {
		return view
	}
	if a.validateInvitation(invitation) == nil {
		view.AllowedActions = append(view.AllowedActions, operationResendInvitation)
	}
	if a.requireManageable(invitation.Grants) == nil {
		view.AllowedActions = append(view.AllowedActions, operationRevokeInvitation)
	}
	return view
}

// validateInvitation returns an error unless the admin may give all of the invitation's grants.
func (a admin) validateInvitation(invitation *model.Invitation) error {
	return a.validateGrants(invitation.Grants, model.Grants{})
}

func getStatus(invitation *model.Invitation, inviter *model.Member, locations locationList, now time.Time) InvitationStatus {
	sender := admin{Actor: account.NewMemberActor(inviter), locations: locations}
	isAdmin := inviter.Active && authorization.Authorize(sender.Actor, operationCreateInvitation) == nil
	switch {
	case invitation.State == model.InvitationRevoked:
		return StatusRevoked
	case !now.Before(invitation.ExpiresAt):
		return StatusExpired
	case !isAdmin || sender.validateInvitation(invitation) != nil:
		return StatusSuspended
	default:
		return StatusPending
	}
}

func findInviter(tx *database.Transaction, invitation *model.Invitation) (*model.Member, error) {
	return database.FindOne[model.Member](tx.Where("id = ?", invitation.InviterID))
}

func newInvitationEntry(invitation *model.Invitation, action string) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityInvitation, EntityID: invitation.ID.String(), EntityName: invitation.Email,
		Action: action, LocationIDs: invitation.LocationIDs,
	}
}
