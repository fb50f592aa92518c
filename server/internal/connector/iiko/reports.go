package iiko

import (
	"cmp"
	"context"
	"encoding/xml"
	"net/url"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/connector/inventory"
)

// assumedTimeOfDay dates an operation that the report gives without a time.
const assumedTimeOfDay = 12 * time.Hour

var typesByReportName = map[string]inventory.DocumentType{
	"INCOMING_INVOICE":    inventory.TypeReceipt,
	"WRITEOFF_DOCUMENT":   inventory.TypeWriteoff,
	"INTERNAL_TRANSFER":   inventory.TypeTransfer,
	"PRODUCTION_DOCUMENT": inventory.TypeProduction,
	"INCOMING_INVENTORY":  inventory.TypeStocktake,
	"SALES_DOCUMENT":      inventory.TypeSales,
}

type reportRow struct {
	DocumentID   guid       `xml:"documentId"`
	DocumentNum  string     `xml:"documentNum"`
	DocumentType string     `xml:"documentType"`
	Date         string     `xml:"date"`
	Store        guid       `xml:"primaryStore"`
	Product      guid       `xml:"product"`
	Incoming     bool       `xml:"incoming"`
	Amount       xmlDecimal `xml:"amount"`
	Sum          xmlDecimal `xml:"sum"`
}

// listReportRows reads the movements of the days from firstDay to lastDay, inclusive.
func (c *Client) listReportRows(ctx context.Context, firstDay, lastDay time.Time, query url.Values) ([]reportRow, error) {
	query.Set("dateFrom", c.formatTime(firstDay, layoutReport))
	query.Set("dateTo", c.formatTime(lastDay, layoutReport))
	query.Set("showCostCorrections", "false")
	// The root's name is checked, because an empty report is evidence of a cancellation.
	var report struct {
		XMLName xml.Name    `xml:"storeReportItemDtoes"`
		Rows    []reportRow `xml:"storeReportItemDto"`
	}
	err := c.get(ctx, formatXML, "reports/storeOperations", query, &report)
	return report.Rows, err
}

// ListOperations returns the operations in order of time.
func (c *Client) ListOperations(ctx context.Context, from, until time.Time) ([]inventory.Operation, error) {
	lastDay := until.Add(-time.Second)
	rows, err := c.listReportRows(ctx, from, lastDay, url.Values{"productDetalization": {"true"}})
	if err != nil {
		return nil, err
	}
	var operations []inventory.Operation
	indexes := map[guid]int{}
	for _, row := range rows {
		if _, exists := indexes[row.DocumentID]; !exists {
			operation, err := c.newOperation(row)
			if err != nil {
				return nil, err
			}
			indexes[row.DocumentID] = len(operations)
			operations = append(operations, operation)
		}
		movement := inventory.Movement{StoreID: string(row.Store), ProductID: string(row.Product), Qty: row.Amount.Abs(), Value: row.Sum.Decimal}
		if !row.Incoming {
			movement.Qty = movement.Qty.Neg()
		}
		operation := &operations[indexes[row.DocumentID]]
		operation.Movements = append(operation.Movements, movement)
	}

	operations = slices.DeleteFunc(operations, func(o inventory.Operation) bool { return o.OccurredAt.Before(from) || !o.OccurredAt.Before(until) })
	slices.SortStableFunc(operations, func(a, b inventory.Operation) int { return a.OccurredAt.Compare(b.OccurredAt) })
	return operations, c.addInvoiceDetails(ctx, operations, from, lastDay)
}

func (c *Client) newOperation(row reportRow) (inventory.Operation, error) {
	occurredAt, hasTime, err := c.parseTime(row.Date)
	if !hasTime {
		// Today's operation has happened already, even if it is still morning.
		occurredAt = occurredAt.Add(min(assumedTimeOfDay, max(0, time.Since(occurredAt).Truncate(time.Second))))
	}
	return inventory.Operation{
		ID: string(row.DocumentID), Number: row.DocumentNum, OccurredAt: occurredAt,
		Type: cmp.Or(typesByReportName[row.DocumentType], inventory.TypeOther),
	}, err
}

