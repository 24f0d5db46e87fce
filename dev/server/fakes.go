package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"strconv"

	"github.com/alicebob/miniredis/v2"

	"parwell.app/server/internal/accounting/accountingtest"
	"parwell.app/server/internal/mail/mailtest"
)

// fakeServices holds the external services of one development server.
type fakeServices struct {
	smtp *mailtest.Server
	// accounting is served on the API's own port, so that a stored endpoint outlasts a restart.
	accounting accountingtest.Receiver
	// redis is nil when REDIS_URL is set.
	redis *miniredis.Miniredis
}

// startFakes starts the fakes and writes their addresses into settings.
// Mail always goes to the fake, so that development never writes to a real person.
func startFakes(ctx context.Context, settings map[string]string) (*fakeServices, error) {
	smtp, err := mailtest.StartServer(ctx)
	if err != nil {
		return nil, err
	}
	fakes := &fakeServices{smtp: smtp}
	settings["SMTP_HOST"], settings["SMTP_PORT"], settings["SMTP_USERNAME"] = mailtest.Host, strconv.Itoa(smtp.Port), ""

	if settings["REDIS_URL"] == "" {
		if fakes.redis, err = miniredis.Run(); err != nil {
			fakes.close()
			return nil, fmt.Errorf("start in-memory Redis: %w", err)
		}
		settings["REDIS_URL"] = "redis://" + fakes.redis.Addr()
	}
	// Development servers that share a Redis must not take each other's tasks.
	if settings["QUEUE_NAME"] == "" {
		settings["QUEUE_NAME"] = "parwell-dev-" + rand.Text()
	}
	return fakes, nil
}

func (f *fakeServices) close() {
	_ = f.smtp.Close()
	if f.redis != nil {
		f.redis.Close()
	}
}
