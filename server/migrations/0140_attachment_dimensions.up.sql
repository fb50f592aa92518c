-- Measured at the upload of a file for recognition, so that a scan past a limit fails without
-- waiting for a worker. Both are 0 if unknown.
ALTER TABLE attachments
    ADD page_count integer NOT NULL DEFAULT 0,
    ADD max_pixel_count bigint NOT NULL DEFAULT 0;
