package posting

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/calendar"
	"zapas/internal/ledger"
	"zapas/internal/stocktake"
)

// countOrderGap separates a document from the count that it precedes or follows.
const countOrderGap = time.Millisecond

// applyCountOrder asks whether the goods moved before or after a count, if the
// document's time was defaulted and one of its items was counted that day. The
// answer moves the time only as far as necessary, and makes it explicit.
func (o *Operation) applyCountOrder(ctx context.Context) error {
	d := &o.Document
	if !d.IsTimeDefaulted || isDailySales(*d) {
		return nil
	}
	counts, err := o.findNearestCounts(ctx)
	if err != nil || len(counts) == 0 {
		return err
	}
	first := slices.MinFunc(counts, compareCountTimes).CountedAt
	last := slices.MaxFunc(counts, compareCountTimes).CountedAt

	switch order := o.request.CountOrder; {
	case order == nil:
		return o.askCountOrder(ctx, counts, last)
	case *order == api.CountOrderBefore && !d.OccurredAt.Before(first):
		d.OccurredAt = first.Add(-countOrderGap)
	case *order == api.CountOrderAfter && !d.OccurredAt.After(last):
		d.OccurredAt = last.Add(countOrderGap)
	}
	d.IsTimeDefaulted = false
	return nil
}

func compareCountTimes(a, b ledger.CountTime) int {
	return a.CountedAt.Compare(b.CountedAt)
}

// findNearestCounts returns the counts of the document's items in one stocktake
// of that day: the one nearest in time.
func (o *Operation) findNearestCounts(ctx context.Context) ([]ledger.CountTime, error) {
	d := o.Document
	movements, err := BuildMovements(ctx, o.tx, d, o.principal.ReclaimsVAT)
	if err != nil {
		return nil, err
	}
	from := calendar.GetDayStart(d.OccurredAt.In(o.principal.TimeZone), o.principal.TimeZone)
	counts, err := ledger.ListCountTimes(ctx, o.tx, d.FacilityID, movements, from, from.AddDate(0, 0, 1))
	if err != nil {
		return nil, err
	}
	openCounts, err := stocktake.ListOpenCountTimes(ctx, o.tx, d.FacilityID, movements, from, from.AddDate(0, 0, 1))
	counts = append(counts, openCounts...)
	if err != nil || len(counts) == 0 {
		return nil, err
	}
	nearest := slices.MinFunc(counts, func(a, b ledger.CountTime) int {
		return cmp.Compare(a.CountedAt.Sub(d.OccurredAt).Abs(), b.CountedAt.Sub(d.OccurredAt).Abs())
	})
	return slices.DeleteFunc(counts, func(count ledger.CountTime) bool { return count.DocumentID != nearest.DocumentID }), nil
}

func (o *Operation) askCountOrder(ctx context.Context, counts []ledger.CountTime, countedAt time.Time) error {
	itemIDs := make([]uuid.UUID, len(counts))
	for index, count := range counts {
		itemIDs[index] = count.ItemID
	}
	var itemNames []string
	err := o.tx.QueryRow(ctx, `SELECT ARRAY(SELECT name FROM items WHERE facility_id = $1 AND id = ANY ($2) ORDER BY name)`,
		o.Document.FacilityID, itemIDs).Scan(&itemNames)
	if err != nil {
		return fmt.Errorf("name %d counted items: %w", len(itemIDs), err)
	}
	return ErrCountOrderRequired.With("counted_at", countedAt).With("item_names", itemNames)
}
