package planner

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Period is a range of the facility's days, both ends included. Each is midnight UTC of its date.
type Period struct {
	From time.Time `json:"from"`
	To   time.Time `json:"to"`
}

// IsDay reports whether p is a single day.
func (p Period) IsDay() bool {
	return p.From.Equal(p.To)
}

func newDay(day time.Time) Period {
	return Period{day, day}
}

// timeUnit is a length in months or in days.
type timeUnit struct{ monthCount, dayCount int }

var timeUnitsByCue = map[string]timeUnit{
	"day": {0, 1}, "week": {0, 7}, "fortnight": {0, 14}, "month": {1, 0}, "quarter": {3, 0}, "half_year": {6, 0}, "year": {12, 0},
}

func (u timeUnit) add(day time.Time, count int) time.Time {
	result := day.AddDate(0, u.monthCount*count, 0)
	if result.Day() != day.Day() {
		result = result.AddDate(0, 0, -result.Day())
	}
	return result.AddDate(0, 0, u.dayCount*count)
}

// getCalendarPeriod returns the week from Monday, or the month, quarter or year, that is offset units from day's.
func (u timeUnit) getCalendarPeriod(day time.Time, offset int) Period {
	start := day
	if u.monthCount > 0 {
		start = time.Date(day.Year(), day.Month()-(day.Month()-1)%time.Month(u.monthCount), 1, 0, 0, 0, 0, time.UTC)
	} else if u.dayCount > 1 {
		start = day.AddDate(0, 0, -(int(day.Weekday())+6)%7)
	}
	start = u.add(start, offset)
	return Period{start, u.add(start, 1).AddDate(0, 0, -1)}
}

// findPeriods claims each expression of time. A reader returns the position after its expression, or 0.
func (m *message) findPeriods() {
	readers := []func(position int) (Period, int){m.readNumericDate, m.readMonthDate, m.readQuarter, m.readRelativePeriod, m.readNamedDay, m.readYear}
	for position := 0; position < len(m.tokens); position++ {
		for _, read := range readers {
			if m.tokens[position].isClaimed {
				break
			}
			if period, end := read(position); end > 0 {
				m.addMention(mention{kind: kindPeriod, start: position, end: end, period: period})
			}
		}
	}
}

// getPeriod joins the message's expressions of time into one period that ends today at the latest,
// unless all of it is in the future. It returns nil if there is none.
func (m *message) getPeriod() *Period {
	mentions := m.listMentions(kindPeriod)
	if len(mentions) == 0 {
		return nil
	}
	first := mentions[0]
	period := first.period
	isRange := len(mentions) > 1 && mentions[1].start-first.end <= 2 &&
		(m.getToken(first.end).hasCue("until", "conjunction") || m.getToken(first.end).text == "-")
	switch {
	case isRange && mentions[1].period.To.Before(period.From):
		period = Period{mentions[1].period.From, period.To}
	case isRange:
		period.To = mentions[1].period.To
	case slices.ContainsFunc(m.tokens[first.start:first.end], func(word token) bool { return word.hasCue("until", "conjunction") || word.text == "-" }):
		// "From 1 to 15 December" has its own end.
	case m.getPreposition(first.start).hasCue("since"), m.getPreposition(first.start).hasCue("from") && m.tokens[first.start].isNumeral():
		period.To = m.today
	}
	if period.To.After(m.today) && !period.From.After(m.today) {
		period.To = m.today
	}
	return &period
}

// getCueNumber returns n for a token with the cue prefix+n, or 0.
func (m *message) getCueNumber(position int, prefix string) int {
	for _, cue := range m.getToken(position).cues {
		if suffix, ok := strings.CutPrefix(cue, prefix); ok && !m.tokens[position].isClaimed {
			number, _ := strconv.Atoi(suffix)
			return number
		}
	}
	return 0
}

// getInteger returns the value of an unclaimed whole numeral or ordinal between low and high, or 0.
func (m *message) getInteger(position, low, high int) int {
	value, err := strconv.Atoi(m.getToken(position).text)
	if err != nil {
		value = m.getCueNumber(position, "ordinal_")
	}
	if value < low || value > high || m.getToken(position).isClaimed || isUnitWord(m.getToken(position+1).text) && value < 2000 {
		return 0
	}
	return value
}

func (m *message) skipCue(position int) int {
	return position + max(m.getToken(position).cueLength, 1)
}

