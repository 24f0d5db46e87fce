// Package mailtest provides a loopback SMTP server. Only tests and the development server import it.
package mailtest

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"mime"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"parwell.app/server/internal/mail"
)

// Host is the address that every Server listens on.
const Host = "127.0.0.1"

// Server accepts mail without TLS or authentication and keeps it in memory.
type Server struct {
	Port int

	server         *smtp.Server
	mutex          sync.Mutex
	messages       []mail.Message
	rejection      *smtp.SMTPError
	rejectionCount int
}

// StartServer listens on a free port.
func StartServer(ctx context.Context) (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(Host, "0"))
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP on %s: %w", Host, err)
	}
	address, _ := listener.Addr().(*net.TCPAddr)
	fake := &Server{Port: address.Port}
	fake.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: fake}, nil }))
	fake.server.EnableSMTPUTF8 = true
	// Serve returns once Close is called.
	go func() { _ = fake.server.Serve(listener) }()
	return fake, nil
}

// Close stops the server.
func (s *Server) Close() error {
	return s.server.Close()
}

// ListMessages returns the received messages, oldest first.
func (s *Server) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// Replies to RCPT TO, for SetRejection.
var (
	ErrUnavailable    = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Try again later"}
	ErrAuthRequired   = &smtp.SMTPError{Code: 530, EnhancedCode: smtp.EnhancedCode{5, 7, 0}, Message: "Authentication required"}
	ErrRelayingDenied = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "Relaying denied"}
	ErrUnknownMailbox = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "Unknown mailbox"}
)

// SetRejection makes the server answer every recipient with rejection. nil accepts them again.
func (s *Server) SetRejection(rejection *smtp.SMTPError) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.rejection = rejection
}

// CountRejections returns the number of recipients that the server has rejected.
func (s *Server) CountRejections() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.rejectionCount
}

// session implements smtp.Session.
type session struct {
	server    *Server
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if s.server.rejection != nil {
		s.server.rejectionCount++
		return s.server.rejection
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.To = s.recipient
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func parseMessage(reader io.Reader) (mail.Message, error) {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return mail.Message{}, fmt.Errorf("parse MIME message: %w", err)
	}
	var message mail.Message
	for _, encodedSubject := range parsed.GetGenHeader(gomail.HeaderSubject) {
		if message.Subject, err = new(mime.WordDecoder).DecodeHeader(encodedSubject); err != nil {
			return mail.Message{}, fmt.Errorf("decode subject %q: %w", encodedSubject, err)
		}
	}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return mail.Message{}, fmt.Errorf("read %s part: %w", part.GetContentType(), err)
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			message.HTML = string(content)
		} else {
			message.Text = string(content)
		}
	}
	for _, file := range parsed.GetAttachments() {
		var content bytes.Buffer
		if _, err := file.Writer(&content); err != nil {
			return mail.Message{}, fmt.Errorf("read attachment %s: %w", file.Name, err)
		}
		message.Attachments = append(message.Attachments, mail.Attachment{Name: file.Name, Content: content.Bytes()})
	}
	return message, nil
}
