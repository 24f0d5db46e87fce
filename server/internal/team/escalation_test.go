package team_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/testfixture"
)

func TestOwnerCannotBeDemoted(t *testing.T) {
	f := testfixture.New(t)

	_, err := updateGrants(f, f.Owner, f.Owner, newInventoryGrants(f.LocationID))

	require.ErrorIs(t, err, team.ErrOwnerProtected)
}

func TestOwnerCannotBeDeactivated(t *testing.T) {
	f := testfixture.New(t)

	require.ErrorIs(t, setActive(f, f.Owner, f.Owner, false), team.ErrOwnerProtected)
}

func TestOwnerRoleCannotBeGranted(t *testing.T) {
	f := testfixture.New(t)

	_, err := updateGrants(f, f.Owner, f.CreateManager(f.LocationID), model.Grants{Role: model.RoleOwner})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "role")
}

func TestManagerCannotEditOwner(t *testing.T) {
	f := testfixture.New(t)

	require.ErrorIs(t, setActive(f, f.CreateManager(f.LocationID), f.Owner, false), team.ErrOwnerProtected)
}

func TestManagerCannotEditAnotherManager(t *testing.T) {
	f := testfixture.New(t)

	err := setActive(f, f.CreateManager(f.LocationID), f.CreateManager(f.LocationID), false)

	assert.Equal(t, team.ErrManagerTarget, err)
}

func TestManagerCannotRaiseOwnAccess(t *testing.T) {
	f := testfixture.New(t)
	manager := createLimitedAdmin(f)

	_, err := updateGrants(f, manager, manager, model.Grants{Screens: model.AllScreens})

	assert.Equal(t, team.ErrManagerTarget, err)
}

func TestManagerCannotEditStaffOfAnotherLocation(t *testing.T) {
	f := testfixture.New(t)

	err := setActive(f, f.CreateManager(f.LocationID), f.CreateStaff(f.CreateLocation("Northgate")), false)

	assert.Equal(t, team.ErrOutsideLocation, err)
}

func TestManagerCannotEditStaffWhoAlsoWorkElsewhere(t *testing.T) {
	f := testfixture.New(t)

	err := setActive(f, f.CreateManager(f.LocationID), f.CreateStaff(f.LocationID, f.CreateLocation("Northgate")), false)

	assert.Equal(t, team.ErrOutsideLocation, err)
}

func TestManagerCanEditStaffWhoseOtherLocationIsArchived(t *testing.T) {
	f := testfixture.New(t)
	archivedID := f.CreateLocation("Northgate")
	staff := f.CreateStaff(f.LocationID, archivedID)
	archiveLocation(f, archivedID)

	require.NoError(t, setActive(f, f.CreateManager(f.LocationID), staff, false))
}

func TestManagerCannotGrantWhatTheyLack(t *testing.T) {
	f := testfixture.New(t)
	manager := createLimitedAdmin(f)
	staff := f.CreateMember("Sam", newInventoryGrants(f.LocationID))

	for field, grants := range map[string]model.Grants{
		"role":        newGrants(model.RoleManager, f.LocationID, model.ScreenInventory),
		"locationIds": newInventoryGrants(f.CreateLocation("Northgate")),
		"screens":     newGrants(model.RoleStaff, f.LocationID, model.ScreenJournal),
	} {
		t.Run(field+" by edit", func(t *testing.T) {
			_, err := updateGrants(f, manager, staff, grants)
			testfixture.RequireRefusedField(t, err, team.ErrGrantExceedsOwn, field)
		})
		t.Run(field+" by invitation", func(t *testing.T) {
			_, err := f.App.Invitations.Create(f.Ctx, manager.Actor, inviteeEmail, grants)
			testfixture.RequireRefusedField(t, err, team.ErrGrantExceedsOwn, field)
		})
	}
}

func TestStaffKeepScreenThatEditingManagerLacks(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenJournal))
	screens := model.TextArray[model.Screen]{model.ScreenInventory, model.ScreenJournal}

	member, err := updateGrants(f, createLimitedAdmin(f), staff, model.Grants{Screens: screens})

	require.NoError(t, err)
	assert.Equal(t, screens, member.Screens)
}

func TestManagerCannotExtendScreenTheyLackToAnotherLocation(t *testing.T) {
	f := testfixture.New(t)
	manager := createLimitedAdmin(f)
	bothLocations := model.Grants{LocationIDs: model.UUIDArray{f.LocationID, f.CreateLocation("Northgate")}}
	_, err := updateGrants(f, f.Owner, manager, bothLocations)
	require.NoError(t, err)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenJournal))

	_, err = updateGrants(f, manager, staff, bothLocations)

	testfixture.RequireRefusedField(t, err, team.ErrGrantExceedsOwn, "screens")
}

func TestManagerCannotReactivateStaffWithScreenTheyLack(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newGrants(model.RoleStaff, f.LocationID, model.ScreenJournal))
	require.NoError(t, setActive(f, f.Owner, staff, false))

	require.ErrorIs(t, setActive(f, createLimitedAdmin(f), staff, true), team.ErrGrantExceedsOwn)
}

func TestRequestAuthenticatedBeforeDemotionIsRefused(t *testing.T) {
	f := testfixture.New(t)
	manager := f.CreateManager(f.LocationID)
	_, err := updateGrants(f, f.Owner, manager, model.Grants{Role: model.RoleStaff})
	require.NoError(t, err)

	require.ErrorIs(t, setActive(f, manager, f.CreateStaff(f.LocationID), false), apperror.ErrForbidden)
}
