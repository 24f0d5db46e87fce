package httpapi_test

import (
	"bytes"
	"cmp"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

// accessRequest is the input of one call. The operation supplies the method and the path.
type accessRequest struct {
	// pathValues fill the path's parameters in order.
	pathValues []any
	query      url.Values
	body       any
	// formParts, when set, is sent as multipart/form-data in place of body.
	formParts map[string]string
	// entitledUser, when set, replaces scene.caller as the one for whom the request succeeds.
	entitledUser *testfixture.User
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// accessCheck verifies one operation against its case.
type accessCheck struct {
	accessCase
	t     *testing.T
	route *routers.Route
	scene *accessScene
}

// foreignData is what a caller must not see or change: the markers, and every row that refers to id.
type foreignData struct {
	id      uuid.UUID
	markers []string
}

func (c *accessCheck) verifyWithoutToken() {
	c.verifyOutcome("without a token", nil, c.prepareRequest(), http.StatusUnauthorized, c.getOrganizationData())
}

func (c *accessCheck) verifyWithoutOrganization() {
	c.verifyOutcome("without an organization", c.scene.SignUp("Pat"), c.prepareRequest(), http.StatusForbidden, c.getOrganizationData())
}

func (c *accessCheck) verifyOtherOrganization() {
	var outsider *testfixture.User
	if c.level == levelUser {
		outsider = c.scene.SignUp("Pat")
	} else {
		outsider = c.scene.CreateOrganization("USD").Owner
	}
	require.NotEqual(c.t, outcomeShared, c.otherOrganization, "organizations share no data")
	c.verifyOutcome("from another organization", outsider, c.prepareRequest(), c.otherOrganization, c.getOrganizationData())
}

func (c *accessCheck) verifyLowerRoles() {
	for level := levelStaff; level < c.level; level++ {
		grants := c.scene.buildGrants(level, model.AllScreens...)
		c.verifyWithGrants(fmt.Sprintf("as %s with permissions %v", grants.Role, grants.Permissions), grants, http.StatusForbidden)
	}
}

func (c *accessCheck) verifyWithoutScreen() {
	if len(c.screens) > 0 {
		c.verifyWithGrants("without the screen", c.scene.buildGrants(levelAdmin, lo.Without(model.AllScreens, c.screens...)...), http.StatusForbidden)
	}
}

func (c *accessCheck) verifyOtherLocation() {
	grants := c.scene.buildGrants(levelAdmin, model.AllScreens...)
	grants.LocationIDs = model.UUIDArray{c.scene.LocationID}
	c.verifyWithGrants("from another location", grants, c.otherLocation)
}

// verifyEntitledCaller grants one screen at a time, since a granted screen works on its own.
func (c *accessCheck) verifyEntitledCaller() {
	for _, screen := range lo.CoalesceSliceOrEmpty(c.screens, []model.Screen{model.ScreenReports}) {
		request := c.prepareRequest()
		c.scene.setMemberGrants(c.scene.buildGrants(c.level, append([]model.Screen{screen}, c.additionalScreens...)...))
		user := cmp.Or(request.entitledUser, c.scene.caller)
		if c.level == levelPublic {
			user = nil
		}
		c.assertSuccess("entitled with screen "+string(screen), c.sendRequest(user, request))
	}
}

func (c *accessCheck) getOrganizationData() foreignData {
	return foreignData{id: c.scene.Owner.OrgID, markers: []string{organizationMarker, siteMarker, strconv.Itoa(siteOnHand), c.scene.Owner.Email}}
}

func (c *accessCheck) prepareRequest() accessRequest {
	c.scene.setMemberGrants(c.scene.buildGrants(c.level, model.AllScreens...))
	if c.prepare == nil {
		return accessRequest{}
	}
	return c.prepare(c.scene)
}

func (c *accessCheck) verifyWithGrants(label string, grants model.Grants, expected accessOutcome) {
	request := c.prepareRequest()
	c.scene.setMemberGrants(grants)
	siteData := foreignData{id: c.scene.siteID, markers: []string{siteMarker, strconv.Itoa(siteOnHand)}}
	c.verifyOutcome(label, c.scene.member, request, expected, siteData)
}

func (c *accessCheck) verifyOutcome(label string, user *testfixture.User, request accessRequest, expected accessOutcome, foreign foreignData) {
	require.NotZero(c.t, expected, "the case states no outcome %s", label)
	switch expected {
	case outcomeShared:
		c.assertSuccess(label, c.sendRequest(user, request))
	case outcomeFiltered:
		c.verifyFiltered(label, user, request, foreign)
		if c.route.Operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "locationId") != nil {
			request.query = lo.Assign(request.query, url.Values{"locationId": {c.scene.siteID.String()}})
			c.verifyFiltered(label+" with locationId", user, request, foreign)
		}
	default:
		rowsBefore := c.scene.listRows()
		response := c.sendRequest(user, request)
		assert.Equal(c.t, int(expected), response.Code, "%s: %s", label, response.Body)
		c.assertNoLeak(label, response, foreign, rowsBefore)
		c.assertSameRows(label, rowsBefore, c.scene.listRows())
	}
}

func (c *accessCheck) verifyFiltered(label string, user *testfixture.User, request accessRequest, foreign foreignData) {
	rowsBefore := c.scene.listRows()
	response := c.sendRequest(user, request)
	c.assertSuccess(label, response)
	c.assertNoLeak(label, response, foreign, rowsBefore)
	c.assertSameRows(label, filterRowsByReference(rowsBefore, foreign.id), filterRowsByReference(c.scene.listRows(), foreign.id))
	if c.route.Method == http.MethodGet {
		// Equal responses mean an unfiltered count, or a scene without the data that the filter should remove.
		assert.NotEqual(c.t, c.sendRequest(c.scene.Owner, request).Body.String(), response.Body.String(), "%s: the owner gets the same response", label)
	}
}

func (c *accessCheck) assertSuccess(label string, response *httptest.ResponseRecorder) {
	assert.Less(c.t, response.Code, http.StatusMultipleChoices, "%s: %s", label, response.Body)
}

func (c *accessCheck) assertNoLeak(label string, response *httptest.ResponseRecorder, foreign foreignData, rows []storedRow) {
	rowIDs := lo.FilterMap(filterRowsByReference(rows, foreign.id), func(row storedRow, _ int) (string, bool) { return row.ID, row.ID != "" })
	for _, text := range slices.Concat(foreign.markers, rowIDs) {
		assert.NotContains(c.t, response.Body.String(), text, label)
	}
}

func (c *accessCheck) assertSameRows(label string, before, after []storedRow) {
	removed, added := lo.Difference(before, after)
	assert.Empty(c.t, slices.Concat(removed, added), "%s: rows changed", label)
}

// sendRequest serves the request and validates the response against the OpenAPI document.
func (c *accessCheck) sendRequest(user *testfixture.User, input accessRequest) *httptest.ResponseRecorder {
	request := c.buildRequest(user, input)
	response := c.scene.Serve(request)
	err := openapi3filter.ValidateResponse(c.scene.Ctx, &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: c.route},
		Status:                 response.Code, Header: response.Header(), Body: io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(c.t, err, "response %d: %s", response.Code, response.Body)
	return response
}

func (c *accessCheck) buildRequest(user *testfixture.User, input accessRequest) *http.Request {
	path := c.route.Path
	parameters := pathParameterPattern.FindAllString(path, -1)
	require.Len(c.t, input.pathValues, len(parameters), "path values of %s", path)
	for index, parameter := range parameters {
		path = strings.Replace(path, parameter, url.PathEscape(fmt.Sprint(input.pathValues[index])), 1)
	}
	request := c.scene.NewRequest(user, c.route.Method, path+"?"+input.query.Encode(), input.body)
	if input.formParts != nil {
		var form bytes.Buffer
		writer := multipart.NewWriter(&form)
		for name, content := range input.formParts {
			require.NoError(c.t, writer.WriteField(name, content))
		}
		require.NoError(c.t, writer.Close())
		request.Body, request.ContentLength = io.NopCloser(&form), int64(form.Len())
		request.Header.Set("Content-Type", writer.FormDataContentType())
	}
	return request
}
