package assistant

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/feature/plural"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/assistant/planner"
)

//go:embed wording/*.tmpl
var wordingFiles embed.FS

const currencySuffix = "\u00a0₽"

// values are the fields of a template. The field Figure is the answer's highlight.
type values = map[string]any

// wording writes the answers of one language.
type wording struct {
	templates *template.Template
	printer   *message.Printer
}

var wordings = map[planner.Language]*wording{planner.English: loadWording(planner.English), planner.Russian: loadWording(planner.Russian)}

func loadWording(code planner.Language) *wording {
	tag := language.MustParse(string(code))
	functions := template.FuncMap{
		// count takes the forms for one, for few and for many; English has no form for few.
		"count": func(count int, forms ...string) string {
			index, ok := map[plural.Form]int{plural.One: 0, plural.Few: 1}[plural.Cardinal.MatchPlural(tag, max(count, -count), 0, 0, 0, 0)]
			if !ok {
				index = len(forms) - 1
			}
			return fmt.Sprintf("%d %s", count, forms[index])
		},
		"month": func(date time.Time, names string) string { return strings.Fields(names)[date.Month()-1] },
	}
	templates := template.Must(template.New("").Funcs(functions).ParseFS(wordingFiles, "wording/"+string(code)+".tmpl"))
	return &wording{templates: templates, printer: message.NewPrinter(tag)}
}

// format panics on a key or a field that does not fit the templates, which is a fault of the program.
func (w *wording) format(key string, data any) string {
	var text strings.Builder
	if err := w.templates.ExecuteTemplate(&text, key, data); err != nil {
		panic(fmt.Errorf("format wording %q: %w", key, err))
	}
	return text.String()
}

func (w *wording) formatAnswer(key string, data values) answer {
	highlight, _ := data["Figure"].(string)
	return answer{text: w.format(key, data), details: api.AssistantDetails{Highlight: highlight}}
}

func (w *wording) formatNumber(value decimal.Decimal, places int) string {
	return w.printer.Sprint(number.Decimal(value.Round(int32(places)).InexactFloat64(), number.MaxFractionDigits(places)))
}

// formatMoney leaves out kopecks only if there are none.
func (w *wording) formatMoney(value decimal.Decimal) string {
	if rounded := amount.RoundMoney(value); rounded.IsInteger() {
		return w.formatNumber(rounded, 0) + currencySuffix
	}
	return w.formatRowMoney(value)
}

// formatRowMoney always shows kopecks, so that the figures of a column line up.
func (w *wording) formatRowMoney(value decimal.Decimal) string {
	return w.printer.Sprint(number.Decimal(amount.RoundMoney(value).InexactFloat64(), number.Scale(amount.MoneyPlaces))) + currencySuffix
}

func (w *wording) formatUnit(unit api.Unit) string {
	return w.format("unit."+string(unit), nil)
}

func (w *wording) formatQty(qty decimal.Decimal, unit api.Unit) string {
	return w.formatNumber(qty, amount.QtyPlaces) + "\u00a0" + w.formatUnit(unit)
}

func (w *wording) formatPrice(price decimal.Decimal, unit api.Unit) string {
	return w.formatMoney(price) + "/" + w.formatUnit(unit)
}

// formatPercent returns "" for nil.
func (w *wording) formatPercent(percent *decimal.Decimal) string {
	if percent == nil {
		return ""
	}
	return w.formatNumber(*percent, 1) + "%"
}

func (w *wording) formatChange(percent *decimal.Decimal) string {
	if percent != nil && percent.IsPositive() {
		return "+" + w.formatPercent(percent)
	}
	return strings.Replace(w.formatPercent(percent), "-", "−", 1)
}

// formatPeriod returns a phrase with its preposition, such as "in December".
func (w *wording) formatPeriod(period planner.Period, today time.Time) string {
	dayCount := int(period.To.Sub(period.From).Hours()/24) + 1
	data := values{"From": period.From, "To": period.To, "DayCount": dayCount, "HasYear": period.From.Before(today.AddDate(0, -11, 0))}
	switch {
	case period.IsDay() && period.To.Equal(today):
		return w.format("period.today", nil)
	case period.IsDay() && period.To.Equal(today.AddDate(0, 0, -1)):
		return w.format("period.yesterday", nil)
	case period.IsDay():
		return w.format("period.day", data)
	case period.From.Day() == 1 && period.To.Equal(period.From.AddDate(0, 1, -1)):
		return w.format("period.month", data)
	case period.To.Equal(today) && period.From.Day() != 1 && dayCount >= 7 && dayCount <= 100:
		return w.format("period.recent", data)
	default:
		return w.format("period.range", data)
	}
}
