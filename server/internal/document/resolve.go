package document

import (
	"bytes"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"chalkline.app/server/internal/apperror"
)

// Outcome says whether a write became the document.
type Outcome string

// The outcomes.
const (
	OutcomeStored     Outcome = "stored"
	OutcomeSuperseded Outcome = "superseded"
)

var errIdentityMismatch = apperror.New(apperror.DocumentIdentityMismatch, "a document's id, documentType and clubId never change")

// Resolution is what the write rule decided.
type Resolution struct {
	Outcome Outcome
	// Document is the current document after the write.
	Document Document
	// IsDocumentWritten is false when the stored document stays as it is.
	IsDocumentWritten bool
	ConflictCopy      *Document
}

// Resolve applies the write rule. stored is nil for an unknown id. Its UpdatedAt
// and Content are read only when its version differs from the write's.
func Resolve(write Document, stored *Document, writerID uuid.UUID, now time.Time) (Resolution, error) {
	write.UpdatedAt = clampInstant(write.UpdatedAt, now)
	write.AuthorID = writerID
	if stored == nil {
		write.ConflictSourceID = uuid.NullUUID{}
		return Resolution{Outcome: OutcomeStored, Document: write, IsDocumentWritten: true}, nil
	}
	if stored.ClubID != write.ClubID || stored.Type != write.Type {
		return Resolution{}, errIdentityMismatch
	}
	if stored.BoardSport != "" && write.BoardSport != "" && stored.BoardSport != write.BoardSport {
		return Resolution{}, apperror.NewInvalidField("sport", "cannot change once the board is saved")
	}
	if write.Version == stored.Version {
		return replaceStored(write, *stored), nil
	}
	return resolveConflict(write, *stored), nil
}

func resolveConflict(write, stored Document) Resolution {
	isContentEqual := bytes.Equal(write.Content, stored.Content)
	resolution, loser := Resolution{Outcome: OutcomeStored, Document: stored}, write
	switch {
	case write.UpdatedAt.After(stored.UpdatedAt):
		resolution, loser = replaceStored(write, stored), stored
	case !isContentEqual || write.IsDeleted != stored.IsDeleted:
		resolution.Outcome = OutcomeSuperseded
	}
	if !isContentEqual {
		loser.ID = uuid.New()
		loser.ConflictSourceID = uuid.NullUUID{UUID: stored.ID, Valid: true}
		resolution.ConflictCopy = &loser
	}
	return resolution
}

// replaceStored keeps the fields that the server sets. A client may clear
// conflictSourceId, which keeps a conflict copy as an ordinary document.
func replaceStored(write, stored Document) Resolution {
	write.AuthorID = stored.AuthorID
	if write.ConflictSourceID.Valid {
		write.ConflictSourceID = stored.ConflictSourceID
	}
	return Resolution{Outcome: OutcomeStored, Document: write, IsDocumentWritten: true}
}

// clampInstant limits a device's timestamp to the range from 1970 to now, in milliseconds.
func clampInstant(instant, now time.Time) time.Time {
	return time.UnixMilli(max(0, min(instant.UnixMilli(), now.UnixMilli())))
}

// assignVersions gives each written row the club's next change timestamp, and returns the last.
func (r *Resolution) assignVersions(lastVersion int64, now time.Time) int64 {
	if r.IsDocumentWritten {
		lastVersion = max(now.UnixMicro(), lastVersion+1)
		r.Document.Version = lastVersion
	}
	if r.ConflictCopy != nil {
		lastVersion = max(now.UnixMicro(), lastVersion+1)
		r.ConflictCopy.Version = lastVersion
	}
	return lastVersion
}

// encode returns the WriteResult JSON.
func (r *Resolution) encode() json.RawMessage {
	result := append([]byte(`{"outcome":"`+r.Outcome+`","document":`), r.Document.Encode()...)
	if r.ConflictCopy != nil {
		result = append(append(result, `,"conflictCopy":`...), r.ConflictCopy.Encode()...)
	}
	return append(result, '}')
}
