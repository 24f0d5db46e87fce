// Package database opens PostgreSQL and provides transactions and keyset pagination over GORM.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// createBatchSize keeps the widest table's multi-row INSERT under PostgreSQL's 65,535 parameters.
const createBatchSize = 1000

// Options configures Open.
type Options struct {
	URL            string
	MaxConnections int
	// Now is the clock that stamps every transaction.
	Now func() time.Time
}

// Database is a connection pool and a clock.
type Database struct {
	orm  *gorm.DB
	pool *sql.DB
	now  func() time.Time

	committedDeliveries chan Delivery
}

// Open connects to PostgreSQL and checks the connection.
func Open(options Options) (*Database, error) {
	dialector := postgres.New(postgres.Config{DSN: options.URL, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUIDCodec)}})
	orm, err := gorm.Open(dialector, &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        createBatchSize,
		// GORM's logger prints parameter values, which include password hashes.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(options.MaxConnections)
	pool.SetMaxIdleConns(options.MaxConnections)
	pool.SetConnMaxIdleTime(time.Minute)
	return &Database{orm: orm, pool: pool, now: options.Now, committedDeliveries: make(chan Delivery, deliveryBufferSize)}, nil
}

// Query starts a statement in the transaction that ctx carries, or on the pool when it carries none.
func (d *Database) Query(ctx context.Context) *gorm.DB {
	if tx, ok := getTransaction(ctx); ok {
		return tx.DB
	}
	return d.orm.WithContext(ctx)
}

// Now returns the current time at PostgreSQL's precision.
func (d *Database) Now() time.Time {
	return d.now().UTC().Truncate(time.Microsecond)
}

// Pool returns the underlying connection pool.
func (d *Database) Pool() *sql.DB {
	return d.pool
}

// Close closes every connection.
func (d *Database) Close() error {
	return d.pool.Close()
}
