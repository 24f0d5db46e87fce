package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/mail"
)

func TestComposeEscapesUserTextInHTML(t *testing.T) {
	userText := `<a href="https://example.test">Smith & Co</a>`

	message, err := mail.ComposeCodeMessage("sam@example.test", mail.CodeContent{Subject: userText, Introduction: []string{userText}})

	require.NoError(t, err)
	assert.NotContains(t, message.HTML, "<a ")
	assert.Contains(t, message.HTML, "Smith &amp; Co")
	assert.Contains(t, message.Text, userText)
}

func TestComposeKeepsSubjectOnOneLine(t *testing.T) {
	message, err := mail.ComposeCodeMessage("sam@example.test", mail.CodeContent{Subject: "Lakeside\r\nBcc: other@example.test"})

	require.NoError(t, err)
	assert.Equal(t, "Lakeside Bcc: other@example.test", message.Subject)
}
