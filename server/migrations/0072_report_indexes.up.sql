-- Yields the lines of each delivery together, so that purchase reports sum them without a sort.
CREATE INDEX movements_deliveries ON movements (facility_id, occurred_at, document_id, supplier_id)
    INCLUDE (store_id, item_id, qty, purchase_amount) WHERE kind = 'receipt';
