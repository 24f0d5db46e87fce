package importer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

const (
	priceHeader  = "Vendor,SKU,Vendor item no,Pack size,Pack price\n"
	glovesByCase = priceHeader + "Acme,GLV,A-1,10,145\n"
)

// newPriceFixture has the SKUs GLV and BIB, and no vendor.
func newPriceFixture(t *testing.T) importFixture {
	t.Helper()
	fixture := newFixture(t)
	fixture.importFile("SKU,Name,Cost,Qty\nGLV,Gloves,8.50,12\nBIB,Bibs,0.07,40\n")
	return fixture
}

func (f importFixture) createVendor(name string) uuid.UUID {
	f.T.Helper()
	vendor, err := vendors.CreateVendor(f.Ctx, f.DB, f.Owner.Actor, vendors.Input{Name: name})
	require.NoError(f.T, err)
	return vendor.ID
}

// listPrices formats each vendor item as "vendor SKU [item number] pack size at pack price".
func (f importFixture) listPrices() []string {
	f.T.Helper()
	prices, err := database.FindAll[string](f.DB.Query(f.Ctx).Raw(`
		SELECT format('%s %s [%s] %s at %s', vendors.name, sku, item_number, pack_size, trim_scale(pack_price))
		FROM vendor_items JOIN vendors ON vendors.id = vendor_id JOIN variants ON variants.id = variant_id ORDER BY vendors.name, sku, pack_size`))
	require.NoError(f.T, err)
	return prices
}

func TestPriceListCreatesVendorsAndItems(t *testing.T) {
	fixture := newPriceFixture(t)

	preview := fixture.importFile(glovesByCase + "ACME,glv,A-2,1,15.25\nBolt,BIB,B-7,500,$34.00\n")

	assert.Equal(t, importer.KindPriceList, preview.Kind)
	assert.Equal(t, importer.Summary{RowCount: 3, CreatedCount: 3, NewVendorCount: 2}, preview.Summary)
	assert.Equal(t, []string{"Acme GLV [A-2] 1 at 15.25", "Acme GLV [A-1] 10 at 145", "Bolt BIB [B-7] 500 at 34"}, fixture.listPrices())
}

func TestPriceListPreviewStoresNoVendor(t *testing.T) {
	fixture := newPriceFixture(t)

	fixture.uploadFile(glovesByCase)

	assert.Zero(t, fixture.CountRows("vendors"))
}

func TestPriceListUpdatesStoredItem(t *testing.T) {
	testCases := map[string]struct{ content, expected string }{
		"empty item number is kept":     {priceHeader + "acme,GLV,,10,150\n", "Acme GLV [A-1] 10 at 150"},
		"empty price is kept":           {priceHeader + "Acme,GLV,A-9,10,\nAcme,NONE,,1,1\n", "Acme GLV [A-9] 10 at 145"},
		"only pack needs no pack size":  {"Vendor,SKU,Case price\nAcme,GLV,150\n", "Acme GLV [A-1] 10 at 150"},
		"unit price is for one of pack": {"Vendor,SKU,Pack size,Unit price\nAcme,GLV,10,14.12345\n", "Acme GLV [A-1] 10 at 141.2345"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newPriceFixture(t)
			fixture.importFile(glovesByCase)

			preview, err := fixture.commitUpload(fixture.uploadFile(testCase.content).ID, importer.Options{SkipInvalidRows: new(true)})

			require.NoError(t, err)
			assert.Equal(t, 1, preview.Summary.UpdatedCount)
			assert.Equal(t, []string{testCase.expected}, fixture.listPrices())
		})
	}
}

func TestUnitPriceWithoutPackSizeLeavesCasePrice(t *testing.T) {
	fixture := newPriceFixture(t)
	fixture.importFile(glovesByCase)

	fixture.importFile("Vendor,SKU,Price\nAcme,GLV,15\n")

	assert.Equal(t, []string{"Acme GLV [] 1 at 15", "Acme GLV [A-1] 10 at 145"}, fixture.listPrices())
}

func TestRepeatedPriceListChangesNothing(t *testing.T) {
	fixture := newPriceFixture(t)
	fixture.importFile(glovesByCase)
	entryCount := fixture.CountRows("activity_entries")

	preview := fixture.importFile(glovesByCase)

	assert.Equal(t, importer.Summary{RowCount: 1, UnchangedCount: 1}, preview.Summary)
	assert.Equal(t, entryCount, fixture.CountRows("activity_entries"))
}

