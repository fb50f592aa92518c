package document

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/problem"
)

// Dates outside these years are typing mistakes.
const (
	minYear = 2000
	maxYear = 2100
)

var maxVATRate = decimal.NewFromInt(100)

// createDraft returns the empty draft, at version 0, that a first write is applied to.
func createDraft(principal auth.Principal, id uuid.UUID, input api.DocumentInput, now time.Time) api.Document {
	draft := api.Document{
		ID:            id,
		FacilityID:    principal.FacilityID,
		LocationID:    principal.LocationID,
		Type:          input.Type,
		State:         api.DocumentStateDraft,
		Source:        *cmp.Or(input.Source, new(api.DocumentSourceManual)),
		PostingStatus: api.PostingStatusIdle,
		AttachmentIds: []uuid.UUID{},
		CreatedAt:     now,
	}
	draft.Section = GetSection(draft.Type, draft.Source)
	if principal.EmployeeID != uuid.Nil {
		draft.CreatedBy = &principal.EmployeeID
	}
	if input.CreatedAt != nil && input.CreatedAt.Before(now) {
		draft.CreatedAt = normalizeTime(*input.CreatedAt)
	}
	return draft
}

// applyInput returns document with the content of input and its derived figures.
func applyInput(document api.Document, input api.DocumentInput, items catalog.Items, timeZone *time.Location) (api.Document, error) {
	if err := validateHeader(document.Type, input); err != nil {
		return document, err
	}
	lines, err := resolveLines(input, items)
	if err != nil {
		return document, err
	}

	document.Date = calendar.GetDate(input.Date.Time)
	document.IsTimeDefaulted = input.IsTimeDefaulted || input.OccurredAt == nil
	if document.IsTimeDefaulted {
		document.OccurredAt = getDefaultTime(input.Date.Time, document.CreatedAt, timeZone)
	} else {
		document.OccurredAt = normalizeTime(*input.OccurredAt)
	}
	if number := strings.TrimSpace(input.Number); number != "" || IsPurchase(document.Type) {
		document.Number = number
	}
	document.Comment = input.Comment
	document.AttachmentIds = mergeIDs(document.AttachmentIds, input.AttachmentIds)
	applyTypeFields(&document, input)

	totals := amount.ComputeDocument(lines, document.PrintedTotal, document.PrintedVat)
	document.Total, document.Vat, document.ClaimTotal = totals.Total, totals.VAT, totals.ClaimTotal
	document.HasTotalMismatch, document.HasVatMismatch = totals.HasTotalMismatch, totals.HasVATMismatch
	document.Lines, document.LineCount, document.UnmappedLineCount = lines, len(lines), 0
	for _, line := range lines {
		if line.ItemID == nil || line.Factor == nil {
			document.UnmappedLineCount++
		}
	}
	return document, nil
}

// IsPurchase reports whether documents of documentType bring goods from a supplier.
func IsPurchase(documentType api.DocumentType) bool {
	return documentType == api.DocumentTypeReceipt || documentType == api.DocumentTypeCashPurchase ||
		documentType == api.DocumentTypeDirectNote
}

// applyTypeFields copies the fields that the document's type uses and ignores the others.
func applyTypeFields(document *api.Document, input api.DocumentInput) {
	switch document.Type {
	case api.DocumentTypeReceipt, api.DocumentTypeCashPurchase, api.DocumentTypeDirectNote:
		document.StoreToID, document.SupplierID = input.StoreToID, input.SupplierID
		document.PrintedTotal, document.PrintedVat = input.PrintedTotal, input.PrintedVat
	case api.DocumentTypeTransfer:
		document.StoreFromID, document.StoreToID = input.StoreFromID, input.StoreToID
	case api.DocumentTypeConsumption:
		document.StoreFromID = input.StoreFromID
		document.Reason = cmp.Or(input.Reason, new(api.ConsumptionReasonKitchenUse))
	case api.DocumentTypeProduction:
		document.StoreFromID = cmp.Or(input.StoreFromID, input.StoreToID)
		document.StoreToID = cmp.Or(input.StoreToID, input.StoreFromID)
		document.RecipeID, document.Portions = input.RecipeID, input.Portions
	case api.DocumentTypeStocktake:
		document.StoreToID = input.StoreToID
	}
}

