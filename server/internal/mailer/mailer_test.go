package mailer_test

import (
	"strings"
	"testing"

	"zapas/internal/mailer"
)

func TestInvalidSettingIsNamedWithoutThePassword(t *testing.T) {
	for _, test := range []struct{ smtpURL, from, expectedName string }{
		{"mail.example.com:587", "zapas@example.com", "SMTP_URL"},
		{"https://zapas:hunter2@mail.example.com", "zapas@example.com", "SMTP_URL"},
		{"smtp://zapas:hunter2@mail.example.com:port", "zapas@example.com", "SMTP_URL"},
		{"smtps://zapas:hunter2@mail.example.com", "", "MAIL_FROM"},
	} {
		_, err := mailer.NewSender(test.smtpURL, test.from)

		if err == nil || !strings.Contains(err.Error(), test.expectedName) || strings.Contains(err.Error(), "hunter2") {
			t.Errorf("NewSender(%q, %q) error = %v, expected it to name %s only", test.smtpURL, test.from, err, test.expectedName)
		}
	}
}
