package team_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

func TestUpdatedGrantsApplyToNextRequest(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	expected := newGrants(model.RoleStaff, f.CreateLocation("Northgate"), model.ScreenAlerts)

	_, err := updateGrants(f, f.Owner, staff, expected)

	require.NoError(t, err)
	f.ReloadActor(staff)
	assert.Equal(t, expected.LocationIDs, staff.LocationIDs)
	assert.Equal(t, expected.Screens, staff.Screens)
	assert.Equal(t, model.ScreenAlerts, staff.HomeScreen)
}

func TestRemovingDashboardHomeIsRefusedUntilGrantedHomeIsChosen(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenDashboard, model.ScreenInventory))
	changes := model.Grants{Screens: []model.Screen{model.ScreenInventory}}

	_, err := updateGrants(f, f.Owner, staff, changes)
	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "homeScreen")

	changes.HomeScreen = model.ScreenInventory
	_, err = updateGrants(f, f.Owner, staff, changes)
	require.NoError(t, err)
}

func TestRemovingHomeScreenResetsHomeToGrantedDashboard(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenInventory, model.ScreenDashboard))

	member, err := updateGrants(f, f.Owner, staff, model.Grants{Screens: []model.Screen{model.ScreenDashboard}})

	require.NoError(t, err)
	assert.Equal(t, model.ScreenDashboard, member.HomeScreen)
}

func TestNewHomeScreenMustBeGranted(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenDashboard))

	_, err := updateGrants(f, f.Owner, staff, model.Grants{HomeScreen: model.ScreenJournal})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "homeScreen")
}

func TestNewManagerHasManageUsersByDefault(t *testing.T) {
	f := testfixture.New(t)

	member, err := updateGrants(f, f.Owner, f.CreateStaff(f.LocationID), model.Grants{Role: model.RoleManager})

	require.NoError(t, err)
	assert.Equal(t, manageUsers, member.Permissions)
}

func TestDemotionRemovesManageUsersAndItsScreen(t *testing.T) {
	f := testfixture.New(t)

	member, err := updateGrants(f, f.Owner, f.CreateManager(f.LocationID), model.Grants{Role: model.RoleStaff})

	require.NoError(t, err)
	assert.Empty(t, member.Permissions)
	assert.NotContains(t, member.Screens, model.ScreenUsers)
}

func TestStaffCannotHoldManageUsers(t *testing.T) {
	f := testfixture.New(t)

	_, err := updateGrants(f, f.Owner, f.CreateStaff(f.LocationID), model.Grants{Permissions: manageUsers})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "permissions")
}

func TestDeactivatedMemberIsRefusedOnNextRequest(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)

	require.NoError(t, setActive(f, f.Owner, staff, false))

	_, err := f.App.Accounts.Authenticate(f.Ctx, staff.Token)
	require.ErrorIs(t, err, account.ErrMemberDeactivated)
}

func TestReactivatedMemberMustSignInAgain(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	require.NoError(t, setActive(f, f.Owner, staff, false))

	require.NoError(t, setActive(f, f.Owner, staff, true))

	_, err := f.App.Accounts.Authenticate(f.Ctx, staff.Token)
	require.ErrorIs(t, err, account.ErrUnauthenticated)
	_, err = f.App.Accounts.SignIn(f.Ctx, account.Credentials{Email: staff.Email, Password: testfixture.Password})
	require.NoError(t, err)
}

func TestMemberWhoseLocationIsArchivedCanBeDeactivated(t *testing.T) {
	f := testfixture.New(t)
	locationID := f.CreateLocation("Northgate")
	staff := f.CreateStaff(locationID)
	archiveLocation(f, locationID)

	require.NoError(t, setActive(f, f.Owner, staff, false))
}

func TestMemberCannotMoveToOnlyArchivedLocations(t *testing.T) {
	f := testfixture.New(t)
	locationID := f.CreateLocation("Northgate")
	archiveLocation(f, locationID)

	_, err := updateGrants(f, f.Owner, f.CreateStaff(f.LocationID), newInventoryGrants(locationID))

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "locationIds")
}

func TestLocationOfAnotherOrganizationIsNotFound(t *testing.T) {
	f := testfixture.New(t)

	_, err := updateGrants(f, f.Owner, f.CreateStaff(f.LocationID), newInventoryGrants(f.CreateOrganization("USD").LocationID))

	require.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestConcurrentEditsOfOneVersionSucceedOnce(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)

	results := testfixture.CallConcurrently(4, func(index int) error {
		changes := team.MemberChanges{Grants: model.Grants{HomeScreen: model.AllScreens[index+1]}, Version: new(1)}
		_, err := team.UpdateMember(f.Ctx, f.DB, f.Owner.Actor, staff.MemberID, changes)
		return err
	})

	conflict := apperror.ErrVersionConflict
	assert.ElementsMatch(t, []error{nil, conflict, conflict, conflict}, results)
}

func TestConcurrentEditsOfDifferentFieldsBothApply(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	changes := []model.Grants{{HomeScreen: model.ScreenAlerts}, {Role: model.RoleManager}}

	results := testfixture.CallConcurrently(len(changes), func(index int) error {
		_, err := updateGrants(f, f.Owner, staff, changes[index])
		return err
	})

	require.NoError(t, errors.Join(results...))
	f.ReloadActor(staff)
	assert.Equal(t, model.ScreenAlerts, staff.HomeScreen)
	assert.Equal(t, model.RoleManager, staff.Role)
}
