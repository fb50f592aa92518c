-- Files that wait for, or went through, recognition: a photo bill, or a file of cash receipts.
CREATE TABLE scans (
    -- A photo bill shares its id with its document, and a file of receipts with its attachment.
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    section text NOT NULL CHECK (section IN ('photo_bill', 'cash_receipts')),
    attachment_ids uuid[] NOT NULL,
    status text NOT NULL DEFAULT 'queued',
    error jsonb,
    result jsonb,
    done_page_count integer NOT NULL DEFAULT 0,
    page_count integer NOT NULL DEFAULT 0,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The row stays, so that a replayed request cannot restore it.
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX scans_order ON scans (location_id, section, created_at DESC, id DESC) WHERE NOT is_removed;
CREATE INDEX scans_pending ON scans (facility_id) WHERE status IN ('queued', 'running') AND NOT is_removed;

CREATE TABLE photo_bill_crops (
    facility_id uuid NOT NULL REFERENCES facilities,
    scan_id uuid NOT NULL REFERENCES scans,
    line_id uuid NOT NULL,
    jpeg bytea NOT NULL,
    PRIMARY KEY (scan_id, line_id)
);

CREATE TABLE cash_receipts (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    fiscal_key text NOT NULL,
    -- The QR text in its canonical form.
    payload text NOT NULL,
    number text NOT NULL,
    sum numeric NOT NULL,
    issued_at timestamptz NOT NULL,
    is_purchase boolean NOT NULL,
    attachment_id uuid REFERENCES attachments,
    status text NOT NULL,
    error jsonb,
    -- Asking the tax service again is useless or prohibited.
    is_final boolean NOT NULL DEFAULT false,
    attempt_count integer NOT NULL DEFAULT 0,
    -- NULL unless a request to the tax service is scheduled.
    fetch_at timestamptz,
    seller_name text NOT NULL DEFAULT '',
    seller_tax_id text NOT NULL DEFAULT '',
    lines jsonb NOT NULL DEFAULT '[]',
    -- Deleting the draft returns the receipt to the list.
    document_id uuid REFERENCES documents ON DELETE SET NULL,
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE UNIQUE INDEX cash_receipts_original ON cash_receipts (facility_id, fiscal_key)
    WHERE status <> 'duplicate' AND NOT is_removed;
CREATE INDEX cash_receipts_removed ON cash_receipts (facility_id, fiscal_key) WHERE is_removed;
CREATE INDEX cash_receipts_order ON cash_receipts (location_id, created_at DESC, id DESC) WHERE NOT is_removed;
CREATE INDEX cash_receipts_due ON cash_receipts (facility_id, fetch_at) WHERE fetch_at IS NOT NULL;
CREATE INDEX cash_receipts_document ON cash_receipts (document_id) WHERE document_id IS NOT NULL;
