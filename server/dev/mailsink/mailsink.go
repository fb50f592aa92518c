// Package mailsink is the SMTP server of development and tests.
package mailsink

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/mail"
	"sync"

	"github.com/emersion/go-smtp"
)

// Sink is an SMTP server that logs each plain-text message and keeps the latest per recipient.
type Sink struct {
	Logger   *slog.Logger
	messages sync.Map
}

// Message is a decoded mail.
type Message struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Start listens on a free loopback port until ctx ends.
func (s *Sink) Start(ctx context.Context) (smtpURL string, err error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("start SMTP sink: %w", err)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{sink: s}, nil }))
	go func() {
		if err := server.Serve(listener); err != nil {
			s.Logger.Error("SMTP sink failed", "error", err)
		}
	}()
	context.AfterFunc(ctx, func() { _ = server.Close() })
	return "smtp://" + listener.Addr().String(), nil
}

// GetLatest returns the latest message to recipient, if any.
func (s *Sink) GetLatest(recipient string) (Message, bool) {
	stored, _ := s.messages.Load(recipient)
	message, exists := stored.(Message)
	return message, exists
}

// ServeHTTP returns the latest message to the address in the parameter "to".
func (s *Sink) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	message, exists := s.GetLatest(r.URL.Query().Get("to"))
	if !exists {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(message) // A failure means that the client is gone.
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	// go-mail encodes bodies as quoted-printable.
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.sink.messages.Store(s.recipient, Message{Subject: subject, Text: string(text)})
	s.sink.Logger.Info("mail", "to", s.recipient, "subject", subject, "text", string(text))
	return nil
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
