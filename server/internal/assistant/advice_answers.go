package assistant

import (
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/finding"
	"zapas/internal/report"
)

func (t *tools) answerNorms(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultNormDayCount)
	rows, err := report.ListConsumption(ctx, t.db, t.principal, s.filters)
	if err != nil {
		return answer{}, err
	}
	rows = slices.DeleteFunc(rows, func(row report.Consumption) bool { return !s.includes(row.ItemID) })
	describeRow := func(row report.Consumption) values {
		return values{
			"Actual": t.formatQty(row.ActualQty, row.Unit), "Norm": t.formatQty(row.NormQty, row.Unit),
			"Change": t.formatChange(report.ComputePercent(row.ActualQty.Sub(row.NormQty), row.NormQty)),
		}
	}
	data, key := t.describe(s), "norms.list"
	switch {
	case len(rows) == 0:
		key = "norms.none"
	case s.filters.ItemID != nil:
		key, data["Row"], data["Figure"] = "norms.item", describeRow(rows[0]), t.formatQty(rows[0].ActualQty, rows[0].Unit)
		rows = nil
	default:
		rows = slices.DeleteFunc(rows, func(row report.Consumption) bool { return !row.ExcessValue.IsPositive() })
		data["Count"], data["Figure"] = len(rows), t.formatMoney(sumValues(rows, func(row report.Consumption) *decimal.Decimal { return &row.ExcessValue }))
	}
	result := t.formatAnswer(key, data)
	result.details.Rows = listRows(rows, func(row report.Consumption) api.AssistantRow {
		return api.AssistantRow{Label: row.Name, Caption: t.format("norms.row", describeRow(row)), Value: t.formatRowMoney(row.ExcessValue)}
	})
	return t.withReport(result, api.ReportKindProductMovement, s.filters), nil
}

func (t *tools) answerFindings(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultDayCount)
	findings, err := finding.List(ctx, t.db, t.principal)
	if err != nil {
		return answer{}, err
	}
	var kind api.FindingKind
	reportKind := api.ReportKindProductMovement
	if t.plan.HasAspect("rise") {
		kind, reportKind = api.FindingKindPriceRise, api.ReportKindPurchasesByItem
	} else if t.plan.HasAspect("idle") {
		kind = api.FindingKindIdleStock
	}
	findings = slices.DeleteFunc(findings, func(current api.Finding) bool {
		isElsewhere := s.filters.StoreID != nil && current.StoreID != nil && *current.StoreID != *s.filters.StoreID
		return kind != "" && current.Kind != kind || !s.includes(current.ItemID) || isElsewhere
	})
	rows := listRows(findings, func(current api.Finding) api.AssistantRow {
		detail := values{"Change": t.formatChange(current.Detail.Percent), "DayCount": 0}
		if current.Detail.IdleDayCount != nil {
			detail["DayCount"] = *current.Detail.IdleDayCount
		}
		return api.AssistantRow{Label: current.ItemName, Caption: t.format("finding."+string(current.Kind), detail), Value: t.formatRowMoney(current.Amount)}
	})
	data := t.describe(s)
	data["Count"], data["Kind"] = len(findings), string(kind)
	if len(findings) > 0 {
		data["Leader"], data["Figure"] = rows[0], rows[0].Value
		s.filters.ItemID, s.filters.Category = &findings[0].ItemID, nil
		if findings[0].Kind == api.FindingKindPriceRise {
			reportKind = api.ReportKindPurchasesByItem
		}
	}
	result := t.withReport(t.formatAnswer("findings", data), reportKind, s.filters)
	result.details.Rows, result.action.List = rows, new(api.AssistantActionListFindings)
	return result, nil
}

// answerReorder is for the whole location, because an order is.
func (t *tools) answerReorder(ctx context.Context) (answer, error) {
	t.plan.Period, t.plan.StoreID = nil, nil
	s := t.newSelection(defaultDayCount)
	rows, err := report.ListReorders(ctx, t.db, t.principal)
	if err != nil {
		return answer{}, err
	}
	rows = slices.DeleteFunc(rows, func(row api.ReorderItem) bool {
		return !s.includes(row.ItemID) || s.filters.SupplierID != nil && (row.SupplierID == nil || *row.SupplierID != *s.filters.SupplierID)
	})
	data := t.describe(s)
	if data["Count"] = len(rows); len(rows) > 0 {
		data["Leader"], data["Figure"] = rows[0].Name, t.formatQty(rows[0].OrderQty, rows[0].Unit)
	}
	result := t.withReport(t.formatAnswer("reorder", data), api.ReportKindStockBalance, s.filters)
	result.action.List = new(api.AssistantActionListReorder)
	result.details.Rows = listRows(rows, func(row api.ReorderItem) api.AssistantRow {
		caption := t.format("reorder.row", values{"Qty": t.formatQty(row.Qty, row.Unit), "Supplier": t.getSupplierName(row.SupplierID)})
		return api.AssistantRow{Label: row.Name, Caption: caption, Value: t.formatQty(row.OrderQty, row.Unit)}
	})
	return result, nil
}
