package planner

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"zapas/api"
)

// Catalog is what a message can name.
type Catalog struct {
	Items     []api.Item
	Stores    []api.Store
	Suppliers []api.Supplier
	// HasRecipe is true for the id of each item with an active recipe card.
	HasRecipe map[uuid.UUID]bool
}

// Index finds the names of a Catalog in messages. It is safe for concurrent use.
type Index struct {
	Catalog
	ItemsByID map[uuid.UUID]api.Item

	entriesByKey     map[string][]*entry
	entriesByConcept map[*concept][]*entry
	words            dictionary
}

// entry is one name of an item, a store, a category or a supplier.
type entry struct {
	kind mentionKind
	id   uuid.UUID
	// name is the whole name, also for an entry that holds one half of "Fish and seafood".
	name     string
	words    []token
	numerals []string
}

var categorySeparatorPattern = regexp.MustCompile(`(?i) and | и |[,/&]`)

// NewIndex indexes the records of catalog that are not archived.
func NewIndex(catalog Catalog) *Index {
	index := &Index{
		Catalog: catalog, ItemsByID: map[uuid.UUID]api.Item{},
		entriesByKey: map[string][]*entry{}, entriesByConcept: map[*concept][]*entry{}, words: dictionary{},
	}
	var categories []string
	for _, item := range catalog.Items {
		index.ItemsByID[item.ID] = item
		if item.IsArchived {
			continue
		}
		index.add(entry{kind: kindItem, id: item.ID, name: item.Name}, item.Name)
		if item.Category != "" && !slices.Contains(categories, item.Category) {
			categories = append(categories, item.Category)
		}
	}
	for _, category := range categories {
		for _, name := range slices.Compact(append(categorySeparatorPattern.Split(category, -1), category)) {
			index.add(entry{kind: kindCategory, name: category}, name)
		}
	}
	for _, store := range catalog.Stores {
		index.add(entry{kind: kindStore, id: store.ID, name: store.Name}, store.Name)
	}
	for _, supplier := range catalog.Suppliers {
		if !supplier.IsArchived {
			index.add(entry{kind: kindSupplier, id: supplier.ID, name: supplier.Name}, supplier.Name)
		}
	}
	return index
}

func (index *Index) add(added entry, name string) {
	tokens := tokenize(name)
	annotate(tokens)
	for _, current := range tokens {
		if current.isNumeral() {
			added.numerals = append(added.numerals, normalizeNumeral(current.text))
		}
		if !current.isWord() {
			continue
		}
		added.words = append(added.words, current)
		if index.entriesByKey[current.stem] == nil {
			index.words.add(current.text)
		}
		for _, key := range []string{current.stem, getSoundKey(current.text, false)} {
			if key != "" {
				index.entriesByKey[key] = append(index.entriesByKey[key], &added)
			}
		}
		for _, shared := range current.concepts {
			index.entriesByConcept[shared] = append(index.entriesByConcept[shared], &added)
		}
	}
}

func normalizeNumeral(text string) string {
	return strings.ReplaceAll(text, ",", ".")
}

// listEntries returns the entries with a word that word may stand for. An entry can be listed twice.
func (index *Index) listEntries(word token) []*entry {
	entries := slices.Concat(index.entriesByKey[word.stem], index.entriesByKey[getSoundKey(word.text, true)])
	for _, shared := range word.concepts {
		entries = append(entries, index.entriesByConcept[shared]...)
	}
	return entries
}
