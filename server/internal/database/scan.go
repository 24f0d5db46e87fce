package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
)

// ScanAll is FindAll for the few queries on a request's hot path. GORM builds the statement and pgx decodes
// the rows directly, at a fraction of the cost. Each column needs a field of its name, a NULL needs a pointer,
// and an array must be cast to text.
func ScanAll[T any](query *gorm.DB, expectedRowCount int) ([]T, error) {
	pool, ok := query.Statement.ConnPool.(*sql.DB)
	if !ok {
		// database/sql does not expose the connection of a transaction.
		return FindAll[T](query)
	}
	var rows []T
	built := query.Session(&gorm.Session{DryRun: true}).Find(&rows)
	if built.Error != nil {
		return nil, fmt.Errorf("build query for %T: %w", rows, built.Error)
	}
	statement := built.Statement
	connection, err := pool.Conn(statement.Context)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	err = connection.Raw(func(driverConnection any) (err error) {
		pgxConnection, _ := driverConnection.(*stdlib.Conn)
		// AppendRows reports the error of Query.
		result, _ := pgxConnection.Conn().Query(statement.Context, statement.SQL.String(), statement.Vars...)
		rows, err = pgx.AppendRows(make([]T, 0, expectedRowCount), result, pgx.RowToStructByNameLax[T])
		return err
	})
	if err := errors.Join(err, connection.Close()); err != nil {
		return nil, fmt.Errorf("load %T: %w", rows, err)
	}
	return rows, nil
}

// ScanOne is FindOne by way of ScanAll.
func ScanOne[T any](query *gorm.DB) (*T, error) {
	rows, err := ScanAll[T](query, 1)
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, apperror.ErrNotFound
	}
	return &rows[0], nil
}
