package postgres

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
)

// CreateScratchDatabase creates an empty database on the server that serverURL names, and returns its URL.
// Its name is namePrefix and a random suffix.
func CreateScratchDatabase(ctx context.Context, serverURL, namePrefix string) (string, error) {
	scratchURL, err := url.Parse(serverURL)
	if err != nil || scratchURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://user@host:port/database")
	}
	// A dbname parameter would override the path, and DropDatabase would then drop that database.
	if scratchURL.Query().Has("dbname") || scratchURL.Query().Has("database") {
		return "", errors.New("DATABASE_URL must name its database in the path, not in a query parameter")
	}
	scratchURL.Path = "/" + namePrefix + strings.ToLower(rand.Text())
	return scratchURL.String(), CreateDatabaseIfMissing(ctx, scratchURL.String())
}

// DropDatabase drops the database that databaseURL names, closing any connection to it.
func DropDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse databaseURL: %w", err)
	}
	return runOnServer(ctx, config, "DROP DATABASE "+pgx.Identifier{config.Database}.Sanitize()+" WITH (FORCE)")
}
