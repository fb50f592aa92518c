package raster

import (
	"image"
	"image/color"
	"image/draw"
	"testing"
)

func fillBox(img draw.Image, box image.Rectangle, fill color.Color) {
	draw.Draw(img, box, image.NewUniform(fill), image.Point{}, draw.Src)
}

func TestShadowIsNotInk(t *testing.T) {
	photo := newGray(400, 400)
	fillBox(photo, photo.Rect, color.Gray{230})
	fillBox(photo, image.Rect(200, 0, 400, 400), color.Gray{120})
	fillBox(photo, image.Rect(300, 100, 303, 120), color.Gray{20})

	ink := extractInk(photo, BlackInk)

	if shadow, stroke := ink.GrayAt(300, 300).Y, ink.GrayAt(301, 110).Y; shadow != 0 || stroke < solidInkThreshold {
		t.Errorf("shadow = %d and stroke = %d, expected 0 and at least %d", shadow, stroke, solidInkThreshold)
	}
}

func TestBlueStrokeCountsOnlyAsAnyInk(t *testing.T) {
	photo := image.NewRGBA(image.Rect(0, 0, 400, 400))
	fillBox(photo, photo.Rect, color.Gray{230})
	fillBox(photo, image.Rect(100, 100, 103, 120), color.RGBA{70, 90, 180, 255})

	asBlack, asAny := extractInk(photo, BlackInk).GrayAt(101, 110).Y, extractInk(photo, AnyInk).GrayAt(101, 110).Y

	if asBlack != 0 || asAny < solidInkThreshold {
		t.Errorf("ink = %d as BlackInk and %d as AnyInk, expected 0 and at least %d", asBlack, asAny, solidInkThreshold)
	}
}

func TestErasingRuleKeepsTouchingLetter(t *testing.T) {
	ink := newGray(600, 100)
	fillBox(ink, image.Rect(10, 50, 590, 53), color.White)
	fillBox(ink, image.Rect(300, 30, 304, 50), color.White)
	page := &Page{Ink: ink, TextHeight: targetTextHeight, textBox: ink.Rect}

	page.separateRules()

	if rule, letter := page.Text.GrayAt(100, 51).Y, page.Text.GrayAt(301, 48).Y; rule != 0 || letter != 255 {
		t.Errorf("rule = %d and letter = %d, expected 0 and 255", rule, letter)
	}
}

func TestLargeImageIsAveraged(t *testing.T) {
	source := newGray(5000, 4002)
	source.Pix[0], source.Pix[1] = 200, 200

	gray := ExtractLuminance(source)

	if gray.Rect.Size() != image.Pt(2500, 2001) || gray.Pix[0] != 100 {
		t.Errorf("size = %v and first pixel = %d, expected (2500,2001) and 100", gray.Rect.Size(), gray.Pix[0])
	}
}

func FuzzPreparePage(f *testing.F) {
	f.Add(uint8(0), uint8(0), []byte{})
	f.Add(uint8(255), uint8(0), []byte{1, 0, 9, 9})
	var letters []byte
	for index := range byte(40) {
		letters = append(letters, 10+index%20*11, 50+index/20*20, 6, 9)
	}
	f.Add(uint8(255), uint8(200), letters)
	f.Fuzz(func(t *testing.T, width, height uint8, boxes []byte) {
		photo := Invert(newGray(int(width)+1, int(height)+1))
		for ; len(boxes) >= 4; boxes = boxes[4:] {
			fillBox(photo, image.Rect(0, 0, int(boxes[2]), int(boxes[3])).Add(image.Pt(int(boxes[0]), int(boxes[1]))), color.Black)
		}

		page := PreparePage(photo, BlackInk)

		if page != nil && len(page.Ink.Pix) > maxPagePixelCount {
			t.Errorf("page has %d pixels, expected at most %d", len(page.Ink.Pix), maxPagePixelCount)
		}
	})
}
