package photobill

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"slices"
)

const (
	cropQuality = 75
	// maxInkBrightness separates print from paper, which recognition has made white.
	maxInkBrightness = 170
)

// compactCrop narrows the empty parts of a row's cells, so that the name and the figures fit the
// width of a phone. It returns the JPEG image and its width over its height.
func compactCrop(crop []byte) (content []byte, aspectRatio float32, err error) {
	row, err := jpeg.Decode(bytes.NewReader(crop))
	if err != nil {
		return nil, 0, fmt.Errorf("decode crop: %w", err)
	}
	if row.Bounds().Empty() {
		return nil, 0, fmt.Errorf("crop has the empty bounds %v", row.Bounds())
	}
	gray := image.NewGray(row.Bounds())
	draw.Draw(gray, gray.Rect, row, image.Point{}, draw.Src)
	columns, height := listKeptColumns(gray), gray.Rect.Dy()
	compact := image.NewGray(image.Rect(0, 0, len(columns), height))
	for y := range height {
		for x, sourceX := range columns {
			compact.SetGray(x, y, gray.GrayAt(sourceX, y))
		}
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, compact, &jpeg.Options{Quality: cropQuality}); err != nil {
		return nil, 0, fmt.Errorf("encode crop: %w", err)
	}
	return encoded.Bytes(), float32(len(columns)) / float32(height), nil
}

// listKeptColumns returns the x of each pixel column that has ink or is near one that has.
func listKeptColumns(gray *image.Gray) []int {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	// The top and bottom hold the row's rules and the edges of its neighbours.
	margin, padding := height/5, min(height/6, 8)
	inkCounts := make([]int, width)
	for y := margin; y < height-margin; y++ {
		for x := range width {
			if gray.GrayAt(x, y).Y <= maxInkBrightness {
				inkCounts[x]++
			}
		}
	}
	// A rule that reaches past the margin gives every column the same ink.
	ruleInkCount := slices.Sorted(slices.Values(inkCounts))[width/10]

	var columns []int
	for x := range width {
		if slices.Max(inkCounts[max(0, x-padding):min(width, x+padding+1)]) > ruleInkCount || x == 0 {
			columns = append(columns, x)
		}
	}
	return columns
}
