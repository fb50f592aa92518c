package connection

import (
	"regexp"
	"strings"
)

const redactedText = "[redacted]"

// urlQuery matches the query of a URL in an error message. Some systems take credentials there.
var urlQuery = regexp.MustCompile(`(https?://[^\s"?]*)\?[^\s"]*`)

// Secrets holds passwords and tokens by name. It prints and encodes without its values.
type Secrets map[string]string

func (Secrets) String() string { return redactedText }

// MarshalJSON keeps the values out of responses and JSON logs.
func (Secrets) MarshalJSON() ([]byte, error) { return []byte(`"` + redactedText + `"`), nil }

// Redact returns the message of err without the secrets and without URL queries, as text that
// PostgreSQL accepts. Use it for every error of an outside system that is stored or shown.
func (s Secrets) Redact(err error) string {
	message := urlQuery.ReplaceAllString(err.Error(), "$1")
	for _, secret := range s {
		if secret != "" {
			message = strings.ReplaceAll(message, secret, redactedText)
		}
	}
	return strings.ToValidUTF8(strings.ReplaceAll(message, "\x00", ""), "\uFFFD")
}
