// Package calendar converts between instants and calendar days. Each function reads the day of its
// argument in that value's own time zone, so pass an instant as instant.In(facilityTimeZone).
package calendar

import (
	"time"

	openapi "github.com/oapi-codegen/runtime/types"
)

// GetDayStart returns the midnight in timeZone that starts the calendar day of value.
func GetDayStart(value time.Time, timeZone *time.Location) time.Time {
	return time.Date(value.Year(), value.Month(), value.Day(), 0, 0, 0, 0, timeZone)
}

// GetDate returns the calendar day of value as midnight UTC, the form in which the API and
// PostgreSQL hold dates.
func GetDate(value time.Time) openapi.Date {
	return openapi.Date{Time: GetDayStart(value, time.UTC)}
}
