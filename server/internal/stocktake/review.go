package stocktake

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/problem"
)

// Review compares the count id with the book: what posting would give, or what it gave.
func Review(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (review api.StocktakeReview, err error) {
	// The version is read first, so a Post with it is refused if an entry arrives meanwhile.
	if review.Summary, err = getSummary(ctx, db, principal, id); err != nil {
		return review, err
	}
	summary, facilityID := review.Summary, principal.FacilityID
	if summary.StoreID == nil {
		return review, problem.Invalid("document_incomplete", "the stocktake has no store_to_id").With("field", "store_to_id")
	}
	counts, err := ListCounts(ctx, db, facilityID, summary.ID)
	if err != nil {
		return review, err
	}
	variances, err := ledger.ComputeVariances(ctx, db, facilityID, *summary.StoreID, summary.ID, counts)
	if err != nil {
		return review, err
	}
	addDifferences(&review, counts, variances)

	if review.Uncounted, err = listUncounted(ctx, db, facilityID, summary, counts); err != nil {
		return review, err
	}
	review.LateEntries, err = listEntries(ctx, db, facilityID, summary.ID, `e.is_late = $3 AND NOT e.is_undone`, true)
	return review, err
}

func addDifferences(review *api.StocktakeReview, counts []ledger.Count, variances []ledger.Variance) {
	review.Differences = make([]api.CountDifference, len(counts))
	for index, variance := range variances {
		review.Differences[index] = api.CountDifference{
			ItemID: variance.ItemID, CountedQty: counts[index].Qty, CountedAt: counts[index].CountedAt,
			BookQty: variance.BookQty, Qty: variance.Qty, Value: variance.Value,
			HasMoved: variance.HasMoved, HasNoCost: variance.HasNoCost, IsEstimated: variance.IsEstimated,
		}
		if variance.Value.IsNegative() {
			review.ShortageValue = review.ShortageValue.Sub(variance.Value)
		} else {
			review.SurplusValue = review.SurplusValue.Add(variance.Value)
		}
	}
	slices.SortStableFunc(review.Differences, func(a, b api.CountDifference) int {
		return cmp.Or(b.Value.Abs().Cmp(a.Value.Abs()), b.Qty.Abs().Cmp(a.Qty.Abs()))
	})
}

func listUncounted(ctx context.Context, db database.Querier, facilityID uuid.UUID, summary api.StocktakeSummary, counts []ledger.Count) ([]api.StockBalance, error) {
	if summary.State != api.DocumentStateDraft {
		return []api.StockBalance{}, nil
	}
	balances, err := ledger.ListBalances(ctx, db, facilityID, ledger.BalanceFilter{StoreIDs: []uuid.UUID{*summary.StoreID}})
	if err != nil {
		return nil, err
	}
	isCounted := make(map[uuid.UUID]bool, len(counts))
	for _, count := range counts {
		isCounted[count.ItemID] = true
	}
	uncounted := []api.StockBalance{}
	for _, balance := range balances {
		if !isCounted[balance.ItemID] && !balance.Qty.IsZero() {
			uncounted = append(uncounted, balance)
		}
	}
	slices.SortFunc(uncounted, func(a, b api.StockBalance) int {
		return cmp.Or(b.StockValue.Abs().Cmp(a.StockValue.Abs()), bytes.Compare(a.ItemID[:], b.ItemID[:]))
	})
	return uncounted, nil
}
