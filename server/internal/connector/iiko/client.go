// Package iiko implements inventory.System for iiko Server (Syrve), with the vendor's cloud
// inventory API for the documents that the server cannot un-post. See docs/iiko.md.
package iiko

import (
	"context"
	"crypto/sha1"
	"encoding/hex"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"time"

	"zapas/internal/connector/inventory"
)

// Config describes one account at one server.
type Config struct {
	// URL is the server's address, with or without /resto or /resto/api.
	URL             string
	Login, Password string
	// TimeZone is the server's; its times carry no offset.
	TimeZone   *time.Location
	Cloud      CloudConfig
	HTTPClient *http.Client

	// Token is the token that an earlier session could not release, or "".
	Token string
	// SaveToken is called with each new token, and with "" after it is released.
	SaveToken func(ctx context.Context, token string) error
}

// Client is one session. The caller must ensure that no other session with the server runs meanwhile.
type Client struct {
	config     Config
	baseURL    string
	token      string
	cloudToken string
	// hasTimedOut means that the server may still be working on a request, so it gets no further one.
	hasTimedOut bool
}

var _ inventory.System = (*Client)(nil)

// NewClient logs in on the first request.
func NewClient(config Config) *Client {
	origin := strings.TrimSuffix(strings.TrimSuffix(config.URL, "/api"), "/resto")
	return &Client{config: config, baseURL: origin + "/resto/api/", token: config.Token}
}

// Close logs out, which frees the licence slot.
func (c *Client) Close(ctx context.Context) error {
	if c.token == "" {
		return nil
	}
	_, err := c.exchange(ctx, request{method: http.MethodPost, url: c.baseURL + "logout?key=" + url.QueryEscape(c.token)})
	if err != nil && !errors.Is(err, errUnauthorized) {
		return fmt.Errorf("log out: %w", err)
	}
	return c.setToken(ctx, "")
}

func (c *Client) setToken(ctx context.Context, token string) error {
	c.token = token
	return c.config.SaveToken(ctx, token)
}

// logIn fails only with a refusal of the credentials or with inventory.ErrUnavailable.
func (c *Client) logIn(ctx context.Context) error {
	hash := sha1.Sum([]byte(c.config.Password))
	form := url.Values{"login": {c.config.Login}, "pass": {hex.EncodeToString(hash[:])}}
	body, err := c.exchange(ctx, request{
		method: http.MethodPost, url: c.baseURL + "auth", contentType: "application/x-www-form-urlencoded", body: []byte(form.Encode()),
	})
	if err != nil {
		return describeLoginError(err)
	}
	return markNotSent(c.setToken(ctx, strings.TrimSpace(string(body))))
}

func describeLoginError(err error) error {
	if errors.Is(err, errUnauthorized) {
		return inventory.ErrLoginRefused
	}
	return markNotSent(err)
}

// call sends a request to the server API. A token that has expired, or that a restart has
// invalidated, is answered with 401 before anything is applied, so the request is repeated once.
func (c *Client) call(ctx context.Context, path string, query url.Values, outgoing request) ([]byte, error) {
	for isRepeated := false; ; isRepeated = true {
		if c.token == "" {
			if err := c.logIn(ctx); err != nil {
				return nil, err
			}
		}
		parameters := url.Values{"key": {c.token}}
		maps.Copy(parameters, query)
		outgoing.url = c.baseURL + path + "?" + parameters.Encode()
		body, err := c.exchange(ctx, outgoing)
		if !errors.Is(err, errUnauthorized) || isRepeated {
			return body, err
		}
		c.token = ""
	}
}

// get decodes the response to a GET of path into result.
func (c *Client) get(ctx context.Context, format format, path string, query url.Values, result any) error {
	body, err := c.call(ctx, path, query, request{method: http.MethodGet})
	if err != nil {
		return err
	}
	return format.decode(path, body, result)
}

// post sends input to path and decodes the response into result.
func (c *Client) post(ctx context.Context, format format, path string, input, result any) error {
	outgoing, err := format.encode(input)
	if err != nil {
		return err
	}
	body, err := c.call(ctx, path, nil, outgoing)
	if err != nil {
		return err
	}
	return format.decode(path, body, result)
}

func (c *Client) formatTime(value time.Time, layout string) string {
	return value.In(c.config.TimeZone).Format(layout)
}
