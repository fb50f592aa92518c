-- Columns of documents and document_lines are named as the API's fields.
CREATE TABLE documents (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    type text NOT NULL,
    state text NOT NULL DEFAULT 'draft',
    source text NOT NULL DEFAULT 'manual',
    section text NOT NULL DEFAULT 'warehouse_documents',
    version integer NOT NULL DEFAULT 1,
    number text NOT NULL DEFAULT '',
    -- The normalised number of a supplier's delivery, for duplicate detection; otherwise null.
    number_key text,
    date date NOT NULL,
    occurred_at timestamptz NOT NULL,
    is_time_defaulted boolean NOT NULL DEFAULT false,
    supplier_id uuid REFERENCES suppliers,
    store_from_id uuid REFERENCES stores,
    store_to_id uuid REFERENCES stores,
    reason text,
    recipe_id uuid,
    portions numeric,
    comment text NOT NULL DEFAULT '',
    total numeric NOT NULL DEFAULT 0,
    vat numeric NOT NULL DEFAULT 0,
    printed_total numeric,
    printed_vat numeric,
    has_total_mismatch boolean NOT NULL DEFAULT false,
    has_vat_mismatch boolean NOT NULL DEFAULT false,
    claim_total numeric NOT NULL DEFAULT 0,
    line_count integer NOT NULL DEFAULT 0,
    unmapped_line_count integer NOT NULL DEFAULT 0,
    attachment_ids uuid[] NOT NULL DEFAULT '{}',
    posting_status text NOT NULL DEFAULT 'idle',
    posting_error text,
    external_id text,
    created_by uuid REFERENCES employees,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX documents_order ON documents (location_id, occurred_at DESC, id DESC);
CREATE INDEX documents_drafts ON documents (location_id) WHERE state = 'draft';
CREATE INDEX documents_delivery ON documents (supplier_id, date, number_key) WHERE number_key IS NOT NULL;
-- Holds when two copies of one delivery are posted concurrently.
CREATE UNIQUE INDEX documents_posted_delivery ON documents (supplier_id, date, number_key)
    WHERE number_key IS NOT NULL AND (state = 'posted' OR state = 'draft' AND posting_status IN ('pending', 'unknown'));

-- qty, accepted_qty and price are in unit. The stock_ columns are the accepted part in the item's
-- unit, which is what the ledger and reports read. Amounts include VAT.
CREATE TABLE document_lines (
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    position integer NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL DEFAULT 'goods',
    item_id uuid REFERENCES items,
    raw_text text NOT NULL DEFAULT '',
    qty numeric NOT NULL,
    qty_expr text NOT NULL DEFAULT '',
    unit text NOT NULL DEFAULT '',
    factor numeric,
    price numeric,
    amount numeric,
    vat_rate numeric,
    printed_vat numeric,
    accepted_qty numeric,
    shortage_reason text NOT NULL DEFAULT '',
    article text NOT NULL DEFAULT '',
    gtin text NOT NULL DEFAULT '',
    confidence real,
    is_verified boolean NOT NULL DEFAULT false,
    region jsonb,
    suggested_item_ids uuid[],
    vat numeric NOT NULL DEFAULT 0,
    stock_qty numeric,
    stock_amount numeric NOT NULL DEFAULT 0,
    stock_vat numeric NOT NULL DEFAULT 0,
    claim_amount numeric NOT NULL DEFAULT 0,
    PRIMARY KEY (document_id, position)
);

CREATE TABLE document_tombstones (
    facility_id uuid NOT NULL REFERENCES facilities,
    document_id uuid NOT NULL,
    PRIMARY KEY (facility_id, document_id)
);

-- The first result of each write, Post and Cancel, which a repeated operation_id returns.
CREATE TABLE document_operations (
    facility_id uuid NOT NULL,
    operation_id uuid NOT NULL,
    document_id uuid NOT NULL,
    result json COMPRESSION lz4 NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (document_id, operation_id)
);

CREATE TABLE document_counters (
    facility_id uuid NOT NULL REFERENCES facilities,
    type text NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (facility_id, type)
);
