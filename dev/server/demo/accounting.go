package demo

import (
	"context"
	"fmt"
	"net/url"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/database"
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

// updateEndpointPort keeps the demo connected to the fake when the server starts on another port.
// An endpoint with another host or path was entered by hand, and stays.
func updateEndpointPort(tx *database.Transaction, endpoint string) error {
	parsed, err := url.Parse(endpoint)
	if err != nil {
		return fmt.Errorf("parse accounting endpoint %q: %w", endpoint, err)
	}
	pattern := parsed.Scheme + "://" + parsed.Hostname() + ":%" + parsed.Path
	return tx.Exec("UPDATE organizations SET accounting_endpoint = ? WHERE accounting_endpoint LIKE ?", endpoint, pattern).Error
}
