package team_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

func listActionsByMember(f *testfixture.Fixture, admin *testfixture.User) map[uuid.UUID][]string {
	f.T.Helper()
	members := testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[team.Member], error) {
		return team.ListMembers(f.Ctx, f.DB, admin.Actor, request)
	})
	return lo.SliceToMap(members, func(member team.Member) (uuid.UUID, []string) { return member.ID, member.AllowedActions })
}

func TestManagerListsOwnerAndColleaguesWithAllowedActions(t *testing.T) {
	f := testfixture.New(t)
	manager, staff := f.CreateManager(f.LocationID), f.CreateStaff(f.LocationID)
	f.CreateStaff(f.CreateLocation("Northgate"))
	f.CreateOrganization("USD")

	expected := map[uuid.UUID][]string{f.Owner.MemberID: {}, manager.MemberID: {}, staff.MemberID: {"updateMember"}}
	assert.Equal(t, expected, listActionsByMember(f, manager))
}

func TestMemberListOmitsDeletedAccounts(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)

	require.NoError(t, f.App.Accounts.DeleteAccount(f.Ctx, staff.Actor, testfixture.Password))

	assert.NotContains(t, listActionsByMember(f, f.Owner), staff.MemberID)
}

func TestManagerCannotGetMemberOfAnotherLocation(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.CreateLocation("Northgate"))

	_, err := team.GetMember(f.Ctx, f.DB, f.CreateManager(f.LocationID).Actor, staff.MemberID)

	require.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestGrantOptionsOfManagerHoldOnlyTheirOwnAccess(t *testing.T) {
	f := testfixture.New(t)
	f.CreateLocation("Northgate")

	options, err := team.GetGrantOptions(f.Ctx, f.DB, createLimitedAdmin(f).Actor)

	require.NoError(t, err)
	inventory := []model.Screen{model.ScreenInventory}
	expected := team.RoleOption{Role: model.RoleStaff, Screens: inventory, DefaultScreens: inventory, DefaultHomeScreen: model.ScreenInventory}
	assert.Equal(t, []team.RoleOption{expected}, options.Roles)
	require.Len(t, options.Locations, 1)
	assert.Equal(t, f.LocationID, options.Locations[0].ID)
}

func TestDefaultGrantsOfEveryRoleAreAccepted(t *testing.T) {
	f := testfixture.New(t)
	options, err := team.GetGrantOptions(f.Ctx, f.DB, f.Owner.Actor)
	require.NoError(t, err)
	require.Len(t, options.Roles, 2)

	for _, option := range options.Roles {
		grants := newGrants(option.Role, f.LocationID, option.DefaultScreens...)
		grants.HomeScreen = option.DefaultHomeScreen

		issued := createInvitation(f, f.Owner, string(option.Role)+"@example.test", grants)

		assert.Equal(t, grants.Screens, issued.Screens)
	}
}
