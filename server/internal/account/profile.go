package account

import (
	"context"
	"fmt"
	"strings"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Profile is a user with their membership. Member and Organization are nil for a user without one.
type Profile struct {
	User         *model.User
	Member       *model.Member
	Organization *model.Organization
}

// GetProfile returns the actor's own profile.
func GetProfile(ctx context.Context, db *database.Database, actor authorization.Actor) (*Profile, error) {
	var profile Profile
	var err error
	if profile.User, err = database.FindOne[model.User](db.Query(ctx).Where("id = ?", actor.UserID)); err != nil {
		return nil, err
	}
	if !actor.IsMember() {
		return &profile, nil
	}
	if profile.Member, err = database.FindOne[model.Member](db.Query(ctx).Where("id = ?", actor.MemberID)); err != nil {
		return nil, err
	}
	if profile.Organization, err = database.FindOne[model.Organization](db.Query(ctx).Where("id = ?", actor.OrgID)); err != nil {
		return nil, err
	}
	return &profile, nil
}

// RenameUser sets the actor's name, on their user and on their membership.
func RenameUser(ctx context.Context, db *database.Database, actor authorization.Actor, displayName string) (*model.User, error) {
	displayName = strings.TrimSpace(displayName)
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.User, error) {
		user, err := LockUser(tx, actor.UserID)
		if err != nil {
			return nil, err
		}
		if err := tx.Model(user).Update("display_name", displayName).Error; err != nil {
			return nil, fmt.Errorf("rename user %s: %w", user.ID, err)
		}
		member, err := findMembership(tx, user.ID)
		if member == nil {
			return user, err
		}
		before := model.Fields{"displayName": member.DisplayName}
		if err := tx.Model(member).Update("display_name", displayName).Error; err != nil {
			return nil, fmt.Errorf("rename member %s: %w", member.ID, err)
		}
		entry := NewMemberEntry(member, activity.ActionUpdated)
		entry.Before, entry.After = before, model.Fields{"displayName": displayName}
		return user, activity.AppendUpdate(tx, NewMemberActor(member), entry)
	})
}
