package cluster

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/demo"
	"zapas/internal/account"
	"zapas/internal/auth"
)

// requestTimeout is that of the app.
const requestTimeout = 20 * time.Second

// Phone is a signed-in client with connections of its own.
type Phone struct {
	Token string

	baseURL string
	client  *http.Client
}

// StatusError is a response outside 2xx.
type StatusError struct{ api.Problem }

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d, code %s, params %v", e.Status, e.Code, e.Params)
}

// CreateFacility adds a facility on the ai plan with three stores and no catalogue.
func (c *Cluster) CreateFacility(ctx context.Context) (demo.Facility, error) {
	return demo.EnsureFacility(ctx, c.Services.Pool, demo.Options{Plan: api.PlanAi, Language: "en"},
		map[api.Role]demo.Login{api.RoleManager: {Email: uuid.NewString() + "@example.com", Password: uuid.NewString()}})
}

// NewPhone returns a client of the API at c.URL. token may be empty.
func (c *Cluster) NewPhone(token string) *Phone {
	return &Phone{Token: token, baseURL: c.URL + "/v1", client: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout}}
}

// SignIn binds a new device of employee and starts a session on it.
func (c *Cluster) SignIn(ctx context.Context, employee auth.Principal) (*Phone, error) {
	employee.InstallationID = uuid.NewString()
	if err := account.BindDevice(ctx, c.Services.Pool, employee, "Test phone"); err != nil {
		return nil, err
	}
	session, err := c.Services.Accounts.CreateSession(ctx, employee.EmployeeID, employee.InstallationID)
	return c.NewPhone(session.Token), err
}

// Send calls path, which is relative to /v1. body is nil, the bytes of a file or a value to encode
// as JSON. result is nil, a *bytes.Buffer for a file or a value to decode into. A refusal is a *StatusError.
func (p *Phone) Send(ctx context.Context, method, path string, body, result any) error {
	request, err := p.newRequest(ctx, method, path, body)
	if err != nil {
		return err
	}
	response, err := p.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := readResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	return nil
}

func (p *Phone) newRequest(ctx context.Context, method, path string, body any) (_ *http.Request, err error) {
	contentType := "application/octet-stream"
	content, isFile := body.([]byte)
	if !isFile && body != nil {
		contentType = "application/json"
		if content, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, p.baseURL+path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+p.Token)
	request.Header.Set("Content-Type", contentType)
	return request, nil
}

func readResponse(response *http.Response, result any) (err error) {
	if response.StatusCode >= http.StatusMultipleChoices {
		refusal := &StatusError{}
		if err := json.NewDecoder(response.Body).Decode(refusal); err != nil {
			return err
		}
		return refusal
	}
	switch output := result.(type) {
	case nil:
	case *bytes.Buffer:
		_, err = output.ReadFrom(response.Body)
	default:
		err = json.NewDecoder(response.Body).Decode(output)
	}
	if err == nil {
		_, err = io.Copy(io.Discard, response.Body)
	}
	return err
}
