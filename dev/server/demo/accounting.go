package demo

import (
	"context"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/model"
)

// connectionAge is the number of workdays that the journal covers. The worker delivers them all at the first start.
const connectionAge = 6

var accountCodes = model.AccountCodes{Inventory: "1400", COGS: "5000", Shrinkage: "5100", Payable: "2000"}

func (s *seeder) connectAccounting(ctx context.Context) error {
	input := accounting.ConnectionInput{Endpoint: s.accountingEndpoint, AccountCodes: accountCodes}
	if _, err := s.accounting.SetConnection(ctx, s.getOwner(), input); err != nil {
		return err
	}
	for email, actor := range s.actorsByEmail {
		actor.AccountCodes = &accountCodes
		s.actorsByEmail[email] = actor
	}
	return nil
}
