package page_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/internal/page"
	"zapas/internal/problem"
)

func TestNextCursorContinuesAfterLastRow(t *testing.T) {
	rows := []page.Key{{Time: time.Date(2026, 3, 1, 12, 0, 0, 123456000, time.UTC), ID: uuid.New()}, {ID: uuid.New()}}

	items, cursor := page.Split(page.Request{Size: 1}, rows, func(row page.Key) page.Key { return row })
	next, err := page.ParseRequest(cursor, nil)

	if err != nil || len(items) != 1 || *next.After != rows[0] {
		t.Errorf("error = %v, items = %v, next = %v; expected to continue after %v", err, items, next.After, rows[0])
	}
}

func TestMalformedCursorIsRefused(t *testing.T) {
	_, err := page.ParseRequest(new("yesterday"), nil)

	if problem.GetCode(err) != "validation_failed" {
		t.Errorf("ParseRequest error = %v, expected validation_failed", err)
	}
}
