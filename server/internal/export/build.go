package export

import (
	"bufio"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/outbox"
)

// Build writes an export's file and marks it ready. The file passes through
// the disk, because a club's documents need not fit in memory.
func (s *Service) Build(ctx context.Context, exportID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var export Export
	err := db.Take(&export, "id = ?", exportID).Error
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find export: %w", err)
	}

	file, err := os.CreateTemp("", "chalkline-export-*.json")
	if err != nil {
		return fmt.Errorf("create export file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if err := writeClub(db, export.ClubID, s.now(), file); err != nil {
		return fmt.Errorf("write export file: %w", err)
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind export file: %w", err)
	}
	if err := s.files.Put(ctx, export.getKey(), "application/json", file); err != nil {
		return err
	}

	update := db.Model(&export).Update("status", StatusReady)
	if update.Error == nil && update.RowsAffected == 0 {
		// The club was deleted during the upload, possibly after its files were.
		return outbox.Add(db, outbox.DeleteFiles, export.getKey())
	}
	return update.Error
}

// writeClub writes {exportedAt, club, documents}, with one document on each line.
func writeClub(db *gorm.DB, clubID uuid.UUID, now time.Time, output io.Writer) error {
	exportedClub, err := club.Find(db, clubID)
	if err != nil {
		return err
	}
	clubJSON, err := json.Marshal(map[string]any{"id": exportedClub.ID, "name": exportedClub.Name})
	if err != nil {
		return err
	}
	rows, err := db.Raw("SELECT body FROM documents WHERE club_id = ? ORDER BY version", clubID).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	// A bufio.Writer keeps its first error and returns it from Flush.
	writer := bufio.NewWriter(output)
	fmt.Fprintf(writer, `{"exportedAt":%q,"club":%s,"documents":[`, now.UTC().Format(time.RFC3339), clubJSON)
	for separator := ""; rows.Next(); separator = "," {
		var body sql.RawBytes
		if err := rows.Scan(&body); err != nil {
			return err
		}
		fmt.Fprintf(writer, "%s\n%s", separator, body)
	}
	if err := rows.Err(); err != nil {
		return err
	}
	fmt.Fprint(writer, "\n]}\n")
	return writer.Flush()
}
