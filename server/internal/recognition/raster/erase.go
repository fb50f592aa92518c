package raster

import (
	"image"

	"zapas/internal/recognition/layout"
)

const maxCreaseDarkness = 170

// ruleEraser subtracts horizontal rules from ink and passes each result to setPixel. Only ink that
// continues along a rule is subtracted, so letters that touch it keep their shape.
type ruleEraser struct {
	ink        *image.Gray
	textHeight int
	setPixel   func(x, y int, value uint8)
	// openedRows caches openRow for each row of ink.
	openedRows [][]uint8
}

func newRuleEraser(ink *image.Gray, textHeight int, setPixel func(x, y int, value uint8)) *ruleEraser {
	return &ruleEraser{ink, textHeight, setPixel, make([][]uint8, ink.Rect.Dy())}
}

// eraseAll erases rules and returns the printed ones. A crease is faint and runs across and
// well past textBox; an edge of the paper lies outside textBox and runs past a side.
func (e *ruleEraser) eraseAll(rules []layout.Rule, textBox image.Rectangle) []layout.Rule {
	var printed []layout.Rule
	darknesses := []float64{0}
	for _, rule := range rules {
		darknesses = append(darknesses, e.measureDarkness(rule))
	}
	typicalDarkness := findMedian(darknesses)
	outer := textBox.Inset(-4 * e.textHeight)
	for _, rule := range rules {
		startsOutside, endsOutside := rule.Start() < outer.Min.X, rule.End() > outer.Max.X
		y := rule.At((rule.Start() + rule.End()) / 2)
		isEdge := (startsOutside || endsOutside) && (y < outer.Min.Y || y > outer.Max.Y)
		isCrease := false
		if darkness := e.measureDarkness(rule); startsOutside && endsOutside {
			isCrease = darkness < maxCreaseDarkness
		} else if startsOutside || endsOutside {
			isCrease = rule.Start() < textBox.Min.X && rule.End() > textBox.Max.X && darkness < 0.6*typicalDarkness
		}
		for x := max(rule.Start()-2, 0); x <= min(rule.End()+2, e.ink.Rect.Dx()-1); x++ {
			middle := rule.At(x)
			e.eraseSide(x, middle, -1, isCrease)
			e.eraseSide(x, middle, 1, isCrease)
		}
		if !isCrease && !isEdge {
			printed = append(printed, rule)
		}
	}
	return printed
}

func (e *ruleEraser) measureDarkness(rule layout.Rule) float64 {
	values := make([]float64, len(rule))
	for index, p := range rule {
		values[index] = float64(e.ink.GrayAt(p.X, p.Y).Y)
	}
	return findMedian(values)
}

// eraseSide works outwards from middle in direction until the rule's ink ends. The core of a
// printed rule is cleared outright, because its darkness varies too much to be subtracted.
func (e *ruleEraser) eraseSide(x, middle, direction int, isCrease bool) {
	ruleInk := 255
	for distance := range getRuleRadius(e.textHeight) + 1 {
		y := middle + direction*distance
		if y < 0 || y >= e.ink.Rect.Dy() {
			return
		}
		if distance <= 1 && !isCrease {
			e.setPixel(x, y, 0)
			continue
		}
		if e.openedRows[y] == nil {
			e.openedRows[y] = openRow(getRow(e.ink, y), e.textHeight*3/4)
		}
		if ruleInk = min(ruleInk, int(e.openedRows[y][x])); ruleInk == 0 {
			return
		}
		excess := int(e.ink.Pix[y*e.ink.Stride+x]) - ruleInk*5/4 - faintInkThreshold
		e.setPixel(x, y, clampToByte(excess*255/max(255-ruleInk, 128)))
	}
}

// openRow applies a morphological opening: it removes peaks narrower than 2 × radius + 1.
func openRow(row []uint8, radius int) []uint8 {
	return findWindowMaxima(invertValues(findWindowMaxima(invertValues(row), radius)), radius)
}

// findWindowMaxima returns the maximum within radius of each index, by doubling the window.
func findWindowMaxima(values []uint8, radius int) []uint8 {
	maxima := make([]uint8, len(values)+2*radius)
	copy(maxima[radius:], values)
	for size := 1; size < 2*radius+1; {
		shift := min(size, 2*radius+1-size)
		for index, value := range maxima[shift:] {
			maxima[index] = max(maxima[index], value)
		}
		size += shift
	}
	return maxima[:len(values)]
}
