// Package vocabulary knows Russian and English words: their stems, and the number and unit words that
// the server shares with the app.
package vocabulary

import (
	_ "embed" // Embeds vocabulary.json.
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/api"
)

//go:embed vocabulary.json
var source []byte

// Measure is a unit word's meaning: Factor stock units of Unit.
type Measure struct {
	Unit   api.Unit        `json:"unit"`
	Factor decimal.Decimal `json:"factor"`
}

// PackKind is a pack word's meaning. IsSingle packs, such as a bottle, hold no smaller packs.
type PackKind struct {
	Name     string `json:"pack"`
	IsSingle bool   `json:"is_single"`
}

var measuresByWord, packKindsByWord = indexUnitWords()

// FindMeasure returns the meaning of a unit word in either language, such as "г" or "Litres".
func FindMeasure(word string) (Measure, bool) {
	measure, ok := measuresByWord[normalizeUnitWord(word)]
	return measure, ok
}

// FindPackKind returns the meaning of a pack word in either language, such as "ящ." or "bottles".
func FindPackKind(word string) (PackKind, bool) {
	kind, ok := packKindsByWord[normalizeUnitWord(word)]
	return kind, ok
}

func normalizeUnitWord(word string) string {
	return strings.ReplaceAll(strings.ToLower(strings.Trim(word, " .")), "ё", "е")
}

func indexUnitWords() (map[string]Measure, map[string]PackKind) {
	var languages map[string]struct {
		Units []struct {
			Measure
			Words []string `json:"words"`
		} `json:"units"`
		Packs []struct {
			PackKind
			Words []string `json:"words"`
		} `json:"packs"`
	}
	if err := json.Unmarshal(source, &languages); err != nil {
		panic(fmt.Errorf("parse vocabulary.json: %w", err))
	}
	measures, packKinds := map[string]Measure{}, map[string]PackKind{}
	for _, language := range languages {
		for _, entry := range language.Units {
			for _, word := range entry.Words {
				measures[word] = entry.Measure
			}
		}
		for _, entry := range language.Packs {
			for _, word := range entry.Words {
				packKinds[word] = entry.PackKind
			}
		}
	}
	return measures, packKinds
}

// ListUnitWords returns the measure and pack words of both languages, sorted.
func ListUnitWords() []string {
	words := slices.AppendSeq(slices.Collect(maps.Keys(measuresByWord)), maps.Keys(packKindsByWord))
	slices.Sort(words)
	return words
}
