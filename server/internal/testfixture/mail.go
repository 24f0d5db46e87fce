package testfixture

import (
	"context"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/mail"
)

// SenderFunc is a function that implements mail.Sender.
type SenderFunc func(message mail.Message) error

// Send implements mail.Sender.
func (send SenderFunc) Send(_ context.Context, _ uuid.UUID, message mail.Message) error {
	return send(message)
}

// DeliverMail delivers the pending mail without a worker or a mail server, and returns it oldest first.
func (f *Fixture) DeliverMail() []mail.Message {
	f.T.Helper()
	var messages []mail.Message
	outbox := *f.App.Mail
	outbox.Sender = SenderFunc(func(message mail.Message) error {
		messages = append(messages, message)
		return nil
	})
	ids, err := outbox.ListPendingIDs(f.Ctx)
	require.NoError(f.T, err)
	for _, id := range ids {
		require.NoError(f.T, outbox.Deliver(f.Ctx, id))
	}
	return messages
}
