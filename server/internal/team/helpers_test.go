package team_test

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

const inviteeEmail = "invitee@example.test"

var manageUsers = model.TextArray[model.Permission]{model.PermissionManageUsers}

func newGrants(role model.Role, locationID uuid.UUID, screens ...model.Screen) model.Grants {
	return model.Grants{Role: role, LocationIDs: model.UUIDArray{locationID}, Screens: screens, HomeScreen: screens[0]}
}

func newInventoryGrants(locationID uuid.UUID) model.Grants {
	return newGrants(model.RoleStaff, locationID, model.ScreenInventory)
}

// createLimitedAdmin adds a manager at the first location with only the Inventory and User management screens.
func createLimitedAdmin(f *testfixture.Fixture) *testfixture.User {
	grants := newGrants(model.RoleManager, f.LocationID, model.ScreenInventory, model.ScreenUsers)
	grants.Permissions = manageUsers
	return f.CreateMember("Maya Manager", grants)
}

func updateGrants(f *testfixture.Fixture, admin, target *testfixture.User, changes model.Grants) (team.Member, error) {
	return team.UpdateMember(f.Ctx, f.DB, admin.Actor, target.MemberID, team.MemberChanges{Grants: changes})
}

func setActive(f *testfixture.Fixture, admin, target *testfixture.User, active bool) error {
	_, err := team.UpdateMember(f.Ctx, f.DB, admin.Actor, target.MemberID, team.MemberChanges{Active: &active})
	return err
}

func archiveLocation(f *testfixture.Fixture, locationID uuid.UUID) {
	f.T.Helper()
	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, true)
	require.NoError(f.T, err)
}

func createInvitation(f *testfixture.Fixture, admin *testfixture.User, email string, grants model.Grants) team.IssuedInvitation {
	f.T.Helper()
	issued, err := f.App.Invitations.Create(f.Ctx, admin.Actor, email, grants)
	require.NoError(f.T, err)
	return issued
}

// inviteNewUser signs up a user, whom admin invites as staff of the first location.
func inviteNewUser(f *testfixture.Fixture, admin *testfixture.User) (*testfixture.User, team.IssuedInvitation) {
	f.T.Helper()
	invitee := f.SignUp("Ida Invitee")
	return invitee, createInvitation(f, admin, invitee.Email, newInventoryGrants(f.LocationID))
}

func acceptCode(f *testfixture.Fixture, user *testfixture.User, code string) error {
	_, err := f.App.Invitations.Accept(f.Ctx, user.Actor, code)
	return err
}

func listInvitations(f *testfixture.Fixture, admin *testfixture.User) []team.Invitation {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 1, func(request database.PageRequest) (database.Page[team.Invitation], error) {
		return f.App.Invitations.List(f.Ctx, admin.Actor, request)
	})
}

func listEntries(f *testfixture.Fixture, viewer *testfixture.User, entityType model.EntityType) []activity.Entry {
	f.T.Helper()
	page, err := activity.ListEntries(f.Ctx, f.DB, viewer.Actor, activity.Filter{EntityType: entityType}, database.PageRequest{})
	require.NoError(f.T, err)
	return page.Items
}
