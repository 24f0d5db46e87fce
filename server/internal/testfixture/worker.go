package testfixture

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/mail/mailtest"
)

const defaultRedisURL = "redis://127.0.0.1:6379"

// NewWorkerSettings returns settings for NewWithSettings: a queue of the test's own, short intervals and smtp for mail.
// The queue is on the Redis at TEST_REDIS_URL, or else on localhost if one runs there, or else in memory.
func NewWorkerSettings(t testing.TB, smtp *mailtest.Server) map[string]string {
	t.Helper()
	queueName := "parwell-test-" + rand.Text()
	return map[string]string{
		"REDIS_URL":            selectRedis(t, queueName),
		"QUEUE_NAME":           queueName,
		"QUEUE_POLL_INTERVAL":  "20ms",
		"OUTBOX_SCAN_INTERVAL": "50ms",
		"RETRY_DELAY":          "10ms",
		"MAX_RETRY_DELAY":      "50ms",
		"SMTP_HOST":            mailtest.Host,
		"SMTP_PORT":            strconv.Itoa(smtp.Port),
	}
}

func selectRedis(t testing.TB, queueName string) (redisURL string) {
	t.Helper()
	configuredURL := os.Getenv("TEST_REDIS_URL")
	redisURL = cmp.Or(configuredURL, defaultRedisURL)
	connection, err := asynq.ParseRedisURI(redisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(connection)
	t.Cleanup(func() { assert.NoError(t, inspector.Close()) })
	_, err = inspector.Queues()
	if err != nil && configuredURL == "" {
		return "redis://" + miniredis.RunT(t).Addr()
	}
	require.NoError(t, err)
	t.Cleanup(func() {
		queues, err := inspector.Queues()
		assert.NoError(t, err)
		for _, queue := range queues {
			if strings.HasPrefix(queue, queueName) {
				// A queue with a task that shutdown interrupted cannot be deleted.
				_ = inspector.DeleteQueue(queue, true)
			}
		}
	})
	return redisURL
}

// StartSMTPServer returns a mail server that is closed when the test ends.
func StartSMTPServer(t testing.TB) *mailtest.Server {
	t.Helper()
	server, err := mailtest.StartServer(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return server
}

// StartWorker runs the application's worker until the test ends. The fixture needs NewWorkerSettings.
func (f *Fixture) StartWorker() {
	ctx, cancel := context.WithCancel(f.Ctx)
	result := make(chan error, 1)
	go func() { result <- f.App.Worker.Run(ctx) }()
	f.T.Cleanup(func() {
		cancel()
		assert.NoError(f.T, <-result)
	})
}
