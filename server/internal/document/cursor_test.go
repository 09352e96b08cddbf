package document

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/internal/apperror"
)

func TestACursorKeepsOnePositionPerMembership(t *testing.T) {
	first, second := uuid.New(), uuid.New()
	var cursor Cursor
	cursor.add(first, 1_800_000_000_000_000)
	cursor.add(second, -1)

	parsed, err := ParseCursor(cursor.String())

	require.NoError(t, err)
	assert.Equal(t, int64(1_800_000_000_000_000), parsed.getVersion(first))
	assert.Equal(t, int64(-1), parsed.getVersion(second))
	assert.Zero(t, parsed.getVersion(uuid.New()))
}

// FuzzParseCursor checks that since is either refused with a 422 or keeps its entries when encoded again.
func FuzzParseCursor(f *testing.F) {
	var cursor Cursor
	cursor.add(uuid.New(), 42)
	for _, since := range []string{"", "v1.", "v1.A", cursor.String(), "2026-09-01T10:00:00+02:00", "0000-01-01T00:00:00Z", "\x00"} {
		f.Add(since)
	}

	f.Fuzz(func(t *testing.T, since string) {
		parsed, err := ParseCursor(since)
		if err != nil {
			require.True(t, apperror.HasCode(err, apperror.ValidationFailed), "%v", err)
			return
		}
		reparsed, err := ParseCursor(parsed.String())
		require.NoError(t, err)
		require.Equal(t, parsed.entries, reparsed.entries)
	})
}
