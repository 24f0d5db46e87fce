package httpapi_test

import (
	"crypto/rand"
	"net/http"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
)

var transferScreens = []model.Screen{model.ScreenTransfers}

func init() {
	registerAccessCases(map[string]accessCase{
		"createTransfer":   buildNewTransferCase(levelStaff),
		"sendTransferNow":  buildNewTransferCase(levelManager),
		"getTransfer":      buildTransferCase(levelStaff, model.TransferCompleted, nil),
		"approveTransfer":  buildTransferCase(levelManager, model.TransferRequested, nil),
		"rejectTransfer":   buildTransferCase(levelManager, model.TransferRequested, testfixture.JSON{"reason": "None to spare"}),
		"dispatchTransfer": buildTransferCase(levelStaff, model.TransferApproved, nil),
		"cancelTransfer":   buildTransferCase(levelStaff, model.TransferApproved, nil),
		"confirmTransfer": {
			level: levelStaff, screens: transferScreens,
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				source := s.CreateItem(testfixture.Item{LocationID: s.CreateLocation(rand.Text()), OnHand: 5})
				detail := s.CreateTransferInStatus(s.colleague, model.TransferInTransit, testfixture.BuildTransferInput(source, s.siteID, 5))
				return accessRequest{pathValues: []any{detail.ID}}
			},
		},
		"listTransfers": {
			level: levelStaff, screens: transferScreens, otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
			prepare: func(s *accessScene) accessRequest {
				createSiteTransfer(s, s.colleague, model.TransferRequested)
				return accessRequest{}
			},
		},
	})
}

func buildNewTransferCase(level accessLevel) accessCase {
	return accessCase{
		level: level, screens: transferScreens, otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
		prepare: func(s *accessScene) accessRequest {
			lines := []testfixture.JSON{{"variantId": s.level.VariantID, "quantity": 5}}
			return accessRequest{body: testfixture.JSON{"fromLocationId": s.siteID, "toLocationId": s.CreateLocation(rand.Text()), "lines": lines}}
		},
	}
}

// buildTransferCase aims body at the member's own transfer in status.
func buildTransferCase(level accessLevel, status model.DocumentStatus, body any) accessCase {
	return accessCase{
		level: level, screens: transferScreens, otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
		prepare: func(s *accessScene) accessRequest {
			return accessRequest{pathValues: []any{createSiteTransfer(s, s.member, status).ID}, body: body}
		},
	}
}

// createSiteTransfer sends from the site to a new location, so that the scene's other location is not involved.
func createSiteTransfer(s *accessScene, requester *testfixture.User, status model.DocumentStatus) *transfer.Detail {
	input := testfixture.BuildTransferInput(s.level, s.CreateLocation(rand.Text()), 5)
	input.Note = siteMarker
	return s.CreateTransferInStatus(requester, status, input)
}
