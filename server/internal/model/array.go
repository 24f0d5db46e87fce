package model

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
)

// UUIDArray is a uuid[] column or parameter. GORM would expand a plain slice into one parameter per element.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer. A nil slice is an empty array.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.StringArray(uuid.UUIDs(a).Strings()).Value()
}

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	return pq.GenericArray{A: (*[]uuid.UUID)(a)}.Scan(source)
}

// GormDataType tells GORM that the slice is a column, not an association.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// TextArray is a text[] column or parameter.
type TextArray[T ~string] []T

// Value implements driver.Valuer. A nil slice is an empty array.
func (a TextArray[T]) Value() (driver.Value, error) {
	return pq.StringArray(lo.Map(a, func(element T, _ int) string { return string(element) })).Value()
}

// Scan implements sql.Scanner.
func (a *TextArray[T]) Scan(source any) error {
	var elements pq.StringArray
	if err := elements.Scan(source); err != nil {
		return err
	}
	*a = lo.Map(elements, func(element string, _ int) T { return T(element) })
	return nil
}

// GormDataType tells GORM that the slice is a column, not an association.
func (TextArray[T]) GormDataType() string { return "text[]" }
