package account

import (
	"context"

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
