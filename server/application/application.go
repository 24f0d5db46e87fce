// Package application wires the server together. Each entry point supplies a Config and Dependencies.
package application

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/httpapi"
	"parwell.app/server/migrations"
)

// Dependencies holds what an entry point or a test may replace.
type Dependencies struct {
	Logger *slog.Logger
	Now    func() time.Time
}

// Application is a wired server on a migrated database.
type Application struct {
	Database *database.Database
	Accounts *account.Service
	Handler  http.Handler

	config Config
	logger *slog.Logger
}

// New connects to the database, applies pending migrations and builds the API.
func New(ctx context.Context, config Config, dependencies Dependencies) (*Application, error) {
	db, err := database.Open(database.Options{URL: config.DatabaseURL, MaxConnections: config.DatabaseMaxConnections, Now: dependencies.Now})
	if err != nil {
		return nil, err
	}
	app := &Application{Database: db, config: config, logger: dependencies.Logger}
	if err := migrations.Apply(ctx, db.Pool()); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *Application) wireServices() error {
	keyring, err := encryption.NewKeyring(a.config.EncryptionSecret)
	if err != nil {
		return err
	}
	a.Accounts, err = account.NewService(a.Database, account.Options{
		TokenSecret: a.config.TokenSecret, PasswordCost: a.config.PasswordCost, AddressAttemptLimit: a.config.AddressAttemptLimit,
	})
	if err != nil {
		return err
	}
	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Database: a.Database, Accounts: a.Accounts, Keyring: keyring, Logger: a.logger,
		TrustedProxies: a.config.TrustedProxies, AllowedOrigins: a.config.AllowedOrigins,
	})
	return err
}

// Close releases the application's connections.
func (a *Application) Close() error {
	return a.Database.Close()
}
