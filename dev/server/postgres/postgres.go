// Package postgres prepares databases on a development PostgreSQL server.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const undefinedDatabaseCode = "3D000"

// CreateDatabaseIfMissing creates the database that databaseURL names. A failed connection is explained in one line.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != undefinedDatabaseCode {
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q; start it or set DATABASE_URL (%s)",
			config.Host, config.Port, config.User, strings.TrimSpace(lines[len(lines)-1]))
	}
	return runOnServer(ctx, config, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
}

// runOnServer runs a statement in the maintenance database of the server that config names.
func runOnServer(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return fmt.Errorf("connect to the maintenance database: %w", err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("run %s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
