// Package mail composes messages, stores them with the transaction that causes them and delivers them by SMTP.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	netmail "net/mail"
	"strings"

	"github.com/google/uuid"
)

// ErrRecipientRejected is returned by a Sender when no later attempt can reach the recipient.
var ErrRecipientRejected = errors.New("recipient address is permanently rejected")

// Message is a mail to one recipient. ReplyTo, HTML and Attachments are optional.
type Message struct {
	To          string
	ReplyTo     string
	Subject     string
	Text        string
	HTML        string
	Attachments []Attachment
}

// Attachment is a file whose media type follows from the extension of Name.
type Attachment struct {
	Name    string
	Content []byte
}

// Sender hands a message to a mail server. id is the same for every attempt at one message.
type Sender interface {
	Send(ctx context.Context, id uuid.UUID, message Message) error
}

// IsValidAddress reports whether address is exactly one mailbox, without a name or a comment.
func IsValidAddress(address string) bool {
	parsed, err := netmail.ParseAddress(address)
	return err == nil && parsed.Address == address
}

// CodeContent is the wording of a mail that carries a one-time code. Every field is plain text.
type CodeContent struct {
	Subject string
	// Introduction holds the paragraphs before Code.
	Introduction []string
	Code         string
	Footnote     string
}

//go:embed code.html
var codeTemplateSource string

var codeTemplate = template.Must(template.New("code").Parse(codeTemplateSource))

// ComposeCodeMessage renders content as plain text and as HTML.
func ComposeCodeMessage(to string, content CodeContent) (Message, error) {
	var html strings.Builder
	if err := codeTemplate.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render template %s: %w", codeTemplate.Name(), err)
	}
	message := ComposeTextMessage(to, content.Subject, content.Introduction...)
	message.Text += fmt.Sprintf("    %s\n\n%s\n", content.Code, collapseWhitespace(content.Footnote))
	message.HTML = html.String()
	return message, nil
}

// ComposeTextMessage returns a plain-text message of paragraphs.
func ComposeTextMessage(to, subject string, paragraphs ...string) Message {
	var text strings.Builder
	for _, paragraph := range paragraphs {
		text.WriteString(collapseWhitespace(paragraph) + "\n\n")
	}
	return Message{To: to, Subject: collapseWhitespace(subject), Text: text.String()}
}

// collapseWhitespace keeps a line break in a name from starting a header or a paragraph.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
