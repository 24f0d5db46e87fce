// Package journal records the value of stock events as double-entry bookkeeping.
package journal

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// DeliveryKind identifies the journal among the worker's outboxes. The id of a delivery is that of
// an organization, so that its entries share one task however many there are.
const DeliveryKind = "journal"

// Account is the role of an account, which each organization maps to its own code.
type Account int

// The accounts.
const (
	AccountInventory Account = iota
	AccountCOGS
	AccountShrinkage
	AccountPayable
)

// Posting moves Amount, which is not negative, from the Credit account to the Debit account.
type Posting struct {
	Debit  Account
	Credit Account
	Amount decimal.Decimal
}

// Entry is an event to record. It balances by construction, since each posting does.
type Entry struct {
	SourceType  model.JournalSourceType
	SourceID    uuid.UUID
	Description string
	LocationIDs []uuid.UUID
	Postings    []Posting
}

// PostEntry stores entry as pending. It stores nothing when the entry has no postings
// or the organization has no accounting connection.
func PostEntry(tx *database.Transaction, actor authorization.Actor, entry Entry) error {
	if actor.AccountCodes == nil || len(entry.Postings) == 0 {
		return nil
	}
	tx.ScheduleDelivery(DeliveryKind, actor.OrgID)
	return database.InsertAll(tx.DB, []model.JournalEntry{{
		ID:          model.NewID(),
		OrgID:       actor.OrgID,
		LocationIDs: entry.LocationIDs,
		SourceType:  entry.SourceType,
		SourceID:    entry.SourceID,
		Description: entry.Description,
		Lines:       buildLines(actor, sumPostings(entry.Postings)),
		SyncStatus:  model.JournalPending,
		CreatedAt:   tx.Now,
	}})
}

// sumPostings merges postings between the same two accounts, in order of first occurrence.
func sumPostings(postings []Posting) []Posting {
	var sums []Posting
	indexByAccounts := map[[2]Account]int{}
	for _, posting := range postings {
		accounts := [2]Account{posting.Debit, posting.Credit}
		if index, ok := indexByAccounts[accounts]; ok {
			sums[index].Amount = sums[index].Amount.Add(posting.Amount)
			continue
		}
		indexByAccounts[accounts] = len(sums)
		sums = append(sums, posting)
	}
	return sums
}

func buildLines(actor authorization.Actor, postings []Posting) []model.JournalLine {
	codes := map[Account]string{
		AccountInventory: actor.AccountCodes.Inventory,
		AccountCOGS:      actor.AccountCodes.COGS,
		AccountShrinkage: actor.AccountCodes.Shrinkage,
		AccountPayable:   actor.AccountCodes.Payable,
	}
	zero := actor.Currency.FormatAmount(decimal.Zero)
	var lines []model.JournalLine
	for _, posting := range postings {
		amount := actor.Currency.FormatAmount(posting.Amount)
		lines = append(lines,
			model.JournalLine{Account: codes[posting.Debit], Debit: amount, Credit: zero},
			model.JournalLine{Account: codes[posting.Credit], Debit: zero, Credit: amount},
		)
	}
	return lines
}
