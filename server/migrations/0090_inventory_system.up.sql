-- An encrypted token that still holds a licence slot, because its logout has not succeeded.
ALTER TABLE connections ADD COLUMN session_token bytea;

-- Stock units per unit of the inventory control system: 0.001 for a product that it holds in grams.
ALTER TABLE items ADD COLUMN external_unit_factor numeric NOT NULL DEFAULT 1;

-- The version that equals the inventory control system's card. An active card with another version is unsent.
ALTER TABLE recipe_cards ADD COLUMN synced_version integer;

CREATE TABLE inventory_syncs (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    -- Nothing before this instant is imported. Periods are counted from the start of its day.
    history_start timestamptz NOT NULL,
    -- The next sync reads the movements from this instant on.
    resume_at timestamptz NOT NULL,
    -- The department id of each mapped location id; null until the catalogue is imported.
    departments jsonb,
    -- The end of the last complete sync; null during the first one.
    synced_at timestamptz,
    started_at timestamptz NOT NULL DEFAULT now(),
    next_sync_at timestamptz NOT NULL DEFAULT now(),
    failure_count integer NOT NULL DEFAULT 0,
    error_code text,
    error_text text
);

-- The imported ledger postings, so that a sync writes only those that changed.
CREATE TABLE inventory_postings (
    facility_id uuid NOT NULL REFERENCES facilities,
    external_id text NOT NULL,
    occurred_at timestamptz NOT NULL,
    is_snapshot boolean NOT NULL,
    checksum bytea NOT NULL,
    PRIMARY KEY (facility_id, external_id)
);
CREATE INDEX inventory_postings_period ON inventory_postings (facility_id, occurred_at);

-- One row per Post of a document, with its Cancel. documents.external_id names the latest.
CREATE TABLE inventory_documents (
    number text PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    -- The document's time in the system; null until the first attempt.
    occurred_at timestamptz,
    -- The system's id of the draft, for the types that are created before they are posted.
    draft_id text NOT NULL DEFAULT '',
    -- The document is known to have movements while it is posted, so their absence proves a cancellation.
    has_movements boolean NOT NULL DEFAULT false,
    -- documents.version after the last outcome.
    settled_version integer,

    -- The Post or Cancel in progress. next_attempt_at is null without one, and while a manager must confirm.
    requested_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    next_attempt_at timestamptz DEFAULT now(),
    -- Requests that may have been applied, and lookups since the last one that found nothing.
    send_count integer NOT NULL DEFAULT 0,
    miss_count integer NOT NULL DEFAULT 0,
    last_error text NOT NULL DEFAULT ''
);
CREATE INDEX inventory_documents_document ON inventory_documents (document_id);
CREATE INDEX inventory_documents_period ON inventory_documents (facility_id, occurred_at);
CREATE INDEX inventory_documents_due ON inventory_documents (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
