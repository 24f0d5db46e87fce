package database

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// bulkRowCount is more than any order or transfer writes to one table.
const bulkRowCount = 2000

// AnalyzeAfterWrite refreshes the planner's statistics of table when a transaction has written many rows to it.
// Until then PostgreSQL takes the organization for nearly empty, and joins its rows in quadratic time.
func AnalyzeAfterWrite(tx *gorm.DB, table string, rowCount int) error {
	if rowCount < bulkRowCount {
		return nil
	}
	statement := tx.Session(&gorm.Session{NewDB: true})
	// ANALYZE locks its table until commit, so bulk writes take turns and cannot deadlock on two tables.
	if err := acquireLock(statement, "analyze"); err != nil {
		return err
	}
	if err := statement.Exec("ANALYZE ?", clause.Table{Name: table}).Error; err != nil {
		return fmt.Errorf("analyze table %s after writing %d rows: %w", table, rowCount, err)
	}
	return nil
}
