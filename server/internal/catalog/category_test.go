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
	"parwell.app/server/internal/testfixture"
)

func archiveCategory(f *testfixture.Fixture, categoryID uuid.UUID) error {
	_, err := catalog.SetCategoryArchived(f.Ctx, f.DB, f.Owner.Actor, categoryID, true)
	return err
}

func listActiveCategoryNames(f *testfixture.Fixture) []string {
	f.T.Helper()
	categories := testfixture.CollectPages(f.T, 1, func(request database.PageRequest) (database.Page[catalog.CategoryDetail], error) {
		return catalog.ListCategories(f.Ctx, f.DB, f.Owner.Actor, false, request)
	})
	return lo.Map(categories, func(category catalog.CategoryDetail, _ int) string { return category.Name })
}

func TestCategoryNameIsUniqueIgnoringCase(t *testing.T) {
	f := testfixture.New(t)
	f.CreateCategory("Hygiene")
	input := catalog.CategoryInput{Name: " HYGIENE "}

	_, createErr := catalog.CreateCategory(f.Ctx, f.DB, f.Owner.Actor, input)
	_, updateErr := catalog.UpdateCategory(f.Ctx, f.DB, f.Owner.Actor, f.CreateCategory("Office"), input)

	require.ErrorIs(t, createErr, catalog.ErrCategoryNameTaken)
	require.ErrorIs(t, updateErr, catalog.ErrCategoryNameTaken)
}

func TestListCategoriesSortsActiveCategoriesByName(t *testing.T) {
	f := testfixture.New(t)
	f.CreateCategory("Office")
	f.CreateCategory("hygiene")
	require.NoError(t, archiveCategory(f, f.CreateCategory("Imaging")))

	assert.Equal(t, []string{"hygiene", "Office"}, listActiveCategoryNames(f))
}

func TestCategoryWithActiveProductCannotBeArchived(t *testing.T) {
	f := testfixture.New(t)
	product := createProductInCategory(f, "Soap", f.CreateCategory("Hygiene"))

	require.ErrorIs(t, archiveCategory(f, *product.CategoryID), catalog.ErrCategoryInUse)
}

func TestArchivedCategoryAcceptsNoProduct(t *testing.T) {
	f := testfixture.New(t)
	input := newProductInput("Soap", "S")
	input.CategoryID = new(f.CreateCategory("Hygiene"))
	require.NoError(t, archiveCategory(f, *input.CategoryID))

	_, err := catalog.CreateProduct(f.Ctx, f.DB, f.Owner.Actor, input)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "categoryId")
}

func TestRestoringProductRestoresItsCategory(t *testing.T) {
	f := testfixture.New(t)
	product := createProductInCategory(f, "Soap", f.CreateCategory("Hygiene"))
	f.SetProductArchived(product.ID, true)
	require.NoError(t, archiveCategory(f, *product.CategoryID))

	f.SetProductArchived(product.ID, false)

	assert.Equal(t, []string{"Hygiene"}, listActiveCategoryNames(f))
}
