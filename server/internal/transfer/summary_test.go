package transfer_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/transfer"
	"parwell.app/server/internal/workflow"
)

func (f transferFixture) getSummary(user *testfixture.User) *transfer.Summary {
	f.T.Helper()
	summary, err := transfer.GetSummary(f.Ctx, f.DB, user.Actor, nil)
	require.NoError(f.T, err)
	return summary
}

func TestSummaryTotalsOnlyStockInTransit(t *testing.T) {
	f := newFixture(t)
	f.createTransfer(model.TransferInTransit, 2, 3)
	f.createTransfer(model.TransferApproved, 1)
	f.createTransfer(model.TransferCompleted, 1)

	summary := f.getSummary(f.Owner)

	assert.Equal(t, []int{2, 5}, []int{summary.OpenCount, summary.InTransitUnitCount})
	assert.Equal(t, "20", summary.InTransitValue.String())
}

func TestTasksAreStepsThatWaitForMember(t *testing.T) {
	f := newFixture(t)
	for _, status := range model.PendingTransferStatuses {
		f.createTransfer(status, 1)
	}

	for name, testCase := range map[string]struct {
		user     *testfixture.User
		expected []workflow.Action
	}{
		"owner":               {f.Owner, []workflow.Action{"approve", "dispatch", "confirm"}},
		"source manager":      {f.CreateManager(f.LocationID), []workflow.Action{"approve", "dispatch"}},
		"source staff":        {f.CreateStaff(f.LocationID), []workflow.Action{"dispatch"}},
		"destination manager": {f.CreateManager(f.destination.LocationID), []workflow.Action{"confirm"}},
		"outsider":            {f.CreateManager(f.CreateLocation("Riverside")), []workflow.Action{}},
	} {
		actions := lo.Map(f.getSummary(testCase.user).Tasks, func(task workflow.Task, _ int) workflow.Action { return task.Action })

		assert.Equal(t, testCase.expected, actions, name)
	}
}
