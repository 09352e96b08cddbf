package devdb

import (
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestAnUnreachableServerIsExplained(t *testing.T) {
	_, err := Open(t.Context(), "postgres:///chalkline_dev?host="+url.QueryEscape(t.TempDir()), 2)

	assert.ErrorContains(t, err, "PostgreSQL is unreachable")
}

func TestAMissingRoleGivesTheCreateuserCommand(t *testing.T) {
	assert.ErrorContains(t, explainError(&pgconn.PgError{Code: missingRoleState}), "createuser --createdb")
}
