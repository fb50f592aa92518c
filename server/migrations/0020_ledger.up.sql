-- revision grows with every change to a facility's movements, so that a reader can tell whether
-- what it derived from them is stale.
CREATE TABLE ledgers (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    revision bigint NOT NULL
);

-- The first posting order of each source of movements. It outlives a cancellation.
CREATE TABLE ledger_postings (
    posting_order bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    facility_id uuid NOT NULL,
    -- A document id, or the id of a posting in an outside system.
    source_key text NOT NULL,
    external_number text NOT NULL,
    UNIQUE (facility_id, source_key)
);

-- The balance after the last movement of each store and item. Free space keeps updates on their page.
CREATE TABLE balances (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    facility_id uuid NOT NULL,
    store_id uuid NOT NULL,
    item_id uuid NOT NULL REFERENCES items,
    qty numeric NOT NULL DEFAULT 0,
    value numeric NOT NULL DEFAULT 0,
    last_cost numeric,
    UNIQUE (store_id, item_id),
    FOREIGN KEY (facility_id, store_id) REFERENCES stores (facility_id, id),
    CHECK (qty <> 0 OR value = 0)
) WITH (fillfactor = 70);
CREATE INDEX balances_item ON balances (facility_id, item_id);

-- Ledger order is (occurred_at, posting_order, line_index). docs/ledger.md describes the columns.
-- Only package ledger writes here, and it copies the ids from balances, so rows have no foreign keys.
CREATE TABLE movements (
    balance_id bigint NOT NULL,
    occurred_at timestamptz NOT NULL,
    posting_order bigint NOT NULL,
    -- The inflow of the same posting that receives the cost of this outflow.
    target_balance_id bigint,
    target_line_index integer,
    line_index integer NOT NULL,
    facility_id uuid NOT NULL,
    store_id uuid NOT NULL,
    item_id uuid NOT NULL,
    document_id uuid,
    supplier_id uuid,
    kind text NOT NULL,
    reason text,
    purchase_amount numeric,
    stated_qty numeric NOT NULL,
    stated_value numeric,

    qty numeric NOT NULL,
    value numeric NOT NULL,
    cost_correction numeric NOT NULL,
    balance_qty numeric NOT NULL,
    balance_value numeric NOT NULL,
    total_in_qty numeric NOT NULL,
    total_in_value numeric NOT NULL,
    last_cost numeric,
    -- What a replay adds to value and balance_value of a locked movement; otherwise zero.
    deferred_value numeric NOT NULL,
    deferred_balance_value numeric NOT NULL,
    uses_fallback boolean NOT NULL,
    has_no_cost boolean NOT NULL,
    is_estimated boolean NOT NULL,
    PRIMARY KEY (balance_id, occurred_at, posting_order, line_index)
) WITH (fillfactor = 90);
CREATE INDEX movements_posting ON movements (posting_order);
CREATE INDEX movements_period ON movements (facility_id, occurred_at);
CREATE INDEX movements_purchases ON movements (facility_id, item_id, occurred_at)
    INCLUDE (store_id, supplier_id, document_id, qty, purchase_amount) WHERE kind = 'receipt';
CREATE INDEX movements_fallbacks ON movements (facility_id, item_id, occurred_at) WHERE uses_fallback;
CREATE INDEX movements_counts ON movements (facility_id, occurred_at) WHERE kind = 'count';
