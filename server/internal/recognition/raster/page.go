package raster

import (
	"image"
	"slices"

	"zapas/internal/recognition/layout"
)

// Page is a straightened page, cut into rules and fragments of text.
type Page struct {
	// Ink is the whole page, and Text the same without its rules.
	Ink, Text *image.Gray
	// TextHeight is the height of a typical letter.
	TextHeight int
	Rules      layout.Rules
	// Fragments is sorted by length, longest first.
	Fragments []Fragment

	// textBox holds nearly all letters, and no stray marks around the paper.
	textBox image.Rectangle
}

// PreparePage straightens a photo or scan in any rotation. It returns nil if source has no text.
// The choice between upright and upside down is a guess that OCR must confirm.
func PreparePage(source image.Image, colors Colors) *Page {
	page := straightenPage(extractInk(source, colors))
	if page == nil {
		return nil
	}
	page.separateRules()
	page.Fragments = findFragments(page.Text, page.Rules.Vertical, page.TextHeight)
	if isUpsideDown(page.Fragments) {
		page.Rotate180()
	}
	return page
}

// separateRules sets Rules and Text. Creases are erased like rules, but form no table.
func (page *Page) separateRules() {
	transposed := transpose(page.Ink)
	found := findRules(page.Ink, transposed, page.TextHeight)
	text := Crop(page.Ink, page.Ink.Rect)
	lowerPixel := func(x, y int, value uint8) {
		text.Pix[y*text.Stride+x] = min(text.Pix[y*text.Stride+x], value)
	}
	horizontal := newRuleEraser(page.Ink, page.TextHeight, lowerPixel)
	vertical := newRuleEraser(transposed, page.TextHeight, func(y, x int, value uint8) { lowerPixel(x, y, value) })
	page.Text = text
	box := page.textBox
	page.Rules = layout.Rules{
		Horizontal: horizontal.eraseAll(found.Horizontal, box),
		Vertical:   vertical.eraseAll(found.Vertical, image.Rect(box.Min.Y, box.Min.X, box.Max.Y, box.Max.X)),
	}
}

// Rotate180 rotates the page by 180 degrees.
func (page *Page) Rotate180() {
	slices.Reverse(page.Ink.Pix)
	slices.Reverse(page.Text.Pix)
	size := page.Ink.Rect.Size()
	rotateRules := func(rules []layout.Rule, corner image.Point) {
		for _, rule := range rules {
			slices.Reverse(rule)
			for index, p := range rule {
				rule[index] = corner.Sub(p)
			}
		}
	}
	rotateRules(page.Rules.Horizontal, image.Pt(size.X-1, size.Y-1))
	rotateRules(page.Rules.Vertical, image.Pt(size.Y-1, size.X-1))

	rotateBox := func(box image.Rectangle) image.Rectangle {
		return image.Rectangle{Min: size.Sub(box.Max), Max: size.Sub(box.Min)}
	}
	for index := range page.Fragments {
		fragment := &page.Fragments[index]
		fragment.Box = rotateBox(fragment.Box)
		for _, boxes := range [][]image.Rectangle{fragment.glyphs, fragment.marks} {
			for boxIndex, box := range boxes {
				boxes[boxIndex] = rotateBox(box)
			}
		}
	}
}

// RenderFragment returns the ink of fragment alone, without parts of neighbouring lines, with
// margin pixels around its box.
func (page *Page) RenderFragment(fragment Fragment, margin int) *image.Gray {
	area := fragment.Box.Inset(-margin)
	rendered := newGray(area.Dx(), area.Dy())
	// The wider horizontal reach keeps strokes that are too faint to form a component.
	reach := image.Pt(page.TextHeight/3, 2)
	for _, box := range slices.Concat(fragment.glyphs, fragment.marks) {
		box = image.Rectangle{Min: box.Min.Sub(reach), Max: box.Max.Add(reach)}
		copyPixels(rendered, area.Min, page.Text, box.Intersect(fragment.Box.Inset(-2)))
	}
	return rendered
}
