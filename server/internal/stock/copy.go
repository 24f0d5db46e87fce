package stock

import (
	"fmt"

	"github.com/google/uuid"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// CopyLevels gives a new location an empty level, with the same threshold, for each active level at another.
func CopyLevels(tx *database.Transaction, actor authorization.Actor, fromLocationID, toLocationID uuid.UUID) error {
	var copies []model.StockLevel
	err := tx.Raw(`
		INSERT INTO stock_levels (org_id, location_id, variant_id, reorder_threshold, updated_at)
		SELECT org_id, ?, variant_id, reorder_threshold, ? FROM stock_levels
		WHERE org_id = ? AND location_id = ? AND NOT archived
		RETURNING *`, toLocationID, tx.Now, actor.OrgID, fromLocationID).Scan(&copies).Error
	if err != nil {
		return fmt.Errorf("copy stock levels from location %s to %s: %w", fromLocationID, toLocationID, err)
	}
	if err := database.AnalyzeAfterWrite(tx.DB, "stock_levels", len(copies)); err != nil {
		return err
	}
	changes := make([]alert.LevelChange, len(copies))
	for index, level := range copies {
		changes[index].After = level
	}
	return alert.EvaluateThreshold(tx, changes)
}
