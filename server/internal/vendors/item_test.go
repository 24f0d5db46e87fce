package vendors_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func TestSecondPriceForSamePackIsRefused(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})

	_, err := vendors.CreateItem(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.vendorID, vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "140")})

	testfixture.RequireRefusedField(t, err, vendors.ErrItemExists, "packSize")
}

func TestCreateItemRefusesVariantOfOtherOrganization(t *testing.T) {
	fixture := newFixture(t)
	foreignID := fixture.CreateOrganization("USD").CreateItem(testfixture.Item{}).VariantID

	_, err := vendors.CreateItem(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.vendorID, vendors.ItemInput{VariantID: foreignID, Pack: newPack(1, "1")})

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestUpdateItemLogsBothPrices(t *testing.T) {
	fixture := newFixture(t)
	item := fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})

	_, err := vendors.UpdateItem(fixture.Ctx, fixture.DB, fixture.Owner.Actor, item.ID, vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "150")})

	require.NoError(t, err)
	entry := fixture.GetLatestActivityEntry(model.EntityVendor)
	assert.Equal(t, model.Fields{"packPrice": "145.00"}, entry.Before)
	assert.Equal(t, model.Fields{"itemName": "Gloves", "packPrice": "150.00"}, entry.After)
}

func TestUpdateItemRefusesOtherVariant(t *testing.T) {
	fixture := newFixture(t)
	item := fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})
	otherID := fixture.CreateItem(testfixture.Item{Name: "Bibs"}).VariantID

	_, err := vendors.UpdateItem(fixture.Ctx, fixture.DB, fixture.Owner.Actor, item.ID, vendors.ItemInput{VariantID: otherID, Pack: item.Pack})

	require.Error(t, err)
	assert.Equal(t, fixture.variantID, fixture.listCatalog("")[0].Variant.ID)
}

func TestDeleteItemLogsItsLastValues(t *testing.T) {
	fixture := newFixture(t)
	item := fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, ItemNumber: "A-1", Pack: newPack(10, "145")})

	require.NoError(t, vendors.DeleteItem(fixture.Ctx, fixture.DB, fixture.Owner.Actor, item.ID))

	assert.Empty(t, fixture.listCatalog(""))
	assert.Equal(t, "A-1", fixture.GetLatestActivityEntry(model.EntityVendor).Before["itemNumber"])
}

func TestListItemsPutsCheapestPerUnitFirst(t *testing.T) {
	fixture := newFixture(t)
	for _, pack := range []model.Pack{newPack(1, "15"), newPack(10, "145"), newPack(5, "80")} {
		fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: pack})
	}

	items, err := vendors.ListItems(fixture.DB.Query(fixture.Ctx), fixture.Owner.Actor, &fixture.vendorID, model.UUIDArray{fixture.variantID})

	require.NoError(t, err)
	assert.Equal(t, []int{10, 1, 5}, lo.Map(items, func(item model.VendorItem, _ int) int { return item.PackSize }))
}
