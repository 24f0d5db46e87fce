package postgres

import (
	"context"
	"log/slog"
	"time"

	"parwell.app/server/internal/database"
)

const analyzeInterval = 2 * time.Second

// analyzeChangedTables applies autovacuum's default threshold: 50 rows and a tenth of the table.
const analyzeChangedTables = `DO $$
DECLARE changed regclass;
BEGIN
  FOR changed IN SELECT relid FROM pg_stat_user_tables WHERE n_mod_since_analyze > 50 + n_live_tup / 10 LOOP
    EXECUTE format('ANALYZE (SKIP_LOCKED) %s', changed);
    COMMIT;
  END LOOP;
END $$`

// KeepStatisticsCurrent stands in for autovacuum until ctx is canceled, on a test server that has it turned off.
// Without statistics, PostgreSQL plans every query for nearly empty tables.
func KeepStatisticsCurrent(ctx context.Context, db *database.Database, logger *slog.Logger) {
	var autovacuum string
	if err := db.Query(ctx).Raw("SHOW autovacuum").Scan(&autovacuum).Error; err != nil || autovacuum == "on" {
		return
	}
	ticker := time.NewTicker(analyzeInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := db.Query(ctx).Exec(analyzeChangedTables).Error; err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "analyze failed", "error", err)
			}
		}
	}
}
