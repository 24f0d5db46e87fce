package database

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
)

const defaultPageSize = 50

// ErrInvalidCursor is returned for a cursor that the list did not issue.
var ErrInvalidCursor = apperror.New(apperror.KindMalformed, "invalid_cursor", "This list has changed. Refresh it and try again.")

// PageRequest selects a page. Its zero value selects the first page at the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor string
}

// Keyset describes a unique sort order over rows of T, whose position is a cursor of type C.
type Keyset[T, C any] struct {
	OrderBy string
	// GetCursor returns the position of a row.
	GetCursor func(row T) C
	// SeekAfter restricts a query to the rows after a position.
	SeekAfter func(query *gorm.DB, cursor C) *gorm.DB
}

// FindPage returns the requested page of query in the keyset's order.
func FindPage[T, C any](query *gorm.DB, keyset Keyset[T, C], request PageRequest) (Page[T], error) {
	return readPage(query, keyset, request, func(query *gorm.DB, _ int) ([]T, error) { return FindAll[T](query) })
}

// ScanPage is FindPage by way of ScanAll.
func ScanPage[T, C any](query *gorm.DB, keyset Keyset[T, C], request PageRequest) (Page[T], error) {
	return readPage(query, keyset, request, ScanAll[T])
}

func readPage[T, C any](query *gorm.DB, keyset Keyset[T, C], request PageRequest, readRows func(query *gorm.DB, maxRowCount int) ([]T, error)) (Page[T], error) {
	if request.Cursor != "" {
		cursor, err := decodeCursor[C](request.Cursor)
		if err != nil {
			return Page[T]{}, err
		}
		query = keyset.SeekAfter(query, cursor)
	}
	limit := cmp.Or(request.Limit, defaultPageSize)
	// GORM's Limit binds a parameter, which makes PostgreSQL plan the query again on every call.
	// The extra row shows whether another page follows.
	rows, err := readRows(query.Order(fmt.Sprintf("%s LIMIT %d", keyset.OrderBy, limit+1)), limit+1)
	if err != nil || len(rows) <= limit {
		return Page[T]{Items: rows}, err
	}
	nextCursor, err := encodeCursor(keyset.GetCursor(rows[limit-1]))
	return Page[T]{Items: rows[:limit], NextCursor: nextCursor}, err
}

// TimeCursor is a position in a list ordered by time and id.
type TimeCursor struct {
	Time time.Time
	ID   uuid.UUID
}

// NewNewestFirstKeyset orders rows by timeColumn and idColumn, descending.
func NewNewestFirstKeyset[T any](timeColumn, idColumn string, getCursor func(T) TimeCursor) Keyset[T, TimeCursor] {
	return Keyset[T, TimeCursor]{
		OrderBy:   fmt.Sprintf("%s DESC, %s DESC", timeColumn, idColumn),
		GetCursor: getCursor,
		SeekAfter: func(query *gorm.DB, cursor TimeCursor) *gorm.DB {
			return query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), cursor.Time, cursor.ID)
		},
	}
}

// NameCursor is a position in a list ordered by name and id.
type NameCursor struct {
	Name string
	ID   uuid.UUID
}

// NewNameKeyset orders rows by nameColumn, ignoring case, and then by idColumn.
func NewNameKeyset[T any](nameColumn, idColumn string, getCursor func(T) NameCursor) Keyset[T, NameCursor] {
	return Keyset[T, NameCursor]{
		OrderBy:   fmt.Sprintf("lower(%s), %s", nameColumn, idColumn),
		GetCursor: getCursor,
		SeekAfter: func(query *gorm.DB, cursor NameCursor) *gorm.DB {
			return query.Where(fmt.Sprintf("(lower(%s), %s) > (lower(?), ?)", nameColumn, idColumn), cursor.Name, cursor.ID)
		},
	}
}

func encodeCursor(cursor any) (string, error) {
	encoded, err := json.Marshal(cursor)
	if err != nil {
		return "", fmt.Errorf("encode cursor %v: %w", cursor, err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

func decodeCursor[C any](text string) (C, error) {
	var cursor C
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &cursor) != nil {
		return cursor, ErrInvalidCursor
	}
	return cursor, nil
}
