package httpapi_test

import (
	"crypto/rand"
	"net/http"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	screens := []model.Screen{model.ScreenVendors}
	registerAccessCases(map[string]accessCase{
		"listVendors": {
			level: levelStaff, screens: screens, otherOrganization: outcomeFiltered, otherLocation: outcomeShared,
			prepare: prepareVendorList,
		},
		"listVendorNames": {
			level: levelStaff, screens: []model.Screen{model.ScreenCatalog, model.ScreenVendors, model.ScreenPurchaseOrders},
			otherOrganization: outcomeFiltered, otherLocation: outcomeShared,
			prepare: prepareVendorList,
		},
		"listVariants": {
			level: levelStaff, screens: []model.Screen{model.ScreenCatalog, model.ScreenVendors, model.ScreenPurchaseOrders, model.ScreenTransfers},
			otherOrganization: outcomeFiltered, otherLocation: outcomeShared,
		},
		"getVendor": {
			level: levelStaff, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createMarkedVendor(s)}}
			},
		},
		"listVendorCatalog": {
			level: levelStaff, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				vendorID := createMarkedVendor(s)
				createVendorItem(s, vendorID)
				return accessRequest{pathValues: []any{vendorID}}
			},
		},
		"listVendorOrders": {
			level: levelStaff, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				vendorID := createMarkedVendor(s)
				s.postAs(s.colleague, "/po", testfixture.JSON{
					"vendorId": vendorID, "locationId": s.siteID,
					"lines": []testfixture.JSON{{"variantId": s.level.VariantID, "qtyOrdered": 1, "unitCost": "1"}},
				})
				return accessRequest{pathValues: []any{vendorID}}
			},
		},
		"createVendor": {
			level: levelManager, screens: screens, otherOrganization: outcomeFiltered, otherLocation: outcomeShared,
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"name": rand.Text()}}
			},
		},
		"updateVendor": {
			level: levelManager, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createMarkedVendor(s)}, body: testfixture.JSON{"name": rand.Text()}}
			},
		},
		"setVendorArchived": {
			level: levelManager, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createMarkedVendor(s)}, body: testfixture.JSON{"archived": true}}
			},
		},
		"createVendorItem": {
			level: levelManager, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createMarkedVendor(s)}, body: buildVendorItemBody(s, "145")}
			},
		},
		"updateVendorItem": {
			level: levelManager, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createVendorItem(s, createMarkedVendor(s))}, body: buildVendorItemBody(s, "150")}
			},
		},
		"deleteVendorItem": {
			level: levelManager, screens: screens, otherOrganization: http.StatusNotFound, otherLocation: outcomeShared,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createVendorItem(s, createMarkedVendor(s))}}
			},
		},
	})
}

func createMarkedVendor(s *accessScene) (vendorID string) {
	return s.postAs(s.Owner, "/vendors", testfixture.JSON{"name": organizationMarker + " vendor " + rand.Text()})
}

func prepareVendorList(s *accessScene) accessRequest {
	createMarkedVendor(s)
	return accessRequest{}
}

func buildVendorItemBody(s *accessScene, packPrice string) testfixture.JSON {
	return testfixture.JSON{"variantId": s.level.VariantID, "packSize": 10, "packPrice": packPrice}
}

func createVendorItem(s *accessScene, vendorID string) (itemID string) {
	return s.postAs(s.Owner, "/vendors/"+vendorID+"/items", buildVendorItemBody(s, "145"))
}
