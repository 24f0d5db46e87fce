package transfer_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func TestConfirmCreatesLevelWithValueThatLeftSource(t *testing.T) {
	f := newFixture(t)
	detail := f.createTransfer(model.TransferInTransit, 5)
	f.AddStockWithValue(f.source.StockLevelKey, 5, "500.00")
	postingsBefore := f.ListPostings()

	_, err := f.ConfirmLines(detail)

	require.NoError(t, err)
	assert.Equal(t, balance{5, "20.00"}, f.getBalance(f.destination))
	assert.Equal(t, postingsBefore, f.ListPostings())
}

func TestShortfallIsCountedOnce(t *testing.T) {
	f := newFixture(t)

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)

	require.NoError(t, err)
	assert.Equal(t, balance{4, "16.00"}, f.getBalance(f.destination))
	assert.Equal(t, []string{"adjustment: debit shrinkage, credit inventory 4.00"}, f.ListPostings()[1:])
}

func TestJournalEntryOfLossNamesItsTransfer(t *testing.T) {
	f := newFixture(t)
	detail, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)
	require.NoError(t, err)

	entries, err := journal.ListEntries(f.Ctx, f.DB, f.Owner.Actor, journal.Filter{LocationID: &f.destination.LocationID}, database.PageRequest{})

	require.NoError(t, err)
	require.Len(t, entries.Items, 1)
	assert.Equal(t, &detail.ID, entries.Items[0].TransferID)
}

func TestShortfallPostsArrivalThenLoss(t *testing.T) {
	f := newFixture(t)

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)

	require.NoError(t, err)
	history, err := stock.ListMovements(f.Ctx, f.DB, f.Owner.Actor, f.destination, database.PageRequest{})
	require.NoError(t, err)
	assert.Equal(t, []string{"transfer_loss -1 TR-000001", "transfer_in +5 TR-000001"}, lo.Map(history.Items, func(entry stock.HistoryEntry, _ int) string {
		return fmt.Sprintf("%s %+d %s", entry.Reason, entry.Quantity, entry.SourceLabel)
	}))
}

func TestLossIsLoggedAsAdjustmentOfItsOwn(t *testing.T) {
	f := newFixture(t)

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)

	require.NoError(t, err)
	entry := f.GetLatestActivityEntry(model.EntityStockLevel)
	assert.Equal(t, "transfer_loss", entry.Reason)
	assert.False(t, entry.IsDetail)
}

func TestLossTakesItsShareOfValueInTransit(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.destination, 5, "500.00")

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)

	require.NoError(t, err)
	assert.Equal(t, balance{9, "516.00"}, f.getBalance(f.destination))
}

func TestConfirmingNothingWritesOffEverything(t *testing.T) {
	f := newFixture(t)

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 0)

	require.NoError(t, err)
	assert.Equal(t, balance{0, "0.00"}, f.getBalance(f.destination))
	assert.Equal(t, []string{"adjustment: debit shrinkage, credit inventory 20.00"}, f.ListPostings()[1:])
}

func TestConfirmCannotExceedWhatWasSent(t *testing.T) {
	f := newFixture(t)
	detail, err := f.DispatchLines(f.createTransfer(model.TransferApproved, 6), 5)
	require.NoError(t, err)

	_, err = f.ConfirmLines(detail, 6)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines.0.qtyReceived")
	assert.Equal(t, model.TransferInTransit, f.getStatus(detail))
}

func TestAlertIsEvaluatedOnBalanceAfterLoss(t *testing.T) {
	f := newFixture(t)
	f.AddStockWithValue(f.destination, 1, "4.00")
	f.SetReorderThreshold(f.destination, 5)

	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)

	require.NoError(t, err)
	alerts, err := database.FindAll[model.Alert](f.DB.Query(f.Ctx))
	require.NoError(t, err)
	require.Len(t, alerts, 1)
	assert.Equal(t, model.AlertActive, alerts[0].State)
}

func TestArchivedProductStillMovesOnOpenTransfer(t *testing.T) {
	f := newFixture(t)
	detail := f.createTransfer(model.TransferApproved, 5)
	f.SetProductArchived(f.source.ProductID, true)

	_, dispatchErr := f.DispatchLines(detail)
	_, confirmErr := f.ConfirmLines(detail)

	require.NoError(t, errors.Join(dispatchErr, confirmErr))
	assert.Equal(t, balance{5, "20.00"}, f.getBalance(f.destination))
}

func TestTransferMovementCannotBeUndone(t *testing.T) {
	f := newFixture(t)
	_, err := f.ConfirmLines(f.createTransfer(model.TransferInTransit, 5), 4)
	require.NoError(t, err)
	loss, err := database.FindOne[model.StockMovement](f.DB.Query(f.Ctx).Where("reason = ?", model.ReasonTransferLoss))
	require.NoError(t, err)

	_, err = stock.UndoMovement(f.Ctx, f.DB, f.Owner.Actor, loss.ID)

	assert.ErrorIs(t, err, stock.ErrUndoUnavailable)
}
