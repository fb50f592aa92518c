CREATE TABLE items (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    name text NOT NULL,
    -- name without differences of case, spacing and ё/е; computed by package catalog.
    name_key text NOT NULL,
    unit text NOT NULL CHECK (unit IN ('kg', 'l', 'pcs')),
    category text NOT NULL DEFAULT '',
    packs jsonb NOT NULL DEFAULT '[]',
    nutrition jsonb NOT NULL DEFAULT '{}',
    unit_weight numeric,
    min_stock numeric,
    marked boolean NOT NULL DEFAULT false,
    is_archived boolean NOT NULL DEFAULT false,
    external_id text
);
-- An inventory control system may hold several items of one name.
CREATE UNIQUE INDEX items_name_key ON items (facility_id, name_key, unit) WHERE external_id IS NULL;
CREATE UNIQUE INDEX items_external_id ON items (facility_id, external_id) WHERE external_id IS NOT NULL;
CREATE INDEX items_order ON items (facility_id, name_key, id);

CREATE TABLE suppliers (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    name text NOT NULL,
    name_key text NOT NULL,
    tax_id text NOT NULL DEFAULT '',
    is_archived boolean NOT NULL DEFAULT false,
    external_id text
);
CREATE UNIQUE INDEX suppliers_tax_id ON suppliers (facility_id, tax_id) WHERE tax_id <> '' AND external_id IS NULL;
CREATE UNIQUE INDEX suppliers_external_id ON suppliers (facility_id, external_id) WHERE external_id IS NOT NULL;
CREATE INDEX suppliers_order ON suppliers (facility_id, name_key, id);

-- The id that a phone chose for an item or supplier that already existed as target_id.
CREATE TABLE catalog_aliases (
    facility_id uuid NOT NULL REFERENCES facilities,
    id uuid NOT NULL,
    target_id uuid NOT NULL,
    PRIMARY KEY (facility_id, id)
);

-- Remembered mappings of suppliers' lines. key is "article:…", "text:…" or "gtin:…"; supplier_id
-- is the nil UUID for a GTIN and for documents without a supplier.
CREATE TABLE item_mappings (
    facility_id uuid NOT NULL REFERENCES facilities,
    supplier_id uuid NOT NULL,
    key text NOT NULL,
    item_id uuid NOT NULL REFERENCES items,
    -- A line that arrives in printed_unit becomes unit with factor. factor is null for a standard conversion.
    printed_unit text NOT NULL,
    unit text NOT NULL,
    factor numeric,
    PRIMARY KEY (facility_id, supplier_id, key)
);
