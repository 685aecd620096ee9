package database

import (
	"cmp"
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
)

const (
	defaultPageSize = 20
	cursorByteCount = 24
	// maxCursorMicroseconds is in the year 2255, well inside PostgreSQL's timestamp range.
	maxCursorMicroseconds = 1 << 53
)

// PageRequest selects one page. An empty Cursor selects the first, and a zero Limit the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// GetSize returns the page size.
func (r PageRequest) GetSize() int {
	return cmp.Or(r.Limit, defaultPageSize)
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// Cursor is the sort value and ID of a page's last row.
type Cursor struct {
	Value int64
	ID    uuid.UUID
}

// NewTimeCursor returns the cursor of a row in a list that is sorted by time.
func NewTimeCursor(instant time.Time, id uuid.UUID) Cursor {
	return Cursor{Value: instant.UnixMicro(), ID: id}
}

// GetTime returns the time that NewTimeCursor stored.
func (c Cursor) GetTime() time.Time {
	return time.UnixMicro(min(c.Value, maxCursorMicroseconds))
}

// Encode returns the cursor's opaque form.
func (c Cursor) Encode() string {
	return base64.RawURLEncoding.EncodeToString(append(binary.BigEndian.AppendUint64(nil, uint64(c.Value)), c.ID[:]...))
}

// DecodeCursor reverses Encode. Sort values are never negative.
func DecodeCursor(encoded string) (Cursor, error) {
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(data) != cursorByteCount || int64(binary.BigEndian.Uint64(data)) < 0 {
		return Cursor{}, apperror.InvalidCursor.Errorf("cursor is not a nextCursor of this API").WithField("cursor")
	}
	return Cursor{Value: int64(binary.BigEndian.Uint64(data)), ID: uuid.UUID(data[8:])}, nil
}

// NewPage builds a page from rows that were selected with a limit of request.GetSize() + 1.
func NewPage[Item any](rows []Item, request PageRequest, getCursor func(Item) Cursor) Page[Item] {
	size := request.GetSize()
	if len(rows) <= size {
		return Page[Item]{Items: rows}
	}
	return Page[Item]{Items: rows[:size], NextCursor: new(getCursor(rows[size-1]).Encode())}
}

// TimeOrder sorts by a timestamp column, then by a UUID column. Both names are SQL, never user input.
type TimeOrder struct {
	TimeColumn    string
	IDColumn      string
	IsNewestFirst bool
}

// FindPage runs query for one keyset page.
func FindPage[Item any](query *gorm.DB, request PageRequest, order TimeOrder, getCursor func(Item) Cursor) (Page[Item], error) {
	comparison, direction := ">", "ASC"
	if order.IsNewestFirst {
		comparison, direction = "<", "DESC"
	}
	if request.Cursor != "" {
		cursor, err := DecodeCursor(request.Cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", order.TimeColumn, order.IDColumn, comparison), cursor.GetTime(), cursor.ID)
	}

	var rows []Item
	err := query.Order(order.TimeColumn + " " + direction).Order(order.IDColumn + " " + direction).
		Limit(request.GetSize() + 1).Find(&rows).Error
	return NewPage(rows, request, getCursor), err
}
