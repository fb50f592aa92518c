package stocktake

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/problem"
)

const (
	// selectSummaries takes facility_id and location_id as $1 and $2.
	selectSummaries = `
		SELECT d.id, d.store_to_id AS store_id, d.number, d.state, d.version, d.occurred_at AS started_at, d.unmapped_line_count,
			d.posting_status, c.late_entry_count, c.participant_count, cardinality(c.item_ids) AS counted_item_count,
			cardinality(c.item_ids) + (
				SELECT count(*) FROM (
					SELECT item_id FROM balances WHERE facility_id = $1 AND store_id = d.store_to_id AND qty <> 0 AND d.state = 'draft'
					EXCEPT SELECT unnest(c.item_ids)) uncounted) AS expected_item_count
		FROM documents d, LATERAL (
			SELECT count(*) FILTER (WHERE is_late) AS late_entry_count,
				count(DISTINCT created_by) AS participant_count,
				coalesce(array_agg(DISTINCT item_id) FILTER (WHERE NOT is_late), '{}') AS item_ids
			FROM stocktake_entries WHERE facility_id = $1 AND document_id = d.id AND NOT is_undone) c
		WHERE d.facility_id = $1 AND d.location_id = $2 AND d.type = 'stocktake'`

	// selectEntries takes facility_id and document_id as $1 and $2.
	selectEntries = `
		SELECT e.id, coalesce(e.item_id, '00000000-0000-0000-0000-000000000000') AS item_id, coalesce(e.qty, 0) AS qty, e.qty_expr,
			coalesce(e.counted_at, 'epoch') AS counted_at, e.created_by, coalesce(a.name, '') AS author_name, e.is_undone, e.is_late, e.is_line
		FROM stocktake_entries e LEFT JOIN employees a ON a.id = e.created_by
		WHERE e.facility_id = $1 AND e.document_id = $2`
)

// List returns the location's open counts, each store's last posted count and the counts that have
// late entries, latest first.
func List(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.StocktakeSummary, error) {
	// With IN, the planner summarises every count of the history before it filters them.
	rows, _ := db.Query(ctx, selectSummaries+` AND d.id = ANY (ARRAY(
			SELECT id FROM documents WHERE facility_id = $1 AND location_id = $2 AND state = 'draft'
			UNION SELECT document_id FROM count_entries WHERE facility_id = $1 AND is_late AND NOT is_undone
			UNION SELECT (
				SELECT id FROM documents WHERE facility_id = $1 AND location_id = $2 AND store_to_id = s.id AND type = 'stocktake' AND state = 'posted'
				ORDER BY occurred_at DESC LIMIT 1)
			FROM stores s WHERE s.facility_id = $1 AND s.location_id = $2))
		ORDER BY d.occurred_at DESC, d.id`, principal.FacilityID, principal.LocationID)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.StocktakeSummary])
	if err != nil {
		return nil, fmt.Errorf("list stocktakes of location %s: %w", principal.LocationID, err)
	}
	return summaries, nil
}

// Get returns the count id with the entries that changed after afterVersion, undone ones included.
// id may be the one that a phone sent to Open.
func Get(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, afterVersion int) (api.Stocktake, error) {
	// The summary is read first: an entry that commits in between is sent again, never skipped.
	summary, err := getSummary(ctx, db, principal, id)
	if err != nil {
		return api.Stocktake{}, err
	}
	entries, err := listEntries(ctx, db, principal.FacilityID, summary.ID, `e.version > $3`, afterVersion)
	return api.Stocktake{Summary: summary, Entries: entries}, err
}

func getSummary(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (api.StocktakeSummary, error) {
	rows, _ := db.Query(ctx, selectSummaries+`
		AND d.id = coalesce((SELECT document_id FROM stocktake_aliases WHERE facility_id = $1 AND id = $3), $3)`,
		principal.FacilityID, principal.LocationID, id)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.StocktakeSummary])
	if err != nil {
		return api.StocktakeSummary{}, fmt.Errorf("read stocktake %s: %w", id, err)
	}
	if len(summaries) == 0 {
		return api.StocktakeSummary{}, problem.ErrNotFound
	}
	return summaries[0], nil
}

// listEntries returns the entries that satisfy condition, which takes argument as $3, oldest first.
func listEntries(ctx context.Context, db database.Querier, facilityID, documentID uuid.UUID, condition string, argument any) ([]api.CountEntry, error) {
	rows, _ := db.Query(ctx, selectEntries+` AND `+condition+` ORDER BY e.counted_at, e.id`, facilityID, documentID, argument)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.CountEntry])
	if err != nil {
		return nil, fmt.Errorf("read entries of stocktake %s: %w", documentID, err)
	}
	return entries, nil
}

// ListCounts returns each counted item's total. A line that was saved with the document counts at
// the document's time, unless its item has entries.
func ListCounts(ctx context.Context, db database.Querier, facilityID, documentID uuid.UUID) ([]ledger.Count, error) {
	rows, _ := db.Query(ctx, `
		SELECT item_id, sum(qty) AS qty, min(counted_at) AS first_counted_at, max(counted_at) AS counted_at
		FROM stocktake_entries WHERE facility_id = $1 AND document_id = $2 AND NOT is_undone AND NOT is_late
		GROUP BY item_id ORDER BY item_id`, facilityID, documentID)
	counts, err := pgx.CollectRows(rows, pgx.RowToStructByName[ledger.Count])
	if err != nil {
		return nil, fmt.Errorf("sum entries of stocktake %s: %w", documentID, err)
	}
	return counts, nil
}

// ListOpenCountTimes is ledger.ListCountTimes for counts that are not posted yet: the last entry,
// if it is in [from, until), of each balance that movements change.
func ListOpenCountTimes(ctx context.Context, db database.Querier, facilityID uuid.UUID, movements []ledger.Movement, from, until time.Time) ([]ledger.CountTime, error) {
	storeIDs, itemIDs := make([]uuid.UUID, len(movements)), make([]uuid.UUID, len(movements))
	for index, movement := range movements {
		storeIDs[index], itemIDs[index] = movement.StoreID, movement.ItemID
	}
	rows, _ := db.Query(ctx, `
		SELECT d.store_to_id AS store_id, e.item_id, d.id AS document_id, max(e.counted_at) AS counted_at
		FROM documents d JOIN count_entries e ON e.document_id = d.id AND NOT e.is_undone AND NOT e.is_late
		WHERE d.facility_id = $1 AND d.type = 'stocktake' AND d.state = 'draft' AND d.store_to_id = ANY ($2)
			AND (d.store_to_id, e.item_id) IN (SELECT * FROM unnest($2::uuid[], $3::uuid[]))
		GROUP BY d.id, e.item_id HAVING max(e.counted_at) >= $4 AND max(e.counted_at) < $5`,
		facilityID, storeIDs, itemIDs, from, until)
	counts, err := pgx.CollectRows(rows, pgx.RowToStructByName[ledger.CountTime])
	if err != nil {
		return nil, fmt.Errorf("list open counts from %s: %w", from, err)
	}
	return counts, nil
}
