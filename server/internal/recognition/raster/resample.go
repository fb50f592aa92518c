package raster

import (
	"image"
	"math"
)

type point struct{ x, y float64 }

func (p point) swap() point {
	return point{p.y, p.x}
}

// meshStep is the distance in pixels between the points at which a mapping is evaluated.
const meshStep = 32

const subpixelCount = 32

// cubicWeights holds the Catmull-Rom weights, scaled by 256, of each subpixel position.
var cubicWeights = func() (weights [subpixelCount][4]int32) {
	for index := range weights {
		t := float64(index) / subpixelCount
		before := int32(math.Round(128 * (-t*t*t + 2*t*t - t)))
		next := int32(math.Round(128 * (-3*t*t*t + 4*t*t + t)))
		after := int32(math.Round(128 * (t*t*t - t*t)))
		weights[index] = [4]int32{before, 256 - before - next - after, next, after}
	}
	return weights
}()

// resample returns an image whose pixel (x, y) is source at mapToSource(x, y), or 0 outside
// source. mapToSource must be smooth: it is interpolated between mesh points.
func resample(source *image.Gray, width, height int, mapToSource func(x, y float64) point) *image.Gray {
	target := newGray(width, height)
	mapMeshRow := func(y int) []point {
		row := make([]point, width/meshStep+2)
		for index := range row {
			row[index] = mapToSource(float64(index*meshStep), float64(y))
		}
		return row
	}
	lower := mapMeshRow(0)
	for top := 0; top < height; top += meshStep {
		upper := lower
		lower = mapMeshRow(top + meshStep)
		for y := top; y < min(top+meshStep, height); y++ {
			share := float64(y-top) / meshStep
			row := getRow(target, y)
			for left := 0; left < width; left += meshStep {
				index := left / meshStep
				from := interpolate(upper[index], lower[index], share)
				to := interpolate(upper[index+1], lower[index+1], share)
				sampleSegment(row[left:min(left+meshStep, width)], source, from, to)
			}
		}
	}
	return target
}

func interpolate(from, to point, share float64) point {
	return point{from.x + (to.x-from.x)*share, from.y + (to.y-from.y)*share}
}

// sampleSegment fills target with bicubic samples; from and to are meshStep samples apart.
func sampleSegment(target []uint8, source *image.Gray, from, to point) {
	const one = 1 << 16
	x, y := int(from.x*one), int(from.y*one)
	stepX, stepY := int((to.x-from.x)*one/meshStep), int((to.y-from.y)*one/meshStep)
	width, height := source.Rect.Dx(), source.Rect.Dy()
	for index := range target {
		column, row := x>>16, y>>16
		weightsX, weightsY := &cubicWeights[x&(one-1)*subpixelCount>>16], &cubicWeights[y&(one-1)*subpixelCount>>16]
		x, y = x+stepX, y+stepY
		if column < 1 || row < 1 || column >= width-2 || row >= height-2 {
			continue
		}
		offset := row*width + column
		if source.Pix[offset]|source.Pix[offset+1]|source.Pix[offset+width]|source.Pix[offset+width+1] == 0 {
			continue
		}
		var sum int32
		offset -= width + 1
		for _, weight := range weightsY {
			taps := source.Pix[offset : offset+4]
			sum += weight * (weightsX[0]*int32(taps[0]) + weightsX[1]*int32(taps[1]) +
				weightsX[2]*int32(taps[2]) + weightsX[3]*int32(taps[3]))
			offset += width
		}
		target[index] = clampToByte(int(sum >> 16))
	}
}
