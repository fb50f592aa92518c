package posting

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/document"
	"zapas/internal/ledger"
)

// isDailySales reports whether d is a total for its day, which has no real time.
func isDailySales(d api.Document) bool {
	return d.Reason != nil && *d.Reason == api.ConsumptionReasonSales
}

// tradingHours are the opening and closing instants of one day.
type tradingHours struct {
	opensAt, closesAt time.Time
}

// splitSales returns the posting of sales, with each line divided around the
// counts of its item during that day's trading hours. newCounts replace the
// posted counts of the operation's own document.
func (o *Operation) splitSales(ctx context.Context, sales api.Document, newCounts []ledger.Movement) (ledger.Posting, error) {
	posting := ledger.Posting{DocumentID: &sales.ID}
	var hours tradingHours
	err := o.tx.QueryRow(ctx, `
		SELECT ($2::date + opens_at) AT TIME ZONE timezone,
			($2::date + (closes_at <= opens_at)::integer + closes_at) AT TIME ZONE timezone
		FROM facilities WHERE id = $1`, sales.FacilityID, sales.Date.Time).Scan(&hours.opensAt, &hours.closesAt)
	if err != nil {
		return posting, fmt.Errorf("read trading hours of facility %s: %w", sales.FacilityID, err)
	}
	movements := buildConsumption(sales)
	postedCounts, err := ledger.ListCountTimes(ctx, o.tx, sales.FacilityID, movements, hours.opensAt, hours.closesAt)
	if err != nil {
		return posting, err
	}

	countTimes := map[ledger.Key][]time.Time{}
	for _, count := range postedCounts {
		if count.DocumentID != o.Document.ID {
			countTimes[count.Key] = append(countTimes[count.Key], count.CountedAt)
		}
	}
	for _, count := range newCounts {
		countTimes[count.Key] = append(countTimes[count.Key], count.OccurredAt)
	}
	for _, movement := range movements {
		posting.Movements = append(posting.Movements, hours.split(movement, countTimes[movement.Key])...)
	}
	return posting, nil
}

// split puts before each count the share of total that the hours up to it represent, and the rest after the last.
func (hours tradingHours) split(total ledger.Movement, countTimes []time.Time) []ledger.Movement {
	var parts []ledger.Movement
	rest := total
	tradingDuration := decimal.NewFromInt(int64(hours.closesAt.Sub(hours.opensAt)))
	for _, countedAt := range slices.SortedFunc(slices.Values(countTimes), time.Time.Compare) {
		if !countedAt.After(hours.opensAt) || !countedAt.Before(hours.closesAt) {
			continue
		}
		remainingDuration := decimal.NewFromInt(int64(hours.closesAt.Sub(countedAt)))
		remainingQty := total.Qty.Mul(remainingDuration).DivRound(tradingDuration, amount.QtyPlaces)

		part := total
		part.Qty, part.OccurredAt, part.IsEstimated = rest.Qty.Sub(remainingQty), countedAt.Add(-ledger.EstimateGap), true
		parts = append(parts, part)
		rest.Qty = remainingQty
		if !rest.OccurredAt.After(countedAt) {
			rest.OccurredAt = countedAt.Add(ledger.EstimateGap)
		}
	}
	return append(parts, rest)
}

// splitPostedSales divides again the posted sales of the open days that counts
// fall on. newCounts are counts for a Post and nil for a Cancel.
func (o *Operation) splitPostedSales(ctx context.Context, counts, newCounts []ledger.Movement) ([]ledger.Posting, error) {
	compareTimes := func(a, b ledger.Movement) int { return a.OccurredAt.Compare(b.OccurredAt) }
	// Trading hours can end on the next day, so sales of the day before the first count qualify too.
	from := slices.MinFunc(counts, compareTimes).OccurredAt.AddDate(0, 0, -2)
	until := slices.MaxFunc(counts, compareTimes).OccurredAt.AddDate(0, 0, 1)
	rows, _ := o.tx.Query(ctx, `
		SELECT id FROM documents
		WHERE facility_id = $1 AND location_id = $2 AND occurred_at BETWEEN $3 AND $4
			AND state = 'posted' AND reason = 'sales' AND store_from_id = $5`,
		o.Document.FacilityID, o.Document.LocationID, from, until, o.Document.StoreToID)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("find sales around stocktake %s: %w", o.Document.ID, err)
	}

	var postings []ledger.Posting
	for _, id := range ids {
		sales, err := document.Load(ctx, o.tx, o.Document.FacilityID, id)
		if err != nil {
			return nil, err
		}
		if o.writer.CheckOpen(sales.OccurredAt) != nil {
			continue
		}
		posting, err := o.splitSales(ctx, sales, newCounts)
		if err != nil {
			return nil, err
		}
		postings = append(postings, posting)
	}
	return postings, nil
}
