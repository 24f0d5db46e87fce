package stock_test

import (
	"errors"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/testfixture/propertytest"
	"parwell.app/server/internal/transfer"
)

// documentMachine applies random operations to two variants at two locations of a new organization.
type documentMachine struct {
	*testfixture.Organization
	fixture *testfixture.Fixture
	// levels holds both variants at the first location, then both at the second.
	levels      []*model.StockLevelDetail
	orders      []*purchasing.Order
	transfers   []*transfer.Detail
	movementIDs []uuid.UUID
}

func newDocumentMachine(t *rapid.T, f *testfixture.Fixture) *documentMachine {
	m := &documentMachine{Organization: f.CreateOrganization(rapid.SampledFrom([]string{"USD", "JPY", "KWD"}).Draw(t, "currency")), fixture: f}
	m.ConnectAccounting()
	for range 2 {
		m.levels = append(m.levels, m.CreateItem(testfixture.Item{OnHand: drawQuantity(t, 0), UnitCost: drawPrice(t)}))
	}
	secondLocationID := m.CreateLocation("Northgate")
	for _, level := range m.levels {
		m.levels = append(m.levels, m.GetLevel(m.StockAtLocation(level, secondLocationID, drawQuantity(t, 1))))
	}
	return m
}

func drawQuantity(t *rapid.T, minimum int) int {
	return rapid.IntRange(minimum, 9).Draw(t, "quantity")
}

func drawPrice(t *rapid.T) string {
	return decimal.New(rapid.Int64Range(0, 999).Draw(t, "priceFactor")*997, -4).String()
}

// requireAccepted allows the refusals that depend on earlier operations, and reports whether there was none.
func requireAccepted(t *rapid.T, err error) bool {
	if errors.Is(err, stock.ErrInsufficientStock) || errors.Is(err, stock.ErrUndoUnavailable) {
		return false
	}
	require.NoError(t, err)
	return true
}

func (m *documentMachine) adjust(t *rapid.T) {
	quantity, reason := drawQuantity(t, 1), rapid.SampledFrom([]model.MovementReason{model.ReasonUsed, model.ReasonDamaged, model.ReasonCountCorrection}).Draw(t, "reason")
	if reason != model.ReasonCountCorrection {
		quantity = -quantity
	}
	adjustment, err := m.AdjustStock(rapid.SampledFrom(m.levels).Draw(t, "level").StockLevelKey, quantity, reason)
	if requireAccepted(t, err) {
		m.movementIDs = append(m.movementIDs, adjustment.MovementID)
	}
}

func (m *documentMachine) undo(t *rapid.T) {
	if len(m.movementIDs) > 0 {
		_, err := stock.UndoMovement(m.fixture.Ctx, m.fixture.DB, m.Owner.Actor, m.movementIDs[rapid.IntRange(0, len(m.movementIDs)-1).Draw(t, "movementIndex")])
		requireAccepted(t, err)
	}
}

// receive takes a delivery against the oldest order that awaits one, or else a new order.
func (m *documentMachine) receive(t *rapid.T) {
	index := slices.IndexFunc(m.orders, func(order *purchasing.Order) bool { return order.Status == model.OrderPartiallyReceived })
	if index < 0 {
		lines := lo.Times(2, func(int) purchasing.LineInput {
			return testfixture.BuildPackLine(rapid.SampledFrom(m.levels).Draw(t, "level"), drawQuantity(t, 1), drawQuantity(t, 1), drawPrice(t))
		})
		input := purchasing.OrderInput{LocationID: rapid.SampledFrom(m.levels).Draw(t, "destination").LocationID, Lines: lines}
		index, m.orders = len(m.orders), append(m.orders, m.CreateOrderInStatus(m.Owner, model.OrderSent, input))
	}
	m.orders[index] = m.MustReceiveDelivery(m.orders[index], drawQuantity(t, 1), drawQuantity(t, 0))
}

