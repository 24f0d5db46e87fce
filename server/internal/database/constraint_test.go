package database_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"parwell.app/server/internal/testfixture"
)

func TestLedgerTablesAreAppendOnly(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{OnHand: 5})
	for _, table := range []string{"stock_movements", "activity_entries"} {
		for _, format := range []string{"UPDATE %s SET note = 'edited'", "DELETE FROM %s", "TRUNCATE %s CASCADE"} {
			statement := fmt.Sprintf(format, table)

			require.ErrorContains(t, f.DB.Query(f.Ctx).Exec(statement).Error, "append-only", statement)
		}
	}
}

func TestConstraintsRejectInvalidRows(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{OnHand: 5, ReorderThreshold: 5})
	f.CreateItem(testfixture.Item{})
	f.CreateOrganization("EUR").CreateCategory("Hygiene")
	testCases := map[string]struct {
		statement   string
		expectedErr error
	}{
		"negative stock":      {"UPDATE stock_levels SET on_hand = -1, value = 0", gorm.ErrCheckConstraintViolated},
		"negative value":      {"UPDATE stock_levels SET on_hand = 1, value = -1", gorm.ErrCheckConstraintViolated},
		"value without units": {"UPDATE stock_levels SET on_hand = 0", gorm.ErrCheckConstraintViolated},
		"duplicate SKU":       {"UPDATE variants SET normalized_sku = 'glv'", gorm.ErrDuplicatedKey},
		"second active alert": {
			`INSERT INTO alerts (id, org_id, location_id, variant_id, state, raised_at)
			SELECT gen_random_uuid(), org_id, location_id, variant_id, state, raised_at FROM alerts`, gorm.ErrDuplicatedKey,
		},
		"category of another organization": {"UPDATE products SET category_id = (SELECT id FROM categories)", gorm.ErrForeignKeyViolated},
	}
	for name, testCase := range testCases {
		require.ErrorIs(t, f.DB.Query(f.Ctx).Exec(testCase.statement).Error, testCase.expectedErr, name)
	}
}
