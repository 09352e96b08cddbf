// Package support stores messages from users and forwards them to the support address.
package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/input"
	"chalkline.app/server/internal/outbox"
)

// Message is one request for support.
type Message struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Body      string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Message) TableName() string { return "support_messages" }

// Mailer forwards a message to the support address.
type Mailer interface {
	SendSupportMessage(ctx context.Context, sender auth.User, body string) error
}

// Service stores and forwards messages.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	mailer Mailer
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, mailer Mailer) *Service {
	return &Service{db: db, now: now, mailer: mailer}
}

// Submit stores a message and queues its mail. A repeated messageID returns the stored message.
func (s *Service) Submit(ctx context.Context, userID, messageID uuid.UUID, rawBody string) (Message, error) {
	body, err := input.NormalizeText("body", rawBody)
	if err != nil {
		return Message{}, err
	}
	message := Message{ID: messageID, UserID: userID, Body: body, CreatedAt: s.now()}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
		if insert.Error != nil {
			return insert.Error
		}
		if insert.RowsAffected == 0 {
			return tx.Take(&message, "id = ? AND user_id = ?", messageID, userID).Error
		}
		return outbox.Add(tx, outbox.MailSupportMessage, messageID.String())
	})
	if database.IsNotFound(err) {
		return Message{}, apperror.NewInvalidField("id", "belongs to another message")
	}
	if err != nil {
		return Message{}, fmt.Errorf("submit support message: %w", err)
	}
	return message, nil
}

// MailMessage forwards a stored message. It does nothing once the sender's account is deleted.
func (s *Service) MailMessage(ctx context.Context, messageID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var message Message
	err := db.Take(&message, "id = ?", messageID).Error
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find support message: %w", err)
	}
	sender, err := auth.FindUser(db, message.UserID)
	if err != nil {
		return err
	}
	return s.mailer.SendSupportMessage(ctx, sender, message.Body)
}
