package paper

import (
	"bytes"
	"fmt"
	"strings"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/encoding/charmap"
)

// A4 in points.
const (
	a4Short = 595.0
	a4Long  = 842.0
)

type typeface struct {
	regular, bold string
	// widthScale relates the face's widths to those of Go Regular, which matches Arial.
	widthScale float64
}

// The fonts are not embedded: Poppler substitutes installed ones.
var typefaces = []typeface{
	{"Arial", "Arial,Bold", 1},
	{"TimesNewRoman", "TimesNewRoman,Bold", 0.92},
}

const boldWidthScale = 1.07

// getGlyphWidths returns the width, in thousandths of the font size, of each Windows-1251 code.
var getGlyphWidths = sync.OnceValue(func() (widths [256]float64) {
	parsed, err := sfnt.Parse(goregular.TTF)
	if err != nil {
		panic(err)
	}
	for code := range widths {
		// A missing glyph has index 0, whose width serves.
		index, _ := parsed.GlyphIndex(nil, charmap.Windows1251.DecodeByte(byte(code)))
		advance, _ := parsed.GlyphAdvance(nil, index, fixed.I(1000), font.HintingNone)
		widths[code] = float64(advance.Round())
	}
	// Go Regular draws the hyphen as wide as a minus sign.
	widths['-'] = 333
	return widths
})

// canvas draws PDF pages. Coordinates are points from the top left corner.
type canvas struct {
	width, height float64
	face          typeface
	pages         []*bytes.Buffer
}

type textStyle struct {
	size   float64
	isBold bool
}

func (c *canvas) addPage() {
	c.pages = append(c.pages, &bytes.Buffer{})
}

func (c *canvas) getPage() *bytes.Buffer {
	return c.pages[len(c.pages)-1]
}

func encodeText(text string) []byte {
	var encoded []byte
	for _, r := range text {
		code, _ := charmap.Windows1251.EncodeRune(r)
		encoded = append(encoded, code)
	}
	return encoded
}

func (c *canvas) getWidthScale(isBold bool) float64 {
	if isBold {
		return c.face.widthScale * boldWidthScale
	}
	return c.face.widthScale
}

func (c *canvas) measureText(text string, style textStyle) float64 {
	widths, width := getGlyphWidths(), 0.0
	for _, code := range encodeText(text) {
		width += widths[code]
	}
	return width * style.size * c.getWidthScale(style.isBold) / 1000
}

// wrapText breaks text at spaces into lines no wider than width.
func (c *canvas) wrapText(text string, width float64, style textStyle) []string {
	var lines []string
	for word := range strings.SplitSeq(text, " ") {
		if last := len(lines) - 1; last >= 0 && c.measureText(lines[last]+" "+word, style) <= width {
			lines[last] += " " + word
		} else {
			lines = append(lines, word)
		}
	}
	return lines
}

// drawText draws one line whose top is at y.
func (c *canvas) drawText(x, y float64, text string, style textStyle) {
	fontName := "Regular"
	if style.isBold {
		fontName = "Bold"
	}
	fmt.Fprintf(c.getPage(), "BT /%s %.1f Tf %.2f %.2f Td <%x> Tj ET\n", fontName, style.size, x, c.height-y-0.85*style.size, encodeText(text))
}

// drawParagraph returns the y below the wrapped text.
func (c *canvas) drawParagraph(x, y, width float64, text string, style textStyle) float64 {
	for _, line := range c.wrapText(text, width, style) {
		c.drawText(x, y, line, style)
		y += lineSpacing * style.size
	}
	return y
}

const lineSpacing = 1.18

func (c *canvas) fillBox(x, y, width, height float64) {
	fmt.Fprintf(c.getPage(), "%.2f %.2f %.2f %.2f re f\n", x, c.height-y-height, width, height)
}

func (c *canvas) strokeBox(x, y, width, height, thickness float64) {
	fmt.Fprintf(c.getPage(), "%.2f w %.2f %.2f %.2f %.2f re S\n", thickness, x, c.height-y-height, width, height)
}

func (c *canvas) describeFont(name string, isBold bool) string {
	var glyphNames, widths strings.Builder
	// Adobe's glyph names number each case of the Russian alphabet consecutively.
	const alphabet = "АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ"
	lowerCodes := encodeText(strings.ToLower(alphabet))
	for index, code := range encodeText(alphabet) {
		fmt.Fprintf(&glyphNames, " %d/afii%d %d/afii%d", code, 10017+index, lowerCodes[index], 10065+index)
	}
	for _, width := range getGlyphWidths() {
		fmt.Fprintf(&widths, "%.0f ", width*c.getWidthScale(isBold))
	}
	return fmt.Sprintf("<</Type/Font/Subtype/TrueType/BaseFont/%s/FirstChar 0/LastChar 255/Widths[%s]"+
		"/Encoding<</BaseEncoding/WinAnsiEncoding/Differences[185/afii61352%s]>>>>", name, widths.String(), glyphNames.String())
}

// encode returns the PDF file.
func (c *canvas) encode() []byte {
	objects := []string{"<</Type/Catalog/Pages 2 0 R>>", "", c.describeFont(c.face.regular, false), c.describeFont(c.face.bold, true)}
	var references []string
	for _, page := range c.pages {
		objects = append(objects, fmt.Sprintf("<</Length %d>>\nstream\n%sendstream", page.Len(), page))
		objects = append(objects, fmt.Sprintf("<</Type/Page/Parent 2 0 R/MediaBox[0 0 %.0f %.0f]/Contents %d 0 R"+
			"/Resources<</Font<</Regular 3 0 R/Bold 4 0 R>>>>>>", c.width, c.height, len(objects)))
		references = append(references, fmt.Sprintf("%d 0 R", len(objects)))
	}
	objects[1] = fmt.Sprintf("<</Type/Pages/Count %d/Kids[%s]>>", len(references), strings.Join(references, " "))

	file := []byte("%PDF-1.4\n")
	crossReferences := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for number, object := range objects {
		crossReferences += fmt.Sprintf("%010d 00000 n \n", len(file))
		file = fmt.Appendf(file, "%d 0 obj\n%s\nendobj\n", number+1, object)
	}
	return fmt.Appendf(file, "%strailer\n<</Size %d/Root 1 0 R>>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, len(file))
}
