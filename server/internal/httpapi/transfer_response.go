package httpapi

import (
	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/transfer"
	"parwell.app/server/internal/workflow"
)

func presentTransferHeader(header transfer.Header) generated.TransferHeader {
	return generated.TransferHeader{
		ID: header.ID, RefNo: header.RefNo, Status: generated.TransferStatus(header.Status), Version: header.Version,
		FromLocationID: header.FromLocationID, FromLocationName: header.FromLocationName,
		ToLocationID: header.ToLocationID, ToLocationName: header.ToLocationName,
		RequestedBy: header.RequestedBy, RequestedByName: header.RequestedByName, ApprovedBy: header.ApprovedBy, ConfirmedBy: header.ConfirmedBy,
		CreatedAt: header.CreatedAt, UpdatedAt: header.UpdatedAt,
		LineCount: header.LineCount, FirstItemName: header.FormatItemName(), TotalSent: header.TotalSent, TotalReceived: header.TotalReceived,
		AllowedActions: convertEnums[generated.TransferAction](header.Actions.Allowed),
		NextAction:     lo.EmptyableToPtr(generated.TransferAction(header.Actions.Next)),
	}
}

func presentTransfer(detail *transfer.Detail) generated.Transfer {
	return generated.Transfer{
		TransferHeader: presentTransferHeader(detail.Header),
		Note:           detail.Note,
		Lines:          mapSlice(detail.Lines, presentTransferLine),
		Timeline:       mapSlice(detail.Timeline, presentTimelineEvent),
	}
}

func presentTransferLine(line transfer.Line) generated.TransferLine {
	return generated.TransferLine{
		ID: line.ID, VariantID: line.VariantID, ProductName: line.ProductName, VariantName: line.VariantName, Sku: line.SKU, Unit: line.Unit,
		QtyRequested: line.QtyRequested, QtySent: line.QtySent, QtyReceived: line.QtyReceived, Available: line.Available,
	}
}

func presentTransferSummary(currency money.Currency, summary *transfer.Summary) generated.TransferSummary {
	return generated.TransferSummary{
		PendingCount: summary.OpenCount, InTransitUnitCount: summary.InTransitUnitCount, InTransitValue: currency.FormatAmount(summary.InTransitValue),
		StatusCounts: mapSlice(summary.StatusCounts, func(count workflow.StatusCount) generated.TransferStatusCount {
			return generated.TransferStatusCount{Status: generated.TransferStatus(count.Status), Count: count.Count}
		}),
		Tasks: mapSlice(summary.Tasks, func(task workflow.Task) generated.TransferTask {
			// Each action on a transfer is the next one in exactly one status.
			return generated.TransferTask{Action: generated.TransferAction(task.Action), Count: task.Count, Status: generated.TransferStatus(task.Statuses[0])}
		}),
	}
}
