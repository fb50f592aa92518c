package raster

import (
	"cmp"
	"image"
	"slices"

	"zapas/internal/recognition/layout"
)

const (
	// textInkThreshold keeps thin strokes and commas.
	textInkThreshold = 70
	// minGlyphPeak drops what shows through from the back of the page.
	minGlyphPeak = 105
	// maxFragmentCount bounds the OCR time of a page of noise. A full table has half as many.
	maxFragmentCount = 2000
)

// Fragment is a piece of one text line that no wide gap and no rule interrupts.
type Fragment struct {
	Box image.Rectangle
	// glyphs are the boxes of letters, and marks those of punctuation and accents.
	glyphs, marks []image.Rectangle
}

// findFragments groups the ink of a page without rules into fragments.
func findFragments(ink *image.Gray, vertical []layout.Rule, textHeight int) []Fragment {
	var glyphs, marks []image.Rectangle
	for _, current := range findComponents(ink, textInkThreshold) {
		switch height := current.box.Dy(); {
		case height > 5*textHeight || current.area < 4:
		case height > 2*textHeight && 5*current.box.Dx() < height:
			// A piece of a rule would tie two text lines together.
		case 2*height > textHeight && findPeak(ink, current) >= minGlyphPeak:
			glyphs = append(glyphs, current.box)
		case current.box.Dx() < 2*textHeight:
			marks = append(marks, current.box)
		}
	}
	fragments := chainGlyphs(glyphs, vertical, textHeight)
	slices.SortStableFunc(fragments, func(a, b Fragment) int { return cmp.Compare(len(b.glyphs), len(a.glyphs)) })
	fragments = fragments[:min(len(fragments), maxFragmentCount)]
	attachMarks(fragments, marks, textHeight)
	return fragments
}

func findPeak(ink *image.Gray, c component) uint8 {
	var peak uint8
	for _, pixels := range c.runs {
		peak = max(peak, slices.Max(getRow(ink, int(pixels.y))[pixels.start:pixels.end]))
	}
	return peak
}

func chainGlyphs(glyphs []image.Rectangle, vertical []layout.Rule, textHeight int) []Fragment {
	slices.SortFunc(glyphs, func(a, b image.Rectangle) int { return cmp.Compare(a.Min.X, b.Min.X) })
	sets := newDisjointSets(len(glyphs))
	for index, glyph := range glyphs {
		maxGap := max(glyph.Dy(), textHeight) * 3 / 2
		for otherIndex := index + 1; otherIndex < len(glyphs) && glyphs[otherIndex].Min.X <= glyph.Max.X+maxGap; otherIndex++ {
			other := glyphs[otherIndex]
			overlap := min(glyph.Max.Y, other.Max.Y) - max(glyph.Min.Y, other.Min.Y)
			if 2*overlap > min(glyph.Dy(), other.Dy()) && !isSeparated(glyph, other, vertical) {
				sets.join(index, otherIndex)
			}
		}
	}

	var fragments []Fragment
	indexByRoot := make([]int, len(glyphs))
	for index, glyph := range glyphs {
		root := sets.findRoot(index)
		if root == index {
			indexByRoot[root] = len(fragments)
			fragments = append(fragments, Fragment{})
		}
		fragment := &fragments[indexByRoot[root]]
		fragment.Box = fragment.Box.Union(glyph)
		fragment.glyphs = append(fragment.glyphs, glyph)
	}
	// What remains of an erased vertical rule is a lone sliver.
	return slices.DeleteFunc(fragments, func(fragment Fragment) bool {
		return 5*fragment.Box.Dx() < textHeight || len(fragment.glyphs) == 1 && 4*fragment.Box.Dy() < 3*textHeight
	})
}

func isSeparated(left, right image.Rectangle, vertical []layout.Rule) bool {
	from, to := layout.GetCenter(left), layout.GetCenter(right)
	return slices.ContainsFunc(vertical, func(rule layout.Rule) bool {
		if !rule.Covers(from.Y, 0) {
			return false
		}
		x := rule.At(from.Y)
		return from.X < x && x <= to.X
	})
}

// attachMarks adds each mark to the nearest fragment, and drops those that are near none.
func attachMarks(fragments []Fragment, marks []image.Rectangle, textHeight int) {
	for _, mark := range marks {
		center := layout.GetCenter(mark)
		bestIndex, bestDistance := -1, textHeight*2/3
		for index, fragment := range fragments {
			if !center.In(fragment.Box.Inset(-textHeight)) {
				continue
			}
			for _, glyph := range fragment.glyphs {
				distanceX := max(glyph.Min.X-center.X, center.X-glyph.Max.X, 0)
				distanceY := max(glyph.Min.Y-center.Y, center.Y-glyph.Max.Y, 0)
				if distance := max(distanceX, 2*distanceY); distance < bestDistance {
					bestIndex, bestDistance = index, distance
				}
			}
		}
		if bestIndex >= 0 {
			fragments[bestIndex].marks = append(fragments[bestIndex].marks, mark)
		}
	}
	for index := range fragments {
		for _, mark := range fragments[index].marks {
			fragments[index].Box = fragments[index].Box.Union(mark)
		}
	}
}
