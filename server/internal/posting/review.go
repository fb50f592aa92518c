package posting

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/stocktake"
)

// ReviewStocktake is stocktake.Review against the book that posting would give:
// with the posted sales of the day divided around the counts. It changes nothing.
func ReviewStocktake(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (review api.StocktakeReview, err error) {
	review, err = stocktake.Review(ctx, db, principal, id)
	if err != nil || review.Summary.State == api.DocumentStatePosted || len(review.Differences) == 0 {
		return review, err
	}
	change := countChange{stocktakeID: review.Summary.ID, isPost: true}
	for _, difference := range review.Differences {
		count := ledger.Count{ItemID: difference.ItemID, Qty: difference.CountedQty, CountedAt: difference.CountedAt}
		change.counts = append(change.counts, count.ToMovement(*review.Summary.StoreID))
	}
	// Most counts divide no sales, and then the review does not wait for the ledger's lock.
	if ids, err := listAffectedSales(ctx, db, principal.FacilityID, principal.LocationID, change); err != nil || len(ids) == 0 {
		return review, err
	}

	tx, err := db.Begin(ctx)
	if err != nil {
		return review, fmt.Errorf("begin review of stocktake %s: %w", id, err)
	}
	defer func() { err = errors.Join(err, tx.Rollback(ctx)) }()
	writer, err := ledger.Lock(ctx, tx, principal.FacilityID)
	if err != nil {
		return review, err
	}
	sales, err := splitPostedSales(ctx, tx, writer, principal.FacilityID, principal.LocationID, change)
	if err != nil || len(sales) == 0 {
		return review, err
	}
	if _, err := writer.Apply(ctx, sales...); err != nil {
		return review, err
	}
	return stocktake.Review(ctx, tx, principal, id)
}
