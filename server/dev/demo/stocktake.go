package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/demo/restaurant"
	"zapas/internal/auth"
	"zapas/internal/barcode"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/stocktake"
)

func init() {
	registerStep(step{name: "stocktake", order: 30, run: func(ctx context.Context, environment Environment, facility Facility) error {
		if facility.HasInventoryConnection {
			return nil
		}
		seeded, err := ensureRestaurant(ctx, environment, facility)
		if err != nil {
			return err
		}
		if err := seedBarcodeLinks(ctx, environment.Pool, seeded); err != nil {
			return err
		}
		if err := seedPostedCount(ctx, environment.Pool, seeded); err != nil {
			return err
		}
		return seedOpenCount(ctx, environment.Pool, seeded)
	}})
}

func seedBarcodeLinks(ctx context.Context, db database.Querier, r *restaurant.Restaurant) error {
	for _, link := range []struct{ barcode, itemKey, packQty string }{
		{"04600000001012", "kefir", "0.9"},
		{"04600000001029", "cream20", "0.95"},
		{"04600000001036", "butter", "0.5"},
		{"04600000001043", "cola", "1"},
		{"14600000001040", "cola", "24"},
		{"02200318000008", "parmesan", "1"},
	} {
		input := api.BarcodeLinkInput{ItemID: r.Items[link.itemKey].ID, PackQty: decimal.RequireFromString(link.packQty)}
		if err := barcode.SaveLink(ctx, db, r.Receiver, link.barcode, input); err != nil {
			return err
		}
	}
	return nil
}

// seedPostedCount counts the whole bar nine days ago, with a few bottles of difference.
func seedPostedCount(ctx context.Context, db database.Querier, r *restaurant.Restaurant) error {
	differences := map[uuid.UUID]int64{r.Items["cola"].ID: -3, r.Items["water"].ID: -1, r.Items["tonic"].ID: 2}
	count, err := startDemoCount(ctx, db, r.Receiver, r.BarID, 9)
	if err != nil || len(count.balances) == 0 {
		return err
	}
	for _, balance := range count.balances {
		qty := decimal.Max(balance.Qty.Add(decimal.NewFromInt(differences[balance.ItemID])), decimal.Zero)
		if err := count.addEntry(ctx, db, r.Receiver, balance.ItemID, qty); err != nil {
			return err
		}
	}
	_, err = posting.Post(ctx, db, r.Manager, count.id, api.PostingRequest{})
	return err
}

// seedOpenCount leaves last night's count of the kitchen's dry goods unfinished. Entries dated
// today would make every Post of these items ask whether it came before the count.
func seedOpenCount(ctx context.Context, db database.Querier, r *restaurant.Restaurant) error {
	isDryGood := map[uuid.UUID]bool{}
	for _, item := range r.Items {
		isDryGood[item.ID] = item.Category == r.Items["olives"].Category || item.Category == r.Items["olive_oil"].Category
	}
	count, err := startDemoCount(ctx, db, r.Receiver, r.KitchenID, 1)
	if err != nil {
		return err
	}
	for _, balance := range count.balances {
		if !isDryGood[balance.ItemID] || !balance.Qty.IsPositive() {
			continue
		}
		// The scales show tenths. Two people find larger stocks on different shelves.
		qty := balance.Qty.Round(1)
		if firstShelfQty := decimal.NewFromInt(2); qty.GreaterThan(firstShelfQty) {
			if err := count.addEntry(ctx, db, r.Manager, balance.ItemID, firstShelfQty); err != nil {
				return err
			}
			qty = qty.Sub(firstShelfQty)
		}
		if err := count.addEntry(ctx, db, r.Receiver, balance.ItemID, qty); err != nil {
			return err
		}
	}
	return nil
}

// demoCount is a count that began after closing time, with the book balances of that moment.
type demoCount struct {
	id        uuid.UUID
	countedAt time.Time
	balances  []api.StockBalance
}

func startDemoCount(ctx context.Context, db database.Querier, employee auth.Principal, storeID uuid.UUID, daysAgo int) (*demoCount, error) {
	year, month, day := time.Now().In(employee.TimeZone).AddDate(0, 0, -daysAgo).Date()
	startedAt := time.Date(year, month, day, 23, 40, 0, 0, employee.TimeZone)
	count := &demoCount{id: uuid.New(), countedAt: startedAt}
	input := api.DocumentInput{Type: api.DocumentTypeStocktake, Date: openapi.Date{Time: startedAt}, OccurredAt: &startedAt, StoreToID: &storeID}
	if _, err := document.Save(ctx, db, employee, count.id, input); err != nil {
		return nil, err
	}
	var err error
	count.balances, err = ledger.ListBalances(ctx, db, employee.FacilityID, ledger.BalanceFilter{StoreIDs: []uuid.UUID{storeID}, At: &startedAt})
	return count, err
}

func (c *demoCount) addEntry(ctx context.Context, db database.Querier, employee auth.Principal, itemID uuid.UUID, qty decimal.Decimal) error {
	c.countedAt = c.countedAt.Add(5 * time.Second)
	_, err := stocktake.SaveEntry(ctx, db, employee, c.id, uuid.New(), api.CountEntryInput{ItemID: itemID, Qty: qty, CountedAt: c.countedAt})
	return err
}
