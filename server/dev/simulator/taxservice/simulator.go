// Package taxservice simulates the tax service's Open API: authentication, submitting a request for
// a receipt, and polling for the result.
package taxservice

import (
	"encoding/json"
	"encoding/xml"
	"fmt"
	"html"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"zapas/internal/connector/taxservice"
)

// MasterToken is the only one that the simulator accepts.
const MasterToken = "simulated-master-token"

// TicketInfo is a request for a receipt. Sum is in kopecks.
type TicketInfo struct {
	Sum, FiscalSign int64
	DocumentNumber  int64 `xml:"FiscalDocumentId"`
	TypeOperation   int
	Date, Fn        string
}

// Answer is the result of a request: Code 200 with the receipt's JSON Content, or another code.
type Answer struct {
	Code    int
	Content map[string]any
}

// Fault is a SOAP fault. Element, if not empty, is the name of its detail.
type Fault struct{ Element, Text string }

// Simulator is an http.Handler that is safe for concurrent use.
type Simulator struct {
	// FindAnswer and PendingPollCount may be changed between requests.
	FindAnswer func(TicketInfo) Answer
	// PendingPollCount is the number of polls that a request answers with PROCESSING.
	PendingPollCount int

	mutex       sync.Mutex
	tokens      map[string]bool
	messages    map[string]*message
	faults      []Fault
	submitCount int
}

type message struct {
	info      TicketInfo
	pollCount int
}

// request names the namespace of each message, so that a client that sends a wrong one is refused.
type request struct {
	Body struct {
		Auth *struct {
			Message struct {
				Request struct {
					MasterToken string `xml:"AuthAppInfo>MasterToken"`
				} `xml:"urn://x-artefacts-gnivc-ru/ais3/kkt/AuthService/types/1.0 AuthRequest"`
			}
		} `xml:"urn://x-artefacts-gnivc-ru/inplat/servin/OpenApiMessageConsumerService/types/1.0 GetMessageRequest"`
		Submit *struct {
			Message struct {
				Request struct {
					Info TicketInfo `xml:"GetTicketInfo"`
				} `xml:"urn://x-artefacts-gnivc-ru/ais3/kkt/KktTicketService/types/1.0 GetTicketRequest"`
			}
		} `xml:"urn://x-artefacts-gnivc-ru/inplat/servin/OpenApiAsyncMessageConsumerService/types/1.0 SendMessageRequest"`
		Poll *struct {
			MessageID string `xml:"MessageId"`
		} `xml:"urn://x-artefacts-gnivc-ru/inplat/servin/OpenApiAsyncMessageConsumerService/types/1.0 GetMessageRequest"`
	} `xml:"http://schemas.xmlsoap.org/soap/envelope/ Body"`
}

// New returns a simulator that answers with GenerateAnswer.
func New() *Simulator {
	return &Simulator{FindAnswer: GenerateAnswer, tokens: map[string]bool{}, messages: map[string]*message{}}
}

// QueueFaults makes the next calls of the ticket service fail, one fault each.
func (s *Simulator) QueueFaults(faults ...Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = append(s.faults, faults...)
}

// CountSubmissions returns the number of receipts that were asked for.
func (s *Simulator) CountSubmissions() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.submitCount
}

func (s *Simulator) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	body, fault := s.handleRequest(r)
	w.Header().Set("Content-Type", "text/xml; charset=UTF-8")
	if fault != nil {
		w.WriteHeader(http.StatusInternalServerError)
		body = fault.format()
	}
	_, _ = fmt.Fprintf(w, `<soap:Envelope xmlns:soap="%s"><soap:Body>%s</soap:Body></soap:Envelope>`, taxservice.NamespaceSOAP, body)
}

