package layout

import (
	"cmp"
	"image"
	"regexp"
	"slices"
)

// FindUnruledTable builds a table from the text lines that hold several amounts, with columns
// at the gaps that those lines share. The line above the first record becomes the header row.
// It returns nil if there is no such line.
func (page Page) FindUnruledTable() Table {
	lines := page.Lines
	first, last := -1, -1
	var spans []image.Rectangle
	for index, line := range lines {
		phrases := splitCells(line, page.TextHeight)
		if !isRecord(phrases) {
			continue
		}
		if first < 0 {
			first = index
		}
		last = index
		for _, phrase := range phrases {
			spans = append(spans, phrase.Box())
		}
	}
	if first < 0 {
		return nil
	}
	boundaries := findColumnBoundaries(spans)
	if last+1 < len(lines) && isWrappedText(lines[last+1], lines[last], boundaries) {
		last++
	}

	var table Table
	if first > 0 {
		table = append(table, distributeWords(lines[first-1], boundaries))
	}
	return append(table, splitRow(distributeWords(slices.Concat(lines[first:last+1]...), boundaries))...)
}

var (
	leadingGroupPattern  = regexp.MustCompile(`^\d{1,3}$`)
	trailingGroupPattern = regexp.MustCompile(`^\d{3}(\D|$)`)
)

// splitCells cuts line at gaps wider than a space. The gap between groups of digits may be wider.
func splitCells(line Words, textHeight int) []Words {
	return splitWords(line, func(left, right Word) bool {
		if leadingGroupPattern.MatchString(left.Text) && trailingGroupPattern.MatchString(right.Text) {
			return right.Box.Min.X-left.Box.Max.X > textHeight*5/4
		}
		return right.Box.Min.X-left.Box.Max.X > textHeight*9/10 || isMoney(left.Text) && numberPattern.MatchString(right.Text)
	})
}

func isRecord(phrases []Words) bool {
	numberCount, moneyCount := 0, 0
	for _, phrase := range phrases {
		if numberPattern.MatchString(phrase.Text()) {
			numberCount++
		}
		if isMoney(phrase.Text()) {
			moneyCount++
		}
	}
	return len(phrases) >= 4 && numberCount >= 2 && moneyCount >= 1 && numberCount+moneyCount >= 4
}

// isWrappedText reports whether line lies directly below record and within one column.
func isWrappedText(line, record Words, boundaries []int) bool {
	box := line.Box()
	firstColumn, _ := slices.BinarySearch(boundaries, box.Min.X)
	lastColumn, _ := slices.BinarySearch(boundaries, box.Max.X)
	return firstColumn == lastColumn && box.Min.Y-record.Box().Max.Y < box.Dy()/2
}

// findColumnBoundaries returns the x coordinates of the gaps that no span covers.
func findColumnBoundaries(spans []image.Rectangle) []int {
	slices.SortFunc(spans, func(a, b image.Rectangle) int { return cmp.Compare(a.Min.X, b.Min.X) })
	var boundaries []int
	right := spans[0].Max.X
	for _, span := range spans {
		if span.Min.X > right {
			// The margin keeps a long wrapped name in its own column.
			boundaries = append(boundaries, max((right+span.Min.X)/2, span.Min.X-2*span.Dy()))
		}
		right = max(right, span.Max.X)
	}
	return boundaries
}

func distributeWords(words Words, boundaries []int) Row {
	row := make(Row, len(boundaries)+1)
	for _, word := range words {
		column, _ := slices.BinarySearch(boundaries, GetCenter(word.Box).X)
		row[column] = append(row[column], word)
	}
	return row
}
