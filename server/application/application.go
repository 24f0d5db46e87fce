// Package application wires the server together. Each entry point supplies a Config and Dependencies.
package application

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/httpapi"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/team"
	"parwell.app/server/internal/worker"
	"parwell.app/server/migrations"
)

// Dependencies holds what an entry point or a test may replace.
type Dependencies struct {
	Logger *slog.Logger
	Now    func() time.Time
	// AllowPlainLoopbackSMTP permits mail without TLS to a loopback address. No setting turns it on.
	AllowPlainLoopbackSMTP bool
	// AllowPlainLoopbackAccounting does the same for an accounting endpoint.
	AllowPlainLoopbackAccounting bool
}

// Application is a wired server on a migrated database.
type Application struct {
	Database    *database.Database
	Accounts    *account.Service
	Accounting  *accounting.Service
	Invitations team.Invitations
	Mail        *mail.Outbox
	Handler     http.Handler
	Worker      *worker.Worker

	config Config
	logger *slog.Logger
}

// New connects to the database, applies pending migrations and builds the API and the worker.
// It connects to neither Redis nor the mail server.
func New(ctx context.Context, config Config, dependencies Dependencies) (*Application, error) {
	db, err := database.Open(database.Options{URL: config.DatabaseURL, MaxConnections: config.DatabaseMaxConnections, Now: dependencies.Now})
	if err != nil {
		return nil, err
	}
	app := &Application{Database: db, config: config, logger: dependencies.Logger}
	if err := migrations.Apply(ctx, db.Pool()); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *Application) wireServices(dependencies Dependencies) error {
	keyring, err := encryption.NewKeyring(a.config.EncryptionSecret)
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(mail.SMTPOptions{
		Host: a.config.SMTPHost, Port: a.config.SMTPPort, Username: a.config.SMTPUsername, Password: a.config.SMTPPassword,
		From: a.config.MailFrom, AllowPlainLoopback: dependencies.AllowPlainLoopbackSMTP,
	})
	if err != nil {
		return err
	}
	a.Mail = &mail.Outbox{Database: a.Database, Keyring: keyring, Sender: sender, Logger: a.logger}
	a.Invitations = team.Invitations{Database: a.Database, Keyring: keyring, Mail: a.Mail}
	a.Accounts, err = account.NewService(a.Database, account.Options{
		TokenSecret: a.config.TokenSecret, PasswordCost: a.config.PasswordCost, AddressAttemptLimit: a.config.AddressAttemptLimit,
		Keyring: keyring, Mail: a.Mail,
	})
	if err != nil {
		return err
	}
	client, err := accounting.NewClient(accounting.ClientOptions{
		Policy: accounting.AddressPolicy{
			AllowedNetworks: a.config.AccountingAllowedNetworks, AllowPlainLoopback: dependencies.AllowPlainLoopbackAccounting,
		},
		Timeout: a.config.AccountingTimeout, CertificateAuthorities: a.config.AccountingCertificateAuthorities,
	})
	if err != nil {
		return err
	}
	a.Accounting = &accounting.Service{Database: a.Database, Keyring: keyring, Client: client, GetRetryDelay: a.getBackoff().GetDelay}
	if a.Worker, err = a.newWorker(); err != nil {
		return err
	}
	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Database: a.Database, Accounts: a.Accounts, Accounting: a.Accounting, Invitations: a.Invitations, Mail: a.Mail, Keyring: keyring, Logger: a.logger,
		TrustedProxies: a.config.TrustedProxies, AllowedOrigins: a.config.AllowedOrigins,
	})
	return err
}

// Close releases the application's connections.
func (a *Application) Close() error {
	return a.Database.Close()
}
