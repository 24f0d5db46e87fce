// Command server runs the Parwell API. Its settings are environment variables.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"parwell.app/server/application"
)

func main() {
	tuneGarbageCollector()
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

// tuneGarbageCollector trades memory for speed unless the operator has set GOGC or GOMEMLIMIT.
// The live heap is a few megabytes, so Go's default would collect every twenty requests.
// The soft limit makes collection frequent again during a large import.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" && os.Getenv("GOMEMLIMIT") == "" {
		debug.SetGCPercent(200)
		debug.SetMemoryLimit(768 << 20)
	}
}
