package purchasing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/pdf"
)

const (
	printedDateLayout = "January 2, 2006"
	sectionSpacing    = 16
	// maxLineBreakCount keeps a text of many short lines from outgrowing the page. Further lines run on.
	maxLineBreakCount = 10
)

var (
	letterPaperCurrencies = []money.Currency{"USD", "CAD", "MXN"}
	numberPrinter         = message.NewPrinter(language.English)

	// statusWarnings keeps an order that is not in force from passing for one that is.
	statusWarnings = map[model.DocumentStatus]string{
		model.OrderDraft:     "Draft, not approved",
		model.OrderSubmitted: "Awaiting approval",
		model.OrderRejected:  "Rejected, do not fill",
		model.OrderCancelled: "Cancelled, do not fill",
	}

	titleColumns = []pdf.Column{{Share: 0.6}, {Share: 0.4, IsRightAligned: true}}
	partyColumns = []pdf.Column{{Share: 0.5}, {Share: 0.5}}
	// The last of dateColumns starts where the last of partyColumns does.
	dateColumns = []pdf.Column{{Share: 0.245}, {Share: 0.245}, {Share: 0.51}}
	noteColumns = []pdf.Column{{Share: 1}}
	lineColumns = []pdf.Column{
		{Header: "#", Share: 0.045},
		{Header: "Item", Share: 0.385},
		{Header: "Quantity", Share: 0.1, IsRightAligned: true},
		{Header: "Unit", Share: 0.15},
		{Header: "Price", Share: 0.15, IsRightAligned: true},
		{Header: "Amount", Share: 0.17, IsRightAligned: true},
	}
)

// File is a rendered document.
type File struct {
	Name    string
	Content []byte
}

// printedOrder is an order with every party that its PDF and its mail name.
type printedOrder struct {
	order        *model.PurchaseOrder
	lines        []Line
	organization model.Organization
	vendor       model.Vendor
	destination  model.Location
	creator      model.Member
	orderDate    time.Time
}

// RenderOrderPDF returns an order for one of the actor's locations as a PDF for its vendor.
func RenderOrderPDF(ctx context.Context, db *database.Database, actor authorization.Actor, orderID uuid.UUID) (*File, error) {
	order, err := findOrder(db.Query(ctx), actor, orderID)
	if err != nil {
		return nil, err
	}
	printed, err := loadPrintedOrder(db.Query(ctx), order)
	if err != nil {
		return nil, err
	}
	return printed.renderPDF()
}

func loadPrintedOrder(query *gorm.DB, order *model.PurchaseOrder) (*printedOrder, error) {
	printed := &printedOrder{order: order}
	err := errors.Join(
		query.Take(&printed.organization, "id = ?", order.OrgID).Error,
		query.Take(&printed.vendor, "id = ?", order.VendorID).Error,
		query.Take(&printed.destination, "id = ?", order.LocationID).Error,
		query.Take(&printed.creator, "id = ?", order.CreatedBy).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("load parties of order %s: %w", order.ID, err)
	}
	if printed.lines, err = loadLines(query, order); err != nil {
		return nil, err
	}
	printed.orderDate, err = calendar.GetDate(order.CreatedAt, printed.organization.TimeZone)
	return printed, err
}

