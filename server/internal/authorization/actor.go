// Package authorization decides what the caller of an operation may see and do.
package authorization

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

// ErrLocationForbidden is returned for a row at a location that is not the member's.
var ErrLocationForbidden = apperror.ErrForbidden.WithMessage("You don't have access to this location.")

// Actor is the caller of a use case, loaded afresh for each request.
// Only SessionID and UserID are set for a user without an organization.
type Actor struct {
	SessionID uuid.UUID
	UserID    uuid.UUID

	MemberID uuid.UUID
	OrgID    uuid.UUID
	model.Grants
	Currency money.Currency
	TimeZone string
	// AccountCodes is nil while the organization has no accounting connection.
	AccountCodes *model.AccountCodes `gorm:"serializer:json"`
}

// IsMember reports whether the actor belongs to an organization.
func (a Actor) IsMember() bool {
	return a.MemberID != uuid.Nil
}

// IsOwner reports whether the actor owns the organization.
func (a Actor) IsOwner() bool {
	return a.Role == model.RoleOwner
}

// IsAdmin reports whether the actor is the owner, or a manager who may manage users.
func (a Actor) IsAdmin() bool {
	return a.Role != model.RoleStaff && a.HasPermission(model.PermissionManageUsers)
}

// HasPermission reports whether permission is granted.
func (a Actor) HasPermission(permission model.Permission) bool {
	return a.IsOwner() || slices.Contains(a.Permissions, permission)
}

// HasScreen reports whether screen is granted.
func (a Actor) HasScreen(screen model.Screen) bool {
	return a.IsOwner() || slices.Contains(a.Screens, screen)
}

// HasLocation reports whether a location of the actor's organization is one of the actor's own.
func (a Actor) HasLocation(locationID uuid.UUID) bool {
	return a.IsOwner() || slices.Contains(a.LocationIDs, locationID)
}

// RequireLocation returns ErrLocationForbidden unless the location is one of the actor's own.
func (a Actor) RequireLocation(locationID uuid.UUID) error {
	if !a.HasLocation(locationID) {
		return ErrLocationForbidden
	}
	return nil
}

// RestrictToLocations is a scope that keeps rows whose column is one of the actor's locations,
// and equals selectedID when that is not nil.
func (a Actor) RestrictToLocations(column string, selectedID *uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		switch {
		case selectedID != nil && a.HasLocation(*selectedID):
			return query.Where(column+" = ?", *selectedID)
		case selectedID != nil:
			return query.Where("false")
		case a.IsOwner():
			return query
		default:
			return query.Where(column+" = ANY(?)", a.LocationIDs)
		}
	}
}
