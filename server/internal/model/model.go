// Package model defines the rows of the database and their enumerations.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps inserts at the end of each index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
