// Package document stores drafts and reads documents of every type. Package posting changes their state.
package document

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// MaxLineCount is the limit of lines in one document.
const MaxLineCount = 2000

// Errors of document operations.
var (
	ErrVersionConflict   = problem.Conflict("version_conflict", "version is not the document's current version")
	ErrInvalidState      = problem.Conflict("invalid_document_state", "the document's state does not permit this action")
	ErrPostingInProgress = problem.Conflict("posting_in_progress", "the inventory control system has not answered yet")
	ErrDeleted           = problem.New(http.StatusGone, "document_deleted", "the draft was deleted")
	ErrTooManyLines      = problem.TooLarge("too_many_lines", "the document has too many lines", MaxLineCount)
	ErrUnknownStore      = problem.Invalid("unknown_store", "the store is not at the device's location")
	ErrSameStore         = problem.Invalid("same_store", "store_from_id and store_to_id of a transfer must differ")
)

// headerColumns are the fields of api.DocumentSummary. pgx cannot scan into the API's date type, so
// date has another name.
const headerColumns = `id, facility_id, location_id, type, state, source, section, version, number, date AS day, occurred_at,
	is_time_defaulted, supplier_id, store_from_id, store_to_id, reason, recipe_id, portions, comment, total, vat, printed_total,
	printed_vat, has_total_mismatch, has_vat_mismatch, claim_total, line_count, unmapped_line_count, attachment_ids,
	posting_status, posting_error, external_id, created_by, created_at, updated_at`

const lineColumns = `id, kind, item_id, raw_text, qty, qty_expr, unit, factor, price, amount, vat_rate, printed_vat,
	accepted_qty, shortage_reason, article, gtin, confidence, is_verified, region, suggested_item_ids,
	vat, stock_qty, stock_amount, stock_vat, claim_amount`

// Get returns the document id if principal may read it.
func Get(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (api.Document, error) {
	document, err := Load(ctx, db, principal.FacilityID, id)
	if err != nil {
		return api.Document{}, err
	}
	if err := CheckRead(principal, document); err != nil {
		return api.Document{}, err
	}
	return document, nil
}

// Load returns the document id without an access check, or problem.ErrNotFound.
func Load(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) (api.Document, error) {
	// A share lock is not needed: the header is read first, so lines that changed between the two
	// statements come with a stale version, which any write based on them will report.
	batch := &pgx.Batch{}
	document := queueHeader(batch, facilityID, id, "")
	queueLines(batch, facilityID, id, document)
	return runRead(ctx, db, batch, document)
}

// Lock is Load with a row lock until tx ends.
func Lock(ctx context.Context, tx database.Querier, facilityID, id uuid.UUID) (api.Document, error) {
	batch := &pgx.Batch{}
	return runRead(ctx, tx, batch, QueueLock(batch, facilityID, id))
}

// QueueLock is Lock as statements of batch. The result is filled when batch runs; its ID stays
// uuid.Nil if the document does not exist.
func QueueLock(batch *pgx.Batch, facilityID, id uuid.UUID) *api.Document {
	document := QueueLockHeader(batch, facilityID, id)
	queueLines(batch, facilityID, id, document)
	return document
}

// QueueLockHeader is QueueLock without the lines.
func QueueLockHeader(batch *pgx.Batch, facilityID, id uuid.UUID) *api.Document {
	return queueHeader(batch, facilityID, id, ` FOR NO KEY UPDATE OF d`)
}

// runRead sends batch, which fills document.
func runRead(ctx context.Context, db database.Querier, batch *pgx.Batch, document *api.Document) (api.Document, error) {
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return api.Document{}, fmt.Errorf("read document: %w", err)
	}
	if document.ID == uuid.Nil {
		return api.Document{}, problem.ErrNotFound
	}
	return *document, nil
}

func queueHeader(batch *pgx.Batch, facilityID, id uuid.UUID, lockClause string) *api.Document {
	document := &api.Document{}
	batch.Queue(`
		SELECT `+headerColumns+`, CASE WHEN d.number_key IS NOT NULL THEN (`+selectDuplicate+`) END AS duplicate_of_id
		FROM documents d WHERE d.facility_id = $1 AND d.id = $2`+lockClause, facilityID, id,
	).Query(func(rows pgx.Rows) (err error) {
		if !rows.Next() {
			return rows.Err()
		}
		*document, err = scanHeader(rows)
		return err
	})
	return document
}

func queueLines(batch *pgx.Batch, facilityID, id uuid.UUID, document *api.Document) {
	batch.Queue(`SELECT `+lineColumns+` FROM document_lines WHERE facility_id = $1 AND document_id = $2 ORDER BY position`,
		facilityID, id,
	).Query(func(rows pgx.Rows) (err error) {
		document.Lines, err = pgx.AppendRows(make([]api.DocumentLine, 0, document.LineCount), rows, pgx.RowToStructByName[api.DocumentLine])
		return err
	})
}

func scanHeader(row pgx.CollectableRow) (api.Document, error) {
	scanned, err := pgx.RowToStructByNameLax[struct {
		api.Document
		Day time.Time
	}](row)
	scanned.Date.Time = scanned.Day
	return scanned.Document, err
}

// normalizeTime returns value as PostgreSQL stores it, so that a stored time equals the one written.
func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

// ToInput returns the input that saves document unchanged.
func ToInput(document api.Document) api.DocumentInput {
	return api.DocumentInput{
		Version:         &document.Version,
		Type:            document.Type,
		Source:          &document.Source,
		Date:            document.Date,
		OccurredAt:      &document.OccurredAt,
		IsTimeDefaulted: document.IsTimeDefaulted,
		Number:          document.Number,
		SupplierID:      document.SupplierID,
		StoreFromID:     document.StoreFromID,
		StoreToID:       document.StoreToID,
		Reason:          document.Reason,
		RecipeID:        document.RecipeID,
		Portions:        document.Portions,
		Comment:         document.Comment,
		PrintedTotal:    document.PrintedTotal,
		PrintedVat:      document.PrintedVat,
		AttachmentIds:   document.AttachmentIds,
		Lines:           document.Lines,
	}
}

// QueueNotification tells the phones that may read document that it changed.
func QueueNotification(batch *pgx.Batch, document api.Document) {
	live.Queue(batch, live.Event{
		Resource:   "documents",
		ID:         document.ID,
		FacilityID: document.FacilityID,
		LocationID: document.LocationID,
		Sections:   []api.Section{document.Section, api.SectionWarehouseDocuments},
	})
}
