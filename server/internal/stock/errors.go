package stock

import (
	"fmt"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
)

// MaxQuantity is the most that one stock level can hold.
const MaxQuantity = 1_000_000_000

// Errors of the ledger.
var (
	ErrInsufficientStock = apperror.New(apperror.KindInvalid, "insufficient_stock", "Not enough available")
	ErrQuantityTooLarge  = apperror.New(apperror.KindInvalid, "quantity_too_large", "A location can hold at most 1,000,000,000 of one item.")
	ErrLocationArchived  = apperror.New(apperror.KindConflict, "location_archived", "This location is archived.")
	ErrUndoUnavailable   = apperror.New(apperror.KindConflict, "undo_unavailable", "This can no longer be undone. Adjust the stock instead.")
)

// VersionConflictError reports a stale version and carries the row as it is now.
type VersionConflictError struct {
	Current model.StockLevelDetail
}

func (e *VersionConflictError) Error() string {
	return fmt.Sprintf("stock level %s is at version %d", e.Current.FormatID(), e.Current.Version)
}

func (e *VersionConflictError) Unwrap() error {
	return apperror.ErrVersionConflict
}

func requireVersion(level *model.StockLevelDetail, expectedVersion int) error {
	if level.Version != expectedVersion {
		return &VersionConflictError{Current: *level}
	}
	return nil
}

func newInsufficientStockError(level *model.StockLevelDetail, available int) error {
	return ErrInsufficientStock.
		WithMessage(fmt.Sprintf("Only %d available", available)).
		WithDetail("available", available).
		WithDetail("variantId", level.VariantID).
		WithDetail("itemName", level.FormatItemName())
}
