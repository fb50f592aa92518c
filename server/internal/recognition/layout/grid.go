package layout

import (
	"image"
	"slices"
	"sort"
)

const minGridColumnRules = 3

// grid holds the sorted boundaries of a table's columns and rows, outer borders included.
type grid struct {
	columns, rows []Rule
}

// findGrids returns the ruled tables of a page, the one with the most columns first.
func findGrids(rules Rules, textHeight int) []grid {
	var grids []grid
	remaining := JoinRules(rules.Vertical, textHeight*3/2, textHeight/2)
	for {
		columns := findDensestRules(remaining)
		if len(columns) < minGridColumnRules {
			return grids
		}
		top, bottom := measureExtent(columns)
		var others []Rule
		columns = nil
		for _, rule := range remaining {
			overlap := measureOverlap(rule, top, bottom)
			if 3*overlap >= bottom-top || 10*overlap >= 9*rule.Length() {
				columns = append(columns, rule)
			} else {
				others = append(others, rule)
			}
		}
		if len(others) == len(remaining) {
			return grids
		}
		remaining = others
		columns = selectLongRules(columns, top, bottom, textHeight*2/3)
		if len(columns) >= minGridColumnRules {
			grids = append(grids, buildGrid(columns, rules.Horizontal, top, bottom, textHeight))
		}
	}
}

// findDensestRules returns the largest set of rules that one perpendicular line crosses.
func findDensestRules(rules []Rule) []Rule {
	var densest []Rule
	for _, probe := range rules {
		var crossed []Rule
		for _, rule := range rules {
			if rule.Covers(probe.Start()+probe.Length()/2, 0) {
				crossed = append(crossed, rule)
			}
		}
		if len(crossed) > len(densest) {
			densest = crossed
		}
	}
	return densest
}

// measureExtent returns the range that two fifths of rules, and at least three, reach. The others
// may be edges of the paper, or continue into a frame or a neighbouring box.
func measureExtent(rules []Rule) (start, end int) {
	var starts, ends []int
	for _, rule := range rules {
		starts = append(starts, rule.Start())
		ends = append(ends, rule.End())
	}
	slices.Sort(starts)
	slices.Sort(ends)
	count := max(minGridColumnRules, (2*len(rules)+4)/5)
	return starts[count-1], ends[len(ends)-count]
}

// selectLongRules joins collinear pieces and returns, sorted, the rules whose pieces cover at
// least a third of the range from start to end.
func selectLongRules(pieces []Rule, start, end, maxOffset int) []Rule {
	var selected []Rule
	for _, rule := range JoinRules(pieces, end-start, maxOffset) {
		covered := 0
		for _, piece := range pieces {
			if abs(rule.At(piece.Start())-piece[0].Y) <= maxOffset {
				covered += measureOverlap(piece, start, end)
			}
		}
		if 3*covered >= end-start {
			selected = append(selected, rule)
		}
	}
	sortRules(selected, (start+end)/2)
	return selected
}

func buildGrid(columns, horizontal []Rule, top, bottom, textHeight int) grid {
	middle := (top + bottom) / 2
	left, right := columns[0].At(middle), columns[len(columns)-1].At(middle)

	var pieces []Rule
	for _, rule := range horizontal {
		y := rule.At((left + right) / 2)
		if y >= top-textHeight && y <= bottom+textHeight && measureOverlap(rule, left, right) > 0 {
			pieces = append(pieces, rule)
		}
	}
	rows := selectLongRules(pieces, left, right, textHeight*2/3)
	if len(rows) >= minGridColumnRules {
		// A photo may cut off an outer border, and some forms print none.
		start, end := measureExtent(rows)
		columns = addMissingBorders(columns, start, end, middle, 2*textHeight)
	}
	return grid{columns: columns, rows: addMissingBorders(rows, top, bottom, (left+right)/2, textHeight)}
}

// addMissingBorders adds a straight rule at first and at last unless one lies within margin.
func addMissingBorders(rules []Rule, first, last, along, margin int) []Rule {
	if len(rules) == 0 || rules[0].At(along) > first+margin {
		rules = slices.Insert(rules, 0, Rule{{X: along, Y: first}})
	}
	if rules[len(rules)-1].At(along) < last-margin {
		rules = append(rules, Rule{{X: along, Y: last}})
	}
	return rules
}

// locateCell returns the indexes of the cell that contains point.
func (g grid) locateCell(point image.Point) (row, column int, isInside bool) {
	row = sort.Search(len(g.rows), func(index int) bool { return g.rows[index].At(point.X) > point.Y }) - 1
	column = sort.Search(len(g.columns), func(index int) bool { return g.columns[index].At(point.Y) > point.X }) - 1
	return row, column, row >= 0 && row < len(g.rows)-1 && column >= 0 && column < len(g.columns)-1
}
