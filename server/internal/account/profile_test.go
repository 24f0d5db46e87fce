package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func getLatestEntry(f *testfixture.Fixture) activity.Entry {
	f.T.Helper()
	page, err := activity.ListEntries(f.Ctx, f.DB, f.Owner.Actor, activity.Filter{}, database.PageRequest{Limit: 1})
	require.NoError(f.T, err)
	return page.Items[0]
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	f := testfixture.New(t)

	require.NoError(t, f.App.Accounts.ChangePassword(f.Ctx, f.Owner.Actor, testfixture.Password, replacementPassword))

	require.NoError(t, signInFrom(f, "", f.Owner.Email, replacementPassword))
	assert.Equal(t, "password_changed", getLatestEntry(f).Action)
}

func TestChangePasswordKeepsOnlyCurrentSession(t *testing.T) {
	f := testfixture.New(t)
	require.NoError(t, signInFrom(f, "", f.Owner.Email, testfixture.Password))

	require.NoError(t, f.App.Accounts.ChangePassword(f.Ctx, f.Owner.Actor, testfixture.Password, replacementPassword))

	assert.Equal(t, 1, f.CountRows("sessions"))
	_, err := f.App.Accounts.Authenticate(f.Ctx, f.Owner.Token)
	require.NoError(t, err)
}

func TestChangePasswordRequiresCurrentPassword(t *testing.T) {
	f := testfixture.New(t)

	err := f.App.Accounts.ChangePassword(f.Ctx, f.Owner.Actor, "incorrect", replacementPassword)

	testfixture.RequireRefusedField(t, err, account.ErrIncorrectPassword, "currentPassword")
}

func TestChangePasswordVoidsResetCode(t *testing.T) {
	f := testfixture.New(t)
	code := requestResetCode(f, f.Owner.Email)

	require.NoError(t, f.App.Accounts.ChangePassword(f.Ctx, f.Owner.Actor, testfixture.Password, replacementPassword))

	require.ErrorIs(t, resetPassword(f, f.Owner.Email, code), account.ErrInvalidResetCode)
}

func TestSignOutEverywhereRevokesOnlyOwnSessions(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	require.NoError(t, signInFrom(f, "", staff.Email, testfixture.Password))

	require.NoError(t, f.App.Accounts.SignOutEverywhere(f.Ctx, staff.Actor))

	assert.Equal(t, 1, f.CountRows("sessions"))
	_, err := f.App.Accounts.Authenticate(f.Ctx, f.Owner.Token)
	require.NoError(t, err)
}

func TestRenameUserRenamesMemberAndLogsBothNames(t *testing.T) {
	f := testfixture.New(t)

	user, err := account.RenameUser(f.Ctx, f.DB, f.Owner.Actor, " Olivia Park ")

	require.NoError(t, err)
	assert.Equal(t, "Olivia Park", user.DisplayName)
	entry := getLatestEntry(f)
	assert.Equal(t, "Olivia Park", entry.MemberName)
	assert.Equal(t, model.Fields{"displayName": "Olivia Owner"}, entry.Before)
	assert.Equal(t, model.Fields{"displayName": "Olivia Park"}, entry.After)
}

func TestUpdateOrganizationChangesAndLogsOnlyGivenFields(t *testing.T) {
	f := testfixture.New(t)

	organization, err := account.UpdateOrganization(f.Ctx, f.DB, f.Owner.Actor, account.OrganizationChanges{TimeZone: "Asia/Tokyo"})

	require.NoError(t, err)
	assert.Equal(t, "Lakeside Dental", organization.Name)
	f.ReloadActor(f.Owner)
	assert.Equal(t, "Asia/Tokyo", f.Owner.TimeZone)
	assert.Equal(t, model.Fields{"timeZone": "UTC"}, getLatestEntry(f).Before)
}

func TestUpdateOrganizationRejectsUnknownTimeZone(t *testing.T) {
	f := testfixture.New(t)

	_, err := account.UpdateOrganization(f.Ctx, f.DB, f.Owner.Actor, account.OrganizationChanges{TimeZone: "Mars/Olympus"})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "timeZone")
}