func TestPriceListLeavesProductsAndStock(t *testing.T) {
	fixture := newPriceFixture(t)
	expected := fixture.getLevelBySKU("GLV")

	_, err := fixture.commitUpload(fixture.uploadFile("Vendor,SKU,Name,Unit cost,Qty\nAcme,GLV,Renamed,99,5\n").ID, importer.Options{Kind: importer.KindPriceList})

	require.NoError(t, err)
	assert.Equal(t, expected, fixture.getLevelBySKU("GLV"))
	assert.Equal(t, []string{"Acme GLV [] 1 at 99"}, fixture.listPrices())
}

func TestPriceChangeIsLoggedWithBothPrices(t *testing.T) {
	fixture := newPriceFixture(t)
	fixture.importFile(glovesByCase)

	fixture.importFile(priceHeader + "Acme,GLV,A-1,10,150\n")

	entry := fixture.GetLatestActivityEntry(model.EntityVendor)
	assert.Equal(t, "Gloves", entry.After["itemName"])
	assert.Equal(t, "145.00", entry.Before["packPrice"])
	assert.Equal(t, "150.00", entry.After["packPrice"])
}

func TestChosenVendorAppliesToRowsWithoutOne(t *testing.T) {
	fixture := newPriceFixture(t)
	vendorID := fixture.createVendor("Bolt")

	_, err := fixture.commitUpload(fixture.uploadFile(glovesByCase+",BIB,,500,34\n").ID, importer.Options{VendorID: &vendorID})

	require.NoError(t, err)
	assert.Equal(t, []string{"Acme GLV [A-1] 10 at 145", "Bolt BIB [] 500 at 34"}, fixture.listPrices())
}

func TestPriceListWithoutVendorIsBlocked(t *testing.T) {
	fixture := newPriceFixture(t)

	preview := fixture.uploadFile("SKU,Pack size,Pack price\nGLV,10,145\n")

	assert.Equal(t, []string{"Choose the vendor that these prices are from."}, preview.Blockers)
}

func TestPriceListRefusesVendorOfOtherOrganization(t *testing.T) {
	fixture := newPriceFixture(t)
	vendor, err := vendors.CreateVendor(fixture.Ctx, fixture.DB, fixture.CreateOrganization("USD").Owner.Actor, vendors.Input{Name: "Bolt"})
	require.NoError(t, err)

	_, err = fixture.commitUpload(fixture.uploadFile(glovesByCase).ID, importer.Options{VendorID: &vendor.ID})

	testfixture.RequireRefusedField(t, err, apperror.ErrNotFound, "vendorId")
}

func TestPriceListReportsRowsThatCannotBeMatched(t *testing.T) {
	fixture := newPriceFixture(t)
	_, err := vendors.SetVendorArchived(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.createVendor("Closed"), true)
	require.NoError(t, err)

	preview := fixture.uploadFile(glovesByCase + "Acme,GLV,A-1,10,140\nAcme,NONE,,1,1\nClosed,GLV,,1,1\n,GLV,,1,1\nAcme,BIB,,,34\nAcme,BIB,,500,\n")

	assert.Equal(t, []importer.RowError{
		{RowNumber: 2, Column: "SKU", Message: "“GLV” is also on row 3 with the same vendor and pack size. Keep one of the rows."},
		{RowNumber: 3, Column: "SKU", Message: "“GLV” is also on row 2 with the same vendor and pack size. Keep one of the rows."},
		{RowNumber: 4, Column: "SKU", Message: "“NONE” isn't in your catalog. Add the product first."},
		{RowNumber: 5, Column: "Vendor", Message: "Closed is archived. Restore it in Vendors first."},
		{RowNumber: 6, Column: "Vendor", Message: "The vendor is missing."},
		{RowNumber: 7, Column: "Pack size", Message: "The pack size is missing. Use 1 for an item that is bought singly."},
		{RowNumber: 8, Column: "Pack price", Message: "The price is missing."},
	}, preview.Errors)
	assert.Zero(t, preview.Summary.NewVendorCount)
}

func TestEachKindNeedsItsOwnScreen(t *testing.T) {
	testCases := map[string]struct {
		screen   model.Screen
		content  string
		expected error
	}{
		"price list with vendors": {model.ScreenVendors, glovesByCase, nil},
		"price list with catalog": {model.ScreenCatalog, glovesByCase, apperror.ErrForbidden},
		"products with catalog":   {model.ScreenCatalog, validCSV, nil},
		"products with vendors":   {model.ScreenVendors, validCSV, apperror.ErrForbidden},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			manager := fixture.CreateMember("Manager", model.Grants{
				Role: model.RoleManager, LocationIDs: model.UUIDArray{fixture.LocationID}, Screens: []model.Screen{testCase.screen}, HomeScreen: testCase.screen,
			})

			_, err := importer.CreateImport(fixture.Ctx, fixture.DB, manager.Actor, importer.UploadInput{Content: []byte(testCase.content)})

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
