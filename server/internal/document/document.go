// Package document validates, writes and pulls a club's synced documents.
package document

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/bytedance/sonic"
	"github.com/google/uuid"
)

// instantLayout matches JavaScript's toISOString, so updatedAt returns to a device as it was sent.
const instantLayout = "2006-01-02T15:04:05.000Z"

// metadataFields are the properties that Document holds outside Content.
var metadataFields = []string{"id", "documentType", "clubId", "version", "updatedAt", "deleted", "authorId", "conflictSourceId"}

// Document is a ClubDocument split into its metadata and its content.
type Document struct {
	ID               uuid.UUID     `json:"id"`
	Type             string        `json:"documentType"`
	ClubID           uuid.UUID     `json:"clubId"`
	Version          int64         `json:"version"`
	UpdatedAt        time.Time     `json:"updatedAt"`
	IsDeleted        bool          `json:"deleted"`
	AuthorID         uuid.UUID     `json:"authorId"`
	ConflictSourceID uuid.NullUUID `json:"conflictSourceId"`
	// BoardSport is the sport of a document that has a board, else empty.
	BoardSport string `json:"-"`
	// Content is a non-empty JSON object of all other properties. It is
	// canonical, so equal content has equal bytes.
	Content []byte `json:"-"`
}

// Encode returns the flat JSON object that is stored and sent to clients.
func (d Document) Encode() json.RawMessage {
	const metadataCapacity = 384
	body := fmt.Appendf(make([]byte, 0, metadataCapacity+len(d.Content)),
		`{"id":"%s","documentType":"%s","clubId":"%s","version":%d,"updatedAt":"%s","deleted":%t,"authorId":"%s",`,
		d.ID, d.Type, d.ClubID, d.Version, d.UpdatedAt.UTC().Format(instantLayout), d.IsDeleted, d.AuthorID)
	if d.ConflictSourceID.Valid {
		body = fmt.Appendf(body, `"conflictSourceId":"%s",`, d.ConflictSourceID.UUID)
	}
	return append(body, d.Content[len("{"):]...)
}

// decodeStored reverses Encode.
func decodeStored(body []byte) (Document, error) {
	var object map[string]any
	if err := json.Unmarshal(body, &object); err != nil {
		return Document{}, fmt.Errorf("decode stored document: %w", err)
	}
	return splitObject(object)
}

// splitObject consumes a decoded document.
func splitObject(object map[string]any) (Document, error) {
	boardSport := getBoardSport(object)
	metadata := make(map[string]any, len(metadataFields))
	for _, field := range metadataFields {
		metadata[field] = object[field]
		delete(object, field)
	}
	content, err := sonic.ConfigStd.Marshal(object)
	if err != nil {
		return Document{}, fmt.Errorf("encode document content: %w", err)
	}
	metadataJSON, err := json.Marshal(metadata)
	if err != nil {
		return Document{}, fmt.Errorf("encode document metadata: %w", err)
	}
	document := Document{BoardSport: boardSport, Content: content}
	if err := json.Unmarshal(metadataJSON, &document); err != nil {
		return Document{}, fmt.Errorf("decode document metadata: %w", err)
	}
	return document, nil
}

func getBoardSport(object map[string]any) string {
	if len(listFrames(object)) == 0 {
		return ""
	}
	sport, _ := object["sport"].(string)
	return sport
}