// getDefaultTime returns createdAt if it falls on date in timeZone, and otherwise noon of date.
func getDefaultTime(date, createdAt time.Time, timeZone *time.Location) time.Time {
	if calendar.GetDate(createdAt.In(timeZone)) == calendar.GetDate(date) {
		return createdAt
	}
	return time.Date(date.Year(), date.Month(), date.Day(), 12, 0, 0, 0, timeZone).UTC()
}

func mergeIDs(ids, additions []uuid.UUID) []uuid.UUID {
	merged := slices.Clone(ids)
	for _, id := range additions {
		if !slices.Contains(merged, id) {
			merged = append(merged, id)
		}
	}
	return merged
}

// IsYearInRange reports whether a document may have the date or time value.
func IsYearInRange(value time.Time) bool {
	return value.Year() >= minYear && value.Year() <= maxYear
}

func validateHeader(documentType api.DocumentType, input api.DocumentInput) error {
	switch {
	case input.Type != documentType:
		return problem.InvalidField("type", "immutable")
	case !IsYearInRange(input.Date.Time):
		return problem.InvalidField("date", "range")
	case input.OccurredAt != nil && !IsYearInRange(*input.OccurredAt):
		return problem.InvalidField("occurred_at", "range")
	case !amount.IsInRange(input.Portions):
		return problem.InvalidField("portions", "range")
	case !amount.IsInRange(input.PrintedTotal):
		return problem.InvalidField("printed_total", "range")
	case !amount.IsInRange(input.PrintedVat):
		return problem.InvalidField("printed_vat", "range")
	case documentType == api.DocumentTypeTransfer && input.StoreFromID != nil && input.StoreToID != nil &&
		*input.StoreFromID == *input.StoreToID:
		return ErrSameStore
	}
	return nil
}

// resolveLines returns validated copies of the input's lines with their item, unit and factor resolved.
func resolveLines(input api.DocumentInput, items catalog.Items) ([]api.DocumentLine, error) {
	lines := make([]api.DocumentLine, len(input.Lines))
	seenIDs := make(map[uuid.UUID]bool, len(lines))
	for index, line := range input.Lines {
		if input.Type != api.DocumentTypeProduction {
			line.Kind = api.LineKindGoods
		} else if line.Kind == "" || line.Kind == api.LineKindGoods {
			line.Kind = api.LineKindIngredient
		}
		if !IsPurchase(input.Type) {
			line.AcceptedQty, line.ShortageReason = nil, ""
		}
		field, rule := findInvalidField(line)
		if seenIDs[line.ID] {
			field, rule = "id", "unique"
		}
		if field != "" {
			return nil, problem.InvalidField(fmt.Sprintf("lines.%d.%s", index, field), rule).With("line_id", line.ID)
		}
		seenIDs[line.ID] = true

		if line.ItemID != nil {
			item, err := items.Get(*line.ItemID)
			if err != nil {
				return nil, err
			}
			catalog.MapLine(&line, item)
		}
		lines[index] = line
	}
	return lines, nil
}

// findInvalidField returns the first field of line that breaks a rule, or "" if none does.
func findInvalidField(line api.DocumentLine) (field, rule string) {
	switch {
	case !amount.IsInRange(&line.Qty):
		return "qty", "range"
	case !amount.IsInRange(line.Price):
		return "price", "range"
	case !amount.IsInRange(line.Amount):
		return "amount", "range"
	case !amount.IsInRange(line.PrintedVat):
		return "printed_vat", "range"
	case !amount.IsInRange(line.Factor) || line.Factor != nil && line.Factor.IsZero():
		return "factor", "range"
	case !amount.IsInRange(line.VatRate) || line.VatRate != nil && line.VatRate.GreaterThan(maxVATRate):
		return "vat_rate", "range"
	case !amount.IsInRange(line.AcceptedQty):
		return "accepted_qty", "range"
	case line.AcceptedQty != nil && amount.RoundQty(*line.AcceptedQty).GreaterThan(amount.RoundQty(line.Qty)):
		return "accepted_qty", "above_qty"
	}
	return "", ""
}
