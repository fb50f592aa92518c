// Package nutrition suggests reference values per 100 g for common ingredients.
//
// The values in foods.csv are from the USDA National Nutrient Database for Standard Reference,
// release 26 (U.S. Department of Agriculture, Agricultural Research Service, 2013), which is in the
// public domain. Command dev/usda copies them. The short names are model-labelled.
package nutrition

import (
	_ "embed" // Embeds foods.csv.
	"encoding/csv"
	"fmt"
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
)

//go:embed foods.csv
var source string

var references = readReferences()

func readReferences() []api.NutritionReference {
	rows, err := csv.NewReader(strings.NewReader(source)).ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse foods.csv: %w", err))
	}
	var result []api.NutritionReference
	for _, row := range rows[1:] {
		getValue := func(column int) *decimal.Decimal { return new(decimal.RequireFromString(row[column])) }
		result = append(result, api.NutritionReference{
			SourceID: row[0], NameEn: row[1], NameRu: row[2], SourceDescription: row[3],
			Nutrition: api.Nutrition{Kcal: getValue(4), Protein: getValue(5), Fat: getValue(6), Carbs: getValue(7)},
		})
	}
	return result
}

// getMatcher indexes both names of each reference. An item's ExternalID is its NDB number.
var getMatcher = sync.OnceValue(func() *catalog.Matcher {
	var names []api.Item
	for _, reference := range references {
		names = append(names, api.Item{Name: reference.NameEn, ExternalID: &reference.SourceID}, api.Item{Name: reference.NameRu, ExternalID: &reference.SourceID})
	}
	return catalog.NewMatcher(names)
})

// SuggestReferences returns up to three foods whose name in either language resembles name, the closest first.
func SuggestReferences(name string) []api.NutritionReference {
	match := getMatcher().Match(name)
	if match.Item != nil {
		match.Suggestions = []api.Item{*match.Item}
	}
	suggestions := []api.NutritionReference{}
	for _, item := range match.Suggestions {
		if !haveSimilarWord(name, item.Name) {
			continue
		}
		index := slices.IndexFunc(references, func(reference api.NutritionReference) bool { return reference.SourceID == *item.ExternalID })
		suggestions = append(suggestions, references[index])
	}
	return suggestions
}

// haveSimilarWord reports whether two words start alike. The matcher also suggests "Pumpkin" for "Napkins".
func haveSimilarWord(a, b string) bool {
	prefixes := listWordPrefixes(a)
	return slices.ContainsFunc(listWordPrefixes(b), func(prefix string) bool { return slices.Contains(prefixes, prefix) })
}

func listWordPrefixes(name string) []string {
	const prefixLength = 3
	var prefixes []string
	for _, word := range strings.FieldsFunc(catalog.GetNameKey(name), func(letter rune) bool { return !unicode.IsLetter(letter) }) {
		if letters := []rune(word); len(letters) >= prefixLength {
			prefixes = append(prefixes, string(letters[:prefixLength]))
		}
	}
	return prefixes
}
