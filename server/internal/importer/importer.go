// Package importer creates and updates products and stock levels, or vendor prices, from a spreadsheet.
//
// A file passes through three stages: parseFile turns cells into values, buildPlan compares the values
// with stored rows, and applyChanges writes the differences. A preview stops after the second.
package importer

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/spreadsheet"
)

// Errors of imports.
var (
	ErrFileTooLarge     = apperror.New(apperror.KindTooLarge, "file_too_large", spreadsheet.ErrFileTooLarge.Message)
	ErrUnreadableFile   = apperror.New(apperror.KindInvalid, "unreadable_file", "This file can't be read.")
	ErrNotReady         = apperror.New(apperror.KindInvalid, "import_not_ready", "Review this import first.")
	ErrInvalidRows      = apperror.New(apperror.KindInvalid, "import_has_invalid_rows", "Some rows have problems.")
	ErrAlreadyCommitted = apperror.New(apperror.KindConflict, "import_already_committed", "This file has already been imported.")
)

// UploadInput is a file with its first options.
type UploadInput struct {
	FileName string
	Content  []byte
	Options  Options
}

// CreateImport stores a readable file and returns its preview.
func CreateImport(ctx context.Context, db *database.Database, actor authorization.Actor, input UploadInput) (*Preview, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Preview, error) {
		stored := &upload{
			ID: model.NewID(), OrgID: actor.OrgID, MemberID: actor.MemberID, CreatedAt: tx.Now,
			FileName: normalizeFileName(input.FileName), Content: input.Content, Options: input.Options,
		}
		preview, err := previewUpload(tx, actor, stored)
		if err != nil {
			return nil, err
		}
		return preview, insertUpload(tx, stored)
	})
}

// PreviewImport stores changes to an upload's options and returns the new preview.
func PreviewImport(ctx context.Context, db *database.Database, actor authorization.Actor, importID uuid.UUID, changes Options) (*Preview, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Preview, error) {
		stored, err := lockUpload(tx, actor, importID, changes)
		if err != nil {
			return nil, err
		}
		preview, err := previewUpload(tx, actor, stored)
		if err != nil {
			return nil, err
		}
		return preview, updateUpload(tx, stored, "options")
	})
}

// CommitImport applies an upload in one transaction and erases its file.
func CommitImport(ctx context.Context, db *database.Database, actor authorization.Actor, importID uuid.UUID, changes Options) (*Preview, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Preview, error) {
		stored, err := lockUpload(tx, actor, importID, changes)
		if err != nil {
			return nil, err
		}
		sheets, err := readSheets(stored.Content)
		if err != nil {
			return nil, err
		}
		if err := catalog.LockCatalog(tx, actor); err != nil {
			return nil, err
		}
		importPlan, err := buildPlan(tx, actor, sheets, stored.Options)
		if err != nil {
			return nil, err
		}
		if err := importPlan.checkReady(stored.Options); err != nil {
			return nil, err
		}
		if err := importPlan.changes.applyChanges(tx, actor, stored); err != nil {
			return nil, err
		}
		stored.Content, stored.CommittedAt = nil, &tx.Now
		preview := importPlan.buildPreview(stored)
		if err := appendImportEntry(tx, actor, preview); err != nil {
			return nil, err
		}
		return preview, updateUpload(tx, stored, "options", "content", "committed_at")
	})
}

func previewUpload(tx *database.Transaction, actor authorization.Actor, stored *upload) (*Preview, error) {
	sheets, err := readSheets(stored.Content)
	if err != nil {
		return nil, err
	}
	importPlan, err := buildPlan(tx, actor, sheets, stored.Options)
	if err != nil {
		return nil, err
	}
	return importPlan.buildPreview(stored), nil
}

// appendImportEntry logs the import as one action, unless it changed nothing.
func appendImportEntry(tx *database.Transaction, actor authorization.Actor, preview *Preview) error {
	summary := preview.Summary
	if summary.CreatedCount+summary.UpdatedCount == 0 {
		return nil
	}
	entry := model.ActivityEntry{
		EntityType: model.EntityImport, EntityID: preview.ID.String(), EntityName: preview.FileName, Action: "committed",
		After: model.Fields{
			"kind": preview.Kind, "rowCount": summary.RowCount, "createdCount": summary.CreatedCount, "updatedCount": summary.UpdatedCount,
			"unchangedCount": summary.UnchangedCount, "invalidRowCount": summary.InvalidRowCount, "totalQuantity": summary.TotalQuantity,
		},
	}
	if preview.LocationID != nil {
		entry.LocationIDs = model.UUIDArray{*preview.LocationID}
	}
	return activity.AppendEntry(tx, actor, entry)
}

func readSheets(content []byte) ([]spreadsheet.Sheet, error) {
	sheets, err := spreadsheet.ReadSheets(content)
	switch {
	case errors.Is(err, spreadsheet.ErrFileTooLarge):
		return nil, ErrFileTooLarge
	case err != nil:
		return nil, ErrUnreadableFile.WithMessage(err.Error())
	}
	return sheets, nil
}
