package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/document"
)

func (s *server) PutDocument(c *gin.Context, documentType api.DocumentType, id api.ID, params api.PutDocumentParams) {
	result, err := s.writeDocument(c, documentType, id, getValue(params.IdempotencyKey))
	if err != nil {
		// An ended sign-in outranks any other refusal.
		abortWithError(c, cmp.Or(s.Auth.CheckAuthSession(c.Request.Context(), getPrincipal(c)), err))
		return
	}
	writeJSONParts(c, result)
	c.Writer.Flush() // The device's next queued write does not wait for this request's log line.
}

func (s *server) writeDocument(c *gin.Context, documentType api.DocumentType, id api.ID, idempotencyKey string) (json.RawMessage, error) {
	body, err := readBody(c, maxBodyBytes)
	if err != nil {
		return nil, err
	}
	parsed, err := s.parser.Parse(string(documentType), id, body)
	if err != nil {
		return nil, err
	}
	return s.Documents.Write(c.Request.Context(), document.WriteRequest{Principal: getPrincipal(c), IdempotencyKey: idempotencyKey, Document: parsed})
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
	writeJSONParts(c, before, arrayStart, page.DocumentsJSON.Bytes(), after)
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
