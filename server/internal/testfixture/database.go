package testfixture

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"parwell.app/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@localhost:5432/postgres"

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test passes.
// It is created on the PostgreSQL server at TEST_DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgconn.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: server.Host, Port: strconv.Itoa(int(server.Port)),
		User: server.User, Password: server.Password, Database: server.Database,
		Options: "sslmode=disable", ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
