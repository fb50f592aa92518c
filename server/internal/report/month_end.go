package report

import (
	"context"
	"fmt"
	"time"

	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/database"
	"zapas/internal/edi"
	"zapas/internal/ledger"
)

// GetMonthEnd returns what a lock date of date would leave unfinished at principal's location.
func GetMonthEnd(ctx context.Context, db database.Querier, principal auth.Principal, date openapi.Date) (api.MonthEnd, error) {
	result := api.MonthEnd{Date: date, NegativeBalances: []api.NegativeBalance{}}
	until := calendar.GetDayStart(date.Time, principal.TimeZone).AddDate(0, 0, 1)
	err := db.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE type <> 'stocktake'), count(*) FILTER (WHERE type = 'stocktake')
		FROM documents WHERE facility_id = $1 AND location_id = $2 AND state = 'draft' AND occurred_at < $3`,
		principal.FacilityID, principal.LocationID, until).Scan(&result.DraftDocuments, &result.OpenStocktakes)
	if err != nil {
		return result, fmt.Errorf("count drafts up to %s: %w", date, err)
	}

	if result.UnsignedEdiDocuments, err = edi.CountUnsigned(ctx, db, principal, &date.Time); err != nil {
		return result, err
	}

	balances, err := ledger.ListBalances(ctx, db, principal.FacilityID,
		ledger.BalanceFilter{LocationID: principal.LocationID, At: new(until.Add(-time.Microsecond)), IsNegative: true})
	if err != nil {
		return result, err
	}
	for _, balance := range balances {
		result.NegativeBalances = append(result.NegativeBalances, api.NegativeBalance{StoreID: balance.StoreID, ItemID: balance.ItemID, Qty: balance.Qty})
	}

	lockDate, err := ledger.GetLockDate(ctx, db, principal.FacilityID)
	if lockDate != nil {
		result.LockDate = &openapi.Date{Time: *lockDate}
	}
	return result, err
}
