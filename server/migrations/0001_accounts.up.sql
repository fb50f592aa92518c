CREATE TABLE facilities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    plan text NOT NULL CHECK (plan IN ('basic', 'ai')),
    timezone text NOT NULL,
    reclaims_vat boolean NOT NULL DEFAULT false,
    lock_date date,
    -- Trading hours in the facility's time zone. closes_at <= opens_at means the next day.
    opens_at time NOT NULL DEFAULT '10:00',
    closes_at time NOT NULL DEFAULT '23:00',
    -- The WeightBarcodeLayout schema of the API.
    weight_barcode_layout jsonb NOT NULL DEFAULT
        '{"prefixes": ["20", "21", "22", "23", "24", "25", "26", "27", "28", "29"], "item_digits": 5, "weight_decimals": 3}',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE locations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities,
    name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (facility_id, id)
);

CREATE TABLE stores (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    location_id uuid NOT NULL,
    name text NOT NULL,
    external_id text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (facility_id, id),
    UNIQUE (facility_id, external_id),
    FOREIGN KEY (facility_id, location_id) REFERENCES locations (facility_id, id)
);
CREATE UNIQUE INDEX stores_name_key ON stores (location_id, lower(name));

CREATE TABLE employees (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities,
    name text NOT NULL,
    -- The sign-in identity, in lower case.
    email text NOT NULL UNIQUE,
    -- NULL until the employee sets a password.
    password_hash text,
    role text NOT NULL CHECK (role IN ('manager', 'merchandiser', 'accountant')),
    sections text[] NOT NULL,
    is_admin boolean NOT NULL DEFAULT false,
    is_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (facility_id, id)
);

-- One row binds one installation of the app, for one employee, to a location.
CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    location_id uuid NOT NULL,
    -- The device_id that the app sends at sign-in.
    installation_id text NOT NULL,
    name text NOT NULL DEFAULT '',
    bound_at timestamptz NOT NULL DEFAULT now(),
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz,
    FOREIGN KEY (facility_id, employee_id) REFERENCES employees (facility_id, id),
    FOREIGN KEY (facility_id, location_id) REFERENCES locations (facility_id, id)
);
CREATE UNIQUE INDEX devices_installation_key ON devices (employee_id, installation_id)
    WHERE revoked_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    installation_id text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz,
    FOREIGN KEY (facility_id, employee_id) REFERENCES employees (facility_id, id)
);
CREATE INDEX sessions_employee_index ON sessions (employee_id);

CREATE TABLE access_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    location_id uuid NOT NULL,
    code_hash bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    used_at timestamptz,
    FOREIGN KEY (facility_id, employee_id) REFERENCES employees (facility_id, id),
    FOREIGN KEY (facility_id, location_id) REFERENCES locations (facility_id, id)
);
CREATE INDEX access_codes_employee_index ON access_codes (employee_id);

-- Failed sign-ins and access codes, shared by all replicas. A row resets at expires_at.
CREATE TABLE attempt_counters (
    key text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- No foreign keys: an entry outlives its entity, and an insert locks no other row.
CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    facility_id uuid NOT NULL,
    -- NULL for an action of the system or the operator.
    employee_id uuid,
    action text NOT NULL,
    entity_id uuid NOT NULL,
    details jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_log_entity_index ON audit_log (entity_id, id);
CREATE INDEX audit_log_facility_index ON audit_log (facility_id, id);

CREATE FUNCTION refuse_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_log is append-only';
END;
$$;
CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
    EXECUTE FUNCTION refuse_audit_log_change();
