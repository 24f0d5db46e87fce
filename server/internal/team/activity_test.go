package team_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestMemberUpdateLogsChangedFieldsWithLocationNames(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newInventoryGrants(f.LocationID))

	_, err := updateGrants(f, f.Owner, staff, newInventoryGrants(f.CreateLocation("Northgate")))

	require.NoError(t, err)
	entries := listEntries(f, f.Owner, model.EntityMember)
	require.Len(t, entries, 1)
	assert.Equal(t, f.Owner.MemberID, entries[0].MemberID)
	assert.Equal(t, model.Fields{"locations": []any{"Downtown"}}, entries[0].Before)
	assert.Equal(t, model.Fields{"locations": []any{"Northgate"}}, entries[0].After)
}

func TestUnchangedMemberLogsNothing(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateMember("Sam", newInventoryGrants(f.LocationID))

	_, err := updateGrants(f, f.Owner, staff, newInventoryGrants(f.LocationID))

	require.NoError(t, err)
	assert.Empty(t, listEntries(f, f.Owner, model.EntityMember))
}

func TestEveryInvitationChangeIsLogged(t *testing.T) {
	f := testfixture.New(t)
	issued := createInvitation(f, f.Owner, inviteeEmail, newInventoryGrants(f.LocationID))
	_, err := f.App.Invitations.Resend(f.Ctx, f.Owner.Actor, issued.ID)
	require.NoError(t, err)
	_, err = f.App.Invitations.Revoke(f.Ctx, f.Owner.Actor, issued.ID)
	require.NoError(t, err)

	actions := lo.Map(listEntries(f, f.Owner, model.EntityInvitation), func(entry activity.Entry, _ int) string { return entry.Action })

	assert.Equal(t, []string{"revoked", "resent", "created"}, actions)
}

func TestMemberEntryIsVisibleToItsSubjectAndAdminsOfItsLocation(t *testing.T) {
	f := testfixture.New(t)
	subject := f.CreateStaff(f.LocationID)
	_, err := updateGrants(f, f.Owner, subject, model.Grants{HomeScreen: model.ScreenAlerts})
	require.NoError(t, err)

	assert.Len(t, listEntries(f, subject, model.EntityMember), 1)
	assert.Len(t, listEntries(f, f.CreateManager(f.LocationID), model.EntityMember), 1)
	assert.Empty(t, listEntries(f, f.CreateStaff(f.LocationID), model.EntityMember))
	assert.Empty(t, listEntries(f, f.CreateManager(f.CreateLocation("Northgate")), model.EntityMember))
}
