package transfer_test

import (
	"errors"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
	"parwell.app/server/internal/workflow"
)

func TestDispatchRemovesStockAtAverageAndPostsMemo(t *testing.T) {
	f := newFixture(t)

	f.createTransfer(model.TransferInTransit, 5)

	assert.Equal(t, balance{5, "20.00"}, f.getBalance(f.source.StockLevelKey))
	assert.Equal(t, []string{"transfer: debit inventory, credit inventory 20.00"}, f.ListPostings())
}

func TestDispatchMaySendLessThanRequested(t *testing.T) {
	f := newFixture(t)

	detail, err := f.DispatchLines(f.createTransfer(model.TransferApproved, 50, 2), 8, 0)

	require.NoError(t, err)
	assert.Equal(t, 8, detail.TotalSent)
	assert.Equal(t, balance{2, "8.00"}, f.getBalance(f.source.StockLevelKey))
}

func TestDispatchCannotSendMoreThanRequested(t *testing.T) {
	f := newFixture(t)

	_, err := f.DispatchLines(f.createTransfer(model.TransferApproved, 5), 6)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines.0.qtySent")
}

func TestDispatchOfNothingIsRefused(t *testing.T) {
	f := newFixture(t)

	_, err := f.DispatchLines(f.createTransfer(model.TransferApproved, 5), 0)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines")
}

func TestLinesOfOneVariantAreSummedBeforeAvailabilityIsChecked(t *testing.T) {
	f := newFixture(t)
	f.MustAdjustStock(f.source.StockLevelKey, -5, model.ReasonUsed)
	detail := f.createTransfer(model.TransferApproved, 3, 3)

	_, err := f.DispatchLines(detail)

	assert.Equal(t, "Only 5 available", testfixture.RequireRefusal(t, err, stock.ErrInsufficientStock).Message)
	assert.Equal(t, 5, f.GetLevel(f.source.StockLevelKey).OnHand)
	assert.Equal(t, model.TransferApproved, f.getStatus(detail))
}

func TestDispatchRefusesStaleVersion(t *testing.T) {
	f := newFixture(t)
	detail := f.createTransfer(model.TransferApproved, 5)

	_, err := transfer.DispatchTransfer(f.Ctx, f.DB, f.Owner.Actor, transfer.Target{TransferID: detail.ID, Version: new(detail.Version - 1)}, nil)

	assert.ErrorIs(t, err, apperror.ErrVersionConflict)
}

func (f transferFixture) dispatchConcurrently(details ...*transfer.Detail) []error {
	return lo.Compact(testfixture.CallConcurrently(len(details), func(index int) error {
		_, err := f.DispatchLines(details[index])
		return err
	}))
}

func TestOnlyOneOfTwoRacingDispatchesGetsTheStock(t *testing.T) {
	f := newFixture(t)
	f.MustAdjustStock(f.source.StockLevelKey, -5, model.ReasonUsed)

	failures := f.dispatchConcurrently(f.createTransfer(model.TransferApproved, 4), f.createTransfer(model.TransferApproved, 4))

	require.Len(t, failures, 1)
	assert.Equal(t, "Only 1 available", testfixture.RequireRefusal(t, failures[0], stock.ErrInsufficientStock).Message)
}

func TestTransferDispatchedTwiceLeavesOnce(t *testing.T) {
	f := newFixture(t)
	detail := f.createTransfer(model.TransferApproved, 4)

	failures := f.dispatchConcurrently(detail, detail)

	require.ErrorIs(t, errors.Join(failures...), workflow.ErrWrongStatus)
	assert.Equal(t, 6, f.GetLevel(f.source.StockLevelKey).OnHand)
}

func TestOppositeTransfersWithReversedLinesDoNotDeadlock(t *testing.T) {
	f := newFixture(t)
	masks := f.CreateItem(testfixture.Item{OnHand: 10})
	f.StockAtLocation(f.source, f.destination.LocationID, 10)
	f.StockAtLocation(masks, f.destination.LocationID, 10)
	first, second := transfer.LineInput{VariantID: f.source.VariantID, Quantity: 1}, transfer.LineInput{VariantID: masks.VariantID, Quantity: 1}
	inputs := []transfer.Input{
		{FromLocationID: f.LocationID, ToLocationID: f.destination.LocationID, Lines: []transfer.LineInput{first, second}},
		{FromLocationID: f.destination.LocationID, ToLocationID: f.LocationID, Lines: []transfer.LineInput{second, first}},
	}

	results := testfixture.CallConcurrently(16, func(index int) error {
		detail, err := transfer.SendNow(f.Ctx, f.DB, f.Owner.Actor, inputs[index%2])
		if err == nil {
			_, err = f.ConfirmLines(detail)
		}
		return err
	})

	require.NoError(t, errors.Join(results...))
	assert.Equal(t, balance{10, "40.00"}, f.getBalance(f.destination))
}
