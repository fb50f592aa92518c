-- An employee has at most one code from each source, so that a stranger's request for a reset mail
-- cannot replace the administrator's invitation.
CREATE TABLE password_codes (
    facility_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    source text NOT NULL CHECK (source IN ('administrator', 'request')),
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (employee_id, source),
    FOREIGN KEY (facility_id, employee_id) REFERENCES employees (facility_id, id)
);

-- Reset mails that wait for a worker. The email may be nobody's, so a row has no facility.
CREATE TABLE password_reset_requests (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    language text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Jobs whose last run failed. The sweep skips a job until retry_at.
CREATE TABLE job_failures (
    job_name text NOT NULL,
    id uuid NOT NULL,
    failure_count integer NOT NULL,
    retry_at timestamptz NOT NULL,
    PRIMARY KEY (job_name, id)
);
