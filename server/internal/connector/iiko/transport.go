package iiko

import (
	"bytes"
	"context"
	"encoding/json"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptrace"
	"net/url"
	"strings"
	"sync/atomic"

	"zapas/internal/connector/inventory"
)

const (
	maxResponseSize    = 128 << 20
	maxErrorTextLength = 1000
)

var errUnauthorized = fmt.Errorf("%w: HTTP 401", inventory.ErrUnavailable)

// licenceErrorTexts mark a 403 that ends when a slot or a licence becomes available.
var licenceErrorTexts = []string{"no connections available", "blocked within current license"}

type request struct {
	method, url, contentType, bearerToken string
	body                                  []byte
}

type format struct {
	contentType string
	marshal     func(any) ([]byte, error)
	unmarshal   func([]byte, any) error
}

var (
	formatJSON = format{"application/json", json.Marshal, json.Unmarshal}
	formatXML  = format{"application/xml", xml.Marshal, xml.Unmarshal}
)

func (f format) encode(input any) (request, error) {
	body, err := f.marshal(input)
	if err != nil {
		return request{}, fmt.Errorf("encode %T: %w", input, err)
	}
	return request{method: http.MethodPost, contentType: f.contentType, body: body}, nil
}

func (f format) decode(path string, body []byte, result any) error {
	if err := f.unmarshal(body, result); err != nil {
		return fmt.Errorf("decode response of %s: %w", path, err)
	}
	return nil
}

// exchange sends outgoing once and classifies a failure as inventory.System describes.
func (c *Client) exchange(ctx context.Context, outgoing request) ([]byte, error) {
	if c.hasTimedOut {
		return nil, fmt.Errorf("%w: the previous request timed out", inventory.ErrUnavailable)
	}
	var hasConnected atomic.Bool
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { hasConnected.Store(true) }})
	httpRequest, err := http.NewRequestWithContext(ctx, outgoing.method, outgoing.url, bytes.NewReader(outgoing.body))
	if err != nil {
		return nil, markNotSent(err)
	}
	if outgoing.contentType != "" {
		httpRequest.Header.Set("Content-Type", outgoing.contentType)
	}
	if outgoing.bearerToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+outgoing.bearerToken)
	}

	response, err := c.config.HTTPClient.Do(httpRequest)
	var body []byte
	if err == nil {
		defer response.Body.Close()
		body, err = io.ReadAll(io.LimitReader(response.Body, maxResponseSize))
	}
	// The URL in a url.Error holds the token.
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	c.hasTimedOut = errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled)
	switch {
	case err == nil:
		return body, checkStatus(response, body)
	case !hasConnected.Load():
		return nil, markNotSent(err)
	default:
		return nil, fmt.Errorf("%s: %w", httpRequest.URL.Path, err)
	}
}

func checkStatus(response *http.Response, body []byte) error {
	status := response.StatusCode
	isPage := strings.HasPrefix(response.Header.Get("Content-Type"), "text/html") && bytes.HasPrefix(bytes.TrimSpace(body), []byte("<"))
	switch {
	case status == http.StatusUnauthorized:
		return errUnauthorized
	case isPage:
		return fmt.Errorf("HTTP %d with a web page: the address is wrong, or the server is restarting", status)
	case status < http.StatusMultipleChoices:
		return nil
	}

	text := readErrorText(body)
	switch {
	case status == http.StatusForbidden && isLicenceError(text):
		return fmt.Errorf("%w: %s", inventory.ErrNoLicence, text)
	case status == http.StatusBadRequest, status == http.StatusForbidden, status == http.StatusNotFound, status == http.StatusConflict:
		return fmt.Errorf("HTTP %d: %w", status, &inventory.Refusal{Text: text})
	default:
		return &inventory.Fault{Status: status, Text: text}
	}
}

// readErrorText returns the server's plain text, or the message of the cloud API's JSON.
func readErrorText(body []byte) string {
	var cloudError struct{ Message string }
	if json.Unmarshal(body, &cloudError) == nil && cloudError.Message != "" {
		body = []byte(cloudError.Message)
	}
	return fmt.Sprintf("%.*s", maxErrorTextLength, bytes.TrimSpace(body))
}

func isLicenceError(text string) bool {
	for _, marker := range licenceErrorTexts {
		if strings.Contains(text, marker) {
			return true
		}
	}
	return false
}

// markNotSent turns an error that came before a write into one that says so.
func markNotSent(err error) error {
	if err == nil || inventory.IsRefusal(err) || errors.Is(err, inventory.ErrUnavailable) {
		return err
	}
	return fmt.Errorf("%w: %w", inventory.ErrUnavailable, err)
}
