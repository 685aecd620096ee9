package geography

import (
	"cmp"
	"iter"
	"math"
	"slices"
	"sort"
)

// Index answers radius queries over a fixed set of points. It does not wrap at the antimeridian.
type Index struct {
	// entries are sorted by latitude, so a query reads one band.
	entries []indexEntry
}

type indexEntry struct {
	point      Point
	pointIndex int
}

// NewIndex indexes points by their position in the slice.
func NewIndex(points []Point) *Index {
	entries := make([]indexEntry, len(points))
	for pointIndex, point := range points {
		entries[pointIndex] = indexEntry{point, pointIndex}
	}
	slices.SortFunc(entries, func(a, b indexEntry) int { return cmp.Compare(a.point.Lat, b.point.Lat) })
	return &Index{entries}
}

// FindWithin yields the index and distance of each point at most radiusMetres from centre.
func (index *Index) FindWithin(centre Point, radiusMetres float64) iter.Seq2[int, float64] {
	return func(yield func(int, float64) bool) {
		// The margin keeps the bounding box larger than the circle on a sphere.
		corner := OffsetPoint(centre, radiusMetres*math.Sqrt2*1.01, math.Pi/4)
		latRange, lngRange := corner.Lat-centre.Lat, corner.Lng-centre.Lng
		firstIndex := sort.Search(len(index.entries), func(i int) bool { return index.entries[i].point.Lat >= centre.Lat-latRange })
		for _, entry := range index.entries[firstIndex:] {
			if entry.point.Lat > centre.Lat+latRange {
				return
			}
			if math.Abs(entry.point.Lng-centre.Lng) > lngRange {
				continue
			}
			if metres := GetDistanceMetres(centre, entry.point); metres <= radiusMetres && !yield(entry.pointIndex, metres) {
				return
			}
		}
	}
}
