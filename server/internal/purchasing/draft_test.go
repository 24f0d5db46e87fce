package purchasing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
)

func (f orderFixture) updateOrder(order *purchasing.Order, lines ...purchasing.LineInput) (*purchasing.Order, error) {
	input := purchasing.OrderInput{VendorID: order.VendorID, LocationID: order.LocationID, Lines: lines}
	return purchasing.UpdateOrder(f.Ctx, f.DB, f.Owner.Actor, purchasing.Target{OrderID: order.ID, Version: &order.Version}, input)
}

func TestOrderTotalAddsLinesRoundedOneByOne(t *testing.T) {
	f := newFixture(t)

	order := f.createOrder(model.OrderDraft, testfixture.BuildOrderLine(f.gloves, 1, "0.125"), testfixture.BuildOrderLine(f.masks, 1, "0.125"))

	assert.Equal(t, "0.26", order.Total.String())
}

func TestAmountsRoundToMinorUnitOfCurrency(t *testing.T) {
	organization := testfixture.New(t).CreateOrganization("JPY")
	order := organization.PlaceOrder(testfixture.BuildOrderLine(organization.CreateItem(testfixture.Item{}), 3, "10.5"))

	received := organization.MustReceiveDelivery(order, 3)

	assert.Equal(t, "32", received.ReceivedTotal.String())
}

func TestUpdateReplacesLinesInOrderSent(t *testing.T) {
	f := newFixture(t)
	draft := f.createOrder(model.OrderDraft, testfixture.BuildOrderLine(f.gloves, 10, "2.50"))

	updated, err := f.updateOrder(draft, testfixture.BuildOrderLine(f.masks, 2, "3"), testfixture.BuildOrderLine(f.gloves, 4, "2.50"))

	require.NoError(t, err)
	assert.Equal(t, []string{"Masks", "Gloves"}, mapLines(updated, getProductName))
	assert.Equal(t, "16", updated.Total.String())
}

func TestUpdateLogsOldAndNewTotal(t *testing.T) {
	f := newFixture(t)
	draft := f.createOrder(model.OrderDraft, testfixture.BuildOrderLine(f.gloves, 10, "2.50"))

	_, err := f.updateOrder(draft, testfixture.BuildOrderLine(f.gloves, 4, "2.50"))

	require.NoError(t, err)
	entry := f.GetLatestActivityEntry(model.EntityPurchaseOrder)
	assert.Equal(t, []any{"25.00", "10.00"}, []any{entry.Before["total"], entry.After["total"]})
}

func TestUpdateWithoutChangeKeepsVersionAndTimeline(t *testing.T) {
	f := newFixture(t)
	line := testfixture.BuildOrderLine(f.gloves, 10, "2.50")
	draft := f.createOrder(model.OrderDraft, line)

	updated, err := f.updateOrder(draft, line)

	require.NoError(t, err)
	assert.Equal(t, draft.Version, updated.Version)
	assert.Equal(t, draft.Timeline, updated.Timeline)
}

func TestUpdateRefusesStaleVersion(t *testing.T) {
	f := newFixture(t)
	draft := f.createOrder(model.OrderDraft)
	_, err := f.updateOrder(draft, testfixture.BuildOrderLine(f.gloves, 4, "2.50"))
	require.NoError(t, err)

	_, err = f.updateOrder(draft, testfixture.BuildOrderLine(f.gloves, 9, "2.50"))

	require.ErrorIs(t, err, apperror.ErrVersionConflict)
	assert.Equal(t, []int{4}, mapLines(f.getOrder(draft.ID), getQtyOrdered))
}

func TestDraftCannotMoveToAnotherMembersLocation(t *testing.T) {
	f := newFixture(t)
	staff := f.CreateStaff(f.LocationID)
	draft := f.CreateOrderInStatus(staff, model.OrderDraft, purchasing.OrderInput{})
	input := f.CompleteOrderInput(purchasing.OrderInput{LocationID: f.CreateLocation("Northgate")})

	_, err := purchasing.UpdateOrder(f.Ctx, f.DB, staff.Actor, purchasing.Target{OrderID: draft.ID}, input)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestArchivedProductCannotJoinOrder(t *testing.T) {
	f := newFixture(t)
	draft := f.createOrder(model.OrderDraft)
	f.SetProductArchived(f.masks.ProductID, true)

	_, err := f.updateOrder(draft, testfixture.BuildOrderLine(f.gloves, 1, "1"), testfixture.BuildOrderLine(f.masks, 1, "1"))

	testfixture.RequireRefusedField(t, err, catalog.ErrVariantArchived, "lines.1.variantId")
}

func TestDraftKeepsProductAndVendorThatWereArchivedLater(t *testing.T) {
	f := newFixture(t)
	draft := f.createOrder(model.OrderDraft, testfixture.BuildOrderLine(f.gloves, 1, "1"))
	f.SetProductArchived(f.gloves.ProductID, true)
	f.archiveVendor(draft.VendorID)

	_, err := f.updateOrder(draft, testfixture.BuildOrderLine(f.gloves, 2, "1"))

	assert.NoError(t, err)
}

func TestArchivedVendorTakesNoNewOrder(t *testing.T) {
	f := newFixture(t)
	input := f.CompleteOrderInput(purchasing.OrderInput{})
	f.archiveVendor(input.VendorID)

	_, err := purchasing.CreateOrder(f.Ctx, f.DB, f.Owner.Actor, input)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "vendorId")
}

func TestOrderRefusesVendorOrVariantOfAnotherOrganization(t *testing.T) {
	f := newFixture(t)
	foreign := f.CreateOrganization("USD").CompleteOrderInput(purchasing.OrderInput{})
	for name, input := range map[string]purchasing.OrderInput{"vendor": {VendorID: foreign.VendorID}, "variant": {Lines: foreign.Lines}} {
		_, err := purchasing.CreateOrder(f.Ctx, f.DB, f.Owner.Actor, f.CompleteOrderInput(input))

		assert.ErrorIs(t, err, apperror.ErrNotFound, name)
	}
}
