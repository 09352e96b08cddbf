package httpapi

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/document"
)

func (s *server) PutDocument(c *gin.Context, documentType api.DocumentType, id api.ID, params api.PutDocumentParams) {
	body, err := readBody(c, maxBodyBytes)
	if hasFailed(c, err) {
		return
	}
	parsed, err := s.parser.Parse(string(documentType), id, body)
	if hasFailed(c, err) {
		return
	}
	result, err := s.Documents.Write(c.Request.Context(), document.WriteRequest{
		UserID:         getPrincipal(c).UserID,
		IdempotencyKey: getValue(params.IdempotencyKey),
		Document:       parsed,
	})
	if !hasFailed(c, err) {
		writeJSONParts(c, result)
	}
}

func (s *server) PullChanges(c *gin.Context, params api.PullChangesParams) {
	since, err := document.ParseCursor(getValue(params.Since))
	if hasFailed(c, err) {
		return
	}
	page, err := s.Documents.Pull(c.Request.Context(), getPrincipal(c).UserID, since)
	if hasFailed(c, err) {
		return
	}
	envelope, err := json.Marshal(api.SyncPage{
		Cursor:         page.Cursor.String(),
		HasMore:        page.RemainingCount > 0,
		RemainingCount: &page.RemainingCount,
		ServerTime:     toInstant(page.ServerTime),
		User:           toUser(page.User),
		Clubs:          mapSlice(page.Clubs, s.toClub),
		Memberships:    mapSlice(page.Memberships, toMembership),
		Documents:      []api.ClubDocument{},
	})
	if hasFailed(c, err) {
		return
	}
	// The stored bodies go into the empty array as they are, since encoding/json
	// would scan each again. Quotes in strings are escaped, so only the key matches.
	arrayStart := []byte(`"documents":[`)
	before, after, _ := bytes.Cut(envelope, arrayStart)
	writeJSONParts(c, before, arrayStart, page.DocumentsJSON, after)
}

func (s *server) OpenLiveUpdates(c *gin.Context) {
	if !s.Hub.Accept(c.Writer, c.Request, s.Auth) {
		abortWithError(c, apperror.NewInvalidField("Upgrade", "must be websocket"))
	}
}

// writeJSONParts writes a 200 response whose body is the concatenation of parts.
func writeJSONParts(c *gin.Context, parts ...[]byte) {
	byteCount := 0
	for _, part := range parts {
		byteCount += len(part)
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	c.Header("Content-Length", strconv.Itoa(byteCount))
	c.Status(http.StatusOK)
	for _, part := range parts {
		if _, err := c.Writer.Write(part); err != nil {
			return // The client has disconnected.
		}
	}
}
