package raster

import (
	"image"
	"math"
	"slices"
)

const (
	// targetTextHeight is the height of a typical letter after straightening. It makes digits
	// about 22 pixels high, which Tesseract reads best.
	targetTextHeight = 17
	// maxPagePixelCount bounds the memory and time of every step after straightening.
	maxPagePixelCount = 16_000_000
	// solidInkThreshold separates letters from one another even in a blurred photo.
	solidInkThreshold = 130
	minGlyphCount     = 12
)

// straightenPage returns a page whose Ink is ink, cropped to the text and warped so that text lines are
// horizontal and ruled columns vertical. The page may be upside down. It is nil if there is no text.
func straightenPage(ink *image.Gray) *Page {
	longSide := max(ink.Rect.Dx(), ink.Rect.Dy())
	components := findComponents(ink, solidInkThreshold)
	angle, glyphs := findTextAngle(selectGlyphs(components, longSide/12))
	if len(glyphs) < minGlyphCount {
		return nil
	}
	r := newRotation(angle)
	height := measureTextHeight(glyphs, r)
	warp := estimateWarp(components, glyphs, r, height)

	low, high := warp.measureBounds(glyphs, 0)
	margin := 8 * height
	low, high = point{low.x - margin, low.y - margin}, point{high.x + margin, high.y + margin}
	scale := min(targetTextHeight/height, math.Sqrt(maxPagePixelCount/((high.x-low.x)*(high.y-low.y))))
	if scale < 0.7 {
		ink = Blur(ink, 0.4/scale)
	}
	rows := traceCurves(warp.rows, low, high, 2*height)
	columns := traceCurves(warp.columns, low.swap(), high.swap(), 2*height)
	straight := resample(ink, int((high.x-low.x)*scale), int((high.y-low.y)*scale), func(x, y float64) point {
		// The pixel is where the column through its x meets the text line through its y.
		target := point{low.x + x/scale, low.y + y/scale}
		p := target
		for range 3 {
			p.x = columns.getY(p.y, target.x)
			p.y = rows.getY(p.x, target.y)
		}
		return warp.convertToImage(p)
	})
	textLow, textHigh := warp.measureBounds(glyphs, 0.005)
	return &Page{
		Ink: straight, TextHeight: max(4, int(math.Round(height*scale))),
		textBox: image.Rect(int((textLow.x-low.x)*scale), int((textLow.y-low.y)*scale), int((textHigh.x-low.x)*scale), int((textHigh.y-low.y)*scale)),
	}
}

// pageWarp maps the straightened page to the image. Both have the image's scale, and the
// straightened page has its origin at center.
type pageWarp struct {
	rotation rotation
	center   point
	rows     slopeField
	// columns has x and y swapped.
	columns slopeField
}

func estimateWarp(components, glyphs []component, r rotation, textHeight float64) *pageWarp {
	warp := &pageWarp{rotation: r}
	for _, glyph := range glyphs {
		center := getCenter(glyph.box)
		warp.center = point{warp.center.x + center.x/float64(len(glyphs)), warp.center.y + center.y/float64(len(glyphs))}
	}

	// Text and rules show the direction of rows; only rules show the direction of columns.
	var rowPoints, columnPoints []point
	sampleStep := max(1, int32(textHeight*textHeight/50))
	skipped := int32(0)
	for _, current := range components {
		isRule := float64(max(current.box.Dx(), current.box.Dy())) > 4*textHeight
		for _, pixels := range current.runs {
			x := pixels.start + skipped
			for ; x < pixels.end; x += sampleStep {
				p := warp.convertToText(point{float64(x), float64(pixels.y)})
				rowPoints = append(rowPoints, p)
				if isRule {
					columnPoints = append(columnPoints, p.swap())
				}
			}
			skipped = x - pixels.end
		}
	}
	binSize := max(1, textHeight/8)
	rowSamples := measureSlopes(rowPoints, point{24 * textHeight, 12 * textHeight}, binSize)
	warp.rows = fitSlopeField(rowSamples, point{16 * textHeight, 14 * textHeight})

	columnSamples := measureSlopes(columnPoints, point{24 * textHeight, 16 * textHeight}, binSize)
	warp.columns = slopeField{plane: slopePlane{offset: -warp.rows.plane.offset}}
	if len(columnSamples) >= 3 {
		warp.columns = fitSlopeField(columnSamples, point{30 * textHeight, 24 * textHeight})
	}
	return warp
}

