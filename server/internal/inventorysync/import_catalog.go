package inventorysync

import (
	"context"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/amount"
	"zapas/internal/barcode"
	"zapas/internal/catalog"
	"zapas/internal/connector/inventory"
	"zapas/internal/recipe"
	"zapas/internal/vocabulary"
)

const gtinLength = 14

var gtinPattern = regexp.MustCompile(`^(\d{8}|\d{12,14})$`)

// importCatalog imports stores, suppliers, items, barcodes and recipe cards in one transaction.
func (s *session) importCatalog(ctx context.Context) error {
	structure, err := s.system.ReadStructure(ctx)
	if err != nil {
		return err
	}
	locationIDs, err := s.mapDepartments(ctx, structure.Departments)
	if err != nil {
		return err
	}
	external, err := s.system.ReadCatalog(ctx)
	if err != nil {
		return err
	}

	facilityID := s.principal.FacilityID
	s.cachedLinks = nil
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		for _, store := range structure.Stores {
			if locationID, isMapped := locationIDs[store.DepartmentID]; isMapped {
				if err := account.ImportStore(ctx, tx, facilityID, locationID, store.ID, store.Name); err != nil {
					return err
				}
			}
		}
		if err := catalog.ImportSuppliers(ctx, tx, facilityID, convertSuppliers(external.Suppliers)); err != nil {
			return err
		}
		if err := catalog.ImportItems(ctx, tx, facilityID, convertProducts(external.Products)); err != nil {
			return err
		}
		// The links do not have this run's departments yet, so they have none on the first import.
		links, err := loadLinks(ctx, tx, facilityID)
		if err != nil {
			return err
		}
		if err := barcode.ImportLinks(ctx, tx, facilityID, convertBarcodes(external.Products, links)); err != nil {
			return err
		}
		cards := convertRecipes(external.Recipes, links, slices.Min(slices.Collect(maps.Keys(locationIDs))))
		if err := recipe.Import(ctx, tx, facilityID, cards, len(links.departments.byID) == 0); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE inventory_syncs SET departments = (SELECT jsonb_object_agg(value, key) FROM json_each_text($2)) WHERE facility_id = $1`,
			facilityID, locationIDs)
		return err
	})
}

// mapDepartments returns the location id of each mapped department id. One location and one
// department need no setting.
func (s *session) mapDepartments(ctx context.Context, departments []inventory.Record) (map[string]uuid.UUID, error) {
	mappings, err := listMappings(ctx, s.pool, s.principal.FacilityID)
	if err != nil {
		return nil, err
	}
	mapped := map[string]uuid.UUID{}
	for _, mapping := range mappings {
		for _, department := range departments {
			if mapping.DepartmentID != nil && *mapping.DepartmentID == department.ID || len(mappings) == 1 && len(departments) == 1 {
				mapped[department.ID] = mapping.LocationID
			}
		}
	}
	if len(mapped) == 0 {
		return nil, errNotMapped
	}
	return mapped, nil
}

func convertSuppliers(records []inventory.Record) []api.Supplier {
	suppliers := make([]api.Supplier, len(records))
	for index, record := range records {
		suppliers[index] = api.Supplier{ExternalID: &record.ID, Name: record.Name, TaxID: record.TaxID, IsArchived: record.IsDeleted}
	}
	return suppliers
}

// convertProducts counts a unit that is no weight or volume, such as a portion or a bottle, in pieces.
func convertProducts(products []inventory.Product) []catalog.ExternalItem {
	items := make([]catalog.ExternalItem, len(products))
	for index, product := range products {
		measure, isKnown := vocabulary.FindMeasure(product.UnitName)
		if !isKnown {
			measure = vocabulary.Measure{Unit: api.UnitPcs, Factor: decimal.NewFromInt(1)}
		}
		item := catalog.ExternalItem{
			ExternalID: product.ID, Name: product.Name, Unit: measure.Unit, UnitFactor: measure.Factor, IsDeleted: product.IsDeleted,
		}
		for _, pack := range product.Packs {
			item.Packs = append(item.Packs, api.Pack{Name: pack.Name, Factor: pack.Qty.Mul(measure.Factor)})
		}
		items[index] = item
	}
	return items
}

// convertBarcodes leaves out the codes that the app's scanner cannot produce.
func convertBarcodes(products []inventory.Product, links *links) (converted []api.BarcodeLink) {
	for _, product := range products {
		item := links.items.byExternalID[product.ID]
		for _, external := range product.Barcodes {
			if code := strings.TrimSpace(external.Code); gtinPattern.MatchString(code) && !product.IsDeleted {
				converted = append(converted, api.BarcodeLink{
					Barcode: strings.Repeat("0", gtinLength-len(code)) + code,
					ItemID:  item.ID, PackQty: amount.RoundQty(external.Qty.Mul(item.UnitFactor)),
				})
			}
		}
	}
	return converted
}

// convertRecipes keeps the lines that apply in departmentID, because a card serves the whole facility.
func convertRecipes(recipes []inventory.Recipe, links *links, departmentID string) (cards []recipe.Card) {
	for _, external := range recipes {
		dish, isLinked := links.items.byExternalID[external.ProductID]
		if !isLinked {
			continue
		}
		card := recipe.Card{
			ExternalID: &external.ID, DishItemID: dish.ID, OutputQty: dish.importQty(external.OutputQty), Instructions: external.Instructions,
		}
		for _, line := range external.Lines {
			item, isLinked := links.items.byExternalID[line.ProductID]
			if isLinked && (line.AppliesTo == nil || line.AppliesTo(departmentID)) {
				card.Lines = append(card.Lines, api.RecipeLineInput{
					ItemID: item.ID, GrossQty: line.GrossQty.Mul(item.UnitFactor), NetQty: line.NetQty.Mul(item.UnitFactor),
				})
			}
		}
		cards = append(cards, card)
	}
	return cards
}
