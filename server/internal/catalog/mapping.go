package catalog

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
)

const (
	gtinLength = 14
	// maxKeyLength, in characters, keeps a key within the size limit of an index entry.
	maxKeyLength = 500
)

// mapping is a row of item_mappings.
type mapping struct {
	SupplierID  uuid.UUID        `json:"supplier_id"`
	Key         string           `json:"key"`
	ItemID      uuid.UUID        `json:"item_id"`
	PrintedUnit string           `json:"printed_unit"`
	Unit        string           `json:"unit"`
	Factor      *decimal.Decimal `json:"factor"`
}

// MatchLines maps, in place, each line without an item: by a remembered mapping of the supplier's
// article or text, by its GTIN, or by an unambiguous name. Any other line gets SuggestedItemIds.
// supplierID may be nil.
func MatchLines(ctx context.Context, db database.Querier, facilityID uuid.UUID, supplierID *uuid.UUID, lines []api.DocumentLine) error {
	allItems, err := ListAllItems(ctx, db, facilityID)
	if err != nil {
		return err
	}
	items := Items{}
	for _, item := range allItems {
		items[item.ID] = item
	}
	mappings, err := loadMappings(ctx, db, facilityID, getValue(supplierID), lines)
	if err != nil {
		return err
	}

	var matcher *Matcher
	for index := range lines {
		line := &lines[index]
		if line.ItemID != nil {
			continue
		}
		if remembered, ok := findMapping(mappings, items, *line); ok {
			applyMapping(line, remembered, items[remembered.ItemID])
			continue
		}
		if matcher == nil {
			matcher = NewMatcher(allItems)
		}
		match := matcher.Match(line.RawText)
		line.SuggestedItemIds = nil
		if match.Item != nil {
			MapLine(line, *match.Item)
		}
		for _, item := range match.Suggestions {
			line.SuggestedItemIds = append(line.SuggestedItemIds, item.ID)
		}
	}
	return nil
}

// listKeys returns the keys under which line is remembered, the most specific first.
func listKeys(line api.DocumentLine) []string {
	var keys []string
	if article := strings.Trim(GetNameKey(line.Article), "-–—"); article != "" {
		keys = append(keys, "article:"+article)
	}
	if text := []rune(GetNameKey(line.RawText)); len(text) > 0 {
		keys = append(keys, "text:"+string(text[:min(len(text), maxKeyLength)]))
	}
	if line.Gtin != "" {
		keys = append(keys, "gtin:"+strings.Repeat("0", max(0, gtinLength-len(line.Gtin)))+line.Gtin)
	}
	return keys
}

func loadMappings(ctx context.Context, db database.Querier, facilityID, supplierID uuid.UUID, lines []api.DocumentLine) (map[string]mapping, error) {
	var keys []string
	for _, line := range lines {
		keys = append(keys, listKeys(line)...)
	}
	// A barcode link maps a GTIN that has no remembered mapping. One piece is its pack_qty, except
	// for a multipack of an item kept in pieces, where a piece is ambiguous and matches no printed unit.
	rows, _ := db.Query(ctx, `
		WITH remembered AS (
			SELECT supplier_id, key, item_id, printed_unit, unit, factor FROM item_mappings
			WHERE facility_id = $1 AND key = ANY ($3) AND supplier_id IN ($2, $4) AND (supplier_id = $2 OR key LIKE 'gtin:%'))
		SELECT * FROM remembered
		UNION ALL
		SELECT $4, 'gtin:' || l.barcode, l.item_id, CASE WHEN i.unit = 'pcs' THEN '-' ELSE $5 END, 'pcs',
			CASE WHEN i.unit <> 'pcs' OR l.pack_qty <> 1 THEN l.pack_qty END
		FROM barcode_links l JOIN items i ON i.id = l.item_id
		WHERE l.facility_id = $1 AND l.barcode IN (
			SELECT substr(key, 6) FROM unnest($3::text[]) key WHERE key LIKE 'gtin:%' EXCEPT SELECT substr(key, 6) FROM remembered)`,
		facilityID, supplierID, keys, uuid.Nil, getUnitKey(string(api.UnitPcs)))
	found, err := pgx.CollectRows(rows, pgx.RowToStructByName[mapping])
	if err != nil {
		return nil, fmt.Errorf("load mappings of supplier %s: %w", supplierID, err)
	}
	mappings := make(map[string]mapping, len(found))
	for _, remembered := range found {
		mappings[remembered.Key] = remembered
	}
	return mappings, nil
}

