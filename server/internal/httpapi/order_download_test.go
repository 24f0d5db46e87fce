package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
)

// newLinkScene returns the path of a PDF link that the scene's member asked for.
func newLinkScene(t *testing.T) (scene *accessScene, path string) {
	scene = newAccessScene(t, accessCase{})
	return scene, createPDFLink(scene.Fixture, scene.member, createSiteOrder(scene, scene.colleague, model.OrderSent)).Path
}

func TestLinkServesPDFWithoutBearerToken(t *testing.T) {
	scene, path := newLinkScene(t)

	response := scene.Send(nil, http.MethodGet, path, nil)

	require.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, "application/pdf", response.Header().Get("Content-Type"))
	assert.Equal(t, "inline; filename=PO-000001.pdf", response.Header().Get("Content-Disposition"))
	assert.Equal(t, "no-store", response.Header().Get("Cache-Control"))
	assert.True(t, strings.HasPrefix(response.Body.String(), "%PDF-"))
}

func TestLinkExpiresAfterFiveMinutes(t *testing.T) {
	scene, path := newLinkScene(t)

	scene.Clock.Advance(5 * time.Minute)

	response := scene.Send(nil, http.MethodGet, path, nil)
	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.Contains(t, response.Body.String(), "This link has expired")
}

func TestLinkEndsAtSignOut(t *testing.T) {
	scene, path := newLinkScene(t)

	require.Equal(t, http.StatusNoContent, scene.Send(scene.member, http.MethodPost, "/auth/sign-out", nil).Code)

	assert.Equal(t, http.StatusUnauthorized, scene.Send(nil, http.MethodGet, path, nil).Code)
}

func TestLinkEndsAtDeactivation(t *testing.T) {
	scene, path := newLinkScene(t)

	response := scene.Send(scene.Owner, http.MethodPatch, "/members/"+scene.member.MemberID.String(), map[string]bool{"active": false})

	require.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, http.StatusUnauthorized, scene.Send(nil, http.MethodGet, path, nil).Code)
}

func TestLinkEndsWhenScreenIsWithdrawn(t *testing.T) {
	scene, path := newLinkScene(t)

	scene.setMemberGrants(scene.buildGrants(levelStaff, model.ScreenInventory))

	assert.Equal(t, http.StatusForbidden, scene.Send(nil, http.MethodGet, path, nil).Code)
}

func TestLinkEndsWhenLocationIsWithdrawn(t *testing.T) {
	scene, path := newLinkScene(t)
	grants := scene.buildGrants(levelStaff, model.AllScreens...)
	grants.LocationIDs = model.UUIDArray{scene.LocationID}

	scene.setMemberGrants(grants)

	assert.Equal(t, http.StatusForbidden, scene.Send(nil, http.MethodGet, path, nil).Code)
}
