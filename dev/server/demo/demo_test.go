package demo

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/testfixture"
)

// accountingEndpoint is never called, since the test starts no worker.
const accountingEndpoint = "http://127.0.0.1:8080/dev/accounting/demo"

// The subtests share one seed, which takes seconds.
func TestSeed(t *testing.T) {
	f := testfixture.New(t)
	// This is 14:00 on a Wednesday in the organization's time zone.
	f.Clock.Set(time.Date(2027, time.March, 10, 20, 0, 0, 0, time.UTC))
	require.NoError(t, Seed(f.Ctx, f.App, accountingEndpoint, io.Discard))
	countRows := func(t *testing.T, table, condition string, arguments ...any) int {
		rowCount, err := database.CountRows(f.DB.Query(f.Ctx).Table(table).Where(condition, arguments...))
		require.NoError(t, err)
		return rowCount
	}

	t.Run("each printed login signs in", func(t *testing.T) {
		for _, email := range []string{ownerEmail, managerEmail, staffEmail} {
			_, err := f.App.Accounts.SignIn(f.Ctx, account.Credentials{Email: email, Password: password})
			assert.NoError(t, err, email)
		}
	})

	t.Run("a few items are low or out", func(t *testing.T) {
		assert.InDelta(t, 12, countRows(t, "alerts", "state = 'active'"), 6)
		assert.Positive(t, countRows(t, "stock_levels", "on_hand = 0"))
	})

	t.Run("the history ends just before now", func(t *testing.T) {
		assert.Positive(t, countRows(t, "stock_movements", "at > ?", f.Clock.Now().Add(-15*time.Minute)))
		assert.Zero(t, countRows(t, "activity_entries", "at > ?", f.Clock.Now()))
	})

	t.Run("each recent removal takes one unit", func(t *testing.T) {
		assert.Equal(t, len(recentRemovals), countRows(t, "stock_movements", "quantity = -1 AND at > ?", f.Clock.Now().Add(-recentActivityDuration)))
	})

	t.Run("there is an order and a transfer in every status", func(t *testing.T) {
		assert.Equal(t, 9, countRows(t, "(SELECT DISTINCT status FROM purchase_orders) statuses", "true"))
		assert.Equal(t, 6, countRows(t, "(SELECT DISTINCT status FROM transfers) statuses", "true"))
	})

	t.Run("the journal has entries of adjustments, receipts and transfers", func(t *testing.T) {
		assert.Equal(t, 3, countRows(t, "(SELECT DISTINCT source_type FROM journal_entries) sources", "true"))
	})

	t.Run("one order is overdue", func(t *testing.T) {
		assert.Equal(t, 1, countRows(t, "purchase_orders", "status IN ('sent', 'partially_received') AND expected_date < ?", f.Clock.Now()))
	})

	t.Run("the movements of each level are in chronological order", func(t *testing.T) {
		assert.Zero(t, countRows(t,
			"stock_movements earlier JOIN stock_movements later USING (variant_id, location_id)",
			"earlier.sequence_number < later.sequence_number AND earlier.at > later.at"))
	})

	t.Run("a second seed changes nothing", func(t *testing.T) {
		movementCount := f.CountRows("stock_movements")

		require.NoError(t, Seed(f.Ctx, f.App, accountingEndpoint, io.Discard))

		assert.Equal(t, movementCount, f.CountRows("stock_movements"))
	})

	t.Run("a seed on another port moves the accounting endpoint", func(t *testing.T) {
		const movedEndpoint = "http://127.0.0.1:9090/dev/accounting/demo"

		require.NoError(t, Seed(f.Ctx, f.App, movedEndpoint, io.Discard))

		assert.Equal(t, 1, countRows(t, "organizations", "accounting_endpoint = ?", movedEndpoint))
	})
}
