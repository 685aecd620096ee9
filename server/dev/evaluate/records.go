package main

import (
	"encoding/csv"
	"fmt"
	"math"
	"os"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// readCSVRecords returns the non-blank rows of a file, keyed by the lower-case names of its header.
func readCSVRecords(filePath string, requiredColumns ...string) ([]map[string]string, error) {
	file, err := os.Open(filePath)
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	reader := csv.NewReader(transform.NewReader(file, unicode.BOMOverride(transform.Nop)))
	reader.TrimLeadingSpace, reader.FieldsPerRecord = true, -1
	rows, err := reader.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("%s: %w", filePath, err)
	}
	rows = slices.DeleteFunc(rows, func(row []string) bool { return strings.TrimSpace(strings.Join(row, "")) == "" })
	if len(rows) < 2 {
		return nil, fmt.Errorf("%s: expected a header and at least one row", filePath)
	}
	header := rows[0]
	for columnIndex, column := range header {
		header[columnIndex] = strings.ToLower(strings.TrimSpace(column))
	}
	for _, column := range requiredColumns {
		if !slices.Contains(header, column) {
			return nil, fmt.Errorf("%s: the comma-separated header has no column %s", filePath, column)
		}
	}
	var records []map[string]string
	for _, row := range rows[1:] {
		record := map[string]string{}
		for columnIndex, value := range row[:min(len(row), len(header))] {
			record[header[columnIndex]] = strings.TrimSpace(value)
		}
		records = append(records, record)
	}
	return records, nil
}

// getQuantile uses the nearest-rank method. values must not be empty.
func getQuantile(values []float64, fraction float64) float64 {
	return slices.Sorted(slices.Values(values))[int(math.Ceil(fraction*float64(len(values))))-1]
}
