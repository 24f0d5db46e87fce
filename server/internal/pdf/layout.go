package pdf

const (
	columnGap  = 10.0
	rowPadding = 6.0
)

// The gray levels of the rules under a table's header and under its rows.
const (
	headerRuleGray = 0x55
	rowRuleGray    = 0xE0
)

// Paragraph is text in one style. An empty one takes no space.
type Paragraph struct {
	Style Style
	Text  string
}

// Cell is the paragraphs of one column, from top to bottom.
type Cell []Paragraph

// Column is a share of the page's width. The shares of a row add up to 1.
type Column struct {
	Header         string
	Share          float64
	IsRightAligned bool
}

// WriteRow writes one cell in each column, and keeps them on one page.
func (d *Document) WriteRow(columns []Column, cells ...Cell) {
	d.writeCells(columns, cells, 0)
}

// WriteTable writes ruled rows under a header that is repeated on each page.
func (d *Document) WriteTable(columns []Column, rows [][]Cell) {
	header := make([]Cell, len(columns))
	for index, column := range columns {
		header[index] = Cell{{StyleLabel, column.Header}}
	}
	d.writeRuledRow(columns, header, headerRuleGray)
	d.writeTableHeader = func() { d.writeRuledRow(columns, header, headerRuleGray) }
	for _, row := range rows {
		d.writeRuledRow(columns, row, rowRuleGray)
	}
	d.writeTableHeader = nil
}

func (d *Document) writeRuledRow(columns []Column, cells []Cell, ruleGray int) {
	d.writeCells(columns, cells, rowPadding)
	d.file.SetDrawColor(ruleGray, ruleGray, ruleGray)
	d.file.Line(margin, d.file.GetY(), margin+d.getContentWidth(), d.file.GetY())
}

func (d *Document) writeCells(columns []Column, cells []Cell, padding float64) {
	textWidth := d.getContentWidth() - columnGap*float64(len(columns)-1)
	wrappedCells := make([]Cell, len(cells))
	rowHeight := 0.0
	for index, cell := range cells {
		wrappedCells[index] = d.wrapCell(cell, columns[index].Share*textWidth)
		rowHeight = max(rowHeight, measureHeight(wrappedCells[index]))
	}
	d.reserveHeight(rowHeight + 2*padding)

	left, top := margin, d.file.GetY()+padding
	for index, lines := range wrappedCells {
		width, alignment := columns[index].Share*textWidth, "L"
		if columns[index].IsRightAligned {
			alignment = "R"
		}
		d.file.SetXY(left, top)
		for _, line := range lines {
			d.applyStyle(line.Style)
			d.file.CellFormat(width, line.Style.size*lineSpacing, line.Text, "", 2, alignment, false, 0, "")
		}
		left += width + columnGap
	}
	d.file.SetY(top + rowHeight + padding)
}

// wrapCell returns one paragraph for each line that cell takes at width.
func (d *Document) wrapCell(cell Cell, width float64) Cell {
	var lines Cell
	for _, paragraph := range cell {
		d.applyStyle(paragraph.Style)
		for _, text := range d.file.SplitText(cleanText(paragraph.Text), width) {
			lines = append(lines, Paragraph{paragraph.Style, text})
		}
	}
	return lines
}

func measureHeight(lines Cell) float64 {
	height := 0.0
	for _, line := range lines {
		height += line.Style.size * lineSpacing
	}
	return height
}
