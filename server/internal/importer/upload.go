package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

const (
	uploadLifetime = 24 * time.Hour
	// maxPendingUploadCount bounds the storage that one member's uncommitted files take.
	maxPendingUploadCount = 20
)

// upload is a row of the imports table.
type upload struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	MemberID uuid.UUID
	FileName string
	// Content is nil once the upload is committed.
	Content     []byte
	Options     Options `gorm:"serializer:json"`
	CreatedAt   time.Time
	CommittedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (upload) TableName() string { return "imports" }

// DeleteExpiredUploads removes the files that were uploaded but not committed within uploadLifetime.
func DeleteExpiredUploads(ctx context.Context, db *database.Database) error {
	// SKIP LOCKED keeps the cleanup from waiting for an upload that is being committed.
	err := db.Query(ctx).Exec(`DELETE FROM imports WHERE id IN (
		SELECT id FROM imports WHERE committed_at IS NULL AND created_at <= ? FOR UPDATE SKIP LOCKED)`,
		db.Now().Add(-uploadLifetime)).Error
	if err != nil {
		return fmt.Errorf("delete expired uploads: %w", err)
	}
	return nil
}

// insertUpload stores an upload and drops the member's oldest ones beyond maxPendingUploadCount.
func insertUpload(tx *database.Transaction, stored *upload) error {
	if err := tx.Create(stored).Error; err != nil {
		return fmt.Errorf("insert upload of %d bytes: %w", len(stored.Content), err)
	}
	err := tx.Exec(`DELETE FROM imports WHERE committed_at IS NULL AND id IN (
		SELECT id FROM imports WHERE member_id = ? AND committed_at IS NULL ORDER BY created_at DESC, id DESC OFFSET ?)`,
		stored.MemberID, maxPendingUploadCount).Error
	if err != nil {
		return fmt.Errorf("delete oldest uploads of member %s: %w", stored.MemberID, err)
	}
	return nil
}

// lockUpload returns the actor's own uncommitted upload, with changes merged into its options.
func lockUpload(tx *database.Transaction, actor authorization.Actor, importID uuid.UUID, changes Options) (*upload, error) {
	stored, err := database.FindOne[upload](tx.Clauses(clause.Locking{Strength: "UPDATE"}).
		Where("id = ? AND org_id = ? AND member_id = ?", importID, actor.OrgID, actor.MemberID).
		Where("(committed_at IS NOT NULL OR created_at > ?)", tx.Now.Add(-uploadLifetime)))
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return nil, apperror.ErrNotFound.WithMessage("This upload is no longer available. Choose the file again.")
	case err != nil:
		return nil, err
	case stored.CommittedAt != nil:
		return nil, ErrAlreadyCommitted
	}
	stored.Options = stored.Options.mergeChanges(changes)
	return stored, nil
}

func updateUpload(tx *database.Transaction, stored *upload, columns ...string) error {
	if err := tx.Select(columns).Updates(stored).Error; err != nil {
		return fmt.Errorf("update %v of upload %s: %w", columns, stored.ID, err)
	}
	return nil
}

func normalizeFileName(fileName string) string {
	fileName = strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(fileName, ""), "\x00", ""))
	return cmp.Or(fmt.Sprintf("%.*s", maxNameLength, fileName), "Spreadsheet")
}
