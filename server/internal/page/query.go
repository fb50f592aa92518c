package page

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// GetBounds returns After as query arguments, which are NULL for the first page.
func (r Request) GetBounds() (*time.Time, *uuid.UUID) {
	if r.After == nil {
		return nil, nil
	}
	return &r.After.Time, &r.After.ID
}

// Collect is Split for rows whose columns are named as the fields of Row.
func Collect[Row any](request Request, rows pgx.Rows, getKey func(Row) Key) (items []Row, nextCursor *string, err error) {
	items, err = pgx.CollectRows(rows, pgx.RowToStructByName[Row])
	if err != nil {
		return nil, nil, fmt.Errorf("read page of %T: %w", items, err)
	}
	items, nextCursor = Split(request, items, getKey)
	return items, nextCursor, nil
}
