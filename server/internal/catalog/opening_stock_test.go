package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func listStockedLocations(product *model.Product) []uuid.UUID {
	return lo.Map(product.Variants[0].StockLevels, func(level model.StockLevel, _ int) uuid.UUID { return level.LocationID })
}

func TestNewVariantIsStockedAtEveryActiveLocationByDefault(t *testing.T) {
	f := testfixture.New(t)
	northID := f.CreateLocation("North")
	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, f.CreateLocation("Closed"), true)
	require.NoError(t, err)

	product := createProduct(f, newProductInput("Gloves", "S"))

	assert.Equal(t, []uuid.UUID{f.LocationID, northID}, listStockedLocations(product))
	assert.Equal(t, 2, f.CountRows("stock_levels"))
}

func TestNewVariantIsStockedOnlyAtChosenLocations(t *testing.T) {
	f := testfixture.New(t)
	northID := f.CreateLocation("North")
	input := newProductInput("Gloves", "S")
	input.Variants[0].OpeningStock = []catalog.OpeningStock{{LocationID: northID}}

	assert.Equal(t, []uuid.UUID{northID}, listStockedLocations(createProduct(f, input)))
}

func TestOpeningQuantityIsOpeningBalanceMovement(t *testing.T) {
	f := testfixture.New(t)

	f.CreateItem(testfixture.Item{OnHand: 12})

	movement, err := database.FindOne[model.StockMovement](f.DB.Query(f.Ctx))
	require.NoError(t, err)
	assert.Equal(t, model.ReasonOpeningBalance, movement.Reason)
	assert.Equal(t, 12, movement.Quantity)
}

func TestOpeningStockRejectsLocationThatAlreadyStocksVariant(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S"))
	input := newUpdateInput(product)
	input.Variants[0].OpeningStock = []catalog.OpeningStock{{LocationID: f.LocationID, Quantity: 5}}

	_, err := catalog.UpdateProduct(f.Ctx, f.DB, f.Owner.Actor, product.ID, input)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "variants.0.stockLevels.0.locationId")
}

func TestRejectedOpeningStockCreatesNoProduct(t *testing.T) {
	f := testfixture.New(t)
	input := newProductInput("Gloves", "S")
	input.Variants[0].OpeningStock = []catalog.OpeningStock{{LocationID: f.CreateLocation("North"), Quantity: 5}}

	_, err := catalog.CreateProduct(f.Ctx, f.DB, f.CreateManager(f.LocationID).Actor, input)

	require.ErrorIs(t, err, apperror.ErrForbidden)
	assert.Zero(t, f.CountRows("products"))
}
