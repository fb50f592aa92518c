package paper

import (
	"strings"

	"github.com/shopspring/decimal"
)

type alignment float64

const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

type column struct {
	// Neighbouring columns with the same group share a caption above their titles.
	group, title, number string
	width                float64
	align                alignment
	getText              func(index int, line Line) string
}

// sheet draws a form from top to bottom.
type sheet struct {
	canvas
	y                  float64
	text               textStyle
	ruleWidth, padding float64
	// verticalAlign places short text in a tall cell.
	verticalAlign alignment
	columns       []column
}

const pageMargin = 28.0

// setColumns scales the widths of columns to the page.
func (s *sheet) setColumns(columns []column) {
	total := 0.0
	for _, current := range columns {
		total += current.width
	}
	for index := range columns {
		columns[index].width *= (s.width - 2*pageMargin) / total
	}
	s.columns = columns
}

func (s *sheet) measureCell(text string, width float64, style textStyle) float64 {
	return float64(len(s.wrapText(text, width-2*s.padding, style)))*lineSpacing*style.size + 2*s.padding
}

func (s *sheet) drawCell(x, y, width, height float64, text string, style textStyle, align alignment) {
	s.strokeBox(x, y, width, height, s.ruleWidth)
	y += s.padding + (height-s.measureCell(text, width, style))*float64(s.verticalAlign)
	for _, line := range s.wrapText(text, width-2*s.padding, style) {
		s.drawText(x+s.padding+(width-2*s.padding-s.measureText(line, style))*float64(align), y, line, style)
		y += lineSpacing * style.size
	}
}

func (s *sheet) drawTableHeader() {
	style := textStyle{s.text.size - 1, s.columns[0].number == ""}
	groupHeight, height := lineSpacing*style.size+2*s.padding, 0.0
	for _, current := range s.columns {
		titleHeight := s.measureCell(current.title, current.width, style)
		if current.group != "" {
			titleHeight += groupHeight
		}
		height = max(height, titleHeight)
	}
	x, groupWidth := pageMargin, 0.0
	for index, current := range s.columns {
		top := s.y
		if current.group != "" {
			top, groupWidth = top+groupHeight, groupWidth+current.width
			if index+1 == len(s.columns) || s.columns[index+1].group != current.group {
				s.drawCell(x+current.width-groupWidth, s.y, groupWidth, groupHeight, current.group, style, alignCenter)
				groupWidth = 0
			}
		}
		s.drawCell(x, top, current.width, s.y+height-top, current.title, style, alignCenter)
		if current.number != "" {
			s.drawCell(x, s.y+height, current.width, groupHeight, current.number, style, alignCenter)
		}
		x += current.width
	}
	s.y += height
	if s.columns[0].number != "" {
		s.y += groupHeight
	}
}

// drawLines draws the table over as many pages as it needs, and calls finishPage, if it is not
// nil, with the lines of each page.
func (s *sheet) drawLines(lines []Line, finishPage func(pageLines []Line)) {
	const footerHeight = 75
	s.drawTableHeader()
	first := 0
	for index, line := range lines {
		height := 0.0
		for _, current := range s.columns {
			height = max(height, s.measureCell(current.getText(index, line), current.width, s.text))
		}
		if s.y+height > s.height-pageMargin-footerHeight {
			if finishPage != nil {
				finishPage(lines[first:index])
			}
			s.addPage()
			s.y, first = pageMargin, index
			s.drawTableHeader()
		}
		x := pageMargin
		for _, current := range s.columns {
			s.drawCell(x, s.y, current.width, height, current.getText(index, line), s.text, current.align)
			x += current.width
		}
		s.y += height
	}
	if finishPage != nil {
		finishPage(lines[first:])
	}
}

// drawTotalRow draws label and, to its right, cells with texts from the column firstColumn on.
func (s *sheet) drawTotalRow(label string, firstColumn int, texts ...string) {
	height := s.measureCell("", 100, s.text)
	x := pageMargin
	for index, current := range s.columns[:firstColumn+len(texts)] {
		if index == firstColumn {
			s.drawText(x-s.measureText(label, s.text)-6, s.y+s.padding, label, s.text)
		}
		if index >= firstColumn {
			s.drawCell(x, s.y, current.width, height, texts[index-firstColumn], s.text, alignRight)
		}
		x += current.width
	}
	s.y += height
}

// formatNumber prints value as Russian forms do: "12 345,60", with a no-break space.
func formatNumber(value decimal.Decimal, decimalCount int32) string {
	whole, fraction, hasFraction := strings.Cut(value.StringFixed(decimalCount), ".")
	for index := len(whole) - 3; index > 0; index -= 3 {
		whole = whole[:index] + "\u00a0" + whole[index:]
	}
	if hasFraction {
		return whole + "," + fraction
	}
	return whole
}

func formatMoney(value decimal.Decimal) string {
	return formatNumber(value, 2)
}
