package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/api"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
)

// accessLevel is the least that a caller must be.
type accessLevel int

const (
	levelPublic accessLevel = iota + 1
	levelUser
	levelStaff
	levelManager
	// levelAdmin is a manager with the permission manageUsers.
	levelAdmin
	levelOwner
)

// accessOutcome is what a caller from elsewhere gets: one of the two constants, or the HTTP status of a refusal.
type accessOutcome int

const (
	// outcomeFiltered is a success that neither shows nor changes the foreign data.
	outcomeFiltered accessOutcome = iota + 1
	// outcomeShared is a success on data that belongs to the whole organization.
	outcomeShared
)

// accessCase states who may call one operation. It is written from the product's rules, not from the authorization table.
type accessCase struct {
	level accessLevel
	// screens is satisfied by any one of its elements. When it is empty, no screen is needed.
	screens []model.Screen
	// additionalScreens are needed by this case's request besides, such as the screens that an invitation grants.
	additionalScreens []model.Screen
	// otherOrganization is the outcome for another organization's owner, or at levelUser for another user.
	otherOrganization accessOutcome
	// otherLocation is the outcome for the caller once assigned to another location. levelOwner has none.
	otherLocation accessOutcome
	// prepare returns a request that succeeds for scene.caller. It runs once for each check, and nil sends no input.
	prepare func(scene *accessScene) accessRequest
}

// accessCases is keyed by operationId. Each access_<feature>_test.go registers its operations.
var accessCases = map[string]accessCase{}

func registerAccessCases(cases map[string]accessCase) {
	maps.Copy(accessCases, cases)
}

func loadRoutes(t *testing.T) map[string]*routers.Route {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	routes := map[string]*routers.Route{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[operation.OperationID] = &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return routes
}

func TestAuthorizationTableEqualsOpenAPIOperations(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(loadRoutes(t))), authorization.ListOperations())
}

func TestOnlyOperationsWithoutSecurityArePublic(t *testing.T) {
	for operationID, route := range loadRoutes(t) {
		security := route.Operation.Security

		assert.Equal(t, security != nil && len(*security) == 0, authorization.IsPublic(operationID), operationID)
	}
}

func TestEveryOperationHasAccessCase(t *testing.T) {
	missing, unknown := lo.Difference(slices.Sorted(maps.Keys(loadRoutes(t))), lo.Keys(accessCases))

	assert.Empty(t, missing, "operations without an access case")
	assert.Empty(t, unknown, "access cases without an operation")
}

func TestAccess(t *testing.T) {
	// Each subtest opens a database, so on many cores they could exceed PostgreSQL's max_connections.
	semaphore := make(chan struct{}, 4)
	for operationID, route := range lo.PickByKeys(loadRoutes(t), lo.Keys(accessCases)) {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			semaphore <- struct{}{}
			t.Cleanup(func() { <-semaphore })
			testCase := accessCases[operationID]
			require.NotZero(t, testCase.level, "the case states no level")
			check := &accessCheck{accessCase: testCase, t: t, route: route, scene: newAccessScene(t, testCase)}

			if testCase.level >= levelUser {
				check.verifyWithoutToken()
				check.verifyOtherOrganization()
			}
			if testCase.level >= levelStaff {
				check.verifyWithoutOrganization()
				check.verifyLowerRoles()
			}
			if testCase.level >= levelStaff && testCase.level != levelOwner {
				check.verifyWithoutScreen()
				check.verifyOtherLocation()
			}
			check.verifyEntitledCaller()
		})
	}
}
