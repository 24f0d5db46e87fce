package team_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

const invitationLifetime = 7 * 24 * time.Hour

func TestAcceptGivesInvitedGrants(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)

	require.NoError(t, acceptCode(f, invitee, issued.Code))

	f.ReloadActor(invitee)
	assert.Equal(t, f.Owner.OrgID, invitee.OrgID)
	assert.Equal(t, issued.Grants, invitee.Grants)
}

func TestAcceptRejectsCodeOfAnotherAddress(t *testing.T) {
	f := testfixture.New(t)
	_, issued := inviteNewUser(f, f.Owner)

	require.ErrorIs(t, acceptCode(f, f.SignUp("Other"), issued.Code), team.ErrInvalidCode)
}

func TestAcceptRejectsExpiredCode(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)
	f.Clock.Advance(invitationLifetime)

	require.ErrorIs(t, acceptCode(f, invitee, issued.Code), team.ErrInvitationExpired)
}

func TestAcceptRejectsRevokedCode(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)
	_, err := f.App.Invitations.Revoke(f.Ctx, f.Owner.Actor, issued.ID)
	require.NoError(t, err)

	require.ErrorIs(t, acceptCode(f, invitee, issued.Code), team.ErrInvalidCode)
}

func TestConcurrentAcceptsUseCodeOnce(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)

	results := testfixture.CallConcurrently(4, func(int) bool { return acceptCode(f, invitee, issued.Code) == nil })

	assert.Equal(t, 1, lo.Count(results, true))
	assert.Len(t, listEntries(f, f.Owner, model.EntityMember), 1)
}

func TestConcurrentAcceptAndRevokeHaveOneWinner(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)

	results := testfixture.CallConcurrently(2, func(index int) bool {
		if index == 0 {
			return acceptCode(f, invitee, issued.Code) == nil
		}
		_, err := f.App.Invitations.Revoke(f.Ctx, f.Owner.Actor, issued.ID)
		return err == nil
	})

	assert.ElementsMatch(t, []bool{true, false}, results)
}

func TestMemberCannotAcceptSecondInvitation(t *testing.T) {
	f := testfixture.New(t)
	otherOwner := f.CreateOrganization("USD").Owner
	issued := createInvitation(f, f.Owner, otherOwner.Email, newInventoryGrants(f.LocationID))

	require.ErrorIs(t, acceptCode(f, otherOwner, issued.Code), account.ErrAlreadyMember)
}

func TestInvitationIsSuspendedWhenInviterLosesAccess(t *testing.T) {
	for name, changes := range map[string]team.MemberChanges{
		"deactivated":        {Active: new(false)},
		"demoted":            {Grants: model.Grants{Role: model.RoleStaff}},
		"permission removed": {Grants: model.Grants{Permissions: []model.Permission{}}},
		"screen removed":     {Grants: model.Grants{Screens: []model.Screen{model.ScreenDashboard, model.ScreenUsers}}},
	} {
		t.Run(name, func(t *testing.T) {
			f := testfixture.New(t)
			manager := f.CreateManager(f.LocationID)
			invitee, issued := inviteNewUser(f, manager)

			_, err := team.UpdateMember(f.Ctx, f.DB, f.Owner.Actor, manager.MemberID, changes)

			require.NoError(t, err)
			require.ErrorIs(t, acceptCode(f, invitee, issued.Code), team.ErrInvitationSuspended)
			assert.Equal(t, team.StatusSuspended, listInvitations(f, f.Owner)[0].Status)
		})
	}
}

func TestInvitationIsSuspendedWhenItsOnlyLocationIsArchived(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)
	f.CreateLocation("Northgate")

	archiveLocation(f, f.LocationID)

	require.ErrorIs(t, acceptCode(f, invitee, issued.Code), team.ErrInvitationSuspended)
}

func TestResendByAnotherAdminRestoresSuspendedInvitation(t *testing.T) {
	f := testfixture.New(t)
	manager := f.CreateManager(f.LocationID)
	invitee, issued := inviteNewUser(f, manager)
	require.NoError(t, setActive(f, f.Owner, manager, false))

	resent, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, issued.ID)

	require.NoError(t, err)
	require.NoError(t, acceptCode(f, invitee, resent.Code))
}

func TestAcceptRejectsCodeOfClosedOrganization(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)
	require.NoError(t, f.App.Accounts.DeleteAccount(f.Ctx, f.Owner.Actor, testfixture.Password))

	require.ErrorIs(t, acceptCode(f, invitee, issued.Code), team.ErrInvalidCode)
}
