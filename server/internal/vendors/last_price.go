package vendors

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// LastPrice is what the latest delivery of a variant cost, from any vendor.
type LastPrice struct {
	VariantID uuid.UUID
	model.Pack
	VendorName string
	ReceivedAt time.Time
}

// FindLastPrices maps each of variantIDs that was ever delivered to one of the actor's locations to its last price there.
func FindLastPrices(query *gorm.DB, actor authorization.Actor, variantIDs []uuid.UUID) (map[uuid.UUID]*LastPrice, error) {
	// With a join for the vendor, a plan made for few orders repeats the lateral search for every order.
	prices, err := database.FindAll[*LastPrice](query.Raw(`
		SELECT line.variant_id, line.pack_size, line.pack_price, line.received_at,
			(SELECT name FROM vendors WHERE id = (SELECT vendor_id FROM purchase_orders WHERE id = line.order_id)) AS vendor_name
		FROM unnest(?::uuid[]) AS requested (variant_id)
		CROSS JOIN LATERAL (
			SELECT * FROM order_lines
			WHERE variant_id = requested.variant_id AND org_id = ? AND received_at IS NOT NULL AND qty_received > 0
				AND (? OR (SELECT location_id FROM purchase_orders WHERE id = order_lines.order_id) = ANY(?))
			ORDER BY received_at DESC LIMIT 1) AS line`, model.UUIDArray(variantIDs), actor.OrgID, actor.IsOwner(), actor.LocationIDs))
	return lo.KeyBy(prices, func(price *LastPrice) uuid.UUID { return price.VariantID }), err
}

// CalculateIncrease returns the percentage, to one decimal place, by which pack costs more per stock unit.
// It returns nil when there is no last price, that price was 0, or there is no increase.
func (p *LastPrice) CalculateIncrease(pack model.Pack) *decimal.Decimal {
	if p == nil || p.PackPrice.IsZero() {
		return nil
	}
	// Cross-multiplying compares the two prices per unit without rounding either.
	current := pack.PackPrice.Mul(decimal.NewFromInt(int64(p.PackSize)))
	previous := p.PackPrice.Mul(decimal.NewFromInt(int64(pack.PackSize)))
	percent := current.Sub(previous).Shift(2).DivRound(previous, 1)
	if !percent.IsPositive() {
		return nil
	}
	return &percent
}
