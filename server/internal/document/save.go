package document

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// saveContext is everything that Save reads, in one round trip.
type saveContext struct {
	// stored and firstResult have uuid.Nil as ID when they do not exist.
	stored      *api.Document
	firstResult *api.Document
	isDeleted   bool
	storeIDs    []uuid.UUID
	items       catalog.Items
}

// Save creates or replaces the draft id in tx. A repeated input.OperationID returns its first
// result, and an input that changes nothing returns the document whatever its version and state.
// Any other edit needs the current version of a draft.
func Save(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, input api.DocumentInput) (api.Document, error) {
	if id == uuid.Nil {
		return api.Document{}, problem.InvalidField("id", "required")
	}
	if len(input.Lines) > MaxLineCount {
		return api.Document{}, ErrTooManyLines
	}
	current, err := loadSaveContext(ctx, tx, principal, id, input)
	if err != nil {
		return api.Document{}, err
	}

	now := normalizeTime(time.Now())
	previous := *current.stored
	if previous.ID == uuid.Nil {
		previous = createDraft(principal, id, input, now)
	}
	if err := CheckEdit(principal, previous); err != nil {
		return api.Document{}, err
	}
	if current.firstResult.ID != uuid.Nil {
		return *current.firstResult, nil
	}
	if current.isDeleted {
		return api.Document{}, ErrDeleted
	}

	draft, err := applyInput(previous, input, current.items, principal.TimeZone)
	if err != nil {
		return api.Document{}, err
	}
	if err := resolveReferences(ctx, tx, &draft, current.storeIDs); err != nil {
		return api.Document{}, err
	}

	batch := &pgx.Batch{}
	if previous.Version == 0 || !haveSameContent(previous, draft) {
		if err := checkEditable(previous, input.Version); err != nil {
			return api.Document{}, err
		}
		if err := startVersion(ctx, tx, &draft, now); err != nil {
			return api.Document{}, err
		}
		queueWrite(batch, principal, previous, draft, current.items)
	}
	QueueOperation(batch, input.OperationID, draft)
	err = tx.SendBatch(ctx, batch).Close()
	if database.IsUniqueViolation(err, "documents_pkey") {
		return api.Document{}, problem.ErrNotFound
	}
	if err != nil {
		return api.Document{}, fmt.Errorf("write document %s: %w", id, err)
	}
	return draft, nil
}

