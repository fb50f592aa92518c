package edi

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/edi/edixml"
	"zapas/internal/problem"
)

// Reasons for which a document gives no new receipt. The first two have the parameter "receipt_id".
var (
	ErrHasReceipt       = problem.Conflict("edi_has_receipt", "the document already has a receipt")
	ErrDuplicateReceipt = problem.Conflict("edi_duplicate_receipt", "a receipt with this supplier, number and date exists")
	ErrNoDelivery       = problem.Conflict("edi_no_delivery", "the document transfers no goods")
	ErrRejected         = problem.Conflict("edi_rejected", "the document is rejected")
	ErrForeignCurrency  = problem.Conflict("edi_foreign_currency", "the document's amounts are not in roubles")
	ErrNoReceiptToLink  = problem.Conflict("edi_no_receipt_to_link", "no receipt has this supplier, number and date")
)

// unitsByCode maps OKEI codes to the units that the catalogue converts. Any other unit is a pack.
var unitsByCode = map[string]string{"166": "kg", "163": "g", "112": "l", "111": "ml", "796": "pcs"}

// CreateReceipts creates a draft receipt at the principal's location from each document.
func CreateReceipts(ctx context.Context, db database.Querier, principal auth.Principal, ids []uuid.UUID) (api.EdiActionResultList, error) {
	return runBulkAction(ctx, db, principal.FacilityID, ids, func(tx pgx.Tx, summary api.EdiDocumentSummary) (*uuid.UUID, error) {
		supplierID, duplicateID, err := findDelivery(ctx, tx, principal.FacilityID, summary)
		if err != nil {
			return nil, err
		}
		if duplicateID != nil {
			return nil, ErrDuplicateReceipt.With("receipt_id", duplicateID)
		}
		input, err := buildReceipt(ctx, tx, principal, summary, supplierID)
		if err != nil {
			return nil, err
		}
		receipt, err := document.Save(ctx, tx, principal, uuid.New(), input)
		if err != nil {
			return nil, err
		}
		return &receipt.ID, setReceipt(ctx, tx, principal, summary.ID, receipt.ID)
	})
}

// LinkReceipt ties the document id to the existing receipt of its delivery, such as one made from
// the paper copy, and attaches the original file to that receipt.
func LinkReceipt(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		summary, err := lockSummary(ctx, tx, principal.FacilityID, id)
		if err != nil || summary.ReceiptID != nil {
			return err
		}
		_, receiptID, err := findDelivery(ctx, tx, principal.FacilityID, summary)
		if err != nil {
			return err
		}
		if receiptID == nil {
			return ErrNoReceiptToLink
		}
		if err := document.Attach(ctx, tx, principal, *receiptID, summary.AttachmentID); err != nil {
			return err
		}
		if err := setReceipt(ctx, tx, principal, id, *receiptID); err != nil {
			return err
		}
		return notifyChange(ctx, tx, principal.FacilityID)
	})
}

// ReplaceReceipt ties the documents whose receipt is previousID to the receipt receiptID.
func ReplaceReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, previousID, receiptID uuid.UUID) error {
	rows, _ := tx.Query(ctx, `SELECT id FROM edi_documents WHERE facility_id = $1 AND receipt_id = $2`, principal.FacilityID, previousID)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list electronic documents of receipt %s: %w", previousID, err)
	}
	for _, id := range ids {
		if err := setReceipt(ctx, tx, principal, id, receiptID); err != nil {
			return err
		}
	}
	return notifyChange(ctx, tx, principal.FacilityID)
}

func checkReceivable(summary api.EdiDocumentSummary) error {
	if err := checkInForce(summary); err != nil {
		return err
	}
	switch {
	case summary.ReceiptID != nil:
		return ErrHasReceipt.With("receipt_id", summary.ReceiptID)
	case summary.Form != api.EdiFormTransfer || summary.LineCount == 0:
		return ErrNoDelivery.With("form", summary.Form)
	case summary.Signature == api.EdiSignatureRejected:
		return ErrRejected
	case summary.CurrencyCode != edixml.RoubleCode:
		return ErrForeignCurrency
	default:
		return nil
	}
}

