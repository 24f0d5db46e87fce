package location_test

import (
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
)

func TestLocationWithOpenOrderCannotBeArchived(t *testing.T) {
	f := testfixture.New(t)
	locationID := f.CreateLocation("Northgate")
	f.CreateOrderInStatus(f.Owner, model.OrderDraft, purchasing.OrderInput{LocationID: locationID})

	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, true)

	assert.Contains(t, testfixture.RequireRefusal(t, err, location.ErrHasOpenDocuments).Message, "PO-000001")
}

func TestNeitherEndOfTransferInTransitCanBeArchived(t *testing.T) {
	f := testfixture.New(t)
	input := testfixture.BuildTransferInput(f.CreateItem(testfixture.Item{OnHand: 5}), f.CreateLocation("Northgate"), 5)
	f.CreateTransferInStatus(f.Owner, model.TransferInTransit, input)

	for _, locationID := range []uuid.UUID{input.FromLocationID, input.ToLocationID} {
		_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, true)

		assert.Contains(t, testfixture.RequireRefusal(t, err, location.ErrHasOpenDocuments).Message, "TR-000001")
	}
}

func TestLocationWithOnlyClosedDocumentsCanBeArchived(t *testing.T) {
	f := testfixture.New(t)
	locationID := f.CreateLocation("Northgate")
	f.CreateOrderInStatus(f.Owner, model.OrderRejected, purchasing.OrderInput{LocationID: locationID})
	f.CreateTransferInStatus(f.Owner, model.TransferCancelled, testfixture.BuildTransferInput(f.CreateItem(testfixture.Item{}), locationID, 1))

	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, true)

	assert.NoError(t, err)
}

func TestArchivedLocationTakesNoNewDocument(t *testing.T) {
	f := testfixture.New(t)
	locationID := f.CreateLocation("Northgate")
	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, true)
	require.NoError(t, err)

	_, orderErr := purchasing.CreateOrder(f.Ctx, f.DB, f.Owner.Actor, f.CompleteOrderInput(purchasing.OrderInput{LocationID: locationID}))
	_, transferErr := transfer.RequestTransfer(f.Ctx, f.DB, f.Owner.Actor, testfixture.BuildTransferInput(f.CreateItem(testfixture.Item{}), locationID, 1))

	testfixture.RequireRefusedField(t, orderErr, apperror.ErrInvalidInput, "locationId")
	testfixture.RequireRefusedField(t, transferErr, apperror.ErrInvalidInput, "toLocationId")
}

func TestOnlyOneOfConcurrentArchivingAndOrderingSucceeds(t *testing.T) {
	f := testfixture.New(t)
	for attempt := range 5 {
		input := f.CompleteOrderInput(purchasing.OrderInput{LocationID: f.CreateLocation(strconv.Itoa(attempt))})

		results := testfixture.CallConcurrently(2, func(index int) (err error) {
			if index == 0 {
				_, err = location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, input.LocationID, true)
			} else {
				_, err = purchasing.CreateOrder(f.Ctx, f.DB, f.Owner.Actor, input)
			}
			return err
		})

		assert.Len(t, lo.Compact(results), 1)
	}
}
