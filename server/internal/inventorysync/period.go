package inventorysync

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/amount"
	"zapas/internal/connector/inventory"
	"zapas/internal/sales"
)

const (
	periodDayCount = 7
	// clockMargin is how far ahead of Zapas a just-posted document may be dated in the system.
	clockMargin = 2 * time.Minute
)

// period is the unit of an import: [from, until). Its bounds are midnights, except the start of history.
type period struct {
	from, until time.Time
	isFirst     bool
}

// findPeriod returns the first period for an instant before the start of history.
func (p position) findPeriod(instant time.Time) period {
	year, month, day := p.historyStart.Date()
	firstUntil := time.Date(year, month, day+periodDayCount, 0, 0, 0, 0, p.historyStart.Location())
	found := period{from: p.historyStart, until: firstUntil, isFirst: true}
	for !instant.Before(found.until) {
		found = period{from: found.until, until: found.until.AddDate(0, 0, periodDayCount)}
	}
	return found
}

// importPeriod makes the ledger and the sales of p equal the system's, up to now.
func (s *session) importPeriod(ctx context.Context, p period, now time.Time) error {
	closing := snapshot{externalID: "snapshot:" + p.from.Format(time.DateOnly), occurredAt: p.until.Add(-ledgerTimeStep)}
	// The system's balances include the whole second that is asked for.
	systemTime := p.until.Add(-time.Second)
	if now.Before(systemTime) {
		closing.occurredAt = now.Truncate(ledgerTimeStep)
		systemTime = slices.MinFunc([]time.Time{systemTime, now.Add(clockMargin)}, time.Time.Compare)
	}

	var opening *snapshot
	var err error
	if p.isFirst {
		opening = &snapshot{externalID: openingSnapshotID, occurredAt: p.from}
		if opening.balances, err = s.system.ListBalances(ctx, p.from.Add(-time.Second)); err != nil {
			return err
		}
	}
	operations, err := s.system.ListOperations(ctx, p.from, p.until)
	if err != nil {
		return err
	}
	if closing.balances, err = s.system.ListBalances(ctx, systemTime); err != nil {
		return err
	}
	operations, unprovable, err := s.followOwnDocuments(ctx, p, operations)
	if err != nil {
		return err
	}
	operations = slices.DeleteFunc(operations, func(o inventory.Operation) bool { return o.OccurredAt.After(systemTime) })
	if err := s.writePeriod(ctx, p, opening, operations, closing); err != nil {
		return err
	}
	if err := s.flagMissingVariances(ctx, unprovable); err != nil {
		return err
	}
	return s.importSales(ctx, p)
}

// importSales skips a first day that history covers only in part, because sales are daily totals.
func (s *session) importSales(ctx context.Context, p period) error {
	firstDay := p.until.AddDate(0, 0, -periodDayCount)
	if firstDay.Before(p.from) {
		firstDay = firstDay.AddDate(0, 0, 1)
	}
	external, err := s.system.ListSales(ctx, firstDay, p.until)
	if err != nil {
		return err
	}
	links, err := s.getLinks(ctx)
	if err != nil {
		return err
	}
	salesByLocation := map[uuid.UUID][]sales.Sale{}
	for _, sale := range external {
		if dish, isLinked := links.items.byExternalID[sale.ProductID]; isLinked {
			locationID := links.departments.byExternalID[sale.DepartmentID].ID
			salesByLocation[locationID] = append(salesByLocation[locationID], sales.Sale{
				Date: sale.Date, ItemID: dish.ID, Qty: dish.importQty(sale.Qty),
				Revenue: amount.RoundMoney(sale.Revenue), Cost: amount.RoundMoney(sale.Cost),
			})
		}
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		principal := s.principal
		for principal.LocationID = range links.departments.byID {
			if err := sales.Replace(ctx, tx, principal, firstDay, p.until.AddDate(0, 0, -1), salesByLocation[principal.LocationID]); err != nil {
				return err
			}
		}
		return nil
	})
}
