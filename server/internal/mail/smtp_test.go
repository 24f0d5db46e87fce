package mail_test

import (
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/mail/mailtest"
	"parwell.app/server/internal/testfixture"
)

var testMessage = mail.Message{To: "sam@example.test", Subject: "Join Zoë & Co", Text: "Code für Sam", HTML: "<p>Code für Sam</p>"}

func sendTestMessage(t *testing.T, server *mailtest.Server, allowPlainLoopback bool) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(mail.SMTPOptions{
		Host: mailtest.Host, Port: server.Port, From: "Parwell <no-reply@parwell.test>", AllowPlainLoopback: allowPlainLoopback,
	})
	require.NoError(t, err)
	return sender.Send(t.Context(), uuid.New(), testMessage)
}

func TestSMTPSenderDeliversTextAndHTML(t *testing.T) {
	server := testfixture.StartSMTPServer(t)

	require.NoError(t, sendTestMessage(t, server, true))

	assert.Equal(t, []mail.Message{testMessage}, server.ListMessages())
}

func TestSMTPSenderRequiresTLSByDefault(t *testing.T) {
	server := testfixture.StartSMTPServer(t)

	require.ErrorContains(t, sendTestMessage(t, server, false), "STARTTLS")

	assert.Empty(t, server.ListMessages())
}

func TestSMTPSenderTreatsUnknownMailboxAsPermanent(t *testing.T) {
	server := testfixture.StartSMTPServer(t)
	server.SetRejection(mailtest.ErrUnknownMailbox)

	require.ErrorIs(t, sendTestMessage(t, server, true), mail.ErrRecipientRejected)
}

func TestSMTPSenderTreatsOutageAndMisconfigurationAsTemporary(t *testing.T) {
	server := testfixture.StartSMTPServer(t)

	for _, rejection := range []*smtp.SMTPError{mailtest.ErrUnavailable, mailtest.ErrAuthRequired, mailtest.ErrRelayingDenied} {
		server.SetRejection(rejection)

		err := sendTestMessage(t, server, true)

		require.ErrorContains(t, err, rejection.Message)
		assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
	}
}
