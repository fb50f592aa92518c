package layout

import (
	"cmp"
	"image"
	"slices"
	"sort"
)

// Rule is a ruled line as a polyline with at least one point. X runs along the rule and
// increases; Y runs across it. A vertical rule therefore has its page coordinates swapped.
type Rule []image.Point

// Rules holds the ruled lines of a page.
type Rules struct {
	Horizontal, Vertical []Rule
}

// Start returns the first coordinate along the rule.
func (rule Rule) Start() int { return rule[0].X }

// End returns the last coordinate along the rule.
func (rule Rule) End() int { return rule[len(rule)-1].X }

// Length returns the distance between the ends of the rule.
func (rule Rule) Length() int { return rule.End() - rule.Start() }

// Covers reports whether the rule, extended by margin at each end, includes the coordinate along.
func (rule Rule) Covers(along, margin int) bool {
	return along >= rule.Start()-margin && along <= rule.End()+margin
}

// At returns the coordinate across the rule at along. Beyond an end it is that of the end.
func (rule Rule) At(along int) int {
	index := sort.Search(len(rule), func(index int) bool { return rule[index].X >= along })
	if index == 0 {
		return rule[0].Y
	}
	if index == len(rule) {
		return rule[index-1].Y
	}
	before, after := rule[index-1], rule[index]
	return before.Y + (after.Y-before.Y)*(along-before.X)/(after.X-before.X)
}

// JoinRules merges rules that continue one another: the gap along them is at most maxGap and
// the offset across them at most maxOffset.
func JoinRules(rules []Rule, maxGap, maxOffset int) []Rule {
	sorted := slices.Clone(rules)
	slices.SortStableFunc(sorted, func(a, b Rule) int { return cmp.Compare(a.Start(), b.Start()) })

	var joined []Rule
	for _, rule := range sorted {
		index := slices.IndexFunc(joined, func(previous Rule) bool {
			return rule.Start()-previous.End() <= maxGap && abs(previous.At(rule.Start())-rule[0].Y) <= maxOffset
		})
		if index < 0 {
			joined = append(joined, slices.Clone(rule))
			continue
		}
		for _, point := range rule {
			if point.X > joined[index].End() {
				joined[index] = append(joined[index], point)
			}
		}
	}
	return joined
}

func measureOverlap(rule Rule, start, end int) int {
	return max(0, min(rule.End(), end)-max(rule.Start(), start))
}

func sortRules(rules []Rule, along int) {
	slices.SortFunc(rules, func(a, b Rule) int { return cmp.Compare(a.At(along), b.At(along)) })
}
