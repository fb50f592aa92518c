// Package mailer sends plain-text mail through the operator's SMTP server.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"

	"zapas/internal/problem"
)

// sendTimeout is below the app's timeout, because an administrator waits for the result.
const sendTimeout = 10 * time.Second

// ErrNotConfigured is the error of the zero Sender.
var ErrNotConfigured = problem.Conflict("mail_not_configured", "SMTP_URL is not set")

// errInvalidURL does not quote the URL, which can hold a password.
var errInvalidURL = errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")

// Sender sends mail from one address. The zero value sends nothing.
type Sender struct {
	client *mail.Client
	from   string
}

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// NewSender does not contact the server. smtps:// is implicit TLS, and smtp:// requires STARTTLS
// unless the host is loopback. An empty smtpURL gives the zero Sender.
func NewSender(smtpURL, from string) (Sender, error) {
	if smtpURL == "" {
		return Sender{}, nil
	}
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" {
		return Sender{}, errInvalidURL
	}
	options, err := createClientOptions(address)
	if err != nil {
		return Sender{}, err
	}
	client, err := mail.NewClient(address.Hostname(), options...)
	if err != nil {
		return Sender{}, fmt.Errorf("create the client of SMTP_URL: %w", err)
	}
	if err := mail.NewMsg().From(from); err != nil {
		return Sender{}, fmt.Errorf("MAIL_FROM must be a mail address when SMTP_URL is set: %w", err)
	}
	return Sender{client: client, from: from}, nil
}

func createClientOptions(address *url.URL) ([]mail.Option, error) {
	options := []mail.Option{mail.WithTimeout(sendTimeout)}
	isLoopback := address.Hostname() == "localhost" || net.ParseIP(address.Hostname()).IsLoopback()
	switch {
	case address.Scheme == "smtps":
		options = append(options, mail.WithSSL(), mail.WithPort(mail.DefaultPortSSL))
	case address.Scheme != "smtp":
		return nil, errInvalidURL
	case isLoopback:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory), mail.WithPort(mail.DefaultPortTLS))
	}
	if address.Port() != "" {
		port, err := strconv.Atoi(address.Port())
		if err != nil {
			return nil, errInvalidURL
		}
		options = append(options, mail.WithPort(port))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(address.User.Username()), mail.WithPassword(password))
	}
	return options, nil
}

// IsConfigured reports whether Send can succeed.
func (s Sender) IsConfigured() bool {
	return s.client != nil
}

// Send returns when the SMTP server has accepted message.
func (s Sender) Send(ctx context.Context, message Message) error {
	if !s.IsConfigured() {
		return ErrNotConfigured
	}
	content := mail.NewMsg()
	if err := errors.Join(content.From(s.from), content.To(message.To)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	content.Subject(message.Subject)
	content.SetBodyString(mail.TypeTextPlain, message.Text)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := s.client.DialAndSendWithContext(ctx, content); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
