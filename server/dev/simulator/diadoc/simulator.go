// Package diadoc simulates the Diadoc API and its identity service in memory.
package diadoc

import (
	"cmp"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/connection"
	client "zapas/internal/connector/diadoc"
	"zapas/internal/edi"
	"zapas/internal/edi/edixml"
)

// The only client that the identity service knows.
const (
	ClientID     = "zapas"
	ClientSecret = "simulator"
)

// Faults are the misbehaviours of a box. The zero value has none.
type Faults struct {
	// ThrottleEvery answers every nth request with 429.
	ThrottleEvery int
	// LoseResponseEvery applies every nth patch and then drops the connection.
	LoseResponseEvery int
	// IsPatchUnavailable answers every patch with a 503 that asks for a retry in an hour.
	IsPatchUnavailable bool
	// VerificationDelay is how long a posted title waits for the verification of its signature.
	VerificationDelay time.Duration
}

// Simulator is an http.Handler that serves both services at one address.
type Simulator struct {
	mutex sync.Mutex
	// Boxes by id, access token and refresh token.
	boxes, accessTokens, refreshTokens map[string]*Box
}

// Box is one organisation's account.
type Box struct {
	ID string

	simulator    *Simulator
	faults       Faults
	events       []client.Event
	documents    map[client.DocumentKey]*document
	operationIDs []string
	requestCount int
	// appliedOperations holds the lower-case ids of the patches that succeeded.
	appliedOperations map[string]bool
}

type document struct {
	record  client.Document
	content []byte
	// answers are the titles and rejections that were applied.
	answers     [][]byte
	isVerifying bool
}

// New returns a Simulator without boxes.
func New() *Simulator {
	return &Simulator{boxes: map[string]*Box{}, accessTokens: map[string]*Box{}, refreshTokens: map[string]*Box{}}
}

// OpenBox returns the box with boxID, which it creates if needed.
func (s *Simulator) OpenBox(boxID string) *Box {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.boxes[boxID] == nil {
		s.boxes[boxID] = &Box{
			ID:                boxID,
			simulator:         s,
			documents:         map[client.DocumentKey]*document{},
			appliedOperations: map[string]bool{},
		}
	}
	return s.boxes[boxID]
}

// ExpireAccessTokens makes every issued access token invalid.
func (s *Simulator) ExpireAccessTokens() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.accessTokens)
}

// DescribeConnection returns the settings with which a facility reaches the box at serverURL.
func (b *Box) DescribeConnection(serverURL, certificateID string) connection.Connection {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	refreshToken := uuid.NewString()
	b.simulator.refreshTokens[refreshToken] = b
	return connection.Connection{
		Kind: api.ConnectionKindEdi,
		URL:  serverURL,
		Settings: map[string]string{
			edi.SettingIdentityURL:     serverURL,
			edi.SettingBoxID:           b.ID,
			edi.SettingClientID:        ClientID,
			edi.SettingCertificateID:   certificateID,
			edi.SettingSignerLastName:  "Тестова",
			edi.SettingSignerFirstName: "Анна",
			edi.SettingSignerPosition:  "Директор",
		},
		Secrets: connection.Secrets{edi.SecretClientSecret: ClientSecret, edi.SecretRefreshToken: refreshToken},
	}
}

// SetFaults replaces the box's faults.
func (b *Box) SetFaults(faults Faults) {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.faults = faults
}

// Deliver puts a supplier's file into the box as a new message.
func (b *Box) Deliver(content []byte) client.DocumentKey {
	key := client.DocumentKey{MessageID: uuid.NewString(), EntityID: uuid.NewString()}
	parsed, _ := edixml.Parse(content) // An unreadable file is delivered as a УПД too.
	b.Restore(key, parsed.Form, "")

	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.documents[key].content = content
	b.appendEvent(client.Event{Message: &client.EventBody{MessageID: key.MessageID, Entities: []client.Entity{
		{EntityType: "Attachment", EntityID: key.EntityID},
		{EntityType: "Signature", EntityID: uuid.NewString(), ParentEntityID: key.EntityID},
	}}})
	return key
}

// DeliverNotice adds an event that concerns no supplier document.
func (b *Box) DeliverNotice() {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.appendPatchEvent(client.DocumentKey{MessageID: uuid.NewString(), EntityID: uuid.NewString()})
}

// Restore adds a document without an event or content. An empty status selects that of a new document.
func (b *Box) Restore(key client.DocumentKey, form api.EdiForm, status string) {
	record := client.Document{
		DocumentKey:             key,
		TypeNamedID:             "UniversalTransferDocument",
		Function:                "СЧФДОП",
		Version:                 "utd970_05_03_01",
		DocumentDirection:       "Inbound",
		RecipientResponseStatus: cmp.Or(status, client.StatusAwaiting),
		RevocationStatus:        "RevocationStatusNone",
	}
	switch form {
	case api.EdiFormWaybill:
		record.TypeNamedID, record.Function, record.Version = client.TypeWaybill, "reception", "kl_trn_mt_05_01"
	case api.EdiFormCorrection:
		record.TypeNamedID, record.Function, record.Version = "UniversalCorrectionDocument", "КСЧФДИС", "ucd736_05_01_02"
	case api.EdiFormInvoiceOnly:
		record.Function, record.RecipientResponseStatus = "СЧФ", client.StatusNotRequired
	default:
	}
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.documents[key] = &document{record: record}
}

// SetStatus changes a document as an answer given in the operator's own interface does.
func (b *Box) SetStatus(key client.DocumentKey, status string) {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.documents[key].record.RecipientResponseStatus = status
	b.appendPatchEvent(key)
}

// Revoke marks a document as revoked by both parties.
func (b *Box) Revoke(key client.DocumentKey) {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	b.documents[key].record.RevocationStatus = client.RevocationAccepted
	b.appendPatchEvent(key)
}

// ListAnswers returns the titles and rejections that were applied to a document.
func (b *Box) ListAnswers(key client.DocumentKey) [][]byte {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	return slices.Clone(b.documents[key].answers)
}

// ListOperationIDs returns the operationId of every patch request, repeats included.
func (b *Box) ListOperationIDs() []string {
	b.simulator.mutex.Lock()
	defer b.simulator.mutex.Unlock()
	return slices.Clone(b.operationIDs)
}

func (b *Box) appendPatchEvent(key client.DocumentKey) {
	b.appendEvent(client.Event{Patch: &client.EventBody{MessageID: key.MessageID, Entities: []client.Entity{
		{EntityType: "Attachment", EntityID: uuid.NewString(), ParentEntityID: key.EntityID},
	}}})
}

func (b *Box) appendEvent(event client.Event) {
	event.IndexKey = strconv.Itoa(len(b.events) + 1)
	b.events = append(b.events, event)
}
