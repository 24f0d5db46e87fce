package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/testfixture"
)

func newInvitationBody(f *testfixture.Fixture, email string) testfixture.JSON {
	return testfixture.JSON{
		"email": email, "role": "staff", "locationIds": []uuid.UUID{f.LocationID}, "screens": []string{"inventory"}, "homeScreen": "inventory",
	}
}

func TestInviteeReachesOnlyGrantedScreens(t *testing.T) {
	f := testfixture.New(t)
	invitee := f.SignUp("Ida Invitee")
	response := f.Send(f.Owner, http.MethodPost, "/invitations", newInvitationBody(f, invitee.Email))
	issued := testfixture.DecodeResponse[generated.IssuedInvitation](t, response, http.StatusCreated)

	response = f.Send(invitee, http.MethodPost, "/invitations/accept", testfixture.JSON{"code": strings.ToLower(issued.Code)})

	require.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, http.StatusOK, f.Send(invitee, http.MethodGet, "/stock", nil).Code)
	assert.Equal(t, http.StatusForbidden, f.Send(invitee, http.MethodGet, "/dashboard", nil).Code)
}

func TestRepeatedInvitationRequestReturnsSameCodeAndMailsOnce(t *testing.T) {
	f := testfixture.New(t)
	body := newInvitationBody(f, "invitee@example.test")

	first := serveWithFixedKey(f, f.NewRequest(f.Owner, http.MethodPost, "/invitations", body))
	second := serveWithFixedKey(f, f.NewRequest(f.Owner, http.MethodPost, "/invitations", body))

	require.Equal(t, http.StatusCreated, second.Code)
	assert.JSONEq(t, first.Body.String(), second.Body.String())
	assert.Len(t, f.DB.CommittedDeliveries(), 1)
}

func TestEmptyPermissionsSwitchManageUsersOff(t *testing.T) {
	f := testfixture.New(t)
	manager := f.CreateManager(f.LocationID)

	response := f.Send(f.Owner, http.MethodPatch, "/members/"+manager.MemberID.String(), testfixture.JSON{"permissions": []string{}})

	require.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, http.StatusForbidden, f.Send(manager, http.MethodGet, "/members", nil).Code)
}

func TestGuessesAreLimitedDespiteIdempotencyRollback(t *testing.T) {
	f := testfixture.New(t)

	for _, guess := range []struct {
		method, path string
		body         testfixture.JSON
	}{
		{http.MethodPost, "/invitations/accept", testfixture.JSON{"code": "0000-0000-0000"}},
		{http.MethodPut, "/me/password", testfixture.JSON{"currentPassword": "incorrect", "newPassword": "a different password"}},
		{http.MethodPost, "/me/delete", testfixture.JSON{"password": "incorrect"}},
	} {
		user := f.SignUp("Una User")
		sendGuess := func() int { return serveWithFixedKey(f, f.NewRequest(user, guess.method, guess.path, guess.body)).Code }
		for range 10 {
			require.Equal(t, http.StatusUnprocessableEntity, sendGuess(), guess.path)
		}

		assert.Equal(t, http.StatusTooManyRequests, sendGuess(), guess.path)
	}
}
