package testfixture

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// MustAdjustStock is AdjustStock for a step that has to succeed.
func (o *Organization) MustAdjustStock(key model.StockLevelKey, quantity int, reason model.MovementReason) *stock.Adjustment {
	o.fixture.T.Helper()
	adjustment, err := o.AdjustStock(key, quantity, reason)
	require.NoError(o.fixture.T, err)
	return adjustment
}

// SetReorderThreshold sets a level's threshold as the owner, at its current version.
func (o *Organization) SetReorderThreshold(key model.StockLevelKey, threshold int) {
	f := o.fixture
	f.T.Helper()
	change := stock.ThresholdChange{Key: key, ReorderThreshold: threshold}
	_, err := stock.SetThreshold(f.Ctx, f.DB, o.Owner.Actor, change, o.GetLevel(key).Version)
	require.NoError(f.T, err)
}

// ApplyMovements applies movements as one request of the owner, and creates the levels that are missing.
func (o *Organization) ApplyMovements(movements ...stock.Movement) error {
	f, actor := o.fixture, o.Owner.Actor
	keys := lo.Map(movements, func(movement stock.Movement, _ int) model.StockLevelKey { return movement.Key })
	return database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		if err := stock.CreateMissingLevels(tx, actor, keys); err != nil {
			return err
		}
		levels, err := stock.LockLevels(tx, actor, keys)
		if err != nil {
			return err
		}
		source := stock.Source{Type: model.SourceImport, ID: model.NewID(), Label: "count.csv"}
		_, err = stock.ApplyMovements(tx, actor, levels, stock.Change{Source: source, Movements: movements})
		return err
	})
}

// AddStockWithValue adds quantity units that are worth value in all, which moves the level's average.
func (o *Organization) AddStockWithValue(key model.StockLevelKey, quantity int, value string) {
	o.fixture.T.Helper()
	require.NoError(o.fixture.T, o.ApplyMovements(stock.Movement{
		Key: key, Quantity: quantity, Price: new(decimal.RequireFromString(value)), Reason: model.ReasonCountCorrection,
	}))
}

// StockAtLocation stocks a level's variant at another location, and returns the new level's key.
func (o *Organization) StockAtLocation(level *model.StockLevelDetail, locationID uuid.UUID, onHand int) model.StockLevelKey {
	o.fixture.T.Helper()
	key := model.StockLevelKey{LocationID: locationID, VariantID: level.VariantID}
	require.NoError(o.fixture.T, o.ApplyMovements(stock.Movement{Key: key, Quantity: onHand, Reason: model.ReasonOpeningBalance}))
	return key
}

// SetProductArchived archives or restores a product as the owner.
func (o *Organization) SetProductArchived(productID uuid.UUID, archived bool) {
	f := o.fixture
	f.T.Helper()
	_, err := catalog.SetProductArchived(f.Ctx, f.DB, o.Owner.Actor, productID, archived)
	require.NoError(f.T, err)
}

// CreateCategory adds a category and returns its id.
func (o *Organization) CreateCategory(name string) uuid.UUID {
	f := o.fixture
	f.T.Helper()
	category, err := catalog.CreateCategory(f.Ctx, f.DB, o.Owner.Actor, catalog.CategoryInput{Name: name})
	require.NoError(f.T, err)
	return category.ID
}

// GetLatestActivityEntry returns the organization's newest entry of entityType.
func (o *Organization) GetLatestActivityEntry(entityType model.EntityType) *model.ActivityEntry {
	f := o.fixture
	f.T.Helper()
	entry, err := database.FindOne[model.ActivityEntry](f.DB.Query(f.Ctx).
		Where("org_id = ? AND entity_type = ?", o.Owner.OrgID, entityType).Order("at DESC, id DESC").Limit(1))
	require.NoError(f.T, err)
	return entry
}
