package posting

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/problem"
)

// Refusals of Post and Cancel. docs/ledger.md lists their parameters.
var (
	ErrNegativeStock      = problem.Conflict("negative_stock", "the change creates or deepens a negative balance")
	ErrCountOrderRequired = problem.Conflict("count_order_required", "an item was counted that day, so count_order is required")
	ErrDuplicate          = problem.Conflict("duplicate_document", "a delivery with this supplier, number and date is already posted")
	ErrUnmappedLines      = problem.Invalid("unmapped_lines", "lines have no item_id")
	ErrUnknownConversion  = problem.Invalid("unknown_conversion", "lines have no factor to the item's unit")
	ErrEmpty              = problem.Invalid("document_empty", "the document has no quantity to post")
	ErrIncomplete         = problem.Invalid("document_incomplete", "a field that posting requires is missing")
)

// Validate checks the version, the state and, for a Post, the content. It
// applies the request's count order to Document.OccurredAt.
func (o *Operation) Validate(ctx context.Context) error {
	switch {
	case o.isInProgress():
		return document.ErrPostingInProgress
	case o.request.Version != nil && *o.request.Version != o.Document.Version:
		return document.ErrVersionConflict.With("version", o.Document.Version)
	case o.target == api.DocumentStateCancelled && o.Document.State != api.DocumentStatePosted:
		return document.ErrInvalidState.With("state", o.Document.State)
	case o.target == api.DocumentStateCancelled:
		return nil
	}

	if err := validateStores(o.Document); err != nil {
		return err
	}
	if err := validateLines(o.Document); err != nil {
		return err
	}
	if err := o.checkDuplicate(ctx); err != nil {
		return err
	}
	// The movements of a stocktake have the times of its counts, which the ledger checks.
	if o.Document.Type == api.DocumentTypeStocktake {
		return nil
	}
	if err := o.writer.CheckOpen(o.Document.OccurredAt); err != nil {
		return err
	}
	return o.applyCountOrder(ctx)
}

func validateStores(d api.Document) error {
	hasSource := !document.IsPurchase(d.Type) && d.Type != api.DocumentTypeStocktake
	switch {
	case hasSource && d.StoreFromID == nil:
		return ErrIncomplete.With("field", "store_from_id")
	case d.Type != api.DocumentTypeConsumption && d.StoreToID == nil:
		return ErrIncomplete.With("field", "store_to_id")
	}
	return nil
}

func validateLines(d api.Document) error {
	if lineIDs := findLineIDs(d, func(line api.DocumentLine) bool { return line.ItemID == nil }); lineIDs != nil {
		return ErrUnmappedLines.With("line_ids", lineIDs)
	}
	if lineIDs := findLineIDs(d, func(line api.DocumentLine) bool { return line.StockQty == nil }); lineIDs != nil {
		return ErrUnknownConversion.With("line_ids", lineIDs)
	}
	if d.Type == api.DocumentTypeStocktake {
		return nil
	}
	if !slices.ContainsFunc(d.Lines, func(line api.DocumentLine) bool { return line.Qty.IsPositive() }) {
		return ErrEmpty
	}
	// Stock cannot hold value without quantity, so such an amount would vanish from the books.
	if lineIDs := findLineIDs(d, func(line api.DocumentLine) bool {
		return document.IsPurchase(d.Type) && line.StockQty.IsZero() && !line.StockAmount.IsZero()
	}); lineIDs != nil {
		return ErrIncomplete.With("field", "qty").With("line_ids", lineIDs)
	}
	outputIDs := findLineIDs(d, func(line api.DocumentLine) bool { return line.Kind == api.LineKindOutput && line.StockQty.IsPositive() })
	if d.Type == api.DocumentTypeProduction && len(outputIDs) != 1 {
		return ErrIncomplete.With("field", "output")
	}
	return nil
}

func findLineIDs(d api.Document, isMatch func(api.DocumentLine) bool) []uuid.UUID {
	var lineIDs []uuid.UUID
	for _, line := range d.Lines {
		if isMatch(line) {
			lineIDs = append(lineIDs, line.ID)
		}
	}
	return lineIDs
}

// checkDuplicate refuses a second copy of a delivery that is posted or being
// posted. Of two drafts, either may go first; the ledger lock orders them.
func (o *Operation) checkDuplicate(ctx context.Context) error {
	if o.Document.SupplierID == nil {
		return nil
	}
	var id uuid.UUID
	var number string
	err := o.tx.QueryRow(ctx, `
		SELECT other.id, other.number
		FROM documents d JOIN documents other USING (facility_id, supplier_id, date, number_key)
		WHERE d.facility_id = $1 AND d.id = $2 AND other.id <> d.id
			AND (other.state = 'posted' OR other.posting_status IN ('pending', 'unknown'))
		LIMIT 1`, o.Document.FacilityID, o.Document.ID).Scan(&id, &number)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find duplicate of document %s: %w", o.Document.ID, err)
	}
	return ErrDuplicate.With("document_id", id).With("number", number).With("date", o.Document.Date.Format(time.DateOnly))
}

// checkDeficits refuses deficits unless a manager has confirmed them.
func (o *Operation) checkDeficits(ctx context.Context, deficits []ledger.Deficit) error {
	if len(deficits) == 0 {
		return nil
	}
	described, err := o.describeDeficits(ctx, deficits)
	if err != nil {
		return err
	}
	if !o.request.ConfirmNegativeStock {
		return ErrNegativeStock.With("deficits", described).With("can_confirm", o.principal.HasRole(api.RoleManager))
	}
	o.confirmedDeficits = described
	return o.principal.RequireRole(api.RoleManager)
}

func (o *Operation) describeDeficits(ctx context.Context, deficits []ledger.Deficit) ([]api.StockDeficit, error) {
	described := make([]api.StockDeficit, len(deficits))
	for index, deficit := range deficits {
		described[index] = api.StockDeficit{
			StoreID: deficit.StoreID, ItemID: deficit.ItemID, DeficitQty: deficit.Qty, OccurredAt: deficit.OccurredAt,
		}
	}
	rows, _ := o.tx.Query(ctx, `
		SELECT d.store_id, s.name AS store_name, d.item_id, i.name AS item_name, i.unit, d.deficit_qty, d.occurred_at
		FROM json_to_recordset($2) AS d (store_id uuid, item_id uuid, deficit_qty numeric, occurred_at timestamptz)
		JOIN stores s ON s.facility_id = $1 AND s.id = d.store_id
		JOIN items i ON i.facility_id = $1 AND i.id = d.item_id
		ORDER BY i.name, s.name`, o.Document.FacilityID, described)
	described, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.StockDeficit])
	if err != nil {
		return nil, fmt.Errorf("name %d deficits: %w", len(deficits), err)
	}
	return described, nil
}
