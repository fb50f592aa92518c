package diadoc

import (
	"cmp"
	"context"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"
)

// EventPageSize is the number of events that ListEvents requests.
const EventPageSize = 100

// Values of Document.RecipientResponseStatus.
const (
	StatusAwaiting                = "WaitingForRecipientSignature"
	StatusSigned                  = "WithRecipientSignature"
	StatusSignedWithDiscrepancies = "WithRecipientPartiallySignature"
	StatusRejected                = "RecipientSignatureRequestRejected"
	StatusInvalidSignature        = "InvalidRecipientSignature"
	StatusNotRequired             = "RecipientResponseStatusNotAcceptable"
)

// RevocationAccepted is the Document.RevocationStatus of a document that both parties revoked.
const RevocationAccepted = "RevocationAccepted"

// TypeWaybill is the Document.TypeNamedID of a transport waybill.
const TypeWaybill = "LogisticsWaybill"

var supplierDocumentTypes = []string{
	"UniversalTransferDocument", "UniversalTransferDocumentRevision",
	"UniversalCorrectionDocument", "UniversalCorrectionDocumentRevision",
	"Invoice", "InvoiceRevision", "InvoiceCorrection", "InvoiceCorrectionRevision",
	"XmlTorg12", TypeWaybill,
}

// DocumentKey identifies a document within a box.
type DocumentKey struct {
	MessageID string `json:"MessageId"`
	EntityID  string `json:"EntityId"`
}

// Document is the operator's record of a document, without its content.
type Document struct {
	DocumentKey
	TypeNamedID             string `json:"TypeNamedId"`
	Function                string
	Version                 string
	DocumentNumber          string
	DocumentDate            string
	FileName                string
	DocumentDirection       string
	RecipientResponseStatus string
	RevocationStatus        string
	IsDeleted               bool
}

// GetDate returns DocumentDate, or fallback if the operator's record has none.
func (d Document) GetDate(fallback time.Time) time.Time {
	date, err := time.Parse(dateLayout, d.DocumentDate)
	if err != nil {
		return fallback
	}
	return date
}

// IsIncomingSupplierDocument reports whether the document is an inbound УПД, УКД, invoice or transport waybill.
func (d Document) IsIncomingSupplierDocument() bool {
	return d.DocumentDirection != "Outbound" && d.DocumentDirection != "Internal" && slices.Contains(supplierDocumentTypes, d.TypeNamedID)
}

// Event is a new message, or a patch that changed the documents of an earlier one.
type Event struct {
	// IndexKey is the cursor from which the feed continues after this event.
	IndexKey string
	Message  *EventBody `json:",omitempty"`
	Patch    *EventBody `json:",omitempty"`
}

// EventBody is the part that messages and patches have in common.
type EventBody struct {
	MessageID string `json:"MessageId"`
	IsDraft   bool   `json:",omitempty"`
	Entities  []Entity
}

// Entity is a document, or a signature, title or notice that is attached to one.
type Entity struct {
	EntityType     string
	EntityID       string `json:"EntityId"`
	ParentEntityID string `json:"ParentEntityId,omitempty"`
}

// GetMessageID returns the id of the message that the event created or changed, or "" for a draft.
func (e Event) GetMessageID() string {
	body := cmp.Or(e.Message, e.Patch)
	if body == nil || body.IsDraft {
		return ""
	}
	return body.MessageID
}

// ListNewDocumentKeys returns the documents that the event delivered. A patch delivers none.
func (e Event) ListNewDocumentKeys() []DocumentKey {
	if e.Message == nil || e.Message.IsDraft {
		return nil
	}
	var keys []DocumentKey
	for _, entity := range e.Message.Entities {
		if entity.EntityType == "Attachment" && entity.ParentEntityID == "" {
			keys = append(keys, DocumentKey{MessageID: e.Message.MessageID, EntityID: entity.EntityID})
		}
	}
	return keys
}

// ListEvents returns the next page of the feed after cursor. An empty cursor starts at the beginning.
func (c *Client) ListEvents(ctx context.Context, cursor string) ([]Event, error) {
	query := url.Values{"boxId": {c.config.BoxID}, "limit": {strconv.Itoa(EventPageSize)}}
	if cursor != "" {
		query.Set("afterIndexKey", cursor)
	}
	var response struct{ Events []Event }
	err := c.getJSON(ctx, "/V8/GetNewEvents", query, &response)
	return response.Events, err
}

// GetDocument returns the current record of a document.
func (c *Client) GetDocument(ctx context.Context, key DocumentKey) (Document, error) {
	var document Document
	err := c.getJSON(ctx, "/V3/GetDocument", c.buildDocumentQuery(key), &document)
	return document, err
}

// GetContent returns the bytes that the sender signed.
func (c *Client) GetContent(ctx context.Context, key DocumentKey) ([]byte, error) {
	return c.send(ctx, http.MethodGet, "/V4/GetEntityContent", c.buildDocumentQuery(key), contentTypeJSON, nil)
}

func (c *Client) buildDocumentQuery(key DocumentKey) url.Values {
	return url.Values{"boxId": {c.config.BoxID}, "messageId": {key.MessageID}, "entityId": {key.EntityID}}
}