func (p *printedOrder) renderPDF() (*File, error) {
	currency, paperSize := p.organization.Currency, "A4"
	if slices.Contains(letterPaperCurrencies, currency) {
		paperSize = "Letter"
	}
	document := pdf.NewDocument(pdf.Options{Title: "Purchase order " + p.order.RefNo, PaperSize: paperSize, CreatedAt: p.order.UpdatedAt})
	document.WriteRow(titleColumns,
		pdf.Cell{{Style: pdf.StyleHeading, Text: p.organization.Name}},
		pdf.Cell{
			{Style: pdf.StyleTitle, Text: "Purchase order"},
			{Style: pdf.StyleHeading, Text: p.order.RefNo},
			{Style: pdf.StyleStrong, Text: statusWarnings[p.order.Status]},
		})
	document.AddSpace(sectionSpacing)
	document.WriteRow(partyColumns, p.describeVendor(), buildBlock("Ship to", p.destination.Name, splitLines(p.destination.Address)...))
	document.AddSpace(sectionSpacing)
	document.WriteRow(dateColumns,
		buildDateBlock("Order date", &p.orderDate), buildDateBlock("Needed by", p.order.ExpectedDate),
		buildBlock("Contact", "", p.creator.DisplayName, p.creator.Email))
	document.AddSpace(sectionSpacing)

	rows := make([][]pdf.Cell, len(p.lines))
	for index, line := range p.lines {
		rows[index] = describeLine(currency, index+1, line)
	}
	document.WriteTable(lineColumns, rows)
	document.AddSpace(sectionSpacing / 2)
	document.WriteRow(titleColumns, nil, pdf.Cell{
		{Style: pdf.StyleLabel, Text: fmt.Sprintf("Total (%s)", currency)},
		{Style: pdf.StyleHeading, Text: currency.FormatForDisplay(p.order.Total)},
	})
	if p.order.Note != "" {
		document.WriteRow(noteColumns, buildBlock("Notes", "", splitLines(p.order.Note)...))
	}
	content, err := document.Render("Please quote " + p.order.RefNo + " on the packing slip and the invoice")
	return &File{Name: p.order.RefNo + ".pdf", Content: content}, err
}

func (p *printedOrder) describeVendor() pdf.Cell {
	vendor := p.vendor
	return buildBlock("Vendor", vendor.Name, vendor.ContactName, vendor.Email, vendor.Phone, addPrefix("Account ", vendor.AccountNumber))
}

// describeLine counts packs, as the vendor does, and adds the stock units that they hold.
func describeLine(currency money.Currency, lineNumber int, line Line) []pdf.Cell {
	unit, unitDetail := line.Unit, ""
	if line.PackSize > 1 {
		unit = numberPrinter.Sprintf("pack of %d", line.PackSize)
		unitDetail = numberPrinter.Sprintf("%d × %s", line.QtyOrdered, line.Unit)
	}
	codes := "SKU " + line.SKU
	if line.VendorItemNumber != "" {
		codes = "Your item " + line.VendorItemNumber + " · Our " + codes
	}
	buildCell := func(text, detail string) pdf.Cell {
		return pdf.Cell{{Style: pdf.StyleBody, Text: text}, {Style: pdf.StyleSecondary, Text: detail}}
	}
	return []pdf.Cell{
		buildCell(strconv.Itoa(lineNumber), ""),
		buildCell(line.FormatItemName(), codes),
		buildCell(numberPrinter.Sprintf("%d", line.QtyOrdered/line.PackSize), ""),
		buildCell(unit, unitDetail),
		buildCell(currency.FormatForDisplay(line.PackPrice), ""),
		buildCell(currency.FormatForDisplay(line.CalculateValue(currency, line.QtyOrdered)), ""),
	}
}

// buildBlock returns a label over a name and details.
func buildBlock(label, name string, details ...string) pdf.Cell {
	cell := pdf.Cell{{Style: pdf.StyleLabel, Text: label}, {Style: pdf.StyleStrong, Text: name}}
	for _, detail := range details {
		cell = append(cell, pdf.Paragraph{Style: pdf.StyleBody, Text: detail})
	}
	return cell
}

func buildDateBlock(label string, date *time.Time) pdf.Cell {
	if date == nil {
		return nil
	}
	return buildBlock(label, "", date.Format(printedDateLayout))
}

func splitLines(text string) []string {
	return strings.SplitN(text, "\n", maxLineBreakCount+1)
}

func addPrefix(prefix, text string) string {
	if text == "" {
		return ""
	}
	return prefix + text
}
