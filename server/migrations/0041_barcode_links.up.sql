CREATE TABLE barcode_links (
    facility_id uuid NOT NULL REFERENCES facilities,
    -- A GTIN-14. A weight barcode has zeros in place of its weight.
    barcode text NOT NULL,
    item_id uuid NOT NULL REFERENCES items,
    pack_qty numeric NOT NULL CHECK (pack_qty > 0),
    created_by uuid REFERENCES employees,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (facility_id, barcode)
);

-- Applied writes, so that a replay cannot restore a link that was replaced or deleted since.
CREATE TABLE barcode_link_operations (
    facility_id uuid NOT NULL REFERENCES facilities,
    operation_id uuid NOT NULL,
    PRIMARY KEY (facility_id, operation_id)
);
