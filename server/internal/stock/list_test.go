package stock_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

// listLevels returns every matching level. The small page size exercises the cursor.
func listLevels(f *testfixture.Fixture, user *testfixture.User, filter stock.Filter) []model.StockLevelDetail {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[model.StockLevelDetail], error) {
		return stock.ListLevels(f.Ctx, f.DB, user.Actor, filter, request)
	})
}

func listProductNames(f *testfixture.Fixture, filter stock.Filter) []string {
	f.T.Helper()
	return lo.Map(listLevels(f, f.Owner, filter), func(level model.StockLevelDetail, _ int) string { return level.ProductName })
}

func TestListLevelsSortsNamesNaturally(t *testing.T) {
	f := testfixture.New(t)
	for _, name := range []string{"Gloves XL", "bur 10", "Émery discs", "Gloves", "Bur 9"} {
		f.CreateItem(testfixture.Item{Name: name})
	}

	assert.Equal(t, []string{"Bur 9", "bur 10", "Émery discs", "Gloves", "Gloves XL"}, listProductNames(f, stock.Filter{}))
}

func TestListLevelsPaginatesEqualNamesWithoutGapsOrRepeats(t *testing.T) {
	f := testfixture.New(t)
	north, west := f.CreateLocation("North"), f.CreateLocation("West")
	var expectedKeys []model.StockLevelKey
	for range 3 {
		level := f.CreateItem(testfixture.Item{Name: "Gloves"})
		expectedKeys = append(expectedKeys, level.StockLevelKey, f.StockAtLocation(level, north, 1), f.StockAtLocation(level, west, 1))
	}

	levels := listLevels(f, f.Owner, stock.Filter{})

	assert.Equal(t, expectedKeys, lo.Map(levels, func(level model.StockLevelDetail, _ int) model.StockLevelKey { return level.StockLevelKey }))
}

func TestListLevelsSearchesNameAndSKU(t *testing.T) {
	f := testfixture.New(t)
	for name, sku := range map[string]string{"Handschuhe Größe M": "GLV-1", "Crème": "C_2", "Ethanol 70%": `E\3`, "O'Brien pliers": "P4"} {
		f.CreateItem(testfixture.Item{Name: name, SKU: sku})
	}
	expectedNames := map[string][]string{
		"GROSSE":             {"Handschuhe Größe M"},
		"größe,  handschuhe": {"Handschuhe Größe M"},
		"glv-1":              {"Handschuhe Größe M"},
		"creme":              {"Crème"},
		"cre\u0300me":        {"Crème"},
		"%":                  {"Ethanol 70%"},
		"_":                  {"Crème"},
		`\`:                  {"Ethanol 70%"},
		"o'brien":            {"O'Brien pliers"},
		"?":                  {},
		"creme ethanol":      {},
	}
	for search, expected := range expectedNames {
		assert.Equal(t, expected, listProductNames(f, stock.Filter{Search: search}), "search %q", search)
	}
}

func TestListLevelsFiltersByStockStatus(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{Name: "Above threshold", OnHand: 6, ReorderThreshold: 5})
	f.CreateItem(testfixture.Item{Name: "At threshold", OnHand: 5, ReorderThreshold: 5})
	f.CreateItem(testfixture.Item{Name: "Empty", ReorderThreshold: 5})
	f.CreateItem(testfixture.Item{Name: "No threshold"})

	assert.Equal(t, []string{"At threshold", "Empty"}, listProductNames(f, stock.Filter{LowStock: true}))
	assert.Equal(t, []string{"Empty"}, listProductNames(f, stock.Filter{OutOfStock: true}))
}

func TestListLevelsFiltersByCategory(t *testing.T) {
	f := testfixture.New(t)
	categoryID := f.CreateCategory("Protection")
	f.CreateItem(testfixture.Item{Name: "Gauze"})
	_, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, catalog.ProductInput{
		Name: "Masks", Unit: "box", CategoryID: &categoryID, Variants: []catalog.VariantInput{{SKU: "M1"}},
	})
	require.NoError(t, err)

	assert.Equal(t, []string{"Masks"}, listProductNames(f, stock.Filter{CategoryID: &categoryID}))
}

func TestListLevelsFiltersByLocation(t *testing.T) {
	f := testfixture.New(t)
	north := f.CreateLocation("North")
	f.CreateItem(testfixture.Item{Name: "Gauze"})
	f.CreateItem(testfixture.Item{Name: "Masks", LocationID: north})

	assert.Equal(t, []string{"Masks"}, listProductNames(f, stock.Filter{LocationID: &north}))
}

func TestListLevelsKeepsArchivedProductUntilLastUnitIsUsed(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{Name: "Gauze", OnHand: 1})
	f.SetProductArchived(level.ProductID, true)
	require.Equal(t, []string{"Gauze"}, listProductNames(f, stock.Filter{}))

	f.MustAdjustStock(level.StockLevelKey, -1, model.ReasonUsed)

	assert.Empty(t, listProductNames(f, stock.Filter{}))
}

func TestListOtherLocationsNeedsTransfersScreenForUnassignedLocations(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 5})
	north := f.CreateLocation("North")
	northKey, westKey := f.StockAtLocation(level, north, 20), f.StockAtLocation(level, f.CreateLocation("West"), 50)
	listWithScreens := func(screens ...model.Screen) []stock.LocationQuantity {
		staff := f.CreateMember("Sam", model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{f.LocationID, north}, Screens: screens})
		quantities, err := stock.ListOtherLocations(f.Ctx, f.DB, staff.Actor, level.StockLevelKey)
		require.NoError(t, err)
		return quantities
	}
	atNorth := stock.LocationQuantity{StockLevelKey: northKey, LocationName: "North", OnHand: 20}
	atWest := stock.LocationQuantity{StockLevelKey: westKey, LocationName: "West", OnHand: 50}

	assert.Equal(t, []stock.LocationQuantity{atNorth}, listWithScreens(model.ScreenInventory))
	assert.Equal(t, []stock.LocationQuantity{atNorth, atWest}, listWithScreens(model.ScreenInventory, model.ScreenTransfers))
}

func TestListLevelsIsEmptyForMemberWithoutLocations(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{OnHand: 5})

	assert.Empty(t, listLevels(f, f.CreateStaff(), stock.Filter{}))
}
