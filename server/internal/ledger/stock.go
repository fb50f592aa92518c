package ledger

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// ListStock returns one page of the balances at principal's location.
func ListStock(ctx context.Context, querier database.Querier, principal auth.Principal, params api.ListStockParams) (api.StockList, error) {
	pageSize := *cmp.Or(params.Limit, new(catalog.DefaultPageSize))
	filter := BalanceFilter{LocationID: principal.LocationID, ItemID: params.ItemID, At: params.At, Limit: pageSize + 1}
	if params.StoreID != nil {
		filter.StoreIDs = []uuid.UUID{*params.StoreID}
	}
	if params.Cursor != nil {
		var err error
		if filter.After, err = parseCursor(*params.Cursor); err != nil {
			return api.StockList{}, problem.InvalidField("cursor", "format")
		}
	}

	balances, err := ListBalances(ctx, querier, principal.FacilityID, filter)
	if len(balances) <= pageSize {
		return api.StockList{Items: balances}, err
	}
	last := balances[pageSize-1]
	return api.StockList{Items: balances[:pageSize], NextCursor: new(last.StoreID.String() + "." + last.ItemID.String())}, nil
}

func parseCursor(cursor string) (Key, error) {
	storeText, itemText, _ := strings.Cut(cursor, ".")
	storeID, storeErr := uuid.Parse(storeText)
	itemID, itemErr := uuid.Parse(itemText)
	return Key{StoreID: storeID, ItemID: itemID}, cmp.Or(storeErr, itemErr)
}
