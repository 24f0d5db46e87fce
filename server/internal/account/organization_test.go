package account_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/testfixture"
)

func newOrganizationInput(currency, timeZone string) account.OrganizationInput {
	return account.OrganizationInput{
		Name: "Harbor Clinic", Currency: currency, TimeZone: timeZone, FirstLocation: location.Input{Name: "Main", Type: "office"},
	}
}

func TestCreateOrganizationMakesUserItsOwner(t *testing.T) {
	f := testfixture.New(t)
	user := f.SignUp("Pat")

	organization, err := account.CreateOrganization(f.Ctx, f.DB, user.Actor, newOrganizationInput("nzd", "Pacific/Auckland"))

	require.NoError(t, err)
	f.ReloadActor(user)
	assert.Equal(t, organization.ID, user.OrgID)
	assert.Equal(t, model.RoleOwner, user.Role)
	assert.Equal(t, model.ScreenDashboard, user.HomeScreen)
	assert.Equal(t, money.Currency("NZD"), user.Currency)
	assert.Equal(t, "Pacific/Auckland", user.TimeZone)
}

func TestCreateOrganizationRejectsUnknownCurrencyOrTimeZone(t *testing.T) {
	f := testfixture.New(t)
	user := f.SignUp("Pat")
	inputs := map[string]account.OrganizationInput{"currency": newOrganizationInput("ZZZ", ""), "timeZone": newOrganizationInput("USD", "Mars/Olympus")}
	for expectedPath, input := range inputs {
		_, err := account.CreateOrganization(f.Ctx, f.DB, user.Actor, input)

		testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, expectedPath)
	}
}

func TestCreateOrganizationSucceedsOncePerUser(t *testing.T) {
	f := testfixture.New(t)
	user := f.SignUp("Pat")
	previousCount := f.CountRows("organizations")

	results := testfixture.CallConcurrently(2, func(int) error {
		_, err := account.CreateOrganization(f.Ctx, f.DB, user.Actor, newOrganizationInput("USD", ""))
		return err
	})

	require.ErrorIs(t, errors.Join(results...), account.ErrAlreadyMember)
	assert.Equal(t, previousCount+1, f.CountRows("organizations"))
}
