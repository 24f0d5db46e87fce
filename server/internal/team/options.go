package team

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// roleTemplate is what choosing a role fills in.
type roleTemplate struct {
	screens    []model.Screen
	homeScreen model.Screen
	// permissions lists those that the role can hold. It starts with all of them.
	permissions []model.Permission
}

var roleTemplates = map[model.Role]roleTemplate{
	model.RoleStaff: {
		screens: []model.Screen{
			model.ScreenAlerts, model.ScreenInventory, model.ScreenCatalog, model.ScreenTransfers, model.ScreenPurchaseOrders,
		},
		homeScreen: model.ScreenInventory,
	},
	model.RoleManager: {
		screens:     lo.Without(model.AllScreens, model.ScreenJournal),
		homeScreen:  model.ScreenDashboard,
		permissions: []model.Permission{model.PermissionManageUsers},
	},
}

var permissionByScreen = map[model.Screen]model.Permission{model.ScreenUsers: model.PermissionManageUsers}

// GetRequiredPermission returns the permission without which screen is not granted, or "" when it needs none.
func GetRequiredPermission(screen model.Screen) model.Permission {
	return permissionByScreen[screen]
}

func permitsScreen(permissions []model.Permission, screen model.Screen) bool {
	required := GetRequiredPermission(screen)
	return required == "" || slices.Contains(permissions, required)
}

// GrantOptions is what an admin may grant. The first role is the default.
type GrantOptions struct {
	Roles     []RoleOption
	Locations []model.Location
}

// RoleOption is what an admin may grant to one role. Every permission is granted by default.
type RoleOption struct {
	Role              model.Role
	Screens           []model.Screen
	Permissions       []model.Permission
	DefaultScreens    []model.Screen
	DefaultHomeScreen model.Screen
}

// GetGrantOptions returns what the actor may grant.
func GetGrantOptions(ctx context.Context, db *database.Database, actor authorization.Actor) (GrantOptions, error) {
	locations, err := loadLocations(db.Query(ctx), actor.OrgID)
	if err != nil {
		return GrantOptions{}, err
	}
	options := GrantOptions{Roles: []RoleOption{buildRoleOption(actor, model.RoleStaff)}, Locations: locations.selectActive()}
	if actor.IsOwner() {
		options.Roles = append(options.Roles, buildRoleOption(actor, model.RoleManager))
	} else {
		options.Locations = locations.selectActive().selectIDs(actor.LocationIDs)
	}
	return options, nil
}

func buildRoleOption(actor authorization.Actor, role model.Role) RoleOption {
	template := roleTemplates[role]
	screens := lo.Filter(model.AllScreens, func(screen model.Screen, _ int) bool {
		return actor.HasScreen(screen) && permitsScreen(template.permissions, screen)
	})
	option := RoleOption{
		Role: role, Screens: screens, Permissions: template.permissions, DefaultHomeScreen: template.homeScreen,
		DefaultScreens: lo.Filter(screens, func(screen model.Screen, _ int) bool { return slices.Contains(template.screens, screen) }),
	}
	if len(option.DefaultScreens) > 0 && !slices.Contains(option.DefaultScreens, option.DefaultHomeScreen) {
		option.DefaultHomeScreen = option.DefaultScreens[0]
	}
	return option
}
