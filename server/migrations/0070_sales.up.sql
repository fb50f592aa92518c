-- A day's total of one dish, imported from the till or synced from the inventory control system.
CREATE TABLE sales (
    facility_id uuid NOT NULL REFERENCES facilities,
    location_id uuid NOT NULL REFERENCES locations,
    date date NOT NULL,
    store_id uuid REFERENCES stores,
    item_id uuid NOT NULL REFERENCES items,
    qty numeric NOT NULL,
    revenue numeric NOT NULL,
    cost numeric NOT NULL,
    -- The consumption that the sale is part of; null for a synced sale, which states its own cost.
    document_id uuid REFERENCES documents,
    -- The sale's part of that consumption, as an object of item ids and quantities.
    ingredients jsonb
);
CREATE INDEX sales_period ON sales (location_id, date) INCLUDE (facility_id, store_id, item_id, qty, revenue, cost, document_id);
CREATE INDEX sales_document ON sales (document_id) WHERE document_id IS NOT NULL;

-- Cancelling a day's consumption withdraws its sales.
CREATE VIEW posted_sales AS
    SELECT * FROM sales s
    WHERE NOT EXISTS (SELECT FROM documents d WHERE d.id = s.document_id AND d.state = 'cancelled');
CREATE INDEX documents_cancelled ON documents (id) WHERE state = 'cancelled';
