package importer

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Preview describes what an upload changes, or has changed once it is committed.
type Preview struct {
	ID          uuid.UUID
	FileName    string
	IsCommitted bool
	LocationID  *uuid.UUID
	Columns     []Column
	Questions   []Question
	// Blockers are messages for the user about what prevents a commit.
	Blockers []string
	Summary  Summary
	// Rows and Errors hold at most previewRowCount elements each.
	Rows   []RowPreview
	Errors []RowError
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
}

// Effect is what an import does to one variant.
type Effect string

// The effects of an import on a variant.
const (
	EffectCreate    Effect = "create"
	EffectUpdate    Effect = "update"
	EffectUnchanged Effect = "unchanged"
)

// RowPreview is the result for one variant. Optional values are set when the file gives them.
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
}

// RowError is a problem with one cell. Message is written for the user.
type RowError struct {
	RowNumber int
	Column    string
	Message   string
}
