package httpapi_test

import (
	"net/http"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"createImport": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{formParts: buildSiteUploadParts(s)}
			},
		},
		"previewImport": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteImportRequest,
		},
		"commitImport": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteImportRequest,
		},
	})
}

func buildSiteUploadParts(s *accessScene) map[string]string {
	return map[string]string{"file": "SKU,Name,Quantity\n" + s.level.SKU + ",Gloves,7\n", "locationId": s.siteID.String()}
}

func prepareSiteImportRequest(s *accessScene) accessRequest {
	response := sendUpload(s.Fixture, s.caller, buildSiteUploadParts(s))
	preview := testfixture.DecodeResponse[generated.ImportPreview](s.T, response, http.StatusCreated)
	return accessRequest{pathValues: []any{preview.ID}, body: testfixture.JSON{}}
}
