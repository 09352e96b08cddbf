// Package subscription records what a club has paid for.
package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/database"
)

// ErrInvalidReceipt is what a ReceiptVerifier returns for a receipt that the store rejects.
var ErrInvalidReceipt = apperror.NewForField(apperror.InvalidReceipt, "receipt", "was rejected by the store")

// Purchase is the store's account of a receipt.
type Purchase struct {
	// ID stays the same across renewals.
	ID        string
	Status    club.SubscriptionStatus
	ExpiresAt time.Time
}

// ReceiptVerifier asks a store about a receipt.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// Service applies receipts to clubs.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	clubs    *club.Service
	verifier ReceiptVerifier
}

// NewService returns a Service. With a nil verifier, buying in the app is unavailable.
func NewService(db *gorm.DB, now func() time.Time, clubs *club.Service, verifier ReceiptVerifier) *Service {
	return &Service{db: db, now: now, clubs: clubs, verifier: verifier}
}

// IsPurchaseAvailable reports whether receipts can be verified.
func (s *Service) IsPurchaseAvailable() bool {
	return s.verifier != nil
}

// SubmitReceipt verifies a receipt and records its purchase on the club.
func (s *Service) SubmitReceipt(ctx context.Context, userID, clubID uuid.UUID, receipt string) (club.Club, error) {
	if err := club.RequireAdmin(s.db.WithContext(ctx), userID, clubID); err != nil {
		return club.Club{}, err
	}
	if !s.IsPurchaseAvailable() {
		return club.Club{}, apperror.New(apperror.PurchaseUnavailable, "this server cannot verify store receipts")
	}
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return club.Club{}, fmt.Errorf("verify receipt: %w", err)
	}
	changed, err := s.clubs.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, target *club.Club) error {
		if !shouldApply(purchase, *target, s.now()) {
			return nil
		}
		return tx.Model(target).Updates(map[string]any{
			"purchase_id":             purchase.ID,
			"subscription_status":     purchase.Status,
			"subscription_expires_at": purchase.ExpiresAt,
		}).Error
	})
	if database.IsUniqueViolation(err, "clubs_purchase_id_key") {
		return club.Club{}, apperror.NewForField(apperror.ReceiptInUse, "receipt", "already serves another club")
	}
	return changed, err
}

// shouldApply keeps a restored, lapsed purchase from ending a trial or a newer subscription.
func shouldApply(purchase Purchase, target club.Club, now time.Time) bool {
	isCurrentPurchase := target.PurchaseID != nil && *target.PurchaseID == purchase.ID
	isLapsed := purchase.Status == club.StatusExpired || !now.Before(purchase.ExpiresAt)
	return isCurrentPurchase || !isLapsed
}

// Override is an operator's change to a club's billing state. A nil field keeps its value.
type Override struct {
	Status      *club.SubscriptionStatus `json:"subscriptionStatus"`
	ExpiresAt   *time.Time               `json:"subscriptionExpiresAt"`
	TrialEndsAt *time.Time               `json:"trialEndsAt"`
}

// ApplyOverride changes a club's billing state without a receipt. Devices see it on their next pull.
func ApplyOverride(ctx context.Context, db *gorm.DB, clubID uuid.UUID, override Override) (club.Club, error) {
	var target club.Club
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if target, err = club.Lock(tx, clubID); err != nil {
			return err
		}
		if override.Status != nil {
			target.SubscriptionStatus = *override.Status
		}
		if override.ExpiresAt != nil {
			target.SubscriptionExpiresAt = override.ExpiresAt
		}
		if override.TrialEndsAt != nil {
			target.TrialEndsAt = *override.TrialEndsAt
		}
		if err := validateSubscription(target.Subscription); err != nil {
			return err
		}
		return tx.Save(&target).Error
	})
	if errors.Is(err, club.ErrMembershipRevoked) {
		return club.Club{}, fmt.Errorf("club %s does not exist", clubID)
	}
	if err != nil {
		return club.Club{}, fmt.Errorf("override subscription: %w", err)
	}
	return target, nil
}

func validateSubscription(state club.Subscription) error {
	switch state.SubscriptionStatus {
	case club.StatusTrial, club.StatusExpired:
		return nil
	case club.StatusActive, club.StatusCanceled:
		if state.SubscriptionExpiresAt == nil {
			return fmt.Errorf("status %s requires an expiry", state.SubscriptionStatus)
		}
		return nil
	default:
		return fmt.Errorf("status %q is not trial, active, canceled or expired", state.SubscriptionStatus)
	}
}
