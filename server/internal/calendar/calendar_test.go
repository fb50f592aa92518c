package calendar_test

import (
	"testing"
	"time"

	"zapas/internal/calendar"
)

var moscow = time.FixedZone("Moscow", 3*60*60)

func TestGetDateKeepsTheLocalDayAfterMidnight(t *testing.T) {
	instant := time.Date(2026, time.March, 1, 22, 30, 0, 0, time.UTC)

	actual := calendar.GetDate(instant.In(moscow)).Format(time.RFC3339)

	if expected := "2026-03-02T00:00:00Z"; actual != expected {
		t.Errorf("GetDate = %s, expected %s", actual, expected)
	}
}

func TestGetDayStartReturnsTheMidnightOfTheTimeZone(t *testing.T) {
	date := time.Date(2026, time.March, 2, 0, 0, 0, 0, time.UTC)

	actual := calendar.GetDayStart(date, moscow).Format(time.RFC3339)

	if expected := "2026-03-02T00:00:00+03:00"; actual != expected {
		t.Errorf("GetDayStart = %s, expected %s", actual, expected)
	}
}
