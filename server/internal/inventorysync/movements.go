package inventorysync

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/connector/inventory"
	"zapas/internal/ledger"
)

const (
	// ledgerTimeStep is the smallest difference between two times in the ledger.
	ledgerTimeStep     = time.Microsecond
	batchMovementCount = 1000
)

// importer writes one period's postings under the ledger's lock.
type importer struct {
	tx         pgx.Tx
	writer     *ledger.Writer
	facilityID uuid.UUID
	links      *links
	// stored holds the period's postings as the last import left them, by external id.
	stored map[string]storedPosting
}

type storedPosting struct {
	ExternalID string
	OccurredAt time.Time
	IsSnapshot bool
	Checksum   []byte
}

// writePeriod imports operations between opening, which only the first period has, and closing.
func (s *session) writePeriod(ctx context.Context, p period, opening *snapshot, operations []inventory.Operation, closing snapshot) error {
	links, err := s.getLinks(ctx)
	if err != nil {
		return err
	}
	// What the system dates within clockMargin is already in its balances, so it precedes the snapshot.
	latest := closing.occurredAt.Add(-2 * ledgerTimeStep)
	for index := range operations {
		if operations[index].OccurredAt.After(latest) {
			operations[index].OccurredAt = latest
		}
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		i := &importer{tx: tx, facilityID: s.principal.FacilityID, links: links}
		if i.writer, err = ledger.Lock(ctx, tx, i.facilityID); err != nil {
			return err
		}
		if err := i.loadStored(ctx, p); err != nil {
			return err
		}
		if opening != nil {
			if err := i.writeSnapshot(ctx, *opening); err != nil {
				return err
			}
		}
		if err := i.writeOperations(ctx, operations, closing); err != nil {
			return err
		}
		return i.writeSnapshot(ctx, closing)
	})
}

func (i *importer) loadStored(ctx context.Context, p period) error {
	rows, _ := i.tx.Query(ctx, `
		SELECT external_id, occurred_at, is_snapshot, checksum FROM inventory_postings
		WHERE facility_id = $1 AND occurred_at >= $2 AND occurred_at < $3`, i.facilityID, p.from, p.until)
	stored, err := pgx.CollectRows(rows, pgx.RowToStructByPos[storedPosting])
	if err != nil {
		return fmt.Errorf("list imported postings from %s: %w", p.from, err)
	}
	i.stored = map[string]storedPosting{}
	for _, posting := range stored {
		i.stored[posting.ExternalID] = posting
	}
	return nil
}

// writeOperations removes the postings that are gone, and a closing snapshot that was taken earlier.
// Stocktakes come last, because the ledger stores a count where the system reports a variance.
func (i *importer) writeOperations(ctx context.Context, operations []inventory.Operation, closing snapshot) error {
	var postings []ledger.Posting
	isListed := map[string]bool{}
	for _, operation := range operations {
		isListed[operation.ID] = true
		if operation.Type != inventory.TypeStocktake {
			postings = append(postings, i.convertOperation(operation))
		}
	}
	for externalID, stored := range i.stored {
		if externalID == closing.externalID && !stored.OccurredAt.Equal(closing.occurredAt) || !stored.IsSnapshot && !isListed[externalID] {
			postings = append(postings, ledger.Posting{ExternalID: externalID})
		}
	}
	if err := i.writeChanged(ctx, postings...); err != nil {
		return err
	}
	for _, operation := range operations {
		if operation.Type == inventory.TypeStocktake {
			if err := i.writeStocktake(ctx, operation); err != nil {
				return err
			}
		}
	}
	return nil
}

func (i *importer) convertOperation(operation inventory.Operation) ledger.Posting {
	posting := ledger.Posting{ExternalID: operation.ID, ExternalNumber: operation.Number}
	for _, external := range operation.Movements {
		key, item, exists := i.links.findKey(external.StoreID, external.ProductID)
		qty := item.importQty(external.Qty)
		if !exists || qty.IsZero() {
			continue
		}
		movement := ledger.Movement{Key: key, OccurredAt: operation.OccurredAt, Qty: qty, Value: decimal.NewNullDecimal(amount.RoundMoney(external.Value))}
		movement.Kind, movement.Reason = classifyMovement(operation.Type, qty.IsPositive())
		if movement.Kind == ledger.KindReceipt {
			movement.PurchaseAmount = decimal.NewNullDecimal(amount.RoundMoney(external.PurchaseAmount))
			if supplier, isLinked := i.links.suppliers.byExternalID[operation.SupplierID]; isLinked {
				movement.SupplierID = &supplier.ID
			}
		}
		posting.Movements = append(posting.Movements, movement)
	}
	return posting
}

