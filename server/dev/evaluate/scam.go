package main

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"verandah/server/internal/scam"
)

type labelledMessage struct {
	Text                  string      `json:"text"`
	SenderRole            string      `json:"sender_role"`
	IsInspectionConfirmed bool        `json:"inspection_confirmed"`
	ExpectedFlags         []scam.Flag `json:"expected_flags"`
}

type scamScore struct {
	scamCount, flaggedScamCount     int
	benignCount, flaggedBenignCount int
	benignWithNonContactFlagCount   int
	exactCount                      int
	flagCounts                      map[scam.Flag]int
	durations                       []time.Duration
}

// evaluateScam prints the flags of each message in a JSONL file, or in a .txt
// file that has one benign message per line.
func evaluateScam(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: evaluate scam MESSAGES_PATH")
	}
	messages, err := readMessages(arguments[0])
	if err != nil {
		return err
	}
	output := bufio.NewWriter(os.Stdout)
	encoder := json.NewEncoder(output)
	score := scamScore{flagCounts: map[scam.Flag]int{}}
	for _, message := range messages {
		startedAt := time.Now()
		result := scam.Check(scam.Message{
			Text:                  message.Text,
			IsSenderHost:          message.SenderRole == "host",
			IsInspectionConfirmed: message.IsInspectionConfirmed,
		})
		score.addResult(message.ExpectedFlags, result.Flags, time.Since(startedAt))
		if err := encoder.Encode(map[string][]scam.Flag{"flags": result.Flags}); err != nil {
			return err
		}
	}
	if err := output.Flush(); err != nil {
		return err
	}
	_, err = io.WriteString(os.Stderr, score.formatSummary())
	return err
}

func readMessages(path string) ([]labelledMessage, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	isPlainText := strings.EqualFold(filepath.Ext(path), ".txt")
	var messages []labelledMessage
	for index, line := range strings.Split(strings.TrimPrefix(string(content), "\ufeff"), "\n") {
		if line = strings.TrimSpace(line); line == "" {
			continue
		}
		// A host's message before an inspection is subject to every rule.
		message := labelledMessage{Text: line, SenderRole: "host"}
		if !isPlainText {
			message = labelledMessage{}
			if err := json.Unmarshal([]byte(line), &message); err != nil {
				return nil, fmt.Errorf("parse line %d of %s: %w", index+1, path, err)
			}
		}
		messages = append(messages, message)
	}
	if len(messages) == 0 {
		return nil, fmt.Errorf("%s has no messages", path)
	}
	return messages, nil
}

func (s *scamScore) addResult(expected, actual []scam.Flag, duration time.Duration) {
	s.durations = append(s.durations, duration)
	for _, flag := range actual {
		s.flagCounts[flag]++
	}
	if slices.Equal(slices.Sorted(slices.Values(expected)), slices.Sorted(slices.Values(actual))) {
		s.exactCount++
	}
	if len(expected) > 0 {
		s.scamCount++
		s.flaggedScamCount += min(len(actual), 1)
		return
	}
	s.benignCount++
	s.flaggedBenignCount += min(len(actual), 1)
	if slices.ContainsFunc(actual, func(flag scam.Flag) bool { return flag != scam.FlagOffPlatformContact }) {
		s.benignWithNonContactFlagCount++
	}
}

func (s *scamScore) formatSummary() string {
	rowCount := len(s.durations)
	summary := formatRate("scam rows flagged", s.flaggedScamCount, s.scamCount) +
		formatRate("benign rows flagged", s.flaggedBenignCount, s.benignCount) +
		formatRate("benign rows with a flag other than off_platform_contact", s.benignWithNonContactFlagCount, s.benignCount) +
		formatRate("rows with exactly the expected flags", s.exactCount, rowCount)
	for _, flag := range slices.Sorted(maps.Keys(s.flagCounts)) {
		summary += formatRate("rows with "+string(flag), s.flagCounts[flag], rowCount)
	}
	slices.Sort(s.durations)
	return summary + fmt.Sprintf("duration per message: p50 %s, p99 %s\n", s.durations[rowCount/2], s.durations[rowCount*99/100])
}

func formatRate(label string, count, total int) string {
	if total == 0 {
		return ""
	}
	return fmt.Sprintf("%s: %d of %d (%.1f%%)\n", label, count, total, 100*float64(count)/float64(total))
}
