package ledger

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// stockFieldPrefixes precede the id and decimal columns of a balance query in JSON.
var stockFieldPrefixes = []string{`{"store_id":"`, `","item_id":"`, `","qty":"`, `","avg_cost":"`, `","stock_value":"`}

// EncodeStockPage returns a page of the balances at principal's location as the
// JSON of api.StockList. Every phone reads it after every posting, so it copies
// PostgreSQL's text, which needs no escaping: encoding decimals would double its time.
func EncodeStockPage(ctx context.Context, querier database.Querier, principal auth.Principal, params api.ListStockParams) ([]byte, error) {
	pageSize := *cmp.Or(params.Limit, new(catalog.DefaultPageSize))
	filter := BalanceFilter{LocationID: principal.LocationID, ItemID: params.ItemID, At: params.At, Limit: pageSize + 1}
	if params.StoreID != nil {
		filter.StoreIDs = []uuid.UUID{*params.StoreID}
	}
	if params.Cursor != nil {
		var err error
		if filter.After, err = parseCursor(*params.Cursor); err != nil {
			return nil, problem.InvalidField("cursor", "format")
		}
	}

	query, arguments := filter.buildBalanceQuery(principal.FacilityID)
	rows, _ := querier.Query(ctx, query, pgx.QueryResultFormats{pgx.TextFormatCode}, arguments)
	defer rows.Close()
	page := append(make([]byte, 0, 64<<10), `{"items":[`...)
	cursor := "null"
	var lastKey []byte
	for index := 0; rows.Next(); index++ {
		if index == pageSize {
			cursor = strconv.Quote(string(lastKey))
			continue
		}
		if index > 0 {
			page = append(page, ',')
		}
		columns := rows.RawValues()
		page = appendBalance(page, columns)
		if index == pageSize-1 {
			lastKey = bytes.Join(columns[:2], []byte("."))
		}
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("list stock of location %s: %w", principal.LocationID, err)
	}
	return append(page, `],"next_cursor":`+cursor+`}`...), nil
}

func appendBalance(page []byte, columns [][]byte) []byte {
	for index, prefix := range stockFieldPrefixes {
		text := columns[index]
		if bytes.IndexByte(text, '.') >= 0 {
			text = bytes.TrimSuffix(bytes.TrimRight(text, "0"), []byte("."))
		}
		page = append(append(page, prefix...), text...)
	}
	page = strconv.AppendBool(append(page, `","has_no_cost":`...), string(columns[len(stockFieldPrefixes)]) == "t")
	return append(page, '}')
}

func parseCursor(cursor string) (Key, error) {
	storeText, itemText, _ := strings.Cut(cursor, ".")
	storeID, storeErr := uuid.Parse(storeText)
	itemID, itemErr := uuid.Parse(itemText)
	return Key{StoreID: storeID, ItemID: itemID}, cmp.Or(storeErr, itemErr)
}
