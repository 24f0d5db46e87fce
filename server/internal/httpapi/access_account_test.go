package httpapi_test

import (
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"getHealth":    {level: levelPublic},
		"getReadiness": {level: levelPublic},
		"signUp": {
			level: levelPublic,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"email": "pat@example.test", "password": testfixture.Password, "displayName": "Pat"}}
			},
		},
		"signIn": {
			level: levelPublic,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"email": s.caller.Email, "password": testfixture.Password}}
			},
		},
		"signOut": {level: levelUser, otherOrganization: outcomeFiltered},
		"getMe":   {level: levelUser, otherOrganization: outcomeFiltered},
		"createOrganization": {
			level: levelUser, otherOrganization: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{
					"name": "Harbor Clinic", "currency": "USD", "firstLocation": testfixture.JSON{"name": "Main", "type": "office"},
				}, entitledUser: s.SignUp("Pat")}
			},
		},
	})
}
