package ledger

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/database"
)

// Count is the counted total of one item in a stocktake.
type Count struct {
	ItemID uuid.UUID
	Qty    decimal.Decimal
	// FirstCountedAt and CountedAt are the times of the item's first and last entries.
	FirstCountedAt time.Time
	CountedAt      time.Time
}

// Variance compares a Count with the book at its CountedAt.
type Variance struct {
	ItemID  uuid.UUID
	BookQty decimal.Decimal
	// Qty is counted − book, and Value its cost: negative for a shortage.
	Qty   decimal.Decimal
	Value decimal.Decimal
	// HasMoved reports another movement between the item's first and last entries.
	HasMoved  bool
	HasNoCost bool
	// IsEstimated reports that BookQty includes an assumed share of that day's sales.
	IsEstimated bool
}

// ToMovement returns the absolute movement that posts count in storeID.
func (count Count) ToMovement(storeID uuid.UUID) Movement {
	return Movement{Key: Key{StoreID: storeID, ItemID: count.ItemID}, Kind: KindCount, OccurredAt: count.CountedAt, Qty: count.Qty}
}

// ComputeVariances returns one Variance per count, in the same order: what the
// ledger holds if documentID is posted, and otherwise what posting would give.
func ComputeVariances(ctx context.Context, querier database.Querier, facilityID, storeID, documentID uuid.UUID, counts []Count) ([]Variance, error) {
	books, err := loadCountBooks(ctx, querier, facilityID, storeID, documentID, counts)
	if err != nil {
		return nil, err
	}
	unpricedItems := startTimes[uuid.UUID]{}
	for index, book := range books {
		if !book.before.lastCost.Valid {
			unpricedItems.include(counts[index].ItemID, counts[index].CountedAt)
		}
	}
	prices := priceHistory{}
	if err := prices.load(ctx, querier, facilityID, unpricedItems); err != nil {
		return nil, err
	}

	variances := make([]Variance, len(counts))
	for index, book := range books {
		count := counts[index]
		result := moveAtCurrentCost(book.before, count.Qty.Sub(book.before.qty), func() decimal.NullDecimal {
			return prices.findFallback(count.ItemID, position{unixMicro: count.CountedAt.UnixMicro(), postingOrder: book.postingOrder})
		})
		if book.postedValue.Valid {
			result.value = book.postedValue.Decimal
		}
		variances[index] = Variance{
			ItemID: count.ItemID, BookQty: book.before.qty, Qty: result.qty, Value: result.value,
			HasMoved: book.hasMoved, IsEstimated: book.isEstimated, HasNoCost: result.hasNoCost && result.value.IsZero(),
		}
	}
	return variances, nil
}

// countBook is what the ledger holds around one Count.
type countBook struct {
	postingOrder int64
	before       balance
	hasMoved     bool
	isEstimated  bool
	postedValue  decimal.NullDecimal
}

func loadCountBooks(ctx context.Context, querier database.Querier, facilityID, storeID, documentID uuid.UUID, counts []Count) ([]countBook, error) {
	// A document that was never posted would come after every other at the same instant.
	rows, _ := querier.Query(ctx, `
		SELECT p.posting_order, coalesce(m.balance_qty, 0), coalesce(m.balance_value + m.deferred_balance_value, 0), m.last_cost,
			coalesce(m.is_estimated, false),
			coalesce((SELECT true FROM movements WHERE balance_id = b.id AND posting_order <> p.posting_order AND qty <> 0 AND NOT is_estimated
				AND occurred_at > u.first_counted_at AND occurred_at <= u.counted_at LIMIT 1), false),
			(SELECT value FROM movements WHERE balance_id = b.id AND occurred_at = u.counted_at
				AND document_id = $3::uuid LIMIT 1)
		FROM (SELECT coalesce(min(posting_order), $4) AS posting_order FROM ledger_postings
			WHERE facility_id = $1 AND source_key = $3::uuid::text) p
		CROSS JOIN unnest($5::uuid[], $6::timestamptz[], $7::timestamptz[]) WITH ORDINALITY AS u (item_id, first_counted_at, counted_at, index)
		LEFT JOIN balances b ON b.facility_id = $1 AND b.store_id = $2 AND b.item_id = u.item_id
		LEFT JOIN LATERAL (
			SELECT * FROM movements WHERE balance_id = b.id AND (occurred_at, posting_order) < (u.counted_at, p.posting_order)
			ORDER BY `+reverseLedgerOrder+` LIMIT 1) m ON true
		ORDER BY u.index`,
		facilityID, storeID, documentID, int64(math.MaxInt64),
		mapSlice(counts, func(count Count) uuid.UUID { return count.ItemID }),
		mapSlice(counts, func(count Count) time.Time { return count.FirstCountedAt }),
		mapSlice(counts, func(count Count) time.Time { return count.CountedAt }))
	books, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (book countBook, err error) {
		err = row.Scan(&book.postingOrder, &book.before.qty, &book.before.value, &book.before.lastCost, &book.isEstimated, &book.hasMoved, &book.postedValue)
		return book, err
	})
	if err != nil {
		return nil, fmt.Errorf("read book quantities of stocktake %s: %w", documentID, err)
	}
	return books, nil
}

// CountTime says when a stocktake counted one balance.
type CountTime struct {
	Key
	DocumentID uuid.UUID
	CountedAt  time.Time
}

// ListCountTimes returns the posted counts, in [from, until), of the balances that movements change.
func ListCountTimes(ctx context.Context, querier database.Querier, facilityID uuid.UUID, movements []Movement, from, until time.Time) ([]CountTime, error) {
	// EXISTS answers for a day without counts. Otherwise only the requested balances are read, however large the count.
	rows, _ := querier.Query(ctx, `
		SELECT DISTINCT u.store_id, u.item_id, m.document_id, m.occurred_at AS counted_at
		FROM unnest($4::uuid[], $5::uuid[]) AS u (store_id, item_id), LATERAL (
			SELECT document_id, occurred_at, kind FROM movements
			WHERE balance_id = (SELECT id FROM balances WHERE store_id = u.store_id AND item_id = u.item_id AND facility_id = $1)
				AND occurred_at >= $2 AND occurred_at < $3 OFFSET 0) m
		WHERE m.kind = 'count' AND m.document_id IS NOT NULL
			AND EXISTS (SELECT FROM movements WHERE facility_id = $1 AND kind = 'count' AND occurred_at >= $2 AND occurred_at < $3)`,
		facilityID, from, until,
		mapSlice(movements, func(movement Movement) uuid.UUID { return movement.StoreID }),
		mapSlice(movements, func(movement Movement) uuid.UUID { return movement.ItemID }))
	counts, err := pgx.CollectRows(rows, pgx.RowToStructByName[CountTime])
	if err != nil {
		return nil, fmt.Errorf("list counts from %s: %w", from, err)
	}
	return counts, nil
}
