package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/testfixture"
)

const importedCSV = "SKU,Name,Cost,Qty\nA,Bibs,0.068,40\n"

func sendUpload(fixture *testfixture.Fixture, user *testfixture.User, parts map[string]string) *httptest.ResponseRecorder {
	fixture.T.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, content := range parts {
		require.NoError(fixture.T, writer.WriteField(name, content))
	}
	require.NoError(fixture.T, writer.Close())
	request := httptest.NewRequestWithContext(fixture.Ctx, http.MethodPost, "/imports", &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	request.Header.Set("Authorization", "Bearer "+user.Token)
	return fixture.Serve(request)
}

// uploadImport returns the path of the new import.
func uploadImport(fixture *testfixture.Fixture, content string) string {
	fixture.T.Helper()
	response := sendUpload(fixture, fixture.Owner, map[string]string{"file": content})
	return "/imports/" + testfixture.DecodeResponse[generated.ImportPreview](fixture.T, response, http.StatusCreated).ID.String()
}

func TestImportCommitsWithoutBody(t *testing.T) {
	fixture := testfixture.New(t)

	response := fixture.Send(fixture.Owner, http.MethodPost, uploadImport(fixture, importedCSV)+"/commit", nil)

	preview := testfixture.DecodeResponse[generated.ImportPreview](t, response, http.StatusOK)
	assert.True(t, preview.IsCommitted)
	assert.Equal(t, []generated.ImportRow{{
		RowNumber: 2, Effect: "create", Sku: "A", ProductName: "Bibs", UnitCost: new("0.068"), Quantity: new(40),
	}}, preview.Rows)
}

func TestImportCommitUsesOptionsOfLastPreview(t *testing.T) {
	fixture := testfixture.New(t)
	path := uploadImport(fixture, "SKU,Name,Bestand\nA,Bibs,40\n")
	fixture.Send(fixture.Owner, http.MethodPost, path+"/preview", testfixture.JSON{"columns": []testfixture.JSON{{"index": 2, "field": "quantity"}}})

	response := fixture.Send(fixture.Owner, http.MethodPost, path+"/commit", testfixture.JSON{})

	assert.Equal(t, 40, testfixture.DecodeResponse[generated.ImportPreview](t, response, http.StatusOK).Summary.TotalQuantity)
}

func TestImportSecondCommitGivesConflict(t *testing.T) {
	fixture := testfixture.New(t)
	path := uploadImport(fixture, importedCSV) + "/commit"
	fixture.Send(fixture.Owner, http.MethodPost, path, nil)

	assert.Equal(t, http.StatusConflict, fixture.Send(fixture.Owner, http.MethodPost, path, nil).Code)
}

func TestImportUploadRefusals(t *testing.T) {
	fixture := testfixture.New(t)
	otherLocationID := fixture.CreateLocation("Riverside").String()
	testCases := map[string]struct {
		user           *testfixture.User
		parts          map[string]string
		expectedStatus int
	}{
		"no file":            {fixture.Owner, map[string]string{"locationId": otherLocationID}, http.StatusUnprocessableEntity},
		"empty file":         {fixture.Owner, map[string]string{"file": ""}, http.StatusUnprocessableEntity},
		"oversized file":     {fixture.Owner, map[string]string{"file": strings.Repeat("a", 20<<20+1)}, http.StatusRequestEntityTooLarge},
		"malformed location": {fixture.Owner, map[string]string{"file": importedCSV, "locationId": "x"}, http.StatusUnprocessableEntity},
		"staff":              {fixture.CreateStaff(fixture.LocationID), map[string]string{"file": importedCSV}, http.StatusForbidden},
		"unassigned location": {
			fixture.CreateManager(fixture.LocationID), map[string]string{"file": importedCSV, "locationId": otherLocationID}, http.StatusForbidden,
		},
		"location of another organization": {
			fixture.CreateOrganization("USD").Owner, map[string]string{"file": importedCSV, "locationId": otherLocationID}, http.StatusNotFound,
		},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expectedStatus, sendUpload(fixture, testCase.user, testCase.parts).Code, name)
	}
	assert.Zero(t, fixture.CountRows("imports"))
}

func TestImportReadsPriceListOfChosenVendor(t *testing.T) {
	fixture := testfixture.New(t)
	fixture.CreateItem(testfixture.Item{SKU: "GLV"})
	vendor := testfixture.DecodeResponse[generated.Vendor](t, fixture.Send(fixture.Owner, http.MethodPost, "/vendors", testfixture.JSON{"name": "Acme"}), http.StatusCreated)

	response := sendUpload(fixture, fixture.Owner, map[string]string{"file": "SKU,Pack,Price\nGLV,10,145\n", "kind": "price_list", "vendorId": vendor.ID.String()})

	preview := testfixture.DecodeResponse[generated.ImportPreview](t, response, http.StatusCreated)
	assert.Equal(t, &generated.ImportPrice{VendorName: "Acme", PackSize: 10, PackPrice: "145.00", UnitCost: "14.50"}, preview.Rows[0].Price)
}
