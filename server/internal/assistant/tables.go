package assistant

import (
	"context"
	"slices"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/catalog"
	"zapas/internal/document"
	"zapas/internal/report"
	"zapas/internal/stocktake"
)

// maxComparisonRowCount is larger than maxRowCount, because no report shows the rest of a comparison.
const maxComparisonRowCount = 30

// buildTableLines leaves matching to package catalog, which remembers what users mapped.
func (t *tools) buildTableLines() []api.DocumentLine {
	var lines []api.DocumentLine
	for _, line := range t.plan.Lines {
		built := api.DocumentLine{ID: uuid.New(), RawText: line.Text, Qty: line.Qty, Unit: line.Unit, Amount: line.Amount}
		if line.Amount == nil {
			built.Price = line.Price
		}
		lines = append(lines, built)
	}
	return lines
}

func (t *tools) draftStocktake(ctx context.Context) (answer, error) {
	if err := t.checkDraftAccess(api.DocumentTypeStocktake); err != nil {
		return answer{}, err
	}
	if ok, err := t.resolveStore(ctx, nil); !ok {
		return t.ask(planner.Gap{Kind: planner.GapStore}), err
	}
	draft, err := stocktake.CreateDraft(ctx, t.db, t.principal, uuid.New(), *t.plan.StoreID, api.DocumentSourceAssistant, t.buildTableLines())
	t.plan.Lines = nil
	return t.describeDraft(draft), err
}

// draftTableReceipt saves a waybill that came as a spreadsheet.
func (t *tools) draftTableReceipt(ctx context.Context) (result answer, err error) {
	input := api.DocumentInput{
		Type: api.DocumentTypeReceipt, Source: new(api.DocumentSourceAssistant), Date: openapi.Date{Time: t.today}, IsTimeDefaulted: true,
		SupplierID: t.plan.SupplierID, StoreToID: t.plan.StoreID, Lines: t.buildTableLines(),
	}
	if input.StoreToID == nil {
		if input.StoreToID, err = document.FindDefaultStore(ctx, t.db, t.principal, input.SupplierID); err != nil {
			return result, err
		}
	}
	if err := catalog.MatchLines(ctx, t.db, t.principal.FacilityID, input.SupplierID, input.Lines); err != nil {
		return result, err
	}
	draft, err := document.Save(ctx, t.db, t.principal, uuid.New(), input)
	t.plan.Lines = nil
	return t.describeDraft(draft), err
}

type priceComparison struct {
	item                  api.Item
	offered, paid, change decimal.Decimal
}

// comparePriceList compares each offer with the average price paid to any supplier.
func (t *tools) comparePriceList(ctx context.Context) (answer, error) {
	offers := t.plan.Lines
	t.plan.Lines, t.plan.SupplierID, t.plan.StoreID = nil, nil, nil
	s := t.newSelection(defaultPriceDayCount)
	purchases, err := t.computeReport(ctx, api.ReportKindPurchasesByItem, s)
	if err != nil {
		return answer{}, err
	}
	paidPrices := map[uuid.UUID]*decimal.Decimal{}
	for _, row := range purchases.Items {
		paidPrices[*row.ItemID] = row.Price
	}
	var comparisons []priceComparison
	for _, offer := range offers {
		if len(offer.ItemIDs) != 1 || offer.IsDoubtful {
			continue
		}
		item := t.index.ItemsByID[offer.ItemIDs[0]]
		paid, factor := paidPrices[item.ID], catalog.FindFactor(item, offer.Unit, offer.Text)
		if paid != nil && paid.IsPositive() && factor != nil {
			offered := offer.Price.Div(*factor)
			comparisons = append(comparisons, priceComparison{item, offered, *paid, *report.ComputePercent(offered.Sub(*paid), *paid)})
		}
	}
	sortRows(comparisons, true, func(current priceComparison) *decimal.Decimal { return &current.change })

	countWithSign := func(sign int) int {
		return len(slices.DeleteFunc(slices.Clone(comparisons), func(current priceComparison) bool { return current.change.Sign() != sign }))
	}
	data := t.describe(s)
	data["Count"], data["LowerCount"], data["HigherCount"], data["SkippedCount"] = len(comparisons), countWithSign(-1), countWithSign(1), len(offers)-len(comparisons)
	result := t.formatAnswer("price_list", data)
	for _, current := range comparisons[:min(len(comparisons), maxComparisonRowCount)] {
		caption := t.format("price_list.row", values{"Offered": t.formatPrice(current.offered, current.item.Unit), "Paid": t.formatMoney(current.paid)})
		result.details.Rows = append(result.details.Rows, api.AssistantRow{Label: current.item.Name, Caption: caption, Value: t.formatChange(&current.change)})
	}
	return t.withReport(result, api.ReportKindPurchasesByItem, s.filters), nil
}