// classifyMovement treats a type that Zapas does not have, such as a return to a supplier, as a transfer
// in or out, so that it counts neither as a purchase nor against recipe norms.
func classifyMovement(documentType inventory.DocumentType, isInflow bool) (kind ledger.Kind, reason *string) {
	switch {
	case documentType == inventory.TypeReceipt && isInflow:
		return ledger.KindReceipt, nil
	case documentType == inventory.TypeSales:
		return ledger.KindConsumption, new(string(api.ConsumptionReasonSales))
	case documentType == inventory.TypeWriteoff:
		return ledger.KindConsumption, new(string(api.ConsumptionReasonKitchenUse))
	case documentType == inventory.TypeStocktake:
		return ledger.KindCount, nil
	case documentType == inventory.TypeProduction && isInflow:
		return ledger.KindProductionOutput, nil
	case documentType == inventory.TypeProduction:
		return ledger.KindProductionInput, nil
	case isInflow:
		return ledger.KindTransferIn, nil
	default:
		return ledger.KindTransferOut, nil
	}
}

// writeStocktake adds each variance to the book, and dates the count after the other movements of its second.
func (i *importer) writeStocktake(ctx context.Context, operation inventory.Operation) error {
	posting := i.convertOperation(operation)
	book, err := listBookBalances(ctx, i.tx, i.facilityID, i.links, operation.OccurredAt)
	if err != nil {
		return err
	}
	for index := range posting.Movements {
		count := &posting.Movements[index]
		after := stock{book[count.Key].qty.Add(count.Qty), book[count.Key].value.Add(count.Value.Decimal)}
		book[count.Key] = after
		count.OccurredAt, count.Qty, count.Value.Decimal = count.OccurredAt.Add(ledgerTimeStep), after.qty, after.value
	}
	return i.writeChanged(ctx, posting)
}

// writeChanged skips the postings that are stored as they are, because writing one replays all that follows it.
func (i *importer) writeChanged(ctx context.Context, postings ...ledger.Posting) error {
	var changed []ledger.Posting
	batch := &pgx.Batch{}
	for _, posting := range postings {
		// The system's row order is not part of its contract.
		slices.SortStableFunc(posting.Movements, func(a, b ledger.Movement) int { return compareKeys(a.Key, b.Key) })
		checksum := sha256.New()
		if err := json.NewEncoder(checksum).Encode(posting); err != nil {
			return fmt.Errorf("encode posting %s: %w", posting.ExternalID, err)
		}
		stored, isStored := i.stored[posting.ExternalID]
		switch {
		case len(posting.Movements) == 0 && isStored:
			batch.Queue(`DELETE FROM inventory_postings WHERE facility_id = $1 AND external_id = $2`, i.facilityID, posting.ExternalID)
			delete(i.stored, posting.ExternalID)
		case len(posting.Movements) > 0 && !bytes.Equal(stored.Checksum, checksum.Sum(nil)):
			batch.Queue(`
				INSERT INTO inventory_postings (facility_id, external_id, occurred_at, is_snapshot, checksum) VALUES ($1, $2, $3, $4, $5)
				ON CONFLICT (facility_id, external_id) DO UPDATE SET occurred_at = $3, checksum = $5`,
				i.facilityID, posting.ExternalID, posting.Movements[0].OccurredAt, posting.Movements[0].Kind == ledger.KindSnapshot, checksum.Sum(nil))
		default:
			continue
		}
		changed = append(changed, posting)
	}
	if len(changed) == 0 {
		return nil
	}
	if err := i.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("record %d imported postings: %w", len(changed), err)
	}
	return i.importInBatches(ctx, changed)
}

// importInBatches bounds memory: the ledger loads the later history of every balance that a call touches.
func (i *importer) importInBatches(ctx context.Context, postings []ledger.Posting) error {
	start, movementCount := 0, 0
	for index, posting := range postings {
		movementCount += len(posting.Movements)
		if movementCount < batchMovementCount && index < len(postings)-1 {
			continue
		}
		if err := i.writer.Import(ctx, postings[start:index+1]...); err != nil {
			return err
		}
		start, movementCount = index+1, 0
	}
	return nil
}

func compareKeys(a, b ledger.Key) int {
	if a.StoreID != b.StoreID {
		return bytes.Compare(a.StoreID[:], b.StoreID[:])
	}
	return bytes.Compare(a.ItemID[:], b.ItemID[:])
}
