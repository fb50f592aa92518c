-- The cause of last_error, as the JobError schema of the API. It is null for an error that has no code.
ALTER TABLE connections ADD COLUMN last_failure jsonb;
