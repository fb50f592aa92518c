CREATE TABLE connections (
    facility_id uuid NOT NULL REFERENCES facilities,
    kind text NOT NULL CHECK (kind IN ('iiko', 'edi', 'marking', 'tax_service')),
    url text NOT NULL,
    settings jsonb NOT NULL,
    -- A JSON object, encrypted with AES-256-GCM.
    secrets bytea NOT NULL,
    last_error text,
    last_used_at timestamptz,
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (facility_id, kind)
);
