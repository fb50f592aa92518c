package inventorysync

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/connector/inventory"
	"zapas/internal/database"
	"zapas/internal/ledger"
)

const openingSnapshotID = "snapshot:opening"

// snapshot is the system's balances at one instant. The ledger gets an absolute entry for each that differs.
type snapshot struct {
	externalID string
	occurredAt time.Time
	balances   []inventory.Balance
}

type stock struct{ qty, value decimal.Decimal }

// listBookBalances returns the ledger's balances in the linked stores, including the movements of the instant at.
func listBookBalances(ctx context.Context, db database.Querier, facilityID uuid.UUID, links *links, at time.Time) (map[ledger.Key]stock, error) {
	storeIDs := slices.AppendSeq([]uuid.UUID{}, maps.Keys(links.stores.byID))
	balances, err := ledger.ListBalances(ctx, db, facilityID, ledger.BalanceFilter{StoreIDs: storeIDs, At: &at})
	book := make(map[ledger.Key]stock, len(balances))
	for _, balance := range balances {
		book[ledger.Key{StoreID: balance.StoreID, ItemID: balance.ItemID}] = stock{balance.Qty, balance.StockValue}
	}
	return book, err
}

// listDifferences returns the system's balances that differ from book, with zeros for those that it omits.
func listDifferences(book map[ledger.Key]stock, balances []inventory.Balance, links *links) map[ledger.Key]stock {
	differences := make(map[ledger.Key]stock, len(book))
	for key := range book {
		differences[key] = stock{}
	}
	for _, balance := range balances {
		key, item, exists := links.findKey(balance.StoreID, balance.ProductID)
		if qty := item.importQty(balance.Qty); exists && !qty.IsZero() {
			differences[key] = stock{qty, amount.RoundMoney(balance.Value)}
		}
	}
	maps.DeleteFunc(differences, func(key ledger.Key, external stock) bool {
		return external.qty.Equal(book[key].qty) && external.value.Equal(book[key].value)
	})
	return differences
}

// writeSnapshot skips a locked instant: on the first open day its figures would undo later movements.
func (i *importer) writeSnapshot(ctx context.Context, taken snapshot) error {
	if i.writer.CheckOpen(taken.occurredAt) != nil {
		return nil
	}
	book, err := listBookBalances(ctx, i.tx, i.facilityID, i.links, taken.occurredAt.Add(-ledgerTimeStep))
	if err != nil {
		return err
	}
	posting := ledger.Posting{ExternalID: taken.externalID}
	for key, external := range listDifferences(book, taken.balances, i.links) {
		posting.Movements = append(posting.Movements, ledger.Movement{
			Key: key, Kind: ledger.KindSnapshot, OccurredAt: taken.occurredAt, Qty: external.qty, Value: decimal.NewNullDecimal(external.value),
		})
	}
	return i.writeChanged(ctx, posting)
}

// hasChangedBefore reports whether a quantity differs at the end of the open day before midnight.
func (s *session) hasChangedBefore(ctx context.Context, midnight time.Time) (bool, error) {
	lockDate, err := ledger.GetLockDate(ctx, s.pool, s.principal.FacilityID)
	if err != nil || lockDate != nil && lockDate.Format(time.DateOnly) >= midnight.AddDate(0, 0, -1).Format(time.DateOnly) {
		return false, err
	}
	differences, err := s.listQtyDifferences(ctx, midnight)
	return len(differences) > 0, err
}

// listQtyDifferences returns the system's quantities less the ledger's just before midnight, without zeros.
func (s *session) listQtyDifferences(ctx context.Context, midnight time.Time) (map[ledger.Key]decimal.Decimal, error) {
	balances, err := s.system.ListBalances(ctx, midnight.Add(-time.Second))
	if err != nil {
		return nil, err
	}
	links, err := s.getLinks(ctx)
	if err != nil {
		return nil, err
	}
	book, err := listBookBalances(ctx, s.pool, s.principal.FacilityID, links, midnight.Add(-ledgerTimeStep))
	if err != nil {
		return nil, err
	}
	differences := map[ledger.Key]decimal.Decimal{}
	for key, external := range listDifferences(book, balances, links) {
		if !external.qty.Equal(book[key].qty) {
			differences[key] = external.qty.Sub(book[key].qty)
		}
	}
	return differences, nil
}

// invalidateSnapshots removes the entries that were taken without movements and would hide them, and
// requests a sync to take them again. The opening balances stay until that sync replaces them.
func invalidateSnapshots(ctx context.Context, tx pgx.Tx, writer *ledger.Writer, facilityID uuid.UUID, movements []ledger.Movement) error {
	isMoved := map[ledger.Key]bool{}
	for _, movement := range movements {
		isMoved[movement.Key] = true
	}
	from := slices.MinFunc(movements, func(a, b ledger.Movement) int { return a.OccurredAt.Compare(b.OccurredAt) }).OccurredAt
	rows, _ := tx.Query(ctx, `
		SELECT i.external_id, m.store_id, m.item_id, m.occurred_at, m.stated_qty, m.stated_value
		FROM inventory_postings i
		JOIN ledger_postings p ON p.facility_id = i.facility_id AND p.source_key = i.external_id
		JOIN movements m ON m.posting_order = p.posting_order
		WHERE i.facility_id = $1 AND i.is_snapshot AND i.occurred_at >= $2 AND i.external_id <> $3`, facilityID, from, openingSnapshotID)
	kept, isStale := map[string][]ledger.Movement{}, map[string]bool{}
	var externalID string
	entry := ledger.Movement{Kind: ledger.KindSnapshot}
	_, err := pgx.ForEachRow(rows, []any{&externalID, &entry.StoreID, &entry.ItemID, &entry.OccurredAt, &entry.Qty, &entry.Value}, func() error {
		if isMoved[entry.Key] {
			isStale[externalID] = true
		} else {
			kept[externalID] = append(kept[externalID], entry)
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("list snapshots from %s: %w", from, err)
	}

	var postings []ledger.Posting
	for externalID := range isStale {
		postings = append(postings, ledger.Posting{ExternalID: externalID, Movements: kept[externalID]})
	}
	_, err = tx.Exec(ctx, `
		WITH stale AS (UPDATE inventory_postings SET checksum = '' WHERE facility_id = $1 AND external_id = ANY ($3) RETURNING 1)
		UPDATE inventory_syncs SET resume_at = least(resume_at, $2), next_sync_at = now()
		WHERE facility_id = $1 AND ($2 < history_start OR EXISTS (SELECT FROM stale))`, facilityID, from, slices.Collect(maps.Keys(isStale)))
	if err != nil {
		return fmt.Errorf("request sync from %s: %w", from, err)
	}
	if len(postings) == 0 {
		return nil
	}
	return writer.Import(ctx, postings...)
}
