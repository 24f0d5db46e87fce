package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// JournalSourceType is the kind of event that a journal entry records.
type JournalSourceType string

// The sources of a journal entry. An adjustment is made by hand, by an import or by a transfer's loss.
const (
	JournalAdjustment JournalSourceType = "adjustment"
	JournalReceipt    JournalSourceType = "receipt"
	JournalReconcile  JournalSourceType = "reconcile"
	JournalTransfer   JournalSourceType = "transfer"
)

// JournalSyncStatus is the state of an entry's delivery to the accounting system.
type JournalSyncStatus string

// The statuses. A failed entry has used all its attempts, and is sent again only after a retry.
const (
	JournalPending JournalSyncStatus = "pending"
	JournalSynced  JournalSyncStatus = "synced"
	JournalFailed  JournalSyncStatus = "failed"
)

// JournalLine is a debit or a credit, as decimal strings, to one account code.
type JournalLine struct {
	Account string `json:"account"`
	Debit   string `json:"debit"`
	Credit  string `json:"credit"`
}

// JournalEntry is a balanced set of lines for the accounting system.
type JournalEntry struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	LocationIDs UUIDArray `gorm:"column:location_ids"`
	SourceType  JournalSourceType
	SourceID    uuid.UUID
	Description string
	Lines       []JournalLine `gorm:"serializer:json"`
	SyncStatus  JournalSyncStatus
	Attempts    int
	LastError   *string
	CreatedAt   time.Time
}

// SumDebits returns the entry's total, which equals the sum of its credits.
func (e JournalEntry) SumDebits() decimal.Decimal {
	var total decimal.Decimal
	for _, line := range e.Lines {
		total = total.Add(decimal.RequireFromString(line.Debit))
	}
	return total
}
