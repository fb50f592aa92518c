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
	"zapas/internal/database"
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

// tradingHoursColumns are the fields of tradingHours for the date of documents d in facilities f.
const tradingHoursColumns = `(d.date + f.opens_at) AT TIME ZONE f.timezone,
	(d.date + (f.closes_at <= f.opens_at)::integer + f.closes_at) AT TIME ZONE f.timezone`

func (hours tradingHours) contains(instant time.Time) bool {
	return instant.After(hours.opensAt) && instant.Before(hours.closesAt)
}

// countChange is the Post or Cancel of a stocktake. The zero value changes no count.
type countChange struct {
	stocktakeID uuid.UUID
	// counts are the stocktake's movements, all in one store.
	counts []ledger.Movement
	isPost bool
}

// splitSales returns the posting of sales, with each line divided around the
// counts that its item has, after change, during that day's trading hours.
func splitSales(ctx context.Context, db database.Querier, sales api.Document, change countChange) (ledger.Posting, error) {
	posting := ledger.Posting{DocumentID: &sales.ID}
	var hours tradingHours
	err := db.QueryRow(ctx, `
		SELECT `+tradingHoursColumns+` FROM documents d JOIN facilities f ON f.id = d.facility_id
		WHERE d.facility_id = $1 AND d.id = $2`, sales.FacilityID, sales.ID).Scan(&hours.opensAt, &hours.closesAt)
	if err != nil {
		return posting, fmt.Errorf("read trading hours of document %s: %w", sales.ID, err)
	}
	movements := buildConsumption(sales)
	postedCounts, err := ledger.ListCountTimes(ctx, db, sales.FacilityID, movements, hours.opensAt, hours.closesAt)
	if err != nil {
		return posting, err
	}

	countTimes := map[ledger.Key][]time.Time{}
	for _, count := range postedCounts {
		if count.DocumentID != change.stocktakeID {
			countTimes[count.Key] = append(countTimes[count.Key], count.CountedAt)
		}
	}
	if change.isPost {
		for _, count := range change.counts {
			countTimes[count.Key] = append(countTimes[count.Key], count.OccurredAt)
		}
	}
	for _, movement := range movements {
		posting.Movements = append(posting.Movements, hours.splitMovement(movement, countTimes[movement.Key])...)
	}
	return posting, nil
}

// splitMovement puts before each count the share of total that the hours up to it represent, and the rest after the last.
func (hours tradingHours) splitMovement(total ledger.Movement, countTimes []time.Time) []ledger.Movement {
	var parts []ledger.Movement
	rest := total
	tradingDuration := decimal.NewFromInt(int64(hours.closesAt.Sub(hours.opensAt)))
	for _, countedAt := range slices.SortedFunc(slices.Values(countTimes), time.Time.Compare) {
		if !hours.contains(countedAt) {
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

// listAffectedSales returns the ids of the posted sales that change may divide differently.
func listAffectedSales(ctx context.Context, db database.Querier, facilityID, locationID uuid.UUID, change countChange) ([]uuid.UUID, error) {
	compareTimes := func(a, b ledger.Movement) int { return a.OccurredAt.Compare(b.OccurredAt) }
	// Trading hours can end on the next day, so sales of the day before the first count qualify too.
	from := slices.MinFunc(change.counts, compareTimes).OccurredAt.AddDate(0, 0, -2)
	until := slices.MaxFunc(change.counts, compareTimes).OccurredAt.AddDate(0, 0, 1)
	rows, _ := db.Query(ctx, `
		SELECT d.id, `+tradingHoursColumns+` FROM documents d JOIN facilities f ON f.id = d.facility_id
		WHERE d.facility_id = $1 AND d.location_id = $2 AND d.occurred_at BETWEEN $3 AND $4
			AND d.type = 'consumption' AND d.state = 'posted' AND d.reason = 'sales' AND d.store_from_id = $5`,
		facilityID, locationID, from, until, change.counts[0].StoreID)

	var ids []uuid.UUID
	var id uuid.UUID
	var hours tradingHours
	_, err := pgx.ForEachRow(rows, []any{&id, &hours.opensAt, &hours.closesAt}, func() error {
		// A Cancel takes them all, because the trading hours may have changed since the Post.
		if !change.isPost || slices.ContainsFunc(change.counts, func(count ledger.Movement) bool { return hours.contains(count.OccurredAt) }) {
			ids = append(ids, id)
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("find sales around stocktake %s: %w", change.stocktakeID, err)
	}
	return ids, nil
}

// splitPostedSales returns the new postings of the affected sales of open days. writer must belong to tx.
func splitPostedSales(ctx context.Context, tx pgx.Tx, writer *ledger.Writer, facilityID, locationID uuid.UUID, change countChange) ([]ledger.Posting, error) {
	ids, err := listAffectedSales(ctx, tx, facilityID, locationID, change)
	if err != nil {
		return nil, err
	}
	var postings []ledger.Posting
	for _, id := range ids {
		sales, err := document.Load(ctx, tx, facilityID, id)
		if err != nil {
			return nil, err
		}
		if writer.CheckOpen(sales.OccurredAt) != nil {
			continue
		}
		posting, err := splitSales(ctx, tx, sales, change)
		if err != nil {
			return nil, err
		}
		postings = append(postings, posting)
	}
	return postings, nil
}
