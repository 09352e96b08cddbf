// Package devdb creates and drops development and test databases on a running PostgreSQL server.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"chalkline.app/server/internal/database"
	"chalkline.app/server/migrations"
)

const (
	missingRoleState     = "28000"
	missingDatabaseState = "3D000"
	notPermittedState    = "42501"

	createRoleCommand = `sudo -u postgres createuser --createdb "$USER"`
)

// Open connects to databaseURL, creating and migrating its database as needed.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL, maxConnections)
	if getSQLState(err) == missingDatabaseState {
		if err := execOnServer(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0"); err != nil {
			return nil, err
		}
		db, err = database.Open(ctx, databaseURL, maxConnections)
	}
	if err != nil {
		return nil, explainError(err)
	}
	if err := migrations.Apply(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}

// Drop removes the database of databaseURL, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return execOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// GenerateScratchURL returns the address of a new, randomly named database on
// the server of TEST_DATABASE_URL, else of DATABASE_URL, else the local one.
func GenerateScratchURL() (string, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), "postgres:///"))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("TEST_DATABASE_URL and DATABASE_URL must be postgres:// URLs")
	}
	parsed.Path = "/chalkline_scratch_" + strings.ToLower(rand.Text())
	return parsed.String(), nil
}

// execOnServer runs statementFormat, with the database's quoted name, from the maintenance database.
func execOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database address: %w", err)
	}
	quotedName := pgx.Identifier{settings.Database}.Sanitize()
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return explainError(err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, quotedName))
	return explainError(err)
}

// explainError adds the remedy to the errors of a first setup.
func explainError(err error) error {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	switch state := getSQLState(err); {
	case state == missingRoleState:
		return fmt.Errorf("PostgreSQL has no role for this user. Create it with:\n\n  %s\n\n%w", createRoleCommand, err)
	case state == notPermittedState:
		return fmt.Errorf("this PostgreSQL role may not create or drop the database. Allow it with ALTER ROLE ... CREATEDB.\n\n%w", err)
	case state == "" && isConnectError:
		return fmt.Errorf("PostgreSQL is unreachable. Start it, or set DATABASE_URL. A new installation also needs:\n\n  %s\n\n%w", createRoleCommand, err)
	default:
		return err
	}
}

func getSQLState(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
