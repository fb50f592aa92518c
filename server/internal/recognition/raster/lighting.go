package raster

import "image"

// Colors selects which ink is read.
type Colors int

const (
	// BlackInk drops blue and violet stamps and handwriting.
	BlackInk Colors = iota
	// AnyInk keeps text that is itself printed in blue.
	AnyInk
)

// extractInk divides source by its local paper brightness and returns ink with the noise floor at
// 0 and typical strokes near 255. Dark areas wider than about 1% of the page count as paper.
func extractInk(source image.Image, colors Colors) *image.Gray {
	var gray, paperSource *image.Gray
	if colors == BlackInk {
		gray, paperSource = fadeBlueInk(extractBlue(source))
	} else {
		gray = ExtractLuminance(source)
		paperSource = gray
	}
	blockSize := max(4, max(gray.Rect.Dx(), gray.Rect.Dy())/250)
	paper := estimatePaper(paperSource, blockSize)

	// Texture of a dark desk would be amplified like text in a shadow without this bound.
	minDivisor := max(1, findPercentile(paper, 0, 0.9)/2)
	var gains [256]int
	for brightness := range gains {
		gains[brightness] = 255 << 8 / max(brightness, minDivisor)
	}

	ink := newGray(gray.Rect.Dx(), gray.Rect.Dy())
	brightness := make([]uint8, (paper.Stride+1)*blockSize)
	for y := range gray.Rect.Dy() {
		interpolatePaperRow(brightness, paper, y, blockSize)
		target := getRow(ink, y)
		for x, value := range getRow(gray, y) {
			target[x] = clampToByte((int(brightness[x]) - int(value)) * gains[brightness[x]] >> 8)
		}
	}

	normalizeLevels(ink)
	return ink
}

// fadeBlueInk returns blue brightened where it is bluer than the paper, and blue darkened there,
// from which to estimate the paper: JPEG bleeds a stamp's colour into the paper between its strokes.
// The results reuse the memory of the arguments.
func fadeBlueInk(blue, blueness *image.Gray) (faded, paperSource *image.Gray) {
	paperBlueness := findPercentile(blueness, 0, 0.75) + 3
	for index, value := range blue.Pix {
		excess := max(0, int(blueness.Pix[index])-paperBlueness)
		blue.Pix[index], blueness.Pix[index] = clampToByte(int(value)+excess*2/3), clampToByte(int(value)-excess)
	}
	return blue, blueness
}

func normalizeLevels(ink *image.Gray) {
	// Most pixels are paper, so a middle percentile measures the noise.
	floor := min(findPercentile(ink, 0, 0.65)*3/2+4, 70)
	peak := max(findPercentile(ink, floor+25, 0.9), floor+50)
	var levels [256]uint8
	for value := range levels {
		levels[value] = clampToByte((value - floor) * 240 / (peak - floor))
	}
	for index, value := range ink.Pix {
		ink.Pix[index] = levels[value]
	}
}

// estimatePaper returns the paper brightness of each block: a morphological closing, which
// removes strokes and keeps the edges of shadows.
func estimatePaper(gray *image.Gray, blockSize int) *image.Gray {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	blocks := newGray((width+blockSize-1)/blockSize, (height+blockSize-1)/blockSize)
	for y := range height {
		source, target := getRow(gray, y), getRow(blocks, y/blockSize)
		for index, brightest := range target {
			for _, value := range source[index*blockSize : min((index+1)*blockSize, width)] {
				brightest = max(brightest, value)
			}
			target[index] = brightest
		}
	}
	return Invert(dilate(Invert(dilate(blocks))))
}

// dilate replaces each pixel with the maximum of its 3×3 neighbourhood.
func dilate(img *image.Gray) *image.Gray {
	return transpose(dilateColumns(transpose(dilateColumns(img))))
}

func dilateColumns(img *image.Gray) *image.Gray {
	dilated := newGray(img.Rect.Dx(), img.Rect.Dy())
	for y := range img.Rect.Dy() {
		dilateRow(getRow(dilated, y), img, y)
	}
	return dilated
}

// dilateRow fills target with the maximum of the rows y-1, y and y+1 of img.
func dilateRow(target []uint8, img *image.Gray, y int) {
	above, below := getRow(img, max(y-1, 0)), getRow(img, min(y+1, img.Rect.Dy()-1))
	for x, value := range getRow(img, y) {
		target[x] = max(above[x], value, below[x])
	}
}

// interpolatePaperRow fills target with the bilinear paper brightness of pixel row y.
func interpolatePaperRow(target []uint8, paper *image.Gray, y, blockSize int) {
	position := max(y-blockSize/2, 0)
	upper := getRow(paper, position/blockSize)
	lower := getRow(paper, min(position/blockSize+1, paper.Rect.Dy()-1))
	share := position % blockSize << 8 / blockSize
	getValue := func(index int) int {
		index = min(index, len(upper)-1)
		return int(upper[index])*(256-share) + int(lower[index])*share
	}
	for x := range blockSize / 2 {
		target[x] = uint8(getValue(0) >> 8)
	}
	for index := range upper {
		value := getValue(index)
		step := (getValue(index+1) - value) / blockSize
		for offset := range blockSize {
			target[blockSize/2+index*blockSize+offset] = uint8((value + step*offset) >> 8)
		}
	}
}