func loadSaveContext(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, input api.DocumentInput) (*saveContext, error) {
	itemIDs := make([]uuid.UUID, 0, len(input.Lines))
	for _, line := range input.Lines {
		if line.ItemID != nil {
			itemIDs = append(itemIDs, *line.ItemID)
		}
	}

	batch := &pgx.Batch{}
	// A row lock cannot serialise two requests that both create the document.
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))`, id)
	current := &saveContext{
		stored:      QueueLock(batch, principal.FacilityID, id),
		firstResult: QueueFindOperation(batch, principal.FacilityID, id, input.OperationID),
		items:       catalog.QueueResolveItems(batch, principal.FacilityID, itemIDs),
	}
	batch.Queue(`
		SELECT EXISTS (SELECT FROM document_tombstones WHERE facility_id = $1 AND document_id = $2),
			ARRAY(SELECT id FROM stores WHERE facility_id = $1 AND location_id = $3)`,
		principal.FacilityID, id, principal.LocationID,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&current.isDeleted, &current.storeIDs) })
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("read document %s for saving: %w", id, err)
	}
	return current, nil
}

// resolveReferences checks the stores and the supplier of draft, and replaces a supplier's alias.
func resolveReferences(ctx context.Context, tx database.Querier, draft *api.Document, storeIDs []uuid.UUID) error {
	for _, storeID := range []*uuid.UUID{draft.StoreFromID, draft.StoreToID} {
		if storeID != nil && !slices.Contains(storeIDs, *storeID) {
			return ErrUnknownStore.With("store_id", storeID)
		}
	}
	if draft.SupplierID == nil {
		return nil
	}
	supplier, err := catalog.FindSupplier(ctx, tx, draft.FacilityID, *draft.SupplierID)
	if err != nil {
		return err
	}
	if supplier == nil {
		return catalog.ErrUnknownSupplier.With("supplier_id", draft.SupplierID)
	}
	draft.SupplierID = &supplier.ID
	return nil
}

// haveSameContent compares the JSON forms, in which equal decimals have one spelling.
func haveSameContent(a, b api.Document) bool {
	encodedA, errA := json.Marshal(ToInput(a))
	encodedB, errB := json.Marshal(ToInput(b))
	return errA == nil && errB == nil && bytes.Equal(encodedA, encodedB)
}

func checkEditable(previous api.Document, baseVersion *int) error {
	if err := CheckDraft(previous); err != nil {
		return err
	}
	if previous.Version > 0 && (baseVersion == nil || *baseVersion != previous.Version) {
		return ErrVersionConflict.With("version", previous.Version)
	}
	return nil
}

// startVersion sets the fields that the server assigns on each change. An edit clears the error
// of a failed Post, which described the earlier content.
func startVersion(ctx context.Context, tx database.Querier, draft *api.Document, now time.Time) (err error) {
	draft.Version++
	draft.UpdatedAt = now
	draft.PostingStatus, draft.PostingError = api.PostingStatusIdle, nil
	if draft.Number == "" && !IsPurchase(draft.Type) {
		var number int
		err = tx.QueryRow(ctx, `
			INSERT INTO document_counters (facility_id, type, last_number) VALUES ($1, $2, 1)
			ON CONFLICT (facility_id, type) DO UPDATE SET last_number = document_counters.last_number + 1
			RETURNING last_number`, draft.FacilityID, draft.Type).Scan(&number)
		if err != nil {
			return fmt.Errorf("assign number to %s: %w", draft.ID, err)
		}
		draft.Number = strconv.Itoa(number)
	}
	draft.DuplicateOfID, err = findDuplicateOf(ctx, tx, *draft)
	return err
}

const (
	editableColumns = `version, number, date, occurred_at, is_time_defaulted, supplier_id, store_from_id, store_to_id,
		reason, recipe_id, portions, comment, total, vat, printed_total, printed_vat, has_total_mismatch, has_vat_mismatch,
		claim_total, line_count, unmapped_line_count, attachment_ids, posting_status, posting_error, updated_at`
	insertedColumns = `id, facility_id, location_id, type, source, section, created_by, created_at, ` + editableColumns
)

// queueWrite passes the header and the lines as JSON, whose field names are the column names.
func queueWrite(batch *pgx.Batch, principal auth.Principal, previous, draft api.Document, items catalog.Items) {
	header := draft
	header.Lines = nil
	if previous.Version == 0 {
		batch.Queue(`
			INSERT INTO documents (number_key, `+insertedColumns+`)
			SELECT $1, `+insertedColumns+` FROM json_populate_record(NULL::documents, $2)`, getDeliveryKey(draft), header)
		audit.Queue(batch, principal, "document.created", draft.ID, audit.Details{"source": draft.Source})
	} else {
		batch.Queue(`DELETE FROM document_lines WHERE facility_id = $1 AND document_id = $2`, draft.FacilityID, draft.ID)
		batch.Queue(`
			UPDATE documents
			SET number_key = $1, (`+editableColumns+`) = (SELECT `+editableColumns+` FROM json_populate_record(NULL::documents, $2))
			WHERE facility_id = $3 AND id = $4`, getDeliveryKey(draft), header, draft.FacilityID, draft.ID)
	}
	batch.Queue(`
		INSERT INTO document_lines (facility_id, document_id, occurred_at, position, `+lineColumns+`)
		SELECT $1, $2, $3, ordinality, `+lineColumns+` FROM json_populate_recordset(NULL::document_lines, $4) WITH ORDINALITY`,
		draft.FacilityID, draft.ID, draft.OccurredAt, draft.Lines)

	// A dictated line's raw_text is the user's phrase, not the supplier's wording.
	if IsPurchase(draft.Type) && draft.Source != api.DocumentSourceVoice {
		catalog.QueueLearnMappings(batch, previous, draft, items)
	}
	QueueNotification(batch, draft)
}
