package authorization

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RestrictToAnyLocation is RestrictToLocations for rows that touch several locations.
// It keeps a row when any element of the uuid[] expression qualifies.
func (a Actor) RestrictToAnyLocation(expression string, selectedID *uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		switch {
		case selectedID != nil && a.HasLocation(*selectedID):
			return query.Where("? = ANY("+expression+")", *selectedID)
		case selectedID != nil:
			return query.Where("false")
		case a.IsOwner():
			return query
		default:
			return query.Where(expression+" && ?", a.LocationIDs)
		}
	}
}
