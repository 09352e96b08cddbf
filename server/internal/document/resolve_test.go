package document

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	now      = time.Date(2026, 9, 1, 12, 0, 0, 0, time.UTC)
	writerID = uuid.New()
)

// newConcurrentEdits returns a stored document, and a write from an older version with other content and the same clock.
func newConcurrentEdits() (write, stored Document) {
	stored = Document{
		ID: uuid.New(), Type: "note", ClubID: uuid.New(), Version: 2, AuthorID: uuid.New(),
		UpdatedAt: now.Add(-time.Hour), Content: []byte(`{"title":"stored"}`),
	}
	write = stored
	write.Version, write.Content = 1, []byte(`{"title":"write"}`)
	return write, stored
}

func resolve(t *testing.T, write Document, stored *Document) Resolution {
	t.Helper()
	resolution, err := Resolve(write, stored, writerID, now)
	require.NoError(t, err)
	return resolution
}

func TestTheStoredDocumentWinsATie(t *testing.T) {
	write, stored := newConcurrentEdits()

	resolution := resolve(t, write, &stored)

	assert.Equal(t, OutcomeSuperseded, resolution.Outcome)
	assert.Equal(t, stored, resolution.Document)
	assert.Equal(t, write.Content, resolution.ConflictCopy.Content)
}

func TestAFutureClockIsClampedToTheServersTime(t *testing.T) {
	write, _ := newConcurrentEdits()
	write.UpdatedAt = now.AddDate(1, 0, 0)

	assert.True(t, now.Equal(resolve(t, write, nil).Document.UpdatedAt))
}

func TestALosingDeletesCopyStaysDeleted(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.IsDeleted = true

	resolution := resolve(t, write, &stored)

	assert.False(t, resolution.Document.IsDeleted)
	assert.True(t, resolution.ConflictCopy.IsDeleted)
}

func TestAnEditThatLosesToADeleteSurvivesAsALiveCopy(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.IsDeleted, write.UpdatedAt = true, now

	resolution := resolve(t, write, &stored)

	assert.True(t, resolution.Document.IsDeleted)
	assert.False(t, resolution.ConflictCopy.IsDeleted)
}

func TestAnEqualConcurrentWriteIsStoredWithoutACopy(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.Content = stored.Content

	resolution := resolve(t, write, &stored)

	assert.Equal(t, OutcomeStored, resolution.Outcome)
	assert.Nil(t, resolution.ConflictCopy)
}

func TestALosingDeleteOfEqualContentIsSupersededWithoutACopy(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.Content, write.IsDeleted = stored.Content, true

	resolution := resolve(t, write, &stored)

	assert.Equal(t, OutcomeSuperseded, resolution.Outcome)
	assert.Nil(t, resolution.ConflictCopy)
}

func TestAVersionAheadOfARestoredBackupIsAConflict(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.Version, write.UpdatedAt = stored.Version+1, now

	resolution := resolve(t, write, &stored)

	assert.Equal(t, write.Content, resolution.Document.Content)
	assert.Equal(t, stored.Content, resolution.ConflictCopy.Content)
}

func TestAClientCannotSetTheAuthorOrTheConflictSource(t *testing.T) {
	write, _ := newConcurrentEdits()
	write.ConflictSourceID = uuid.NullUUID{UUID: uuid.New(), Valid: true}

	created := resolve(t, write, nil).Document

	assert.Equal(t, writerID, created.AuthorID)
	assert.False(t, created.ConflictSourceID.Valid)
}

func TestAnEditKeepsTheAuthorAndTheConflictSource(t *testing.T) {
	write, stored := newConcurrentEdits()
	stored.ConflictSourceID = uuid.NullUUID{UUID: uuid.New(), Valid: true}
	write.Version, write.ConflictSourceID = stored.Version, uuid.NullUUID{UUID: uuid.New(), Valid: true}

	edited := resolve(t, write, &stored).Document

	assert.Equal(t, stored.AuthorID, edited.AuthorID)
	assert.Equal(t, stored.ConflictSourceID, edited.ConflictSourceID)
}

func TestOmittingTheConflictSourceKeepsACopyAsAnOrdinaryDocument(t *testing.T) {
	write, stored := newConcurrentEdits()
	stored.ConflictSourceID = uuid.NullUUID{UUID: uuid.New(), Valid: true}
	write.Version = stored.Version

	assert.False(t, resolve(t, write, &stored).Document.ConflictSourceID.Valid)
}

func TestTheSportCanChangeBeforeABoardIsSaved(t *testing.T) {
	write, stored := newConcurrentEdits()
	write.Version, write.BoardSport = stored.Version, "hockey"

	assert.Equal(t, "hockey", resolve(t, write, &stored).Document.BoardSport)
}
