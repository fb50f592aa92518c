-- Each filter of the document list reads its page from an index, however long the history is.
CREATE INDEX documents_type_order ON documents (location_id, type, occurred_at DESC, id DESC);
CREATE INDEX documents_supplier_order ON documents (supplier_id, occurred_at DESC, id DESC) WHERE supplier_id IS NOT NULL;
CREATE INDEX document_lines_item ON document_lines (item_id);

-- Setting the lock date looks for these.
CREATE INDEX documents_unconfirmed ON documents (facility_id) WHERE posting_status IN ('pending', 'unknown');
