package mail_test

import (
	"errors"
	"testing"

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

func TestSMTPSenderTreatsOnlyAddressErrorsAsPermanent(t *testing.T) {
	server := testfixture.StartSMTPServer(t)

	for replyCode, isPermanent := range map[int]bool{451: false, 530: false, 550: true} {
		server.SetRejectionCode(replyCode)

		err := sendTestMessage(t, server, true)

		require.Error(t, err)
		assert.Equal(t, isPermanent, errors.Is(err, mail.ErrRecipientRejected), "reply %d", replyCode)
	}
}
