package mailsink

import (
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/smtp"
	"strings"
	"testing"

	"github.com/wneessen/go-mail"
)

func TestMailSinkReturnsDecodedMessage(t *testing.T) {
	sink := &Sink{Logger: slog.New(slog.DiscardHandler)}
	smtpURL, startError := sink.Start(t.Context())
	expected := Message{Subject: "Приглашение", Text: "Ваш код: 482913\r\n"}
	message := mail.NewMsg()
	message.Subject(expected.Subject)
	message.SetBodyString(mail.TypeTextPlain, expected.Text)
	var content strings.Builder
	_, writeError := message.WriteTo(&content)

	sendError := smtp.SendMail(strings.TrimPrefix(smtpURL, "smtp://"), nil, "zapas@example.com", []string{"cook@example.com"}, []byte(content.String()))
	response := httptest.NewRecorder()
	sink.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/dev/mail?to=cook@example.com", nil))

	var actual Message
	if err := errors.Join(startError, writeError, sendError, json.Unmarshal(response.Body.Bytes(), &actual)); err != nil || actual != expected {
		t.Errorf("error = %v, message = %q; expected %q", err, actual, expected)
	}
}
