package iiko

import (
	"context"
	"encoding/json"
	"encoding/xml"
	"fmt"
	"time"

	"zapas/internal/connector/inventory"
)

const maxCommentLength = 255

var (
	// jsonPaths are the types that are created as a draft and then posted by id, so that a repeated
	// request cannot move stock twice.
	jsonPaths = map[inventory.DocumentType]string{
		inventory.TypeWriteoff: "v2/documents/writeoff",
		inventory.TypeTransfer: "v2/documents/internalTransfer",
	}
	xmlPaths = map[inventory.DocumentType]string{
		inventory.TypeReceipt:    "documents/import/incomingInvoice",
		inventory.TypeProduction: "documents/import/productionDocument",
		inventory.TypeStocktake:  "documents/import/incomingInventory",
	}
)

// CreateDraft creates a write-off or a transfer with the status NEW, unless an earlier call did.
func (c *Client) CreateDraft(ctx context.Context, document inventory.Document) (string, error) {
	path, hasDraft := jsonPaths[document.Type]
	if !hasDraft {
		return "", nil
	}
	switch draft, err := c.findStored(ctx, document, statusNew); {
	case err != nil:
		return "", markNotSent(err)
	case draft != nil:
		return string(draft.ID), nil
	}
	return c.saveEntity(ctx, path, c.buildJSONDocument(document, statusNew))
}

// Post saves document with the status PROCESSED.
func (c *Client) Post(ctx context.Context, document inventory.Document) error {
	if path, hasDraft := jsonPaths[document.Type]; hasDraft {
		_, err := c.saveEntity(ctx, path, c.buildJSONDocument(document, statusProcessed))
		return err
	}
	return c.sendXMLDocument(ctx, xmlPaths[document.Type], document)
}

// Unpost uses the server for a receipt and the cloud API for the other types.
func (c *Client) Unpost(ctx context.Context, document inventory.Document) error {
	if document.Type == inventory.TypeReceipt {
		return c.sendXMLDocument(ctx, "documents/unprocess/incomingInvoice", document)
	}
	return c.unpostInCloud(ctx, document)
}

func (c *Client) sendXMLDocument(ctx context.Context, path string, document inventory.Document) error {
	var result validationResult
	if err := c.post(ctx, formatXML, path, c.buildXMLDocument(document), &result); err != nil {
		return err
	}
	return result.check()
}

func formatComment(document inventory.Document) string {
	return fmt.Sprintf("%.*s", maxCommentLength, document.Comment)
}

func (c *Client) buildJSONDocument(document inventory.Document, status string) map[string]any {
	type item struct {
		ProductID string      `json:"productId"`
		Amount    json.Number `json:"amount"`
	}
	items := make([]item, len(document.Lines))
	for index, line := range document.Lines {
		items[index] = item{line.ProductID, toNumber(line.Qty)}
	}
	fields := map[string]any{
		"dateIncoming": c.formatTime(document.OccurredAt, layoutMinutes), "documentNumber": document.Number,
		"status": status, "comment": formatComment(document), "items": items,
	}
	if document.DraftID != "" {
		fields["id"] = document.DraftID
	}
	if document.Type == inventory.TypeWriteoff {
		fields["storeId"], fields["accountId"] = document.StoreFromID, document.AccountID
	} else {
		fields["storeFromId"], fields["storeToId"] = document.StoreFromID, document.StoreToID
	}
	return fields
}

// xmlDocument has the elements of all three XML types; each fills its own.
type xmlDocument struct {
	XMLName                xml.Name  `xml:"document"`
	Items                  []xmlItem `xml:"items>item"`
	Comment                string    `xml:"comment"`
	DocumentNumber         string    `xml:"documentNumber"`
	DateIncoming           string    `xml:"dateIncoming"`
	DefaultStore           string    `xml:"defaultStore,omitempty"`
	Supplier               string    `xml:"supplier,omitempty"`
	IncomingDate           string    `xml:"incomingDate,omitempty"`
	Status                 string    `xml:"status"`
	IncomingDocumentNumber string    `xml:"incomingDocumentNumber,omitempty"`
	StoreFrom              string    `xml:"storeFrom,omitempty"`
	StoreTo                string    `xml:"storeTo,omitempty"`
	StoreID                string    `xml:"storeId,omitempty"`
}

type xmlItem struct {
	Amount          string `xml:"amount,omitempty"`
	Product         string `xml:"product,omitempty"`
	Num             int    `xml:"num,omitempty"`
	Sum             string `xml:"sum,omitempty"`
	VATPercent      string `xml:"vatPercent,omitempty"`
	VATSum          string `xml:"vatSum,omitempty"`
	Price           string `xml:"price,omitempty"`
	Store           string `xml:"store,omitempty"`
	ActualAmount    string `xml:"actualAmount,omitempty"`
	ProductID       string `xml:"productId,omitempty"`
	AmountContainer string `xml:"amountContainer,omitempty"`
}

// buildXMLDocument sends no containerId, so that amounts and prices are per main unit.
func (c *Client) buildXMLDocument(document inventory.Document) xmlDocument {
	result := xmlDocument{
		Comment: formatComment(document), DocumentNumber: document.Number, Status: statusProcessed,
		DateIncoming: c.formatTime(document.OccurredAt, layoutSeconds),
	}
	switch document.Type {
	case inventory.TypeReceipt:
		result.DefaultStore, result.Supplier = document.StoreToID, document.SupplierID
		result.IncomingDate, result.IncomingDocumentNumber = document.SupplierDate.Format(time.DateOnly), document.SupplierNumber
		for index, line := range document.Lines {
			result.Items = append(result.Items, xmlItem{
				Num: index + 1, Product: line.ProductID, Store: document.StoreToID, Amount: line.Qty.String(), ActualAmount: line.Qty.String(),
				Sum: line.Amount.StringFixed(2), Price: line.Amount.DivRound(line.Qty, 9).String(),
				VATPercent: line.VATRate.String(), VATSum: line.VAT.StringFixed(2),
			})
		}
	case inventory.TypeProduction:
		result.StoreFrom, result.StoreTo = document.StoreFromID, document.StoreToID
		for index, line := range document.Lines {
			result.Items = append(result.Items, xmlItem{Num: index + 1, Product: line.ProductID, Amount: line.Qty.String()})
		}
	default:
		result.StoreID = document.StoreToID
		for _, line := range document.Lines {
			result.Items = append(result.Items, xmlItem{ProductID: line.ProductID, AmountContainer: line.Qty.String()})
		}
	}
	return result
}
