package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

// ErrAlreadyMember is returned when a user who belongs to an organization would join a second one.
var ErrAlreadyMember = apperror.New(apperror.KindConflict, "already_member", "You already belong to an organization.")

var ownerGrants = model.Grants{
	Role:        model.RoleOwner,
	Screens:     model.AllScreens,
	HomeScreen:  model.ScreenDashboard,
	Permissions: []model.Permission{model.PermissionManageUsers},
}

// OrganizationInput describes a new organization. An empty TimeZone means UTC.
type OrganizationInput struct {
	Name          string
	Currency      string
	TimeZone      string
	FirstLocation location.Input
}

// CreateOrganization creates an organization and its first location, and makes the actor its owner.
func CreateOrganization(ctx context.Context, db *database.Database, actor authorization.Actor, input OrganizationInput) (*model.Organization, error) {
	organization := &model.Organization{
		ID: model.NewID(), Name: strings.TrimSpace(input.Name),
		Currency: money.Currency(strings.ToUpper(input.Currency)), TimeZone: cmp.Or(input.TimeZone, "UTC"),
	}
	if !organization.Currency.IsValid() {
		return nil, apperror.NewFieldError("currency", "Choose a currency from the list.")
	}
	if !calendar.IsValidTimeZone(organization.TimeZone) {
		return nil, apperror.NewFieldError("timeZone", "Choose a time zone from the list.")
	}
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Organization, error) {
		organization.CreatedAt = tx.Now
		if err := tx.Create(organization).Error; err != nil {
			return nil, fmt.Errorf("insert organization %s: %w", organization.ID, err)
		}
		owner, err := InsertMember(tx, organization.ID, actor.UserID, ownerGrants)
		if err != nil {
			return nil, err
		}
		actor.OrgID, actor.MemberID, actor.Grants = organization.ID, owner.ID, owner.Grants
		err = activity.AppendEntry(tx, actor, model.ActivityEntry{
			EntityType: model.EntityOrganization, EntityID: organization.ID.String(), EntityName: organization.Name,
			Action: activity.ActionCreated,
			After:  model.Fields{"name": organization.Name, "currency": organization.Currency, "timeZone": organization.TimeZone},
		})
		if err != nil {
			return nil, err
		}
		_, err = location.CreateLocation(database.WithTransaction(ctx, tx), db, actor, input.FirstLocation, nil)
		return organization, err
	})
}

// InsertMember makes a user an active member of an organization.
func InsertMember(tx *database.Transaction, orgID, userID uuid.UUID, grants model.Grants) (*model.Member, error) {
	user, err := database.FindOne[model.User](tx.Where("id = ?", userID))
	if err != nil {
		return nil, err
	}
	member := &model.Member{
		ID: model.NewID(), OrgID: orgID, UserID: &user.ID, Email: user.Email, DisplayName: user.DisplayName,
		Grants: grants, Active: true, CreatedAt: tx.Now,
	}
	if err := tx.Create(member).Error; errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, ErrAlreadyMember
	} else if err != nil {
		return nil, fmt.Errorf("insert member for user %s in organization %s: %w", userID, orgID, err)
	}
	return member, nil
}
