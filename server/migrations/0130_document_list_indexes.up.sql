-- A line repeats its document's occurred_at, so that an index yields the latest documents of an item.
DROP INDEX document_lines_item;
ALTER TABLE document_lines ADD COLUMN occurred_at timestamptz;
UPDATE document_lines l SET occurred_at = d.occurred_at FROM documents d WHERE d.id = l.document_id;
ALTER TABLE document_lines ALTER COLUMN occurred_at SET NOT NULL;
CREATE INDEX document_lines_item_order ON document_lines (item_id, occurred_at, document_id);

CREATE FUNCTION copy_time_from_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.occurred_at := (SELECT occurred_at FROM documents WHERE id = NEW.document_id);
    RETURN NEW;
END;
$$;
CREATE TRIGGER document_lines_default_time BEFORE INSERT ON document_lines
    FOR EACH ROW WHEN (NEW.occurred_at IS NULL) EXECUTE FUNCTION copy_time_from_document();

CREATE FUNCTION copy_time_to_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE document_lines SET occurred_at = NEW.occurred_at WHERE document_id = NEW.id;
    RETURN NULL;
END;
$$;
CREATE TRIGGER documents_time_change AFTER UPDATE OF occurred_at ON documents
    FOR EACH ROW WHEN (NEW.occurred_at <> OLD.occurred_at) EXECUTE FUNCTION copy_time_to_lines();

-- What a search is compared with: the number's key in upper case, then the number and the comment
-- as catalog.GetNameKey folds them.
ALTER TABLE documents ADD COLUMN search_text text NOT NULL
    GENERATED ALWAYS AS (coalesce(number_key, upper(number)) || E'\n' || replace(lower(number || ' ' || comment), 'ё', 'е')) STORED;

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;
-- Every search reads the whole pending list, so it has the least size, in kB.
CREATE INDEX documents_search ON documents USING gin (location_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);

-- A common value of these filters fills a page from documents_order. These indexes serve a rare one.
DROP INDEX documents_drafts;
CREATE INDEX documents_unposted ON documents (location_id, state, occurred_at DESC, id DESC) WHERE state <> 'posted';
CREATE INDEX documents_section ON documents (location_id, section) WHERE section <> 'warehouse_documents';
CREATE INDEX documents_store_from ON documents (store_from_id) WHERE store_from_id IS NOT NULL;
CREATE INDEX documents_store_to ON documents (store_to_id) WHERE store_to_id IS NOT NULL;

ANALYZE documents, document_lines;
