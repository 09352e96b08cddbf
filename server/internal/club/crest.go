package club

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io/fs"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/outbox"
)

// MaxCrestBytes is the size limit of a crest file.
const MaxCrestBytes = 2 << 20

const maxCrestSidePixels = 4096

var errNoCrest = apperror.New(apperror.NotFound, "the club has no crest")

// Crest is a club's image.
type Crest struct {
	Version     string
	ContentType string
	Content     []byte
}

// GetCrest reads the crest of a club in which userID is a member.
func (s *Service) GetCrest(ctx context.Context, userID, clubID uuid.UUID) (Crest, error) {
	db := s.db.WithContext(ctx)
	if _, err := findActiveMembership(db, userID, clubID); err != nil {
		return Crest{}, err
	}
	club, err := Find(db, clubID)
	if err != nil {
		return Crest{}, err
	}
	if club.CrestVersion == nil {
		return Crest{}, errNoCrest
	}
	content, contentType, err := s.files.Get(ctx, getCrestKey(clubID, *club.CrestVersion))
	if errors.Is(err, fs.ErrNotExist) {
		return Crest{}, errNoCrest
	}
	if err != nil {
		return Crest{}, fmt.Errorf("read crest: %w", err)
	}
	return Crest{Version: *club.CrestVersion, ContentType: contentType, Content: content}, nil
}

// SetCrest replaces the crest. The upload goes to a new key before the club is
// locked, so a slow object store does not hold up the club's writes.
func (s *Service) SetCrest(ctx context.Context, userID, clubID uuid.UUID, content []byte) (Club, error) {
	if err := RequireAdmin(s.db.WithContext(ctx), userID, clubID); err != nil {
		return Club{}, err
	}
	contentType, err := validateCrest(content)
	if err != nil {
		return Club{}, err
	}
	version := uuid.NewString()
	key := getCrestKey(clubID, version)
	if err := s.files.Put(ctx, key, contentType, bytes.NewReader(content)); err != nil {
		return Club{}, fmt.Errorf("store crest: %w", err)
	}
	club, err := s.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, club *Club) error {
		if err := club.CheckWritable(s.now()); err != nil {
			return err
		}
		return replaceCrestVersion(tx, club, &version)
	})
	if err != nil {
		return Club{}, errors.Join(err, outbox.Add(s.db.WithContext(context.WithoutCancel(ctx)), outbox.DeleteFiles, key))
	}
	return club, nil
}

// DeleteCrest removes the crest.
func (s *Service) DeleteCrest(ctx context.Context, userID, clubID uuid.UUID) (Club, error) {
	return s.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, club *Club) error {
		return replaceCrestVersion(tx, club, nil)
	})
}

func replaceCrestVersion(tx *gorm.DB, club *Club, version *string) error {
	if club.CrestVersion != nil {
		if err := outbox.Add(tx, outbox.DeleteFiles, getCrestKey(club.ID, *club.CrestVersion)); err != nil {
			return err
		}
	}
	club.CrestVersion = version
	return tx.Select("crest_version").Updates(club).Error
}

// validateCrest returns the content type that the file's own header declares.
func validateCrest(content []byte) (string, error) {
	if len(content) > MaxCrestBytes {
		return "", apperror.New(apperror.PayloadTooLarge, "a crest is at most 2 MB")
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "png" && format != "jpeg") {
		return "", apperror.NewForField(apperror.InvalidImage, "imageBase64", "must be a PNG or JPEG file")
	}
	if max(header.Width, header.Height) > maxCrestSidePixels {
		return "", apperror.NewForField(apperror.InvalidImage, "imageBase64", fmt.Sprintf("must be at most %d pixels a side", maxCrestSidePixels))
	}
	return "image/" + format, nil
}

func getCrestKey(clubID uuid.UUID, version string) string {
	return GetFilePrefix(clubID) + "crests/" + version
}
