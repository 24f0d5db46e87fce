package httpapi_test

import (
	"regexp"

	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"requestPasswordReset": {
			level: levelPublic,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"email": s.caller.Email}}
			},
		},
		"resetPassword": {
			level: levelPublic,
			prepare: func(s *accessScene) accessRequest {
				require.NoError(s.T, s.App.Accounts.RequestPasswordReset(s.Ctx, s.caller.Email, "client"))
				code := regexp.MustCompile(`\b[0-9A-Z]{4}-[0-9A-Z]{4}\b`).FindString(s.DeliverMail()[0].Text)
				return accessRequest{body: testfixture.JSON{"email": s.caller.Email, "code": code, "newPassword": "another password"}}
			},
		},
		"leaveOrganization": {
			level: levelPublic,
			prepare: func(s *accessScene) accessRequest {
				require.NoError(s.T, s.DB.Query(s.Ctx).Model(&model.Member{ID: s.colleague.MemberID}).Update("active", false).Error)
				return accessRequest{body: testfixture.JSON{"email": s.colleague.Email, "password": testfixture.Password}}
			},
		},
		"signOutEverywhere": {level: levelUser, otherOrganization: outcomeFiltered},
		"updateProfile": {
			level: levelUser, otherOrganization: outcomeFiltered,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"displayName": "Robin"}}
			},
		},
		"changePassword": {
			level: levelUser, otherOrganization: outcomeFiltered,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"currentPassword": testfixture.Password, "newPassword": "another password"}}
			},
		},
		"deleteAccount": {
			level: levelUser, otherOrganization: outcomeFiltered,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"password": testfixture.Password}}
			},
		},
	})
}
