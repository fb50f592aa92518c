package report

import (
	"context"

	"github.com/shopspring/decimal"

	"zapas/api"
)

// The cumulative shares at which classes A and B end.
var classAShare, classBShare = decimal.New(80, -2), decimal.New(95, -2)

func (s *scope) fillABC(ctx context.Context, report *api.Report) (err error) {
	if *s.filters.Basis == api.AbcBasisPurchases {
		err = s.fillPurchasesByItem(ctx, report)
	} else {
		err = s.fillSalesFigures(ctx, report, *s.filters.Basis)
	}
	classifyRows(report.Items)
	return err
}

// classifyRows needs rows in descending order of amount. A row belongs to the class in which it
// starts, so the largest is always A. A row without a positive amount is C and has no share.
func classifyRows(rows []api.ReportRow) {
	var total, cumulative decimal.Decimal
	for _, row := range rows {
		if row.Amount.IsPositive() {
			total = total.Add(*row.Amount)
		}
	}
	classAEnd, classBEnd := total.Mul(classAShare), total.Mul(classBShare)
	for index := range rows {
		row := &rows[index]
		switch {
		case cumulative.LessThan(classAEnd):
			row.Class = new(api.AbcClassA)
		case cumulative.LessThan(classBEnd):
			row.Class = new(api.AbcClassB)
		default:
			row.Class = new(api.AbcClassC)
		}
		row.Share = nil
		if row.Amount.IsPositive() {
			cumulative = cumulative.Add(*row.Amount)
			row.Share, row.CumulativeShare = ComputePercent(*row.Amount, total), ComputePercent(cumulative, total)
		}
	}
}
