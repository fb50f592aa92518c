package raster

import (
	"image"
	"slices"
)

// run is the pixels from start up to, not including, end in row y.
type run struct{ y, start, end int32 }

// component is a set of 8-connected pixels.
type component struct {
	box  image.Rectangle
	area int
	runs []run
}

// disjointSets is a union-find structure over indexes.
type disjointSets []int32

func newDisjointSets(size int) disjointSets {
	sets := make(disjointSets, size)
	for index := range sets {
		sets[index] = int32(index)
	}
	return sets
}

func (sets disjointSets) findRoot(index int) int {
	for int(sets[index]) != index {
		sets[index] = sets[sets[index]]
		index = int(sets[index])
	}
	return index
}

func (sets disjointSets) join(a, b int) {
	rootA, rootB := sets.findRoot(a), sets.findRoot(b)
	sets[max(rootA, rootB)] = int32(min(rootA, rootB))
}

// maxRunCount bounds the memory that an image of noise can claim. A dense page has a fifth of it.
const maxRunCount = 1_500_000

func findComponents(ink *image.Gray, threshold uint8) []component {
	var runs []run
	for y := 0; y < ink.Rect.Dy() && len(runs) < maxRunCount; y++ {
		runs = appendRuns(runs, getRow(ink, y), y, threshold)
	}
	return connectRuns(runs)
}

// appendRuns appends the runs of values at or above threshold in row.
func appendRuns(runs []run, row []uint8, y int, threshold uint8) []run {
	for x := 0; x < len(row); x++ {
		if row[x] < threshold {
			continue
		}
		start := x
		for x < len(row) && row[x] >= threshold {
			x++
		}
		runs = append(runs, run{int32(y), int32(start), int32(x)})
	}
	return runs
}

// connectRuns groups runs, which must be sorted by y and then by start.
func connectRuns(runs []run) []component {
	sets := newDisjointSets(len(runs))
	above := 0
	for index, current := range runs {
		for runs[above].y < current.y-1 || runs[above].y == current.y-1 && runs[above].end < current.start {
			above++
		}
		for other := above; runs[other].y == current.y-1 && runs[other].start <= current.end; other++ {
			sets.join(index, other)
		}
	}

	var components []component
	indexByRoot := make([]int32, len(runs))
	for index, current := range runs {
		root := sets.findRoot(index)
		if root == index {
			indexByRoot[root] = int32(len(components))
			components = append(components, component{})
		}
		owner := &components[indexByRoot[root]]
		owner.box = owner.box.Union(image.Rect(int(current.start), int(current.y), int(current.end), int(current.y)+1))
		owner.area += int(current.end - current.start)
		owner.runs = append(owner.runs, current)
	}
	return components
}

// selectGlyphs returns the components that can be letters in any rotation.
func selectGlyphs(components []component, maxSize int) []component {
	const minSize = 4
	var glyphs []component
	for _, candidate := range components {
		short, long := min(candidate.box.Dx(), candidate.box.Dy()), max(candidate.box.Dx(), candidate.box.Dy())
		if short >= minSize && long <= maxSize && long <= 6*short && 5*candidate.area >= short*long {
			glyphs = append(glyphs, candidate)
		}
	}
	return glyphs
}

func findMedian(values []float64) float64 {
	sorted := slices.Sorted(slices.Values(values))
	return sorted[len(sorted)/2]
}
