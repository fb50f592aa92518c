// Package layout arranges positioned words into text lines and tables. Coordinates are pixels
// of an upright page. The package knows nothing about images or about waybills.
package layout

import (
	"cmp"
	"image"
	"slices"
	"strings"
)

// Word is a piece of text and its position. Text is empty for ink that OCR could not read.
type Word struct {
	Text string
	Box  image.Rectangle
	// Confidence ranges from 0 to 1.
	Confidence float64
}

// Words is a sequence of words in reading order: a text line or a table cell.
type Words []Word

// Text joins the words with spaces.
func (words Words) Text() string {
	texts := make([]string, 0, len(words))
	for _, word := range words {
		if word.Text != "" {
			texts = append(texts, word.Text)
		}
	}
	return strings.Join(texts, " ")
}

// Box returns the bounding box of the words.
func (words Words) Box() image.Rectangle {
	var box image.Rectangle
	for _, word := range words {
		box = box.Union(word.Box)
	}
	return box
}

// MinConfidence returns the lowest confidence among the words, or 1 if there are none.
func (words Words) MinConfidence() float64 {
	lowest := 1.0
	for _, word := range words {
		lowest = min(lowest, word.Confidence)
	}
	return lowest
}

// GetCenter returns the center of box.
func GetCenter(box image.Rectangle) image.Point {
	return box.Min.Add(box.Max).Div(2)
}

// GroupLines returns the text lines of words from top to bottom. A word is compared with the
// last word of each line, so a line may slope or bend.
func GroupLines(words []Word) []Words {
	sorted := slices.Clone(words)
	slices.SortStableFunc(sorted, func(a, b Word) int { return cmp.Compare(a.Box.Min.X, b.Box.Min.X) })

	var lines []Words
	for _, word := range sorted {
		bestIndex, bestOverlap := -1, 0.45
		for index, line := range lines {
			last := line[len(line)-1].Box
			if GetCenter(word.Box).X < last.Max.X {
				continue
			}
			height := min(last.Max.Y, word.Box.Max.Y) - max(last.Min.Y, word.Box.Min.Y)
			overlap := 2 * float64(height) / float64(last.Dy()+word.Box.Dy()+1)
			if overlap > bestOverlap {
				bestIndex, bestOverlap = index, overlap
			}
		}
		if bestIndex < 0 {
			lines = append(lines, Words{word})
		} else {
			lines[bestIndex] = append(lines[bestIndex], word)
		}
	}
	slices.SortStableFunc(lines, func(a, b Words) int {
		return cmp.Compare(GetCenter(a.Box()).Y, GetCenter(b.Box()).Y)
	})
	return lines
}

// SplitPhrases cuts line wherever the gap between two words is wider than the words are high.
func SplitPhrases(line Words) []Words {
	return splitWords(line, func(left, right Word) bool {
		return right.Box.Min.X-left.Box.Max.X > max(left.Box.Dy(), right.Box.Dy())
	})
}

func splitWords(line Words, isBoundary func(left, right Word) bool) []Words {
	var phrases []Words
	for index, word := range line {
		if index == 0 || isBoundary(line[index-1], word) {
			phrases = append(phrases, nil)
		}
		phrases[len(phrases)-1] = append(phrases[len(phrases)-1], word)
	}
	return phrases
}

func sortInReadingOrder(words Words) Words {
	return slices.Concat(GroupLines(words)...)
}

func abs(value int) int {
	return max(value, -value)
}

// CutAtRules cuts the words that a vertical rule runs through. pdftotext joins close characters of
// neighbouring cells, such as a quantity and its unit.
func CutAtRules(words Words, vertical []Rule) Words {
	var result Words
	for _, word := range words {
		y := GetCenter(word.Box).Y
		for _, rule := range vertical {
			x, runes, margin := rule.At(y), []rune(word.Text), word.Box.Dy()/4
			if !rule.Covers(y, 0) || len(runes) < 2 || x <= word.Box.Min.X+margin || x >= word.Box.Max.X-margin {
				continue
			}
			index := (2*len(runes)*(x-word.Box.Min.X)/word.Box.Dx() + 1) / 2
			index = min(max(index, 1), len(runes)-1)
			left := word
			left.Text, left.Box.Max.X = string(runes[:index]), x
			word.Text, word.Box.Min.X = string(runes[index:]), x
			result = append(result, left)
		}
		result = append(result, word)
	}
	return result
}
