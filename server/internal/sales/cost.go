package sales

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/auth"
	"zapas/internal/database"
)

// RefreshCosts makes the costs of the sales from from to to sum to the value of their consumptions,
// which a backdated or cancelled receipt changes. It writes only where the sums differ.
func RefreshCosts(ctx context.Context, db database.Querier, principal auth.Principal, from, to time.Time) error {
	rows, _ := db.Query(ctx, `
		SELECT document_id FROM (
			SELECT document_id, sum(cost) AS cost FROM sales
			WHERE facility_id = $1 AND location_id = $2 AND date BETWEEN $3 AND $4 AND document_id IS NOT NULL
			GROUP BY document_id) s
		WHERE cost <> (SELECT -sum(value) FROM movements WHERE posting_order =
			(SELECT posting_order FROM ledger_postings WHERE facility_id = $1 AND source_key = s.document_id::text))
		ORDER BY document_id`, principal.FacilityID, principal.LocationID, from, to)
	staleIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("find sales with stale costs: %w", err)
	}

	batch := &pgx.Batch{}
	for _, documentID := range staleIDs {
		batch.Queue(allocateCostQuery, principal.FacilityID, documentID)
	}
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("allocate the costs of %d consumptions: %w", len(staleIDs), err)
	}
	return nil
}

// allocateCostQuery divides the value of each ingredient of the consumption $2 among the dishes by
// quantity. The costliest dish absorbs the rounding difference.
const allocateCostQuery = `
	WITH ingredient_values AS (
		SELECT item_id, -sum(value) AS value FROM movements
		WHERE posting_order = (SELECT posting_order FROM ledger_postings WHERE facility_id = $1 AND source_key = $2::uuid::text)
		GROUP BY item_id
	), parts AS (
		SELECT s.item_id, v.value * i.value::numeric / sum(i.value::numeric) OVER (PARTITION BY i.key) AS value
		FROM sales s LEFT JOIN LATERAL jsonb_each_text(s.ingredients) i ON true
		LEFT JOIN ingredient_values v ON v.item_id = i.key::uuid
		WHERE s.facility_id = $1 AND s.document_id = $2
	), costs AS (
		SELECT item_id, round(coalesce(sum(value), 0), 2) AS cost FROM parts GROUP BY item_id
	)
	UPDATE sales s SET cost = c.cost + CASE WHEN c.item_id = (SELECT item_id FROM costs ORDER BY cost DESC, item_id LIMIT 1)
		THEN (SELECT coalesce(sum(value), 0) FROM ingredient_values) - (SELECT sum(cost) FROM costs) ELSE 0 END
	FROM costs c WHERE s.facility_id = $1 AND s.document_id = $2 AND s.item_id = c.item_id`
