package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"updateOrganization": {
			level: levelOwner, otherOrganization: outcomeFiltered,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"name": "Harbor Clinic"}}
			},
		},
		"getGrantOptions": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"listMembers": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"getMember": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.colleague.MemberID}}
			},
		},
		"updateMember": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.colleague.MemberID}, body: testfixture.JSON{"active": false}}
			},
		},
		"listInvitations": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				inviteToSite(s)
				return accessRequest{}
			},
		},
		"createInvitation": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers}, additionalScreens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: buildSiteInvitation(s, "pat@example.test")}
			},
		},
		"resendInvitation": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers}, additionalScreens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteInvitationRequest,
		},
		"revokeInvitation": {
			level: levelAdmin, screens: []model.Screen{model.ScreenUsers},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteInvitationRequest,
		},
		"acceptInvitation": {
			level: levelUser, otherOrganization: http.StatusUnprocessableEntity,
			prepare: func(s *accessScene) accessRequest {
				invitee := s.SignUp("Pat")
				response := s.Send(s.Owner, http.MethodPost, "/invitations", buildSiteInvitation(s, invitee.Email))
				issued := testfixture.DecodeResponse[struct{ Code string }](s.T, response, http.StatusCreated)
				return accessRequest{body: testfixture.JSON{"code": issued.Code}, entitledUser: invitee}
			},
		},
	})
}

func buildSiteInvitation(s *accessScene, email string) testfixture.JSON {
	return testfixture.JSON{"email": email, "role": "staff", "locationIds": []any{s.siteID}, "screens": []any{"inventory"}, "homeScreen": "inventory"}
}

// inviteToSite returns the id of a new invitation.
func inviteToSite(s *accessScene) string {
	return s.postAs(s.Owner, "/invitations", buildSiteInvitation(s, uuid.NewString()+"@example.test"))
}

func prepareSiteInvitationRequest(s *accessScene) accessRequest {
	return accessRequest{pathValues: []any{inviteToSite(s)}}
}
