package stock

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

// postingRule says in which entry a movement is recorded, and which account balances inventory.
type postingRule struct {
	sourceType    model.JournalSourceType
	offsetAccount journal.Account
}

// postingRules has no rule for an opening balance, whose goods are already in the books,
// or for a transfer's arrival, which its dispatch recorded as a memo.
var postingRules = map[model.MovementReason]postingRule{
	model.ReasonUsed:            {model.JournalAdjustment, journal.AccountCOGS},
	model.ReasonDamaged:         {model.JournalAdjustment, journal.AccountShrinkage},
	model.ReasonExpired:         {model.JournalAdjustment, journal.AccountShrinkage},
	model.ReasonCountCorrection: {model.JournalAdjustment, journal.AccountShrinkage},
	model.ReasonOther:           {model.JournalAdjustment, journal.AccountShrinkage},
	model.ReasonTransferLoss:    {model.JournalAdjustment, journal.AccountShrinkage},
	model.ReasonTransferOut:     {model.JournalTransfer, journal.AccountInventory},
	model.ReasonReceipt:         {model.JournalReceipt, journal.AccountPayable},
	model.ReasonReconciliation:  {model.JournalReconcile, journal.AccountPayable},
}

// addPostings records a movement at its price. When the level's value changed by another amount,
// the difference goes to cost of goods sold, so that the inventory account follows the level.
func (p *pendingChange) addPostings(level *model.StockLevelDetail, movement Movement, price, value decimal.Decimal) {
	rule, ok := postingRules[movement.Reason]
	if !ok {
		return
	}
	entry := p.getJournalEntry(rule.sourceType, cmp.Or(p.source.Label, level.FormatItemName()))
	entry.Postings = append(entry.Postings, buildPosting(rule.offsetAccount, price, movement.Quantity > 0))
	if difference := value.Sub(price); !difference.IsZero() {
		entry.Postings = append(entry.Postings, buildPosting(journal.AccountCOGS, difference, difference.IsPositive()))
	}
	if !slices.Contains(entry.LocationIDs, level.LocationID) {
		entry.LocationIDs = append(entry.LocationIDs, level.LocationID)
	}
}

// getJournalEntry returns the change's entry of sourceType, which it starts on first use.
func (p *pendingChange) getJournalEntry(sourceType model.JournalSourceType, description string) *journal.Entry {
	index := slices.IndexFunc(p.journalEntries, func(entry journal.Entry) bool { return entry.SourceType == sourceType })
	if index < 0 {
		index = len(p.journalEntries)
		p.journalEntries = append(p.journalEntries, journal.Entry{SourceType: sourceType, SourceID: p.source.ID, Description: description})
	}
	return &p.journalEntries[index]
}

func buildPosting(offsetAccount journal.Account, amount decimal.Decimal, increasesInventory bool) journal.Posting {
	if increasesInventory {
		return journal.Posting{Debit: journal.AccountInventory, Credit: offsetAccount, Amount: amount.Abs()}
	}
	return journal.Posting{Debit: offsetAccount, Credit: journal.AccountInventory, Amount: amount.Abs()}
}
