// Package testfixture gives each test a wired application on a database of its own. Only tests import it.
package testfixture

import (
	"context"
	"log/slog"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"parwell.app/server/application"
	"parwell.app/server/internal/database"
)

// Fixture is an application with one organization, whose currency is USD and time zone is UTC.
type Fixture struct {
	*Organization
	T     testing.TB
	Ctx   context.Context
	App   *application.Application
	DB    *database.Database
	Clock *Clock
}

// New returns a fixture that is closed when the test ends.
func New(t testing.TB) *Fixture {
	t.Helper()
	return NewWithSettings(t, nil)
}

// NewWithSettings is New with some of the server's settings replaced.
// The fixture connects to Redis and the mail server only after StartWorker.
func NewWithSettings(t testing.TB, settings map[string]string) *Fixture {
	t.Helper()
	config, err := application.ParseConfig(lo.Assign(map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "8",
		"TOKEN_SECRET":             strings.Repeat("t", 32),
		"ENCRYPTION_SECRET":        strings.Repeat("e", 32),
		"PASSWORD_COST":            strconv.Itoa(bcrypt.MinCost),
		"REDIS_URL":                "redis://redis.invalid",
		"SMTP_HOST":                "smtp.invalid",
		"MAIL_FROM":                "Parwell <no-reply@parwell.test>",
	}, settings))
	require.NoError(t, err)
	clock := &Clock{now: time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)}
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))
	app, err := application.New(t.Context(), config, application.Dependencies{
		Logger: logger, Now: clock.Now, AllowPlainLoopbackSMTP: true, AllowPlainLoopbackAccounting: true,
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, app.Close()) })

	fixture := &Fixture{T: t, Ctx: t.Context(), App: app, DB: app.Database, Clock: clock}
	fixture.Organization = fixture.CreateOrganization("USD")
	return fixture
}

// CountRows returns the number of rows in table, across all organizations.
func (f *Fixture) CountRows(table string) int {
	f.T.Helper()
	rowCount, err := database.CountRows(f.DB.Query(f.Ctx).Table(table))
	require.NoError(f.T, err)
	return rowCount
}
