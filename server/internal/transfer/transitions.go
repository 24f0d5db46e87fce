// Package transfer moves stock between locations through request, approval, dispatch and confirmation.
package transfer

import (
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/workflow"
)

// The actions on a transfer.
const (
	ActionApprove  workflow.Action = "approve"
	ActionReject   workflow.Action = "reject"
	ActionDispatch workflow.Action = "dispatch"
	ActionConfirm  workflow.Action = "confirm"
	ActionCancel   workflow.Action = "cancel"
)

type statuses = []model.DocumentStatus

var alwaysTask = workflow.AlwaysTask[*model.Transfer]

// transitions applies to a member of either location; nobody else can load the transfer.
var transitions = workflow.Table[*model.Transfer]{
	{
		Action: ActionApprove, OperationID: "approveTransfer", PastTense: "approved",
		From: statuses{model.TransferRequested}, To: model.TransferApproved, Authorize: requireSource, IsTask: alwaysTask,
	},
	{
		Action: ActionReject, OperationID: "rejectTransfer", PastTense: "rejected",
		From: statuses{model.TransferRequested}, To: model.TransferRejected, Authorize: requireSource,
	},
	{
		Action: ActionDispatch, OperationID: "dispatchTransfer", PastTense: "dispatched",
		From: statuses{model.TransferApproved}, To: model.TransferInTransit, Authorize: requireSource, IsTask: alwaysTask,
	},
	{
		Action: ActionConfirm, OperationID: "confirmTransfer", PastTense: "confirmed",
		From: statuses{model.TransferInTransit}, To: model.TransferCompleted, Authorize: requireDestination, IsTask: alwaysTask,
	},
	{
		Action: ActionCancel, OperationID: "cancelTransfer", PastTense: "cancelled",
		From: statuses{model.TransferRequested, model.TransferApproved}, To: model.TransferCancelled, Authorize: authorizeCancel,
	},
}

func requireEitherLocation(actor authorization.Actor, transfer *model.Transfer) error {
	if actor.HasLocation(transfer.FromLocationID) {
		return nil
	}
	return actor.RequireLocation(transfer.ToLocationID)
}

func requireSource(actor authorization.Actor, transfer *model.Transfer) error {
	if !actor.HasLocation(transfer.FromLocationID) {
		return apperror.ErrForbidden.WithMessage("Only someone at the sending location can do this.")
	}
	return nil
}

func requireDestination(actor authorization.Actor, transfer *model.Transfer) error {
	if !actor.HasLocation(transfer.ToLocationID) {
		return apperror.ErrForbidden.WithMessage("Only someone at the receiving location can do this.")
	}
	return nil
}

func authorizeCancel(actor authorization.Actor, transfer *model.Transfer) error {
	if actor.Role == model.RoleStaff && transfer.RequestedBy != actor.MemberID {
		return apperror.ErrForbidden.WithMessage("Only a manager or the person who asked for this transfer can cancel it.")
	}
	return nil
}
