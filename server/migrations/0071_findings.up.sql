CREATE TABLE findings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    kind text NOT NULL,
    item_id uuid NOT NULL REFERENCES items,
    -- Set for idle_stock, which is found per store.
    store_id uuid REFERENCES stores,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'resolved')),
    amount numeric NOT NULL,
    -- The FindingDetail schema of the API.
    detail jsonb NOT NULL,
    suggestion text NOT NULL,
    document_ids uuid[] NOT NULL,
    -- A dismissed finding reopens when this value changes.
    evidence_key text NOT NULL,
    dismissed_at timestamptz,
    UNIQUE NULLS NOT DISTINCT (location_id, kind, item_id, store_id)
);

-- The ledger revision that a facility's findings were computed from.
CREATE TABLE finding_runs (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    ledger_revision bigint NOT NULL
);
