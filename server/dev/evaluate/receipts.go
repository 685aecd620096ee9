package main

import (
	"bytes"
	"context"
	"encoding/csv"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"time"

	"verandah/server/internal/bond/receipt"
	"verandah/server/internal/model"
)

// The labels of a receipt set assume the cap that the migrations seed for every state.
const receiptCapWeekCount = 4

// evaluateReceipts checks each file that RECEIPT_DIRECTORY/expected.csv lists.
func evaluateReceipts(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: evaluate receipts RECEIPT_DIRECTORY")
	}
	rows, err := readReceiptRows(filepath.Join(arguments[0], "expected.csv"))
	if err != nil {
		return err
	}

	correctCount, wrongPassCount := 0, 0
	durationsByExtension := map[string][]time.Duration{}
	encoder := json.NewEncoder(os.Stdout)
	for _, row := range rows {
		startedAt := time.Now()
		outcome, err := checkReceiptRow(arguments[0], row)
		if err != nil {
			return fmt.Errorf("file %q: %w", row["file"], err)
		}
		duration := time.Since(startedAt)
		extension := filepath.Ext(row["file"])
		durationsByExtension[extension] = append(durationsByExtension[extension], duration)
		line := map[string]any{
			"file": row["file"], "result": outcome.Result, "findings": outcome.Findings, "durationMilliseconds": duration.Milliseconds(),
		}
		if err := encoder.Encode(line); err != nil {
			return err
		}
		if string(outcome.Result) == row["expected_result"] {
			correctCount++
			continue
		}
		fmt.Fprintf(os.Stderr, "%s: expected %s, actual %s\n", row["file"], row["expected_result"], outcome.Result)
		if outcome.Result == model.ReceiptPass {
			wrongPassCount++
		}
	}

	fmt.Fprintf(os.Stderr, "correct: %d of %d; wrong pass: %d\n", correctCount, len(rows), wrongPassCount)
	for extension, durations := range durationsByExtension {
		slices.Sort(durations)
		fmt.Fprintf(os.Stderr, "median for %s: %s\n", extension, durations[len(durations)/2].Round(time.Millisecond))
	}
	return nil
}

func checkReceiptRow(receiptDirectory string, row map[string]string) (receipt.Outcome, error) {
	rentWeekly, rentError := strconv.Atoi(row["rent_weekly"])
	bondAmount, bondError := strconv.Atoi(row["bond_amount"])
	content, readError := os.ReadFile(filepath.Join(receiptDirectory, row["file"]))
	if err := errors.Join(rentError, bondError, readError); err != nil {
		return receipt.Outcome{}, err
	}
	return receipt.CheckFile(context.Background(), content, receipt.Expectation{
		State: model.State(row["state"]), BondAmount: bondAmount, MaxBondAmount: rentWeekly * receiptCapWeekCount,
	})
}

// readReceiptRows returns each row of a CSV file keyed by column name.
func readReceiptRows(path string) ([]map[string]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\ufeff")))).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	if len(records) == 0 {
		return nil, fmt.Errorf("%s has no header row", path)
	}
	rows := make([]map[string]string, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, columnName := range records[0] {
			rows[rowIndex][columnName] = record[columnIndex]
		}
	}
	return rows, nil
}
