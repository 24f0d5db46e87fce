package importer

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
)

// Options are the user's choices for an upload. They are stored between requests.
type Options struct {
	// Kind is empty when it is to be recognized from the columns.
	Kind       Kind               `json:"kind,omitempty"`
	LocationID *uuid.UUID         `json:"locationId,omitempty"`
	VendorID   *uuid.UUID         `json:"vendorId,omitempty"`
	Columns    []ColumnCorrection `json:"columns,omitempty"`
	// Answers maps a question's key to the value of the chosen option.
	Answers         map[string]string `json:"answers,omitempty"`
	SkipInvalidRows *bool             `json:"skipInvalidRows,omitempty"`
}

// ColumnCorrection overrides the field that is proposed for a column.
type ColumnCorrection struct {
	Index int   `json:"index"`
	Field Field `json:"field"`
}

// mergeChanges returns the options with each non-nil member of changes applied.
func (o Options) mergeChanges(changes Options) Options {
	merged := Options{
		LocationID:      cmp.Or(changes.LocationID, o.LocationID),
		Kind:            cmp.Or(changes.Kind, o.Kind),
		VendorID:        cmp.Or(changes.VendorID, o.VendorID),
		Columns:         changes.Columns,
		Answers:         lo.Assign(o.Answers, changes.Answers),
		SkipInvalidRows: cmp.Or(changes.SkipInvalidRows, o.SkipInvalidRows),
	}
	// Stored corrections describe the columns of one sheet, with the fields of one kind.
	if changes.Columns == nil && merged.Kind == o.Kind && merged.Answers[sheetQuestionKey] == o.Answers[sheetQuestionKey] {
		merged.Columns = o.Columns
	}
	return merged
}

func validateCorrections(corrections []ColumnCorrection, kind Kind, columnCount int) error {
	isIndexUsed, isFieldUsed := map[int]bool{}, map[Field]bool{}
	for position, correction := range corrections {
		path := fmt.Sprintf("columns.%d", position)
		switch {
		case correction.Index < 0 || correction.Index >= columnCount:
			return apperror.NewFieldError(path+".index", "The file has no such column.")
		case isIndexUsed[correction.Index]:
			return apperror.NewFieldError(path+".index", "This column is listed twice.")
		case !kind.hasField(correction.Field):
			return apperror.NewFieldError(path+".field", "Import products and vendor prices as separate files.")
		case isFieldUsed[correction.Field] && correction.Field != FieldIgnored:
			return apperror.NewFieldError(path+".field", "Two columns can't hold the same thing.")
		}
		isIndexUsed[correction.Index], isFieldUsed[correction.Field] = true, true
	}
	return nil
}
