package vendors_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func (f vendorFixture) listVendorNames(filter vendors.Filter) []string {
	f.T.Helper()
	details := testfixture.CollectPages(f.T, 1, func(page database.PageRequest) (database.Page[vendors.Detail], error) {
		return vendors.ListVendors(f.Ctx, f.DB, f.Owner.Actor, filter, page)
	})
	return lo.Map(details, func(detail vendors.Detail, _ int) string { return detail.Name })
}

func TestVendorNameIsUniqueIgnoringCase(t *testing.T) {
	fixture := newFixture(t)

	_, err := vendors.CreateVendor(fixture.Ctx, fixture.DB, fixture.Owner.Actor, vendors.Input{Name: " ACME "})

	testfixture.RequireRefusedField(t, err, vendors.ErrNameTaken, "name")
}

func TestUpdateVendorLogsOnlyChangedFields(t *testing.T) {
	fixture := newFixture(t)

	_, err := vendors.UpdateVendor(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.vendorID, vendors.Input{Name: "Acme", AccountNumber: "4471"})

	require.NoError(t, err)
	assert.Equal(t, model.Fields{"accountNumber": "4471"}, fixture.GetLatestActivityEntry(model.EntityVendor).After)
}

func TestArchivedVendorIsListedSeparately(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendor("Bolt")

	_, err := vendors.SetVendorArchived(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.vendorID, true)

	require.NoError(t, err)
	assert.Equal(t, []string{"Bolt"}, fixture.listVendorNames(vendors.Filter{}))
	assert.Equal(t, []string{"Acme"}, fixture.listVendorNames(vendors.Filter{Archived: true}))
}

func TestListVendorsSearchesContactIgnoringAccents(t *testing.T) {
	fixture := newFixture(t)
	_, err := vendors.CreateVendor(fixture.Ctx, fixture.DB, fixture.Owner.Actor, vendors.Input{Name: "Bolt", ContactName: "Renée Roy"})
	require.NoError(t, err)

	assert.Equal(t, []string{"Bolt"}, fixture.listVendorNames(vendors.Filter{Search: "renee"}))
}
