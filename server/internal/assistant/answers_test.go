package assistant

import (
	"os"
	"slices"
	"strings"
	"testing"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/testassert"
)

func TestAnswersStateTheLedgersFigures(t *testing.T) {
	f := newFixture(t)

	for question, expected := range map[string]string{
		"how much milk is left":           "Milk: 10 L in the Kitchen, worth 890 ₽.",
		"сколько молока в баре":           "остаток на складе «Bar» — 0 л",
		"how much did we spend today":     "You spent 5,890 ₽ today, in 1 receipt.",
		"purchases today except halibut":  "You spent 890 ₽ (without Halibut fillet) today.",
		"кому мы заплатили больше всего":  "Northern Farm: на 5 890 ₽",
		"what is the price of halibut":    "the last price was 1,250 ₽/kg",
		"show the movement of milk today": "0 L went out today and 10 L came in",
		"how much caviar do we have":      "I can't find “caviar”",
	} {
		f.expectText(f.ask(f.Manager, question), expected)
	}
}

func TestFollowUpKeepsTheItemInTheReportsFilters(t *testing.T) {
	f := newFixture(t)

	action := f.ask(f.Manager, "how much did we spend on milk this month", "and yesterday?").Action

	yesterday := f.getToday().AddDate(0, 0, -1)
	if *action.Report != api.ReportKindPurchasesByItem || *action.Filters.ItemID != f.milk.ID || !action.Filters.From.Equal(yesterday) || !action.Filters.To.Equal(yesterday) {
		t.Errorf("action = %s with %+v, expected yesterday's purchases of milk", *action.Report, *action.Filters)
	}
}

func TestNewItemIsKnownAtOnce(t *testing.T) {
	f := newFixture(t)
	f.ask(f.Manager, "how much caviar do we have")

	f.CreateItem("Caviar", api.UnitKg)

	f.expectText(f.ask(f.Manager, "how much caviar do we have"), "Caviar: 0 kg")
}

func listTuningMessages(t *testing.T) []string {
	content, err := os.ReadFile("planner/testdata/tuning.txt")
	testassert.RequireNoError(t, err)
	var texts []string
	for line := range strings.Lines(string(content)) {
		texts = append(texts, strings.Split(strings.TrimSpace(line), " | ")[1:]...)
	}
	return texts
}

func TestMerchandiserGetsNoAnalyticsFigures(t *testing.T) {
	f := newFixture(t)

	for _, text := range listTuningMessages(t) {
		message := f.ask(f.Merchandiser, text)

		hasMoney := strings.Contains(message.Text, "₽") || slices.ContainsFunc(message.Details.Rows, func(row api.AssistantRow) bool { return strings.Contains(row.Value, "₽") })
		if hasMoney || message.Action != nil && message.Action.Type == api.AssistantActionTypeOpenReport {
			t.Errorf("answer to %q = %+v, expected no money and no report", text, message)
		}
	}
}

func TestEveryPhrasingIsWordedAndPostsNothing(t *testing.T) {
	f := newFixture(t)

	for _, text := range listTuningMessages(t) {
		if message := f.ask(f.Manager, text); message.Text == "" || strings.Contains(message.Text, "<no value>") {
			t.Errorf("answer to %q = %q, expected a complete text", text, message.Text)
		}
	}

	var postedCount, activeCount int
	f.RequireNoError(f.Pool.QueryRow(t.Context(), `
		SELECT (SELECT count(*) FROM documents WHERE state <> 'draft'), (SELECT count(*) FROM recipe_cards WHERE status = 'active')`).Scan(&postedCount, &activeCount))
	if postedCount != 1 || activeCount != 0 {
		t.Errorf("posted documents = %d and active cards = %d, expected only the fixture's receipt", postedCount, activeCount)
	}
}

func TestRussianHasEveryAnswerOfEnglish(t *testing.T) {
	for _, english := range wordings[planner.English].templates.Templates() {
		if !strings.HasSuffix(english.Name(), ".tmpl") && wordings[planner.Russian].templates.Lookup(english.Name()) == nil {
			t.Errorf("ru.tmpl does not define %q", english.Name())
		}
	}
}
