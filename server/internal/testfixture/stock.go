package testfixture

import (
	"cmp"
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// Item describes a product with one variant, stocked at one location. Every field is optional.
type Item struct {
	Name             string
	SKU              string
	UnitCost         string
	LocationID       uuid.UUID
	OnHand           int
	ReorderThreshold int
}

// CreateItem adds a product and returns its stock level. The unit cost defaults to 2.50.
func (o *Organization) CreateItem(item Item) *model.StockLevelDetail {
	f := o.fixture
	f.T.Helper()
	locationID := cmp.Or(item.LocationID, o.LocationID)
	product, err := catalog.CreateProduct(f.Ctx, f.DB, o.Owner.Actor, catalog.ProductInput{
		Name: cmp.Or(item.Name, "Nitrile gloves"), Unit: "box",
		Variants: []catalog.VariantInput{{
			SKU: cmp.Or(item.SKU, rand.Text()), UnitCost: decimal.RequireFromString(cmp.Or(item.UnitCost, "2.50")),
			OpeningStock: []catalog.OpeningStock{{LocationID: locationID, Quantity: item.OnHand, ReorderThreshold: item.ReorderThreshold}},
		}},
	})
	require.NoError(f.T, err)
	return o.GetLevel(model.StockLevelKey{LocationID: locationID, VariantID: product.Variants[0].ID})
}

// GetLevel returns a stock level as it is now.
func (o *Organization) GetLevel(key model.StockLevelKey) *model.StockLevelDetail {
	f := o.fixture
	f.T.Helper()
	level, err := stock.GetLevel(f.Ctx, f.DB, o.Owner.Actor, key)
	require.NoError(f.T, err)
	return level
}

// AdjustStock adjusts a level as the owner, at its current version.
func (o *Organization) AdjustStock(key model.StockLevelKey, quantity int, reason model.MovementReason) (*stock.Adjustment, error) {
	f := o.fixture
	f.T.Helper()
	return stock.AdjustLevel(f.Ctx, f.DB, o.Owner.Actor, stock.AdjustInput{
		Key: key, Quantity: quantity, Reason: reason, Version: o.GetLevel(key).Version,
	})
}

// ListJournalEntries returns the organization's journal entries, oldest first.
func (o *Organization) ListJournalEntries() []model.JournalEntry {
	f := o.fixture
	f.T.Helper()
	entries, err := database.FindAll[model.JournalEntry](f.DB.Query(f.Ctx).Where("org_id = ?", o.Owner.OrgID).Order("created_at, id"))
	require.NoError(f.T, err)
	return entries
}
