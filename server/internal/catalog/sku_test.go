package catalog_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/testfixture"
)

func TestSKUIsUniqueIgnoringCaseAndOuterSpaces(t *testing.T) {
	f := testfixture.New(t)
	createProduct(f, newProductInput("Gloves", "GLV-M"))

	_, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, newProductInput("Masks", "MSK", " glv-m "))

	testfixture.RequireRefusedField(t, err, catalog.ErrSKUTaken, "variants.1.sku")
	assert.Equal(t, 1, f.CountRows("products"))
}

func TestSKUIsUniqueIgnoringUnicodeNormalizationForm(t *testing.T) {
	assert.Equal(t, catalog.NormalizeSKU("CR\u00c8ME-1"), catalog.NormalizeSKU("cre\u0300me-1"))
}

func TestSKUIsUniqueWithinOneProduct(t *testing.T) {
	f := testfixture.New(t)

	_, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, newProductInput("Gloves", "GLV", "glv"))

	testfixture.RequireRefusedField(t, err, catalog.ErrSKUTaken, "variants.1.sku")
}

func TestSKUIsUniqueAcrossConcurrentRequests(t *testing.T) {
	f := testfixture.New(t)

	failures := lo.Compact(testfixture.CallConcurrently(4, func(int) error {
		_, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, newProductInput("Gloves", "GLV"))
		return err
	}))

	require.Len(t, failures, 3)
	for _, err := range failures {
		require.ErrorIs(t, err, catalog.ErrSKUTaken)
	}
}

func TestSKUsThatDifferInLeadingZerosAreDistinct(t *testing.T) {
	product := createProduct(testfixture.New(t), newProductInput("Burs", "0017", "17"))

	assert.Equal(t, []string{"0017", "17"}, listSKUs(product))
}

func TestSKUMayRepeatInAnotherOrganization(t *testing.T) {
	f := testfixture.New(t)
	f.CreateOrganization("USD").CreateItem(testfixture.Item{SKU: "GLV"})

	assert.Equal(t, "GLV", f.CreateItem(testfixture.Item{SKU: "GLV"}).SKU)
}

func TestUpdateProductSwapsTwoSKUs(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "S", "M"))
	input := newUpdateInput(product)
	input.Variants[0].SKU, input.Variants[1].SKU = "M", "S"

	assert.Equal(t, []string{"M", "S"}, listSKUs(updateProduct(f, product.ID, input)))
}

func TestLookUpVariantIgnoresCaseAndOuterSpaces(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{SKU: "GLV-M"})

	variant, err := catalog.LookUpVariant(f.Ctx, f.DB, f.Owner.Actor, " glv-m\n")

	require.NoError(t, err)
	assert.Equal(t, level.VariantID, variant.ID)
}

func TestLookUpVariantReportsNoMatchForPartialSKU(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{SKU: "GLV-M"})

	_, err := catalog.LookUpVariant(f.Ctx, f.DB, f.Owner.Actor, "GLV")

	assert.Equal(t, "No match", testfixture.RequireRefusal(t, err, apperror.ErrNotFound).Message)
}
