// Package taxservice fetches cash receipts from the Open API of the Russian tax service (SOAP 1.1).
package taxservice

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"time"
)

const (
	// DefaultPollInterval is the shortest that the service is known to allow.
	DefaultPollInterval = time.Second
	// maxPollCount, with delays that grow by one interval each, spans the minute for which the service keeps a result.
	maxPollCount = 10
)

// Failures of the service or the account. They say nothing about the receipt.
var (
	ErrUnavailable        = errors.New("the tax service is unavailable")
	ErrCredentialsRefused = errors.New("the tax service refused the master token")
	ErrAddressRefused     = errors.New("the tax service refused the server's IP address")
	ErrQuotaExhausted     = errors.New("the daily quota at the tax service is exhausted")
)

// Answers about one receipt.
var (
	// ErrNotStored means that the till has not sent the receipt yet, or that it is too old.
	ErrNotStored = errors.New("the receipt is not in the online storage")
	// ErrInvalidSign means that asking again is prohibited.
	ErrInvalidSign = errors.New("the fiscal sign failed verification")
	ErrMismatch    = errors.New("the receipt's details are invalid or do not match")
	// ErrUnexpectedAnswer is a result code or a receipt that this client does not know.
	ErrUnexpectedAnswer = errors.New("the tax service gave an unexpected answer")
)

var errorsByCode = map[int]error{
	204: ErrNotStored, 404: ErrNotStored, 454: ErrNotStored,
	400: ErrMismatch, 453: ErrMismatch,
	406: ErrInvalidSign,
	503: ErrUnavailable, 529: ErrUnavailable, 532: ErrUnavailable,
}

// Config is one account.
type Config struct {
	URL         string
	MasterToken string
	// UserID is the identifier against which the service counts its per-user quota.
	UserID       string
	PollInterval time.Duration
}

// Query holds the fields of a receipt's QR code.
type Query struct {
	// LocalTime is the seller's wall clock; its zone is ignored.
	LocalTime      time.Time
	SumKopecks     int64
	DriveNumber    string
	DocumentNumber uint32
	FiscalSign     uint32
	Operation      int
}

// Client keeps its token between calls. It is not safe for concurrent use.
type Client struct {
	httpClient *http.Client
	config     Config
	userToken  string
	token      string
}

// NewClient does not contact the service.
func NewClient(httpClient *http.Client, config Config) *Client {
	return &Client{httpClient: httpClient, config: config, userToken: base64.StdEncoding.EncodeToString([]byte(config.UserID))}
}

// Authenticate exchanges the master token for a temporary one. It spends none of the quota of receipts.
func (c *Client) Authenticate(ctx context.Context) error {
	reply, err := c.call(ctx, AuthPath, NamespaceSync, "GetMessageRequest", fmt.Sprintf(
		`<Message><AuthRequest xmlns="%s"><AuthAppInfo><MasterToken>%s</MasterToken></AuthAppInfo></AuthRequest></Message>`,
		NamespaceAuth, escapeText(c.config.MasterToken)))
	switch {
	case err != nil:
		return err
	case reply.AuthFault != "":
		return fmt.Errorf("%w: %.300s", ErrCredentialsRefused, reply.AuthFault)
	case reply.Token == "":
		return fmt.Errorf("%w: AuthResponse has no Token", ErrUnavailable)
	}
	c.token = reply.Token
	return nil
}

// FetchReceipt submits query and polls for the answer, which can take a minute. It submits once
// more if the service has lost the first request.
func (c *Client) FetchReceipt(ctx context.Context, query Query) (Receipt, error) {
	result, err := c.requestTicket(ctx, query)
	if errors.Is(err, errMessageNotFound) {
		result, err = c.requestTicket(ctx, query)
	}
	if err != nil {
		return Receipt{}, err
	}
	if result.Code == http.StatusOK {
		return parseTicket(result.Ticket)
	}
	cause, isKnown := errorsByCode[result.Code]
	if !isKnown {
		cause = ErrUnexpectedAnswer
	}
	return Receipt{}, fmt.Errorf("%w: code %d: %.300s", cause, result.Code, result.Message)
}

func (c *Client) requestTicket(ctx context.Context, query Query) (*ticketResult, error) {
	submitted, err := c.callTicketService(ctx, "SendMessageRequest", fmt.Sprintf(
		`<Message><GetTicketRequest xmlns="%s"><GetTicketInfo><Sum>%d</Sum><Date>%s</Date><Fn>%s</Fn><TypeOperation>%d</TypeOperation>`+
			`<FiscalDocumentId>%d</FiscalDocumentId><FiscalSign>%d</FiscalSign></GetTicketInfo></GetTicketRequest></Message>`,
		NamespaceTicket, query.SumKopecks, query.LocalTime.Format("2006-01-02T15:04:05"), escapeText(query.DriveNumber),
		query.Operation, query.DocumentNumber, query.FiscalSign))
	if err != nil {
		return nil, err
	}
	for pollIndex := range maxPollCount {
		select {
		case <-ctx.Done():
			return nil, ctx.Err()
		case <-time.After(time.Duration(pollIndex+1) * c.config.PollInterval):
		}
		reply, err := c.callTicketService(ctx, "GetMessageRequest", "<MessageId>"+escapeText(submitted.MessageID)+"</MessageId>")
		switch {
		case err != nil:
			return nil, err
		case reply.Result != nil:
			return reply.Result, nil
		case reply.ProcessingStatus != "PROCESSING":
			return nil, fmt.Errorf("%w: status %.50q without a result: %.300s", ErrUnavailable, reply.ProcessingStatus, reply.TicketFault)
		}
	}
	return nil, fmt.Errorf("%w: no result after %d polls", ErrUnavailable, maxPollCount)
}

// callTicketService authenticates on first use, and again if the token has expired.
func (c *Client) callTicketService(ctx context.Context, action, content string) (response, error) {
	if c.token == "" {
		if err := c.Authenticate(ctx); err != nil {
			return response{}, err
		}
	}
	if reply, err := c.call(ctx, TicketPath, NamespaceAsync, action, content); !errors.Is(err, errTokenRefused) {
		return reply, err
	}
	if err := c.Authenticate(ctx); err != nil {
		return response{}, err
	}
	return c.call(ctx, TicketPath, NamespaceAsync, action, content)
}
