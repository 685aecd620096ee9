// Package geography holds the bundled campuses and suburbs, time zones and distance calculations.
package geography

import "math"

const earthRadiusMetres = 6_371_000

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// IsValid reports whether the position is in range. NaN is not.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180
}

// GetDistanceMetres returns the great-circle distance between two points.
func GetDistanceMetres(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * earthRadiusMetres * math.Asin(math.Sqrt(min(1, haversine)))
}

// OffsetPoint returns the point distanceMetres from origin, on a bearing clockwise from north.
// It is a flat-earth approximation for distances of a few kilometres.
func OffsetPoint(origin Point, distanceMetres, bearingRadians float64) Point {
	degrees := distanceMetres / earthRadiusMetres * 180 / math.Pi
	return Point{
		Lat: origin.Lat + degrees*math.Cos(bearingRadians),
		Lng: origin.Lng + degrees*math.Sin(bearingRadians)/math.Cos(toRadians(origin.Lat)),
	}
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
