// Package geo measures distances and finds the points near a coordinate.
package geo

import "math"

const (
	earthRadiusMetres = 6_371_000
	radiansPerDegree  = math.Pi / 180
	metresPerDegree   = earthRadiusMetres * radiansPerDegree
)

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// IsValid reports whether the coordinate is in range. NaN is not.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180
}

// GetDistanceMetres returns the haversine distance between two points.
func GetDistanceMetres(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusMetres * math.Asin(math.Sqrt(min(haversine, 1)))
}

// OffsetPoint moves a point by a distance that is small relative to the Earth's radius.
func OffsetPoint(point Point, northMetres, eastMetres float64) Point {
	return Point{
		Lat: point.Lat + northMetres/metresPerDegree,
		Lng: point.Lng + eastMetres/(metresPerDegree*math.Cos(point.Lat*radiansPerDegree)),
	}
}
