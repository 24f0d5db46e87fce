package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/testfixture"
)

func newRawRequest(f *testfixture.Fixture, path, body string) *http.Request {
	request := f.NewRequest(f.Owner, http.MethodPost, path, nil)
	request.Body, request.ContentLength = io.NopCloser(strings.NewReader(body)), int64(len(body))
	return request
}

func formatProductBody(name, unitCost string) string {
	return fmt.Sprintf(`{"name": %s, "unit": "box", "variants": [{"sku": "G1", "unitCost": %s}]}`, name, unitCost)
}

type fieldErrorResponse struct {
	Details struct{ Fields map[string]string }
}

func TestInvalidBodyFieldGives422WithItsPath(t *testing.T) {
	f := testfixture.New(t)
	testCases := map[string]struct{ body, expectedPath string }{
		"missing field":         {`{"name": "Gloves", "variants": [{"sku": "G1", "unitCost": "1"}]}`, "unit"},
		"no variants":           {`{"name": "Gloves", "unit": "box", "variants": []}`, "variants"},
		"null name":             {formatProductBody(`null`, `"1"`), "name"},
		"blank name":            {formatProductBody(`"  "`, `"1"`), "name"},
		"no-break space name":   {formatProductBody(`"\u00a0"`, `"1"`), "name"},
		"long name":             {formatProductBody(strconv.Quote(strings.Repeat("n", 201)), `"1"`), "name"},
		"floating-point cost":   {formatProductBody(`"Gloves"`, `1.5`), "variants.0.unitCost"},
		"negative cost":         {formatProductBody(`"Gloves"`, `"-1"`), "variants.0.unitCost"},
		"five decimal places":   {formatProductBody(`"Gloves"`, `"0.00001"`), "variants.0.unitCost"},
		"cost with an exponent": {formatProductBody(`"Gloves"`, `"1e9"`), "variants.0.unitCost"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := f.Serve(newRawRequest(f, "/products", testCase.body))

			refusal := testfixture.DecodeResponse[fieldErrorResponse](t, response, http.StatusUnprocessableEntity)
			assert.Contains(t, refusal.Details.Fields, testCase.expectedPath)
		})
	}
}

// encoding/json matches keys ignoring case and merges repeated ones. Schema validation does neither.
func TestHandlerReceivesOnlyValidatedValues(t *testing.T) {
	f := testfixture.New(t)
	bodies := map[string]string{
		"key in another case": `{"name": "Gloves", "unit": "box", "variants": [{"sku": "G1", "unitCost": "1", "Name": "%s"}]}`,
		"repeated key":        `{"name": "Gloves", "unit": "box", "variants": [{"name": "%s"}], "variants": [{"sku": "G2", "unitCost": "1"}]}`,
	}
	tooLongName := strings.Repeat("n", 201)
	for name, format := range bodies {
		response := f.Serve(newRawRequest(f, "/products", fmt.Sprintf(format, tooLongName)))

		assert.Less(t, response.Code, http.StatusInternalServerError, name)
		assert.NotContains(t, response.Body.String(), tooLongName, name)
	}
}

func TestMalformedBodyGives400(t *testing.T) {
	f := testfixture.New(t)
	for name, body := range map[string]string{"empty": "", "truncated": `{"name":`, "array": "[]", "deep nesting": strings.Repeat("[", 100_000)} {
		assert.Equal(t, http.StatusBadRequest, f.Serve(newRawRequest(f, "/products", body)).Code, name)
	}
}

func TestInvalidParameterIsRefused(t *testing.T) {
	f := testfixture.New(t)
	expectedStatuses := map[string]int{
		"/stock?limit=0":            http.StatusUnprocessableEntity,
		"/stock?limit=201":          http.StatusUnprocessableEntity,
		"/stock?locationId=north":   http.StatusUnprocessableEntity,
		"/stock?search=a%00":        http.StatusUnprocessableEntity,
		"/variants/lookup?sku=a%00": http.StatusUnprocessableEntity,
		"/alerts?state=open":        http.StatusUnprocessableEntity,
		"/activity?from=yesterday":  http.StatusUnprocessableEntity,
		"/activity?from=2027-02-30": http.StatusUnprocessableEntity,
		"/stock?cursor=abc":         http.StatusBadRequest,
		"/stock/abc":                http.StatusNotFound,
		"/products/abc":             http.StatusNotFound,
		"/unknown":                  http.StatusNotFound,
	}
	for path, expectedStatus := range expectedStatuses {
		t.Run(path, func(t *testing.T) {
			refusal := testfixture.DecodeResponse[generated.Error](t, f.Send(f.Owner, http.MethodGet, path, nil), expectedStatus)

			assert.NotEmpty(t, refusal.Message)
		})
	}
}

func TestNULByteInBodyGives422AndStoresNothing(t *testing.T) {
	f := testfixture.New(t)

	response := f.Serve(newRawRequest(f, "/products", formatProductBody(`"Glo\u0000ves"`, `"1"`)))

	assert.Equal(t, http.StatusUnprocessableEntity, response.Code)
	assert.Zero(t, f.CountRows("products"))
}

func TestBodyAboveLimitGives413(t *testing.T) {
	f := testfixture.New(t)
	for path, byteCount := range map[string]int{"/auth/sign-in": 1<<20 + 1, "/products": 1<<20 + 1, "/imports": 22 << 20} {
		body := strings.Repeat(" ", byteCount)
		chunked := newRawRequest(f, path, body)
		chunked.ContentLength = -1

		assert.Equal(t, http.StatusRequestEntityTooLarge, f.Serve(newRawRequest(f, path, body)).Code, path)
		assert.Equal(t, http.StatusRequestEntityTooLarge, f.Serve(chunked).Code, "%s without Content-Length", path)
	}
}
