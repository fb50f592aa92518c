package connection

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"zapas/internal/problem"
)

const requestTimeout = 60 * time.Second

// ErrHostNotAllowed means that the operator's configuration does not list an address.
var ErrHostNotAllowed = problem.Invalid("host_not_allowed", "ALLOWED_ORIGINS does not list the address")

// Allowlist holds the origins that the server may call, each as "[scheme://]host[:port]". The
// scheme defaults to https, and the port to the scheme's. "*.example.com" matches any subdomain,
// and the port "*" matches any port. An empty list allows nothing.
type Allowlist []string

// Check returns ErrHostNotAllowed unless an entry matches address.
func (a Allowlist) Check(address *url.URL) error {
	if slices.ContainsFunc(a, func(entry string) bool { return matchOrigin(entry, address) }) {
		return nil
	}
	return ErrHostNotAllowed.With("host", address.Host)
}

// Validate refuses an entry that is not an origin. Blank entries are ignored.
func (a Allowlist) Validate() error {
	for index, entry := range a {
		if origin, _ := parseOrigin(entry); origin == nil && strings.TrimSpace(entry) != "" {
			return fmt.Errorf("entry %d of ALLOWED_ORIGINS must have the form [scheme://]host[:port]", index+1)
		}
	}
	return nil
}

// parseOrigin returns nil for an entry that is not an origin.
func parseOrigin(entry string) (origin *url.URL, allowsAnyPort bool) {
	entry = strings.ToLower(strings.TrimSpace(entry))
	if !strings.Contains(entry, "://") {
		entry = "https://" + entry
	}
	entry, allowsAnyPort = strings.CutSuffix(entry, ":*")
	origin, err := url.Parse(entry)
	if err != nil || origin.Hostname() == "" || strings.Trim(origin.Path, "/") != "" {
		return nil, false
	}
	return origin, allowsAnyPort
}

func matchOrigin(entry string, address *url.URL) bool {
	origin, allowsAnyPort := parseOrigin(entry)
	if origin == nil || origin.Scheme != address.Scheme {
		return false
	}
	if !allowsAnyPort && getPort(origin) != getPort(address) {
		return false
	}
	hostname := strings.ToLower(address.Hostname())
	if domain, isWildcard := strings.CutPrefix(origin.Hostname(), "*."); isWildcard {
		return strings.HasSuffix(hostname, "."+domain)
	}
	return hostname == origin.Hostname()
}

func getPort(address *url.URL) string {
	switch {
	case address.Port() != "":
		return address.Port()
	case address.Scheme == "https":
		return "443"
	default:
		return "80"
	}
}

// allowlistTransport checks each request, which includes each redirect.
type allowlistTransport struct{ allowlist Allowlist }

func (t allowlistTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := t.allowlist.Check(request.URL); err != nil {
		if request.Body != nil {
			err = errors.Join(err, request.Body.Close())
		}
		return nil, err
	}
	return http.DefaultTransport.RoundTrip(request)
}
