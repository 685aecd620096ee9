package geography

import (
	"embed"
	"encoding/csv"
	"slices"
	"strconv"
)

//go:embed data/*.csv
var bundledFiles embed.FS

// readBundledRows returns a bundled table without its header.
func readBundledRows(path string) [][]string {
	file := must(bundledFiles.Open(path))
	defer file.Close()
	return must(csv.NewReader(file).ReadAll())[1:]
}

func parseBundledPoint(lat, lng string) Point {
	return Point{Lat: must(strconv.ParseFloat(lat, 64)), Lng: must(strconv.ParseFloat(lng, 64))}
}

// must panics on an error in embedded data, which only a faulty build can cause.
func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

func findFirst[Row any](rows []Row, isMatch func(Row) bool) (Row, bool) {
	index := slices.IndexFunc(rows, isMatch)
	if index < 0 {
		return *new(Row), false
	}
	return rows[index], true
}
