CREATE TABLE recipe_cards (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    dish_item_id uuid NOT NULL REFERENCES items,
    status text NOT NULL CHECK (status IN ('proposed', 'active')),
    version integer NOT NULL DEFAULT 1,
    output_qty numeric NOT NULL CHECK (output_qty > 0),
    instructions text NOT NULL DEFAULT '',
    external_id text,
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX recipe_cards_facility ON recipe_cards (facility_id);
CREATE UNIQUE INDEX recipe_cards_active ON recipe_cards (dish_item_id) WHERE status = 'active';

CREATE TABLE recipe_lines (
    facility_id uuid NOT NULL,
    recipe_id uuid NOT NULL REFERENCES recipe_cards ON DELETE CASCADE,
    position integer NOT NULL,
    item_id uuid NOT NULL REFERENCES items,
    gross_qty numeric NOT NULL,
    net_qty numeric NOT NULL,
    PRIMARY KEY (recipe_id, position)
);
