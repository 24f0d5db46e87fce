package mail_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/mail/mailtest"
	"parwell.app/server/internal/testfixture"
)

func TestAttachmentArrivesByteForByte(t *testing.T) {
	server := testfixture.StartSMTPServer(t)
	sender, err := mail.NewSMTPSender(mail.SMTPOptions{Host: mailtest.Host, Port: server.Port, From: "no-reply@parwell.test", AllowPlainLoopback: true})
	require.NoError(t, err)
	message := mail.ComposeTextMessage("orders@vendor.test", "Order", "Attached.")
	message.Attachments = []mail.Attachment{{Name: "PO-000001.pdf", Content: []byte("%PDF-\x00\xFF\n.\n")}}

	require.NoError(t, sender.Send(t.Context(), uuid.New(), message))

	assert.Equal(t, message.Attachments, server.ListMessages()[0].Attachments)
}
