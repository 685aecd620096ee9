package gtfs

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// table names a file and the columns to read. A row holds the required values, then the optional ones.
type table struct {
	fileName        string
	isOptional      bool
	requiredColumns []string
	optionalColumns []string
}

// read calls readRow with trimmed values, and reuses the slice between calls.
func (t table) read(files fs.FS, readRow func(row []string) error) error {
	file, err := files.Open(t.fileName)
	if t.isOptional && errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	if err := t.readRows(file, readRow); err != nil {
		return fmt.Errorf("%s: %w", t.fileName, err)
	}
	return nil
}

func (t table) readRows(content io.Reader, readRow func(row []string) error) error {
	reader := csv.NewReader(transform.NewReader(content, unicode.BOMOverride(transform.Nop)))
	reader.ReuseRecord, reader.LazyQuotes, reader.TrimLeadingSpace, reader.FieldsPerRecord = true, true, true, -1
	header, err := reader.Read()
	if errors.Is(err, io.EOF) {
		return nil
	}
	if err != nil {
		return err
	}
	columnIndexes, err := t.findColumns(header)
	if err != nil {
		return err
	}
	row := make([]string, len(columnIndexes))
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if isBlank := selectValues(row, record, columnIndexes); isBlank {
			continue
		}
		if err := readRow(row); err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return fmt.Errorf("line %d: %w", lineNumber, err)
		}
	}
}

func (t table) findColumns(header []string) ([]int, error) {
	var columnIndexes []int
	for _, column := range slices.Concat(t.requiredColumns, t.optionalColumns) {
		columnIndex := slices.IndexFunc(header, func(name string) bool { return strings.EqualFold(strings.TrimSpace(name), column) })
		if columnIndex < 0 && slices.Contains(t.requiredColumns, column) {
			return nil, fmt.Errorf("the comma-separated header has no column %s", column)
		}
		columnIndexes = append(columnIndexes, columnIndex)
	}
	return columnIndexes, nil
}

func selectValues(row, record []string, columnIndexes []int) (isBlank bool) {
	isBlank = true
	for valueIndex, columnIndex := range columnIndexes {
		row[valueIndex] = ""
		if columnIndex >= 0 && columnIndex < len(record) {
			row[valueIndex] = strings.TrimSpace(record[columnIndex])
			isBlank = isBlank && row[valueIndex] == ""
		}
	}
	return isBlank
}

func parseCount(column, value string) (int32, error) {
	count, err := strconv.ParseUint(value, 10, 31)
	if err != nil {
		return 0, fmt.Errorf("%s %q is not a non-negative integer", column, value)
	}
	return int32(count), nil
}

func findReference(indexes map[string]int, column, id string) (int, error) {
	index, exists := indexes[id]
	if !exists {
		return 0, fmt.Errorf("%s %q is not defined", column, id)
	}
	return index, nil
}

func addReference(indexes map[string]int, column, id string, index int) error {
	if _, exists := indexes[id]; exists {
		return fmt.Errorf("%s %q is defined twice", column, id)
	}
	indexes[strings.Clone(id)] = index
	return nil
}
