package httpapi_test

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"listCategories": {level: levelStaff, otherOrganization: outcomeFiltered, otherLocation: outcomeShared},
		"createCategory": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"name": uuid.NewString()}}
			},
		},
		"updateCategory": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.categoryID}, body: testfixture.JSON{"name": uuid.NewString()}}
			},
		},
		"setCategoryArchived": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.categoryID}, body: testfixture.JSON{"archived": true}}
			},
		},
		"listProducts": {
			level: levelStaff, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: outcomeFiltered, otherLocation: outcomeShared,
		},
		"getProduct": {
			level: levelStaff, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.level.ProductID}}
			},
		},
		"lookUpVariant": {
			level: levelStaff, screens: []model.Screen{model.ScreenCatalog, model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{query: url.Values{"sku": {s.level.SKU}}}
			},
		},
		"createProduct": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				variant := testfixture.JSON{"sku": uuid.NewString(), "unitCost": "1.00", "stockLevels": []testfixture.JSON{{"locationId": s.siteID}}}
				return accessRequest{body: testfixture.JSON{"name": "Masks", "unit": "box", "variants": []any{variant}}}
			},
		},
		"updateProduct": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				variant := testfixture.JSON{"id": s.level.VariantID, "sku": uuid.NewString(), "unitCost": "1.00"}
				return accessRequest{pathValues: []any{s.level.ProductID}, body: testfixture.JSON{"name": "Masks", "unit": "box", "variants": []any{variant}}}
			},
		},
		"setProductArchived": {
			level: levelManager, screens: []model.Screen{model.ScreenCatalog},
			otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.level.ProductID}, body: testfixture.JSON{"archived": true}}
			},
		},
	})
}
