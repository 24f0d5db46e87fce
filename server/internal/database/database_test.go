package database_test

import (
	"context"
	"errors"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

var errInjected = errors.New("injected failure")

func insertCategory(ctx context.Context, f *testfixture.Fixture) error {
	_, err := catalog.CreateCategory(ctx, f.DB, f.Owner.Actor, catalog.CategoryInput{Name: "Hygiene"})
	return err
}

func TestOuterFailureRollsBackJoinedTransaction(t *testing.T) {
	f := testfixture.New(t)

	err := database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		require.NoError(t, insertCategory(database.WithTransaction(f.Ctx, tx), f))
		return errInjected
	})

	require.ErrorIs(t, err, errInjected)
	assert.Zero(t, f.CountRows("categories"))
}

func TestPanicRollsBackTransaction(t *testing.T) {
	f := testfixture.New(t)

	require.PanicsWithValue(t, errInjected, func() {
		_ = database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
			require.NoError(t, insertCategory(database.WithTransaction(f.Ctx, tx), f))
			panic(errInjected)
		})
	})

	assert.Zero(t, f.CountRows("categories"))
}

func TestInsertAllExceedsParameterLimitOfOneStatement(t *testing.T) {
	f := testfixture.New(t)
	categories := lo.Times(14_000, func(index int) model.Category {
		return catalog.NewCategory(f.Owner.Actor, catalog.CategoryInput{Name: strconv.Itoa(index)})
	})

	require.NoError(t, database.InsertAll(f.DB.Query(f.Ctx), categories))

	assert.Equal(t, len(categories), f.CountRows("categories"))
}

func listCategories(f *testfixture.Fixture, request database.PageRequest) database.Page[catalog.CategoryDetail] {
	f.T.Helper()
	page, err := catalog.ListCategories(f.Ctx, f.DB, f.Owner.Actor, false, request)
	require.NoError(f.T, err)
	return page
}

func TestFindPageOmitsCursorWhenLastPageIsFull(t *testing.T) {
	f := testfixture.New(t)
	f.CreateCategory("Hygiene")

	assert.Empty(t, listCategories(f, database.PageRequest{Limit: 1}).NextCursor)
}

func TestFindPageRepeatsNoRowAfterInsertBeforeCursor(t *testing.T) {
	f := testfixture.New(t)
	f.CreateCategory("Hygiene")
	f.CreateCategory("Office")
	cursor := listCategories(f, database.PageRequest{Limit: 1}).NextCursor

	f.CreateCategory("Anesthetics")

	assert.Equal(t, "Office", listCategories(f, database.PageRequest{Cursor: cursor, Limit: 1}).Items[0].Name)
}
