package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/outbox"
	"chalkline.app/server/internal/secret"
)

const (
	challengeLifetime       = 15 * time.Minute
	unsentChallengeLifetime = 24 * time.Hour
	// The newest few mails all work, since they can arrive out of order.
	maxChallengesPerAddress = 3
)

type challengePurpose string

const (
	purposeSignIn       challengePurpose = "sign_in"
	purposeConfirmation challengePurpose = "confirmation"
)

// emailChallenge is one mailed code and link. The hashes and the expiry are
// nil until the mail job runs.
type emailChallenge struct {
	ID           uuid.UUID
	Email        string
	Purpose      challengePurpose
	CodeHash     []byte
	TokenHash    []byte
	AttemptCount int
	ExpiresAt    *time.Time
	CreatedAt    time.Time
}

// RequestSignInCode queues a mail with a code and a link for a normalized email.
func (s *Service) RequestSignInCode(ctx context.Context, email string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.createChallenge(tx, email, purposeSignIn)
	})
}

// RequestConfirmationCode queues a mail with a code, unless the address is confirmed.
func (s *Service) RequestConfirmationCode(ctx context.Context, user User) error {
	if user.IsEmailConfirmed {
		return nil
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.createChallenge(tx, user.Email, purposeConfirmation)
	})
}

func (s *Service) createChallenge(tx *gorm.DB, email string, purpose challengePurpose) error {
	if err := lockAddress(tx, email); err != nil {
		return err
	}
	olderIDs := tx.Model(&emailChallenge{}).Select("id").Where("email = ?", email).
		Order("created_at DESC").Offset(maxChallengesPerAddress - 1)
	if err := tx.Delete(&emailChallenge{}, "id IN (?)", olderIDs).Error; err != nil {
		return fmt.Errorf("delete older challenges: %w", err)
	}
	challenge := emailChallenge{ID: uuid.New(), Email: email, Purpose: purpose, CreatedAt: s.now()}
	if err := tx.Create(&challenge).Error; err != nil {
		return fmt.Errorf("create challenge: %w", err)
	}
	return outbox.Add(tx, outbox.MailChallenge, challenge.ID.String())
}

// MailChallenge generates a challenge's secrets, stores their hashes and mails
// them. It does nothing for a challenge that no longer exists.
func (s *Service) MailChallenge(ctx context.Context, challengeID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var challenge emailChallenge
	err := db.Take(&challenge, "id = ?", challengeID).Error
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find challenge: %w", err)
	}
	code, err := secret.GenerateCode()
	if err != nil {
		return err
	}
	token := secret.GenerateToken()
	err = db.Model(&challenge).Updates(map[string]any{
		"code_hash":  secret.HashCode(s.secret, challenge.Email, code),
		"token_hash": secret.HashToken(token),
		"expires_at": s.now().Add(challengeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store challenge secrets: %w", err)
	}
	if challenge.Purpose == purposeConfirmation {
		return s.mailer.SendConfirmationCode(ctx, challenge.Email, code)
	}
	return s.mailer.SendSignInCode(ctx, challenge.Email, code, token)
}

// lockAddress serializes the transactions that create an account for an
// address or use its challenges. The address may have no row to lock yet.
// A transaction takes this lock before the user's.
func lockAddress(tx *gorm.DB, email string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error; err != nil {
		return fmt.Errorf("lock address: %w", err)
	}
	return nil
}
