// Package export writes all of a club's documents to one JSON file in the object store.
package export

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/outbox"
)

const (
	exportLifetime = 24 * time.Hour
	linkLifetime   = 15 * time.Minute
)

// Status is the state of an export.
type Status string

// The statuses.
const (
	StatusPending Status = "pending"
	StatusReady   Status = "ready"
	StatusFailed  Status = "failed"
)

// Export is one request for a club's data.
type Export struct {
	ID        uuid.UUID
	ClubID    uuid.UUID
	Status    Status
	CreatedAt time.Time
	// Get sets the link of a ready export.
	DownloadURL          *string    `gorm:"-"`
	DownloadURLExpiresAt *time.Time `gorm:"-"`
}

func (e Export) getKey() string {
	return club.GetFilePrefix(e.ClubID) + "exports/" + e.ID.String() + ".json"
}

// FileStore holds the exported files.
type FileStore interface {
	Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error
	PresignDownload(ctx context.Context, key, fileName string, lifetime time.Duration) (string, error)
}

// Service builds exports and hands out their links.
type Service struct {
	db    *gorm.DB
	now   func() time.Time
	files FileStore
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, files FileStore) *Service {
	return &Service{db: db, now: now, files: files}
}

// Request queues an export. It is allowed in an expired club.
func (s *Service) Request(ctx context.Context, userID, clubID uuid.UUID) (Export, error) {
	export := Export{ID: uuid.New(), ClubID: clubID, Status: StatusPending, CreatedAt: s.now()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := club.Lock(tx, clubID); err != nil {
			return err
		}
		if err := club.RequireAdmin(tx, userID, clubID); err != nil {
			return err
		}
		if err := tx.Create(&export).Error; err != nil {
			return err
		}
		return outbox.Add(tx, outbox.BuildExport, export.ID.String())
	})
	if err != nil {
		return Export{}, fmt.Errorf("request export: %w", err)
	}
	return export, nil
}

// Get reads an export, with a new expiring link when it is ready.
func (s *Service) Get(ctx context.Context, userID, clubID, exportID uuid.UUID) (Export, error) {
	db, now := s.db.WithContext(ctx), s.now()
	if err := club.RequireAdmin(db, userID, clubID); err != nil {
		return Export{}, err
	}
	var export Export
	err := db.Take(&export, "id = ? AND club_id = ? AND created_at > ?", exportID, clubID, now.Add(-exportLifetime)).Error
	if database.IsNotFound(err) {
		return Export{}, apperror.New(apperror.NotFound, "the export does not exist or has expired")
	}
	if err != nil {
		return Export{}, fmt.Errorf("find export: %w", err)
	}
	if export.Status != StatusReady {
		return export, nil
	}
	fileName := "chalkline-export-" + export.CreatedAt.UTC().Format(time.DateOnly) + ".json"
	downloadURL, err := s.files.PresignDownload(ctx, export.getKey(), fileName, linkLifetime)
	if err != nil {
		return Export{}, err
	}
	export.DownloadURL, export.DownloadURLExpiresAt = &downloadURL, new(now.Add(linkLifetime))
	return export, nil
}

// MarkFailed records that an export's job has run out of retries.
func (s *Service) MarkFailed(ctx context.Context, exportID uuid.UUID) error {
	return s.db.WithContext(ctx).Model(&Export{}).Where("id = ?", exportID).Update("status", StatusFailed).Error
}

// DeleteExpired removes old exports and queues the deletion of their files.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var expired []Export
		if err := tx.Raw("DELETE FROM exports WHERE created_at <= ? RETURNING *", s.now().Add(-exportLifetime)).Scan(&expired).Error; err != nil {
			return fmt.Errorf("delete expired exports: %w", err)
		}
		for _, export := range expired {
			if err := outbox.Add(tx, outbox.DeleteFiles, export.getKey()); err != nil {
				return err
			}
		}
		return nil
	})
}
