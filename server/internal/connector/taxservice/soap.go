package taxservice

import (
	"bytes"
	"context"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
)

// The namespaces of the protocol.
const (
	NamespaceSOAP   = "http://schemas.xmlsoap.org/soap/envelope/"
	NamespaceSync   = "urn://x-artefacts-gnivc-ru/inplat/servin/OpenApiMessageConsumerService/types/1.0"
	NamespaceAsync  = "urn://x-artefacts-gnivc-ru/inplat/servin/OpenApiAsyncMessageConsumerService/types/1.0"
	NamespaceAuth   = "urn://x-artefacts-gnivc-ru/ais3/kkt/AuthService/types/1.0"
	NamespaceTicket = "urn://x-artefacts-gnivc-ru/ais3/kkt/KktTicketService/types/1.0"
)

// The paths of the two services.
const (
	AuthPath   = "/open-api/AuthService/0.1"
	TicketPath = "/open-api/ais3/KktService/0.1"
)

const maxResponseSize = 8 << 20

// addressFaultPattern matches a whole word, so that "description" in another fault does not.
var addressFaultPattern = regexp.MustCompile(`\bip\b`)

// Faults that the client handles by repeating a step.
var (
	errTokenRefused    = fmt.Errorf("%w: AuthenticationFault", ErrCredentialsRefused)
	errMessageNotFound = fmt.Errorf("%w: MessageNotFoundFault", ErrUnavailable)
)

// response holds the fields of every reply. Elements are matched by local name, because prefixes vary.
type response struct {
	Fault *soapFault `xml:"Body>Fault"`
	// MessageID answers SendMessageRequest; the other fields answer GetMessageRequest.
	MessageID        string        `xml:"Body>SendMessageResponse>MessageId"`
	ProcessingStatus string        `xml:"Body>GetMessageResponse>ProcessingStatus"`
	Token            string        `xml:"Body>GetMessageResponse>Message>AuthResponse>Result>Token"`
	AuthFault        string        `xml:"Body>GetMessageResponse>Message>AuthResponse>Fault>Message"`
	Result           *ticketResult `xml:"Body>GetMessageResponse>Message>GetTicketResponse>Result"`
	TicketFault      string        `xml:"Body>GetMessageResponse>Message>GetTicketResponse>Fault>Message"`
}

type ticketResult struct {
	Code    int
	Ticket  string
	Message string
}

type soapFault struct {
	Text            string    `xml:"faultstring"`
	Authentication  *struct{} `xml:"detail>AuthenticationFault"`
	MessageNotFound *struct{} `xml:"detail>MessageNotFoundFault"`
	RateLimiting    *struct{} `xml:"detail>RateLimitingFault"`
}

// toError falls back on the Russian text, which is all that some faults have.
func (f soapFault) toError() error {
	text := strings.ToLower(f.Text)
	switch {
	case f.Authentication != nil:
		return errTokenRefused
	case f.MessageNotFound != nil:
		return errMessageNotFound
	case f.RateLimiting != nil:
		return fmt.Errorf("%w: RateLimitingFault", ErrUnavailable)
	case strings.Contains(text, "лимит") || strings.Contains(text, "квот"):
		return fmt.Errorf("%w: %.300s", ErrQuotaExhausted, f.Text)
	case addressFaultPattern.MatchString(text):
		return fmt.Errorf("%w: %.300s", ErrAddressRefused, f.Text)
	default:
		return fmt.Errorf("%w: %.300s", ErrUnavailable, f.Text)
	}
}

// call sends the element action of namespace, with the XML content, and returns a SOAP fault as an error.
func (c *Client) call(ctx context.Context, path, namespace, action, content string) (response, error) {
	body := fmt.Sprintf(`<?xml version="1.0" encoding="UTF-8"?><s:Envelope xmlns:s="%s"><s:Body><%s xmlns="%s">%s</%[2]s></s:Body></s:Envelope>`,
		NamespaceSOAP, action, namespace, content)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.URL+path, strings.NewReader(body))
	if err != nil {
		return response{}, fmt.Errorf("create %s: %w", action, err)
	}
	request.Header.Set("Content-Type", "text/xml; charset=UTF-8")
	request.Header.Set("SOAPAction", `"urn:`+action+`"`)
	if path == TicketPath {
		request.Header.Set("FNS-OpenApi-Token", c.token)
		request.Header.Set("FNS-OpenApi-UserToken", c.userToken)
	}

	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return response{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	var reply response
	err = xml.NewDecoder(io.LimitReader(httpResponse.Body, maxResponseSize)).Decode(&reply)
	if err = errors.Join(err, httpResponse.Body.Close()); err != nil {
		return response{}, fmt.Errorf("%w: reply to %s with status %d: %w", ErrUnavailable, action, httpResponse.StatusCode, err)
	}
	if reply.Fault != nil {
		return response{}, reply.Fault.toError()
	}
	if httpResponse.StatusCode != http.StatusOK {
		return response{}, fmt.Errorf("%w: reply to %s has status %d", ErrUnavailable, action, httpResponse.StatusCode)
	}
	return reply, nil
}

func escapeText(text string) string {
	var escaped bytes.Buffer
	_ = xml.EscapeText(&escaped, []byte(text)) // A bytes.Buffer never fails.
	return escaped.String()
}
