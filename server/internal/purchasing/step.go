package purchasing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/workflow"
)

// Target names the order of an action. Version is checked when it is not nil.
type Target struct {
	OrderID uuid.UUID
	Version *int
}

// step is an action in progress on a locked order. A use case changes order, lines and entry.
type step struct {
	tx    *database.Transaction
	actor authorization.Actor
	order *model.PurchaseOrder
	lines []Line
	entry model.ActivityEntry
}

// runStep locks an order, checks action against the transition table, moves the order to the action's status
// and calls apply, which may be nil. It then saves the order with its totals, and logs the step.
func runStep(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, action workflow.Action, apply func(*step) error) (*Order, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Order, error) {
		order, err := findOrder(tx.Scopes(database.LockForUpdate("purchase_orders")), actor, target.OrderID)
		if err != nil {
			return nil, err
		}
		transition, err := transitions.Require(actor, order, action, target.Version)
		if err != nil {
			return nil, err
		}
		lines, err := loadLines(tx.DB, order)
		if err != nil {
			return nil, err
		}
		current := &step{tx: tx, actor: actor, order: order, lines: lines, entry: newEntry(order, transition.PastTense)}
		statusBefore := order.Status
		if transition.To != "" {
			order.Status = transition.To
		}
		if apply != nil {
			if err := apply(current); err != nil {
				return nil, err
			}
		}
		if err := current.save(statusBefore); err != nil {
			return nil, err
		}
		return loadOrder(tx.DB, actor, order.ID, tx.Now)
	})
}

func (s *step) save(statusBefore model.DocumentStatus) error {
	if s.order.Status != statusBefore {
		s.entry.Before["status"], s.entry.After["status"] = statusBefore, s.order.Status
	}
	if len(s.entry.After) == 0 {
		return nil
	}
	if slices.Contains(closedStatuses, s.order.Status) {
		s.order.ClosedAt = &s.tx.Now
	}
	updateTotals(s.order, s.actor.Currency, s.getRows())
	if err := workflow.SaveDocument(s.tx, s.order); err != nil {
		return err
	}
	return activity.AppendEntry(s.tx, s.actor, s.entry)
}

func (s *step) getRows() []model.OrderLine {
	return lo.Map(s.lines, func(line Line, _ int) model.OrderLine { return line.OrderLine })
}

func (s *step) getLineIDs() []uuid.UUID {
	return lo.Map(s.lines, func(line Line, _ int) uuid.UUID { return line.ID })
}

func updateTotals(order *model.PurchaseOrder, currency money.Currency, lines []model.OrderLine) {
	order.LineCount, order.Total, order.ReceivedTotal, order.OutstandingTotal = len(lines), decimal.Zero, decimal.Zero, decimal.Zero
	for _, line := range lines {
		order.Total = order.Total.Add(line.CalculateValue(currency, line.QtyOrdered))
		order.ReceivedTotal = order.ReceivedTotal.Add(line.ReceivedValue)
		order.OutstandingTotal = order.OutstandingTotal.Add(line.CalculateValue(currency, getOutstanding(order, line)))
	}
}

// getOutstanding returns the quantity that is still expected. Closing an order ends it.
func getOutstanding(order *model.PurchaseOrder, line model.OrderLine) int {
	if order.ClosedAt != nil {
		return 0
	}
	return line.GetShortfall()
}

func newEntry(order *model.PurchaseOrder, action string) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityPurchaseOrder, EntityID: order.ID.String(), EntityName: order.RefNo, Action: action,
		LocationIDs: model.UUIDArray{order.LocationID}, Before: model.Fields{}, After: model.Fields{},
	}
}
