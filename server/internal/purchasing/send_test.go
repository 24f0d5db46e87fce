package purchasing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/pdf/pdftest"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func (f orderFixture) approveOrderFor(vendor vendors.Input) *purchasing.Order {
	f.T.Helper()
	return f.CreateOrderInStatus(f.Owner, model.OrderApproved, purchasing.OrderInput{VendorID: f.addVendor(vendor), ExpectedDate: buildMarchDate(12)})
}

func (f orderFixture) sendOrder(user *testfixture.User, order *purchasing.Order, input purchasing.SendInput) (*purchasing.Order, error) {
	return purchasing.SendOrder(f.Ctx, f.DB, f.App.Mail, user.Actor, purchasing.Target{OrderID: order.ID}, input)
}

func TestMarkingSentKeepsDateAndSendsNoMailByDefault(t *testing.T) {
	f := newFixture(t)

	sent, err := f.sendOrder(f.Owner, f.approveOrderFor(vendors.Input{Name: "Midwest", Email: "orders@midwest.test"}), purchasing.SendInput{})

	require.NoError(t, err)
	assert.Equal(t, buildMarchDate(12), sent.ExpectedDate)
	assert.Empty(t, f.DeliverMail())
}

func TestVendorMailDirectsRepliesToSender(t *testing.T) {
	f := newFixture(t)
	staff, order := f.CreateStaff(f.LocationID), f.approveOrderFor(vendors.Input{Name: "Midwest", ContactName: "Karen", Email: "orders@midwest.test"})

	_, err := f.sendOrder(staff, order, purchasing.SendInput{EmailToVendor: true})

	require.NoError(t, err)
	messages := f.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, []string{"orders@midwest.test", staff.Email}, []string{messages[0].To, messages[0].ReplyTo})
	assert.Equal(t, "Purchase order PO-000001 from Lakeside Dental", messages[0].Subject)
	assert.Contains(t, messages[0].Text, "It totals $25.00 and ships to Downtown.")
}

func TestVendorMailAttachesPDFWithNewExpectedDate(t *testing.T) {
	f := newFixture(t)
	order := f.approveOrderFor(vendors.Input{Name: "Midwest", Email: "orders@midwest.test"})

	_, err := f.sendOrder(f.Owner, order, purchasing.SendInput{EmailToVendor: true, ExpectedDate: buildMarchDate(19)})

	require.NoError(t, err)
	attachments := f.DeliverMail()[0].Attachments
	require.Len(t, attachments, 1)
	assert.Equal(t, "PO-000001.pdf", attachments[0].Name)
	assert.Contains(t, pdftest.ExtractPages(t, attachments[0].Content)[0], "March 19, 2027")
}

func TestEmailingVendorWithoutAddressLeavesOrderApproved(t *testing.T) {
	f := newFixture(t)
	order := f.approveOrderFor(vendors.Input{Name: "Midwest"})

	_, err := f.sendOrder(f.Owner, order, purchasing.SendInput{EmailToVendor: true})

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "emailToVendor")
	assert.Equal(t, model.OrderApproved, f.getOrder(order.ID).Status)
}

func TestVendorMailPastDailyLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	emailOrder := func(vendorName string) error {
		_, err := f.sendOrder(f.Owner, f.approveOrderFor(vendors.Input{Name: vendorName, Email: "orders@vendor.test"}), purchasing.SendInput{EmailToVendor: true})
		return err
	}
	require.NoError(t, emailOrder("Midwest"))
	require.NoError(t, f.DB.Query(f.Ctx).Exec("UPDATE rate_limit_counters SET attempt_count = 200").Error)

	err := emailOrder("Badger")

	assert.Contains(t, testfixture.RequireRefusal(t, err, ratelimit.ErrRateLimited).Message, "200 orders a day")
	assert.Len(t, f.DeliverMail(), 1)
}
