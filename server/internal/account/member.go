package account

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// InsertMember makes a user an active member of an organization.
func InsertMember(tx *database.Transaction, orgID, userID uuid.UUID, grants model.Grants) (*model.Member, error) {
	user, err := LockUser(tx, userID)
	if err != nil {
		return nil, err
	}
	member := &model.Member{
		ID: model.NewID(), OrgID: orgID, UserID: &user.ID, Email: user.Email, DisplayName: user.DisplayName,
		Grants: grants, Active: true, Version: 1, CreatedAt: tx.Now,
	}
	if err := tx.Create(member).Error; errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, ErrAlreadyMember
	} else if err != nil {
		return nil, fmt.Errorf("insert member for user %s in organization %s: %w", userID, orgID, err)
	}
	return member, nil
}

// NewMemberEntry returns an activity entry about member, at the member's locations.
func NewMemberEntry(member *model.Member, action string) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityMember, EntityID: member.ID.String(), EntityName: member.DisplayName,
		Action: action, LocationIDs: member.LocationIDs,
	}
}

// NewMemberActor returns member as an actor without a session, for activity entries and grant checks.
func NewMemberActor(member *model.Member) authorization.Actor {
	return authorization.Actor{MemberID: member.ID, OrgID: member.OrgID, Grants: member.Grants}
}

// findMembership returns nil for a user without an organization.
func findMembership(tx *database.Transaction, userID uuid.UUID) (*model.Member, error) {
	member, err := database.FindOne[model.Member](tx.Where("user_id = ?", userID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, nil
	}
	return member, err
}

// appendAccountEntry logs an action of a user on their own account, if they belong to an organization.
func appendAccountEntry(tx *database.Transaction, userID uuid.UUID, action string) error {
	member, err := findMembership(tx, userID)
	if member == nil {
		return err
	}
	return activity.AppendEntry(tx, NewMemberActor(member), NewMemberEntry(member, action))
}
