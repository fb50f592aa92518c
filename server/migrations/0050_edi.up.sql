-- The position of a facility in its operator's event feed.
CREATE TABLE edi_feeds (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    -- cursor is valid for this box only.
    box_id text NOT NULL DEFAULT '',
    cursor text NOT NULL DEFAULT '',
    sync_error text
);

CREATE TABLE edi_documents (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    -- The EdiContent schema of the API, without marking codes. The next columns repeat parts of it.
    content jsonb NOT NULL,
    -- SHA-256 of the parsed values, which a re-saved copy of the file shares.
    fingerprint bytea NOT NULL,
    kind text NOT NULL,
    form text NOT NULL,
    file_id text NOT NULL,
    number text NOT NULL,
    number_key text NOT NULL,
    date date NOT NULL,
    revision_number integer NOT NULL,
    supplier_name text NOT NULL,
    supplier_tax_id text NOT NULL,
    currency_code text NOT NULL,
    total numeric,
    vat numeric,
    line_count integer NOT NULL,
    -- Why a file from the operator could not be read; its other values are then the operator's.
    read_error text,
    attachment_id uuid NOT NULL REFERENCES attachments,
    -- The operator's key; null for an imported file.
    message_id text,
    entity_id text,
    signature text NOT NULL,
    signature_error text,
    has_discrepancies boolean NOT NULL DEFAULT false,
    is_revoked boolean NOT NULL DEFAULT false,
    receipt_id uuid REFERENCES documents ON DELETE SET NULL,
    has_marked boolean NOT NULL,
    code_count integer NOT NULL DEFAULT 0,
    withdrawn_count integer NOT NULL DEFAULT 0,
    early_withdrawn_count integer NOT NULL DEFAULT 0,
    unknown_count integer NOT NULL DEFAULT 0,
    -- Set while a check of the marking codes is pending.
    check_due_at timestamptz,
    check_error text,
    checked_at timestamptz,
    received_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (facility_id, message_id, entity_id)
);
CREATE INDEX edi_documents_order ON edi_documents (facility_id, date DESC, received_at DESC, id DESC);
CREATE INDEX edi_documents_fingerprint ON edi_documents (facility_id, fingerprint);
CREATE INDEX edi_documents_identity ON edi_documents (facility_id, number_key, date);
CREATE INDEX edi_documents_receipt ON edi_documents (receipt_id) WHERE receipt_id IS NOT NULL;
CREATE INDEX edi_documents_unsigned ON edi_documents (facility_id) WHERE signature IN ('awaiting', 'error');
CREATE INDEX edi_documents_pending_checks ON edi_documents (check_due_at) WHERE check_due_at IS NOT NULL;

-- What a document says about the other kind. The target may not have arrived yet.
CREATE TABLE edi_references (
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES edi_documents,
    file_id text NOT NULL,
    number_key text NOT NULL,
    date date,
    issuer_tax_id text NOT NULL
);
CREATE INDEX edi_references_document ON edi_references (document_id);
CREATE INDEX edi_references_file ON edi_references (facility_id, file_id);
CREATE INDEX edi_references_number ON edi_references (facility_id, number_key);

-- Each link between a transfer document and a waybill is stored in both directions.
CREATE TABLE edi_links (
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES edi_documents,
    linked_id uuid NOT NULL REFERENCES edi_documents,
    PRIMARY KEY (document_id, linked_id)
);

CREATE TABLE edi_mark_codes (
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES edi_documents,
    position integer NOT NULL,
    line_index integer NOT NULL,
    kind text NOT NULL,
    code text NOT NULL,
    gtin text NOT NULL,
    -- The count of a volume-based entry.
    qty numeric,
    status text NOT NULL DEFAULT 'unknown',
    system_status text,
    withdraw_reason text,
    is_withdrawn_early boolean NOT NULL DEFAULT false,
    checked_at timestamptz,
    PRIMARY KEY (document_id, position)
);

-- A request to sign or reject. id is the operationId that the operator deduplicates by, and content
-- and signature are stored before the first attempt, so that every retry sends the same bytes.
CREATE TABLE edi_answers (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    document_id uuid NOT NULL REFERENCES edi_documents,
    action text NOT NULL CHECK (action IN ('sign', 'reject')),
    reason text NOT NULL,
    has_discrepancies boolean NOT NULL,
    requested_by uuid NOT NULL REFERENCES employees,
    requested_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- interrupted: the outcome is unknown, and a new request resumes this row.
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'interrupted', 'confirmed', 'failed')),
    content bytea,
    signature bytea,
    due_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX edi_answers_document ON edi_answers (document_id, requested_at);
CREATE UNIQUE INDEX edi_answers_active ON edi_answers (document_id) WHERE state IN ('pending', 'sent');
