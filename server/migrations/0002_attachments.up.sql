CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    -- NULL for a file of the whole facility.
    location_id uuid REFERENCES locations,
    -- NULL for a file that the system fetched.
    employee_id uuid REFERENCES employees,
    section text NOT NULL,
    file_name text NOT NULL,
    content_type text NOT NULL,
    size integer NOT NULL,
    sha256 bytea NOT NULL,
    -- The row precedes the object, so that every stored object can be found and removed.
    is_stored boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
