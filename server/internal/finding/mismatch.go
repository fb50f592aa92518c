package finding

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/report"
)

const mismatchDayCount = 7

var maxMismatchShare = decimal.New(10, -2)

// detectMismatches compares the seven days that end today, over all stores of the location.
func detectMismatches(ctx context.Context, db database.Querier, principal auth.Principal, now time.Time) ([]detection, error) {
	week := createDetail(now.AddDate(0, 0, 1-mismatchDayCount), now)
	consumptions, err := report.ListConsumption(ctx, db, principal, api.ReportFilters{From: &week.From, To: &week.To})
	if err != nil {
		return nil, err
	}

	var detections []detection
	for _, consumption := range consumptions {
		excessQty := consumption.ActualQty.Sub(consumption.NormQty)
		if !excessQty.Abs().GreaterThan(consumption.NormQty.Mul(maxMismatchShare)) {
			continue
		}
		detail := week
		detail.ActualQty, detail.NormQty = &consumption.ActualQty, &consumption.NormQty
		detail.Percent = report.ComputePercent(excessQty, consumption.NormQty)
		detected := detection{
			Kind: api.FindingKindWriteoffMismatch, ItemID: consumption.ItemID, Amount: consumption.ExcessValue.Abs(),
			Detail: detail, Suggestion: api.FindingSuggestionViewMovement, DocumentIDs: consumption.DocumentIDs,
		}
		if len(consumption.DocumentIDs) > 0 {
			detected.EvidenceKey = consumption.DocumentIDs[0].String()
		}
		detections = append(detections, detected)
	}
	return detections, nil
}
