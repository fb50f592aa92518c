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

// priceHistory holds the facility's receipt prices per item, in ledger order.
// An item is a key once it is loaded, even if it has no receipt.
type priceHistory map[uuid.UUID][]receiptPrice

func (history priceHistory) search(itemID uuid.UUID, at position) int {
	index, _ := slices.BinarySearchFunc(history[itemID], at, func(receipt receiptPrice, at position) int {
		return receipt.position.compare(at)
	})
	return index
}

// findFallback returns the latest price before at, or else the first after it.
func (history priceHistory) findFallback(itemID uuid.UUID, at position) decimal.NullDecimal {
	if len(history[itemID]) == 0 {
		return decimal.NullDecimal{}
	}
	return decimal.NewNullDecimal(history[itemID][max(history.search(itemID, at)-1, 0)].price)
}

func (history priceHistory) add(itemID uuid.UUID, at position, qty, value decimal.Decimal) {
	receipt := receiptPrice{position: at, price: divideCost(value, qty)}
	history[itemID] = slices.Insert(history[itemID], history.search(itemID, at), receipt)
}

func (movement *Movement) setsPrice() bool {
	return movement.Kind == KindReceipt && movement.Qty.IsPositive()
}

// load reads the stored receipts of itemIDs.
func (history priceHistory) load(ctx context.Context, querier database.Querier, facilityID uuid.UUID, itemIDs []uuid.UUID) error {
	for _, itemID := range itemIDs {
		history[itemID] = nil
	}
	var (
		itemID     uuid.UUID
		occurredAt time.Time
		at         position
		qty, value decimal.Decimal
	)
	rows, _ := querier.Query(ctx, `
		SELECT item_id, occurred_at, posting_order, line_index, qty, value FROM movements
		WHERE facility_id = $1 AND item_id = ANY($2) AND kind = 'receipt' AND qty > 0`, facilityID, itemIDs)
	_, err := pgx.ForEachRow(rows, []any{&itemID, &occurredAt, &at.postingOrder, &at.lineIndex, &qty, &value}, func() error {
		at.unixMicro = occurredAt.UnixMicro()
		history.add(itemID, at, qty, value)
		return nil
	})
	if err != nil {
		return fmt.Errorf("load receipt prices of %d items: %w", len(itemIDs), err)
	}
	return nil
}
