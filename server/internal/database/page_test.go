package database

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTimeCursorSurvivesEncoding(t *testing.T) {
	expected := time.Date(2027, time.February, 1, 10, 0, 0, 123_456_000, time.UTC)

	actual, err := DecodeCursor(NewTimeCursor(expected, uuid.New()).Encode())

	require.NoError(t, err)
	assert.Equal(t, expected, actual.GetTime().UTC())
}

func FuzzDecodedCursorIsInPostgreSQLRange(f *testing.F) {
	f.Add(Cursor{Value: 1<<63 - 1, ID: uuid.Max}.Encode())
	f.Add(Cursor{Value: -1}.Encode())
	f.Add("")
	f.Fuzz(func(t *testing.T, encoded string) {
		if cursor, err := DecodeCursor(encoded); err == nil {
			assert.WithinRange(t, cursor.GetTime(), time.Unix(0, 0), time.Date(2300, time.January, 1, 0, 0, 0, 0, time.UTC))
		}
	})
}
