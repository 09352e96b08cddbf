// Package database opens PostgreSQL through GORM.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

const (
	uniqueViolationState  = "23505"
	maxConnectionIdleTime = 5 * time.Minute
)

// RowLock locks the selected rows without blocking foreign key checks on them.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Open connects to url with a pool of at most maxConnections.
func Open(ctx context.Context, url string, maxConnections int) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{DSN: url, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUID)}})
	db, err := gorm.Open(dialector, &gorm.Config{
		Logger:                 logger.Discard, // GORM's logger prints SQL values.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to database: %w", err), pool.Close())
	}
	return db, nil
}

// registerUUID sends a uuid.UUID in binary. Otherwise pgx formats each one, fails to encode the text, and parses it again.
func registerUUID(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	return nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// IsNotFound reports whether a query for one row matched none.
func IsNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound)
}

// IsUniqueViolation reports whether err violates the named unique constraint.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationState && pgError.ConstraintName == constraintName
}
