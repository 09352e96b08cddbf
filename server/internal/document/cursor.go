package document

import (
	"encoding/base64"
	"encoding/binary"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"chalkline.app/server/internal/apperror"
)

const (
	cursorPrefix     = "v1."
	cursorEntryBytes = len(uuid.UUID{}) + 8
)

// Cursor holds the last version that a device has read in each club. Entries
// are keyed by membership, so someone who rejoins a club starts from its beginning.
type Cursor struct {
	entries []cursorEntry
	// defaultVersion is the position in any club without an entry.
	defaultVersion int64
}

type cursorEntry struct {
	membershipID uuid.UUID
	version      int64
}

// ParseCursor reads the since parameter: a cursor, an RFC 3339 instant, or empty.
func ParseCursor(since string) (Cursor, error) {
	if since == "" {
		return Cursor{}, nil
	}
	if instant, err := time.Parse(time.RFC3339, since); err == nil {
		return Cursor{defaultVersion: instant.UnixMicro()}, nil
	}
	encoded, hasPrefix := strings.CutPrefix(since, cursorPrefix)
	packed, err := base64.RawURLEncoding.DecodeString(encoded)
	if !hasPrefix || err != nil || len(packed)%cursorEntryBytes != 0 {
		return Cursor{}, apperror.NewInvalidField("since", "must be a cursor or an RFC 3339 instant")
	}
	var cursor Cursor
	for entry := range slices.Chunk(packed, cursorEntryBytes) {
		membershipID := uuid.UUID(entry)
		cursor.add(membershipID, int64(binary.BigEndian.Uint64(entry[len(membershipID):]))) //nolint:gosec // The same bits as in String.
	}
	return cursor, nil
}

// String encodes the cursor's entries.
func (c *Cursor) String() string {
	packed := make([]byte, 0, len(c.entries)*cursorEntryBytes)
	for _, entry := range c.entries {
		packed = append(packed, entry.membershipID[:]...)
		packed = binary.BigEndian.AppendUint64(packed, uint64(entry.version)) //nolint:gosec // ParseCursor restores the sign.
	}
	return cursorPrefix + base64.RawURLEncoding.EncodeToString(packed)
}

func (c *Cursor) add(membershipID uuid.UUID, version int64) {
	c.entries = append(c.entries, cursorEntry{membershipID: membershipID, version: version})
}

func (c *Cursor) getVersion(membershipID uuid.UUID) int64 {
	for _, entry := range c.entries {
		if entry.membershipID == membershipID {
			return entry.version
		}
	}
	return c.defaultVersion
}