func (m *documentMachine) reconcile(t *rapid.T) {
	if index := slices.IndexFunc(m.orders, func(order *purchasing.Order) bool { return order.ClosedAt == nil }); index >= 0 {
		order, err := m.CorrectReceived(m.orders[index], drawQuantity(t, 0), drawQuantity(t, 0))
		if requireAccepted(t, err) {
			m.orders[index] = order
		}
	}
}

func (m *documentMachine) dispatch(t *rapid.T) {
	index := rapid.IntRange(0, len(m.levels)-1).Draw(t, "sourceIndex")
	destination := m.levels[(index+2)%len(m.levels)]
	quantities := rapid.SliceOfN(rapid.IntRange(1, 4), 1, 2).Draw(t, "quantities")
	detail, err := transfer.SendNow(m.fixture.Ctx, m.fixture.DB, m.Owner.Actor, testfixture.BuildTransferInput(m.levels[index], destination.LocationID, quantities...))
	if requireAccepted(t, err) {
		m.transfers = append(m.transfers, detail)
	}
}

func (m *documentMachine) confirm(t *rapid.T) {
	if len(m.transfers) > 0 {
		_, err := m.ConfirmLines(m.transfers[0], rapid.IntRange(0, m.transfers[0].Lines[0].QtySent).Draw(t, "qtyReceived"))
		require.NoError(t, err)
		m.transfers = m.transfers[1:]
	}
}

// verifyLevels compares each level with its movements, and returns the value of all levels.
func (m *documentMachine) verifyLevels(t *rapid.T) (stockValue decimal.Decimal) {
	for _, opening := range m.levels {
		level := m.GetLevel(opening.StockLevelKey)
		var quantitySum int
		var valueSum decimal.Decimal
		for _, movement := range listHistory(m.fixture, m.Owner, level.StockLevelKey) {
			quantitySum, valueSum = quantitySum+movement.Quantity, valueSum.Add(movement.Value)
		}
		assert.Equal(t, quantitySum, level.OnHand)
		assert.Equal(t, valueSum.String(), level.Value.String())
		stockValue = stockValue.Add(level.Value)
	}
	return stockValue
}

// verifyEntries checks that each entry balances, and returns debits less credits by account code.
func (m *documentMachine) verifyEntries(t *rapid.T) map[string]decimal.Decimal {
	balances := map[string]decimal.Decimal{}
	for _, entry := range m.ListJournalEntries() {
		var entryBalance decimal.Decimal
		for _, line := range entry.Lines {
			amount := decimal.RequireFromString(line.Debit).Sub(decimal.RequireFromString(line.Credit))
			entryBalance, balances[line.Account] = entryBalance.Add(amount), balances[line.Account].Add(amount)
		}
		assert.True(t, entryBalance.IsZero(), "entry %v", entry.Lines)
	}
	return balances
}

func TestJournalEqualsStockAndTransitAfterRandomDocuments(t *testing.T) {
	f := testfixture.New(t)

	propertytest.Check(t, 12, func(t *rapid.T) {
		m := newDocumentMachine(t, f)
		operations := []func(*rapid.T){m.receive, m.dispatch, m.adjust, m.reconcile, m.confirm, m.undo}
		for range 25 {
			rapid.SampledFrom(operations).Draw(t, "operation")(t)
		}

		stockValue, balances := m.verifyLevels(t), m.verifyEntries(t)
		transit, err := transfer.GetSummary(f.Ctx, f.DB, m.Owner.Actor, nil)
		require.NoError(t, err)
		var openingValue, receivedValue decimal.Decimal
		for _, level := range m.levels {
			openingValue = openingValue.Add(level.Value)
		}
		for _, order := range m.orders {
			receivedValue = receivedValue.Add(order.ReceivedTotal)
		}
		assert.Equal(t, openingValue.Add(balances[testfixture.AccountCodes.Inventory]).String(), stockValue.Add(transit.InTransitValue).String())
		assert.Equal(t, receivedValue.String(), balances[testfixture.AccountCodes.Payable].Neg().String())
	})
}
