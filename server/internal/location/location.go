// Package location manages the sites that hold stock.
package location

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

const maxActiveLocations = 200

// Errors of locations.
var (
	ErrNameTaken    = apperror.New(apperror.KindConflict, "location_name_taken", "A location with this name already exists. It may be archived.").WithField("name")
	ErrLimitReached = apperror.New(apperror.KindInvalid, "location_limit_reached", fmt.Sprintf("An organization can have at most %d active locations.", maxActiveLocations))
)

// Input is the editable part of a location.
type Input struct {
	Name    string
	Type    model.LocationType
	Address string
}

var locationKeyset = database.NewNameKeyset("name", "id",
	func(location model.Location) database.NameCursor {
		return database.NameCursor{Name: location.Name, ID: location.ID}
	})

// ListLocations returns the organization's locations by name. Every member may read them, for pickers.
func ListLocations(ctx context.Context, db *database.Database, actor authorization.Actor, includeArchived bool, page database.PageRequest) (database.Page[model.Location], error) {
	query := db.Query(ctx).Where("org_id = ?", actor.OrgID)
	if !includeArchived {
		query = query.Where("NOT archived")
	}
	return database.FindPage(query, locationKeyset, page)
}

// CreateLocation adds a location. When copyFromID is not nil, it starts with that location's items and thresholds.
func CreateLocation(ctx context.Context, db *database.Database, actor authorization.Actor, input Input, copyFromID *uuid.UUID) (*model.Location, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Location, error) {
		if err := catalog.LockCatalog(tx, actor); err != nil {
			return nil, err
		}
		if err := requireCapacity(tx, actor); err != nil {
			return nil, err
		}
		location := &model.Location{ID: model.NewID(), OrgID: actor.OrgID}
		applyInput(location, input)
		if err := tx.Create(location).Error; err != nil {
			return nil, translateError(fmt.Errorf("insert location %s: %w", location.ID, err))
		}
		entry := newEntry(location, activity.ActionCreated)
		entry.After = describeLocation(location)
		if copyFromID != nil {
			source, err := findLocation(tx.DB, actor, *copyFromID)
			if err != nil {
				return nil, err
			}
			if err := stock.CopyLevels(tx, actor, source.ID, location.ID); err != nil {
				return nil, err
			}
			entry.After["copiedFrom"] = source.Name
		}
		return location, activity.AppendEntry(tx, actor, entry)
	})
}

// UpdateLocation replaces a location's name, type and address.
func UpdateLocation(ctx context.Context, db *database.Database, actor authorization.Actor, locationID uuid.UUID, input Input) (*model.Location, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*model.Location, error) {
		location, err := lockLocation(tx, actor, locationID)
		if err != nil {
			return nil, err
		}
		before := describeLocation(location)
		applyInput(location, input)
		if err := tx.Select("name", "type", "address").Updates(location).Error; err != nil {
			return nil, translateError(fmt.Errorf("update location %s: %w", locationID, err))
		}
		entry := newEntry(location, activity.ActionUpdated)
		entry.Before, entry.After = before, describeLocation(location)
		return location, activity.AppendUpdate(tx, actor, entry)
	})
}

func lockLocation(tx *database.Transaction, actor authorization.Actor, locationID uuid.UUID) (*model.Location, error) {
	if err := catalog.LockCatalog(tx, actor); err != nil {
		return nil, err
	}
	return findLocation(tx.Scopes(database.LockForUpdate("locations")), actor, locationID)
}

func findLocation(query *gorm.DB, actor authorization.Actor, locationID uuid.UUID) (*model.Location, error) {
	return database.FindOne[model.Location](query.Where("org_id = ? AND id = ?", actor.OrgID, locationID))
}

func countActive(tx *database.Transaction, actor authorization.Actor) (int, error) {
	return database.CountRows(tx.Table("locations").Where("org_id = ? AND NOT archived", actor.OrgID))
}

func requireCapacity(tx *database.Transaction, actor authorization.Actor) error {
	activeCount, err := countActive(tx, actor)
	if err == nil && activeCount >= maxActiveLocations {
		return ErrLimitReached
	}
	return err
}

func applyInput(location *model.Location, input Input) {
	location.Name, location.Type, location.Address = strings.TrimSpace(input.Name), input.Type, strings.TrimSpace(input.Address)
}

func translateError(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrNameTaken
	}
	return err
}

func newEntry(location *model.Location, action string) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityLocation, EntityID: location.ID.String(), EntityName: location.Name,
		Action: action, LocationIDs: model.UUIDArray{location.ID},
	}
}

func describeLocation(location *model.Location) model.Fields {
	return model.Fields{"name": location.Name, "type": location.Type, "address": location.Address}
}
