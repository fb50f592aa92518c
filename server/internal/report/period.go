package report

import (
	"time"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/calendar"
	"zapas/internal/problem"
)

const (
	defaultDayCount = 30
	// maxStepCount bounds the points of a chart.
	maxStepCount = 62
	minYear      = 1900
	maxYear      = 2200
)

// ErrInvalidPeriod refuses a period that ends before it starts, or a year that is a typing mistake.
var ErrInvalidPeriod = problem.Invalid("invalid_period", "from must not be after to, and both must be in the years 1900 to 2200")

// period is [from, until), between two midnights of the facility.
type period struct {
	from, until time.Time
}

func resolvePeriod(filters api.ReportFilters, timeZone *time.Location) (period, error) {
	lastDay := time.Now().In(timeZone)
	if filters.To != nil {
		lastDay = filters.To.Time
	}
	result := period{until: calendar.GetDayStart(lastDay, timeZone).AddDate(0, 0, 1)}
	result.from = result.until.AddDate(0, 0, -defaultDayCount)
	if filters.From != nil {
		result.from = calendar.GetDayStart(filters.From.Time, timeZone)
	}
	if !result.from.Before(result.until) || result.from.Year() < minYear || lastDay.Year() > maxYear {
		return result, ErrInvalidPeriod
	}
	return result, nil
}

func countDays(from, until time.Time) int {
	const secondsPerDay = 24 * 60 * 60
	return int((calendar.GetDate(until).Unix() - calendar.GetDate(from).Unix()) / secondsPerDay)
}

func (p period) getLastDay() time.Time { return p.until.AddDate(0, 0, -1) }

// getPrevious returns as many whole months before whole months, and otherwise as many days.
func (p period) getPrevious() period {
	if p.from.Day() == 1 && p.until.Day() == 1 {
		monthCount := 12*(p.until.Year()-p.from.Year()) + int(p.until.Month()-p.from.Month())
		return period{p.from.AddDate(0, -monthCount, 0), p.from}
	}
	return period{p.from.AddDate(0, 0, -countDays(p.from, p.until)), p.from}
}

// getStepDayCount returns one day, or the fewest whole weeks that give at most maxStepCount steps.
func (p period) getStepDayCount() int {
	dayCount := countDays(p.from, p.until)
	if dayCount <= maxStepCount {
		return 1
	}
	return 7 * ((dayCount-1)/(7*maxStepCount) + 1)
}

// createSeries returns a zero point for each step.
func (p period) createSeries() []api.ReportPoint {
	var series []api.ReportPoint
	for start := p.from; start.Before(p.until); start = start.AddDate(0, 0, p.getStepDayCount()) {
		series = append(series, api.ReportPoint{Date: calendar.GetDate(start)})
	}
	return series
}

// addToSeries adds value to the step of the calendar day of date, which must be in the period.
func (p period) addToSeries(series []api.ReportPoint, date time.Time, value decimal.Decimal) {
	point := &series[countDays(p.from, date)/p.getStepDayCount()]
	point.Value = point.Value.Add(value)
}
