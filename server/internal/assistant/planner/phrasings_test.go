package planner

import (
	"os"
	"slices"
	"strings"
	"testing"

	"zapas/internal/testassert"
)

// phrasing is a line of testdata: "expected | message", or "expected | message | follow-up".
// "nodraft" accepts any plan that creates nothing.
type phrasing struct {
	expected string
	texts    []string
}

func readPhrasings(t testing.TB, fileName string) []phrasing {
	t.Helper()
	content, err := os.ReadFile("testdata/" + fileName)
	testassert.RequireNoError(t, err)
	var phrasings []phrasing
	for line := range strings.Lines(string(content)) {
		parts := strings.Split(strings.TrimSpace(line), " | ")
		facts := strings.Fields(parts[0])
		slices.Sort(facts[1:])
		phrasings = append(phrasings, phrasing{strings.Join(facts, " "), parts[1:]})
	}
	return phrasings
}

// measureAccuracy runs each phrasing against the English and the Russian catalogue. It is correct if both plans are.
func measureAccuracy(t *testing.T, fileName string) (correctCount, totalCount int) {
	t.Helper()
	fixtures := []fixture{newFixture(t, English), newFixture(t, Russian)}
	for _, current := range readPhrasings(t, fileName) {
		isCorrect := true
		for _, f := range fixtures {
			plan := f.converse(current.texts...)
			actual, createsRecord := f.describe(plan), plan.Intent.IsAction() && plan.Gap == nil
			if createsRecord && !Intent(strings.Fields(current.expected)[0]).IsAction() {
				t.Errorf("unrequested draft from %q: %s", current.texts, actual)
			}
			if isCorrect && actual != current.expected && (current.expected != "nodraft" || createsRecord) {
				t.Logf("%q with store %s: %s (%s), expected %s", current.texts, f.index.Stores[0].Name, actual, plan.Intent, current.expected)
				isCorrect = false
			}
		}
		correctCount, totalCount = correctCount+boolToInt(isCorrect), totalCount+1
	}
	t.Logf("%s: %d of %d correct", fileName, correctCount, totalCount)
	return correctCount, totalCount
}

func TestTuningPhrasingsAreAllCorrect(t *testing.T) {
	if correctCount, totalCount := measureAccuracy(t, "tuning.txt"); correctCount != totalCount {
		t.Errorf("correct phrasings = %d, expected %d", correctCount, totalCount)
	}
}

func TestUntunedPhrasingsAreNinetyPercentCorrect(t *testing.T) {
	for _, fileName := range []string{"everyday.txt", "held_out.txt"} {
		if correctCount, totalCount := measureAccuracy(t, fileName); correctCount*10 < totalCount*9 {
			t.Errorf("correct phrasings of %s = %d of %d, expected at least 90%%", fileName, correctCount, totalCount)
		}
	}
}

// A question about any tuning phrasing, and its negation, must create nothing.
func TestQuestionOrNegationCreatesNothing(t *testing.T) {
	f := newFixture(t, English)
	for _, current := range readPhrasings(t, "tuning.txt") {
		text := current.texts[0]
		for _, variant := range []string{"why " + text, "what if " + text, "почему " + text, text + ", never mind", text + ", не надо"} {
			if plan := f.converse(variant); plan.Intent.IsAction() {
				t.Errorf("intent of %q = %s, expected no action", variant, plan.Intent)
			}
		}
	}
}
