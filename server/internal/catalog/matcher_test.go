package catalog_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
)

func createMatcher() *catalog.Matcher {
	items := []api.Item{{Name: "Old stock", Unit: api.UnitKg, IsArchived: true}}
	for unit, names := range map[api.Unit][]string{
		api.UnitKg:  {"Tomatoes", "Cherry tomatoes", "Halibut fillet", "Томаты", "Масло сливочное", "Палтус филе", "Свёкла", "Mint", "Печень", "Сметана", "Огурцы"},
		api.UnitL:   {"Cream 20%", "Cream 33%", "Сливки 20%", "Сливки 33%", "Молоко 3,2%", "Масло подсолнечное", "Kefir"},
		api.UnitPcs: {"Cola", "Water 0.5 l", "Water 1.5 l", "Mint"},
	} {
		for _, name := range names {
			items = append(items, api.Item{ID: uuid.New(), Name: name, Unit: unit})
		}
	}
	return catalog.NewMatcher(items)
}

func TestMatchMapsAnUnambiguousName(t *testing.T) {
	matcher := createMatcher()
	for text, expected := range map[string]string{
		"TOMATO":                    "Tomatoes",
		"Tomatoes, cherry":          "Cherry tomatoes",
		"Филе палтуса охл.":         "Палтус филе",
		"Огурец":                    "Огурцы",
		"сметаны":                   "Сметана",
		"свекла свежая":             "Свёкла",
		"Молоко 3.2 % 950мл":        "Молоко 3,2%",
		"Cream 33% 12 x 0.95 l":     "Cream 33%",
		"Сливки БЗМЖ 20% 0,5л*12":   "Сливки 20%",
		"Сливки 33% 12шт х 1 л":     "Сливки 33%",
		"Water 500 ml":              "Water 0.5 l",
		"Сливочное масло, вес., кг": "Масло сливочное",
	} {
		if actual := matcher.Match(text); actual.Item == nil || actual.Item.Name != expected {
			t.Errorf("Match(%q) = %+v, expected item %q", text, actual, expected)
		}
	}
}

func TestMatchOnlySuggestsWhenUnsure(t *testing.T) {
	matcher := createMatcher()
	for text, expectedPrefix := range map[string]string{
		"Tomato paste": "Tomatoes",
		"Сливки питьевые у/паст. 33% 1 л": "Сливки 33%",
		"Cream":     "Cream",
		"Cream 10%": "Cream",
		"Kefir 1%":  "Kefir",
		"Cola 2 l":  "Cola",
		"Mint":      "Mint",
		"Печенье":   "Печень",
		"Масло слив. Крестьянское 72,5%":   "Масло сливочное",
		"Haiibut filiet skinless, Iceland": "Halibut fillet",
	} {
		actual := matcher.Match(text)

		if count := len(actual.Suggestions); actual.Item != nil || count == 0 || count > 3 || !strings.HasPrefix(actual.Suggestions[0].Name, expectedPrefix) {
			t.Errorf("Match(%q) = %+v, expected up to 3 suggestions starting with %q", text, actual, expectedPrefix)
		}
	}
}

func TestMatchOmitsAChanceResemblanceBesideAGoodSuggestion(t *testing.T) {
	matcher := catalog.NewMatcher([]api.Item{{Name: "Сливки 33%"}, {Name: "Оливки"}, {Name: "Сливки 20%"}})

	actual := matcher.Match("Сливки питьевые 33% ультрапастеризованные").Suggestions

	if len(actual) != 2 || actual[0].Name != "Сливки 33%" || actual[1].Name != "Сливки 20%" {
		t.Errorf("suggestions = %+v, expected the two creams", actual)
	}
}

func TestMatchOffersNothingForUnrelatedOrArchivedNames(t *testing.T) {
	for _, text := range []string{"", "%%", "Доставка", "Old stock"} {
		if actual := createMatcher().Match(text); actual.Item != nil || len(actual.Suggestions) > 0 {
			t.Errorf("Match(%q) = %+v, expected nothing", text, actual)
		}
	}
}

func TestFindFactor(t *testing.T) {
	cream := api.Item{Unit: api.UnitL, Packs: []api.Pack{{Name: "Коробка большая", Factor: decimal.NewFromInt(6)}}}
	for _, test := range []struct{ unit, text, expected string }{
		{"л.", "", "1"},
		{"ML", "", "0.001"},
		{"kg", "", "unknown"},
		{"кор", "", "6"},
		{"коробка большая", "", "6"},
		{"case", "", "unknown"},
		{"case", "Cream 33% 12 × 0.95 l", "11.4"},
		{"ящ", "Сливки 33% 950мл*12", "11.4"},
		{"шт", "Сливки 33% 0,95 л", "0.95"},
		{"шт", "Сливки 33% 12х0,95 л", "unknown"},
		{"case", "Cream 33% 0.95 l", "unknown"},
		{"pcs", "Cream 500 g", "unknown"},
		{"pcs", "Cream 1-2 l", "unknown"},
	} {
		actual := "unknown"
		if factor := catalog.FindFactor(cream, test.unit, test.text); factor != nil {
			actual = factor.String()
		}

		if actual != test.expected {
			t.Errorf("FindFactor(%q, %q) = %s, expected %s", test.unit, test.text, actual, test.expected)
		}
	}
}

func BenchmarkMatcher(b *testing.B) {
	goods := strings.Fields("Молоко Сливки Сыр Масло Творог Томаты Огурцы Филе Мука Сахар Соус Сироп Чай Кофе Рис Сок Вода Перец Лук Мёд")
	kinds := strings.Fields("фермерский отборный копчёный сушёный молотый домашний острый сладкий белый красный")
	items := make([]api.Item, 5000)
	for index := range items {
		items[index] = api.Item{Name: fmt.Sprintf("%s %s %d%%", goods[index%20], kinds[index/20%10], index/200), Unit: api.UnitKg}
	}
	b.Run("index 5000 items", func(b *testing.B) {
		for b.Loop() {
			catalog.NewMatcher(items)
		}
	})
	b.Run("suggest for one line", func(b *testing.B) {
		matcher := catalog.NewMatcher(items)
		for b.Loop() {
			matcher.Match("Сыр Костромской копчёный 20% ТМ Луговой 400 г")
		}
	})
}
