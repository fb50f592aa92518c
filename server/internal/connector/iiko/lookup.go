package iiko

import (
	"context"
	"encoding/xml"
	"net/url"
	"slices"
	"time"

	"zapas/internal/connector/inventory"
)

// lookupDayCount on both sides of a document's date finds it after someone moved it, within a month per request.
const lookupDayCount = 14

// storedDocument is a receipt, a write-off or a transfer as the server returns it.
type storedDocument struct {
	ID             guid   `xml:"id"`
	DocumentNumber string `xml:"documentNumber"`
	Status         string `xml:"status"`
	Supplier       guid   `xml:"supplier"`
	Lines          []struct {
		Product guid       `xml:"product"`
		Amount  xmlDecimal `xml:"amount"`
		Sum     xmlDecimal `xml:"sum"`
	} `xml:"items>item"`
}

func getLookupDays(document inventory.Document) (firstDay, lastDay time.Time) {
	return document.OccurredAt.AddDate(0, 0, -lookupDayCount), document.OccurredAt.AddDate(0, 0, lookupDayCount)
}

// LookUp finds document by its number, which is random, so that an edited comment cannot hide it.
func (c *Client) LookUp(ctx context.Context, document inventory.Document) (inventory.Status, error) {
	if document.Type == inventory.TypeProduction || document.Type == inventory.TypeStocktake {
		return c.lookUpMovements(ctx, document)
	}
	stored, err := c.findStored(ctx, document, statusProcessed)
	switch {
	case err != nil:
		return inventory.StatusUnprovable, err
	case stored == nil:
		return inventory.StatusNotPosted, nil
	default:
		return inventory.StatusPosted, nil
	}
}

// findStored returns the document with document's number and with status, or nil.
func (c *Client) findStored(ctx context.Context, document inventory.Document, status string) (*storedDocument, error) {
	stored, err := c.listStored(ctx, document, document.Number)
	// Some servers answer a miss with an error, which must not be confused with a missing permission.
	if inventory.IsRefusal(err) {
		stored, err = c.listStored(ctx, document, "")
	}
	for _, other := range stored {
		if other.DocumentNumber == document.Number && other.Status == status {
			return &other, err
		}
	}
	return nil, err
}

// listStored returns the documents of document's type with number, or all around its date if number is "".
func (c *Client) listStored(ctx context.Context, document inventory.Document, number string) ([]storedDocument, error) {
	firstDay, lastDay := getLookupDays(document)
	if document.Type == inventory.TypeReceipt {
		return c.exportInvoices(ctx, number, firstDay, lastDay)
	}
	var list envelope[[]storedDocument]
	if number != "" {
		err := c.get(ctx, formatJSON, jsonPaths[document.Type]+"/byNumber", url.Values{"documentNumber": {number}}, &list.Response)
		return list.Response, err
	}
	query := url.Values{"dateFrom": {c.formatTime(firstDay, time.DateOnly)}, "dateTo": {c.formatTime(lastDay, time.DateOnly)}}
	if err := c.get(ctx, formatJSON, jsonPaths[document.Type], query, &list); err != nil {
		return nil, err
	}
	return list.Response, list.check()
}

// exportInvoices returns the receipts of the days from firstDay to lastDay; only those with number unless it is "".
func (c *Client) exportInvoices(ctx context.Context, number string, firstDay, lastDay time.Time) ([]storedDocument, error) {
	path := "documents/export/incomingInvoice"
	query := url.Values{"from": {c.formatTime(firstDay, time.DateOnly)}, "to": {c.formatTime(lastDay, time.DateOnly)}}
	if number != "" {
		path += "/byNumber"
		query.Set("number", number)
		query.Set("currentYear", "false")
	}
	var list struct {
		XMLName   xml.Name         `xml:"incomingInvoiceDtoes"`
		Documents []storedDocument `xml:"document"`
	}
	err := c.get(ctx, formatXML, path, query, &list)
	return list.Documents, err
}

// lookUpMovements serves the types that the server cannot export. A row in the movement report
// proves posting. Its absence proves nothing about a document that never had one.
func (c *Client) lookUpMovements(ctx context.Context, document inventory.Document) (inventory.Status, error) {
	firstDay, lastDay := getLookupDays(document)
	query := url.Values{"productDetalization": {"false"}, "documentTypes": {"PRODUCTION_DOCUMENT", "INCOMING_INVENTORY"}}
	rows, err := c.listReportRows(ctx, firstDay, lastDay, query)
	if err != nil {
		return inventory.StatusUnprovable, err
	}
	if slices.ContainsFunc(rows, func(row reportRow) bool { return row.DocumentNum == document.Number }) {
		return inventory.StatusPosted, nil
	}

	// The cloud API is optional, so its failure leaves the report's evidence as it is.
	if matches, err := c.findInCloud(ctx, document); err == nil && len(matches) > 0 {
		if slices.ContainsFunc(matches, cloudDocument.isPosted) {
			return inventory.StatusPosted, nil
		}
		return inventory.StatusNotPosted, nil
	}
	if document.HadMovements {
		return inventory.StatusNotPosted, nil
	}
	return inventory.StatusUnprovable, nil
}
