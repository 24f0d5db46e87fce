package database

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Transaction is an open transaction. Everything written in it carries the same time.
type Transaction struct {
	*gorm.DB
	Now time.Time

	deliveries []Delivery
}

type transactionKey struct{}

func getTransaction(ctx context.Context) (*Transaction, bool) {
	tx, ok := ctx.Value(transactionKey{}).(*Transaction)
	return tx, ok
}

// WithTransaction returns a context whose queries and nested RunInTransaction calls join tx.
func WithTransaction(ctx context.Context, tx *Transaction) context.Context {
	return context.WithValue(ctx, transactionKey{}, tx)
}

// RunInTransaction commits when run succeeds and rolls back otherwise.
// When ctx already carries a transaction, run joins it and the outer call commits.
func RunInTransaction[T any](ctx context.Context, db *Database, run func(tx *Transaction) (T, error)) (T, error) {
	if tx, ok := getTransaction(ctx); ok {
		return run(tx)
	}
	var result T
	var tx *Transaction
	err := db.orm.WithContext(ctx).Transaction(func(orm *gorm.DB) (err error) {
		tx = &Transaction{DB: orm, Now: db.Now()}
		result, err = run(tx)
		return err
	})
	if err != nil {
		var zero T
		return zero, err
	}
	db.publishDeliveries(tx.deliveries)
	return result, nil
}

// RunWithoutResult is RunInTransaction for work that returns only an error.
func RunWithoutResult(ctx context.Context, db *Database, run func(tx *Transaction) error) error {
	_, err := RunInTransaction(ctx, db, func(tx *Transaction) (struct{}, error) {
		return struct{}{}, run(tx)
	})
	return err
}

// AcquireLock blocks until no other transaction holds the advisory lock with this name.
// The lock is released at commit or rollback.
func (tx *Transaction) AcquireLock(name string) error {
	return acquireLock(tx.DB, name)
}

func acquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock %q: %w", name, err)
	}
	return nil
}
