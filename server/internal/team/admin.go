// Package team manages an organization's members and invitations, and decides what an admin may grant.
package team

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Reasons that an admin may not manage a member or an invitation.
var (
	ErrOwnerProtected  = apperror.New(apperror.KindForbidden, "owner_protected", "The owner's access can't be changed.")
	ErrManagerTarget   = apperror.ErrForbidden.WithMessage("Only the owner can change a manager's access.")
	ErrOutsideLocation = apperror.ErrForbidden.WithMessage("This person works at a location that isn't yours. Ask the owner.")
)

// admin is an actor who manages users, with the locations of their organization.
type admin struct {
	authorization.Actor
	locations locationList
}

func loadAdmin(query *gorm.DB, actor authorization.Actor) (admin, error) {
	locations, err := loadLocations(query, actor.OrgID)
	return admin{Actor: actor, locations: locations}, err
}

// lockAsAdmin locks the team and authorizes operationID again,
// because the actor's grants may have been reduced while the request waited for the lock.
func lockAsAdmin(tx *database.Transaction, actor authorization.Actor, operationID string) (admin, error) {
	if err := account.LockTeam(tx, actor.OrgID); err != nil {
		return admin{}, err
	}
	member, err := database.FindOne[model.Member](tx.Where("id = ?", actor.MemberID))
	if err != nil {
		return admin{}, err
	}
	if !member.Active {
		return admin{}, account.ErrMemberDeactivated
	}
	actor.Grants = member.Grants
	if err := authorization.Authorize(actor, operationID); err != nil {
		return admin{}, err
	}
	return loadAdmin(tx.DB, actor)
}

// restrictToVisible is a scope over members or invitations. It is the SQL form of canView.
func (a admin) restrictToVisible(query *gorm.DB) *gorm.DB {
	query = query.Where("org_id = ?", a.OrgID)
	if a.IsOwner() {
		return query
	}
	return query.Where("(role = ? OR location_ids && ?)", model.RoleOwner, a.LocationIDs)
}

func (a admin) canView(target model.Grants) bool {
	return a.IsOwner() || target.Role == model.RoleOwner || slices.ContainsFunc(target.LocationIDs, a.HasLocation)
}

// requireManageable returns an error unless the admin may edit the holder of target.
// A manager needs every active location of the target, since screens and deactivation apply at all of them.
func (a admin) requireManageable(target model.Grants) error {
	isForeign := func(location model.Location) bool { return !a.HasLocation(location.ID) }
	switch {
	case target.Role == model.RoleOwner:
		return ErrOwnerProtected
	case a.IsOwner():
		return nil
	case target.Role != model.RoleStaff:
		return ErrManagerTarget
	case !a.canView(target) || slices.ContainsFunc(a.locations.selectIDs(target.LocationIDs).selectActive(), isForeign):
		return ErrOutsideLocation
	default:
		return nil
	}
}

// locationList is a list of locations in order of name.
type locationList []model.Location

func loadLocations(query *gorm.DB, orgID uuid.UUID) (locationList, error) {
	return database.FindAll[model.Location](query.Where("org_id = ?", orgID).Order("lower(name)"))
}

func (l locationList) selectIDs(ids []uuid.UUID) locationList {
	return lo.Filter(l, func(location model.Location, _ int) bool { return slices.Contains(ids, location.ID) })
}

func (l locationList) selectActive() locationList {
	return lo.Reject(l, func(location model.Location, _ int) bool { return location.Archived })
}

func (l locationList) listNames() []string {
	return lo.Map(l, func(location model.Location, _ int) string { return location.Name })
}
