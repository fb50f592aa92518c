// Package stocktake holds the count entries of stocktake documents and compares them with the book.
// Package posting posts the result. The rules are in docs/stocktake.md.
package stocktake

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
)

// Open returns the open count of input.StoreID, and starts one with input.ID if there is none, so
// that phones that each started a count offline end up in one. A repeated input.ID returns the same count.
func Open(ctx context.Context, db database.Querier, principal auth.Principal, input api.StocktakeInput) (opened api.Stocktake, err error) {
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		id, err := findOpenCount(ctx, tx, principal, input)
		if err != nil {
			return err
		}
		if id == nil {
			id = &input.ID
			_, err = document.Save(ctx, tx, principal, input.ID, newDraftInput(principal, input.StoreID, api.DocumentSourceManual))
		} else if *id != input.ID {
			_, err = tx.Exec(ctx, `INSERT INTO stocktake_aliases (facility_id, id, document_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`, principal.FacilityID, input.ID, id)
		}
		if err != nil {
			return fmt.Errorf("open count %s of store %s: %w", input.ID, input.StoreID, err)
		}
		opened, err = Get(ctx, tx, principal, *id, 0)
		return err
	})
	return opened, err
}

// findOpenCount skips a draft with a total: that states opening balances and is not a count.
func findOpenCount(ctx context.Context, tx pgx.Tx, principal auth.Principal, input api.StocktakeInput) (id *uuid.UUID, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtextextended('stocktake:' || $1::uuid, 0))`, input.StoreID)
	batch.Queue(`
		SELECT coalesce(
			(SELECT document_id FROM stocktake_aliases WHERE facility_id = $1 AND id = $3),
			(SELECT id FROM documents WHERE facility_id = $1 AND id = $3),
			(SELECT id FROM documents
			WHERE facility_id = $1 AND location_id = $2 AND store_to_id = $4 AND type = 'stocktake'
				AND state = 'draft' AND posting_status IN ('idle', 'failed') AND total = 0
			ORDER BY occurred_at DESC LIMIT 1))`,
		principal.FacilityID, principal.LocationID, input.ID, input.StoreID,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&id) })
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("find open count of store %s: %w", input.StoreID, err)
	}
	return id, nil
}

// CreateDraft saves rows, such as those of a count sheet, as the draft stocktake id of storeID.
// A row needs Qty and either ItemID or RawText, which is matched against the catalogue; a row that
// stays unmatched blocks posting until the user maps it. People can add entries to the draft.
func CreateDraft(ctx context.Context, tx database.Querier, principal auth.Principal, id, storeID uuid.UUID, source api.DocumentSource, rows []api.DocumentLine) (api.Document, error) {
	input := newDraftInput(principal, storeID, source)
	for _, row := range rows {
		input.Lines = append(input.Lines, api.DocumentLine{
			ID: uuid.New(), ItemID: row.ItemID, RawText: row.RawText, Qty: row.Qty, QtyExpr: row.QtyExpr, Unit: row.Unit,
		})
	}
	if err := catalog.MatchLines(ctx, tx, principal.FacilityID, nil, input.Lines); err != nil {
		return api.Document{}, err
	}
	return document.Save(ctx, tx, principal, id, input)
}

func newDraftInput(principal auth.Principal, storeID uuid.UUID, source api.DocumentSource) api.DocumentInput {
	return api.DocumentInput{
		Type:      api.DocumentTypeStocktake,
		Source:    &source,
		Date:      calendar.GetDate(time.Now().In(principal.TimeZone)),
		StoreToID: &storeID,
	}
}
