-- A checksum of the quantities that differed from the system's at the end of the lock date, as of the
-- last search of the locked days.
ALTER TABLE inventory_syncs ADD COLUMN locked_differences_checksum bytea;
