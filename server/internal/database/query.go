package database

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/apperror"
)

// FindOne returns the row that query selects, or apperror.ErrNotFound.
func FindOne[T any](query *gorm.DB) (*T, error) {
	var row T
	result := query.Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("load %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apperror.ErrNotFound
	}
	return &row, nil
}

// FindAll returns every row that query selects.
func FindAll[T any](query *gorm.DB) ([]T, error) {
	rows := []T{}
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %T: %w", rows, err)
	}
	return rows, nil
}

// CountRows returns the number of rows that query selects.
func CountRows(query *gorm.DB) (int, error) {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count rows of %s: %w", query.Statement.Table, err)
	}
	return int(rowCount), nil
}

// InsertAll inserts rows in batches. It does nothing when there are none.
func InsertAll[T any](query *gorm.DB, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	if err := query.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d rows of %T: %w", len(rows), rows, err)
	}
	return AnalyzeAfterWrite(query, query.NamingStrategy.TableName(reflect.TypeFor[T]().Name()), len(rows))
}

// UpsertAll inserts rows, and replaces each row whose id exists. It is GORM's way to update many in one statement.
func UpsertAll[T any](query *gorm.DB, rows []T) error {
	return InsertAll(query.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, UpdateAll: true}), rows)
}

// LockForUpdate is a scope that locks the selected rows of table, without blocking foreign keys that refer to them.
func LockForUpdate(table string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: table}})
	}
}

// IsUnstorableText reports whether PostgreSQL refused a parameter for a NUL byte or invalid UTF-8.
func IsUnstorableText(err error) bool {
	const characterNotInRepertoire, untranslatableCharacter = "22021", "22P05"
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == characterNotInRepertoire || pgError.Code == untranslatableCharacter)
}
