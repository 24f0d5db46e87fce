package journal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

var codes = testfixture.AccountCodes

func buildLines(debitAccount, creditAccount, amount string) []model.JournalLine {
	return []model.JournalLine{{Account: debitAccount, Debit: amount, Credit: "0.00"}, {Account: creditAccount, Debit: "0.00", Credit: amount}}
}

func TestAdjustmentPostsToAccountsOfItsReason(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	testCases := []struct {
		reason        model.MovementReason
		quantity      int
		debit, credit string
	}{
		{model.ReasonUsed, -2, codes.COGS, codes.Inventory},
		{model.ReasonDamaged, -2, codes.Shrinkage, codes.Inventory},
		{model.ReasonExpired, -2, codes.Shrinkage, codes.Inventory},
		{model.ReasonCountCorrection, -2, codes.Shrinkage, codes.Inventory},
		{model.ReasonOther, -2, codes.Shrinkage, codes.Inventory},
		{model.ReasonCountCorrection, 2, codes.Inventory, codes.Shrinkage},
		{model.ReasonOther, 2, codes.Inventory, codes.Shrinkage},
	}
	for index, testCase := range testCases {
		level := f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "2.50"})

		_, err := stock.AdjustLevel(f.Ctx, f.DB, f.Owner.Actor, stock.AdjustInput{
			Key: level.StockLevelKey, Quantity: testCase.quantity, Reason: testCase.reason, Note: "Checked", Version: level.Version,
		})

		require.NoError(t, err)
		entries := f.ListJournalEntries()
		require.Len(t, entries, index+1)
		assert.Equal(t, buildLines(testCase.debit, testCase.credit, "5.00"), entries[index].Lines, "%s %+d", testCase.reason, testCase.quantity)
	}
}

func TestEntryIsPendingAndNamesItsSource(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()

	f.MustAdjustStock(f.CreateItem(testfixture.Item{Name: "Gauze", OnHand: 10}).StockLevelKey, -1, model.ReasonUsed)

	entry := f.ListJournalEntries()[0]
	assert.Equal(t, model.JournalPending, entry.SyncStatus)
	assert.Equal(t, model.JournalAdjustment, entry.SourceType)
	assert.Equal(t, "Gauze", entry.Description)
	assert.Equal(t, model.UUIDArray{f.LocationID}, entry.LocationIDs)
}

func TestNoEntryWithoutAccountingConnection(t *testing.T) {
	f := testfixture.New(t)

	f.MustAdjustStock(f.CreateItem(testfixture.Item{OnHand: 10}).StockLevelKey, -1, model.ReasonUsed)

	assert.Empty(t, f.ListJournalEntries())
}

func TestNoEntryForOpeningBalanceOrThreshold(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()

	f.SetReorderThreshold(f.CreateItem(testfixture.Item{OnHand: 10}).StockLevelKey, 4)

	assert.Empty(t, f.ListJournalEntries())
}

func TestUndoPostsReversingEntry(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	usage := f.MustAdjustStock(f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "2.50"}).StockLevelKey, -3, model.ReasonUsed)

	_, err := stock.UndoMovement(f.Ctx, f.DB, f.Owner.Actor, usage.MovementID)

	require.NoError(t, err)
	assert.Equal(t, buildLines(codes.Inventory, codes.COGS, "7.50"), f.ListJournalEntries()[1].Lines)
}

func TestWriteOffOfEveryUnitPostsWholeValue(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{OnHand: 2, UnitCost: "1.00"}).StockLevelKey
	f.AddStockWithValue(key, 1, "1.01")
	f.ConnectAccounting()

	f.MustAdjustStock(key, -3, model.ReasonDamaged)

	assert.Equal(t, buildLines(codes.Shrinkage, codes.Inventory, "3.01"), f.ListJournalEntries()[0].Lines)
}

func TestEntrySumsPostingsBetweenSameAccounts(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	key := f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "1.00"}).StockLevelKey

	require.NoError(t, f.ApplyMovements(
		stock.Movement{Key: key, Quantity: -1, Reason: model.ReasonDamaged},
		stock.Movement{Key: key, Quantity: -4, Reason: model.ReasonUsed},
		stock.Movement{Key: key, Quantity: -2, Reason: model.ReasonExpired},
	))

	expected := append(buildLines(codes.Shrinkage, codes.Inventory, "3.00"), buildLines(codes.COGS, codes.Inventory, "4.00")...)
	assert.Equal(t, expected, f.ListJournalEntries()[0].Lines)
}

func TestEntryInYenHasNoDecimalPlaces(t *testing.T) {
	organization := testfixture.New(t).CreateOrganization("JPY")
	organization.ConnectAccounting()

	organization.MustAdjustStock(organization.CreateItem(testfixture.Item{OnHand: 3, UnitCost: "33.4"}).StockLevelKey, -1, model.ReasonUsed)

	assert.Equal(t, model.JournalLine{Account: codes.COGS, Debit: "33", Credit: "0"}, organization.ListJournalEntries()[0].Lines[0])
}
