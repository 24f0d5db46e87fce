package application

import (
	"parwell.app/server/internal/account"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/worker"
)

// newWorker registers every outbox and cleanup.
func (a *Application) newWorker() (*worker.Worker, error) {
	backoff := worker.Backoff{Initial: a.config.RetryDelay, Max: a.config.MaxRetryDelay}
	return worker.New(worker.Options{
		Database: a.Database, Logger: a.logger, RedisURL: a.config.RedisURL, QueueName: a.config.QueueName,
		PollInterval: a.config.QueuePollInterval, ScanInterval: a.config.OutboxScanInterval,
		Outboxes: map[string]worker.Outbox{
			mail.DeliveryKind: {ListPendingIDs: a.Mail.ListPendingIDs, Deliver: a.Mail.Deliver, Backoff: backoff},
		},
		Cleanups: []worker.Cleanup{
			account.DeleteExpiredSessions,
			account.DeleteExpiredResetCodes,
			importer.DeleteExpiredUploads,
			ratelimit.DeleteExpiredCounters,
		},
	})
}