// resolveDate takes a year of 0 for the latest one in which the date has come. ok is false for 31 February.
func (m *message) resolveDate(year, month, day int) (date time.Time, ok bool) {
	if year == 0 {
		year = m.today.Year()
		// A date a few days ahead is a plan, not last year's date.
		if time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC).After(m.today.AddDate(0, 0, 14*boolToInt(day > 1))) {
			year--
		}
	}
	date = time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	return date, date.Day() == day && int(date.Month()) == month
}

var shortDatePattern = regexp.MustCompile(`^\d\d?\.\d\d$`)

// readNumericDate reads "2026-12-05" and "05.12.2026", and "05.12" where it cannot be a quantity or a price.
func (m *message) readNumericDate(position int) (Period, int) {
	text := m.tokens[position].text
	for _, layout := range []string{time.DateOnly, "2.1.2006", "2.1.06", "2/1/2006", "2/1/06"} {
		if date, err := time.Parse(layout, text); err == nil {
			return newDay(date), position + 1
		}
	}
	date, err := time.Parse("2.01", text)
	next := m.getToken(position + 1)
	if err != nil || !shortDatePattern.MatchString(text) || isUnitWord(next.text) || slices.Contains(numberWords, next.text) ||
		next.isClaimed || m.getToken(position-1).isClaimed {
		return Period{}, 0
	}
	date, _ = m.resolveDate(0, int(date.Month()), date.Day())
	return newDay(date), position + 1
}

// readMonthDate reads "December", "December 5th", "5 декабря 2026" and "с 1 по 15 декабря".
func (m *message) readMonthDate(position int) (Period, int) {
	firstDay, lastDay, end := m.readDays(position)
	if m.getToken(end).text == "of" && m.getCueNumber(end, "month_") == 0 || firstDay == 0 && m.isCue(end, "last") {
		end++
	}
	month := m.getCueNumber(end, "month_")
	if month == 0 && firstDay > 0 && m.getToken(end).text == "may" {
		month = 5
	}
	if month == 0 {
		return m.readDayOfMonth(position)
	}
	end = m.skipCue(end)
	if first, last, daysEnd := m.readDays(end); firstDay == 0 && m.language == English && !m.getToken(daysEnd).isClaimed {
		firstDay, lastDay, end = first, last, daysEnd
	}
	year := m.getInteger(end, 2000, m.today.Year())
	if year > 0 {
		end += 1 + boolToInt(m.isCue(end+1, "year") || m.getToken(end+1).text == "г")
	} else if m.isCue(end, "last", "this") && m.isCue(end+1, "year") {
		year, end = m.today.Year()-boolToInt(m.isCue(end, "last")), end+2
	}

	from, ok := m.resolveDate(year, month, max(firstDay, 1))
	switch {
	case !ok:
		return Period{}, 0
	case firstDay == 0:
		return timeUnitsByCue["month"].getCalendarPeriod(from, 0), end
	default:
		return Period{from, from.AddDate(0, 0, lastDay-firstDay)}, end
	}
}

// readDays reads "5" or "1 to 15". It returns zeros and position if there is no day.
func (m *message) readDays(position int) (firstDay, lastDay, end int) {
	if firstDay = m.getInteger(position, 1, 31); firstDay == 0 {
		return 0, 0, position
	}
	if lastDay = m.getInteger(position+2, firstDay, 31); lastDay > 0 && m.getCueNumber(position-1, "month_")*m.getCueNumber(position+3, "month_") == 0 &&
		(m.isCue(position+1, "until", "conjunction") || m.getToken(position+1).text == "-") {
		return firstDay, lastDay, position + 3
	}
	return firstDay, firstDay, position + 1
}

// readDayOfMonth reads "the 5th" and "5 числа" as the latest such day.
func (m *message) readDayOfMonth(position int) (Period, int) {
	day := m.getInteger(position, 1, 31)
	if day == 0 || !m.tokens[position].isOrdinal && m.getToken(position+1).text != "числа" || m.isCue(position+1, "quarter") {
		return Period{}, 0
	}
	date := m.today
	for date.Day() != day {
		date = date.AddDate(0, 0, -1)
	}
	return newDay(date), position + 1
}

