package account

import (
	"cmp"
	"context"
	"fmt"
	"strings"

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

var errUnknownTimeZone = apperror.NewFieldError("timeZone", "Choose a time zone from the list.")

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
		return nil, errUnknownTimeZone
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
		entry := newOrganizationEntry(organization, activity.ActionCreated)
		entry.After = describeOrganization(organization)
		if err := activity.AppendEntry(tx, actor, entry); err != nil {
			return nil, err
		}
		_, err = location.CreateLocation(database.WithTransaction(ctx, tx), db, actor, input.FirstLocation, nil)
		return organization, err
	})
}

// OrganizationChanges holds new values. An empty field stays as it is.
type OrganizationChanges struct {
	Name     string
	TimeZone string
}

// UpdateOrganization changes the name or time zone of the actor's organization.
func UpdateOrganization(ctx context.Context, db *database.Database, actor authorization.Actor, changes OrganizationChanges) (*model.Organization, error) {
	if changes.TimeZone != "" && !calendar.IsValidTimeZone(changes.TimeZone) {
		return nil, errUnknownTimeZone
	}
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Organization, error) {
		organization, err := database.FindOne[model.Organization](tx.Clauses(rowLock).Where("id = ?", actor.OrgID))
		if err != nil {
			return nil, err
		}
		before := describeOrganization(organization)
		organization.Name = cmp.Or(strings.TrimSpace(changes.Name), organization.Name)
		organization.TimeZone = cmp.Or(changes.TimeZone, organization.TimeZone)
		if err := tx.Select("name", "time_zone").Updates(organization).Error; err != nil {
			return nil, fmt.Errorf("update organization %s: %w", organization.ID, err)
		}
		entry := newOrganizationEntry(organization, activity.ActionUpdated)
		entry.Before, entry.After = before, describeOrganization(organization)
		return organization, activity.AppendUpdate(tx, actor, entry)
	})
}

func newOrganizationEntry(organization *model.Organization, action string) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityOrganization, EntityID: organization.ID.String(), EntityName: organization.Name, Action: action,
	}
}

func describeOrganization(organization *model.Organization) model.Fields {
	return model.Fields{"name": organization.Name, "currency": organization.Currency, "timeZone": organization.TimeZone}
}
