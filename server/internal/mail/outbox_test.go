package mail_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

var errInjected = errors.New("injected failure")

func addTestMessage(f *testfixture.Fixture) *model.PendingMail {
	f.T.Helper()
	require.NoError(f.T, database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		return f.App.Mail.Add(tx, testMessage)
	}))
	row, err := database.FindOne[model.PendingMail](f.DB.Query(f.Ctx))
	require.NoError(f.T, err)
	return row
}

func deliverWith(f *testfixture.Fixture, id uuid.UUID, send testfixture.SenderFunc) error {
	outbox := *f.App.Mail
	outbox.Sender = send
	return outbox.Deliver(f.Ctx, id)
}

func TestPendingMailIsEncrypted(t *testing.T) {
	f := testfixture.New(t)

	row := addTestMessage(f)

	assert.NotContains(t, string(row.EncryptedMessage), testMessage.Text)
}

func TestDeliveredMailIsErased(t *testing.T) {
	f := testfixture.New(t)
	addTestMessage(f)

	assert.Equal(t, []mail.Message{testMessage}, f.DeliverMail())

	assert.Zero(t, f.CountRows("pending_mails"))
}

func TestRolledBackMailIsNeitherStoredNorScheduled(t *testing.T) {
	f := testfixture.New(t)

	err := database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		require.NoError(t, f.App.Mail.Add(tx, testMessage))
		return errInjected
	})

	require.ErrorIs(t, err, errInjected)
	assert.Empty(t, f.DeliverMail())
	assert.Empty(t, f.DB.CommittedDeliveries())
}

func TestFailedMailStaysPending(t *testing.T) {
	f := testfixture.New(t)

	err := deliverWith(f, addTestMessage(f).ID, func(mail.Message) error { return errInjected })

	require.ErrorIs(t, err, errInjected)
	assert.Len(t, f.DeliverMail(), 1)
}

func TestMailToRejectedRecipientIsDiscarded(t *testing.T) {
	f := testfixture.New(t)

	err := deliverWith(f, addTestMessage(f).ID, func(mail.Message) error { return mail.ErrRecipientRejected })

	require.NoError(t, err)
	assert.Zero(t, f.CountRows("pending_mails"))
}

func TestMailBeingSentIsSkippedByOtherDeliveries(t *testing.T) {
	f := testfixture.New(t)
	var concurrentMessages []mail.Message

	err := deliverWith(f, addTestMessage(f).ID, func(mail.Message) error {
		concurrentMessages = f.DeliverMail()
		return nil
	})

	require.NoError(t, err)
	assert.Empty(t, concurrentMessages)
}
