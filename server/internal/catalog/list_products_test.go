package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

// listProducts returns every matching product. The small page size exercises the cursor.
func listProducts(f *testfixture.Fixture, filter catalog.ProductFilter) []model.Product {
	f.T.Helper()
	return testfixture.CollectPages(f.T, 2, func(request database.PageRequest) (database.Page[model.Product], error) {
		return catalog.ListProducts(f.Ctx, f.DB, f.Owner.Actor, filter, request)
	})
}

func listProductNames(f *testfixture.Fixture, filter catalog.ProductFilter) []string {
	f.T.Helper()
	return lo.Map(listProducts(f, filter), func(product model.Product, _ int) string { return product.Name })
}

func createProductInCategory(f *testfixture.Fixture, name string, categoryID uuid.UUID) *model.Product {
	f.T.Helper()
	input := newProductInput(name, name)
	input.CategoryID = &categoryID
	return createProduct(f, input)
}

func TestListProductsGroupsByCategoryWithUncategorizedLast(t *testing.T) {
	f := testfixture.New(t)
	protectionID, hygieneID := f.CreateCategory("Protection"), f.CreateCategory("hygiene")
	createProduct(f, newProductInput("Adhesive", "A"))
	createProductInCategory(f, "Masks", protectionID)
	createProductInCategory(f, "Gloves", protectionID)
	createProductInCategory(f, "Soap", hygieneID)

	assert.Equal(t, []string{"Soap", "Gloves", "Masks", "Adhesive"}, listProductNames(f, catalog.ProductFilter{}))
}

func TestListProductsFiltersByCategory(t *testing.T) {
	f := testfixture.New(t)
	createProduct(f, newProductInput("Adhesive", "A"))
	masks := createProductInCategory(f, "Masks", f.CreateCategory("Protection"))

	assert.Equal(t, []string{"Masks"}, listProductNames(f, catalog.ProductFilter{CategoryID: masks.CategoryID}))
}

func TestListProductsSearchKeepsOnlyMatchingVariants(t *testing.T) {
	f := testfixture.New(t)
	createProduct(f, newProductInput("Gloves", "GLV-S", "GLV-M"))
	createProduct(f, newProductInput("Masks", "MSK"))

	products := listProducts(f, catalog.ProductFilter{Search: "glv-m"})

	require.Len(t, products, 1)
	assert.Equal(t, []string{"GLV-M"}, listSKUs(&products[0]))
}

func TestListProductsSearchFollowsRename(t *testing.T) {
	f := testfixture.New(t)
	product := createProduct(f, newProductInput("Gloves", "G1"))
	input := newUpdateInput(product)
	input.Name = "Mittens"

	updateProduct(f, product.ID, input)

	assert.Equal(t, []string{"Mittens"}, listProductNames(f, catalog.ProductFilter{Search: "mitt"}))
	assert.Empty(t, listProductNames(f, catalog.ProductFilter{Search: "glove"}))
}

func TestListProductsSeparatesArchivedProducts(t *testing.T) {
	f := testfixture.New(t)
	createProduct(f, newProductInput("Gloves", "G"))

	f.SetProductArchived(createProduct(f, newProductInput("Masks", "M")).ID, true)

	assert.Equal(t, []string{"Gloves"}, listProductNames(f, catalog.ProductFilter{}))
	assert.Equal(t, []string{"Masks"}, listProductNames(f, catalog.ProductFilter{Archived: true}))
}
