package picker_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/picker"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func listOptions(f *testfixture.Fixture, user *testfixture.User, query picker.Query) []picker.Option {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[picker.Option], error) {
		return picker.ListVariants(f.Ctx, f.DB, user.Actor, query, request)
	})
}

func listNames(f *testfixture.Fixture, query picker.Query) []string {
	f.T.Helper()
	return lo.Map(listOptions(f, f.Owner, query), func(option picker.Option, _ int) string { return option.ProductName })
}

func createStaffWithScreen(f *testfixture.Fixture, screen model.Screen) *testfixture.User {
	f.T.Helper()
	return f.CreateMember("Sam", model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{f.CreateLocation("Northgate")}, Screens: []model.Screen{screen}})
}

func TestPickerListsActiveVariantsByName(t *testing.T) {
	f := testfixture.New(t)
	for _, name := range []string{"Masks", "bibs", "Gloves"} {
		f.CreateItem(testfixture.Item{Name: name})
	}
	f.SetProductArchived(f.CreateItem(testfixture.Item{Name: "Amalgam"}).ProductID, true)

	assert.Equal(t, []string{"bibs", "Gloves", "Masks"}, listNames(f, picker.Query{}))
}

func TestPickerFindsVariantBySKUOrID(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{Name: "Masks", SKU: "MSK-1"})
	gloves := f.CreateItem(testfixture.Item{Name: "Gloves", SKU: "GLV-1"})

	assert.Equal(t, []string{"Masks"}, listNames(f, picker.Query{Search: "msk-1"}))
	assert.Equal(t, []string{"Gloves"}, listNames(f, picker.Query{VariantID: &gloves.VariantID}))
}

func TestPickerShowsQuantityAndLowStateAtOwnLocation(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{OnHand: 2, ReorderThreshold: 5})

	option := listOptions(f, f.Owner, picker.Query{LocationID: &f.LocationID})[0]

	assert.Equal(t, new(2), option.OnHand)
	assert.Equal(t, new(true), option.IsLow)
}

func TestTransfersScreenShowsOnlyQuantityElsewhere(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{OnHand: 2, ReorderThreshold: 5})

	option := listOptions(f, createStaffWithScreen(f, model.ScreenTransfers), picker.Query{LocationID: &f.LocationID})[0]

	assert.Equal(t, new(2), option.OnHand)
	assert.Nil(t, option.IsLow)
}

func TestQuantityElsewhereNeedsTransfersScreen(t *testing.T) {
	f := testfixture.New(t)
	staff := createStaffWithScreen(f, model.ScreenPurchaseOrders)

	_, err := picker.ListVariants(f.Ctx, f.DB, staff.Actor, picker.Query{LocationID: &f.LocationID}, database.PageRequest{})

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestPricesNeedVendorsOrOrdersScreen(t *testing.T) {
	f := testfixture.New(t)
	staff := createStaffWithScreen(f, model.ScreenTransfers)

	_, err := picker.ListVariants(f.Ctx, f.DB, staff.Actor, picker.Query{VendorID: new(uuid.New())}, database.PageRequest{})

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestPickerShowsVendorItemsAndLastPriceFromAnyVendor(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{})
	f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(level, 1, "2.25")), 1)
	vendor, err := vendors.CreateVendor(f.Ctx, f.DB, f.Owner.Actor, vendors.Input{Name: "Midwest"})
	require.NoError(t, err)
	_, err = vendors.CreateItem(f.Ctx, f.DB, f.Owner.Actor, vendor.ID, vendors.ItemInput{VariantID: level.VariantID, Pack: model.Pack{PackSize: 10}})
	require.NoError(t, err)

	option := listOptions(f, f.Owner, picker.Query{VendorID: &vendor.ID})[0]

	require.Len(t, option.VendorItems, 1)
	assert.Equal(t, 10, option.VendorItems[0].PackSize)
	assert.Equal(t, "2.25", option.LastPrice.PackPrice.String())
}

func TestLastPriceComesOnlyFromOwnLocations(t *testing.T) {
	f := testfixture.New(t)
	f.MustReceiveDelivery(f.PlaceOrder(testfixture.BuildOrderLine(f.CreateItem(testfixture.Item{}), 1, "2.25")), 1)
	vendor, err := vendors.CreateVendor(f.Ctx, f.DB, f.Owner.Actor, vendors.Input{Name: "Midwest"})
	require.NoError(t, err)
	grants := model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{f.LocationID}, Screens: []model.Screen{model.ScreenPurchaseOrders}}
	query := picker.Query{VendorID: &vendor.ID}

	assert.NotNil(t, listOptions(f, f.CreateMember("Lee", grants), query)[0].LastPrice)
	assert.Nil(t, listOptions(f, createStaffWithScreen(f, model.ScreenPurchaseOrders), query)[0].LastPrice)
}
