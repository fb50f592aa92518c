package photobill

import (
	"image"
	"image/draw"
	"slices"
	"testing"
)

func TestKeptColumnsHoldAllPrintAndNoWideGap(t *testing.T) {
	row := image.NewGray(image.Rect(0, 0, 1000, 30))
	draw.Draw(row, row.Rect, image.White, image.Point{}, draw.Src)
	rule, name, decimalPoint := image.Rect(0, 7, 1000, 9), image.Rect(10, 11, 60, 20), image.Rect(900, 18, 902, 20)
	for _, ink := range []image.Rectangle{rule, name, decimalPoint} {
		draw.Draw(row, ink, image.Black, image.Point{}, draw.Src)
	}

	columns := listKeptColumns(row)

	if len(columns) > 80 || !slices.Contains(columns, 59) || !slices.Contains(columns, 901) {
		t.Errorf("columns = %v, expected 10 to 59 and 900 to 901 with their padding", columns)
	}
}
