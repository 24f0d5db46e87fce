package purchasing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/workflow"
)

func (f orderFixture) getSummary(user *testfixture.User, locationID *uuid.UUID) *purchasing.Summary {
	f.T.Helper()
	summary, err := purchasing.GetSummary(f.Ctx, f.DB, user.Actor, locationID)
	require.NoError(f.T, err)
	return summary
}

func TestSummaryCountsOpenOrdersByStatus(t *testing.T) {
	f := newFixture(t)
	for _, status := range []model.DocumentStatus{model.OrderSent, model.OrderDraft, model.OrderSent, model.OrderCancelled, model.OrderReconciled} {
		f.CreateOrderInStatus(f.Owner, status, purchasing.OrderInput{ExpectedDate: buildMarchDate(1)})
	}

	summary := f.getSummary(f.Owner, nil)

	assert.Equal(t, []workflow.StatusCount{{Status: model.OrderDraft, Count: 1}, {Status: model.OrderSent, Count: 2}}, summary.StatusCounts)
	assert.Equal(t, []int{3, 2}, []int{summary.OpenCount, summary.OverdueCount})
}

func TestSummaryCoversSelectedLocation(t *testing.T) {
	f := newFixture(t)
	f.createOrder(model.OrderDraft)
	f.CreateOrderInStatus(f.Owner, model.OrderDraft, purchasing.OrderInput{LocationID: f.CreateLocation("Northgate")})

	assert.Equal(t, 1, f.getSummary(f.Owner, &f.LocationID).OpenCount)
}

func TestTasksAreStepsThatWaitForMember(t *testing.T) {
	f := newFixture(t)
	creator, manager := f.CreateStaff(f.LocationID), f.CreateManager(f.LocationID)
	for _, status := range model.OpenOrderStatuses {
		f.CreateOrderInStatus(creator, status, purchasing.OrderInput{})
	}
	f.CreateOrderInStatus(manager, model.OrderSubmitted, purchasing.OrderInput{})
	type taskCounts = map[workflow.Action]int

	for name, testCase := range map[string]struct {
		user     *testfixture.User
		expected taskCounts
	}{
		"creator":     {creator, taskCounts{"submit": 1, "send": 1, "receive": 2}},
		"other staff": {f.CreateStaff(f.LocationID), taskCounts{"receive": 2}},
		"manager":     {manager, taskCounts{"approve": 1, "send": 1, "receive": 2, "reconcile": 1}},
		"owner":       {f.Owner, taskCounts{"approve": 2, "send": 1, "receive": 2, "reconcile": 1}},
	} {
		actual := lo.Associate(f.getSummary(testCase.user, nil).Tasks, func(task workflow.Task) (workflow.Action, int) { return task.Action, task.Count })

		assert.Equal(t, testCase.expected, actual, name)
	}
}
