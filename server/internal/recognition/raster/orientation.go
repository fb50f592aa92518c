package raster

import (
	"cmp"
	"image"
	"math"
	"slices"
)

// rotation converts between image coordinates and text coordinates, in which lines run along x.
type rotation struct{ sin, cos float64 }

func newRotation(angle float64) rotation {
	sin, cos := math.Sincos(angle)
	return rotation{sin, cos}
}

func (r rotation) toText(p point) point {
	return point{p.x*r.cos + p.y*r.sin, p.y*r.cos - p.x*r.sin}
}

func (r rotation) toImage(p point) point {
	return point{p.x*r.cos - p.y*r.sin, p.y*r.cos + p.x*r.sin}
}

func getCenter(box image.Rectangle) point {
	return point{float64(box.Min.X+box.Max.X) / 2, float64(box.Min.Y+box.Max.Y) / 2}
}

// findTextAngle returns the direction of the text lines, modulo a half turn and within a few
// degrees. A glyph has more close neighbours along its line than in any other direction.
// It also returns the glyphs that have such a neighbour, which excludes most noise.
func findTextAngle(glyphs []component) (float64, []component) {
	const binCount = 180
	slices.SortFunc(glyphs, func(a, b component) int { return cmp.Compare(getCenter(a.box).x, getCenter(b.box).x) })
	var histogram [binCount]float64
	var text []component
	for index, glyph := range glyphs {
		center, size := getCenter(glyph.box), float64(min(glyph.box.Dx(), glyph.box.Dy()))
		neighbourCount := 0
		for _, other := range glyphs[index+1:] {
			offset := point{getCenter(other.box).x - center.x, getCenter(other.box).y - center.y}
			if offset.x > 5*size {
				break
			}
			if math.Abs(offset.y) > 5*size || other.area > 4*glyph.area || glyph.area > 4*other.area {
				continue
			}
			if distance := math.Hypot(offset.x, offset.y); distance <= 5*size && distance > 0 {
				bin := int(math.Round(math.Atan2(offset.y, offset.x)/math.Pi*binCount)) + binCount
				histogram[bin%binCount] += size * min(1, 2*size/distance)
				neighbourCount++
			}
		}
		if neighbourCount > 0 {
			text = append(text, glyph)
		}
	}

	const window = 8
	bestBin, bestScore := 0, 0.0
	for bin := range binCount {
		score := 0.0
		for offset := -window; offset <= window; offset++ {
			score += histogram[(bin+offset+binCount)%binCount] * (window + 1 - math.Abs(float64(offset)))
		}
		if score > bestScore {
			bestBin, bestScore = bin, score
		}
	}
	if bestBin > binCount/2 {
		bestBin -= binCount
	}
	return float64(bestBin) * math.Pi / binCount, text
}

// measureTextHeight returns the median extent of glyphs across the text direction, weighted by
// their extent along it so that specks count little.
func measureTextHeight(glyphs []component, r rotation) float64 {
	var heights []float64
	for _, glyph := range glyphs {
		top, bottom := math.Inf(1), math.Inf(-1)
		for _, current := range glyph.runs {
			first := r.toText(point{float64(current.start), float64(current.y)}).y
			last := r.toText(point{float64(current.end - 1), float64(current.y)}).y
			top, bottom = min(top, first, last), max(bottom, first, last)
		}
		height := bottom - top + 1
		for range 1 + int(float64(glyph.area)/height/2) {
			heights = append(heights, height)
		}
	}
	return findMedian(heights)
}

// isUpsideDown guesses from punctuation: full stops and commas sit at the bottom of a line, and
// they far outnumber quotation marks and accents.
func isUpsideDown(fragments []Fragment) bool {
	balance := 0
	for _, fragment := range fragments {
		for _, mark := range fragment.marks {
			center := getCenter(mark)
			nearest := slices.MinFunc(fragment.glyphs, func(a, b image.Rectangle) int {
				return cmp.Compare(math.Abs(getCenter(a).x-center.x), math.Abs(getCenter(b).x-center.x))
			})
			if center.x > float64(nearest.Min.X) && center.x < float64(nearest.Max.X) {
				continue
			}
			switch position := (center.y - getCenter(nearest).y) / float64(nearest.Dy()); {
			case position > 0.3:
				balance++
			case position < -0.3:
				balance--
			}
		}
	}
	return balance < 0
}
