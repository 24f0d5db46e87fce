package report

import (
	"context"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/purchasing"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/transfer"
)

// IncomingStock is the quantity on its way to a stock level.
type IncomingStock struct {
	OnOrder   int
	InTransit int
}

// GetIncomingStock covers a stock level at one of the actor's locations.
func GetIncomingStock(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey) (*IncomingStock, error) {
	if _, err := stock.GetLevel(ctx, db, actor, key); err != nil {
		return nil, err
	}
	onOrder, err := purchasing.SumOnOrder(ctx, db, actor, key)
	if err != nil {
		return nil, err
	}
	inTransit, err := transfer.SumInTransit(ctx, db, actor, key)
	return &IncomingStock{OnOrder: onOrder, InTransit: inTransit}, err
}
