package database_test

import (
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestBulkInsertRefreshesStatisticsWithinItsTransaction(t *testing.T) {
	f := testfixture.New(t)
	categories := lo.Times(2500, func(index int) model.Category {
		return model.Category{ID: model.NewID(), OrgID: f.Owner.OrgID, Name: strconv.Itoa(index)}
	})

	estimatedRowCount, err := database.RunInTransaction(f.Ctx, f.DB, func(tx *database.Transaction) (rowCount int, err error) {
		require.NoError(t, database.InsertAll(tx.DB, categories))
		err = tx.Raw("SELECT reltuples::integer FROM pg_class WHERE relname = 'categories'").Scan(&rowCount).Error
		return rowCount, err
	})

	require.NoError(t, err)
	assert.Equal(t, 2500, estimatedRowCount)
}
