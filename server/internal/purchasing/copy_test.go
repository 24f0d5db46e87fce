package purchasing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
)

func TestCopyKeepsPacksAndStartsWithNothingReceived(t *testing.T) {
	f := newFixture(t)
	original := f.createOrder(model.OrderReconciled, testfixture.BuildPackLine(f.gloves, 2, 76, "22.04"))
	staff := f.CreateStaff(f.LocationID)

	draft, err := purchasing.CopyOrder(f.Ctx, f.DB, staff.Actor, original.ID)

	require.NoError(t, err)
	assert.Equal(t, "PO-000002", draft.RefNo)
	assert.Equal(t, staff.MemberID, draft.CreatedBy)
	assert.Equal(t, original.Lines[0].Pack, draft.Lines[0].Pack)
	assert.Equal(t, []int{152}, mapLines(draft, getQtyOutstanding))
}

func TestCopyLeavesOutArchivedProducts(t *testing.T) {
	f := newFixture(t)
	original := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 1, "1"), testfixture.BuildOrderLine(f.masks, 1, "1"))
	f.SetProductArchived(f.gloves.ProductID, true)

	draft, err := purchasing.CopyOrder(f.Ctx, f.DB, f.Owner.Actor, original.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{"Masks"}, mapLines(draft, getProductName))
}

func TestCopyRefusesOrderOfOnlyArchivedProducts(t *testing.T) {
	f := newFixture(t)
	original := f.PlaceOrder(testfixture.BuildOrderLine(f.gloves, 1, "1"))
	f.SetProductArchived(f.gloves.ProductID, true)

	_, err := purchasing.CopyOrder(f.Ctx, f.DB, f.Owner.Actor, original.ID)

	assert.ErrorIs(t, err, catalog.ErrVariantArchived)
}

func TestCopyWorksOnOrderOfArchivedVendor(t *testing.T) {
	f := newFixture(t)
	original := f.createOrder(model.OrderRejected)
	f.archiveVendor(original.VendorID)

	draft, err := purchasing.CopyOrder(f.Ctx, f.DB, f.Owner.Actor, original.ID)

	require.NoError(t, err)
	assert.Equal(t, original.VendorID, draft.VendorID)
}
