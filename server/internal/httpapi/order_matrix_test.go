package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

// actionRule states who may take an action and from which statuses. It is written from the product's rules.
type actionRule struct {
	action string
	roles  []string
	from   []model.DocumentStatus
	// to is the status in the response. It is empty when the status stays.
	to model.DocumentStatus
}

// matrixDocument is an order or a transfer under test.
type matrixDocument struct {
	path       string
	sendAction func(user *testfixture.User, action string) *httptest.ResponseRecorder
}

// documentState holds the fields that orders and transfers share.
type documentState struct {
	Status         model.DocumentStatus
	AllowedActions []string
}

// matrixCell is one role and one status, in which every action is tried.
type matrixCell struct {
	scene  *accessScene
	role   string
	user   *testfixture.User
	status model.DocumentStatus
	// isOutsider is true for a role at none of the document's locations.
	isOutsider     bool
	createDocument func() matrixDocument
}

func (c matrixCell) verifyActions(t *testing.T, rules []actionRule) {
	document, expectedActions := c.createDocument(), []string{}
	rowsBefore := c.scene.listRows()
	for _, rule := range rules {
		label := fmt.Sprintf("%s by %s", rule.action, c.role)
		switch {
		case !slices.Contains(rule.roles, c.role):
			refusal := testfixture.DecodeResponse[generated.Error](t, document.sendAction(c.user, rule.action), http.StatusForbidden)
			assert.NotEmpty(t, refusal.Message, label)
		case !slices.Contains(rule.from, c.status):
			refusal := testfixture.DecodeResponse[generated.Error](t, document.sendAction(c.user, rule.action), http.StatusConflict)
			assert.Regexp(t, `^(PO|TR)-\d{6} is (already [a-z ]+|[a-z ]+, so it can't be [a-z]+)\.$`, refusal.Message, label)
		default:
			expectedActions = append(expectedActions, rule.action)
		}
	}
	require.True(t, slices.Equal(rowsBefore, c.scene.listRows()), "a refused action by %s changed the database", c.role)

	response := c.scene.Send(c.user, http.MethodGet, document.path, nil)
	if c.isOutsider {
		assert.Equal(t, http.StatusForbidden, response.Code)
		return
	}
	assert.ElementsMatch(t, expectedActions, testfixture.DecodeResponse[documentState](t, response, http.StatusOK).AllowedActions, c.role)
	for _, rule := range rules {
		if slices.Contains(expectedActions, rule.action) {
			c.verifyAllowedAction(t, rule)
		}
	}
}

func (c matrixCell) verifyAllowedAction(t *testing.T, rule actionRule) {
	expectedStatus := c.status
	if rule.to != "" {
		expectedStatus = rule.to
	}
	response := c.createDocument().sendAction(c.user, rule.action)
	require.Less(t, response.Code, http.StatusMultipleChoices, "%s by %s: %s", rule.action, c.role, response.Body)
	assert.Equal(t, expectedStatus, testfixture.DecodeResponse[documentState](t, response, response.Code).Status, "%s by %s", rule.action, c.role)
}

func TestOrderStatusActionRoleMatrix(t *testing.T) {
	type statuses = []model.DocumentStatus
	allStatuses := statuses{"draft", "submitted", "approved", "rejected", "sent", "partially_received", "received", "reconciled", "cancelled"}
	// The two creators, and the owner, act on their own orders. Everyone else acts on a colleague's.
	everyone := []string{"owner", "admin", "manager", "staff", "creating admin", "creating staff"}
	approvers := []string{"owner", "admin", "manager"}
	rules := []actionRule{
		{"edit", everyone, statuses{"draft"}, ""},
		{"submit", everyone, statuses{"draft"}, "submitted"},
		{"approve", approvers, statuses{"submitted"}, "approved"},
		{"reject", approvers, statuses{"submitted"}, "rejected"},
		{"send", everyone, statuses{"approved"}, "sent"},
		{"cancel", append([]string{"creating admin", "creating staff"}, approvers...), statuses{"draft", "submitted", "approved"}, "cancelled"},
		{"reschedule", everyone, statuses{"submitted", "approved", "sent", "partially_received"}, ""},
		{"receive", everyone, statuses{"sent", "partially_received"}, "received"},
		{"reconcile", []string{"owner", "admin", "creating admin"}, statuses{"sent", "partially_received", "received"}, "reconciled"},
		{"copy", everyone, allStatuses, "draft"},
	}
	for _, status := range allStatuses {
		t.Run(string(status), func(t *testing.T) {
			scene := newAccessScene(t, accessCase{})
			admin := scene.CreateManager(scene.siteID)
			for role, member := range map[string]struct{ user, creator *testfixture.User }{
				"owner":          {scene.Owner, scene.Owner},
				"admin":          {admin, scene.colleague},
				"manager":        {scene.CreateMember("Mo", scene.buildGrants(levelManager, model.AllScreens...)), scene.colleague},
				"staff":          {scene.member, scene.colleague},
				"creating admin": {admin, admin},
				"creating staff": {scene.member, scene.member},
				"outsider":       {scene.CreateManager(scene.LocationID), scene.colleague},
			} {
				matrixCell{
					scene: scene, role: role, user: member.user, status: status, isOutsider: role == "outsider",
					createDocument: func() matrixDocument { return createMatrixOrder(scene, member.creator, status) },
				}.verifyActions(t, rules)
			}
		})
	}
}

func createMatrixOrder(scene *accessScene, creator *testfixture.User, status model.DocumentStatus) matrixDocument {
	order := createSiteOrder(scene, creator, status)
	path := "/po/" + order.ID.String()
	return matrixDocument{path: path, sendAction: func(user *testfixture.User, action string) *httptest.ResponseRecorder {
		body := buildOrderBody(action, order)
		switch action {
		case "edit":
			return scene.Send(user, http.MethodPut, path, body)
		case "reschedule":
			return scene.Send(user, http.MethodPut, path+"/expected-date", body)
		default:
			return scene.Send(user, http.MethodPost, path+"/"+action, body)
		}
	}}
}
