-- Set nightly on a photo bill that is discarded or was posted, so that the list reads no history.
ALTER TABLE scans ADD is_closed boolean NOT NULL DEFAULT false;

CREATE INDEX scans_open_bills ON scans (facility_id, location_id, created_at DESC, id DESC)
    WHERE section = 'photo_bill' AND NOT is_closed;
CREATE INDEX scans_open_receipt_files ON scans (facility_id, location_id, created_at DESC, id DESC)
    WHERE section = 'cash_receipts' AND status <> 'done' AND NOT is_removed;
DROP INDEX scans_order;
