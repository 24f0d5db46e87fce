package purchasing_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func (f orderFixture) addToDraft(user *testfixture.User, level *model.StockLevelDetail, vendorID *uuid.UUID) (*purchasing.Order, error) {
	return purchasing.AddToDraft(f.Ctx, f.DB, user.Actor, purchasing.DraftLineInput{StockLevelKey: level.StockLevelKey, VendorID: vendorID})
}

func (f orderFixture) mustAddToDraft(user *testfixture.User, level *model.StockLevelDetail, vendorID *uuid.UUID) *purchasing.Order {
	f.T.Helper()
	draft, err := f.addToDraft(user, level, vendorID)
	require.NoError(f.T, err)
	return draft
}

func TestAddToDraftProposesWholeCheapestPacksUpToTwiceThreshold(t *testing.T) {
	f := newFixture(t)
	level := f.CreateItem(testfixture.Item{OnHand: 5, ReorderThreshold: 20})
	vendorID := f.addVendor(vendors.Input{Name: "Midwest"})
	f.addVendorItem(vendorID, level, 1, "2.50")
	f.addVendorItem(vendorID, level, 10, "22.00")

	line := f.mustAddToDraft(f.Owner, level, nil).Lines[0]

	assert.Equal(t, []int{40, 10}, []int{line.QtyOrdered, line.PackSize})
	assert.Equal(t, "MD-1", line.VendorItemNumber)
}

func TestAddToDraftProposesOneUnitAtVariantCostWithoutThresholdOrPrice(t *testing.T) {
	f := newFixture(t)

	draft := f.mustAddToDraft(f.Owner, f.gloves, new(f.addVendor(vendors.Input{Name: "Midwest"})))

	assert.Equal(t, []int{1}, mapLines(draft, getQtyOrdered))
	assert.Equal(t, "2.5", draft.Total.String())
}

func TestAddToDraftPrefersDefaultVendor(t *testing.T) {
	f := newFixture(t)
	defaultVendorID := f.addVendor(vendors.Input{Name: "Midwest"})
	f.addVendorItem(f.addVendor(vendors.Input{Name: "Badger"}), f.gloves, 1, "1.00")
	require.NoError(t, f.DB.Query(f.Ctx).Table("products").Where("id = ?", f.gloves.ProductID).Update("default_vendor_id", defaultVendorID).Error)

	assert.Equal(t, defaultVendorID, f.mustAddToDraft(f.Owner, f.gloves, nil).VendorID)
}

func TestAddToDraftAsksWhichOfTwoVendors(t *testing.T) {
	f := newFixture(t)
	f.addVendorItem(f.addVendor(vendors.Input{Name: "Midwest"}), f.gloves, 1, "1.00")
	f.addVendorItem(f.addVendor(vendors.Input{Name: "Badger"}), f.gloves, 1, "1.10")

	_, err := f.addToDraft(f.Owner, f.gloves, nil)

	assert.ErrorIs(t, err, purchasing.ErrVendorRequired)
}

func TestAddToDraftIgnoresArchivedVendor(t *testing.T) {
	f := newFixture(t)
	vendorID := f.addVendor(vendors.Input{Name: "Midwest"})
	f.addVendorItem(vendorID, f.gloves, 1, "1.00")
	f.archiveVendor(vendorID)

	_, err := f.addToDraft(f.Owner, f.gloves, nil)

	assert.ErrorIs(t, err, purchasing.ErrVendorRequired)
}

func TestAddToDraftAppendsToOwnDraft(t *testing.T) {
	f := newFixture(t)
	existing := f.createOrder(model.OrderDraft, testfixture.BuildOrderLine(f.gloves, 7, "1"))

	draft := f.mustAddToDraft(f.Owner, f.masks, &existing.VendorID)

	assert.Equal(t, existing.ID, draft.ID)
	assert.Equal(t, []int{7, 1}, mapLines(draft, getQtyOrdered))
}

func TestAddToDraftLeavesColleaguesDraftAlone(t *testing.T) {
	f := newFixture(t)
	existing := f.createOrder(model.OrderDraft)

	draft := f.mustAddToDraft(f.CreateStaff(f.LocationID), f.masks, &existing.VendorID)

	assert.NotEqual(t, existing.ID, draft.ID)
}

func TestConcurrentAddsOfOneVariantGiveOneDraftWithOneLine(t *testing.T) {
	f := newFixture(t)
	vendorID := f.addVendor(vendors.Input{Name: "Midwest"})

	results := testfixture.CallConcurrently(4, func(int) error {
		_, err := f.addToDraft(f.Owner, f.gloves, &vendorID)
		return err
	})

	require.NoError(t, errors.Join(results...))
	assert.Equal(t, 1, f.CountRows("order_lines"))
}
