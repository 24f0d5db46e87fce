package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestTransferWithShortfallRunsFromRequestToConfirmation(t *testing.T) {
	f := testfixture.New(t)
	source, destinationID := f.CreateItem(testfixture.Item{OnHand: 10}), f.CreateLocation("Northgate")
	manager, sender, receiver := f.CreateManager(f.LocationID), f.CreateStaff(f.LocationID), f.CreateStaff(destinationID)
	requested := testfixture.DecodeResponse[generated.Transfer](t, f.Send(receiver, http.MethodPost, "/transfers", testfixture.JSON{
		"fromLocationId": f.LocationID, "toLocationId": destinationID, "lines": []testfixture.JSON{{"variantId": source.VariantID, "quantity": 6}},
	}), http.StatusCreated)
	lineID := requested.Lines[0].ID
	postAction := func(user *testfixture.User, action string, body any) generated.Transfer {
		response := f.Send(user, http.MethodPost, "/transfers/"+requested.ID.String()+"/"+action, body)
		return testfixture.DecodeResponse[generated.Transfer](t, response, http.StatusOK)
	}

	postAction(manager, "approve", nil)
	postAction(sender, "dispatch", testfixture.JSON{"lines": []testfixture.JSON{{"lineId": lineID, "qtySent": 5}}})
	completed := postAction(receiver, "confirm", testfixture.JSON{"lines": []testfixture.JSON{{"lineId": lineID, "qtyReceived": 4}}})

	line := completed.Lines[0]
	assert.EqualValues(t, "completed", completed.Status)
	assert.Equal(t, []int{6, 5, 4, 5}, []int{line.QtyRequested, line.QtySent, *line.QtyReceived, line.Available})
	assert.Equal(t, &manager.MemberID, completed.ApprovedBy)
	assert.Equal(t, &receiver.MemberID, completed.ConfirmedBy)
	assert.Equal(t, 4, f.GetLevel(model.StockLevelKey{LocationID: destinationID, VariantID: source.VariantID}).OnHand)
}

func TestRejectingTransferNeedsReason(t *testing.T) {
	scene := newAccessScene(t, accessCase{})
	detail := createSiteTransfer(scene, scene.member, model.TransferRequested)

	response := scene.Send(scene.Owner, http.MethodPost, "/transfers/"+detail.ID.String()+"/reject", testfixture.JSON{"reason": "  "})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Code)
}
