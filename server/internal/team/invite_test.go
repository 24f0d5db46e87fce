package team_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/mail/mailtest"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

func TestInvitationMailsItsCodeToNormalizedAddress(t *testing.T) {
	f := testfixture.New(t)

	issued := createInvitation(f, f.Owner, " Invitee@Example.test ", newInventoryGrants(f.LocationID))

	messages := f.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, inviteeEmail, messages[0].To)
	assert.Equal(t, "Join Lakeside Dental on Parwell", messages[0].Subject)
	assert.Equal(t, issued.Code, mailtest.FindCode(messages[0]))
}

func TestInvitationCodeIsNotStored(t *testing.T) {
	f := testfixture.New(t)
	issued := createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))

	var rows []string
	require.NoError(t, f.DB.Query(f.Ctx).Raw(`SELECT invitations::text || encode(code_digest, 'escape') FROM invitations
		UNION ALL SELECT activity_entries::text FROM activity_entries`).Scan(&rows).Error)

	storedText := strings.ReplaceAll(strings.Join(rows, ""), "-", "")
	assert.NotContains(t, storedText, strings.ReplaceAll(issued.Code, "-", ""))
}

func TestInvitedManagerHasManageUsersByDefault(t *testing.T) {
	f := testfixture.New(t)

	issued := createInvitation(f, f.Owner, inviteeEmail, newGrants(model.RoleManager, f.LocationID, model.ScreenInventory))

	assert.Equal(t, manageUsers, issued.Permissions)
}

func TestInvitationRejectsListOfAddresses(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Invitations.Create(f.Ctx, f.Owner.Actor, "first,second@example.test", newInventoryGrants(f.LocationID))

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "email")
}

func TestInvitationRejectsAddressOfMember(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Invitations.Create(f.Ctx, f.Owner.Actor, f.CreateStaff(f.LocationID).Email, newInventoryGrants(f.LocationID))

	testfixture.RequireRefusedField(t, err, team.ErrEmailIsMember, "email")
}

func TestInvitationRejectsAddressWithPendingInvitation(t *testing.T) {
	f := testfixture.New(t)
	createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))

	_, err := f.App.Invitations.Create(f.Ctx, f.Owner.Actor, inviteeEmail, newInventoryGrants(f.LocationID))

	testfixture.RequireRefusedField(t, err, team.ErrAlreadyInvited, "email")
}

func TestManagerIsReferredToOwnerForMemberOfAnotherLocation(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.CreateLocation("Northgate"))

	_, err := f.App.Invitations.Create(f.Ctx, f.CreateManager(f.LocationID).Actor, staff.Email, newInventoryGrants(f.LocationID))

	require.ErrorContains(t, err, "Ask the owner")
}

func TestManagerIsReferredToOwnerForInvitationToAnotherLocation(t *testing.T) {
	f := testfixture.New(t)
	createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.CreateLocation("Northgate")))

	_, err := f.App.Invitations.Create(f.Ctx, f.CreateManager(f.LocationID).Actor, inviteeEmail, newInventoryGrants(f.LocationID))

	require.ErrorContains(t, err, "Ask the owner")
}

func TestMailMentionsAnotherOrganizationOnlyToItsMember(t *testing.T) {
	f := testfixture.New(t)
	createInvitation(f, f.Owner, f.CreateOrganization("USD").Owner.Email, newInventoryGrants(f.LocationID))
	inviteNewUser(f, f.Owner)

	messages := f.DeliverMail()

	require.Len(t, messages, 2)
	assert.Contains(t, messages[0].Text, "another organization")
	assert.NotContains(t, messages[1].Text, "another organization")
}

func TestNewInvitationReplacesExpiredOne(t *testing.T) {
	f := testfixture.New(t)
	createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))
	f.Clock.Advance(invitationLifetime)
	require.Equal(t, team.StatusExpired, listInvitations(f, f.Owner)[0].Status)

	replacement := createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))

	invitations := listInvitations(f, f.Owner)
	require.Len(t, invitations, 1)
	assert.Equal(t, replacement.ID, invitations[0].ID)
}

func TestResendReplacesCodeAndExpiry(t *testing.T) {
	f := testfixture.New(t)
	invitee, first := inviteNewUser(f, f.Owner)
	f.Clock.Advance(invitationLifetime)

	second, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, first.ID)

	require.NoError(t, err)
	require.ErrorIs(t, acceptCode(f, invitee, first.Code), team.ErrInvalidCode)
	require.NoError(t, acceptCode(f, invitee, second.Code))
}

func TestAddressReceivesAtMostTenCodesPerHour(t *testing.T) {
	f := testfixture.New(t)
	issued := createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))
	for range 9 {
		_, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, issued.ID)
		require.NoError(t, err)
	}

	_, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, issued.ID)

	require.ErrorIs(t, err, ratelimit.ErrRateLimited)
}

func TestAcceptedInvitationCannotBeResent(t *testing.T) {
	f := testfixture.New(t)
	invitee, issued := inviteNewUser(f, f.Owner)
	require.NoError(t, acceptCode(f, invitee, issued.Code))

	_, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, issued.ID)

	require.ErrorIs(t, err, team.ErrInvitationClosed)
}

func TestManagerCannotObtainCodeForScreenTheyLack(t *testing.T) {
	f := testfixture.New(t)
	manager := createLimitedAdmin(f)
	issued := createInvitation(f, f.Owner, inviteeEmail, newGrants(model.RoleStaff, f.LocationID, model.ScreenJournal))

	_, err := f.App.Invitations.Resend(f.Ctx, manager.Actor, issued.ID)

	require.ErrorIs(t, err, team.ErrGrantExceedsOwn)
	assert.Equal(t, []string{"revokeInvitation"}, listInvitations(f, manager)[0].AllowedActions)
}

func TestManagerCannotRevokeInvitationOfManager(t *testing.T) {
	f := testfixture.New(t)
	issued := createInvitation(f, f.Owner, inviteeEmail, newGrants(model.RoleManager, f.LocationID, model.ScreenInventory))

	_, err := f.App.Invitations.Revoke(f.Ctx, f.CreateManager(f.LocationID).Actor, issued.ID)

	require.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestManagerListsInvitationsOfOwnLocationsOnly(t *testing.T) {
	f := testfixture.New(t)
	visible := createInvitation(f, f.Owner, "first@example.test", newInventoryGrants(f.LocationID))
	createInvitation(f, f.Owner, "second@example.test", newInventoryGrants(f.CreateLocation("Northgate")))

	invitations := listInvitations(f, f.CreateManager(f.LocationID))

	require.Len(t, invitations, 1)
	assert.Equal(t, visible.ID, invitations[0].ID)
}
