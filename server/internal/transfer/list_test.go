package transfer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
)

func TestListTransfersFilters(t *testing.T) {
	f := newFixture(t)
	northgateID, riversideID := f.destination.LocationID, f.CreateLocation("Riverside")
	f.createTransfer(model.TransferInTransit, 1)
	for _, route := range [][2]uuid.UUID{{northgateID, f.LocationID}, {northgateID, riversideID}} {
		f.CreateTransferInStatus(f.Owner, model.TransferRequested, transfer.Input{FromLocationID: route[0], ToLocationID: route[1], Lines: f.buildInput(1).Lines})
	}
	staff := f.CreateStaff(f.LocationID)

	for name, testCase := range map[string]struct {
		user     *testfixture.User
		filter   transfer.Filter
		expected []string
	}{
		"owner":            {f.Owner, transfer.Filter{}, []string{"TR-000003", "TR-000002", "TR-000001"}},
		"staff":            {staff, transfer.Filter{}, []string{"TR-000002", "TR-000001"}},
		"incoming":         {staff, transfer.Filter{Direction: transfer.DirectionIncoming}, []string{"TR-000002"}},
		"outgoing":         {staff, transfer.Filter{Direction: transfer.DirectionOutgoing}, []string{"TR-000001"}},
		"location":         {f.Owner, transfer.Filter{LocationID: &riversideID}, []string{"TR-000003"}},
		"status":           {f.Owner, transfer.Filter{Statuses: []model.DocumentStatus{model.TransferInTransit}}, []string{"TR-000001"}},
		"reference number": {f.Owner, transfer.Filter{Search: "TR-000002"}, []string{"TR-000002"}},
	} {
		headers := testfixture.CollectPages(t, 2, func(request database.PageRequest) (database.Page[transfer.Header], error) {
			return transfer.ListTransfers(f.Ctx, f.DB, testCase.user.Actor, testCase.filter, request)
		})

		assert.Equal(t, testCase.expected, lo.Map(headers, func(header transfer.Header, _ int) string { return header.RefNo }), name)
	}
}
