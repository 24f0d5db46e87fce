// Package accounting connects an organization to its accounting system and delivers journal entries to it.
package accounting

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

const signingKeyLength = 32

// Service holds what the use cases of this package depend on.
type Service struct {
	Database *database.Database
	Keyring  *encryption.Keyring
	Client   *Client
	// GetRetryDelay returns the delay after a failed attempt that followed retryCount retries.
	GetRetryDelay func(retryCount int) time.Duration
}

// Connection is an organization's link to its accounting system.
// After a disconnection only AccountCodes remains, and before the first connection it is nil.
type Connection struct {
	Endpoint      string
	SigningSecret string
	AccountCodes  *model.AccountCodes
}

// IsConnected reports whether journal entries are written and delivered.
func (c Connection) IsConnected() bool {
	return c.Endpoint != ""
}

// ConnectionInput holds what the owner chooses.
type ConnectionInput struct {
	Endpoint     string
	AccountCodes model.AccountCodes
}

// GetConnection returns the connection of the actor's organization.
func (s *Service) GetConnection(ctx context.Context, actor authorization.Actor) (*Connection, error) {
	_, connection, err := s.loadConnection(s.Database.Query(ctx), actor.OrgID)
	return connection, err
}

// SetConnection stores the endpoint and account codes. It issues a signing secret unless the organization has one.
func (s *Service) SetConnection(ctx context.Context, actor authorization.Actor, input ConnectionInput) (*Connection, error) {
	endpoint := strings.TrimSpace(input.Endpoint)
	if err := s.Client.CheckEndpoint(endpoint); err != nil {
		return nil, apperror.NewFieldError("endpoint", describeFailure(err))
	}
	codes, err := normalizeAccountCodes(input.AccountCodes)
	if err != nil {
		return nil, err
	}
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (*Connection, error) {
		organization, before, err := s.lockConnection(tx, actor.OrgID)
		if err != nil {
			return nil, err
		}
		after := &Connection{Endpoint: endpoint, SigningSecret: before.SigningSecret, AccountCodes: &codes}
		if !before.IsConnected() {
			after.SigningSecret = generateSigningSecret()
		}
		if err := s.storeConnection(tx, organization, after); err != nil {
			return nil, err
		}
		// Entries that were pending at a disconnection are delivered now.
		tx.ScheduleDelivery(journal.DeliveryKind, actor.OrgID)
		return after, appendConnectionActivity(tx, actor, organization, before, after)
	})
}

// DeleteConnection erases the endpoint and the signing secret. Pending entries wait for the next connection.
func (s *Service) DeleteConnection(ctx context.Context, actor authorization.Actor) (*Connection, error) {
	return database.RunInTransaction(ctx, s.Database, func(tx *database.Transaction) (*Connection, error) {
		organization, before, err := s.lockConnection(tx, actor.OrgID)
		if err != nil || !before.IsConnected() {
			return before, err
		}
		after := &Connection{AccountCodes: before.AccountCodes}
		if err := s.storeConnection(tx, organization, after); err != nil {
			return nil, err
		}
		return after, appendConnectionActivity(tx, actor, organization, before, after)
	})
}

func (s *Service) lockConnection(tx *database.Transaction, orgID uuid.UUID) (*model.Organization, *Connection, error) {
	return s.loadConnection(tx.Scopes(database.LockForUpdate("organizations")), orgID)
}

func (s *Service) loadConnection(query *gorm.DB, orgID uuid.UUID) (*model.Organization, *Connection, error) {
	organization, err := database.FindOne[model.Organization](query.Where("id = ?", orgID))
	if err != nil {
		return nil, nil, err
	}
	connection := &Connection{AccountCodes: organization.AccountCodes}
	if organization.AccountingEndpoint != nil {
		secret, err := s.Keyring.Decrypt(organization.EncryptedSigningSecret)
		if err != nil {
			return nil, nil, fmt.Errorf("read signing secret of organization %s: %w", orgID, err)
		}
		connection.Endpoint, connection.SigningSecret = *organization.AccountingEndpoint, string(secret)
	}
	return organization, connection, nil
}

func (s *Service) storeConnection(tx *database.Transaction, organization *model.Organization, connection *Connection) error {
	columns := model.Organization{AccountCodes: connection.AccountCodes}
	if connection.IsConnected() {
		columns.AccountingEndpoint = &connection.Endpoint
		columns.EncryptedSigningSecret = s.Keyring.Encrypt([]byte(connection.SigningSecret))
	}
	err := tx.Model(organization).Select("accounting_endpoint", "account_codes", "encrypted_signing_secret").Updates(columns).Error
	if err != nil {
		return fmt.Errorf("store accounting connection of organization %s: %w", organization.ID, err)
	}
	return nil
}

// generateSigningSecret returns a secret in the format of Standard Webhooks.
func generateSigningSecret() string {
	key := make([]byte, signingKeyLength)
	rand.Read(key)
	return "whsec_" + base64.StdEncoding.EncodeToString(key)
}

// normalizeAccountCodes refuses to share the inventory account, whose debits and credits would cancel out.
func normalizeAccountCodes(input model.AccountCodes) (model.AccountCodes, error) {
	codes := model.AccountCodes{
		Inventory: strings.TrimSpace(input.Inventory), COGS: strings.TrimSpace(input.COGS),
		Shrinkage: strings.TrimSpace(input.Shrinkage), Payable: strings.TrimSpace(input.Payable),
	}
	if codes.Inventory == codes.COGS || codes.Inventory == codes.Shrinkage || codes.Inventory == codes.Payable {
		return codes, apperror.NewFieldError("accountCodes.inventory", "Inventory needs an account of its own. Use a code that differs from the other three.")
	}
	return codes, nil
}
