package assistant

import (
	"cmp"
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/report"
)

func (t *tools) answerPurchases(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultDayCount)
	purchases, err := t.computeReport(ctx, api.ReportKindPurchasesByItem, s)
	if err != nil {
		return answer{}, err
	}
	data, rows := t.describe(s), purchases.Items
	data["Figure"], data["IsEmpty"] = t.formatMoney(sumValues(rows, getAmount)), len(rows) == 0
	if s.isFilteredByReport() {
		data["Count"] = *purchases.Totals.DocumentCount
	}
	if s.filters.ItemID != nil && len(rows) == 1 {
		data["Qty"], rows = t.formatQty(*rows[0].Qty, *rows[0].Unit), t.nameSuppliers(purchases.Suppliers)
	}
	sortRows(rows, t.plan.HasAspect("least"), getAmount)
	result := t.formatAnswer("purchases", data)
	result.details.Rows = listRows(rows, t.toAmountRow)

	kind := api.ReportKindPurchasesByItem
	if s.filters.SupplierID != nil && s.itemIDs == nil && t.plan.HasAspect("spend") {
		kind = api.ReportKindPurchasesBySupplier
	}
	return t.withReport(result, kind, s.filters), nil
}

// nameSuppliers labels the row of the purchases that have no supplier.
func (t *tools) nameSuppliers(rows []api.ReportRow) []api.ReportRow {
	for index := range rows {
		rows[index].Name = cmp.Or(rows[index].Name, t.format("no_supplier", nil))
	}
	return rows
}

func (t *tools) answerSuppliers(ctx context.Context) (answer, error) {
	choices := t.narrowToClosestItem()
	t.plan.ExcludedItemIDs = nil
	s := t.newSelection(defaultDayCount)
	if !s.isFilteredByReport() {
		return t.answerPurchases(ctx)
	}
	purchases, err := t.computeReport(ctx, api.ReportKindPurchasesBySupplier, s)
	if err != nil {
		return answer{}, err
	}
	data, rows := t.describe(s), t.nameSuppliers(purchases.Items)
	data["IsEmpty"], data["IsLeast"], data["Total"] = len(rows) == 0, t.plan.HasAspect("least"), t.formatMoney(purchases.Headline.Value)
	sortRows(rows, t.plan.HasAspect("least"), getAmount)
	key := "purchases"
	if len(rows) > 0 {
		key, data["Leader"], data["Figure"] = "suppliers", rows[0].Name, t.formatMoney(*rows[0].Amount)
	}
	result := t.formatAnswer(key, data)
	result.details.Rows, result.details.Choices = listRows(rows, t.toAmountRow), choices
	return t.withReport(result, api.ReportKindPurchasesBySupplier, s.filters), nil
}

func getPrice(row api.ReportRow) *decimal.Decimal { return cmp.Or(row.LastPrice, row.Price) }

func (t *tools) answerPrice(ctx context.Context) (answer, error) {
	choices := t.narrowToClosestItem()
	s := t.newSelection(defaultPriceDayCount)
	purchases, err := t.computeReport(ctx, api.ReportKindPurchasesByItem, s)
	if err != nil {
		return answer{}, err
	}
	data, key, rows := t.describe(s), "price.list", purchases.Items
	if s.filters.ItemID != nil {
		rows = t.nameSuppliers(purchases.Suppliers)
	}
	rows = slices.DeleteFunc(rows, func(row api.ReportRow) bool { return getPrice(row) == nil })
	sortRows(rows, s.filters.ItemID != nil || t.plan.HasAspect("cheap", "least"), getPrice)
	totals := purchases.Totals
	switch {
	case len(rows) == 0:
		key, data["IsEmpty"] = "purchases", true
	case s.filters.ItemID == nil || t.plan.HasAspect("cheap") || totals.LastPrice == nil || totals.Price == nil:
		data["Leader"], data["Figure"], data["Count"] = rows[0].Name, t.formatPrice(*getPrice(rows[0]), *rows[0].Unit), len(rows)
		if s.filters.ItemID != nil {
			key = "price.cheapest"
		}
	default:
		key, data["Figure"], data["Average"] = "price.item", t.formatPrice(*totals.LastPrice, *totals.Unit), t.formatPrice(*totals.Price, *totals.Unit)
		if change := report.ComputePercent(totals.LastPrice.Sub(*totals.Price), *totals.Price); change != nil && !change.IsZero() {
			data["Change"] = t.formatChange(change)
		}
	}
	result := t.formatAnswer(key, data)
	result.details.Choices, result.details.Rows = choices, listRows(rows, func(row api.ReportRow) api.AssistantRow {
		return api.AssistantRow{Label: row.Name, Value: t.formatPrice(*getPrice(row), *row.Unit)}
	})
	return t.withReport(result, api.ReportKindPurchasesByItem, s.filters), nil
}

