-- Append-only, apart from the flags. An undone entry that never arrived has only its id.
CREATE TABLE count_entries (
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    id uuid NOT NULL,
    item_id uuid REFERENCES items,
    qty numeric,
    qty_expr text NOT NULL DEFAULT '',
    counted_at timestamptz,
    created_by uuid REFERENCES employees,
    is_undone boolean NOT NULL DEFAULT false,
    -- The entry arrived after Post, so it is shown but not counted.
    is_late boolean NOT NULL DEFAULT false,
    -- The document's version after the entry's last change.
    version integer NOT NULL,
    PRIMARY KEY (document_id, id),
    CHECK (is_undone OR (item_id, qty, counted_at) IS NOT NULL)
);
CREATE INDEX count_entries_item ON count_entries (document_id, item_id);
CREATE INDEX count_entries_late ON count_entries (document_id) WHERE is_late AND NOT is_undone;

-- The entries of a stocktake, and as further entries the lines that were saved with the document
-- for items that have none. All other lines are derived from the entries.
CREATE VIEW stocktake_entries AS
    SELECT facility_id, document_id, id, item_id, qty, qty_expr, counted_at, created_by, is_undone, is_late, version,
        false AS is_line
    FROM count_entries
    UNION ALL
    SELECT l.facility_id, l.document_id, l.id, l.item_id, l.stock_qty, CASE WHEN l.factor = 1 THEN l.qty_expr ELSE '' END,
        d.occurred_at, d.created_by, false, false, d.version, true
    FROM document_lines l JOIN documents d ON d.id = l.document_id
    WHERE l.item_id IS NOT NULL AND l.stock_qty IS NOT NULL AND NOT EXISTS (
        SELECT FROM count_entries e
        WHERE e.document_id = l.document_id AND e.item_id = l.item_id AND NOT e.is_late AND NOT e.is_undone);

-- The id that a phone chose for a count of a store in which document_id was already open.
CREATE TABLE stocktake_aliases (
    facility_id uuid NOT NULL,
    id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    PRIMARY KEY (facility_id, id)
);

CREATE INDEX documents_stocktakes ON documents (store_to_id, occurred_at DESC) WHERE type = 'stocktake';
