package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/model"
)

// DeliveryKind identifies mail among the worker's outboxes.
const DeliveryKind = "mail"

// Outbox keeps messages, encrypted, until Sender accepts them.
type Outbox struct {
	Database *database.Database
	Keyring  *encryption.Keyring
	Sender   Sender
	Logger   *slog.Logger
}

type storedMessage struct {
	Message
	IsDecoy bool
}

// Add stores a message that is sent if tx commits.
func (o *Outbox) Add(tx *database.Transaction, message Message) error {
	return o.insertMessage(tx, storedMessage{Message: message})
}

// AddDecoy does the work of Add for a message that is never sent, so that timing does not reveal which was called.
func (o *Outbox) AddDecoy(tx *database.Transaction, message Message) error {
	return o.insertMessage(tx, storedMessage{Message: message, IsDecoy: true})
}

func (o *Outbox) insertMessage(tx *database.Transaction, message storedMessage) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	row := model.PendingMail{ID: model.NewID(), EncryptedMessage: o.Keyring.Encrypt(encoded), CreatedAt: tx.Now}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert mail %s: %w", row.ID, err)
	}
	tx.ScheduleDelivery(DeliveryKind, row.ID)
	return nil
}

// ListPendingIDs returns the id of every undelivered message, oldest first.
func (o *Outbox) ListPendingIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := o.Database.Query(ctx).Model(&model.PendingMail{}).Order("id").Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list pending mails: %w", err)
	}
	return ids, nil
}

// Deliver sends a message and deletes its row. It does nothing for a row that is deleted or being sent.
func (o *Outbox) Deliver(ctx context.Context, id uuid.UUID) error {
	return database.RunWithoutResult(ctx, o.Database, func(tx *database.Transaction) error {
		// The row stays locked while it is sent, so that no other server sends it too.
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		row, err := database.FindOne[model.PendingMail](tx.Clauses(lock).Where("id = ?", id))
		if errors.Is(err, apperror.ErrNotFound) {
			return nil
		} else if err != nil {
			return err
		}
		if err := o.sendMessage(ctx, row); errors.Is(err, ErrRecipientRejected) {
			o.Logger.WarnContext(ctx, "mail discarded", "mailId", id, "error", err)
		} else if err != nil {
			return fmt.Errorf("send mail %s: %w", id, err)
		}
		if err := tx.Delete(row).Error; err != nil {
			return fmt.Errorf("delete mail %s: %w", id, err)
		}
		return nil
	})
}

func (o *Outbox) sendMessage(ctx context.Context, row *model.PendingMail) error {
	encoded, err := o.Keyring.Decrypt(row.EncryptedMessage)
	if err != nil {
		return err
	}
	var message storedMessage
	if err := json.Unmarshal(encoded, &message); err != nil {
		return fmt.Errorf("decode message: %w", err)
	}
	if message.IsDecoy {
		return nil
	}
	return o.Sender.Send(ctx, row.ID, message.Message)
}
