package vendors_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

// vendorFixture has the vendor Acme, and gloves for which it has no price.
type vendorFixture struct {
	*testfixture.Fixture
	vendorID  uuid.UUID
	variantID uuid.UUID
}

func newFixture(t *testing.T) vendorFixture {
	t.Helper()
	t.Parallel()
	fixture := vendorFixture{Fixture: testfixture.New(t)}
	fixture.vendorID = fixture.createVendor("Acme")
	fixture.variantID = fixture.CreateItem(testfixture.Item{Name: "Gloves"}).VariantID
	return fixture
}

func newPack(packSize int, packPrice string) model.Pack {
	return model.Pack{PackSize: packSize, PackPrice: decimal.RequireFromString(packPrice)}
}

func (f vendorFixture) createVendor(name string) uuid.UUID {
	f.T.Helper()
	vendor, err := vendors.CreateVendor(f.Ctx, f.DB, f.Owner.Actor, vendors.Input{Name: name})
	require.NoError(f.T, err)
	return vendor.ID
}

func (f vendorFixture) createVendorItem(input vendors.ItemInput) *model.VendorItem {
	f.T.Helper()
	item, err := vendors.CreateItem(f.Ctx, f.DB, f.Owner.Actor, f.vendorID, input)
	require.NoError(f.T, err)
	return item
}

// listCatalog reads one entry per page, so that every call also crosses page boundaries.
func (f vendorFixture) listCatalog(search string) []vendors.CatalogEntry {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 1, func(page database.PageRequest) (database.Page[vendors.CatalogEntry], error) {
		return vendors.ListCatalog(f.Ctx, f.DB, f.Owner.Actor, f.vendorID, search, page)
	})
}
