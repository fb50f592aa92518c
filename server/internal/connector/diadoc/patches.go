package diadoc

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
)

// Patch is the body of PostMessagePatch. It addresses one message.
type Patch struct {
	BoxID             string             `json:"BoxId"`
	MessageID         string             `json:"MessageId"`
	RecipientTitles   []RecipientTitle   `json:",omitempty"`
	UniversalMessages []UniversalMessage `json:",omitempty"`
}

// RecipientTitle attaches a signed title to a document.
type RecipientTitle struct {
	ParentEntityID string `json:"ParentEntityId"`
	NeedReceipt    bool
	SignedContent  SignedContent
}

// SignedContent is a title with its detached signature.
type SignedContent struct {
	Content         []byte
	Signature       []byte
	PowerOfAttorney *PowerOfAttorney `json:",omitempty"`
}

// PowerOfAttorney selects the signatory's machine-readable power of attorney.
type PowerOfAttorney struct {
	UseDefault bool
}

// UniversalMessage attaches an unsigned notice to a document.
type UniversalMessage struct {
	ParentEntityID          string `json:"ParentEntityId"`
	CodeGroup               string
	UniversalMessageContent struct{ Content []byte }
}

// PostTitle sends a signed title. The operator applies one operationID once, and verifies the signature
// after it responds: only GetDocument shows whether the document is signed.
func (c *Client) PostTitle(ctx context.Context, operationID string, key DocumentKey, title SignedContent) error {
	return c.postPatch(ctx, operationID, Patch{
		BoxID:           c.config.BoxID,
		MessageID:       key.MessageID,
		RecipientTitles: []RecipientTitle{{ParentEntityID: key.EntityID, SignedContent: title}},
	})
}

// PostRejection sends the result of GenerateRejection. The operator applies one operationID once.
func (c *Client) PostRejection(ctx context.Context, operationID string, key DocumentKey, content []byte) error {
	message := UniversalMessage{ParentEntityID: key.EntityID, CodeGroup: "Rejection"}
	message.UniversalMessageContent.Content = content
	return c.postPatch(ctx, operationID, Patch{BoxID: c.config.BoxID, MessageID: key.MessageID, UniversalMessages: []UniversalMessage{message}})
}

func (c *Client) postPatch(ctx context.Context, operationID string, patch Patch) error {
	body, err := json.Marshal(patch)
	if err != nil {
		return fmt.Errorf("encode patch of message %s: %w", patch.MessageID, err)
	}
	_, err = c.send(ctx, http.MethodPost, "/V4/PostMessagePatch", url.Values{"operationId": {operationID}}, contentTypeJSON, body)
	return err
}
