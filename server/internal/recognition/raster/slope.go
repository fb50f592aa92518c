package raster

import (
	"cmp"
	"maps"
	"math"
	"slices"
)

// slopeSample is the slope dy/dx of the ink around a position.
type slopeSample struct {
	position      point
	slope, weight float64
}

// measureSlopes cuts points into tiles and returns the slope at which the projection of each
// tile is sharpest. Tiles without a dominant direction are left out.
func measureSlopes(points []point, tileSize point, binSize float64) []slopeSample {
	tiles := map[[2]int][]point{}
	for _, p := range points {
		key := [2]int{int(math.Floor(p.x / tileSize.x)), int(math.Floor(p.y / tileSize.y))}
		tiles[key] = append(tiles[key], p)
	}
	var samples []slopeSample
	keys := slices.SortedFunc(maps.Keys(tiles), func(a, b [2]int) int { return slices.Compare(a[:], b[:]) })
	for _, key := range keys {
		if sample, isFound := measureTileSlope(tiles[key], tileSize, binSize); isFound {
			samples = append(samples, sample)
		}
	}
	return samples
}

func measureTileSlope(points []point, tileSize point, binSize float64) (slopeSample, bool) {
	const (
		minPointCount = 60
		maxSlope      = 0.24
		coarseStep    = 0.015
		fineStep      = 0.002
	)
	if len(points) < minPointCount {
		return slopeSample{}, false
	}
	var center point
	for _, p := range points {
		center.x += p.x / float64(len(points))
		center.y += p.y / float64(len(points))
	}
	bins := make([]float64, int(2*(tileSize.y+tileSize.x*2*maxSlope)/binSize)+4)
	measureSharpness := func(slope float64) float64 {
		clear(bins)
		for _, p := range points {
			position := (p.y-center.y-slope*(p.x-center.x))/binSize + float64(len(bins)/2)
			index := int(position)
			bins[index] += float64(index+1) - position
			bins[index+1] += position - float64(index)
		}
		sharpness := 0.0
		for index := 3; index < len(bins); index++ {
			difference := bins[index] + bins[index-1] - bins[index-2] - bins[index-3]
			sharpness += difference * difference
		}
		return sharpness
	}
	best, bestSharpness := 0.0, 0.0
	searchRange := func(from, to, step float64) (sharpnesses []float64) {
		for slope := from; slope <= to; slope += step {
			sharpness := measureSharpness(slope)
			if sharpness > bestSharpness {
				best, bestSharpness = slope, sharpness
			}
			sharpnesses = append(sharpnesses, sharpness)
		}
		return sharpnesses
	}
	typical := findMedian(searchRange(-maxSlope, maxSlope, coarseStep))
	searchRange(best-coarseStep/2, best+coarseStep/2, fineStep)

	contrast := bestSharpness / (typical + 1)
	sample := slopeSample{center, best, math.Sqrt(float64(len(points))) * min(contrast-1, 8)}
	return sample, contrast > 2 && math.Abs(best) < maxSlope-coarseStep
}

// slopePlane is the slope as a linear function of position, which describes a perspective view.
type slopePlane struct{ offset, perX, perY float64 }

func (plane slopePlane) getSlope(p point) float64 {
	return plane.offset + plane.perX*p.x + plane.perY*p.y
}

// fitSlopePlane fits a plane by reweighted least squares, so that outliers have little effect.
// Samples closer together than minSpread cannot tilt the plane.
func fitSlopePlane(samples []slopeSample, minSpread point) slopePlane {
	if len(samples) == 0 {
		return slopePlane{}
	}
	sorted := slices.SortedFunc(slices.Values(samples), func(a, b slopeSample) int { return cmp.Compare(a.slope, b.slope) })
	plane := slopePlane{offset: sorted[len(sorted)/2].slope}
	weights := make([]float64, len(samples))
	for _, tolerance := range []float64{0.08, 0.04, 0.03, 0.02, 0.015, 0.015} {
		var total, meanSlope float64
		var mean point
		for index, sample := range samples {
			residual := (sample.slope - plane.getSlope(sample.position)) / tolerance
			weights[index] = sample.weight / (1 + residual*residual*residual*residual)
			total += weights[index]
			mean = point{mean.x + weights[index]*sample.position.x, mean.y + weights[index]*sample.position.y}
			meanSlope += weights[index] * sample.slope
		}
		mean, meanSlope = point{mean.x / total, mean.y / total}, meanSlope/total

		xx, yy := total*minSpread.x*minSpread.x, total*minSpread.y*minSpread.y
		var xy, xSlope, ySlope float64
		for index, sample := range samples {
			x, y, weight := sample.position.x-mean.x, sample.position.y-mean.y, weights[index]
			xx, yy, xy = xx+weight*x*x, yy+weight*y*y, xy+weight*x*y
			xSlope, ySlope = xSlope+weight*x*(sample.slope-meanSlope), ySlope+weight*y*(sample.slope-meanSlope)
		}
		determinant := xx*yy - xy*xy
		plane.perX, plane.perY = (xSlope*yy-ySlope*xy)/determinant, (ySlope*xx-xSlope*xy)/determinant
		plane.offset = meanSlope - plane.perX*mean.x - plane.perY*mean.y
	}
	return plane
}

// slopeField is a plane plus local corrections, which describe bent and creased paper.
type slopeField struct {
	plane     slopePlane
	residuals []slopeSample
	radius    point
}

func fitSlopeField(samples []slopeSample, radius point) slopeField {
	const maxResidual = 0.06
	field := slopeField{plane: fitSlopePlane(samples, point{radius.x / 2, radius.y / 4}), radius: radius}
	for _, sample := range samples {
		sample.slope -= field.plane.getSlope(sample.position)
		if math.Abs(sample.slope) < maxResidual {
			field.residuals = append(field.residuals, sample)
		}
	}
	return field
}

func (field slopeField) getSlope(p point) float64 {
	// The initial weight pulls the correction to zero far from every sample.
	sum, total := 0.0, 3.0
	for _, sample := range field.residuals {
		x, y := (sample.position.x-p.x)/field.radius.x, (sample.position.y-p.y)/field.radius.y
		if squared := x*x + y*y; squared < 9 {
			weight := sample.weight * math.Exp(-squared)
			sum, total = sum+weight*sample.slope, total+weight
		}
	}
	return field.plane.getSlope(p) + sum/total
}
