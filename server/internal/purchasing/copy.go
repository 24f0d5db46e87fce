package purchasing

import (
	"context"

	"github.com/google/uuid"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
)

// CopyOrder creates a draft with the vendor, destination, note and lines of any order. Archived items are left out.
func CopyOrder(ctx context.Context, db *database.Database, actor authorization.Actor, orderID uuid.UUID) (*Order, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Order, error) {
		original, err := findOrder(tx.DB, actor, orderID)
		if err != nil {
			return nil, err
		}
		if _, err := transitions.Require(actor, original, ActionCopy, nil); err != nil {
			return nil, err
		}
		lines, err := loadLines(tx.DB, original)
		if err != nil {
			return nil, err
		}
		input := OrderInput{VendorID: original.VendorID, LocationID: original.LocationID, Note: original.Note}
		for _, line := range lines {
			if !line.Archived {
				input.Lines = append(input.Lines, copyLine(line, line.QtyOrdered))
			}
		}
		if len(input.Lines) == 0 {
			return nil, catalog.ErrVariantArchived.WithMessage("Every item on this order is archived.")
		}
		draft, err := insertDraft(tx, actor, input, original)
		if err != nil {
			return nil, err
		}
		return loadOrder(tx.DB, actor, draft.ID, tx.Now)
	})
}

// copyLine returns the input for quantity units of a line's item at the line's price.
func copyLine(line Line, quantity int) LineInput {
	return LineInput{VariantID: line.VariantID, QtyOrdered: quantity, Pack: &line.Pack, VendorItemNumber: line.VendorItemNumber}
}
