package httpapi

import (
	"encoding/base64"
	"net/http"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/club"
)

func (s *server) CreateClub(c *gin.Context) {
	var body api.ClubCreation
	if !s.bindBody(c, &body) {
		return
	}
	created, err := s.Clubs.Create(c.Request.Context(), getPrincipal(c).UserID, body.ID, body.Name)
	respond(c, created, err, s.toClub)
}

func (s *server) RenameClub(c *gin.Context, clubID api.ID) {
	var body api.ClubUpdate
	if !s.bindBody(c, &body) {
		return
	}
	changed, err := s.Clubs.Rename(c.Request.Context(), getPrincipal(c).UserID, clubID, body.Name)
	respond(c, changed, err, s.toClub)
}

func (s *server) DeleteClub(c *gin.Context, clubID api.ID) {
	respondWithoutBody(c, http.StatusNoContent, s.Clubs.Delete(c.Request.Context(), getPrincipal(c).UserID, clubID))
}

func (s *server) GetCrest(c *gin.Context, clubID api.ID) {
	crest, err := s.Clubs.GetCrest(c.Request.Context(), getPrincipal(c).UserID, clubID)
	respond(c, crest, err, func(crest club.Crest) api.Crest {
		return api.Crest{
			CrestVersion: crest.Version,
			ContentType:  api.CrestContentType(crest.ContentType),
			ImageBase64:  base64.StdEncoding.EncodeToString(crest.Content),
		}
	})
}

func (s *server) UploadCrest(c *gin.Context, clubID api.ID) {
	var body api.CrestUpload
	if !s.isUserAllowed(c, crestUploadsPerUser) || !s.bindBodyUpTo(c, maxCrestBodyBytes, &body) {
		return
	}
	content, err := base64.StdEncoding.DecodeString(body.ImageBase64)
	if err != nil {
		abortWithError(c, apperror.NewForField(apperror.InvalidImage, "imageBase64", "must be standard base64"))
		return
	}
	changed, err := s.Clubs.SetCrest(c.Request.Context(), getPrincipal(c).UserID, clubID, content)
	respond(c, changed, err, s.toClub)
}

func (s *server) DeleteCrest(c *gin.Context, clubID api.ID) {
	changed, err := s.Clubs.DeleteCrest(c.Request.Context(), getPrincipal(c).UserID, clubID)
	respond(c, changed, err, s.toClub)
}

func (s *server) RequestExport(c *gin.Context, clubID api.ID) {
	if !s.isUserAllowed(c, exportsPerUser) {
		return
	}
	requested, err := s.Exports.Request(c.Request.Context(), getPrincipal(c).UserID, clubID)
	if !hasFailed(c, err) {
		c.JSON(http.StatusAccepted, toExport(requested))
	}
}

func (s *server) GetExport(c *gin.Context, clubID api.ID, exportID api.ExportID) {
	found, err := s.Exports.Get(c.Request.Context(), getPrincipal(c).UserID, clubID, exportID)
	respond(c, found, err, toExport)
}

func (s *server) SubmitReceipt(c *gin.Context, clubID api.ID) {
	var body api.ReceiptSubmission
	if !s.bindBody(c, &body) {
		return
	}
	changed, err := s.Subscriptions.SubmitReceipt(c.Request.Context(), getPrincipal(c).UserID, clubID, body.Receipt)
	respond(c, changed, err, s.toClub)
}
