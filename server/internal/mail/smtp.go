package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"slices"
	"strings"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
)

const implicitTLSPort = 465

// recipientRejectionCodes are the replies to RCPT TO that concern the address itself (RFC 5321, section 4.2.3).
// Any other failure, such as 530 for missing authentication, may be fixed by the operator and is retried.
var recipientRejectionCodes = []int{501, 550, 551, 553}

// policyStatusPrefix starts the enhanced status codes (RFC 3463) of a refusal by policy, such as "550 5.7.1 Relaying denied".
// It answers RCPT TO although the sender's configuration is at fault, so it is retried too.
const policyStatusPrefix = "5.7."

// SMTPOptions configures NewSMTPSender.
type SMTPOptions struct {
	Host string
	// Port 465 uses implicit TLS. Every other port requires STARTTLS.
	Port int
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	// From is the sender, such as "Parwell <no-reply@example.com>".
	From string
	// AllowPlainLoopback turns TLS off when Host is a loopback IP address.
	AllowPlainLoopback bool
}

// SMTPSender is a Sender that opens one connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender checks options. It does not connect.
func NewSMTPSender(options SMTPOptions) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(options.From)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", options.From, err)
	}
	clientOptions := []gomail.Option{gomail.WithPort(options.Port), selectEncryption(options)}
	if options.Username != "" {
		clientOptions = append(clientOptions, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(options.Username), gomail.WithPassword(options.Password))
	}
	client, err := gomail.NewClient(options.Host, clientOptions...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s port %d: %w", options.Host, options.Port, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func selectEncryption(options SMTPOptions) gomail.Option {
	switch {
	case options.AllowPlainLoopback && net.ParseIP(options.Host).IsLoopback():
		return gomail.WithTLSPolicy(gomail.NoTLS)
	case options.Port == implicitTLSPort:
		return gomail.WithSSL()
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, id uuid.UUID, message Message) error {
	mimeMessage := s.buildMIMEMessage(id, message)
	err := s.client.DialAndSendWithContext(ctx, mimeMessage)
	// An error after the server has accepted the message, as in QUIT, must not cause a second copy.
	if err == nil || mimeMessage.IsDelivered() {
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if ok && isRecipientRejection(sendError) {
		return fmt.Errorf("%w: SMTP reply %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("send to SMTP server %s: %w", s.client.ServerAddr(), err)
}

func isRecipientRejection(sendError *gomail.SendError) bool {
	return sendError.Reason == gomail.ErrSMTPRcptTo && slices.Contains(recipientRejectionCodes, sendError.ErrorCode()) &&
		!strings.HasPrefix(sendError.EnhancedStatusCode(), policyStatusPrefix)
}

func (s *SMTPSender) buildMIMEMessage(id uuid.UUID, message Message) *gomail.Msg {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.FromMailAddress(s.from)
	mimeMessage.ToMailAddress(&netmail.Address{Address: message.To})
	mimeMessage.Subject(message.Subject)
	// A stable Message-ID lets a mailbox drop the copy that a crash between sending and committing causes.
	_, senderDomain, _ := strings.Cut(s.from.Address, "@")
	mimeMessage.SetMessageIDWithValue(id.String() + "@" + senderDomain)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		mimeMessage.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}
	if message.ReplyTo != "" {
		mimeMessage.ReplyToMailAddress(&netmail.Address{Address: message.ReplyTo})
	}
	for _, attachment := range message.Attachments {
		mimeMessage.AttachReadSeeker(attachment.Name, bytes.NewReader(attachment.Content))
	}
	return mimeMessage
}
