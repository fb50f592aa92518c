package main

import (
	"context"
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

// mailSink is an SMTP server that logs each plain-text message and keeps the latest per recipient.
type mailSink struct {
	logger   *slog.Logger
	messages sync.Map
}

type mailMessage struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

func (s *mailSink) start(ctx context.Context) (smtpURL string, err error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("start SMTP sink: %w", err)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &mailSession{sink: s}, nil }))
	go func() {
		if err := server.Serve(listener); err != nil {
			s.logger.Error("SMTP sink failed", "error", err)
		}
	}()
	context.AfterFunc(ctx, func() { _ = server.Close() })
	return "smtp://" + listener.Addr().String(), nil
}

// ServeHTTP returns the latest message to the address in the parameter "to".
func (s *mailSink) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	message, exists := s.messages.Load(r.URL.Query().Get("to"))
	if !exists {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, message)
}

type mailSession struct {
	sink      *mailSink
	recipient string
}

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(data io.Reader) error {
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
	s.sink.messages.Store(s.recipient, mailMessage{Subject: subject, Text: string(text)})
	s.sink.logger.Info("mail", "to", s.recipient, "subject", subject, "text", string(text))
	return nil
}

func (*mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailSession) Reset()                               {}
func (*mailSession) Logout() error                        { return nil }
