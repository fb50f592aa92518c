// Package diadoc is a client of the Diadoc API for one organisation's box.
package diadoc

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"zapas/internal/connector/httpretry"
)

// requestsPerSecond is the rate that the operator advises.
const requestsPerSecond = 100

// Final refusals by the operator. A transient failure is httpretry.ErrUnavailable.
var (
	ErrUnauthorized        = errors.New("operator refused the credentials")
	ErrSubscriptionExpired = errors.New("operator subscription expired")
	ErrBoxForbidden        = errors.New("no access to the box")
	ErrConflict            = errors.New("request conflicts with the document's state")
	ErrRefused             = errors.New("operator refused the request")
)

// Config holds the addresses and credentials of one box.
type Config struct {
	APIURL       string
	IdentityURL  string
	ClientID     string
	ClientSecret string
	BoxID        string
	// RotateRefreshToken calls exchange with the stored refresh token and stores the token that it returns.
	RotateRefreshToken func(ctx context.Context, exchange func(refreshToken string) (string, error)) error
}

// Client is safe for concurrent use. Keep one per box, so that its access token and rate limit are shared.
type Client struct {
	config  Config
	sender  *httpretry.Sender
	session *httpretry.Session
}

// NewClient makes no request.
func NewClient(httpClient *http.Client, config Config) *Client {
	client := &Client{config: config, sender: httpretry.NewSender(httpClient, requestsPerSecond)}
	client.session = httpretry.NewSession(client.sender, client.fetchToken)
	return client
}

// CheckConnection verifies that the credentials are valid and give access to the box.
func (c *Client) CheckConnection(ctx context.Context) error {
	var response struct {
		Organizations []struct {
			Boxes []struct {
				ID   string `json:"BoxId"`
				GUID string `json:"BoxIdGuid"`
			}
		}
	}
	if err := c.getJSON(ctx, "/GetMyOrganizations", url.Values{"autoRegister": {"false"}}, &response); err != nil {
		return err
	}
	for _, organization := range response.Organizations {
		for _, box := range organization.Boxes {
			if strings.EqualFold(box.GUID, c.config.BoxID) || strings.EqualFold(box.ID, c.config.BoxID) {
				return nil
			}
		}
	}
	return fmt.Errorf("box %s is not among the account's boxes: %w", c.config.BoxID, ErrBoxForbidden)
}

func (c *Client) fetchToken(ctx context.Context) (httpretry.Token, error) {
	var grant struct {
		AccessToken  string `json:"access_token"`
		RefreshToken string `json:"refresh_token"`
		ExpiresIn    int    `json:"expires_in"`
	}
	err := c.config.RotateRefreshToken(ctx, func(refreshToken string) (string, error) {
		form := url.Values{
			"grant_type":    {"refresh_token"},
			"client_id":     {c.config.ClientID},
			"client_secret": {c.config.ClientSecret},
			"refresh_token": {refreshToken},
		}
		response, err := c.sender.Send(ctx, httpretry.Request{
			Method: http.MethodPost,
			URL:    strings.TrimRight(c.config.IdentityURL, "/") + "/connect/token",
			Header: http.Header{"Content-Type": {"application/x-www-form-urlencoded"}},
			Body:   []byte(form.Encode()),
		})
		if err != nil {
			return "", err
		}
		if response.StatusCode != http.StatusOK || json.Unmarshal(response.Body, &grant) != nil || grant.AccessToken == "" {
			return "", fmt.Errorf("token request: status %d: %w", response.StatusCode, ErrUnauthorized)
		}
		return cmp.Or(grant.RefreshToken, refreshToken), nil
	})
	return httpretry.Token{Value: grant.AccessToken, Lifetime: time.Duration(grant.ExpiresIn) * time.Second}, err
}

func (c *Client) getJSON(ctx context.Context, path string, query url.Values, result any) error {
	body, err := c.send(ctx, http.MethodGet, path, query, contentTypeJSON, nil)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("%w: decode response of %s: %w", httpretry.ErrUnavailable, path, err)
	}
	return nil
}

const (
	contentTypeJSON = "application/json; charset=utf-8"
	contentTypeXML  = "application/xml; charset=utf-8"
)

func (c *Client) send(ctx context.Context, method, path string, query url.Values, contentType string, body []byte) ([]byte, error) {
	response, err := c.session.Send(ctx, httpretry.Request{
		Method: method,
		URL:    strings.TrimRight(c.config.APIURL, "/") + path + "?" + query.Encode(),
		Header: http.Header{"Accept": {"application/json"}, "Content-Type": {contentType}},
		Body:   body,
	})
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("%s %s: status %d %.300q: %w", method, path, response.StatusCode, response.Body, getRefusalCause(response.StatusCode))
	}
	return response.Body, nil
}

func getRefusalCause(statusCode int) error {
	switch statusCode {
	case http.StatusUnauthorized:
		return ErrUnauthorized
	case http.StatusPaymentRequired:
		return ErrSubscriptionExpired
	case http.StatusForbidden:
		return ErrBoxForbidden
	case http.StatusConflict:
		return ErrConflict
	default:
		return ErrRefused
	}
}
