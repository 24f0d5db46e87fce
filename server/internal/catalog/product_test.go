package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func newProductInput(name string, skus ...string) catalog.ProductInput {
	variants := lo.Map(skus, func(sku string, _ int) catalog.VariantInput {
		return catalog.VariantInput{SKU: sku, UnitCost: decimal.NewFromInt(2)}
	})
	return catalog.ProductInput{Name: name, Unit: "box", Variants: variants}
}

// newUpdateInput returns the input that leaves product as it is.
func newUpdateInput(product *model.Product) catalog.ProductInput {
	variants := lo.Map(product.Variants, func(variant model.Variant, _ int) catalog.VariantInput {
		return catalog.VariantInput{ID: &variant.ID, Name: variant.Name, SKU: variant.SKU, UnitCost: variant.UnitCost}
	})
	return catalog.ProductInput{Name: product.Name, Unit: product.Unit, CategoryID: product.CategoryID, Variants: variants}
}

func createProduct(f *testfixture.Fixture, input catalog.ProductInput) *model.Product {
	f.T.Helper()
	product, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, input)
	require.NoError(f.T, err)
	return product
}

func updateProduct(f *testfixture.Fixture, productID uuid.UUID, input catalog.ProductInput) *model.Product {
	f.T.Helper()
	product, err := catalog.UpdateProduct(f.Ctx, f.DB, f.Owner.Actor, productID, input)
	require.NoError(f.T, err)
	return product
}

func listSKUs(product *model.Product) []string {
	return lo.Map(product.Variants, func(variant model.Variant, _ int) string { return variant.SKU })
}

func TestCreateProductKeepsVariantOrder(t *testing.T) {
	product := createProduct(testfixture.New(t), newProductInput("Gloves", "S", " M ", "L"))

	assert.Equal(t, []string{"S", "M", "L"}, listSKUs(product))
}

func TestUpdateProductLogsOnlyChangedFields(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S"))
	input := newUpdateInput(product)
	input.Unit = "pair"

	updateProduct(f, product.ID, input)

	entry := f.GetLatestActivityEntry(model.EntityProduct)
	assert.Equal(t, model.Fields{"unit": "box"}, entry.Before)
	assert.Equal(t, model.Fields{"unit": "pair"}, entry.After)
}

func TestUpdateProductWithoutChangeKeepsVersion(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S"))

	assert.Equal(t, product.Version, updateProduct(f, product.ID, newUpdateInput(product)).Version)
}

func TestUpdateProductRejectsStaleVersion(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S"))
	input := newUpdateInput(product)
	input.Name, input.Version = "Nitrile gloves", &product.Version
	updateProduct(f, product.ID, input)

	_, err := catalog.UpdateProduct(f.Ctx, f.DB, f.Owner.Actor, product.ID, input)

	require.ErrorIs(t, err, apperror.ErrVersionConflict)
}

func TestUpdateProductArchivesOmittedVariantUntilItIsSentAgain(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S", "M"))
	input := newUpdateInput(product)
	input.Variants = input.Variants[:1]

	archived := updateProduct(f, product.ID, input).Variants[1]
	restored := updateProduct(f, product.ID, newUpdateInput(product)).Variants[1]

	assert.True(t, archived.Archived)
	assert.True(t, archived.StockLevels[0].Archived)
	assert.False(t, restored.Archived)
	assert.False(t, restored.StockLevels[0].Archived)
}

func TestUpdateProductRejectsVariantOfAnotherProduct(t *testing.T) {
	f := testfixture.New(t)
	gloves, masks := createProduct(f, newProductInput("Gloves", "G")), createProduct(f, newProductInput("Masks", "M"))

	_, err := catalog.UpdateProduct(f.Ctx, f.DB, f.Owner.Actor, gloves.ID, newUpdateInput(masks))

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "variants.0.id")
}

func TestUpdateOfUnitCostKeepsStockValue(t *testing.T) {
	f := testfixture.New(t)
	input := newProductInput("Gloves", "S")
	input.Variants[0].OpeningStock = []catalog.OpeningStock{{LocationID: f.LocationID, Quantity: 10}}
	product := createProduct(f, input)
	input = newUpdateInput(product)
	input.Variants[0].UnitCost = decimal.NewFromInt(9)

	assert.Equal(t, "20", updateProduct(f, product.ID, input).Variants[0].StockLevels[0].Value.String())
}