// salesMetric is what a sales answer ranks its dishes by.
type salesMetric struct {
	getValue func(api.ReportRow) *decimal.Decimal
	format   func(api.ReportRow) string
}

func (t *tools) chooseSalesMetric() salesMetric {
	newMoneyMetric := func(getValue func(api.ReportRow) *decimal.Decimal) salesMetric {
		return salesMetric{getValue, func(row api.ReportRow) string { return t.formatRowMoney(*getValue(row)) }}
	}
	switch {
	case t.plan.HasAspect("food_cost"):
		return salesMetric{
			func(row api.ReportRow) *decimal.Decimal { return cmp.Or(row.FoodCostPercent, &decimal.Zero) },
			func(row api.ReportRow) string { return t.formatPercent(row.FoodCostPercent) },
		}
	case t.plan.HasAspect("margin"):
		return newMoneyMetric(func(row api.ReportRow) *decimal.Decimal { return row.Margin })
	case t.plan.HasAspect("popular"):
		return salesMetric{
			func(row api.ReportRow) *decimal.Decimal { return row.Qty },
			func(row api.ReportRow) string { return t.formatQty(*row.Qty, *row.Unit) },
		}
	default:
		return newMoneyMetric(func(row api.ReportRow) *decimal.Decimal { return row.Revenue })
	}
}

func (t *tools) answerSales(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultDayCount)
	sales, err := t.computeReport(ctx, api.ReportKindSales, s)
	if err != nil {
		return answer{}, err
	}
	data, rows, metric := t.describe(s), sales.Items, t.chooseSalesMetric()
	if len(rows) == 0 {
		return t.withReport(t.formatAnswer("sales.none", data), api.ReportKindSales, s.filters), nil
	}
	revenue := sumValues(rows, func(row api.ReportRow) *decimal.Decimal { return row.Revenue })
	margin := sumValues(rows, func(row api.ReportRow) *decimal.Decimal { return row.Margin })
	data["Revenue"], data["Margin"] = t.formatMoney(revenue), t.formatMoney(margin)
	data["FoodCost"] = t.formatPercent(report.ComputePercent(revenue.Sub(margin), revenue))
	data["Figure"] = data["Revenue"]
	if t.plan.HasAspect("food_cost") {
		data["Figure"] = data["FoodCost"]
	} else if t.plan.HasAspect("margin") {
		data["Figure"] = data["Margin"]
	}
	sortRows(rows, t.plan.HasAspect("least"), metric.getValue)
	if len(rows) == 1 {
		data["Qty"], rows = t.formatQty(*rows[0].Qty, *rows[0].Unit), nil
	} else if t.plan.HasAspect("most", "least", "popular") {
		data["Leader"], data["IsLeast"], data["Figure"] = rows[0].Name, t.plan.HasAspect("least"), metric.format(rows[0])
	}
	result := t.formatAnswer("sales", data)
	result.details.Rows = listRows(rows, func(row api.ReportRow) api.AssistantRow {
		return api.AssistantRow{Label: row.Name, Value: metric.format(row)}
	})
	return t.withReport(result, api.ReportKindSales, s.filters), nil
}

func (t *tools) answerABC(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultDayCount)
	basis := api.AbcBasisRevenue
	if t.plan.HasAspect("margin") {
		basis = api.AbcBasisMargin
	} else if t.plan.HasAspect("purchase", "spend") {
		basis = api.AbcBasisPurchases
	}
	// An item has a class only among all items.
	s.filters.Basis, s.filters.ItemID = &basis, nil
	analysis, err := t.computeReport(ctx, api.ReportKindAbc, s)
	if err != nil {
		return answer{}, err
	}
	data := t.describe(s)
	data["Basis"], data["IsEmpty"] = string(basis), len(analysis.Items) == 0
	for _, class := range []api.AbcClass{api.AbcClassA, api.AbcClassB, api.AbcClassC} {
		rows := slices.DeleteFunc(slices.Clone(analysis.Items), func(row api.ReportRow) bool { return *row.Class != class })
		if data[string(class)] = len(rows); class == api.AbcClassA {
			data["Figure"] = t.formatMoney(sumValues(rows, getAmount))
		}
	}
	result := t.formatAnswer("abc", data)
	result.details.Rows = listRows(analysis.Items, func(row api.ReportRow) api.AssistantRow {
		return api.AssistantRow{Label: row.Name, Caption: string(*row.Class) + " · " + t.formatPercent(row.Share), Value: t.formatRowMoney(*row.Amount)}
	})
	return t.withReport(result, api.ReportKindAbc, s.filters), nil
}
