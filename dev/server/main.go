// Command dev runs the Parwell API for development, with public secrets, fake services and demo data.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"parwell.app/server/application"
	"parwell.app/server/dev/demo"
	"parwell.app/server/dev/postgres"
)

// defaultSettings applies wherever the environment sets no value.
var defaultSettings = map[string]string{
	"DATABASE_URL":          "postgres://postgres@localhost:5432/parwell_dev",
	"TOKEN_SECRET":          "development-token-secret-not-for-production",
	"ENCRYPTION_SECRET":     "development-encryption-secret-not-for-production",
	"PASSWORD_COST":         "4",
	"ADDRESS_ATTEMPT_LIMIT": "1000000",
	"ALLOWED_ORIGINS":       "*",
	"MAIL_FROM":             "Parwell <no-reply@parwell.test>",
	"QUEUE_POLL_INTERVAL":   "200ms",
	"OUTBOX_SCAN_INTERVAL":  "2s",
	// The first five attempts of a delivery take about 5 seconds.
	"RETRY_DELAY":     "250ms",
	"MAX_RETRY_DELAY": "5s",
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings := maps.Clone(defaultSettings)
	maps.Copy(settings, env.ToMap(os.Environ()))
	fakes, err := startFakes(ctx, settings)
	if err != nil {
		return err
	}
	defer fakes.close()
	config, err := application.ParseConfig(settings)
	if err != nil {
		return err
	}
	if err := postgres.CreateDatabaseIfMissing(ctx, config.DatabaseURL); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	app, err := application.New(ctx, config, application.Dependencies{
		Logger: logger, Now: time.Now, AllowPlainLoopbackSMTP: true, AllowPlainLoopbackAccounting: true,
	})
	if err != nil {
		return err
	}
	if settings["SEED_DEMO"] != "false" {
		if err := demo.Seed(ctx, app, formatAccountingURL(config.Port, defaultAccountingPath), os.Stdout); err != nil {
			return errors.Join(err, app.Close())
		}
	}
	go postgres.KeepStatisticsCurrent(ctx, app.Database, logger)
	app.Handler = addFakeRoutes(app.Handler, fakes)
	return errors.Join(app.Run(ctx), app.Close())
}
