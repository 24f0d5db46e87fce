package model

import "github.com/google/uuid"

// LocationType is one of office, clinic, storeroom and other.
type LocationType string

// Location is a site that holds stock.
type Location struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	Name     string
	Type     LocationType
	Address  string
	Archived bool
}
