package layout

import (
	"image"
	"strings"
	"testing"

	"zapas/internal/testassert"
)

const testTextHeight = 10

func newWord(text string, x, y int) Word {
	return Word{Text: text, Box: image.Rect(x, y, x+8*len([]rune(text)), y+16)}
}

// newRules returns straight rules from start to end at each position.
func newRules(start, end int, positions ...int) []Rule {
	var rules []Rule
	for _, position := range positions {
		rules = append(rules, Rule{{start, position}, {end, position}})
	}
	return rules
}

func expectRows(t *testing.T, rows []Row, expected ...string) {
	t.Helper()
	var actual []string
	for _, row := range rows {
		var texts []string
		for _, cell := range row {
			texts = append(texts, cell.Text())
		}
		actual = append(actual, strings.Join(texts, "|"))
	}
	testassert.ExpectEqual(t, "rows", actual, expected)
}

func TestWrappedTextStaysInItsCell(t *testing.T) {
	rules := Rules{Horizontal: newRules(0, 300, 0, 50, 100), Vertical: newRules(0, 100, 0, 200, 300)}
	words := []Word{newWord("cheese", 5, 25), newWord("Cream", 5, 5), newWord("2", 210, 15), newWord("Salt", 5, 60)}

	page := ArrangePage(words, rules, testTextHeight)

	expectRows(t, page.ListRows(), "Cream cheese|2", "Salt|")
}

func TestCellsFollowBentRule(t *testing.T) {
	rules := Rules{
		Horizontal: append(newRules(0, 300, 0, 100), Rule{{0, 30}, {150, 30}, {300, 70}}),
		Vertical:   newRules(0, 100, 0, 200, 300),
	}
	words := []Word{newWord("a", 5, 5), newWord("1", 280, 40), newWord("b", 5, 40)}

	page := ArrangePage(words, rules, testTextHeight)

	expectRows(t, page.Tables[0], "a|1", "b|")
}

func TestRecordsWithoutRuleBetweenThemAreSplit(t *testing.T) {
	rules := Rules{Horizontal: newRules(0, 400, 0, 100), Vertical: newRules(0, 100, 0, 200, 300, 400)}
	words := []Word{
		newWord("Cream", 5, 5), newWord("2", 210, 5), newWord("9,00", 310, 5), newWord("cheese", 5, 25),
		newWord("Salt", 5, 45), newWord("1", 210, 45), newWord("3,00", 310, 45),
	}

	page := ArrangePage(words, rules, testTextHeight)

	expectRows(t, page.Tables[0], "Cream cheese|2|9,00", "Salt|1|3,00")
}

func TestMissingOuterBorderIsRestored(t *testing.T) {
	rules := Rules{Horizontal: newRules(0, 400, 0, 50, 100), Vertical: newRules(0, 100, 0, 100, 200)}
	words := []Word{newWord("a", 5, 5), newWord("b", 105, 5), newWord("c", 350, 5)}

	page := ArrangePage(words, rules, testTextHeight)

	expectRows(t, page.Tables[0], "a|b|c")
}

func TestUnruledTableIsCutAtSharedGaps(t *testing.T) {
	words := []Word{
		newWord("Item", 0, 0), newWord("Qty", 200, 0), newWord("Price", 300, 0), newWord("Sum", 400, 0),
		newWord("Sea", 0, 30), newWord("salt", 28, 30), newWord("2", 200, 30), newWord("600,00", 300, 30),
		newWord("1", 400, 30), newWord("200,00", 412, 30),
	}

	table := ArrangePage(words, Rules{}, testTextHeight).FindUnruledTable()

	expectRows(t, table, "Item|Qty|Price|Sum", "Sea salt|2|600,00|1 200,00")
}

func TestWordAcrossRuleIsCut(t *testing.T) {
	words := CutAtRules(Words{newWord("1л", 92, 5), newWord("salt", 200, 5)}, newRules(0, 50, 100))

	if actual := words.Text(); actual != "1 л salt" {
		t.Errorf("text = %q, expected %q", actual, "1 л salt")
	}
}

func FuzzArrangePageKeepsEveryWord(f *testing.F) {
	f.Add([]byte{0, 0, 90, 0, 0, 0, 90, 40, 1, 0, 40, 0, 1, 0, 40, 50, 1, 0, 40, 90, 2, 10, 10, 0, 2, 60, 10, 1})
	f.Fuzz(func(t *testing.T, data []byte) {
		var rules Rules
		var words []Word
		for ; len(data) >= 4 && len(words) < 100; data = data[4:] {
			a, b, c := int(data[1]), int(data[2]), int(data[3])
			switch data[0] % 3 {
			case 0:
				rules.Horizontal = append(rules.Horizontal, newRules(a, a+b+1, c)...)
			case 1:
				rules.Vertical = append(rules.Vertical, newRules(a, a+b+1, c)...)
			default:
				words = append(words, newWord([]string{"salt", "2", "9,00"}[c%3], a, b))
			}
		}

		page := ArrangePage(words, rules, testTextHeight)
		page.FindUnruledTable()

		if actual := len(Table(page.ListRows()).Words()); actual != len(words) {
			t.Errorf("rows hold %d words, expected %d", actual, len(words))
		}
	})
}
