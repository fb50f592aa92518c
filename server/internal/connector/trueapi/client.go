// Package trueapi is a client of True API, the interface of the national marking system.
package trueapi

import (
	"cmp"
	"context"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"zapas/internal/connector/httpretry"
)

// MaxBatchSize is the largest number of codes in one request.
const MaxBatchSize = 1000

const (
	// The service allows a participant 50 requests a second and may block one that exceeds it.
	// A batch takes far longer than this spacing, so a low rate costs nothing and leaves room for replicas.
	requestsPerSecond = 10
	tokenLifetime     = 10 * time.Hour
)

// Final refusals by the service. A transient failure is httpretry.ErrUnavailable.
var (
	ErrUnauthorized = errors.New("marking system refused the sign-in")
	ErrForbidden    = errors.New("no contract for the product group, or no access to the codes")
	ErrRefused      = errors.New("marking system refused the request")
)

// Config holds the address and identity of one participant.
type Config struct {
	// APIURL ends in /api/v3/true-api.
	APIURL string
	// TaxID is needed only when the signatory represents several organisations.
	TaxID string
	// SignChallenge returns an attached CMS signature of challenge.
	SignChallenge func(ctx context.Context, challenge []byte) ([]byte, error)
}

// Client is safe for concurrent use. Keep one per participant, so that its token and rate limit are shared.
type Client struct {
	config  Config
	sender  *httpretry.Sender
	session *httpretry.Session
}

// CodeInfo is the system's answer about one code.
type CodeInfo struct {
	Code string
	// Status is the system's own value, such as INTRODUCED or RETIRED, or StatusNotFound.
	Status         string
	WithdrawReason string
}

// StatusNotFound is the CodeInfo.Status of a code that the system does not know.
const StatusNotFound = "NOT_FOUND"

// NewClient makes no request.
func NewClient(httpClient *http.Client, config Config) *Client {
	client := &Client{config: config, sender: httpretry.NewSender(httpClient, requestsPerSecond)}
	client.session = httpretry.NewSession(client.sender, client.signIn)
	return client
}

// CheckConnection verifies the address and the certificate by signing in.
func (c *Client) CheckConnection(ctx context.Context) error {
	_, err := c.signIn(ctx)
	return err
}

// GetCodeInfos looks codes up in batches. It returns every answer that it got, in no particular order,
// and an error if any code is left without one.
func (c *Client) GetCodeInfos(ctx context.Context, codes []string) ([]CodeInfo, error) {
	var infos []CodeInfo
	for batch := range slices.Chunk(codes, MaxBatchSize) {
		batchInfos, err := c.getBatch(ctx, batch)
		if err != nil {
			return infos, err
		}
		infos = append(infos, batchInfos...)
	}
	if len(infos) < len(codes) {
		return infos, fmt.Errorf("%w: %d of %d codes have no answer", httpretry.ErrUnavailable, len(codes)-len(infos), len(codes))
	}
	return infos, nil
}

func (c *Client) getBatch(ctx context.Context, codes []string) ([]CodeInfo, error) {
	response, err := c.session.Send(ctx, c.buildRequest(http.MethodPost, "/cises/info", codes))
	if err != nil {
		return nil, err
	}
	switch response.StatusCode {
	case http.StatusOK, http.StatusNotFound: // 404 carries the usual array when no code was found.
	case http.StatusUnauthorized:
		return nil, describeRefusal(response, ErrUnauthorized)
	case http.StatusForbidden, http.StatusUnprocessableEntity:
		return nil, describeRefusal(response, ErrForbidden)
	default:
		return nil, describeRefusal(response, ErrRefused)
	}

	var results []struct {
		Info struct {
			RequestedCode  string `json:"requestedCis"`
			Status         string `json:"status"`
			WithdrawReason string `json:"withdrawReason"`
		} `json:"cisInfo"`
		ErrorCode string `json:"errorCode"`
	}
	if err := json.Unmarshal(response.Body, &results); err != nil {
		return nil, describeRefusal(response, ErrRefused)
	}
	infos := make([]CodeInfo, 0, len(results))
	for _, result := range results {
		switch {
		case result.ErrorCode == "404":
			infos = append(infos, CodeInfo{Code: result.Info.RequestedCode, Status: StatusNotFound})
		case result.ErrorCode == "" && result.Info.Status != "":
			infos = append(infos, CodeInfo{Code: result.Info.RequestedCode, Status: result.Info.Status, WithdrawReason: result.Info.WithdrawReason})
		}
	}
	return infos, nil
}

type challenge struct {
	UUID  string `json:"uuid"`
	Data  string `json:"data"`
	TaxID string `json:"inn,omitempty"`
}

func (c *Client) signIn(ctx context.Context) (httpretry.Token, error) {
	var issued challenge
	if err := c.sendAuthRequest(ctx, c.buildRequest(http.MethodGet, "/auth/key", nil), &issued); err != nil {
		return httpretry.Token{}, err
	}
	signature, err := c.config.SignChallenge(ctx, []byte(issued.Data))
	if err != nil {
		return httpretry.Token{}, fmt.Errorf("sign the sign-in challenge: %w", err)
	}

	answer := challenge{UUID: issued.UUID, Data: base64.StdEncoding.EncodeToString(signature), TaxID: c.config.TaxID}
	var grant struct {
		Token     string `json:"token"`
		UUIDToken string `json:"uuidToken"`
	}
	if err := c.sendAuthRequest(ctx, c.buildRequest(http.MethodPost, "/auth/simpleSignIn", answer), &grant); err != nil {
		return httpretry.Token{}, err
	}
	token := cmp.Or(grant.Token, grant.UUIDToken)
	if token == "" {
		return httpretry.Token{}, fmt.Errorf("sign-in response has neither token nor uuidToken: %w", ErrUnauthorized)
	}
	return httpretry.Token{Value: token, Lifetime: tokenLifetime}, nil
}

func (c *Client) sendAuthRequest(ctx context.Context, request httpretry.Request, result any) error {
	response, err := c.sender.Send(ctx, request)
	if err != nil {
		return err
	}
	if response.StatusCode != http.StatusOK || json.Unmarshal(response.Body, result) != nil {
		return describeRefusal(response, ErrUnauthorized)
	}
	return nil
}

func (c *Client) buildRequest(method, path string, payload any) httpretry.Request {
	request := httpretry.Request{
		Method: method,
		URL:    strings.TrimRight(c.config.APIURL, "/") + path,
		Header: http.Header{"Accept": {"application/json"}, "Content-Type": {"application/json"}},
	}
	if payload != nil {
		request.Body, _ = json.Marshal(payload) // The payloads consist of strings, which always encode.
	}
	return request
}

func describeRefusal(response httpretry.Response, cause error) error {
	return fmt.Errorf("status %d %.300q: %w", response.StatusCode, response.Body, cause)
}
