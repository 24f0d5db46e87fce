package stock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestRemovalTakesMovingAverage(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{OnHand: 10, UnitCost: "2.00"}).StockLevelKey
	f.AddStockWithValue(key, 10, "40.00")

	adjustment := f.MustAdjustStock(key, -5, model.ReasonUsed)

	assert.Equal(t, "45", adjustment.Level.Value.String())
}

func TestLastUnitTakesRemainingValue(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{OnHand: 2, UnitCost: "1.00"}).StockLevelKey
	f.AddStockWithValue(key, 1, "1.01")

	var remainingValues []string
	for range 3 {
		remainingValues = append(remainingValues, f.MustAdjustStock(key, -1, model.ReasonUsed).Level.Value.String())
	}

	assert.Equal(t, []string{"2.01", "1", "0"}, remainingValues)
}

func TestAdditionWithoutPriceUsesMovingAverage(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{UnitCost: "2.00"}).StockLevelKey
	f.AddStockWithValue(key, 4, "12.00")

	adjustment := f.MustAdjustStock(key, 2, model.ReasonCountCorrection)

	assert.Equal(t, "18", adjustment.Level.Value.String())
}

func TestAdditionToEmptyLevelUsesVariantCost(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{UnitCost: "2.00"}).StockLevelKey
	f.AddStockWithValue(key, 4, "12.00")
	f.MustAdjustStock(key, -4, model.ReasonUsed)

	adjustment := f.MustAdjustStock(key, 2, model.ReasonCountCorrection)

	assert.Equal(t, "4", adjustment.Level.Value.String())
}

func TestValueKeepsUnitCostBelowOneCent(t *testing.T) {
	f := testfixture.New(t)

	level := f.CreateItem(testfixture.Item{OnHand: 3000, UnitCost: "0.068"})

	assert.Equal(t, "204", level.Value.String())
}

func TestValueRoundsToWholeYen(t *testing.T) {
	organization := testfixture.New(t).CreateOrganization("JPY")
	level := organization.CreateItem(testfixture.Item{OnHand: 3, UnitCost: "33.4"})

	adjustment := organization.MustAdjustStock(level.StockLevelKey, -1, model.ReasonUsed)

	assert.Equal(t, "100", level.Value.String())
	assert.Equal(t, "67", adjustment.Level.Value.String())
}
