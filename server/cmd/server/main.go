// Command server runs the Parwell API. Its settings are environment variables.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"parwell.app/server/application"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := application.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	app, err := application.New(ctx, config, application.Dependencies{Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	return errors.Join(app.Run(ctx), app.Close())
}
