// Package report computes reports and lists from the ledger and the sales of one location. The
// rules are in docs/analytics.md.
package report

import (
	"cmp"
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/database"
	"zapas/internal/problem"
)

var hundred = decimal.NewFromInt(100)

// Compute returns the report of kind at principal's location. principal needs the analytics section.
func Compute(ctx context.Context, db database.Querier, principal auth.Principal, kind api.ReportKind, filters api.ReportFilters) (api.Report, error) {
	if kind == api.ReportKindAbc {
		filters.Basis = cmp.Or(filters.Basis, new(api.AbcBasisRevenue))
	} else {
		filters.Basis = nil
	}
	s, err := loadScope(ctx, db, principal, filters)
	if err != nil {
		return api.Report{}, err
	}

	previous := s.period.getPrevious()
	report := api.Report{
		Kind: kind, Filters: s.filters, StepDayCount: s.period.getStepDayCount(),
		Headline: api.ReportHeadline{PreviousFrom: calendar.GetDate(previous.from), PreviousTo: calendar.GetDate(previous.getLastDay())},
		Items:    []api.ReportRow{}, Series: []api.ReportPoint{}, Suppliers: []api.ReportRow{}, Entries: []api.ReportEntry{},
	}
	switch kind {
	case api.ReportKindPurchasesByItem:
		err = s.fillPurchasesByItem(ctx, &report)
	case api.ReportKindPurchasesBySupplier:
		err = s.fillPurchasesBySupplier(ctx, &report)
	case api.ReportKindStockBalance:
		err = s.fillStockBalance(ctx, &report)
	case api.ReportKindProductMovement:
		err = s.fillProductMovement(ctx, &report)
	case api.ReportKindSales:
		err = s.fillSales(ctx, &report)
	case api.ReportKindAbc:
		err = s.fillABC(ctx, &report)
	default:
		err = problem.InvalidField("kind", "enum")
	}
	return report, err
}

// sortRows orders rows by value, the largest first, and then by name.
func sortRows(rows []api.ReportRow, getValue func(row *api.ReportRow) *decimal.Decimal) {
	type sortKey struct {
		value decimal.Decimal
		row   *api.ReportRow
	}
	// Decimals of one scale compare without allocating, and keys are cheaper to swap than rows.
	unsorted := slices.Clone(rows)
	keys := make([]sortKey, len(rows))
	for index := range unsorted {
		keys[index] = sortKey{amount.RoundMoney(*getValue(&unsorted[index])), &unsorted[index]}
	}
	slices.SortFunc(keys, func(a, b sortKey) int {
		return cmp.Or(b.value.Cmp(a.value), cmp.Compare(a.row.Name, b.row.Name))
	})
	for index, key := range keys {
		rows[index] = *key.row
	}
}

func getAmount(row *api.ReportRow) *decimal.Decimal { return row.Amount }

// ComputePercent returns part as a percentage of total with one decimal, or nil unless total is positive.
func ComputePercent(part, total decimal.Decimal) *decimal.Decimal {
	if !total.IsPositive() {
		return nil
	}
	return new(part.Mul(hundred).DivRound(total, 1))
}

// computePrice returns nil if qty is zero.
func computePrice(value, qty decimal.Decimal) *decimal.Decimal {
	if qty.IsZero() {
		return nil
	}
	return new(value.DivRound(qty, amount.PricePlaces))
}
