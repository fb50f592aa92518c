package ledger

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/database"
)

type receiptPrice struct {
	position position
	price    decimal.Decimal
}

// itemPrices are, in ledger order, the last receipt price of an item before loadedFrom and all later ones.
type itemPrices struct {
	loadedFrom time.Time
	receipts   []receiptPrice
}

func (prices *itemPrices) findIndex(at position) int {
	index, _ := slices.BinarySearchFunc(prices.receipts, at, func(receipt receiptPrice, at position) int {
		return receipt.position.compare(at)
	})
	return index
}

// priceHistory holds the facility's receipt prices by item id.
type priceHistory map[uuid.UUID]*itemPrices

// covers reports whether findFallback is correct for itemID at occurredAt.
func (history priceHistory) covers(itemID uuid.UUID, occurredAt time.Time) bool {
	return history[itemID] != nil && !history[itemID].loadedFrom.After(occurredAt)
}

// findFallback returns the latest price before at, or else the first after it.
func (history priceHistory) findFallback(itemID uuid.UUID, at position) decimal.NullDecimal {
	prices := history[itemID]
	if prices == nil || len(prices.receipts) == 0 {
		return decimal.NullDecimal{}
	}
	return decimal.NewNullDecimal(prices.receipts[max(prices.findIndex(at)-1, 0)].price)
}

// add requires that itemID has been loaded.
func (history priceHistory) add(itemID uuid.UUID, at position, qty, value decimal.Decimal) {
	prices := history[itemID]
	prices.receipts = slices.Insert(prices.receipts, prices.findIndex(at), receiptPrice{position: at, price: divideCost(value, qty)})
}

func (movement *Movement) setsPrice() bool {
	return movement.Kind == KindReceipt && movement.Qty.IsPositive()
}

// load replaces the prices of the items in starts with their stored receipts.
func (history priceHistory) load(ctx context.Context, querier database.Querier, facilityID uuid.UUID, starts startTimes[uuid.UUID]) error {
	if len(starts) == 0 {
		return nil
	}
	var itemIDs []uuid.UUID
	var fromTimes []time.Time
	for itemID, from := range starts {
		history[itemID] = &itemPrices{loadedFrom: from}
		itemIDs, fromTimes = append(itemIDs, itemID), append(fromTimes, from)
	}

	var (
		itemID     uuid.UUID
		occurredAt time.Time
		at         position
		qty, value decimal.Decimal
	)
	const receipts = `movements WHERE facility_id = $1 AND item_id = u.item_id AND kind = 'receipt' AND qty > 0`
	rows, _ := querier.Query(ctx, `
		SELECT u.item_id, m.* FROM unnest($2::uuid[], $3::timestamptz[]) AS u (item_id, from_time),
		LATERAL (
			SELECT occurred_at, posting_order, line_index, qty, value FROM `+receipts+` AND occurred_at >= coalesce(
				(SELECT max(occurred_at) FROM `+receipts+` AND occurred_at < u.from_time), u.from_time)
			ORDER BY occurred_at OFFSET 0) m`, facilityID, itemIDs, fromTimes)
	_, err := pgx.ForEachRow(rows, []any{&itemID, &occurredAt, &at.postingOrder, &at.lineIndex, &qty, &value}, func() error {
		at.unixMicro = occurredAt.UnixMicro()
		history.add(itemID, at, qty, value)
		return nil
	})
	if err != nil {
		return fmt.Errorf("load receipt prices of %d items: %w", len(starts), err)
	}
	return nil
}
