// Package page implements keyset pagination for lists in the order of a time and an id.
package page

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"zapas/internal/problem"
)

const defaultSize = 50

// Key is the sort key of a row.
type Key struct {
	Time time.Time
	ID   uuid.UUID
}

// Request selects one page. A query reads Size+1 rows that follow After, and passes them to Split.
type Request struct {
	Size int
	// After is nil for the first page.
	After *Key
}

// ParseRequest reads the API's cursor and limit parameters.
func ParseRequest(cursor *string, limit *int) (Request, error) {
	request := Request{Size: defaultSize}
	if limit != nil {
		request.Size = *limit
	}
	if cursor == nil {
		return request, nil
	}
	timeText, idText, _ := strings.Cut(*cursor, "_")
	instant, timeError := time.Parse(time.RFC3339Nano, timeText)
	id, idError := uuid.Parse(idText)
	if timeError != nil || idError != nil {
		return Request{}, problem.InvalidField("cursor", "format")
	}
	request.After = &Key{Time: instant, ID: id}
	return request, nil
}

// Split returns the rows of the page, and the cursor of the next page if there is one.
func Split[Row any](request Request, rows []Row, getKey func(Row) Key) (items []Row, nextCursor *string) {
	if len(rows) <= request.Size {
		return rows, nil
	}
	last := getKey(rows[request.Size-1])
	return rows[:request.Size], new(last.Time.UTC().Format(time.RFC3339Nano) + "_" + last.ID.String())
}
