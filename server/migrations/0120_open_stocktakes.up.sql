-- Posting a document looks for the open counts of its stores, however many counts they have had.
CREATE INDEX documents_open_stocktakes ON documents (store_to_id) WHERE type = 'stocktake' AND state = 'draft';
