package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// stockLevel is the seeder's copy of a stored level. adjustLevel and reloadLevels keep it current.
type stockLevel struct {
	model.StockLevel
	sku string
	// isScripted excludes the level from random use and from restocking.
	isScripted bool
}

func (s *seeder) adjustLevel(ctx context.Context, email string, level *stockLevel, quantity int, reason model.MovementReason, note string) error {
	adjustment, err := stock.AdjustLevel(ctx, s.db, s.actorsByEmail[email], stock.AdjustInput{
		Key: level.StockLevelKey, Quantity: quantity, Reason: reason, Note: note, Version: level.Version,
	})
	if err != nil {
		return fmt.Errorf("adjust %s by %d as %s: %w", level.sku, quantity, email, err)
	}
	level.StockLevel = adjustment.Level.StockLevel
	return nil
}

// reloadLevels follows a document's movements of the variants of lines at a location.
func (s *seeder) reloadLevels(locationName string, lines []plannedLine) error {
	variantIDs := lo.Map(lines, func(line plannedLine, _ int) uuid.UUID { return s.vendorItemsBySKU[line.sku].VariantID })
	rows, err := database.FindAll[model.StockLevel](s.tx.
		Where("location_id = ? AND variant_id = ANY(?)", s.locationIDsByName[locationName], model.UUIDArray(variantIDs)))
	for _, level := range s.levelsByLocation[locationName] {
		if row, ok := lo.Find(rows, func(row model.StockLevel) bool { return row.VariantID == level.VariantID }); ok {
			level.StockLevel = row
		}
	}
	return err
}

func (s *seeder) findLevel(locationName, sku string) (*stockLevel, bool) {
	return lo.Find(s.levelsByLocation[locationName], func(level *stockLevel) bool { return level.sku == sku })
}

// pickLevel returns a random unscripted level in stock at a location. Items with a high threshold are picked most often.
func (s *seeder) pickLevel(locationName string) *stockLevel {
	levels := lo.Filter(s.levelsByLocation[locationName], func(level *stockLevel, _ int) bool { return level.OnHand > 0 && !level.isScripted })
	getWeight := func(level *stockLevel) int { return level.ReorderThreshold * level.ReorderThreshold }
	remainingWeight := s.random.IntN(lo.SumBy(levels, getWeight))
	level, _ := lo.Find(levels, func(level *stockLevel) bool {
		remainingWeight -= getWeight(level)
		return remainingWeight < 0
	})
	return level
}