// findDelivery returns the supplier of a receivable document, and the receipt that its delivery already has, if any.
func findDelivery(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID, summary api.EdiDocumentSummary) (supplierID uuid.UUID, receiptID *uuid.UUID, err error) {
	if err := checkReceivable(summary); err != nil {
		return supplierID, nil, err
	}
	// This call locks the facility's suppliers until tx ends, so two copies cannot both pass the checks below.
	supplier, err := catalog.FindOrCreateSupplier(ctx, tx, facilityID, api.SupplierInput{
		Name: cmp.Or(summary.SupplierName, summary.SupplierTaxID), TaxID: summary.SupplierTaxID,
	})
	if err != nil {
		return supplierID, nil, err
	}
	if receiptID, err = document.FindDuplicate(ctx, tx, facilityID, supplier.ID, summary.Number, summary.Date.Time); err != nil || receiptID != nil {
		return supplier.ID, receiptID, err
	}
	// The receipt of an earlier revision counts even if its number or date was edited since.
	err = tx.QueryRow(ctx, `
		SELECT (SELECT receipt.id FROM edi_documents other JOIN documents receipt ON receipt.id = other.receipt_id
			WHERE `+isSameDelivery+` AND other.revision_number <> d.revision_number AND receipt.state <> 'cancelled' LIMIT 1)
		FROM edi_documents d WHERE facility_id = $1 AND id = $2`, facilityID, summary.ID).Scan(&receiptID)
	if err != nil {
		return supplierID, nil, fmt.Errorf("find receipt of another revision of %s: %w", summary.ID, err)
	}
	return supplier.ID, receiptID, nil
}

func buildReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, summary api.EdiDocumentSummary, supplierID uuid.UUID) (api.DocumentInput, error) {
	input := api.DocumentInput{
		Type:          api.DocumentTypeReceipt,
		Source:        new(api.DocumentSourceEdi),
		Number:        summary.Number,
		Date:          summary.Date,
		SupplierID:    &supplierID,
		PrintedTotal:  summary.Total,
		PrintedVat:    summary.Vat,
		AttachmentIds: []uuid.UUID{summary.AttachmentID},
	}
	var lines []api.EdiLine
	err := tx.QueryRow(ctx, `SELECT content->'lines' FROM edi_documents WHERE facility_id = $1 AND id = $2`, principal.FacilityID, summary.ID).Scan(&lines)
	if err != nil {
		return input, fmt.Errorf("read lines of electronic document %s: %w", summary.ID, err)
	}
	if input.StoreToID, err = document.FindDefaultStore(ctx, tx, principal, &supplierID); err != nil {
		return input, err
	}
	for _, line := range lines {
		input.Lines = append(input.Lines, api.DocumentLine{
			ID:      uuid.New(),
			RawText: line.RawText,
			Article: line.Article,
			Gtin:    line.Gtin,
			// A service, such as delivery, may state no quantity.
			Qty:        *cmp.Or(line.Qty, new(decimal.NewFromInt(1))),
			Unit:       cmp.Or(unitsByCode[line.UnitCode], line.UnitName, line.UnitCode),
			Amount:     line.Amount,
			VatRate:    line.VatRate,
			PrintedVat: line.Vat,
		})
	}
	return input, catalog.MatchLines(ctx, tx, principal.FacilityID, &supplierID, input.Lines)
}

func setReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, id, receiptID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE edi_documents SET receipt_id = $3 WHERE facility_id = $1 AND id = $2`, principal.FacilityID, id, receiptID); err != nil {
		return fmt.Errorf("set receipt of electronic document %s: %w", id, err)
	}
	return audit.Record(ctx, tx, principal, "edi_document.receipt_linked", id, audit.Details{"receipt_id": receiptID})
}
