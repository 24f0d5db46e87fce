package team

import (
	"fmt"
	"slices"

	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
)

// Reasons that grants are refused.
var (
	ErrGrantExceedsOwn = apperror.New(apperror.KindForbidden, "grant_exceeds_own", "You can't give access that you don't have.")

	errSecondOwner       = apperror.NewFieldError("role", "An organization has one owner. Choose Manager or Staff.")
	errPermissionForRole = apperror.NewFieldError("permissions", "Only a manager can manage users.")
	errNoActiveLocation  = apperror.NewFieldError("locationIds", "Choose at least one location that isn't archived.")
	errNoScreen          = apperror.NewFieldError("screens", "Choose at least one screen.")
	errHomeNotGranted    = apperror.NewFieldError("homeScreen", "Choose a home screen from the granted screens.")
)

// normalizeGrants removes duplicates and the screens that lack their permission, and sorts the screens.
func normalizeGrants(grants model.Grants) model.Grants {
	grants.LocationIDs, grants.Permissions = lo.Uniq(grants.LocationIDs), lo.Uniq(grants.Permissions)
	grants.Screens = lo.Filter(model.AllScreens, func(screen model.Screen, _ int) bool {
		return slices.Contains(grants.Screens, screen) && permitsScreen(grants.Permissions, screen)
	})
	return grants
}

// validateGrants checks normalized grants that replace held, which is the zero value for an invitee.
// An archived location gives no access to stock, so it may stay in a grant and applies again once restored.
func (a admin) validateGrants(grants, held model.Grants) error {
	if err := a.validateRole(grants); err != nil {
		return err
	}
	if err := a.validateLocations(grants, held); err != nil {
		return err
	}
	return a.validateScreens(grants, held)
}

func (a admin) validateRole(grants model.Grants) error {
	switch {
	case !a.IsOwner() && grants.Role != model.RoleStaff:
		return ErrGrantExceedsOwn.WithMessage("Only the owner can give this role.").WithField("role")
	case grants.Role == model.RoleOwner:
		return errSecondOwner
	case !lo.Every(roleTemplates[grants.Role].permissions, grants.Permissions):
		return errPermissionForRole
	default:
		return nil
	}
}

func (a admin) validateLocations(grants, held model.Grants) error {
	addedIDs := lo.Without(grants.LocationIDs, held.LocationIDs...)
	added := a.locations.selectIDs(addedIDs)
	if len(added) < len(addedIDs) {
		return apperror.ErrNotFound
	}
	for _, location := range added {
		if !a.HasLocation(location.ID) {
			return ErrGrantExceedsOwn.WithMessage(fmt.Sprintf("%s isn't one of your locations.", location.Name)).WithField("locationIds")
		}
	}
	// A member whose locations were all archived later can still be edited and deactivated.
	isUnchanged := len(held.LocationIDs) > 0 && lo.ElementsMatch(grants.LocationIDs, held.LocationIDs)
	if !isUnchanged && len(a.locations.selectIDs(grants.LocationIDs).selectActive()) == 0 {
		return errNoActiveLocation
	}
	return nil
}

func (a admin) validateScreens(grants, held model.Grants) error {
	grantedScreens := lo.Without(grants.Screens, held.Screens...)
	// A new location grants every screen there, including those that the member already has elsewhere.
	if !lo.Every(held.LocationIDs, grants.LocationIDs) {
		grantedScreens = grants.Screens
	}
	switch {
	case !lo.EveryBy(grantedScreens, a.HasScreen):
		return ErrGrantExceedsOwn.WithMessage("This would give access to a screen that you don't have. Turn it off, or ask the owner.").WithField("screens")
	case len(grants.Screens) == 0:
		return errNoScreen
	case !slices.Contains(grants.Screens, grants.HomeScreen):
		return errHomeNotGranted
	default:
		return nil
	}
}

// describeGrants returns the fields of an activity entry.
func describeGrants(grants model.Grants, locations locationList) model.Fields {
	return model.Fields{
		"role": grants.Role, "locations": locations.selectIDs(grants.LocationIDs).listNames(),
		"screens": lo.CoalesceSliceOrEmpty(grants.Screens), "homeScreen": grants.HomeScreen,
		"permissions": lo.CoalesceSliceOrEmpty(grants.Permissions),
	}
}