func findMapping(mappings map[string]mapping, items Items, line api.DocumentLine) (mapping, bool) {
	for _, key := range listKeys(line) {
		if remembered, ok := mappings[key]; ok && !items[remembered.ItemID].IsArchived {
			return remembered, true
		}
	}
	return mapping{}, false
}

// applyMapping uses the remembered pack only for the unit that it was learned from. In another
// unit, "1 pcs" could be the pack or one piece, so the item is suggested instead.
func applyMapping(line *api.DocumentLine, remembered mapping, item api.Item) {
	switch {
	case getUnitKey(line.Unit) == remembered.PrintedUnit:
		line.Unit, line.Factor = remembered.Unit, remembered.Factor
		MapLine(line, item)
	case remembered.Factor == nil || item.Unit != api.UnitPcs && line.Unit != "":
		MapLine(line, item)
	default:
		line.SuggestedItemIds = []uuid.UUID{item.ID}
	}
}

// QueueLearnMappings remembers, for the whole facility, the lines of draft whose item or pack
// differs from previous. items must hold the lines' items.
func QueueLearnMappings(batch *pgx.Batch, previous, draft api.Document, items Items) {
	previousLines := make(map[uuid.UUID]api.DocumentLine, len(previous.Lines))
	for _, line := range previous.Lines {
		previousLines[line.ID] = line
	}
	itemsByID := make(Items, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
	}
	isSameSupplier := getValue(previous.SupplierID) == getValue(draft.SupplierID)

	learned := map[string]mapping{}
	for _, line := range draft.Lines {
		printed, hasPrevious := previousLines[line.ID]
		if line.ItemID == nil || line.Factor == nil || hasPrevious && isSameSupplier && haveSameMapping(printed, line) {
			continue
		}
		if !hasPrevious {
			printed = line
		}
		for _, key := range listKeys(line) {
			learned[key] = buildMapping(key, getValue(draft.SupplierID), printed.Unit, line, itemsByID[*line.ItemID])
		}
	}
	if len(learned) == 0 {
		return
	}
	// A line that already had the remembered unit no longer shows the printed one, so that is kept.
	// The order of keys prevents deadlocks between documents.
	batch.Queue(`
		INSERT INTO item_mappings AS stored (facility_id, supplier_id, key, item_id, printed_unit, unit, factor)
		SELECT $1, supplier_id, key, item_id, printed_unit, unit, factor
		FROM json_populate_recordset(NULL::item_mappings, $2) ORDER BY key
		ON CONFLICT (facility_id, supplier_id, key) DO UPDATE
		SET item_id = excluded.item_id, unit = excluded.unit, factor = excluded.factor,
			printed_unit = CASE WHEN stored.unit = excluded.unit THEN stored.printed_unit ELSE excluded.printed_unit END`,
		draft.FacilityID, slices.Collect(maps.Values(learned)))
}

func buildMapping(key string, supplierID uuid.UUID, printedUnit string, line api.DocumentLine, item api.Item) mapping {
	result := mapping{SupplierID: supplierID, Key: key, ItemID: item.ID, PrintedUnit: getUnitKey(printedUnit), Unit: line.Unit}
	if strings.HasPrefix(key, "gtin:") {
		result.SupplierID = uuid.Nil
	}
	if standard := findStandardFactor(item, line.Unit); standard == nil || !standard.Equal(*line.Factor) {
		result.Factor = line.Factor
	}
	return result
}

func haveSameMapping(a, b api.DocumentLine) bool {
	return getValue(a.ItemID) == getValue(b.ItemID) && a.Unit == b.Unit && getValue(a.Factor).Equal(getValue(b.Factor))
}
