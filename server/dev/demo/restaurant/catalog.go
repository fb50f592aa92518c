package restaurant

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/recipe"
)

func (r *Restaurant) createSuppliers(ctx context.Context, tx pgx.Tx) (err error) {
	if r.supplierRows, err = readTable("suppliers.csv"); err != nil {
		return err
	}
	for _, row := range r.supplierRows {
		input := api.SupplierInput{Name: row[r.Language], TaxID: row["tax_id"]}
		if r.Suppliers[row["key"]], err = catalog.CreateSupplier(ctx, tx, r.Manager.FacilityID, input); err != nil {
			return fmt.Errorf("create supplier %s: %w", row["key"], err)
		}
	}
	return nil
}

func (r *Restaurant) createItems(ctx context.Context, tx pgx.Tx) error {
	rows, err := readTable("items.csv")
	if err != nil {
		return err
	}
	for _, row := range rows {
		if r.Items[row["key"]], err = catalog.CreateItem(ctx, tx, r.Manager.FacilityID, r.buildItemInput(row)); err != nil {
			return fmt.Errorf("create item %s: %w", row["key"], err)
		}
		if row["supplier"] != "" {
			r.itemRows = append(r.itemRows, row)
		}
	}
	r.menuRows, err = readTable("menu.csv")
	return err
}

func (r *Restaurant) buildItemInput(row row) api.ItemInput {
	input := api.ItemInput{
		Name:       row[r.Language],
		Unit:       api.Unit(row["unit"]),
		Category:   row["category_"+r.Language],
		UnitWeight: row.findDecimal("unit_weight"),
		Marked:     row["supplier"] == "spring" || row["supplier"] == "northern" && row["key"] != "eggs",
		Nutrition: &api.Nutrition{
			Kcal: row.findDecimal("kcal"), Protein: row.findDecimal("protein"), Fat: row.findDecimal("fat"), Carbs: row.findDecimal("carbs"),
		},
	}
	if factor := row.findDecimal("pack_factor"); factor != nil {
		input.Packs = []api.Pack{{Name: row["pack_"+r.Language], Factor: *factor}}
	}
	return input
}

func (r *Restaurant) createRecipes(ctx context.Context, tx pgx.Tx) error {
	rows, err := readTable("recipes.csv")
	if err != nil {
		return err
	}
	inputs := map[string]api.RecipeInput{}
	for _, row := range rows {
		line := api.RecipeLineInput{ItemID: r.Items[row["item"]].ID, GrossQty: row.getDecimal("gross_qty"), NetQty: row.getDecimal("net_qty")}
		inputs[row["dish"]] = api.RecipeInput{
			DishItemID: r.Items[row["dish"]].ID,
			OutputQty:  row.getDecimal("output_qty"),
			Lines:      append(inputs[row["dish"]].Lines, line),
		}
	}
	for dish, input := range inputs {
		if err := recipe.Save(ctx, tx, r.Manager, uuid.NewSHA1(r.Manager.FacilityID, []byte(dish)), input); err != nil {
			return fmt.Errorf("save card of %s: %w", dish, err)
		}
	}
	r.book, err = recipe.LoadBook(ctx, tx, r.Manager.FacilityID)
	return err
}

// saveMinimumStock stores the minimums that planHistory derived from each item's use.
func (r *Restaurant) saveMinimumStock(ctx context.Context, tx pgx.Tx) error {
	for _, row := range r.itemRows {
		item, input := r.Items[row["key"]], r.buildItemInput(row)
		input.MinStock = item.MinStock
		if _, err := catalog.UpdateItem(ctx, tx, r.Manager.FacilityID, item.ID, input); err != nil {
			return fmt.Errorf("set minimum stock of %s: %w", row["key"], err)
		}
	}
	return nil
}
