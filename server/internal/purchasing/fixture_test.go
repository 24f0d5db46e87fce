package purchasing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/vendors"
)

// orderFixture has an accounting connection and two items, both empty at the first location.
type orderFixture struct {
	*testfixture.Fixture
	gloves, masks *model.StockLevelDetail
}

func newFixture(t *testing.T) orderFixture {
	t.Helper()
	f := testfixture.New(t)
	f.ConnectAccounting()
	return orderFixture{f, f.CreateItem(testfixture.Item{Name: "Gloves"}), f.CreateItem(testfixture.Item{Name: "Masks"})}
}

func (f orderFixture) addVendor(input vendors.Input) uuid.UUID {
	f.T.Helper()
	vendor, err := vendors.CreateVendor(f.Ctx, f.DB, f.Owner.Actor, input)
	require.NoError(f.T, err)
	return vendor.ID
}

func (f orderFixture) addVendorItem(vendorID uuid.UUID, level *model.StockLevelDetail, packSize int, packPrice string) {
	f.T.Helper()
	pack := model.Pack{PackSize: packSize, PackPrice: decimal.RequireFromString(packPrice)}
	_, err := vendors.CreateItem(f.Ctx, f.DB, f.Owner.Actor, vendorID, vendors.ItemInput{VariantID: level.VariantID, ItemNumber: "MD-1", Pack: pack})
	require.NoError(f.T, err)
}

func (f orderFixture) archiveVendor(vendorID uuid.UUID) {
	f.T.Helper()
	_, err := vendors.SetVendorArchived(f.Ctx, f.DB, f.Owner.Actor, vendorID, true)
	require.NoError(f.T, err)
}

// createOrder returns the owner's order of lines in status.
func (f orderFixture) createOrder(status model.DocumentStatus, lines ...purchasing.LineInput) *purchasing.Order {
	f.T.Helper()
	return f.CreateOrderInStatus(f.Owner, status, purchasing.OrderInput{Lines: lines})
}

func (f orderFixture) getOrder(orderID uuid.UUID) *purchasing.Order {
	f.T.Helper()
	order, err := purchasing.GetOrder(f.Ctx, f.DB, f.Owner.Actor, orderID)
	require.NoError(f.T, err)
	return order
}

// getBalance returns a level's quantity and its value with two decimal places.
func (f orderFixture) getBalance(level *model.StockLevelDetail) balance {
	f.T.Helper()
	current := f.GetLevel(level.StockLevelKey)
	return balance{current.OnHand, current.Value.StringFixed(2)}
}

type balance struct {
	onHand int
	value  string
}

func mapLines[T any](order *purchasing.Order, getValue func(purchasing.Line) T) []T {
	return lo.Map(order.Lines, func(line purchasing.Line, _ int) T { return getValue(line) })
}

func getProductName(line purchasing.Line) string { return line.ProductName }
func getQtyOrdered(line purchasing.Line) int     { return line.QtyOrdered }
func getQtyOutstanding(line purchasing.Line) int { return line.QtyOutstanding }
func getVariance(line purchasing.Line) int       { return line.QtyReceived - line.QtyOrdered }

func buildMarchDate(day int) *time.Time {
	return new(time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC))
}
