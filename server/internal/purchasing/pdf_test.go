package purchasing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/pdf/pdftest"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func (f orderFixture) renderPages(order *purchasing.Order) [][]string {
	f.T.Helper()
	file, err := purchasing.RenderOrderPDF(f.Ctx, f.DB, f.Owner.Actor, order.ID)
	require.NoError(f.T, err)
	return pdftest.ExtractPages(f.T, file.Content)
}

func TestPDFNamesPartiesAndOurAccount(t *testing.T) {
	f := newFixture(t)
	order := f.approveOrderFor(vendors.Input{Name: "Société Łódź", AccountNumber: "LDG-20418"})

	assert.Subset(t, f.renderPages(order)[0], []string{"PO-000001", "Lakeside Dental", "Société Łódź", "Account LDG-20418", "Downtown", "Olivia Owner"})
}

func TestPDFOmitsPrivateNotesOnVendor(t *testing.T) {
	f := newFixture(t)
	order := f.approveOrderFor(vendors.Input{Name: "Midwest", Notes: "Overpriced"})

	assert.NotContains(t, f.renderPages(order)[0], "Overpriced")
}

func TestPDFShowsPacksAndPricesUnderCent(t *testing.T) {
	f := newFixture(t)
	order := f.PlaceOrder(testfixture.BuildPackLine(f.gloves, 2, 76, "22.04"), testfixture.BuildOrderLine(f.masks, 3000, "0.068"))

	assert.Subset(t, f.renderPages(order)[0], []string{"2", "pack of 76", "$22.04", "$44.08", "3,000", "$0.068", "$204.00", "$248.08"})
}

func TestPDFWarnsOfOrderThatIsNotInForce(t *testing.T) {
	f := newFixture(t)
	for status, expected := range map[model.DocumentStatus]string{
		model.OrderDraft: "Draft, not approved", model.OrderSubmitted: "Awaiting approval",
		model.OrderRejected: "Rejected, do not fill", model.OrderCancelled: "Cancelled, do not fill",
	} {
		assert.Contains(t, f.renderPages(f.createOrder(status))[0], expected)
	}
}

func TestPDFDatesOrderInOrganizationTimeZone(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Query(f.Ctx).Exec("UPDATE organizations SET time_zone = 'Pacific/Auckland'").Error)

	assert.Contains(t, f.renderPages(f.PlaceOrder())[0], "March 11, 2027")
}

func TestPDFKeepsLineBreaksOfNote(t *testing.T) {
	f := newFixture(t)
	order := f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{Note: "Side door\r\nRing twice"})

	assert.Subset(t, f.renderPages(order)[0], []string{"Side door", "Ring twice"})
}
