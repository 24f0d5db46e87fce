package demo

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// stockLevel is the seeder's copy of a stored level. adjustLevel keeps it current.
type stockLevel struct {
	model.StockLevel
	sku string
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

func (s *seeder) findLevel(locationName, sku string) (*stockLevel, bool) {
	return lo.Find(s.levelsByLocation[locationName], func(level *stockLevel) bool { return level.sku == sku })
}

// pickLevel returns a random level in stock at a location. Items with a high threshold are picked most often.
func (s *seeder) pickLevel(locationName string) *stockLevel {
	levels := lo.Filter(s.levelsByLocation[locationName], func(level *stockLevel, _ int) bool { return level.OnHand > 0 })
	getWeight := func(level *stockLevel) int { return level.ReorderThreshold * level.ReorderThreshold }
	remainingWeight := s.random.IntN(lo.SumBy(levels, getWeight))
	level, _ := lo.Find(levels, func(level *stockLevel) bool {
		remainingWeight -= getWeight(level)
		return remainingWeight < 0
	})
	return level
}