func (warp *pageWarp) convertToText(p point) point {
	return warp.rotation.toText(point{p.x - warp.center.x, p.y - warp.center.y})
}

func (warp *pageWarp) convertToImage(p point) point {
	p = warp.rotation.toImage(p)
	return point{p.x + warp.center.x, p.y + warp.center.y}
}

// measureBounds returns the corners of the straightened area that holds the centers of glyphs,
// except outlierShare of them on each side.
func (warp *pageWarp) measureBounds(glyphs []component, outlierShare float64) (low, high point) {
	xs, ys := make([]float64, len(glyphs)), make([]float64, len(glyphs))
	for index, glyph := range glyphs {
		p := warp.convertToText(getCenter(glyph.box))
		xs[index] = p.x - warp.columns.plane.getSlope(point{p.y / 2, p.x})*p.y
		ys[index] = p.y - warp.rows.plane.getSlope(point{p.x / 2, p.y})*p.x
	}
	slices.Sort(xs)
	slices.Sort(ys)
	first := int(outlierShare * float64(len(glyphs)))
	last := len(glyphs) - 1 - first
	return point{min(xs[first], 0), min(ys[first], 0)}, point{max(xs[last], 0), max(ys[last], 0)}
}

// curveFamily holds the curves that follow a slope field.
type curveFamily struct {
	// ys[row][column] is the y, at x = origin.x + column × step, of the curve through
	// (0, origin.y + row × step).
	ys     [][]float64
	origin point
	step   float64
}

// traceCurves follows field outwards from x = 0 across the area from low to high.
func traceCurves(field slopeField, low, high point, step float64) curveFamily {
	step = max(step, (high.x-low.x)/100, (high.y-low.y)/100)
	margin := (high.y - low.y) / 8
	leftCount, rightCount := int((margin-low.x)/step)+2, int((high.x+margin)/step)+2
	family := curveFamily{make([][]float64, int((high.y-low.y)/step)+3), point{-float64(leftCount) * step, low.y}, step}
	for row := range family.ys {
		curve := make([]float64, leftCount+rightCount+1)
		curve[leftCount] = low.y + float64(row)*step
		for offset := range rightCount {
			y := curve[leftCount+offset]
			curve[leftCount+offset+1] = y + step*field.getSlope(point{(float64(offset) + 0.5) * step, y})
		}
		for offset := range leftCount {
			y := curve[leftCount-offset]
			curve[leftCount-offset-1] = y - step*field.getSlope(point{-(float64(offset) + 0.5) * step, y})
		}
		family.ys[row] = curve
	}
	return family
}

// getY returns the y at x of the curve through (0, startY).
func (family curveFamily) getY(x, startY float64) float64 {
	splitPosition := func(position float64, count int) (int, float64) {
		index := min(max(int(position), 0), count-2)
		return index, position - float64(index)
	}
	row, rowShare := splitPosition((startY-family.origin.y)/family.step, len(family.ys))
	column, columnShare := splitPosition((x-family.origin.x)/family.step, len(family.ys[0]))
	upper := family.ys[row][column]*(1-columnShare) + family.ys[row][column+1]*columnShare
	lower := family.ys[row+1][column]*(1-columnShare) + family.ys[row+1][column+1]*columnShare
	return upper*(1-rowShare) + lower*rowShare
}
