package vendors_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func formatEntries(entries []vendors.CatalogEntry) []string {
	return lo.Map(entries, func(entry vendors.CatalogEntry, _ int) string {
		if entry.Item == nil {
			return entry.Variant.ProductName + " without a price"
		}
		return fmt.Sprintf("%s × %d", entry.Variant.ProductName, entry.Item.PackSize)
	})
}

// sendOrder returns a sent order for one pack of the gloves.
func (f vendorFixture) sendOrder(vendorID uuid.UUID, pack model.Pack) *purchasing.Order {
	f.T.Helper()
	return f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{
		VendorID: vendorID, Lines: []purchasing.LineInput{{VariantID: f.variantID, QtyOrdered: pack.PackSize, Pack: &pack}},
	})
}

func (f vendorFixture) receiveOrder(order *purchasing.Order) {
	f.T.Helper()
	f.Clock.Advance(time.Minute)
	f.MustReceiveDelivery(order, order.Lines[0].QtyOrdered)
}

func TestCatalogListsPacksAndDefaultVendorProducts(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(1, "15")})
	fixture.CreateItem(testfixture.Item{Name: "Masks"})
	_, err := catalog.CreateProduct(fixture.Ctx, fixture.DB, fixture.Owner.Actor, catalog.ProductInput{
		Name: "Bibs", Unit: "each", DefaultVendorID: &fixture.vendorID, Variants: []catalog.VariantInput{{SKU: "BIB"}},
	})
	require.NoError(t, err)

	assert.Equal(t, []string{"Bibs without a price", "Gloves × 1", "Gloves × 10"}, formatEntries(fixture.listCatalog("")))
}

func TestCatalogSearchFindsItemNumber(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, ItemNumber: "QZ-771", Pack: newPack(10, "145")})
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, ItemNumber: "QZ-200", Pack: newPack(1, "15")})

	assert.Equal(t, []string{"Gloves × 10"}, formatEntries(fixture.listCatalog("qz-771")))
}

func TestArchivedProductLeavesCatalogAndItemCount(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})

	fixture.SetProductArchived(fixture.listCatalog("")[0].Variant.ProductID, true)

	vendor, err := vendors.GetVendor(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.vendorID)
	require.NoError(t, err)
	assert.Empty(t, fixture.listCatalog(""))
	assert.Zero(t, vendor.ItemCount)
}

func TestLastPriceIsOfLatestDeliveryFromAnyVendor(t *testing.T) {
	fixture := newFixture(t)
	fixture.createVendorItem(vendors.ItemInput{VariantID: fixture.variantID, Pack: newPack(10, "145")})
	lateOrder := fixture.sendOrder(fixture.createVendor("Bolt"), newPack(5, "70"))
	fixture.receiveOrder(fixture.sendOrder(fixture.vendorID, newPack(10, "120")))
	fixture.receiveOrder(lateOrder)
	fixture.sendOrder(fixture.vendorID, newPack(10, "160"))

	lastPrice := fixture.listCatalog("")[0].LastPrice

	assert.Equal(t, "Bolt", lastPrice.VendorName)
	assert.Equal(t, "14", lastPrice.GetUnitCost().String())
}

func TestCalculateIncrease(t *testing.T) {
	testCases := map[string]struct {
		lastPrice *vendors.LastPrice
		expected  string
	}{
		"higher per unit":            {&vendors.LastPrice{Pack: newPack(5, "70")}, "3.6"},
		"equal in another pack size": {&vendors.LastPrice{Pack: newPack(1, "14.50")}, ""},
		"lower":                      {&vendors.LastPrice{Pack: newPack(10, "150")}, ""},
		"last delivery was free":     {&vendors.LastPrice{Pack: newPack(10, "0")}, ""},
		"never delivered":            {nil, ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := ""
			if percent := testCase.lastPrice.CalculateIncrease(newPack(10, "145")); percent != nil {
				actual = percent.String()
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}
