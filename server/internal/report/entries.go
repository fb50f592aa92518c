package report

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"zapas/api"
)

// listEntries sums the period's movements that match condition per document, store and kind, latest
// first. amountExpression is the column or expression of movements that gives an entry's amount.
func (s *scope) listEntries(ctx context.Context, condition, amountExpression string) ([]api.ReportEntry, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT m.document_id, d.type, coalesce(d.number, p.external_number, '') AS number, m.kind, m.reason, m.occurred_at,
			m.supplier_id, coalesce(supplier.name, other_store.name, dish.name, '') AS counterpart, store.name AS store_name,
			m.qty, m.amount
		FROM (
			SELECT posting_order, document_id, store_id, supplier_id, reason, replace(kind, 'trim_loss', 'production_input') AS kind,
				max(occurred_at) AS occurred_at, sum(qty) AS qty, coalesce(sum(`+amountExpression+`), 0) AS amount
			FROM movements WHERE `+condition+` AND occurred_at >= @from AND occurred_at < @until
			GROUP BY 1, 2, 3, 4, 5, 6) m
		JOIN stores store ON store.id = m.store_id
		LEFT JOIN ledger_postings p ON p.posting_order = m.posting_order
		LEFT JOIN documents d ON d.id = m.document_id
		LEFT JOIN suppliers supplier ON supplier.id = m.supplier_id
		LEFT JOIN stores other_store
			ON other_store.id = CASE m.kind WHEN 'transfer_out' THEN d.store_to_id WHEN 'transfer_in' THEN d.store_from_id END
		LEFT JOIN recipe_cards card ON card.id = d.recipe_id
		LEFT JOIN items dish ON dish.id = card.dish_item_id
		WHERE m.kind <> 'snapshot' OR m.qty <> 0 OR m.amount <> 0
		ORDER BY m.occurred_at DESC, m.posting_order DESC, m.qty DESC`, pgx.QueryExecModeCacheDescribe, s.getArguments())
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[api.ReportEntry])
	if err != nil {
		return nil, fmt.Errorf("list documents of the report: %w", err)
	}
	for index := range entries {
		if entry := &entries[index]; s.filters.ItemID == nil {
			entry.Qty = nil
		} else {
			entry.Price = computePrice(entry.Amount, *entry.Qty)
		}
	}
	return entries, nil
}
