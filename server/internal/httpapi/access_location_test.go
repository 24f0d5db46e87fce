package httpapi_test

import (
	"net/http"

	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		// Pickers name every location, such as the destination of a transfer.
		"listLocations": {level: levelStaff, otherOrganization: outcomeFiltered, otherLocation: outcomeShared},
		"createLocation": {
			level: levelOwner, otherOrganization: http.StatusNotFound,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"name": "Annex", "type": "office", "copyFromLocationId": s.siteID}}
			},
		},
		"updateLocation": {
			level: levelOwner, otherOrganization: http.StatusNotFound,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.siteID}, body: testfixture.JSON{"name": "Annex", "type": "office"}}
			},
		},
		"setLocationArchived": {
			level: levelOwner, otherOrganization: http.StatusNotFound,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.LocationID}, body: testfixture.JSON{"archived": true}}
			},
		},
	})
}
