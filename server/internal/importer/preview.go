package importer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/model"
)

const previewRowCount = 100

// Preview describes what an upload changes, or has changed once it is committed.
type Preview struct {
	ID          uuid.UUID
	Kind        Kind
	FileName    string
	IsCommitted bool
	LocationID  *uuid.UUID
	VendorID    *uuid.UUID
	Columns     []Column
	Questions   []Question
	// Blockers are messages for the user about what prevents a commit.
	Blockers []string
	Summary  Summary
	// Rows and Errors hold at most previewRowCount elements each.
	Rows   []RowPreview
	Errors []RowError
}

// addRow counts row, and lists it while there are fewer than previewRowCount.
func (p *Preview) addRow(row RowPreview) {
	switch row.Effect {
	case EffectCreate:
		p.Summary.CreatedCount++
	case EffectUpdate:
		p.Summary.UpdatedCount++
	case EffectUnchanged:
		p.Summary.UnchangedCount++
	}
	p.Summary.TotalQuantity += lo.FromPtr(row.Quantity)
	if len(p.Rows) < previewRowCount {
		p.Rows = append(p.Rows, row)
	}
}

// Column is a column of the file with the field that it is mapped to.
type Column struct {
	Index   int
	Header  string
	Field   Field
	Samples []string
}

// Question is an ambiguity that only the user can resolve. Answer is empty while it is open.
type Question struct {
	Key     string
	Message string
	Options []QuestionOption
	Answer  string
}

// QuestionOption is one possible answer.
type QuestionOption struct {
	Value string
	Label string
}

// Summary counts the effects of a file. Rows that are lots of one SKU count as one variant.
type Summary struct {
	RowCount        int
	CreatedCount    int
	UpdatedCount    int
	UnchangedCount  int
	InvalidRowCount int
	TotalQuantity   int
	NewVendorCount  int
}

// Effect is what an import does to one variant or vendor item.
type Effect string

// The effects of an import.
const (
	EffectCreate    Effect = "create"
	EffectUpdate    Effect = "update"
	EffectUnchanged Effect = "unchanged"
)

// RowPreview is the result for one variant or vendor item. Optional values are set when the file gives them.
type RowPreview struct {
	RowNumber        int
	Effect           Effect
	SKU              string
	ProductName      string
	VariantName      string
	Category         string
	Unit             string
	UnitCost         *decimal.Decimal
	QuantityBefore   *int
	Quantity         *int
	ReorderThreshold *int
	Price            *PricePreview
}

// PricePreview is the vendor item that a row of a price list gives. PackPriceBefore is nil for a new one.
type PricePreview struct {
	VendorName string
	ItemNumber string
	model.Pack
	PackPriceBefore *decimal.Decimal
}

// RowError is a problem with one cell. Message is written for the user.
type RowError struct {
	RowNumber int
	Column    string
	Message   string
}
