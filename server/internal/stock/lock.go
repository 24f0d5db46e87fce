// Package stock is the ledger: it changes and reads the quantity and value of each stock level.
package stock

import (
	"fmt"

	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// LockedLevels holds stock levels that the transaction has locked. ApplyMovements keeps them current.
type LockedLevels map[model.StockLevelKey]*model.StockLevelDetail

// LockLevels locks those of keys that exist in the actor's organization. A transaction calls it once,
// with every key that it will change. It does not check the actor's locations.
func LockLevels(tx *database.Transaction, actor authorization.Actor, keys []model.StockLevelKey) (LockedLevels, error) {
	locationIDs, variantIDs := model.SplitStockLevelKeys(keys)
	return lockSelectedLevels(model.SelectStockLevelDetails(tx.DB, actor.OrgID).Where(
		"(stock_levels.location_id, stock_levels.variant_id) IN (SELECT * FROM unnest(?::uuid[], ?::uuid[]))",
		locationIDs, variantIDs))
}

// lockOwnLevel locks one level, which must be at one of the actor's locations.
func lockOwnLevel(tx *database.Transaction, actor authorization.Actor, key model.StockLevelKey) (LockedLevels, error) {
	levels, err := lockSelectedLevels(selectLevel(tx.DB, actor, key))
	if err != nil {
		return nil, err
	}
	if len(levels) == 0 {
		return nil, apperror.ErrNotFound
	}
	return levels, actor.RequireLocation(key.LocationID)
}

func lockSelectedLevels(query *gorm.DB) (LockedLevels, error) {
	// Every transaction locks in the same order, so that two with overlapping rows cannot deadlock.
	rows, err := database.FindAll[model.StockLevelDetail](query.
		Order("stock_levels.location_id, stock_levels.variant_id").
		Scopes(database.LockForUpdate("stock_levels")))
	if err != nil {
		return nil, err
	}
	levels := make(LockedLevels, len(rows))
	for index := range rows {
		levels[rows[index].StockLevelKey] = &rows[index]
	}
	return levels, nil
}

// CreateMissingLevels adds an empty stock level for each of keys that has none.
// Keys that name no variant or location of the actor's organization are ignored.
func CreateMissingLevels(tx *database.Transaction, actor authorization.Actor, keys []model.StockLevelKey) error {
	locationIDs, variantIDs := model.SplitStockLevelKeys(keys)
	err := tx.Exec(`
		INSERT INTO stock_levels (org_id, location_id, variant_id, archived, updated_at)
		SELECT variants.org_id, locations.id, variants.id, `+archivedExpression+`, ?
		FROM unnest(?::uuid[], ?::uuid[]) AS requested (location_id, variant_id)
		JOIN variants ON variants.id = requested.variant_id
		JOIN products ON products.id = variants.product_id
		JOIN locations ON locations.id = requested.location_id AND locations.org_id = variants.org_id
		WHERE variants.org_id = ?
		ORDER BY locations.id, variants.id
		ON CONFLICT DO NOTHING`, tx.Now, locationIDs, variantIDs, actor.OrgID).Error
	if err != nil {
		return fmt.Errorf("create %d stock levels: %w", len(keys), err)
	}
	return database.AnalyzeAfterWrite(tx.DB, "stock_levels", len(keys))
}
