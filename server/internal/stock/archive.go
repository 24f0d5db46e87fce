package stock

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// archivedExpression is what stock_levels.archived caches.
const archivedExpression = "(products.archived OR variants.archived OR locations.archived)"

// LockProductLevels locks every stock level of a product.
func LockProductLevels(tx *database.Transaction, actor authorization.Actor, productID uuid.UUID) (LockedLevels, error) {
	return lockSelectedLevels(model.SelectStockLevelDetails(tx.DB, actor.OrgID).Where("variants.product_id = ?", productID))
}

// LockLocationLevels locks every stock level at a location.
func LockLocationLevels(tx *database.Transaction, actor authorization.Actor, locationID uuid.UUID) (LockedLevels, error) {
	return lockSelectedLevels(model.SelectStockLevelDetails(tx.DB, actor.OrgID).Where("stock_levels.location_id = ?", locationID))
}

// RefreshArchived copies the archived state of each level's product, variant and location onto the level.
// Alerts resolve for a level that becomes archived, and are raised for one that is restored while low.
func RefreshArchived(tx *database.Transaction, levels LockedLevels) error {
	locationIDs, variantIDs := model.SplitStockLevelKeys(slices.Collect(maps.Keys(levels)))
	var changedLevels []model.StockLevel
	err := tx.Raw(`
		UPDATE stock_levels SET archived = NOT stock_levels.archived, version = stock_levels.version + 1, updated_at = ?
		FROM unnest(?::uuid[], ?::uuid[]) AS locked (location_id, variant_id)
		JOIN variants ON variants.id = locked.variant_id
		JOIN products ON products.id = variants.product_id
		JOIN locations ON locations.id = locked.location_id
		WHERE (stock_levels.location_id, stock_levels.variant_id) = (locked.location_id, locked.variant_id)
			AND stock_levels.archived <> `+archivedExpression+`
		RETURNING stock_levels.*`, tx.Now, locationIDs, variantIDs).Scan(&changedLevels).Error
	if err != nil {
		return fmt.Errorf("refresh archived state of %d stock levels: %w", len(levels), err)
	}
	changes := make([]alert.LevelChange, len(changedLevels))
	for index, changed := range changedLevels {
		level := levels[changed.StockLevelKey]
		changes[index] = alert.LevelChange{Before: level.StockLevel, After: changed}
		level.StockLevel = changed
	}
	return alert.EvaluateThreshold(tx, changes)
}
