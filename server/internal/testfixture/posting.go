package testfixture

import (
	"fmt"
	"slices"
)

// ListPostings describes each debit and its credit in the organization's journal, oldest first,
// such as "receipt: debit inventory, credit payable 17.50".
func (o *Organization) ListPostings() []string {
	o.fixture.T.Helper()
	accountNames := map[string]string{
		AccountCodes.Inventory: "inventory", AccountCodes.COGS: "cogs", AccountCodes.Shrinkage: "shrinkage", AccountCodes.Payable: "payable",
	}
	var postings []string
	for _, entry := range o.ListJournalEntries() {
		for pair := range slices.Chunk(entry.Lines, 2) {
			postings = append(postings, fmt.Sprintf("%s: debit %s, credit %s %s",
				entry.SourceType, accountNames[pair[0].Account], accountNames[pair[1].Account], pair[0].Debit))
		}
	}
	return postings
}
