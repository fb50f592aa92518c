package planner

import (
	"math/rand/v2"
	"strings"
	"testing"
)

// checkConversation also fails on a panic, which is what most malformed input could cause.
func checkConversation(t *testing.T, f fixture, texts ...string) {
	t.Helper()
	f.index.ParseCaption(texts[0])
	plan := f.converse(texts...)
	if !plan.Intent.IsDraft() || plan.Gap != nil {
		return
	}
	for _, line := range plan.Lines {
		if len(line.ItemIDs) != 1 || !line.Qty.IsPositive() {
			t.Errorf("draft of %q has the incomplete line %+v", texts, line)
		}
	}
}

func FuzzParse(f *testing.F) {
	for _, current := range readPhrasings(f, "tuning.txt") {
		f.Add(current.texts[0], current.texts[len(current.texts)-1])
	}
	restaurant := newFixture(f, English)
	f.Fuzz(func(t *testing.T, first, second string) { checkConversation(t, restaurant, first, second) })
}

// Fragments of real messages reach deeper into the planner than mutated bytes do.
func TestSplicedPhrasingsGiveCompleteDraftsOrNone(t *testing.T) {
	const conversationCount = 1000
	f, phrasings, random := newFixture(t, Russian), readPhrasings(t, "tuning.txt"), rand.New(rand.NewPCG(1, 1))
	drawFragment := func() string {
		words := strings.Fields(phrasings[random.IntN(len(phrasings))].texts[0])
		start := random.IntN(len(words))
		return strings.Join(words[start:start+1+random.IntN(len(words)-start)], " ")
	}

	for range conversationCount {
		checkConversation(t, f, drawFragment()+" "+drawFragment(), drawFragment(), drawFragment())
	}
}
