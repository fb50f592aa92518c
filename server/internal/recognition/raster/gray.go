// Package raster prepares page images for OCR: it evens the lighting, straightens the page,
// finds and erases ruled lines, and cuts the remaining ink into fragments of text.
//
// Every image has its origin at (0, 0) and a stride equal to its width. An "ink" image holds
// darkness instead of brightness: 0 is paper and 255 is black.
package raster

import (
	"image"
	"math"
)

func newGray(width, height int) *image.Gray {
	return image.NewGray(image.Rect(0, 0, width, height))
}

func getRow(img *image.Gray, y int) []uint8 {
	return img.Pix[y*img.Stride : (y+1)*img.Stride]
}

func clampToByte(value int) uint8 {
	return uint8(min(max(value, 0), 255))
}

// Invert converts between brightness and ink.
func Invert(img *image.Gray) *image.Gray {
	return &image.Gray{Pix: invertValues(img.Pix), Stride: img.Stride, Rect: img.Rect}
}

func invertValues(values []uint8) []uint8 {
	inverted := make([]uint8, len(values))
	for index, value := range values {
		inverted[index] = 255 - value
	}
	return inverted
}

// Crop returns a copy of the part of img inside box. Pixels outside img are 0.
func Crop(img *image.Gray, box image.Rectangle) *image.Gray {
	cropped := newGray(box.Dx(), box.Dy())
	copyPixels(cropped, box.Min, img, box)
	return cropped
}

// Pad returns img with a margin of zeros on every side.
func Pad(img *image.Gray, margin int) *image.Gray {
	return Crop(img, img.Rect.Inset(-margin))
}

// copyPixels copies box from source to target, whose top left corner is at origin in source.
func copyPixels(target *image.Gray, origin image.Point, source *image.Gray, box image.Rectangle) {
	box = box.Intersect(source.Rect).Intersect(target.Rect.Add(origin))
	for y := box.Min.Y; y < box.Max.Y; y++ {
		copy(getRow(target, y-origin.Y)[box.Min.X-origin.X:], getRow(source, y)[box.Min.X:box.Max.X])
	}
}

// Scale resizes img by factor.
func Scale(img *image.Gray, factor float64) *image.Gray {
	if factor < 0.7 {
		img = Blur(img, 0.4/factor)
	}
	width := max(1, int(float64(img.Rect.Dx())*factor))
	height := max(1, int(float64(img.Rect.Dy())*factor))
	return resample(img, width, height, func(x, y float64) point {
		return point{(x+0.5)/factor - 0.5, (y+0.5)/factor - 0.5}
	})
}

// Blur applies a Gaussian filter with the standard deviation sigma, in pixels.
func Blur(img *image.Gray, sigma float64) *image.Gray {
	radius := int(math.Ceil(2 * sigma))
	weights := make([]int, 2*radius+1)
	total := 0
	for index := range weights {
		distance := float64(index - radius)
		weights[index] = int(1024 * math.Exp(-distance*distance/(2*sigma*sigma)))
		total += weights[index]
	}
	blurColumns := func(source *image.Gray) *image.Gray {
		target := newGray(source.Rect.Dx(), source.Rect.Dy())
		sums := make([]int32, source.Stride)
		for y := range source.Rect.Dy() {
			clear(sums)
			for index, weight := range weights {
				scaled := int32(weight << 16 / total)
				for x, value := range getRow(source, min(max(y+index-radius, 0), source.Rect.Dy()-1)) {
					sums[x] += scaled * int32(value)
				}
			}
			for x, sum := range sums {
				target.Pix[y*target.Stride+x] = uint8((sum + 1<<15) >> 16)
			}
		}
		return target
	}
	return transpose(blurColumns(transpose(blurColumns(img))))
}

// Sharpen applies an unsharp mask with the standard deviation sigma, in pixels.
func Sharpen(img *image.Gray, sigma float64) *image.Gray {
	sharpened := Blur(img, sigma)
	for index, value := range img.Pix {
		sharpened.Pix[index] = clampToByte(int(value) + (int(value)-int(sharpened.Pix[index]))*3/2)
	}
	return sharpened
}

// StretchContrast maps the values up to floorShare of the maximum to 0, and the maximum to 255.
func StretchContrast(img *image.Gray, floorShare float64) *image.Gray {
	peak := 1
	for _, value := range img.Pix {
		peak = max(peak, int(value))
	}
	floor := int(floorShare * float64(peak))
	stretched := newGray(img.Rect.Dx(), img.Rect.Dy())
	for index, value := range img.Pix {
		stretched.Pix[index] = clampToByte((int(value) - floor) * 255 / (peak - floor))
	}
	return stretched
}

func transpose(img *image.Gray) *image.Gray {
	const blockSize = 32
	width, height := img.Rect.Dx(), img.Rect.Dy()
	transposed := newGray(height, width)
	for top := 0; top < height; top += blockSize {
		for x := range width {
			target := transposed.Pix[x*height+top : x*height+min(top+blockSize, height)]
			for offset := range target {
				target[offset] = img.Pix[(top+offset)*width+x]
			}
		}
	}
	return transposed
}

// findPercentile returns the value that share of the sampled pixels at or above floor do not exceed.
func findPercentile(img *image.Gray, floor int, share float64) int {
	const sampleStep = 7
	var histogram [256]int
	count := 0
	for index := 0; index < len(img.Pix); index += sampleStep {
		if value := img.Pix[index]; int(value) >= floor {
			histogram[value]++
			count++
		}
	}
	remaining := int(share * float64(count))
	for value, frequency := range histogram {
		if remaining -= frequency; remaining < 0 {
			return value
		}
	}
	return 255
}
