package fiscal

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/page"
	"zapas/internal/problem"
	"zapas/internal/recognition"
	"zapas/internal/scan"
)

// ErrNoCodes fails the scan of a file.
var ErrNoCodes = problem.Invalid("cash_receipt_codes_not_found", "the file has no readable fiscal QR code")

// SubmitFile queues the attachment id for a search of QR codes, also after a failed search.
func SubmitFile(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	key := scan.NewKey(principal, api.SectionCashReceipts, id)
	if err := scan.Submit(ctx, db, principal, key, []uuid.UUID{id}); err != nil {
		return err
	}
	return scan.Retry(ctx, db, key)
}

// RemoveFile takes a file off the list.
func RemoveFile(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return scan.Remove(ctx, db, scan.NewKey(principal, api.SectionCashReceipts, id))
}

// ListFiles returns a page of the files whose search has not succeeded.
func ListFiles(ctx context.Context, db database.Querier, principal auth.Principal, request page.Request) (api.CashReceiptFileList, error) {
	afterTime, afterID := request.GetBounds()
	rows, _ := db.Query(ctx, `
		SELECT s.id, a.file_name, s.status, s.error, s.done_page_count, s.page_count, s.created_at
		FROM scans s JOIN attachments a ON a.id = s.id
		WHERE s.facility_id = $1 AND s.location_id = $2 AND s.section = 'cash_receipts' AND s.status <> 'done' AND NOT s.is_removed
			AND ($3::timestamptz IS NULL OR (s.created_at, s.id) < ($3, $4))
		ORDER BY s.created_at DESC, s.id DESC LIMIT $5`,
		principal.FacilityID, principal.LocationID, afterTime, afterID, request.Size+1)
	files, nextCursor, err := page.Collect(request, rows, func(file api.CashReceiptFile) page.Key {
		return page.Key{Time: file.CreatedAt, ID: file.ID}
	})
	return api.CashReceiptFileList{Items: files, NextCursor: nextCursor}, err
}

// Recognize is the scan.Recognizer of files with cash receipts. It adds a receipt for each fiscal code.
func Recognize(ctx context.Context, input scan.Input) (scan.Output, error) {
	texts, err := recognition.ScanReceipts(ctx, input.Files[0], input.OnProgress)
	if err != nil {
		return scan.Output{}, err
	}
	var payloads []Payload
	for _, text := range texts {
		if payload, err := ParsePayload(text); err == nil {
			payloads = append(payloads, payload)
		}
	}
	if len(payloads) == 0 {
		return scan.Output{}, ErrNoCodes
	}
	// The order of keys prevents deadlocks between files with the same receipts.
	slices.SortFunc(payloads, func(a, b Payload) int { return strings.Compare(a.GetFiscalKey(), b.GetFiscalKey()) })
	return scan.Output{Save: func(ctx context.Context, tx pgx.Tx) error {
		for _, payload := range payloads {
			if err := insertReceipt(ctx, tx, input.Principal, uuid.New(), payload, &input.ID); err != nil {
				return err
			}
		}
		return nil
	}}, nil
}
