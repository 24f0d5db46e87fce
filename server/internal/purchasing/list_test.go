package purchasing_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

func (f orderFixture) listRefNos(user *testfixture.User, filter purchasing.Filter) []string {
	f.T.Helper()
	headers := testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[purchasing.Header], error) {
		return purchasing.ListOrders(f.Ctx, f.DB, user.Actor, filter, request)
	})
	return lo.Map(headers, func(header purchasing.Header, _ int) string { return header.RefNo })
}

func TestListOrdersFilters(t *testing.T) {
	f := newFixture(t)
	vendorID, northgateID := f.addVendor(vendors.Input{Name: "Médical Nord"}), f.CreateLocation("Northgate")
	f.CreateOrderInStatus(f.Owner, model.OrderDraft, purchasing.OrderInput{VendorID: vendorID, ExpectedDate: buildMarchDate(1)})
	f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{ExpectedDate: buildMarchDate(1)})
	f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{LocationID: northgateID})

	for name, testCase := range map[string]struct {
		filter   purchasing.Filter
		expected []string
	}{
		"none":             {purchasing.Filter{}, []string{"PO-000003", "PO-000002", "PO-000001"}},
		"status":           {purchasing.Filter{Statuses: []model.DocumentStatus{model.OrderSent}}, []string{"PO-000003", "PO-000002"}},
		"location":         {purchasing.Filter{LocationID: &northgateID}, []string{"PO-000003"}},
		"vendor":           {purchasing.Filter{VendorID: &vendorID}, []string{"PO-000001"}},
		"overdue":          {purchasing.Filter{Overdue: true}, []string{"PO-000002"}},
		"reference number": {purchasing.Filter{Search: "PO-000002"}, []string{"PO-000002"}},
		"vendor name":      {purchasing.Filter{Search: "medical nord"}, []string{"PO-000001"}},
		"literal percent":  {purchasing.Filter{Search: "%"}, []string{}},
	} {
		assert.Equal(t, testCase.expected, f.listRefNos(f.Owner, testCase.filter), name)
	}
}

func TestOrderIsOverdueFromNextDayInOrganizationTimeZone(t *testing.T) {
	f := newFixture(t)
	order := f.CreateOrderInStatus(f.Owner, model.OrderSent, purchasing.OrderInput{ExpectedDate: buildMarchDate(10)})
	for timeZone, midnight := range map[string]time.Time{
		"Pacific/Auckland":    time.Date(2027, time.March, 10, 11, 0, 0, 0, time.UTC),
		"America/Los_Angeles": time.Date(2027, time.March, 11, 8, 0, 0, 0, time.UTC),
	} {
		f.Owner.TimeZone = timeZone

		f.Clock.Set(midnight.Add(-time.Second))
		assert.False(t, f.getOrder(order.ID).IsOverdue, timeZone)
		f.Clock.Set(midnight)
		assert.True(t, f.getOrder(order.ID).IsOverdue, timeZone)
	}
}

func TestReceivedOrderIsNotOverdue(t *testing.T) {
	f := newFixture(t)

	order := f.CreateOrderInStatus(f.Owner, model.OrderReceived, purchasing.OrderInput{ExpectedDate: buildMarchDate(1)})

	assert.False(t, order.IsOverdue)
}
