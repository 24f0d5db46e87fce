package purchasing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/vendors"
	"parwell.app/server/internal/workflow"
)

// Order is a purchase order in full, as one member sees it.
type Order struct {
	Header
	Lines    []Line
	Receipts []Receipt
	Timeline []workflow.TimelineEvent
}

// Line is an order line with its item and the quantity at the destination.
type Line struct {
	model.OrderLine
	model.LineItem
	OnHand         int
	QtyOutstanding int `gorm:"-"`
	// LastPrice is set until the order's own first delivery.
	LastPrice *vendors.LastPrice `gorm:"-"`
}

// Receipt is a delivery with its lines.
type Receipt struct {
	model.Receipt
	MemberName string
	Lines      []model.ReceiptLine `gorm:"-"`
}

// GetOrder returns an order for one of the actor's locations.
func GetOrder(ctx context.Context, db *database.Database, actor authorization.Actor, orderID uuid.UUID) (*Order, error) {
	return loadOrder(db.Query(ctx), actor, orderID, db.Now())
}

func findOrder(query *gorm.DB, actor authorization.Actor, orderID uuid.UUID) (*model.PurchaseOrder, error) {
	order, err := database.FindOne[model.PurchaseOrder](query.Where("org_id = ? AND id = ?", actor.OrgID, orderID))
	if err != nil {
		return nil, err
	}
	return order, actor.RequireLocation(order.LocationID)
}

func loadOrder(query *gorm.DB, actor authorization.Actor, orderID uuid.UUID, now time.Time) (*Order, error) {
	today, err := calendar.GetDate(now, actor.TimeZone)
	if err != nil {
		return nil, err
	}
	header, err := database.FindOne[Header](selectHeaders(query, actor, today).Where("purchase_orders.id = ?", orderID))
	if err != nil {
		return nil, err
	}
	if err := actor.RequireLocation(header.LocationID); err != nil {
		return nil, err
	}
	header.Actions = transitions.ListActions(actor, &header.PurchaseOrder)
	order := &Order{Header: *header}
	if order.Lines, err = loadLines(query, &order.PurchaseOrder); err != nil {
		return nil, err
	}
	if order.Receipts, err = loadReceipts(query, orderID); err != nil {
		return nil, err
	}
	if order.Timeline, err = workflow.ListTimeline(query, orderID); err != nil {
		return nil, err
	}
	if len(order.Receipts) == 0 && order.ClosedAt == nil {
		err = addLastPrices(query, actor, order.Lines)
	}
	return order, err
}

func loadLines(query *gorm.DB, order *model.PurchaseOrder) ([]Line, error) {
	lines, err := database.FindAll[Line](query.Table("order_lines").
		Select("order_lines.*, coalesce(stock_levels.on_hand, 0) AS on_hand, "+model.LineItemColumns).
		Joins(`JOIN variants ON variants.id = order_lines.variant_id
			JOIN products ON products.id = variants.product_id
			LEFT JOIN stock_levels ON stock_levels.variant_id = variants.id AND stock_levels.location_id = ?`, order.LocationID).
		Where("order_id = ?", order.ID).
		Order("position"))
	for index, line := range lines {
		lines[index].QtyOutstanding = getOutstanding(order, line.OrderLine)
	}
	return lines, err
}

func loadReceipts(query *gorm.DB, orderID uuid.UUID) ([]Receipt, error) {
	receipts, err := database.FindAll[Receipt](query.Table("receipts").
		Select("receipts.*, members.display_name AS member_name").
		Joins("JOIN members ON members.id = receipts.member_id").
		Where("order_id = ?", orderID).
		Order("received_at, receipts.id"))
	if err != nil || len(receipts) == 0 {
		return nil, err
	}
	lines, err := database.FindAll[model.ReceiptLine](query.
		Where("receipt_id IN (SELECT id FROM receipts WHERE order_id = ?)", orderID).Order("order_line_id"))
	linesByReceipt := lo.GroupBy(lines, func(line model.ReceiptLine) uuid.UUID { return line.ReceiptID })
	for index, receipt := range receipts {
		receipts[index].Lines = linesByReceipt[receipt.ID]
	}
	return receipts, err
}

func addLastPrices(query *gorm.DB, actor authorization.Actor, lines []Line) error {
	lastPrices, err := vendors.FindLastPrices(query, actor, listVariantIDs(lines))
	for index, line := range lines {
		lines[index].LastPrice = lastPrices[line.VariantID]
	}
	return err
}

func listVariantIDs(lines []Line) []uuid.UUID {
	return lo.Map(lines, func(line Line, _ int) uuid.UUID { return line.VariantID })
}
