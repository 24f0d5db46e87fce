package team

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// MemberChanges holds new values. An empty string, a nil slice and a nil pointer leave their field as it is.
type MemberChanges struct {
	model.Grants
	Active *bool
	// Version is checked when it is not nil.
	Version *int
}

// UpdateMember changes a member's grants, or deactivates or reactivates them. It applies from their next request.
func UpdateMember(ctx context.Context, db *database.Database, actor authorization.Actor, memberID uuid.UUID, changes MemberChanges) (Member, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (Member, error) {
		caller, err := lockAsAdmin(tx, actor, operationUpdateMember)
		if err != nil {
			return Member{}, err
		}
		current, err := findMember(tx.DB, actor.OrgID, memberID)
		if err != nil {
			return Member{}, err
		}
		if err := caller.requireManageable(current.Grants); err != nil {
			return Member{}, err
		}
		if lo.FromPtrOr(changes.Version, current.Version) != current.Version {
			return Member{}, apperror.ErrVersionConflict
		}
		updated := *current
		updated.Grants, updated.Active = mergeGrants(current.Grants, changes.Grants), lo.FromPtrOr(changes.Active, current.Active)
		held := current.Grants
		if updated.Active && !current.Active {
			// Reactivation grants every screen anew.
			held.Screens = nil
		}
		if err := caller.validateGrants(updated.Grants, held); err != nil {
			return Member{}, err
		}
		if err := saveMember(tx, caller, current, &updated); err != nil {
			return Member{}, err
		}
		return caller.buildMemberView(updated), nil
	})
}

func mergeGrants(current, changes model.Grants) model.Grants {
	merged := current
	merged.Role, merged.HomeScreen = cmp.Or(changes.Role, current.Role), cmp.Or(changes.HomeScreen, current.HomeScreen)
	if changes.LocationIDs != nil {
		merged.LocationIDs = changes.LocationIDs
	}
	if changes.Screens != nil {
		merged.Screens = changes.Screens
	}
	if changes.Permissions != nil {
		merged.Permissions = changes.Permissions
	} else if merged.Role != current.Role {
		merged.Permissions = roleTemplates[merged.Role].permissions
	}
	merged = normalizeGrants(merged)
	isHomeRemoved := merged.HomeScreen == current.HomeScreen && !slices.Contains(merged.Screens, merged.HomeScreen)
	if isHomeRemoved && slices.Contains(merged.Screens, model.ScreenDashboard) {
		merged.HomeScreen = model.ScreenDashboard
	}
	return merged
}

// saveMember stores and logs the differences between current and updated, if there are any.
func saveMember(tx *database.Transaction, caller admin, current, updated *model.Member) error {
	entry := account.NewMemberEntry(updated, getUpdateAction(current, updated))
	entry.LocationIDs = lo.Union(current.LocationIDs, updated.LocationIDs)
	entry.Before, entry.After = activity.DiffFields(describeMember(current, caller.locations), describeMember(updated, caller.locations))
	if len(entry.After) == 0 {
		return nil
	}
	updated.Version++
	if err := tx.Select("role", "location_ids", "screens", "home_screen", "permissions", "active", "version").Updates(updated).Error; err != nil {
		return fmt.Errorf("update member %s: %w", updated.ID, err)
	}
	// Sessions outlive deactivation so that each device is told why it is refused. They must not work again.
	if updated.Active && !current.Active {
		if err := account.RevokeSessions(tx, *updated.UserID); err != nil {
			return err
		}
	}
	return activity.AppendEntry(tx, caller.Actor, entry)
}

func getUpdateAction(current, updated *model.Member) string {
	switch {
	case current.Active == updated.Active:
		return activity.ActionUpdated
	case updated.Active:
		return "reactivated"
	default:
		return "deactivated"
	}
}

func describeMember(member *model.Member, locations locationList) model.Fields {
	fields := describeGrants(member.Grants, locations)
	fields["active"] = member.Active
	return fields
}
