package stock

import (
	"slices"

	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

// offsetAccounts maps a reason to the account that balances inventory.
// An opening balance has none, because those goods are already in the books.
var offsetAccounts = map[model.MovementReason]journal.Account{
	model.ReasonUsed:            journal.AccountCOGS,
	model.ReasonDamaged:         journal.AccountShrinkage,
	model.ReasonExpired:         journal.AccountShrinkage,
	model.ReasonCountCorrection: journal.AccountShrinkage,
	model.ReasonOther:           journal.AccountShrinkage,
}

func buildJournalEntry(levels LockedLevels, source Source, movements []model.StockMovement) journal.Entry {
	entry := journal.Entry{SourceType: model.JournalAdjustment, SourceID: source.ID, Description: source.Label}
	for _, movement := range movements {
		offsetAccount, ok := offsetAccounts[movement.Reason]
		if !ok {
			continue
		}
		posting := journal.Posting{Debit: journal.AccountInventory, Credit: offsetAccount, Amount: movement.Value.Abs()}
		if movement.Quantity < 0 {
			posting.Debit, posting.Credit = posting.Credit, posting.Debit
		}
		entry.Postings = append(entry.Postings, posting)
		if !slices.Contains(entry.LocationIDs, movement.LocationID) {
			entry.LocationIDs = append(entry.LocationIDs, movement.LocationID)
		}
		if entry.Description == "" {
			entry.Description = levels[movement.GetLevelKey()].FormatItemName()
		}
	}
	return entry
}
