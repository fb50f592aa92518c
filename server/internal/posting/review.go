package posting

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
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

	tx, err := db.Begin(ctx)
	if err != nil {
		return review, fmt.Errorf("begin review of stocktake %s: %w", id, err)
	}
	defer func() { err = errors.Join(err, tx.Rollback(ctx)) }()
	o := &Operation{tx: tx, principal: principal}
	if o.writer, err = ledger.Lock(ctx, tx, principal.FacilityID); err != nil {
		return review, err
	}
	if o.Document, err = document.Load(ctx, tx, principal.FacilityID, review.Summary.ID); err != nil {
		return review, err
	}
	if o.Document.UnmappedLineCount > 0 {
		return review, nil
	}
	counts, err := buildStocktake(ctx, tx, o.Document)
	if err != nil || len(counts) == 0 {
		return review, err
	}
	sales, err := o.splitPostedSales(ctx, counts, counts)
	if err != nil || len(sales) == 0 {
		return review, err
	}
	if _, err := o.writer.Apply(ctx, sales...); err != nil {
		return review, err
	}
	return stocktake.Review(ctx, tx, principal, id)
}
