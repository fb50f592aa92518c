package raster

import (
	"image"
	"math"
)

const (
	// targetTextHeight is the height of a typical letter after straightening. It makes digits
	// about 22 pixels high, which Tesseract reads best.
	targetTextHeight = 17
	// maxPagePixelCount bounds the memory and time of every step after decoding.
	maxPagePixelCount = 16_000_000
	// solidInkThreshold separates letters from one another even in a blurred photo.
	solidInkThreshold = 130
	minGlyphCount     = 12
)

// straighten returns the ink of gray, cropped to the text and warped so that text lines are
// horizontal and ruled columns vertical. The result may be upside down. It is nil if gray has no text.
func straighten(gray *image.Gray) (ink *image.Gray, textHeight int) {
	gray = Shrink(gray, maxPagePixelCount)
	longSide := max(gray.Rect.Dx(), gray.Rect.Dy())
	ink = extractInk(gray, max(4, longSide/250))
	components := findComponents(ink, solidInkThreshold)
	angle, glyphs := findTextAngle(selectGlyphs(components, longSide/12))
	if len(glyphs) < minGlyphCount {
		return nil, 0
	}
	r := newRotation(angle)
	height := measureTextHeight(glyphs, r)
	warp := estimateWarp(components, glyphs, r, height)

	low, high := warp.measureBounds(glyphs, 8*height)
	scale := min(targetTextHeight/height, math.Sqrt(maxPagePixelCount/((high.x-low.x)*(high.y-low.y))))
	if scale < 0.7 {
		ink = Blur(ink, 0.4/scale)
	}
	warp.traceLines(low, high, 2*height)
	straight := resample(ink, int((high.x-low.x)*scale), int((high.y-low.y)*scale), func(x, y float64) point {
		return warp.mapToImage(point{low.x + x/scale, low.y + y/scale})
	})
	return straight, max(4, int(math.Round(height*scale)))
}

// pageWarp maps the straightened page to the image. Both have the image's scale, and the
// straightened page has its origin at center.
type pageWarp struct {
	rotation rotation
	center   point
	rows     slopeField
	// columns has x and y swapped.
	columns slopePlane

	// lines[row][column] is the y of the text line through (0, origin.y + row × step) at
	// x = origin.x + column × step.
	lines  [][]float64
	origin point
	step   float64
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
					columnPoints = append(columnPoints, point{p.y, p.x})
				}
			}
			skipped = x - pixels.end
		}
	}
	binSize := max(1, textHeight/8)
	rowSamples := measureSlopes(rowPoints, point{24 * textHeight, 12 * textHeight}, binSize)
	warp.rows = fitSlopeField(rowSamples, point{16 * textHeight, 14 * textHeight})

	columnSamples := measureSlopes(columnPoints, point{24 * textHeight, 24 * textHeight}, binSize)
	warp.columns = slopePlane{offset: -warp.rows.plane.offset}
	if len(columnSamples) >= 3 {
		warp.columns = fitSlopePlane(columnSamples, point{1000 * textHeight, 4 * textHeight})
	}
	return warp
}

func (warp *pageWarp) convertToText(p point) point {
	return warp.rotation.toText(point{p.x - warp.center.x, p.y - warp.center.y})
}

// measureBounds returns the corners of the straightened area that holds glyphs, plus margin.
func (warp *pageWarp) measureBounds(glyphs []component, margin float64) (low, high point) {
	for _, glyph := range glyphs {
		p := warp.convertToText(getCenter(glyph.box))
		straight := point{
			p.x - warp.columns.getSlope(point{p.y / 2, p.x})*p.y,
			p.y - warp.rows.plane.getSlope(point{p.x / 2, p.y})*p.x,
		}
		low = point{min(low.x, straight.x), min(low.y, straight.y)}
		high = point{max(high.x, straight.x), max(high.y, straight.y)}
	}
	return point{low.x - margin, low.y - margin}, point{high.x + margin, high.y + margin}
}

// traceLines follows the slope field outwards from x = 0.
func (warp *pageWarp) traceLines(low, high point, step float64) {
	step = max(step, (high.x-low.x)/150, (high.y-low.y)/150)
	margin := (high.y - low.y) / 4
	leftCount, rightCount := int((margin-low.x)/step)+2, int((high.x+margin)/step)+2
	warp.origin, warp.step = point{-float64(leftCount) * step, low.y}, step
	warp.lines = make([][]float64, int((high.y-low.y)/step)+3)
	for row := range warp.lines {
		line := make([]float64, leftCount+rightCount+1)
		line[leftCount] = low.y + float64(row)*step
		for offset := range rightCount {
			y := line[leftCount+offset]
			line[leftCount+offset+1] = y + step*warp.rows.getSlope(point{(float64(offset) + 0.5) * step, y})
		}
		for offset := range leftCount {
			y := line[leftCount-offset]
			line[leftCount-offset-1] = y - step*warp.rows.getSlope(point{-(float64(offset) + 0.5) * step, y})
		}
		warp.lines[row] = line
	}
}

// mapToImage intersects the column through straight.x with the text line through straight.y.
func (warp *pageWarp) mapToImage(straight point) point {
	p := straight
	for range 3 {
		p.x = straight.x + warp.columns.getSlope(point{p.y / 2, straight.x})*p.y
		p.y = warp.getLineY(p.x, straight.y)
	}
	p = warp.rotation.toImage(p)
	return point{p.x + warp.center.x, p.y + warp.center.y}
}

func (warp *pageWarp) getLineY(x, straightY float64) float64 {
	split := func(position float64, count int) (int, float64) {
		index := min(max(int(position), 0), count-2)
		return index, position - float64(index)
	}
	row, rowShare := split((straightY-warp.origin.y)/warp.step, len(warp.lines))
	column, columnShare := split((x-warp.origin.x)/warp.step, len(warp.lines[0]))
	upper := warp.lines[row][column]*(1-columnShare) + warp.lines[row][column+1]*columnShare
	lower := warp.lines[row+1][column]*(1-columnShare) + warp.lines[row+1][column+1]*columnShare
	return upper*(1-rowShare) + lower*rowShare
}
