package transfer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
	"parwell.app/server/internal/workflow"
)

func TestRequestMayExceedWhatSourceHas(t *testing.T) {
	f := newFixture(t)

	detail := f.createTransfer(model.TransferApproved, 50)

	assert.Equal(t, 10, detail.Lines[0].Available)
}

func TestRequesterBelongsToSourceOrDestination(t *testing.T) {
	f := newFixture(t)
	for locationID, expected := range map[uuid.UUID]error{
		f.LocationID: nil, f.destination.LocationID: nil, f.CreateLocation("Riverside"): apperror.ErrForbidden,
	} {
		_, err := transfer.RequestTransfer(f.Ctx, f.DB, f.CreateStaff(locationID).Actor, f.buildInput(1))

		assert.ErrorIs(t, err, expected)
	}
}

func TestRequestNeedsTwoDifferentLocations(t *testing.T) {
	f := newFixture(t)

	_, err := transfer.RequestTransfer(f.Ctx, f.DB, f.Owner.Actor, testfixture.BuildTransferInput(f.source, f.LocationID, 1))

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "toLocationId")
}

func TestRequestRefusesLocationOfAnotherOrganization(t *testing.T) {
	f := newFixture(t)

	_, err := transfer.RequestTransfer(f.Ctx, f.DB, f.Owner.Actor, testfixture.BuildTransferInput(f.source, f.CreateOrganization("USD").LocationID, 1))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestArchivedProductCannotJoinTransfer(t *testing.T) {
	f := newFixture(t)
	f.SetProductArchived(f.source.ProductID, true)

	_, err := transfer.RequestTransfer(f.Ctx, f.DB, f.Owner.Actor, f.buildInput(1))

	testfixture.RequireRefusedField(t, err, catalog.ErrVariantArchived, "lines.0.variantId")
}

func TestRejectionReasonIsInTimeline(t *testing.T) {
	f := newFixture(t)

	detail := f.createTransfer(model.TransferRejected, 1)

	assert.Equal(t, "None to spare", lo.LastOrEmpty(detail.Timeline).Reason)
}

func TestSendNowIsLoggedAsThreeSteps(t *testing.T) {
	f := newFixture(t)

	detail, err := transfer.SendNow(f.Ctx, f.DB, f.CreateManager(f.LocationID).Actor, f.buildInput(4))

	require.NoError(t, err)
	actions := lo.Map(detail.Timeline, func(event workflow.TimelineEvent, _ int) string { return event.Action })
	assert.Equal(t, []string{"requested", "approved", "dispatched"}, actions)
	assert.Equal(t, 6, f.GetLevel(f.source.StockLevelKey).OnHand)
}

func TestSendNowByDestinationManagerLeavesNoRequest(t *testing.T) {
	f := newFixture(t)

	_, err := transfer.SendNow(f.Ctx, f.DB, f.CreateManager(f.destination.LocationID).Actor, f.buildInput(4))

	require.ErrorIs(t, err, apperror.ErrForbidden)
	assert.Zero(t, f.CountRows("transfers"))
}
