// Package restaurant fills a demo facility with a catalogue, recipe cards and 120 days of
// documents, through the production domain code. The same day always gets the same figures.
package restaurant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/posting"
	"zapas/internal/recipe"
)

// HistoryDayCount is the number of days of history. The last one is yesterday.
const HistoryDayCount = 120

// Options describes the facility to fill.
type Options struct {
	// Manager writes the catalogue and the internal documents, Receiver the receipts.
	Manager, Receiver auth.Principal
	// Language is "en" or "ru".
	Language                      string
	KitchenID, BarID, WarehouseID uuid.UUID
}

// Restaurant is the seeded data. Maps use the key column of the CSV tables.
type Restaurant struct {
	Options
	Items     map[string]api.Item
	Suppliers map[string]api.Supplier
	// Days holds the history, oldest first, followed by planned days that are not saved.
	Days []Day

	book recipe.Book
	// itemRows are the purchased items of items.csv.
	itemRows, supplierRows, menuRows []row
}

// Day is one trading day.
type Day struct {
	// Date is midnight in the facility's time zone.
	Date      time.Time
	Sales     []Sale
	Documents []api.DocumentInput
}

// Sale is a day's total of one dish or drink. The day's consumptions with reason sales match the totals.
type Sale struct {
	ItemID, StoreID uuid.UUID
	Qty, Revenue    decimal.Decimal
}

// SeedCatalog creates the items, suppliers and recipe cards that are absent, and plans the history.
func SeedCatalog(ctx context.Context, pool *pgxpool.Pool, options Options) (*Restaurant, error) {
	r := &Restaurant{Options: options, Items: map[string]api.Item{}, Suppliers: map[string]api.Supplier{}}
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		for _, create := range []func(context.Context, pgx.Tx) error{r.createSuppliers, r.createItems, r.createRecipes} {
			if err := create(ctx, tx); err != nil {
				return err
			}
		}
		r.planHistory()
		return r.saveMinimumStock(ctx, tx)
	})
	if err != nil {
		return nil, fmt.Errorf("seed catalogue: %w", err)
	}
	return r, nil
}

// SeedHistory posts the documents of the past days and leaves a few drafts dated today.
func (r *Restaurant) SeedHistory(ctx context.Context, pool *pgxpool.Pool) error {
	for _, day := range r.Days[:HistoryDayCount] {
		if err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return r.postDay(ctx, tx, day) }); err != nil {
			return fmt.Errorf("seed %s: %w", day.Date.Format(time.DateOnly), err)
		}
	}
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return r.createDrafts(ctx, tx) })
}

func (r *Restaurant) postDay(ctx context.Context, tx pgx.Tx, day Day) error {
	if _, err := tx.Exec(ctx, `SET LOCAL synchronous_commit = off`); err != nil {
		return err
	}
	for _, input := range day.Documents {
		author := r.Manager
		if document.IsPurchase(input.Type) {
			author = r.Receiver
		}
		draft, err := document.Save(ctx, tx, author, uuid.New(), input)
		if err != nil {
			return fmt.Errorf("save %s: %w", input.Type, err)
		}
		if _, err := posting.Post(ctx, tx, author, draft.ID, api.PostingRequest{}); err != nil {
			return fmt.Errorf("post %s %s: %w", draft.Type, draft.Number, err)
		}
	}
	return nil
}

func (r *Restaurant) getStoreID(key string) uuid.UUID {
	return map[string]uuid.UUID{"kitchen": r.KitchenID, "bar": r.BarID, "warehouse": r.WarehouseID}[key]
}

func (r *Restaurant) translate(english, russian string) string {
	if r.Language == "ru" {
		return russian
	}
	return english
}
