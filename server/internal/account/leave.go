package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// Reasons that a membership cannot end.
var (
	ErrMemberActive    = apperror.New(apperror.KindConflict, "member_active", "Your access is turned on. Sign in instead.")
	ErrOwnerHasMembers = apperror.New(apperror.KindConflict, "owner_has_members", "Deactivate everyone else in your organization before you delete your account.")
)

// LeaveOrganization ends a deactivated membership and returns a session token.
// Without it, a deactivated user could neither join another organization nor delete their account.
func (s *Service) LeaveOrganization(ctx context.Context, credentials Credentials) (string, error) {
	return s.startSession(ctx, credentials, func(tx *database.Transaction, member *model.Member) error {
		if err := LockTeam(tx, member.OrgID); err != nil {
			return err
		}
		// An admin may have reactivated the member before the lock was acquired.
		member, err := database.FindOne[model.Member](tx.Where("id = ?", member.ID))
		if err != nil {
			return err
		}
		if member.Active {
			return ErrMemberActive
		}
		return endMembership(tx, member, "left")
	})
}

// DeleteAccount deletes the actor's user. Their member row keeps its name for the audit trail.
// An owner must be the last active member, and their organization closes.
func (s *Service) DeleteAccount(ctx context.Context, actor authorization.Actor, password string) error {
	return database.RunWithoutResult(ctx, s.db, func(tx *database.Transaction) error {
		user, err := lockUserWithPassword(tx, actor.UserID, password, "password")
		if err != nil {
			return err
		}
		member, err := findMembership(tx, user.ID)
		if member != nil {
			err = removeDeletedMember(tx, member)
		}
		if err != nil {
			return err
		}
		if err := tx.Delete(user).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", user.ID, err)
		}
		return deleteResetCode(tx, user)
	})
}

func removeDeletedMember(tx *database.Transaction, member *model.Member) error {
	if err := LockTeam(tx, member.OrgID); err != nil {
		return err
	}
	if err := endMembership(tx, member, "account_deleted"); err != nil {
		return err
	}
	if member.Role != model.RoleOwner {
		return nil
	}
	return closeOrganization(tx, member)
}

// closeOrganization also releases the deactivated members, since nobody remains to reactivate them.
func closeOrganization(tx *database.Transaction, owner *model.Member) error {
	activeCount, err := database.CountRows(tx.Table("members").Where("org_id = ? AND active AND id <> ?", owner.OrgID, owner.ID))
	if err != nil {
		return err
	}
	if activeCount > 0 {
		return ErrOwnerHasMembers
	}
	if err := detachUsers(tx, "org_id", owner.OrgID); err != nil {
		return err
	}
	if err := tx.Delete(&model.Invitation{}, "org_id = ?", owner.OrgID).Error; err != nil {
		return fmt.Errorf("delete invitations of organization %s: %w", owner.OrgID, err)
	}
	organization, err := database.FindOne[model.Organization](tx.Where("id = ?", owner.OrgID))
	if err != nil {
		return err
	}
	if err := tx.Model(organization).Update("closed_at", tx.Now).Error; err != nil {
		return fmt.Errorf("close organization %s: %w", organization.ID, err)
	}
	return activity.AppendEntry(tx, NewMemberActor(owner), newOrganizationEntry(organization, "closed"))
}

func endMembership(tx *database.Transaction, member *model.Member, action string) error {
	if err := detachUsers(tx, "id", member.ID); err != nil {
		return err
	}
	return activity.AppendEntry(tx, NewMemberActor(member), NewMemberEntry(member, action))
}

// detachUsers revokes the sessions of the members whose column equals id, and erases their user id and address.
func detachUsers(tx *database.Transaction, column string, id uuid.UUID) error {
	selectMembers := func() *gorm.DB { return tx.Table("members").Where(column+" = ?", id) }
	if err := tx.Delete(&model.Session{}, "user_id IN (?)", selectMembers().Select("user_id")).Error; err != nil {
		return fmt.Errorf("delete sessions of members with %s %s: %w", column, id, err)
	}
	if err := selectMembers().Updates(map[string]any{"user_id": nil, "email": "", "active": false}).Error; err != nil {
		return fmt.Errorf("detach users of members with %s %s: %w", column, id, err)
	}
	return nil
}
