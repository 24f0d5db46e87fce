package httpapi

import (
	"github.com/samber/lo"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/workflow"
)

func presentOrderPage(currency money.Currency, page database.Page[purchasing.Header]) generated.PurchaseOrderPage {
	items := mapSlice(page.Items, func(header purchasing.Header) generated.PurchaseOrderHeader {
		return presentOrderHeader(currency, header)
	})
	return generated.PurchaseOrderPage{Items: items, NextCursor: lo.EmptyableToPtr(page.NextCursor)}
}

func presentOrderHeader(currency money.Currency, order purchasing.Header) generated.PurchaseOrderHeader {
	return generated.PurchaseOrderHeader{
		ID: order.ID, RefNo: order.RefNo, Status: generated.OrderStatus(order.Status), Version: order.Version,
		VendorID: order.VendorID, VendorName: order.VendorName, LocationID: order.LocationID, LocationName: order.LocationName,
		CreatedBy: order.CreatedBy, CreatedByName: order.CreatedByName, ApprovedBy: order.ApprovedBy,
		CreatedAt: order.CreatedAt, ClosedAt: order.ClosedAt, ExpectedDate: presentDate(order.ExpectedDate), IsOverdue: order.IsOverdue,
		LineCount: order.LineCount, Total: currency.FormatAmount(order.Total),
		ReceivedTotal: currency.FormatAmount(order.ReceivedTotal), OutstandingTotal: currency.FormatAmount(order.OutstandingTotal),
		AllowedActions: convertEnums[generated.OrderAction](order.Actions.Allowed),
		NextAction:     lo.EmptyableToPtr(generated.OrderAction(order.Actions.Next)),
	}
}

func presentOrder(currency money.Currency, order *purchasing.Order) generated.PurchaseOrder {
	return generated.PurchaseOrder{
		PurchaseOrderHeader: presentOrderHeader(currency, order.Header),
		Note:                order.Note,
		VendorEmail:         order.VendorEmail,
		ReorderID:           order.ReorderID,
		ReorderRefNo:        order.ReorderRefNo,
		Lines:               mapSlice(order.Lines, func(line purchasing.Line) generated.OrderLine { return presentOrderLine(currency, line) }),
		Receipts:            mapSlice(order.Receipts, func(receipt purchasing.Receipt) generated.Receipt { return presentReceipt(currency, receipt) }),
		Timeline:            mapSlice(order.Timeline, presentTimelineEvent),
	}
}

func presentOrderLine(currency money.Currency, line purchasing.Line) generated.OrderLine {
	return generated.OrderLine{
		ID: line.ID, VariantID: line.VariantID, ProductName: line.ProductName, VariantName: line.VariantName,
		Sku: line.SKU, Unit: line.Unit, VendorItemNumber: line.VendorItemNumber, OnHand: line.OnHand,
		QtyOrdered: line.QtyOrdered, QtyReceived: line.QtyReceived, QtyOutstanding: line.QtyOutstanding, Variance: line.QtyReceived - line.QtyOrdered,
		PackSize: line.PackSize, PackPrice: money.FormatUnitCost(line.PackPrice), UnitCost: money.FormatUnitCost(line.GetUnitCost()),
		Total: currency.FormatAmount(line.CalculateValue(currency, line.QtyOrdered)), ReceivedTotal: currency.FormatAmount(line.ReceivedValue),
		Flagged: line.Flagged, FlagNote: lo.EmptyableToPtr(line.FlagNote),
		LastPrice: presentLastPrice(line.LastPrice), PriceIncreasePercent: presentPriceIncrease(line.LastPrice, line.Pack),
	}
}

func presentReceipt(currency money.Currency, receipt purchasing.Receipt) generated.Receipt {
	return generated.Receipt{
		ID: receipt.ID, PackingSlipNumber: receipt.PackingSlipNumber, Note: receipt.Note, MemberName: receipt.MemberName,
		ReceivedAt: receipt.ReceivedAt, Total: currency.FormatAmount(receipt.Total),
		Lines: mapSlice(receipt.Lines, func(line model.ReceiptLine) generated.ReceiptLine {
			return generated.ReceiptLine{LineID: line.OrderLineID, Quantity: line.Quantity}
		}),
	}
}

func presentTimelineEvent(event workflow.TimelineEvent) generated.TimelineEvent {
	return generated.TimelineEvent{Action: event.Action, MemberName: event.MemberName, At: event.At, Reason: lo.EmptyableToPtr(event.Reason)}
}

func presentOrderSummary(summary *purchasing.Summary) generated.OrderSummary {
	return generated.OrderSummary{
		OpenCount: summary.OpenCount, OverdueCount: summary.OverdueCount,
		StatusCounts: mapSlice(summary.StatusCounts, func(count workflow.StatusCount) generated.OrderStatusCount {
			return generated.OrderStatusCount{Status: generated.OrderStatus(count.Status), Count: count.Count}
		}),
		Tasks: mapSlice(summary.Tasks, func(task workflow.Task) generated.OrderTask {
			return generated.OrderTask{Action: generated.OrderAction(task.Action), Count: task.Count, Statuses: convertEnums[generated.OrderStatus](task.Statuses)}
		}),
	}
}
