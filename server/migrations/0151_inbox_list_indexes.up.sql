DROP INDEX cash_receipts_order;
CREATE INDEX cash_receipts_unconfirmed ON cash_receipts (location_id) WHERE document_id IS NULL AND NOT is_removed;

DROP INDEX edi_documents_unsigned;
CREATE INDEX edi_documents_signature_order ON edi_documents (facility_id, signature, date DESC, received_at DESC, id DESC);
