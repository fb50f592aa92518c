package planner

import (
	"os"
	"slices"
	"strings"
	"testing"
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
	if err != nil {
		t.Fatal(err)
	}
	var phrasings []phrasing
	for line := range strings.Lines(string(content)) {
		parts := strings.Split(strings.TrimSpace(line), " | ")
		facts := strings.Fields(parts[0])
		slices.Sort(facts[1:])
		phrasings = append(phrasings, phrasing{strings.Join(facts, " "), parts[1:]})
	}
	return phrasings
}

// measure runs each phrasing against the English and the Russian catalogue. It is right if both plans are.
func measure(t *testing.T, fileName string) (rightCount, totalCount int) {
	t.Helper()
	fixtures := []fixture{newFixture(t, English), newFixture(t, Russian)}
	for _, current := range readPhrasings(t, fileName) {
		isRight := true
		for _, f := range fixtures {
			plan := f.converse(current.texts...)
			actual, createsRecord := f.describe(plan), plan.Intent.IsAction() && plan.Gap == nil
			if createsRecord && !Intent(strings.Fields(current.expected)[0]).IsAction() {
				t.Errorf("unrequested draft from %q: %s", current.texts, actual)
			}
			if isRight && actual != current.expected && (current.expected != "nodraft" || createsRecord) {
				t.Logf("%q with store %s: %s (%s), expected %s", current.texts, f.index.Stores[0].Name, actual, plan.Intent, current.expected)
				isRight = false
			}
		}
		rightCount, totalCount = rightCount+boolToInt(isRight), totalCount+1
	}
	t.Logf("%s: %d of %d right", fileName, rightCount, totalCount)
	return rightCount, totalCount
}

func TestTuningPhrasingsAreAllRight(t *testing.T) {
	if rightCount, totalCount := measure(t, "tuning.txt"); rightCount != totalCount {
		t.Errorf("right phrasings = %d, expected %d", rightCount, totalCount)
	}
}

func TestHeldOutPhrasingsAreNinetyPercentRight(t *testing.T) {
	if rightCount, totalCount := measure(t, "held_out.txt"); rightCount*10 < totalCount*9 {
		t.Errorf("right phrasings = %d of %d, expected at least 90%%", rightCount, totalCount)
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
