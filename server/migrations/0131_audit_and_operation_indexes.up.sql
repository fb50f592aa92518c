-- The filters of the audit log.
CREATE INDEX audit_log_employee ON audit_log (employee_id, id) WHERE employee_id IS NOT NULL;
CREATE INDEX audit_log_administration ON audit_log (facility_id, id)
    WHERE split_part(action, '.', 1) IN ('access_code', 'connection', 'device', 'employee', 'facility', 'location', 'store');

-- Each facility's nightly deletion would otherwise read the results of all facilities.
CREATE INDEX document_operations_age ON document_operations (facility_id, created_at);
