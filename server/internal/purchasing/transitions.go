// Package purchasing takes a purchase order from draft through delivery to reconciliation.
package purchasing

import (
	"slices"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

// The actions on a purchase order.
const (
	ActionEdit       workflow.Action = "edit"
	ActionSubmit     workflow.Action = "submit"
	ActionApprove    workflow.Action = "approve"
	ActionReject     workflow.Action = "reject"
	ActionSend       workflow.Action = "send"
	ActionCancel     workflow.Action = "cancel"
	ActionReschedule workflow.Action = "reschedule"
	ActionReceive    workflow.Action = "receive"
	ActionReconcile  workflow.Action = "reconcile"
	ActionCopy       workflow.Action = "copy"
)

// ErrOwnOrder is returned when a manager would decide on an order that they created.
var ErrOwnOrder = apperror.New(apperror.KindForbidden, "own_order", "Another manager or the owner must decide on an order that you created.")

type statuses = []model.DocumentStatus

var (
	awaitingDeliveryStatuses = statuses{model.OrderSent, model.OrderPartiallyReceived}
	closedStatuses           = statuses{model.OrderRejected, model.OrderCancelled, model.OrderReconciled}
	alwaysTask               = workflow.AlwaysTask[*model.PurchaseOrder]
)

// transitions applies to a member of the order's location; nobody else can load the order.
var transitions = workflow.Table[*model.PurchaseOrder]{
	{
		Action: ActionEdit, OperationID: "updatePurchaseOrder", PastTense: "updated",
		From: statuses{model.OrderDraft},
	},
	{
		Action: ActionSubmit, OperationID: "submitPurchaseOrder", PastTense: "submitted",
		From: statuses{model.OrderDraft}, To: model.OrderSubmitted, IsTask: isCreator,
	},
	{
		Action: ActionApprove, OperationID: "approvePurchaseOrder", PastTense: "approved",
		From: statuses{model.OrderSubmitted}, To: model.OrderApproved, Authorize: authorizeDecision, IsTask: alwaysTask,
	},
	{
		Action: ActionReject, OperationID: "rejectPurchaseOrder", PastTense: "rejected",
		From: statuses{model.OrderSubmitted}, To: model.OrderRejected, Authorize: authorizeDecision,
	},
	{
		Action: ActionSend, OperationID: "sendPurchaseOrder", PastTense: "sent",
		From: statuses{model.OrderApproved}, To: model.OrderSent, IsTask: isResponsible,
	},
	{
		Action: ActionCancel, OperationID: "cancelPurchaseOrder", PastTense: "cancelled",
		From: statuses{model.OrderDraft, model.OrderSubmitted, model.OrderApproved}, To: model.OrderCancelled, Authorize: authorizeCancel,
	},
	{
		Action: ActionReschedule, OperationID: "setOrderExpectedDate", PastTense: "updated",
		From: statuses{model.OrderSubmitted, model.OrderApproved, model.OrderSent, model.OrderPartiallyReceived},
	},
	{
		Action: ActionReceive, OperationID: "receivePurchaseOrder", PastTense: "received",
		From: awaitingDeliveryStatuses, IsTask: alwaysTask,
	},
	{
		Action: ActionReconcile, OperationID: "reconcilePurchaseOrder", PastTense: "reconciled",
		From: statuses{model.OrderSent, model.OrderPartiallyReceived, model.OrderReceived}, To: model.OrderReconciled, IsTask: isFullyReceived,
	},
	{
		Action: ActionCopy, OperationID: "copyPurchaseOrder", PastTense: "copied",
		From: slices.Concat(closedStatuses, model.OpenOrderStatuses),
	},
}

func isCreator(actor authorization.Actor, order *model.PurchaseOrder) bool {
	return order.CreatedBy == actor.MemberID
}

func isResponsible(actor authorization.Actor, order *model.PurchaseOrder) bool {
	return isCreator(actor, order) || actor.Role != model.RoleStaff
}

func isFullyReceived(_ authorization.Actor, order *model.PurchaseOrder) bool {
	return order.Status == model.OrderReceived
}

func authorizeDecision(actor authorization.Actor, order *model.PurchaseOrder) error {
	if isCreator(actor, order) && !actor.IsOwner() {
		return ErrOwnOrder
	}
	return nil
}

func authorizeCancel(actor authorization.Actor, order *model.PurchaseOrder) error {
	if !isResponsible(actor, order) {
		return apperror.ErrForbidden.WithMessage("Only a manager or the person who created this order can cancel it.")
	}
	return nil
}
