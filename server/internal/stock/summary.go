package stock

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

// Totals sums a set of stock levels. OutOfStockCount is the part of LowStockCount with nothing on hand.
type Totals struct {
	ItemCount       int
	UnitCount       int
	Value           decimal.Decimal
	LowStockCount   int
	OutOfStockCount int
}

// LocationTotals is the Totals of one location.
type LocationTotals struct {
	LocationID   uuid.UUID
	LocationName string
	Totals
}

// Summary holds the totals of each location and their sum.
type Summary struct {
	Totals    Totals
	Locations []LocationTotals
}

// GetSummary totals the actor's active locations, or only locationID when it is not nil.
func GetSummary(ctx context.Context, db *database.Database, actor authorization.Actor, locationID *uuid.UUID) (*Summary, error) {
	locations, err := database.FindAll[LocationTotals](db.Query(ctx).Table("locations").
		Select("locations.id AS location_id, locations.name AS location_name, totals.*").
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS item_count, coalesce(sum(on_hand), 0) AS unit_count, coalesce(sum(value), 0) AS value,
				count(*) FILTER (WHERE is_low) AS low_stock_count,
				count(*) FILTER (WHERE is_low AND on_hand = 0) AS out_of_stock_count
			FROM stock_levels WHERE stock_levels.location_id = locations.id AND `+isListedCondition+`) AS totals`).
		Where("locations.org_id = ? AND NOT locations.archived", actor.OrgID).
		Scopes(actor.RestrictToLocations("locations.id", locationID)).
		Order("lower(locations.name)"))
	if err != nil {
		return nil, err
	}
	var sum Totals
	for _, location := range locations {
		sum.ItemCount += location.ItemCount
		sum.UnitCount += location.UnitCount
		sum.Value = sum.Value.Add(location.Value)
		sum.LowStockCount += location.LowStockCount
		sum.OutOfStockCount += location.OutOfStockCount
	}
	return &Summary{Totals: sum, Locations: locations}, nil
}
