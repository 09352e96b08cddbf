// Package auth holds users, their sign-ins, and the codes that verify an address.
package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// Mailer sends the mails that carry a challenge's secrets.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code, token string) error
	SendConfirmationCode(ctx context.Context, email, code string) error
}

// Notifier is told about ended sign-ins, so that their sockets close.
type Notifier interface {
	NotifyAuthSessionsEnded(userID uuid.UUID, authSessionIDs []uuid.UUID)
}

// Options holds the dependencies of a Service.
type Options struct {
	DB         *gorm.DB
	Now        func() time.Time
	Mailer     Mailer
	Notifier   Notifier
	Secret     []byte
	BcryptCost int
}

// Service implements the account rules.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	mailer     Mailer
	notifier   Notifier
	secret     []byte
	bcryptCost int

	// dummyHash is compared when an address has no password, so that such a
	// login takes as long as any other.
	dummyHash []byte
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password: %w", err)
	}
	return &Service{
		db:         options.DB,
		now:        options.Now,
		mailer:     options.Mailer,
		notifier:   options.Notifier,
		secret:     options.Secret,
		bcryptCost: options.BcryptCost,
		dummyHash:  dummyHash,
	}, nil
}

// DeleteExpired removes challenges, wrong-code records and sign-ins that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	err := db.Delete(&emailChallenge{}, "expires_at <= ? OR created_at <= ?", now, now.Add(-unsentChallengeLifetime)).Error
	if err != nil {
		return fmt.Errorf("delete expired challenges: %w", err)
	}
	if err := db.Delete(&wrongCode{}, "created_at <= ?", now.Add(-wrongCodeWindow)).Error; err != nil {
		return fmt.Errorf("delete expired wrong codes: %w", err)
	}
	if err := db.Delete(&authSession{}, "refreshed_at <= ?", now.Add(-refreshTokenLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired auth sessions: %w", err)
	}
	return nil
}
