// Package fiscal records cash purchases from the QR codes of till receipts: it finds the codes,
// fetches the lines from the tax service and creates the documents.
package fiscal

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/connector/taxservice"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/page"
	"zapas/internal/problem"
)

// Refusals that the state of a receipt causes.
var (
	ErrNotPurchase  = problem.Conflict("cash_receipt_not_purchase", "the receipt is a refund or a payout")
	ErrDuplicate    = problem.Conflict("cash_receipt_duplicate", "the facility already has a receipt with this fiscal key")
	ErrConfirmed    = problem.Conflict("cash_receipt_confirmed", "the receipt already has a document")
	ErrNotRetryable = problem.Conflict("cash_receipt_not_retryable", "the tax service's answer about the receipt is final")
)

const (
	isOpen         = `r.status <> 'duplicate' AND r.document_id IS NULL AND NOT r.is_removed`
	receiptColumns = `r.id, r.fiscal_key, r.number, r.sum, r.issued_at, r.status, r.error, r.lines, r.document_id, r.created_at,
		coalesce(original.seller_name, r.seller_name) AS seller_name,
		CASE WHEN original.location_id = r.location_id THEN original.document_id END AS original_document_id,
		r.fetch_at IS NOT NULL AS is_fetching,
		` + isOpen + ` AND NOT r.is_final AND (r.fetch_at IS NULL OR r.error IS NOT NULL) AS can_retry,
		` + isOpen + ` AND r.is_purchase AS can_confirm`
	fromReceipts = ` FROM cash_receipts r
		LEFT JOIN cash_receipts original ON r.status = 'duplicate' AND original.status <> 'duplicate' AND NOT original.is_removed
			AND (original.facility_id, original.fiscal_key) = (r.facility_id, r.fiscal_key)
		WHERE r.facility_id = $1 AND r.location_id = $2`
)

// storedReceipt is a receipt's row.
type storedReceipt struct {
	api.CashReceipt
	SellerTaxID  string
	AttachmentID *uuid.UUID
	IsRemoved    bool
}

// Add records the receipt with the QR text under id. Repeating an id changes nothing.
func Add(ctx context.Context, tx pgx.Tx, principal auth.Principal, id uuid.UUID, text string) (api.CashReceipt, error) {
	payload, err := ParsePayload(text)
	if err != nil {
		return api.CashReceipt{}, err
	}
	if err := insertReceipt(ctx, tx, principal, id, payload, nil); err != nil {
		return api.CashReceipt{}, err
	}
	receipt, err := lockReceipt(ctx, tx, principal, id)
	return receipt.CashReceipt, err
}

