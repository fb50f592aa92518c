package iiko

import (
	"encoding/json"
	"encoding/xml"
	"fmt"
	"net/http"
	"time"

	"github.com/shopspring/decimal"
)

const (
	layoutSeconds = "2006-01-02T15:04:05"
	layoutMinutes = "2006-01-02T15:04"
	layoutReport  = "02.01.2006"
	maxPeriod     = 31 * 24 * time.Hour
)

type object = map[string]any

func toNumber(value decimal.Decimal) json.Number {
	return json.Number(value.StringFixed(9))
}

func writeJSON(w http.ResponseWriter, value any) error {
	w.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(w).Encode(value)
}

func writeEnvelope(w http.ResponseWriter, response any) error {
	return writeJSON(w, object{"result": "SUCCESS", "errors": nil, "response": response})
}

func writeXML(w http.ResponseWriter, root string, value any) error {
	w.Header().Set("Content-Type", "application/xml")
	fmt.Fprint(w, xml.Header)
	return xml.NewEncoder(w).EncodeElement(value, xml.StartElement{Name: xml.Name{Local: root}})
}

// parseTime accepts only the endpoint's own layout, and refuses another with 409 as the server does.
func (s *Simulator) parseTime(layout, text string) (time.Time, error) {
	value, err := time.ParseInLocation(layout, text, s.options.TimeZone)
	if err != nil {
		return value, statusError{http.StatusConflict, fmt.Sprintf("Unparseable date: %q", text)}
	}
	return value, nil
}

func (s *Simulator) formatTime(value time.Time, layout string) string {
	return value.In(s.options.TimeZone).Format(layout)
}

// period is [from, until).
type period struct{ from, until time.Time }

func (p period) contains(instant time.Time) bool {
	return !instant.Before(p.from) && instant.Before(p.until)
}

// parseDays returns the period of two inclusive dates.
func (s *Simulator) parseDays(layout, firstDay, lastDay string) (p period, err error) {
	if p.from, err = s.parseTime(layout, firstDay); err != nil {
		return p, err
	}
	p.until, err = s.parseTime(layout, lastDay)
	p.until = p.until.AddDate(0, 0, 1)
	s.checkLength(p)
	return p, err
}

func (s *Simulator) checkLength(p period) {
	if p.until.Sub(p.from) > maxPeriod {
		s.violations = append(s.violations, fmt.Sprintf("the period from %s until %s is longer than a month", p.from, p.until))
	}
}
