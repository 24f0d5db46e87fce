package transfer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
)

// transferFixture has an accounting connection, and 10 units at 4.00 at the first location only.
type transferFixture struct {
	*testfixture.Fixture
	source      *model.StockLevelDetail
	destination model.StockLevelKey
}

type balance struct {
	onHand int
	value  string
}

func newFixture(t *testing.T) transferFixture {
	t.Helper()
	f := testfixture.New(t)
	f.ConnectAccounting()
	source := f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "4.00"})
	return transferFixture{f, source, model.StockLevelKey{LocationID: f.CreateLocation("Northgate"), VariantID: source.VariantID}}
}

func (f transferFixture) buildInput(quantities ...int) transfer.Input {
	return testfixture.BuildTransferInput(f.source, f.destination.LocationID, quantities...)
}

// createTransfer returns the owner's transfer in status, with one line for each quantity.
func (f transferFixture) createTransfer(status model.DocumentStatus, quantities ...int) *transfer.Detail {
	f.T.Helper()
	return f.CreateTransferInStatus(f.Owner, status, f.buildInput(quantities...))
}

func (f transferFixture) getStatus(detail *transfer.Detail) model.DocumentStatus {
	f.T.Helper()
	current, err := transfer.GetTransfer(f.Ctx, f.DB, f.Owner.Actor, detail.ID)
	require.NoError(f.T, err)
	return current.Status
}

func (f transferFixture) getBalance(key model.StockLevelKey) balance {
	f.T.Helper()
	level := f.GetLevel(key)
	return balance{level.OnHand, level.Value.StringFixed(2)}
}