// readQuarter reads "Q4" and "четвёртый квартал".
func (m *message) readQuarter(position int) (Period, int) {
	number := 0
	if m.tokens[position].text == "q" {
		number = m.getInteger(position+1, 1, 4)
	} else if m.isCue(position+1, "quarter") && !slices.Contains([]string{"quarters", "квартала"}, m.getToken(position+1).text) {
		number = m.getInteger(position, 1, 4)
	}
	if number == 0 {
		return Period{}, 0
	}
	year := m.getInteger(position+2, 2000, m.today.Year())
	start, _ := m.resolveDate(year, number*3-2, 1)
	return timeUnitsByCue["quarter"].getCalendarPeriod(start, 0), position + 2 + boolToInt(year > 0)
}

// readRelativePeriod reads "last week" and "this month" as calendar periods, and "past week",
// "за месяц" and "last 3 days" as the days up to today.
func (m *message) readRelativePeriod(position int) (Period, int) {
	modifier, end := m.tokens[position], position
	for m.isCue(end, "last", "before_last", "past", "this", "next") && !m.isCue(end, "year", "month", "week") || end > position && m.getToken(end).text == "the" {
		modifier.cues, end = slices.Concat(modifier.cues, m.tokens[end].cues), m.skipCue(end)
	}
	count, hasCount := 1, false
	if value, wordCount := m.readNumber(end); wordCount > 0 && !m.isCue(end, "quarter", "half_year") && value.IsInteger() && value.IsPositive() && value.IntPart() < 1000 {
		count, hasCount, end = int(value.IntPart()), true, end+wordCount+boolToInt(m.getToken(end+wordCount).text == "of")
	}
	var unit timeUnit
	for cue, candidate := range timeUnitsByCue {
		if m.isCue(end, cue) {
			unit = candidate
		}
	}
	isFraction := m.getToken(end).text == "quarter" && (isUnitWord(m.getToken(end+1).text) || m.getToken(end+1).text == "of")
	if unit == (timeUnit{}) || isFraction {
		return Period{}, 0
	}
	end = m.skipCue(end)

	switch {
	case m.isCue(end, "ago") && m.getToken(end).isWord():
		return unit.getCalendarPeriod(m.today, -count), end + 1
	case modifier.hasCue("next"):
		return unit.getCalendarPeriod(m.today, 1), end
	case hasCount || modifier.hasCue("past") || unit.dayCount == 14:
	case modifier.hasCue("before_last"):
		return unit.getCalendarPeriod(m.today, -2), end
	case modifier.hasCue("last"):
		return unit.getCalendarPeriod(m.today, -1), end
	case modifier.hasCue("this"):
		return unit.getCalendarPeriod(m.today, 0), end
	}
	return Period{unit.add(m.today, -count).AddDate(0, 0, 1), m.today}, end
}

var dayOffsetsByCue = map[string]int{"today": 0, "yesterday": -1, "two_days_ago": -2, "tomorrow": 1}

// readNamedDay reads "yesterday", "last Friday", "the weekend" and "all time".
func (m *message) readNamedDay(position int) (Period, int) {
	for cue, offset := range dayOffsetsByCue {
		if m.isCue(position, cue) {
			return newDay(m.today.AddDate(0, 0, offset)), m.skipCue(position)
		}
	}
	if m.isCue(position, "all_time") {
		return Period{m.today.AddDate(-10, 0, 0), m.today}, m.skipCue(position)
	}
	latest, end := m.today, position
	if m.isCue(position, "last", "past") {
		latest, end = latest.AddDate(0, 0, -1), m.skipCue(position)
	} else if m.isCue(position, "next") {
		latest, end = latest.AddDate(0, 0, 7), position+1
	}
	weekday, extraDayCount := m.getCueNumber(end, "weekday_"), 0
	if m.isCue(end, "weekend") {
		weekday, extraDayCount = int(time.Saturday), 1
	}
	if weekday == 0 {
		return Period{}, 0
	}
	day := latest.AddDate(0, 0, -(int(latest.Weekday())-weekday+7)%7)
	return Period{day, day.AddDate(0, 0, extraDayCount)}, end + 1
}

// readYear reads "in 2026" and "за 2026 год".
func (m *message) readYear(position int) (Period, int) {
	year := m.getInteger(position, m.today.Year()-10, m.today.Year())
	hasYearWord := m.isCue(position+1, "year")
	if year == 0 || !hasYearWord && m.getToken(position-1).text != "in" {
		return Period{}, 0
	}
	start, _ := m.resolveDate(year, 1, 1)
	return timeUnitsByCue["year"].getCalendarPeriod(start, 0), position + 1 + boolToInt(hasYearWord)
}
