package raster

import (
	"image"
	"image/color"
	"image/draw"
	"math"
)

// maxSourcePixelCount is the size above which an image is shrunk as it becomes gray.
const maxSourcePixelCount = 20_000_000

// ExtractLuminance returns the brightness of source.
func ExtractLuminance(source image.Image) *image.Gray {
	reader := newColorReader(source)
	gray := newGray(reader.width, reader.height)
	for y := range reader.height {
		row, pixels := getRow(gray, y), reader.readRow(y)
		for x := range row {
			row[x], _, _ = color.RGBToYCbCr(pixels[4*x], pixels[4*x+1], pixels[4*x+2])
		}
	}
	return gray
}

// extractBlue returns the blue channel of source, in which blue and violet ink is faint, and by
// how much blue exceeds red, which tells that ink from print.
func extractBlue(source image.Image) (blue, blueness *image.Gray) {
	reader := newColorReader(source)
	blue, blueness = newGray(reader.width, reader.height), newGray(reader.width, reader.height)
	for y := range reader.height {
		blueRow, bluenessRow, pixels := getRow(blue, y), getRow(blueness, y), reader.readRow(y)
		for x := range blueRow {
			blueRow[x] = pixels[4*x+2]
			bluenessRow[x] = blueRow[x] - min(blueRow[x], pixels[4*x])
		}
	}
	return blue, blueness
}

// colorReader converts an image one row at a time, which avoids a second full-size colour image.
type colorReader struct {
	source image.Image
	// Each result pixel is the average of blockSize × blockSize source pixels.
	blockSize, width, height int
	buffer                   *image.RGBA
}

func newColorReader(source image.Image) colorReader {
	size := source.Bounds().Size()
	blockSize := max(1, min(int(math.Ceil(math.Sqrt(float64(size.X*size.Y)/maxSourcePixelCount))), size.X, size.Y))
	return colorReader{source, blockSize, size.X / blockSize, size.Y / blockSize, image.NewRGBA(image.Rect(0, 0, size.X, blockSize))}
}

// readRow returns RGBA bytes on a white background. They are valid until the next call.
func (r colorReader) readRow(y int) []uint8 {
	draw.Draw(r.buffer, r.buffer.Rect, r.source, r.source.Bounds().Min.Add(image.Pt(0, y*r.blockSize)), draw.Src)
	pixels := r.buffer.Pix
	for offset := 0; offset < len(pixels); offset += 4 {
		if pixel := pixels[offset : offset+4]; pixel[3] != 255 {
			white := 255 - pixel[3]
			pixel[0], pixel[1], pixel[2] = pixel[0]+white, pixel[1]+white, pixel[2]+white
		}
	}
	if r.blockSize == 1 {
		return pixels
	}
	for x := range r.width {
		for channel := range 3 {
			sum := 0
			for row := range r.blockSize {
				for column := range r.blockSize {
					sum += int(pixels[r.buffer.PixOffset(x*r.blockSize+column, row)+channel])
				}
			}
			pixels[4*x+channel] = uint8(sum / (r.blockSize * r.blockSize))
		}
	}
	return pixels
}
