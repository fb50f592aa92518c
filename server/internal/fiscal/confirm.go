package fiscal

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/problem"
)

const maxSelectionSize = 200

// Errors of Confirm.
var (
	ErrSelectionTooLarge = problem.TooLarge("cash_receipt_selection_too_large", "receipts has more entries than the limit", maxSelectionSize)
	ErrNoLinesLeft       = problem.Invalid("cash_receipt_no_lines_left", "excluded_line_indexes leaves no line")
)

// Confirm creates a draft cash purchase from each receipt, in its own transaction, so that one
// refusal stops no other. A receipt that was not fetched gives a draft with its date and sum only.
func Confirm(ctx context.Context, db database.Querier, principal auth.Principal, selections []api.CashReceiptSelection) (api.CashPurchaseResultList, error) {
	if len(selections) > maxSelectionSize {
		return api.CashPurchaseResultList{}, ErrSelectionTooLarge
	}
	results := make([]api.CashPurchaseResult, len(selections))
	for index, selection := range selections {
		var documentID *uuid.UUID
		err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) (err error) {
			documentID, err = confirmReceipt(ctx, tx, principal, selection)
			return err
		})
		results[index] = api.CashPurchaseResult{ID: selection.ID, DocumentID: documentID, Error: problem.ToJobError(err)}
		if err != nil && results[index].Error == nil {
			return api.CashPurchaseResultList{}, err
		}
	}
	return api.CashPurchaseResultList{Items: results}, nil
}

func confirmReceipt(ctx context.Context, tx pgx.Tx, principal auth.Principal, selection api.CashReceiptSelection) (*uuid.UUID, error) {
	receipt, err := lockReceipt(ctx, tx, principal, selection.ID)
	switch {
	case err != nil:
		return nil, err
	case receipt.DocumentID != nil:
		return receipt.DocumentID, nil
	case receipt.IsRemoved:
		return nil, problem.ErrNotFound
	case receipt.Status == api.CashReceiptStatusDuplicate:
		return nil, ErrDuplicate
	case !receipt.CanConfirm:
		return nil, ErrNotPurchase
	}

	input, err := buildPurchase(receipt, selection.ExcludedLineIndexes, principal.TimeZone)
	if err != nil {
		return nil, err
	}
	if name := cmp.Or(receipt.SellerName, receipt.SellerTaxID); name != "" {
		seller, err := catalog.FindOrCreateSupplier(ctx, tx, principal.FacilityID, api.SupplierInput{Name: name, TaxID: receipt.SellerTaxID})
		if err != nil {
			return nil, err
		}
		input.SupplierID = &seller.ID
	}
	if input.StoreToID, err = document.FindDefaultStore(ctx, tx, principal, input.SupplierID); err != nil {
		return nil, err
	}
	if err := catalog.MatchLines(ctx, tx, principal.FacilityID, input.SupplierID, input.Lines); err != nil {
		return nil, err
	}
	purchase, err := document.Save(ctx, tx, principal, uuid.New(), input)
	if err != nil {
		return nil, err
	}
	return &purchase.ID, updateReceipt(ctx, tx, principal.FacilityID, receipt.ID, `document_id = $3, fetch_at = NULL`, purchase.ID)
}

// buildPurchase takes the excluded lines off the printed total, so that the rest still matches it.
func buildPurchase(receipt storedReceipt, excludedIndexes []int, timeZone *time.Location) (api.DocumentInput, error) {
	// The seller's clock can be ahead of the facility's.
	occurredAt := slices.MinFunc([]time.Time{receipt.IssuedAt, time.Now()}, time.Time.Compare)
	input := api.DocumentInput{
		Type:       api.DocumentTypeCashPurchase,
		Source:     new(api.DocumentSourceQr),
		Number:     receipt.Number,
		Date:       openapi.Date{Time: receipt.IssuedAt.In(timeZone)},
		OccurredAt: &occurredAt,
	}
	if receipt.AttachmentID != nil {
		input.AttachmentIds = []uuid.UUID{*receipt.AttachmentID}
	}
	if slices.ContainsFunc(excludedIndexes, func(index int) bool { return index >= len(receipt.Lines) }) {
		return input, problem.InvalidField("excluded_line_indexes", "range")
	}
	total := receipt.Sum
	for index, line := range receipt.Lines {
		if slices.Contains(excludedIndexes, index) {
			total = total.Sub(line.Amount)
			continue
		}
		input.Lines = append(input.Lines, api.DocumentLine{
			ID: uuid.New(), RawText: line.Name, Gtin: line.Gtin, Qty: line.Qty, Unit: line.Unit,
			Amount: &line.Amount, VatRate: line.VatRate, PrintedVat: line.Vat,
		})
	}
	if len(excludedIndexes) > 0 && len(input.Lines) == 0 {
		return input, ErrNoLinesLeft
	}
	input.PrintedTotal = &total
	return input, nil
}
