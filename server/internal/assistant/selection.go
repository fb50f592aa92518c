package assistant

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/report"
)

const (
	// maxRowCount is how many rows an answer lists; its report has the rest.
	maxRowCount = 5
	// The days of a question without a period.
	defaultDayCount      = 30
	defaultPriceDayCount = 90
	defaultNormDayCount  = 7
)

// selection is the scope of a question. A report filters by one item or one category, so several
// items and exclusions are applied to its rows.
type selection struct {
	filters api.ReportFilters
	period  planner.Period
	// itemIDs is nil for all items.
	itemIDs, excludedItemIDs []uuid.UUID
}

func (t *tools) newSelection(dayCount int) selection {
	s := selection{period: planner.Period{From: t.today.AddDate(0, 0, 1-dayCount), To: t.today}, excludedItemIDs: t.plan.ExcludedItemIDs}
	if t.plan.Period != nil {
		s.period = *t.plan.Period
	}
	s.filters = api.ReportFilters{
		From: &openapi.Date{Time: s.period.From}, To: &openapi.Date{Time: s.period.To}, StoreID: t.plan.StoreID, SupplierID: t.plan.SupplierID,
	}
	for _, line := range t.plan.Lines {
		s.itemIDs = append(s.itemIDs, line.ItemIDs...)
	}
	if t.plan.Category != "" {
		s.itemIDs, s.filters.Category = t.index.ListCategoryItemIDs(t.plan.Category), new(t.plan.Category)
	} else if len(s.itemIDs) == 1 {
		s.filters.ItemID = &s.itemIDs[0]
	}
	return s
}

// narrowToClosestItem is for answers about one item. It returns the names of the other candidates.
func (t *tools) narrowToClosestItem() []string {
	if len(t.plan.Lines) != 1 {
		return nil
	}
	ids := t.plan.Lines[0].ItemIDs
	t.plan.Lines = []planner.Line{{Text: t.plan.Lines[0].Text, ItemIDs: ids[:1]}}
	return t.listItemNames(ids[1:min(len(ids), maxChoiceCount)])
}

func (s selection) includes(itemID uuid.UUID) bool {
	return (s.itemIDs == nil || slices.Contains(s.itemIDs, itemID)) && !slices.Contains(s.excludedItemIDs, itemID)
}

func (s selection) selectRows(rows []api.ReportRow) []api.ReportRow {
	return slices.DeleteFunc(rows, func(row api.ReportRow) bool { return row.ItemID != nil && !s.includes(*row.ItemID) })
}

// isFilteredByReport reports whether the report's totals are the selection's.
func (s selection) isFilteredByReport() bool {
	return s.excludedItemIDs == nil && (s.itemIDs == nil || s.filters.ItemID != nil || s.filters.Category != nil)
}

// describe returns the template fields that say what a figure covers.
func (t *tools) describe(s selection) values {
	subject := t.plan.Category
	if subject == "" {
		subject = t.joinItemNames(s.itemIDs)
	}
	return values{
		"Subject": subject, "Excluded": t.joinItemNames(s.excludedItemIDs), "Period": t.formatPeriod(s.period, t.today),
		"Store": t.getStoreName(s.filters.StoreID), "Supplier": t.getSupplierName(s.filters.SupplierID),
	}
}

func (t *tools) joinItemNames(ids []uuid.UUID) string {
	const maxNameCount = 4
	if len(ids) > maxNameCount {
		return t.format("names", values{"Names": strings.Join(t.listItemNames(ids[:maxNameCount-1]), ", "), "Count": len(ids) - maxNameCount + 1})
	}
	return strings.Join(t.listItemNames(ids), ", ")
}

// computeReport returns the report of kind with only the rows of s.
func (t *tools) computeReport(ctx context.Context, kind api.ReportKind, s selection) (api.Report, error) {
	result, err := report.Compute(ctx, t.db, t.principal, kind, s.filters)
	result.Items = s.selectRows(result.Items)
	return result, err
}

// withReport adds Open report, for an employee who can open it.
func (t *tools) withReport(result answer, kind api.ReportKind, filters api.ReportFilters) answer {
	if t.principal.HasSection(api.SectionAnalytics) {
		result.action = &api.AssistantAction{Type: api.AssistantActionTypeOpenReport, Report: &kind, Filters: &filters}
	}
	return result
}

// listRows words the first rows of an answer.
func listRows[Row any](rows []Row, toRow func(Row) api.AssistantRow) []api.AssistantRow {
	var result []api.AssistantRow
	for _, row := range rows[:min(len(rows), maxRowCount)] {
		result = append(result, toRow(row))
	}
	return result
}

func sumValues[Row any](rows []Row, getValue func(Row) *decimal.Decimal) decimal.Decimal {
	total := decimal.Zero
	for _, row := range rows {
		total = total.Add(*getValue(row))
	}
	return total
}

// sortRows orders rows by value, the largest first unless isAscending.
func sortRows[Row any](rows []Row, isAscending bool, getValue func(Row) *decimal.Decimal) {
	slices.SortStableFunc(rows, func(a, b Row) int {
		if isAscending {
			a, b = b, a
		}
		return getValue(b).Cmp(*getValue(a))
	})
}

func getAmount(row api.ReportRow) *decimal.Decimal { return row.Amount }

func (t *tools) toAmountRow(row api.ReportRow) api.AssistantRow {
	result := api.AssistantRow{Label: row.Name, Value: t.formatRowMoney(*row.Amount)}
	if row.Qty != nil {
		result.Caption = t.formatQty(*row.Qty, *row.Unit)
	}
	return result
}