// addInvoiceDetails gives receipts what the report lacks: the supplier, and amounts with VAT.
func (c *Client) addInvoiceDetails(ctx context.Context, operations []inventory.Operation, firstDay, lastDay time.Time) error {
	if !slices.ContainsFunc(operations, func(o inventory.Operation) bool { return o.Type == inventory.TypeReceipt }) {
		return nil
	}
	invoices, err := c.exportInvoices(ctx, "", firstDay, lastDay)
	if err != nil {
		return err
	}
	invoicesByID := map[string]storedDocument{}
	for _, invoice := range invoices {
		invoicesByID[string(invoice.ID)] = invoice
	}
	for index := range operations {
		if operation := &operations[index]; operation.Type == inventory.TypeReceipt {
			invoicesByID[operation.ID].addDetailsTo(operation)
		}
	}
	return nil
}

// addDetailsTo prices each movement of receipt at the invoice's average price of its product.
func (invoice storedDocument) addDetailsTo(receipt *inventory.Operation) {
	receipt.SupplierID = string(invoice.Supplier)
	quantities, sums := map[string]decimal.Decimal{}, map[string]decimal.Decimal{}
	for _, line := range invoice.Lines {
		productID := string(line.Product)
		quantities[productID], sums[productID] = quantities[productID].Add(line.Amount.Decimal), sums[productID].Add(line.Sum.Decimal)
	}
	for index := range receipt.Movements {
		movement := &receipt.Movements[index]
		movement.PurchaseAmount = movement.Value
		if qty := quantities[movement.ProductID]; qty.IsPositive() {
			movement.PurchaseAmount = sums[movement.ProductID].Mul(movement.Qty).DivRound(qty, 2)
		}
	}
}

// ListBalances includes the operations of at's second.
func (c *Client) ListBalances(ctx context.Context, at time.Time) ([]inventory.Balance, error) {
	var rows []struct {
		Store, Product guid
		Amount, Sum    decimal.Decimal
	}
	err := c.get(ctx, formatJSON, "v2/reports/balance/stores", url.Values{"timestamp": {c.formatTime(at, layoutSeconds)}}, &rows)
	balances := make([]inventory.Balance, len(rows))
	for index, row := range rows {
		balances[index] = inventory.Balance{StoreID: string(row.Store), ProductID: string(row.Product), Qty: row.Amount, Value: row.Sum}
	}
	return balances, err
}

// ListSales takes from and until as the starts of days.
func (c *Client) ListSales(ctx context.Context, from, until time.Time) ([]inventory.Sale, error) {
	notDeleted := map[string]any{"filterType": "IncludeValues", "values": []string{"NOT_DELETED"}}
	var report struct {
		Data []struct {
			Date         string          `json:"OpenDate.Typed"`
			DepartmentID guid            `json:"Department.Id"`
			DishID       guid            `json:"DishId"`
			Qty          decimal.Decimal `json:"DishAmountInt"`
			Revenue      decimal.Decimal `json:"DishDiscountSumInt"`
			Cost         decimal.Decimal `json:"ProductCostBase.ProductCost"`
		}
	}
	err := c.post(ctx, formatJSON, "v2/reports/olap", map[string]any{
		"reportType": "SALES", "buildSummary": false,
		"groupByRowFields": []string{"OpenDate.Typed", "Department.Id", "DishId"},
		"aggregateFields":  []string{"DishAmountInt", "DishDiscountSumInt", "ProductCostBase.ProductCost"},
		"filters": map[string]any{
			"OpenDate.Typed": map[string]any{
				"filterType": "DateRange", "periodType": "CUSTOM",
				"from": c.formatTime(from, layoutMillis), "to": c.formatTime(until, layoutMillis),
			},
			"OrderDeleted": notDeleted, "DeletedWithWriteoff": notDeleted,
		},
	}, &report)
	if err != nil {
		return nil, err
	}
	sales := make([]inventory.Sale, len(report.Data))
	for index, row := range report.Data {
		date, _, err := c.parseTime(row.Date)
		if err != nil {
			return nil, err
		}
		sales[index] = inventory.Sale{
			Date: date, DepartmentID: string(row.DepartmentID), ProductID: string(row.DishID), Qty: row.Qty, Revenue: row.Revenue, Cost: row.Cost,
		}
	}
	return sales, nil
}
