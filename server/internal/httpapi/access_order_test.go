package httpapi_test

import (
	"net/http"
	"path"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
)

var orderScreens = []model.Screen{model.ScreenPurchaseOrders}

func init() {
	registerAccessCases(map[string]accessCase{
		"listPurchaseOrders":     buildOrderListCase(),
		"getOrderSummary":        buildOrderListCase(),
		"getPurchaseOrder":       buildOrderCase(levelStaff, model.OrderPartiallyReceived, ""),
		"createOrderPdfLink":     buildOrderCase(levelStaff, model.OrderSent, ""),
		"copyPurchaseOrder":      buildOrderCase(levelStaff, model.OrderRejected, "copy"),
		"updatePurchaseOrder":    buildOrderCase(levelStaff, model.OrderDraft, "edit"),
		"submitPurchaseOrder":    buildOrderCase(levelStaff, model.OrderDraft, "submit"),
		"approvePurchaseOrder":   buildOrderCase(levelManager, model.OrderSubmitted, "approve"),
		"rejectPurchaseOrder":    buildOrderCase(levelManager, model.OrderSubmitted, "reject"),
		"sendPurchaseOrder":      buildOrderCase(levelStaff, model.OrderApproved, "send"),
		"setOrderExpectedDate":   buildOrderCase(levelStaff, model.OrderSent, "reschedule"),
		"receivePurchaseOrder":   buildOrderCase(levelStaff, model.OrderSent, "receive"),
		"reconcilePurchaseOrder": buildOrderCase(levelAdmin, model.OrderReceived, "reconcile"),
		"cancelPurchaseOrder": {
			level: levelStaff, screens: orderScreens,
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createSiteOrder(s, s.member, model.OrderSubmitted).ID}}
			},
		},
		"createPurchaseOrder": {
			level: levelStaff, screens: orderScreens,
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{body: buildOrderBody("edit", createSiteOrder(s, s.colleague, model.OrderDraft))}
			},
		},
		"addToDraftOrder": {
			level: levelStaff, screens: orderScreens,
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				vendorID := createSiteOrder(s, s.member, model.OrderDraft).VendorID
				return accessRequest{body: testfixture.JSON{"variantId": s.level.VariantID, "locationId": s.siteID, "vendorId": vendorID}}
			},
		},
		"getIncomingStock": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteLevelRequest,
		},
		"downloadFile": {
			level: levelPublic,
			prepare: func(s *accessScene) accessRequest {
				link := createPDFLink(s.Fixture, s.Owner, createSiteOrder(s, s.colleague, model.OrderSent))
				return accessRequest{pathValues: []any{path.Base(link.Path)}}
			},
		},
	})
}

func buildOrderListCase() accessCase {
	return accessCase{
		level: levelStaff, screens: orderScreens, otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		prepare: func(s *accessScene) accessRequest {
			createSiteOrder(s, s.colleague, model.OrderSubmitted)
			return accessRequest{}
		},
	}
}

// buildOrderCase aims the body of action at a colleague's order in status. An empty action sends no body.
func buildOrderCase(level accessLevel, status model.DocumentStatus, action string) accessCase {
	return accessCase{
		level: level, screens: orderScreens, otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
		prepare: func(s *accessScene) accessRequest {
			order := createSiteOrder(s, s.colleague, status)
			return accessRequest{pathValues: []any{order.ID}, body: buildOrderBody(action, order)}
		},
	}
}

func createSiteOrder(s *accessScene, creator *testfixture.User, status model.DocumentStatus) *purchasing.Order {
	return s.CreateOrderInStatus(creator, status, purchasing.OrderInput{
		LocationID: s.siteID, Note: siteMarker, Lines: []purchasing.LineInput{testfixture.BuildOrderLine(s.level, 10, "2.50")},
	})
}

// buildOrderBody returns a valid body for action on order, or nil when it needs none.
func buildOrderBody(action string, order *purchasing.Order) any {
	line := order.Lines[0]
	switch action {
	case "edit":
		lines := []testfixture.JSON{{"variantId": line.VariantID, "qtyOrdered": 3, "unitCost": "1.00"}}
		return testfixture.JSON{"vendorId": order.VendorID, "locationId": order.LocationID, "lines": lines}
	case "reject":
		return testfixture.JSON{"reason": "Over budget"}
	case "reschedule":
		return testfixture.JSON{"expectedDate": "2027-04-01"}
	case "receive":
		return testfixture.JSON{"lines": []testfixture.JSON{{"lineId": line.ID, "quantity": 10}}}
	default:
		return nil
	}
}

func createPDFLink(f *testfixture.Fixture, user *testfixture.User, order *purchasing.Order) generated.CreateOrderPdfLink201JSONResponse {
	response := f.Send(user, http.MethodPost, "/po/"+order.ID.String()+"/pdf-link", nil)
	return testfixture.DecodeResponse[generated.CreateOrderPdfLink201JSONResponse](f.T, response, http.StatusCreated)
}