// insertReceipt adds a duplicate if the fiscal key is taken. A failed receipt with another time or
// sum, as after a typing mistake, gives way to the new one. A receipt that was removed earlier
// passes on its final answer, so that the tax service is not asked twice.
func insertReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, id uuid.UUID, payload Payload, attachmentID *uuid.UUID) error {
	isConnected, err := connection.IsConfigured(ctx, tx, principal.FacilityID, api.ConnectionKindTaxService)
	if err != nil {
		return err
	}
	isPurchase := payload.Operation == taxservice.OperationSale
	status, failure := api.CashReceiptStatusFound, (*api.JobError)(nil)
	if !isPurchase {
		status, failure = api.CashReceiptStatusFailed, problem.ToJobError(ErrNotPurchase)
	} else if !isConnected {
		failure = problem.ToJobError(ErrNotConnected)
	}
	arguments := pgx.NamedArgs{
		"id": id, "facility_id": principal.FacilityID, "location_id": principal.LocationID, "attachment_id": attachmentID,
		"key": payload.GetFiscalKey(), "payload": payload.String(), "number": strconv.FormatUint(uint64(payload.DocumentNumber), 10),
		"sum": payload.GetSum(), "issued_at": payload.GetTime(principal.TimeZone),
		"is_purchase": isPurchase, "status": status, "error": failure, "is_due": failure == nil,
	}
	const insert = `INSERT INTO cash_receipts (id, facility_id, location_id, attachment_id, fiscal_key, payload, number, sum, issued_at,
		is_purchase, status, error, is_final, fetch_at, seller_name, seller_tax_id, lines)
		SELECT @id, @facility_id, @location_id, @attachment_id, @key, @payload, @number, @sum, @issued_at, `
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE cash_receipts r SET is_removed = true
		WHERE facility_id = @facility_id AND fiscal_key = @key AND payload <> @payload AND status = 'failed' AND `+isOpen+`
			AND NOT EXISTS (SELECT FROM cash_receipts WHERE id = @id)`, arguments)
	// Each insert does nothing if the id is taken, and the first two also if the fiscal key is.
	batch.Queue(insert+`is_purchase, status, error, true, NULL, seller_name, seller_tax_id, lines FROM cash_receipts
		WHERE facility_id = @facility_id AND fiscal_key = @key AND payload = @payload AND is_removed AND is_final
		LIMIT 1 ON CONFLICT DO NOTHING`, arguments)
	batch.Queue(insert+`@is_purchase, @status, @error, NOT @is_purchase, CASE WHEN @is_due THEN now() END, '', '', '[]' ON CONFLICT DO NOTHING`, arguments)
	batch.Queue(insert+`@is_purchase, 'duplicate', NULL, false, NULL, '', '', '[]' ON CONFLICT DO NOTHING`, arguments)
	live.Queue(batch, newChangeEvent(principal.FacilityID))
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("insert cash receipt %s: %w", id, err)
	}
	return nil
}

// List returns a page of the receipts that have no document yet, or a draft. It selects their ids
// first, so that it reads none of the confirmed history.
func List(ctx context.Context, db database.Querier, principal auth.Principal, request page.Request) (api.CashReceiptList, error) {
	afterTime, afterID := request.GetBounds()
	rows, _ := db.Query(ctx, `SELECT `+receiptColumns+fromReceipts+` AND NOT r.is_removed
		AND (r.status <> 'duplicate' OR r.created_at > now() - interval '1 day')
		AND r.id = ANY (ARRAY(
			SELECT id FROM cash_receipts WHERE location_id = $2 AND document_id IS NULL AND NOT is_removed
			UNION ALL
			SELECT c.id FROM documents d JOIN cash_receipts c ON c.document_id = d.id WHERE d.location_id = $2 AND d.state = 'draft'))
		AND ($3::timestamptz IS NULL OR (r.created_at, r.id) < ($3, $4))
		ORDER BY r.created_at DESC, r.id DESC LIMIT $5`,
		principal.FacilityID, principal.LocationID, afterTime, afterID, request.Size+1)
	receipts, nextCursor, err := page.Collect(request, rows, func(receipt api.CashReceipt) page.Key {
		return page.Key{Time: receipt.CreatedAt, ID: receipt.ID}
	})
	return api.CashReceiptList{Items: receipts, NextCursor: nextCursor}, err
}

// Remove takes an unconfirmed receipt off the list and frees its fiscal key.
func Remove(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		receipt, err := lockReceipt(ctx, tx, principal, id)
		if err != nil {
			return err
		}
		if receipt.DocumentID != nil {
			return ErrConfirmed
		}
		return updateReceipt(ctx, tx, principal.FacilityID, id, `is_removed = true, fetch_at = NULL`)
	})
}

// Retry schedules a request to the tax service for now.
func Retry(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		receipt, err := lockReceipt(ctx, tx, principal, id)
		if err != nil {
			return err
		}
		if !receipt.CanRetry && !receipt.IsFetching {
			return ErrNotRetryable
		}
		return updateReceipt(ctx, tx, principal.FacilityID, id, `status = 'found', error = NULL, attempt_count = 0, fetch_at = now()`)
	})
}

func lockReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, id uuid.UUID) (storedReceipt, error) {
	rows, _ := tx.Query(ctx, `SELECT `+receiptColumns+`, r.seller_tax_id, r.attachment_id, r.is_removed`+fromReceipts+`
		AND r.id = $3 FOR UPDATE OF r`, principal.FacilityID, principal.LocationID, id)
	receipt, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[storedReceipt])
	if errors.Is(err, pgx.ErrNoRows) {
		return receipt, problem.ErrNotFound
	}
	if err != nil {
		return receipt, fmt.Errorf("lock cash receipt %s: %w", id, err)
	}
	return receipt, nil
}

// updateReceipt applies assignments, whose arguments start at $3.
func updateReceipt(ctx context.Context, db database.Querier, facilityID, id uuid.UUID, assignments string, arguments ...any) error {
	_, err := db.Exec(ctx, `UPDATE cash_receipts SET `+assignments+` WHERE facility_id = $1 AND id = $2`,
		append([]any{facilityID, id}, arguments...)...)
	if err != nil {
		return fmt.Errorf("update cash receipt %s: %w", id, err)
	}
	return live.Notify(ctx, db, newChangeEvent(facilityID))
}

func newChangeEvent(facilityID uuid.UUID) live.Event {
	return live.Event{Resource: "cash-receipts", FacilityID: facilityID, Sections: []api.Section{api.SectionCashReceipts}}
}
