package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

func createDeactivatedStaff(f *testfixture.Fixture) *testfixture.User {
	f.T.Helper()
	staff := f.CreateStaff(f.LocationID)
	_, err := team.UpdateMember(f.Ctx, f.DB, f.Owner.Actor, staff.MemberID, team.MemberChanges{Active: new(false)})
	require.NoError(f.T, err)
	return staff
}

func TestDeleteAccountRequiresPassword(t *testing.T) {
	f := testfixture.New(t)

	err := f.App.Accounts.DeleteAccount(f.Ctx, f.Owner.Actor, "incorrect")

	testfixture.RequireRefusedField(t, err, account.ErrIncorrectPassword, "password")
}

func TestDeleteAccountEndsSessionsAndFreesAddress(t *testing.T) {
	f := testfixture.New(t)
	user := f.SignUp("Una User")

	require.NoError(t, f.App.Accounts.DeleteAccount(f.Ctx, user.Actor, testfixture.Password))

	_, err := f.App.Accounts.Authenticate(f.Ctx, user.Token)
	require.ErrorIs(t, err, account.ErrUnauthenticated)
	_, err = f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: user.Email, Password: testfixture.Password}, "Una User")
	require.NoError(t, err)
}

func TestDeleteAccountKeepsNameInAuditTrail(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)

	require.NoError(t, f.App.Accounts.DeleteAccount(f.Ctx, staff.Actor, testfixture.Password))

	entry := getLatestEntry(f)
	assert.Equal(t, "account_deleted", entry.Action)
	assert.Equal(t, "Sam Staff", entry.MemberName)
}

func TestOwnerCannotDeleteAccountWhileAnotherMemberIsActive(t *testing.T) {
	f := testfixture.New(t)
	f.CreateStaff(f.LocationID)

	err := f.App.Accounts.DeleteAccount(f.Ctx, f.Owner.Actor, testfixture.Password)

	require.ErrorIs(t, err, account.ErrOwnerHasMembers)
	f.ReloadActor(f.Owner)
	assert.True(t, f.Owner.IsOwner())
}

func TestLastActiveOwnerClosesOrganizationAndReleasesDeactivatedMembers(t *testing.T) {
	f := testfixture.New(t)
	staff := createDeactivatedStaff(f)

	require.NoError(t, f.App.Accounts.DeleteAccount(f.Ctx, f.Owner.Actor, testfixture.Password))

	assert.Equal(t, "closed", getLatestEntry(f).Action)
	require.NoError(t, signInFrom(f, "", staff.Email, testfixture.Password))
}

func TestDeactivatedMemberCanLeaveOrganization(t *testing.T) {
	f := testfixture.New(t)
	staff := createDeactivatedStaff(f)

	token, err := f.App.Accounts.LeaveOrganization(f.Ctx, account.Credentials{Email: staff.Email, Password: testfixture.Password})

	require.NoError(t, err)
	actor, err := f.App.Accounts.Authenticate(f.Ctx, token)
	require.NoError(t, err)
	assert.False(t, actor.IsMember())
}

func TestLeaveOrganizationRequiresPassword(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Accounts.LeaveOrganization(f.Ctx, account.Credentials{Email: createDeactivatedStaff(f).Email, Password: "incorrect"})

	require.ErrorIs(t, err, account.ErrInvalidCredentials)
}

func TestActiveMemberCannotLeaveOrganization(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Accounts.LeaveOrganization(f.Ctx, account.Credentials{Email: f.Owner.Email, Password: testfixture.Password})

	require.ErrorIs(t, err, account.ErrMemberActive)
}
