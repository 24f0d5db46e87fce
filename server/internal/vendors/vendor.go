// Package vendors manages suppliers and their prices. The name is plural because Go reserves "vendor" directories.
package vendors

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
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
)

// ErrNameTaken is returned when two vendors of an organization would share a name.
var ErrNameTaken = apperror.New(apperror.KindConflict, "vendor_name_taken", "A vendor with this name already exists. It may be archived.").WithField("name")

// Input is the editable part of a vendor.
type Input struct {
	Name          string
	ContactName   string
	Email         string
	Phone         string
	AccountNumber string
	Notes         string
}

// CreateVendor adds a vendor.
func CreateVendor(ctx context.Context, db *database.Database, actor authorization.Actor, input Input) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		vendor := NewVendor(actor, input)
		const isDetail = false
		return &Detail{Vendor: vendor}, InsertVendors(tx, actor, []model.Vendor{vendor}, isDetail)
	})
}

// NewVendor returns a vendor that is not yet stored.
func NewVendor(actor authorization.Actor, input Input) model.Vendor {
	vendor := model.Vendor{ID: model.NewID(), OrgID: actor.OrgID}
	applyInput(&vendor, input)
	return vendor
}

// InsertVendors stores new vendors and their activity entries in batches.
func InsertVendors(tx *database.Transaction, actor authorization.Actor, newVendors []model.Vendor, isDetail bool) error {
	if err := database.InsertAll(tx.DB, newVendors); err != nil {
		return translateVendorError(err)
	}
	entries := make([]model.ActivityEntry, len(newVendors))
	for index, vendor := range newVendors {
		entries[index] = newEntry(vendor, activity.ActionCreated)
		entries[index].After, entries[index].IsDetail = describeVendor(vendor), isDetail
	}
	return activity.AppendEntry(tx, actor, entries...)
}

// UpdateVendor replaces a vendor's details.
func UpdateVendor(ctx context.Context, db *database.Database, actor authorization.Actor, vendorID uuid.UUID, input Input) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		detail, err := lockVendor(tx, actor, vendorID)
		if err != nil {
			return nil, err
		}
		before := describeVendor(detail.Vendor)
		applyInput(&detail.Vendor, input)
		if err := tx.Select("*").Updates(&detail.Vendor).Error; err != nil {
			return nil, translateVendorError(fmt.Errorf("update vendor %s: %w", vendorID, err))
		}
		entry := newEntry(detail.Vendor, activity.ActionUpdated)
		entry.Before, entry.After = before, describeVendor(detail.Vendor)
		return detail, activity.AppendUpdate(tx, actor, entry)
	})
}

// SetVendorArchived archives or restores a vendor. Its open orders are unaffected.
func SetVendorArchived(ctx context.Context, db *database.Database, actor authorization.Actor, vendorID uuid.UUID, archived bool) (*Detail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Detail, error) {
		detail, err := lockVendor(tx, actor, vendorID)
		if err != nil || detail.Archived == archived {
			return detail, err
		}
		if err := tx.Model(&detail.Vendor).Update("archived", archived).Error; err != nil {
			return nil, fmt.Errorf("set archived of vendor %s to %t: %w", vendorID, archived, err)
		}
		return detail, activity.AppendEntry(tx, actor, newEntry(detail.Vendor, activity.GetArchiveAction(archived)))
	})
}

func lockVendor(tx *database.Transaction, actor authorization.Actor, vendorID uuid.UUID) (*Detail, error) {
	return database.FindOne[Detail](selectDetails(tx.DB, actor).Where("id = ?", vendorID).Scopes(database.LockForUpdate("vendors")))
}

func applyInput(vendor *model.Vendor, input Input) {
	vendor.Name = strings.TrimSpace(input.Name)
	vendor.ContactName = strings.TrimSpace(input.ContactName)
	vendor.Email = strings.TrimSpace(input.Email)
	vendor.Phone = strings.TrimSpace(input.Phone)
	vendor.AccountNumber = strings.TrimSpace(input.AccountNumber)
	vendor.Notes = strings.TrimSpace(input.Notes)
	vendor.SearchText = searchtext.Fold(vendor.Name + " " + vendor.ContactName)
}

func translateVendorError(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrNameTaken
	}
	return err
}

func newEntry(vendor model.Vendor, action string) model.ActivityEntry {
	return model.ActivityEntry{EntityType: model.EntityVendor, EntityID: vendor.ID.String(), EntityName: vendor.Name, Action: action}
}

func describeVendor(vendor model.Vendor) model.Fields {
	return model.Fields{
		"name": vendor.Name, "contactName": vendor.ContactName, "email": vendor.Email,
		"phone": vendor.Phone, "accountNumber": vendor.AccountNumber, "notes": vendor.Notes,
	}
}
