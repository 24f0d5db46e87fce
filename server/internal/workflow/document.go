package workflow

import (
	"fmt"

	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// NewDocument returns an unsaved document with the organization's next reference number under prefix.
// The counter stays locked until the transaction ends, so numbers have no gaps.
func NewDocument(tx *database.Transaction, actor authorization.Actor, prefix string, status model.DocumentStatus) (model.Document, error) {
	var number int32
	err := tx.Raw(`INSERT INTO document_counters AS counter (org_id, prefix, last_number) VALUES (?, ?, 1)
		ON CONFLICT (org_id, prefix) DO UPDATE SET last_number = counter.last_number + 1
		RETURNING last_number`, actor.OrgID, prefix).Scan(&number).Error
	if err != nil {
		return model.Document{}, fmt.Errorf("increment %s counter of organization %s: %w", prefix, actor.OrgID, err)
	}
	return model.Document{
		ID: model.NewID(), OrgID: actor.OrgID, RefNumber: number, RefNo: fmt.Sprintf("%s-%06d", prefix, number),
		Status: status, Version: 1, CreatedAt: tx.Now, UpdatedAt: tx.Now,
	}, nil
}

// SaveDocument raises the version of a locked document and writes all its columns.
func SaveDocument(tx *database.Transaction, document Document) error {
	header := document.GetDocument()
	header.Version++
	header.UpdatedAt = tx.Now
	if err := tx.Select("*").Omit("id", "org_id", "ref_number", "ref_no").Updates(document).Error; err != nil {
		return fmt.Errorf("update document %s: %w", header.ID, err)
	}
	return nil
}

// NewKeyset orders the documents of table newest first.
func NewKeyset[T any](table string, getRefNumber func(T) int32) database.Keyset[T, int32] {
	return database.Keyset[T, int32]{
		OrderBy:   table + ".ref_number DESC",
		GetCursor: getRefNumber,
		SeekAfter: func(query *gorm.DB, refNumber int32) *gorm.DB { return query.Where(table+".ref_number < ?", refNumber) },
	}
}
