package testfixture

import (
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/accounting/accountingtest"
	"parwell.app/server/internal/model"
)

// AccountingPath is the path of the endpoint that ConnectAccounting stores.
const AccountingPath = "/journal"

// AccountCodes is what ConnectAccounting stores.
var AccountCodes = model.AccountCodes{Inventory: "1400", COGS: "5000", Shrinkage: "5100", Payable: "2000"}

// ConnectAccounting connects the organization to a fake on loopback, so that stock events post journal entries.
// Members created earlier need ReloadActor.
func (o *Organization) ConnectAccounting() *accountingtest.Receiver {
	o.fixture.T.Helper()
	receiver := &accountingtest.Receiver{}
	server := httptest.NewServer(receiver)
	o.fixture.T.Cleanup(server.Close)
	o.SetAccountingEndpoint(server.URL + AccountingPath)
	return receiver
}

// SetAccountingEndpoint is ConnectAccounting for a server of the test's own.
func (o *Organization) SetAccountingEndpoint(endpoint string) *accounting.Connection {
	f := o.fixture
	f.T.Helper()
	connection, err := f.App.Accounting.SetConnection(f.Ctx, o.Owner.Actor, accounting.ConnectionInput{Endpoint: endpoint, AccountCodes: AccountCodes})
	require.NoError(f.T, err)
	f.ReloadActor(o.Owner)
	return connection
}

// DisconnectAccounting deletes the organization's accounting connection.
func (o *Organization) DisconnectAccounting() {
	f := o.fixture
	f.T.Helper()
	_, err := f.App.Accounting.DeleteConnection(f.Ctx, o.Owner.Actor)
	require.NoError(f.T, err)
	f.ReloadActor(o.Owner)
}

// FailJournalEntries sets every entry of the organization to failed, as after its last attempt.
func (o *Organization) FailJournalEntries() {
	f := o.fixture
	f.T.Helper()
	failure := model.JournalEntry{SyncStatus: model.JournalFailed, Attempts: accounting.MaxAttempts, LastError: new("No answer.")}
	require.NoError(f.T, f.DB.Query(f.Ctx).Where("org_id = ?", o.Owner.OrgID).Updates(failure).Error)
}
