package raster

import (
	"image"
	"slices"

	"zapas/internal/recognition/layout"
)

// faintInkThreshold is low because a hairline is much lighter than text in a photo.
const faintInkThreshold = 24

// FindRules returns the ruled lines of an upright ink image.
func FindRules(ink *image.Gray, textHeight int) layout.Rules {
	return findRules(ink, transpose(ink), textHeight)
}

func findRules(ink, transposed *image.Gray, textHeight int) layout.Rules {
	horizontal := traceRules(ink, textHeight)
	vertical := traceRules(transposed, textHeight)
	// Short strokes also occur in large or blurred letters. Those of a table end at other rules.
	long := slices.DeleteFunc(slices.Clone(horizontal), func(rule layout.Rule) bool { return rule.Length() < 6*textHeight })
	vertical = slices.DeleteFunc(vertical, func(rule layout.Rule) bool {
		return rule.Length() < 8*textHeight && countCrossings(rule, long, textHeight/2) < 2
	})
	horizontal = slices.DeleteFunc(horizontal, func(rule layout.Rule) bool {
		if rule.Length() >= 14*textHeight || countCrossings(rule, vertical, textHeight/2) >= 2 {
			return false
		}
		// A word of small blurred print is as even as a rule, but thicker.
		return rule.Length() < 6*textHeight || measureThickness(rule, ink, textHeight) > 0.45*float64(textHeight)
	})
	return layout.Rules{Horizontal: horizontal, Vertical: vertical}
}

func countCrossings(rule layout.Rule, perpendicular []layout.Rule, margin int) int {
	count := 0
	for _, other := range perpendicular {
		along := other.At(rule[0].Y)
		if rule.Covers(along, margin) && other.Covers(rule.At(along), margin) {
			count++
		}
	}
	return count
}

// getRuleRadius returns the distance from the middle of a rule at which its ink has ended.
func getRuleRadius(textHeight int) int {
	return max(3, textHeight*2/5)
}

// traceRules returns the long, thin, nearly horizontal strokes of ink.
func traceRules(ink *image.Gray, textHeight int) []layout.Rule {
	radius := getRuleRadius(textHeight)
	// Merging three rows lets a run follow a slightly sloping rule.
	merged := make([]uint8, ink.Stride)
	paper := make([]uint8, ink.Stride)
	getRowOrPaper := func(y int) []uint8 {
		if y < 0 || y >= ink.Rect.Dy() {
			return paper
		}
		return getRow(ink, y)
	}
	var runs, candidates []run
	for y := range ink.Rect.Dy() {
		dilateRow(merged, ink, y)
		candidates = appendRuns(candidates[:0], merged, y, faintInkThreshold)
		for _, candidate := range candidates {
			if int(candidate.end-candidate.start) < 2*textHeight {
				continue
			}
			start, end := trimFadingEnds(merged, candidate)
			if int(end-start) >= 2*textHeight &&
				isRuleRun(merged[start:end], getRowOrPaper(y - radius)[start:end], getRowOrPaper(y + radius)[start:end], textHeight) {
				runs = append(runs, candidate)
			}
		}
	}
	var rules []layout.Rule
	for _, stroke := range connectRuns(runs) {
		rules = append(rules, traceMiddle(stroke, ink, textHeight))
	}
	return layout.JoinRules(rules, textHeight, textHeight/4)
}

// trimFadingEnds leaves out the ends of a run where a sloping rule drifts into the next rows.
func trimFadingEnds(row []uint8, r run) (start, end int32) {
	sum := 0
	for _, value := range row[r.start:r.end] {
		sum += int(value)
	}
	threshold := uint8(sum / int(r.end-r.start) * 3 / 4)
	for start = r.start; row[start] < threshold; {
		start++
	}
	for end = r.end; row[end-1] < threshold; {
		end--
	}
	return start, end
}

// isRuleRun tells a rule from touching letters: a rule has paper above and below it, and its
// darkness does not drop between letters.
func isRuleRun(values, above, below []uint8, textHeight int) bool {
	sum, thinCount := 0, 0
	for index, value := range values {
		sum += int(value)
		if max(above[index], below[index]) < value/2 {
			thinCount++
		}
	}
	if len(values) >= 14*textHeight {
		return 4*thinCount >= len(values)
	}
	dropCount := 0
	for _, value := range values {
		if 2*int(value)*len(values) < sum {
			dropCount++
		}
	}
	return 5*thinCount >= 3*len(values) && 6*dropCount <= len(values)
}

// traceMiddle returns the centre line of stroke with one point for every step pixels.
func traceMiddle(stroke component, ink *image.Gray, step int) layout.Rule {
	left := stroke.box.Min.X
	sums := make([]int, (stroke.box.Dx()-1)/step+1)
	weights := make([]int, len(sums))
	for _, pixels := range stroke.runs {
		row := getRow(ink, int(pixels.y))
		for x := int(pixels.start); x < int(pixels.end); x++ {
			weight := int(row[x])*int(row[x]) + 1
			sums[(x-left)/step] += weight * int(pixels.y)
			weights[(x-left)/step] += weight
		}
	}
	var rule layout.Rule
	for index, sum := range sums {
		rule = append(rule, image.Pt(left+index*step, (sum+weights[index]/2)/weights[index]))
	}
	if right := stroke.box.Max.X - 1; right > rule.End() {
		rule = append(rule, image.Pt(right, rule[len(rule)-1].Y))
	}
	return rule
}

// measureThickness returns the median number of pixels across rule that are at least half as dark as its middle.
func measureThickness(rule layout.Rule, ink *image.Gray, maxDistance int) float64 {
	thicknesses := make([]float64, len(rule))
	for index, p := range rule {
		threshold := ink.GrayAt(p.X, p.Y).Y / 2
		for _, direction := range []int{-1, 1} {
			for distance := max(direction, 0); distance < maxDistance && ink.GrayAt(p.X, p.Y+direction*distance).Y > threshold; distance++ {
				thicknesses[index]++
			}
		}
	}
	return findMedian(thicknesses)
}
