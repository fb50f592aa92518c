package finding

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/report"
)

const (
	averageDayCount = 90
	monthDayCount   = 30
	// pricedPurchases selects the receipts at location $2 since $3. Free goods say nothing about a price.
	pricedPurchases = `
		movements WHERE facility_id = $1 AND kind = 'receipt' AND occurred_at >= $3 AND purchase_amount > 0 AND qty > 0
			AND store_id = ANY (ARRAY(SELECT id FROM stores WHERE location_id = $2))`
)

var maxPriceRatio = decimal.New(105, -2)

// purchase is one item in one receipt.
type purchase struct {
	ItemID       uuid.UUID
	DocumentID   *uuid.UUID
	SupplierName string
	OccurredAt   time.Time
	Qty, Amount  decimal.Decimal
}

func (p purchase) getPrice() decimal.Decimal { return p.Amount.DivRound(p.Qty, amount.PricePlaces) }

// ListAveragePrices returns what the price rule would compare a new receipt at principal's location with.
func ListAveragePrices(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.AveragePrice, error) {
	rows, _ := db.Query(ctx, `
		SELECT item_id, round(sum(purchase_amount) / sum(qty), 4) AS average_price, round($4 * sum(purchase_amount) / sum(qty), 8) AS max_price
		FROM `+pricedPurchases+` GROUP BY item_id`,
		principal.FacilityID, principal.LocationID, time.Now().AddDate(0, 0, -averageDayCount), maxPriceRatio)
	prices, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.AveragePrice])
	if err != nil {
		return nil, fmt.Errorf("list average prices: %w", err)
	}
	return prices, nil
}

func detectPriceRises(ctx context.Context, db database.Querier, principal auth.Principal, now time.Time) ([]detection, error) {
	rows, _ := db.Query(ctx, `
		SELECT item_id, document_id, coalesce(supplier.name, ''), occurred_at, qty, amount
		FROM (
			SELECT item_id, document_id, supplier_id, occurred_at, posting_order, sum(qty) AS qty, sum(purchase_amount) AS amount
			FROM `+pricedPurchases+` GROUP BY 1, 2, 3, 4, 5) m
		LEFT JOIN suppliers supplier ON supplier.id = m.supplier_id
		ORDER BY occurred_at DESC, posting_order DESC`, principal.FacilityID, principal.LocationID, now.AddDate(0, 0, -averageDayCount))
	purchases, err := pgx.CollectRows(rows, pgx.RowToStructByPos[purchase])
	if err != nil {
		return nil, fmt.Errorf("list recent purchases: %w", err)
	}
	purchasesByItem := map[uuid.UUID][]purchase{}
	for _, p := range purchases {
		purchasesByItem[p.ItemID] = append(purchasesByItem[p.ItemID], p)
	}

	var detections []detection
	for _, history := range purchasesByItem {
		if detected := findPriceRise(history, now); detected != nil {
			detections = append(detections, *detected)
		}
	}
	return detections, nil
}

// findPriceRise takes one item's purchases, latest first, and returns nil if the price has not risen.
func findPriceRise(history []purchase, now time.Time) *detection {
	latest := history[0]
	var earlier purchase
	monthQty := latest.Qty
	for _, p := range history[1:] {
		earlier.Qty, earlier.Amount = earlier.Qty.Add(p.Qty), earlier.Amount.Add(p.Amount)
		if p.OccurredAt.After(now.AddDate(0, 0, -monthDayCount)) {
			monthQty = monthQty.Add(p.Qty)
		}
	}
	// Cross-multiplying keeps the comparison exact at the threshold.
	if !latest.Amount.Mul(earlier.Qty).GreaterThan(earlier.Amount.Mul(latest.Qty).Mul(maxPriceRatio)) {
		return nil
	}

	price, averagePrice := latest.getPrice(), earlier.getPrice()
	detail := createDetail(now.AddDate(0, 0, -averageDayCount), now)
	detail.Price, detail.AveragePrice, detail.SupplierName = &price, &averagePrice, latest.SupplierName
	detail.Percent = report.ComputePercent(price.Sub(averagePrice), averagePrice)
	if cheaper := findCheaperOffer(history); cheaper != nil {
		detail.CheaperSupplierName, detail.CheaperPrice = cheaper.SupplierName, new(cheaper.getPrice())
	}
	detected := &detection{
		Kind: api.FindingKindPriceRise, ItemID: latest.ItemID, Amount: amount.RoundMoney(price.Sub(averagePrice).Mul(monthQty)),
		Detail: detail, Suggestion: api.FindingSuggestionCompareSuppliers, EvidenceKey: amount.RoundMoney(price).String(),
	}
	for _, p := range history {
		if p.DocumentID != nil {
			detected.DocumentIDs = append(detected.DocumentIDs, *p.DocumentID)
		}
	}
	return detected
}

// findCheaperOffer returns the cheapest of the other suppliers' last purchases, if it is below the latest price.
func findCheaperOffer(history []purchase) *purchase {
	var cheapest *purchase
	lowestPrice := history[0].getPrice()
	isSeen := map[string]bool{"": true}
	for _, p := range history {
		if !isSeen[p.SupplierName] && p.getPrice().LessThan(lowestPrice) {
			cheapest, lowestPrice = &p, p.getPrice()
		}
		isSeen[p.SupplierName] = true
	}
	return cheapest
}
