-- The statistics know nothing of a new count, so the planner compared each of its lines with each of
-- its entries. OFFSET 0 keeps the subquery an index lookup per line.
CREATE OR REPLACE VIEW stocktake_entries AS
    SELECT facility_id, document_id, id, item_id, qty, qty_expr, counted_at, created_by, is_undone, is_late, version,
        false AS is_line
    FROM count_entries
    UNION ALL
    SELECT l.facility_id, l.document_id, l.id, l.item_id, l.stock_qty, CASE WHEN l.factor = 1 THEN l.qty_expr ELSE '' END,
        d.occurred_at, d.created_by, false, false, d.version, true
    FROM document_lines l JOIN documents d ON d.id = l.document_id
    WHERE l.item_id IS NOT NULL AND l.stock_qty IS NOT NULL AND NOT EXISTS (
        SELECT FROM count_entries e
        WHERE e.document_id = l.document_id AND e.item_id = l.item_id AND NOT e.is_late AND NOT e.is_undone OFFSET 0);
