-- When the codes must be checked again after signing, however many checks run before then.
ALTER TABLE edi_documents ADD COLUMN recheck_at timestamptz;
