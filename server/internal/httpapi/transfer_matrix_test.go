package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestTransferStatusActionRoleMatrix(t *testing.T) {
	type statuses = []model.DocumentStatus
	approvers := []string{"owner", "source manager"}
	rules := []actionRule{
		{"approve", approvers, statuses{"requested"}, "approved"},
		{"reject", approvers, statuses{"requested"}, "rejected"},
		{"dispatch", []string{"owner", "source manager", "source staff"}, statuses{"approved"}, "in_transit"},
		{"confirm", []string{"owner", "destination manager", "destination staff", "requester"}, statuses{"in_transit"}, "completed"},
		{"cancel", []string{"owner", "source manager", "destination manager", "requester"}, statuses{"requested", "approved"}, "cancelled"},
	}
	for _, status := range (statuses{"requested", "approved", "rejected", "in_transit", "completed", "cancelled"}) {
		t.Run(string(status), func(t *testing.T) {
			scene := newAccessScene(t, accessCase{})
			destinationID := scene.CreateLocation("Northgate")
			requester := scene.CreateStaff(destinationID)
			createDocument := func() matrixDocument {
				detail := scene.CreateTransferInStatus(requester, status, testfixture.BuildTransferInput(scene.level, destinationID, 5))
				return buildMatrixTransfer(scene, "/transfers/"+detail.ID.String())
			}
			for role, user := range map[string]*testfixture.User{
				"owner":               scene.Owner,
				"source manager":      scene.CreateManager(scene.siteID),
				"source staff":        scene.member,
				"destination manager": scene.CreateManager(destinationID),
				"destination staff":   scene.CreateStaff(destinationID),
				"requester":           requester,
				"outsider":            scene.CreateManager(scene.LocationID),
			} {
				matrixCell{
					scene: scene, role: role, user: user, status: status, isOutsider: role == "outsider", createDocument: createDocument,
				}.verifyActions(t, rules)
			}
		})
	}
}

func buildMatrixTransfer(scene *accessScene, path string) matrixDocument {
	return matrixDocument{path: path, sendAction: func(user *testfixture.User, action string) *httptest.ResponseRecorder {
		body := testfixture.JSON{}
		if action == "reject" {
			body["reason"] = "None to spare"
		}
		return scene.Send(user, http.MethodPost, path+"/"+action, body)
	}}
}
