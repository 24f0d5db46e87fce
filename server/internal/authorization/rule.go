package authorization

import (
	"maps"
	"slices"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/model"
)

// ErrNoOrganization is returned to a signed-in user who calls an operation for members.
var ErrNoOrganization = apperror.New(apperror.KindForbidden, "no_organization", "Create or join an organization first.")

// audience is who may call an operation before roles and screens are considered.
type audience int

const (
	audienceMember audience = iota
	audienceUser
	audiencePublic
)

// rule is the requirement of one operation. An empty field sets no requirement.
type rule struct {
	audience   audience
	roles      []model.Role
	permission model.Permission
	// screens is satisfied by any one of its elements.
	screens []model.Screen
}

// IsPublic reports whether an operation needs no token.
func IsPublic(operationID string) bool {
	return rules[operationID].audience == audiencePublic
}

// Authorize returns an error unless the actor may call the operation. An operation without a rule is denied.
// The use case checks the location of the rows that it loads.
func Authorize(actor Actor, operationID string) error {
	required, ok := rules[operationID]
	switch {
	case !ok:
		return apperror.ErrForbidden
	case required.audience != audienceMember:
		return nil
	case !actor.IsMember():
		return ErrNoOrganization
	case len(required.roles) > 0 && !slices.Contains(required.roles, actor.Role):
		return apperror.ErrForbidden
	case required.permission != "" && !actor.HasPermission(required.permission):
		return apperror.ErrForbidden
	case len(required.screens) > 0 && !slices.ContainsFunc(required.screens, actor.HasScreen):
		return apperror.ErrForbidden
	default:
		return nil
	}
}

// ListOperations returns the id of every operation that has a rule, sorted.
func ListOperations() []string {
	return slices.Sorted(maps.Keys(rules))
}

// ListAllowedOperations returns the id of every operation that the actor may call, sorted.
func ListAllowedOperations(actor Actor) []string {
	return slices.DeleteFunc(ListOperations(), func(operationID string) bool {
		return Authorize(actor, operationID) != nil
	})
}