func (s *Simulator) handleRequest(r *http.Request) (string, *Fault) {
	var parsed request
	if err := xml.NewDecoder(r.Body).Decode(&parsed); err != nil {
		return "", &Fault{Text: "Unmarshalling Error"}
	}
	body, action := parsed.Body, r.Header.Get("SOAPAction")
	switch {
	case r.URL.Path == taxservice.AuthPath && body.Auth != nil:
		return s.authenticate(body.Auth.Message.Request.MasterToken), nil
	case r.URL.Path != taxservice.TicketPath:
		return "", &Fault{Text: "Сервис не найден"}
	case !s.tokens[r.Header.Get("FNS-OpenApi-Token")] || r.Header.Get("FNS-OpenApi-UserToken") == "":
		return "", &Fault{Element: "AuthenticationFault", Text: "Доступ к сервису для token запрещен"}
	case len(s.faults) > 0:
		fault := s.faults[0]
		s.faults = s.faults[1:]
		return "", &fault
	case body.Submit != nil && action == `"urn:SendMessageRequest"`:
		return s.submit(body.Submit.Message.Request.Info), nil
	case body.Poll != nil && action == `"urn:GetMessageRequest"`:
		return s.poll(body.Poll.MessageID)
	default:
		return "", &Fault{Text: "Неизвестная операция"}
	}
}

func (s *Simulator) authenticate(masterToken string) string {
	content := `<tns:Fault><tns:Message>Мастер-токен не найден или срок его действия истек</tns:Message></tns:Fault>`
	if masterToken == MasterToken {
		token := uuid.NewString()
		s.tokens[token] = true
		content = fmt.Sprintf(`<tns:Result><tns:Token>%s</tns:Token><tns:ExpireTime>%s</tns:ExpireTime></tns:Result>`,
			token, time.Now().Add(time.Hour).Format(time.RFC3339))
	}
	return fmt.Sprintf(`<GetMessageResponse xmlns="%s"><Message><tns:AuthResponse xmlns:tns="%s">%s</tns:AuthResponse></Message></GetMessageResponse>`,
		taxservice.NamespaceSync, taxservice.NamespaceAuth, content)
}

func (s *Simulator) submit(info TicketInfo) string {
	id := uuid.NewString()
	s.messages[id] = &message{info: info}
	s.submitCount++
	return fmt.Sprintf(`<SendMessageResponse xmlns="%s"><MessageId>%s</MessageId></SendMessageResponse>`, taxservice.NamespaceAsync, id)
}

func (s *Simulator) poll(id string) (string, *Fault) {
	pending := s.messages[id]
	if pending == nil {
		return "", &Fault{Element: "MessageNotFoundFault", Text: "По переданному MessageId сообщение не найдено"}
	}
	content := `<ProcessingStatus>PROCESSING</ProcessingStatus>`
	if pending.pollCount++; pending.pollCount > s.PendingPollCount {
		delete(s.messages, id)
		content = fmt.Sprintf(`<ProcessingStatus>COMPLETED</ProcessingStatus><Message><tns:GetTicketResponse xmlns:tns="%s">`+
			`<tns:Result>%s</tns:Result></tns:GetTicketResponse></Message>`, taxservice.NamespaceTicket, s.FindAnswer(pending.info).format())
	}
	return fmt.Sprintf(`<GetMessageResponse xmlns="%s">%s</GetMessageResponse>`, taxservice.NamespaceAsync, content), nil
}

func (a Answer) format() string {
	if a.Code != http.StatusOK {
		return fmt.Sprintf(`<tns:Code>%d</tns:Code><tns:Message>Чек не получен</tns:Message>`, a.Code)
	}
	ticket, err := json.Marshal(map[string]any{"content": a.Content})
	if err != nil {
		panic(fmt.Errorf("encode Content of a simulated answer: %w", err))
	}
	return `<tns:Code>200</tns:Code><tns:Ticket>` + html.EscapeString(string(ticket)) + `</tns:Ticket>`
}

func (f Fault) format() string {
	detail := ""
	if f.Element != "" {
		detail = fmt.Sprintf(`<detail><%s xmlns="%s"/></detail>`, f.Element, taxservice.NamespaceAsync)
	}
	return fmt.Sprintf(`<soap:Fault><faultcode>soap:Server</faultcode><faultstring>%s</faultstring>%s</soap:Fault>`, html.EscapeString(f.Text), detail)
}
