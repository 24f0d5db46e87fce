package application

import (
	"parwell.app/server/internal/account"
	"parwell.app/server/internal/idempotency"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/worker"
)

const (
	// mailConcurrency stays well below the connection pool's size, since sending a mail holds a connection.
	mailConcurrency = 4
	// journalConcurrency is the number of organizations whose entries are delivered at once.
	journalConcurrency = 32
)

func (a *Application) getBackoff() worker.Backoff {
	return worker.Backoff{Initial: a.config.RetryDelay, Max: a.config.MaxRetryDelay}
}

// newWorker registers every outbox and cleanup.
func (a *Application) newWorker() (*worker.Worker, error) {
	backoff := a.getBackoff()
	return worker.New(worker.Options{
		Database: a.Database, Logger: a.logger, RedisURL: a.config.RedisURL, QueueName: a.config.QueueName,
		PollInterval: a.config.QueuePollInterval, ScanInterval: a.config.OutboxScanInterval,
		Outboxes: map[string]worker.Outbox{
			mail.DeliveryKind: {ListPendingIDs: a.Mail.ListPendingIDs, Deliver: a.Mail.Deliver, Backoff: backoff, Concurrency: mailConcurrency},
			journal.DeliveryKind: {
				ListPendingIDs: a.Accounting.ListPendingOrganizationIDs, Deliver: a.Accounting.DeliverEntries,
				GetNextDelay: a.Accounting.GetNextDelay, Backoff: backoff, Concurrency: journalConcurrency,
			},
		},
		Cleanups: []worker.Cleanup{
			account.DeleteExpiredSessions,
			account.DeleteExpiredResetCodes,
			idempotency.DeleteExpiredKeys,
			importer.DeleteExpiredUploads,
			ratelimit.DeleteExpiredCounters,
		},
	})
}
