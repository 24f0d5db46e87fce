package accounting_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

// No test in this file starts a worker or a delivery, so endpoint is only stored.
const endpoint = "https://books.example/in/token"

func setConnection(f *testfixture.Fixture, endpoint string, codes model.AccountCodes) (*accounting.Connection, error) {
	return f.App.Accounting.SetConnection(f.Ctx, f.Owner.Actor, accounting.ConnectionInput{Endpoint: endpoint, AccountCodes: codes})
}

func getConnection(f *testfixture.Fixture) *accounting.Connection {
	return lo.Must(f.App.Accounting.GetConnection(f.Ctx, f.Owner.Actor))
}

func TestSetConnectionStoresTrimmedValues(t *testing.T) {
	f := testfixture.New(t)

	_, err := setConnection(f, " "+endpoint+"\n", model.AccountCodes{Inventory: " 1400", COGS: "5000 ", Shrinkage: "5100", Payable: "2000"})

	require.NoError(t, err)
	assert.Equal(t, endpoint, getConnection(f).Endpoint)
	assert.Equal(t, &testfixture.AccountCodes, getConnection(f).AccountCodes)
}

func TestSetConnectionRefusesEndpointOutsidePolicy(t *testing.T) {
	f := testfixture.New(t)

	_, err := setConnection(f, "http://books.example", testfixture.AccountCodes)

	testfixture.RequireRefusedField(t, err, apperror.NewFieldError("", ""), "endpoint")
	assert.False(t, getConnection(f).IsConnected())
}

func TestSetConnectionRefusesSharedInventoryCode(t *testing.T) {
	_, err := setConnection(testfixture.New(t), endpoint, model.AccountCodes{Inventory: "1", COGS: "2", Shrinkage: "3", Payable: "1 "})

	testfixture.RequireRefusedField(t, err, apperror.NewFieldError("", ""), "accountCodes.inventory")
}

func TestSigningSecretIsStoredEncrypted(t *testing.T) {
	f := testfixture.New(t)

	secret := f.SetAccountingEndpoint(endpoint).SigningSecret

	require.Regexp(t, `^whsec_[A-Za-z0-9+/]{43}=$`, secret)
	organization := lo.Must(database.FindOne[model.Organization](f.DB.Query(f.Ctx)))
	assert.NotContains(t, string(organization.EncryptedSigningSecret), secret[6:])
}

func TestUpdateKeepsSigningSecret(t *testing.T) {
	f := testfixture.New(t)
	secret := f.SetAccountingEndpoint(endpoint).SigningSecret

	f.SetAccountingEndpoint(endpoint + "2")

	assert.Equal(t, secret, getConnection(f).SigningSecret)
}

func TestReconnectionIssuesNewSigningSecret(t *testing.T) {
	f := testfixture.New(t)
	secret := f.SetAccountingEndpoint(endpoint).SigningSecret
	f.DisconnectAccounting()

	assert.NotEqual(t, secret, f.SetAccountingEndpoint(endpoint).SigningSecret)
}

func TestDisconnectionKeepsOnlyAccountCodes(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(endpoint)

	f.DisconnectAccounting()

	assert.Equal(t, &accounting.Connection{AccountCodes: &testfixture.AccountCodes}, getConnection(f))
}

func TestNoEntryAfterDisconnection(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(endpoint)
	f.DisconnectAccounting()

	postEntries(f.Organization, 1)

	assert.Empty(t, f.ListJournalEntries())
}

func TestConnectionActivityHoldsOnlyHostAndCodes(t *testing.T) {
	f := testfixture.New(t)

	f.SetAccountingEndpoint(endpoint)

	entry := f.GetLatestActivityEntry(model.EntityOrganization)
	assert.Equal(t, "accounting_connected", entry.Action)
	assert.Equal(t, model.Fields{"endpointHost": "books.example", "inventory": "1400", "cogs": "5000", "shrinkage": "5100", "payable": "2000"}, entry.After)
}

func TestChangeOfEndpointPathIsLogged(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(endpoint)

	f.SetAccountingEndpoint(endpoint + "2")

	entry := f.GetLatestActivityEntry(model.EntityOrganization)
	assert.Equal(t, "accounting_updated", entry.Action)
	assert.Equal(t, model.Fields{"endpointHost": "books.example"}, entry.After)
}

func TestUnchangedConnectionIsNotLogged(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(endpoint)
	entryCount := f.CountRows("activity_entries")

	f.SetAccountingEndpoint(endpoint)

	assert.Equal(t, entryCount, f.CountRows("activity_entries"))
}

func TestRepeatedDisconnectionIsLoggedOnce(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(endpoint)
	entryCount := f.CountRows("activity_entries")

	f.DisconnectAccounting()
	f.DisconnectAccounting()

	assert.Equal(t, entryCount+1, f.CountRows("activity_entries"))
	assert.Equal(t, "accounting_disconnected", f.GetLatestActivityEntry(model.EntityOrganization).Action)
}
