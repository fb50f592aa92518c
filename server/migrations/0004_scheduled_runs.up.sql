-- The last successful run of each periodic job for each facility.
CREATE TABLE scheduled_runs (
    facility_id uuid NOT NULL REFERENCES facilities,
    job_name text NOT NULL,
    finished_at timestamptz NOT NULL,
    PRIMARY KEY (facility_id, job_name)
);
