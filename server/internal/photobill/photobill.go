// Package photobill turns photos and PDFs of a paper waybill into a proposed goods receipt. The
// user saves that receipt as the document with the bill's id.
package photobill

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/page"
	"zapas/internal/problem"
	"zapas/internal/scan"
)

// Refusals that the state of a bill causes.
var (
	ErrSaved       = problem.Conflict("photo_bill_saved", "the pages cannot change after the receipt is saved")
	ErrNoDuplicate = problem.Conflict("photo_bill_no_duplicate", "the bill is saved or repeats no document")
	ErrDiscarded   = problem.New(http.StatusGone, "photo_bill_discarded", "the bill was discarded")
)

const (
	summaryColumns = `s.id, s.status, s.error, s.attachment_ids, s.done_page_count, s.page_count, s.created_at,
		coalesce(s.result->'waybill'->>'supplier_name', '') AS supplier_name,
		coalesce(s.result->'waybill'->>'supplier_tax_id', '') AS supplier_tax_id,
		coalesce(d.number, s.result->'waybill'->>'number', '') AS number,
		coalesce(d.total, (s.result->'waybill'->>'line_sum')::numeric) AS line_sum,
		d.id IS NOT NULL AS is_saved`
	fromBills = ` FROM scans s LEFT JOIN documents d ON (d.facility_id, d.id) = (s.facility_id, s.id)
		WHERE s.facility_id = $1 AND s.location_id = $2 AND s.section = 'photo_bill'`
	// isDiscarded also holds once the bill's draft is deleted, because its id cannot be saved again.
	isDiscarded = `(s.is_removed OR EXISTS (SELECT FROM document_tombstones t WHERE (t.facility_id, t.document_id) = (s.facility_id, s.id)))`
)

// storedBill is a bill's row.
type storedBill struct {
	api.PhotoBillSummary
	Result      *storedResult
	IsDiscarded bool
}

func newKey(principal auth.Principal, id uuid.UUID) scan.Key {
	return scan.NewKey(principal, api.SectionPhotoBill, id)
}

// Save creates the bill id or replaces its pages, and queues it for recognition.
func Save(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, attachmentIDs []uuid.UUID) (api.PhotoBill, error) {
	err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		previous, err := loadBill(ctx, tx, principal, id)
		if err != nil && !errors.Is(err, problem.ErrNotFound) {
			return err
		}
		if err := scan.Submit(ctx, tx, principal, newKey(principal, id), attachmentIDs); err != nil {
			return err
		}
		bill, err := loadBill(ctx, tx, principal, id)
		if err == nil && bill.IsSaved && !slices.Equal(previous.AttachmentIds, attachmentIDs) {
			return ErrSaved
		}
		return err
	})
	if err != nil {
		return api.PhotoBill{}, err
	}
	return Get(ctx, db, principal, id)
}

// Retry queues a failed bill again.
func Retry(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return scan.Retry(ctx, db, newKey(principal, id))
}

// Discard removes a bill from the list.
func Discard(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return scan.Remove(ctx, db, newKey(principal, id))
}

// LinkToDuplicate attaches the pages of an unsaved bill to the document that it repeats, and discards the bill.
func LinkToDuplicate(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		bill, err := Get(ctx, tx, principal, id)
		if err != nil {
			return err
		}
		if bill.Result == nil || bill.Result.DuplicateOfID == nil {
			return ErrNoDuplicate
		}
		if err := document.Attach(ctx, tx, principal, *bill.Result.DuplicateOfID, bill.AttachmentIds...); err != nil {
			return err
		}
		return Discard(ctx, tx, principal, id)
	})
}

// List returns a page of the bills that have no document yet, or a draft.
func List(ctx context.Context, db database.Querier, principal auth.Principal, request page.Request) (api.PhotoBillList, error) {
	afterTime, afterID := request.GetBounds()
	rows, _ := db.Query(ctx, `SELECT `+summaryColumns+fromBills+`
		AND NOT s.is_closed AND NOT `+isDiscarded+` AND coalesce(d.state = 'draft', true)
		AND ($3::timestamptz IS NULL OR (s.created_at, s.id) < ($3, $4))
		ORDER BY s.created_at DESC, s.id DESC LIMIT $5`,
		principal.FacilityID, principal.LocationID, afterTime, afterID, request.Size+1)
	bills, nextCursor, err := page.Collect(request, rows, func(bill api.PhotoBillSummary) page.Key {
		return page.Key{Time: bill.CreatedAt, ID: bill.ID}
	})
	return api.PhotoBillList{Items: bills, NextCursor: nextCursor}, err
}

// Get returns the bill id. Its lines are matched now, so they gain what was mapped since recognition.
func Get(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (api.PhotoBill, error) {
	stored, err := loadBill(ctx, db, principal, id)
	if err != nil {
		return api.PhotoBill{}, err
	}
	bill := api.PhotoBill{
		ID: id, Status: stored.Status, Error: stored.Error, AttachmentIds: stored.AttachmentIds,
		DonePageCount: stored.DonePageCount, PageCount: stored.PageCount,
		SupplierName: stored.SupplierName, SupplierTaxID: stored.SupplierTaxID, Number: stored.Number,
		LineSum: stored.LineSum, IsSaved: stored.IsSaved, CreatedAt: stored.CreatedAt,
	}
	if stored.Result != nil {
		bill.Result, err = buildResult(ctx, db, principal, stored)
	}
	return bill, err
}

func loadBill(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (storedBill, error) {
	rows, _ := db.Query(ctx, `SELECT `+summaryColumns+`, s.result, `+isDiscarded+` AS is_discarded`+fromBills+` AND s.id = $3`,
		principal.FacilityID, principal.LocationID, id)
	bill, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[storedBill])
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return bill, problem.ErrNotFound
	case err != nil:
		return bill, fmt.Errorf("read photo bill %s: %w", id, err)
	case bill.IsDiscarded:
		return bill, ErrDiscarded
	}
	return bill, nil
}

// GetCrop returns the JPEG image of a line's row.
func GetCrop(ctx context.Context, db database.Querier, principal auth.Principal, id, lineID uuid.UUID) (jpeg []byte, err error) {
	err = db.QueryRow(ctx, `
		SELECT jpeg FROM photo_bill_crops c JOIN scans s ON s.id = c.scan_id
		WHERE c.facility_id = $1 AND s.location_id = $2 AND c.scan_id = $3 AND c.line_id = $4`,
		principal.FacilityID, principal.LocationID, id, lineID).Scan(&jpeg)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read crop of line %s: %w", lineID, err)
	}
	return jpeg, nil
}

// CloseFinishedBills takes the facility's bills that are discarded or were posted out of the index
// that List reads, and deletes their crops. The original photos stay attached to the documents.
func CloseFinishedBills(ctx context.Context, db database.Querier, facilityID uuid.UUID) error {
	_, err := db.Exec(ctx, `
		WITH closed AS (
			UPDATE scans s SET is_closed = true
			WHERE s.facility_id = $1 AND s.section = 'photo_bill' AND NOT s.is_closed
				AND (`+isDiscarded+` OR (SELECT state <> 'draft' FROM documents d WHERE (d.facility_id, d.id) = (s.facility_id, s.id)))
			RETURNING id
		)
		DELETE FROM photo_bill_crops WHERE scan_id = ANY (ARRAY(SELECT id FROM closed))`, facilityID)
	if err != nil {
		return fmt.Errorf("close finished photo bills of facility %s: %w", facilityID, err)
	}
	return nil
}
