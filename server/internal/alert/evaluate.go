// Package alert raises, resolves, lists and dismisses low-stock alerts.
package alert

import (
	"fmt"

	"gorm.io/gorm/clause"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// LevelChange is a stock level at the start and at the end of a request.
type LevelChange struct {
	Before model.StockLevel
	After  model.StockLevel
}

// EvaluateThreshold raises an alert for each changed level that is low and has no active one,
// and resolves the alert of each that is no longer low. The caller holds the levels' locks.
func EvaluateThreshold(tx *database.Transaction, changes []LevelChange) error {
	var raised []model.Alert
	var recovered []model.StockLevelKey
	for _, change := range changes {
		level := change.After
		if level.IsLow() {
			raised = append(raised, model.Alert{
				ID: model.NewID(), OrgID: level.OrgID, LocationID: level.LocationID, VariantID: level.VariantID,
				State: model.AlertActive, RaisedAt: tx.Now,
			})
		} else if change.Before.IsLow() {
			recovered = append(recovered, level.StockLevelKey)
		}
	}
	// alerts_active_index makes the insert a no-op for a level that has an active alert.
	if err := database.InsertAll(tx.Clauses(clause.OnConflict{DoNothing: true}), raised); err != nil {
		return err
	}
	return resolveAlerts(tx, recovered)
}

func resolveAlerts(tx *database.Transaction, keys []model.StockLevelKey) error {
	if len(keys) == 0 {
		return nil
	}
	locationIDs, variantIDs := model.SplitStockLevelKeys(keys)
	err := tx.Exec(`UPDATE alerts SET state = 'resolved'
		WHERE state = 'active' AND (location_id, variant_id) IN (SELECT * FROM unnest(?::uuid[], ?::uuid[]))`,
		locationIDs, variantIDs).Error
	if err != nil {
		return fmt.Errorf("resolve alerts of %d stock levels: %w", len(keys), err)
	}
	return nil
}
