package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/input"
)

const initialSport = "football"

var errUnauthorized = apperror.New(apperror.Unauthorized, "the access token is missing, invalid or expired")

// User is an account. PasswordHash is empty when it has no password.
type User struct {
	ID               uuid.UUID
	Email            string
	PasswordHash     string
	DisplayName      string
	DefaultSport     string
	IsEmailConfirmed bool
	CreatedAt        time.Time
}

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName  *string
	DefaultSport *string
}

func (s *Service) newUser(email string) User {
	return User{ID: uuid.New(), Email: email, DefaultSport: initialSport, CreatedAt: s.now().Truncate(time.Millisecond)}
}

// FindUser reads a signed-in user. A deleted account is unauthorized.
func FindUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	if database.IsNotFound(err) {
		return User{}, errUnauthorized
	}
	if err != nil {
		return User{}, fmt.Errorf("find user: %w", err)
	}
	return user, nil
}

// LockUser is FindUser with the row's lock. A transaction locks a user before any club.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return FindUser(tx.Clauses(database.RowLock), userID)
}

// ConfirmEmail records that the user has shown that they own their address.
func ConfirmEmail(tx *gorm.DB, user *User) error {
	return tx.Model(user).Update("is_email_confirmed", true).Error
}

// GetUser reads a signed-in user.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return FindUser(s.db.WithContext(ctx), userID)
}

// UpdateProfile changes the display name or the default sport.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (User, error) {
	changes := map[string]any{}
	if update.DisplayName != nil {
		displayName, err := input.NormalizeText("displayName", *update.DisplayName)
		if err != nil {
			return User{}, err
		}
		changes["display_name"] = displayName
	}
	if update.DefaultSport != nil {
		changes["default_sport"] = *update.DefaultSport
	}
	if err := s.db.WithContext(ctx).Model(&User{ID: userID}).Updates(changes).Error; err != nil {
		return User{}, fmt.Errorf("update profile: %w", err)
	}
	return s.GetUser(ctx, userID)
}

// DeleteAccount removes a user and their personal data. leaveClubs runs in the
// same transaction, and an error from it keeps the account.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, leaveClubs func(*gorm.DB, User) error) error {
	var endedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := leaveClubs(tx, user); err != nil {
			return err
		}
		if endedIDs, err = endOtherAuthSessions(tx, userID, uuid.Nil); err != nil {
			return err
		}
		if err := tx.Delete(&emailChallenge{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := tx.Delete(&wrongCode{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	s.notifier.NotifyAuthSessionsEnded(userID, endedIDs)
	return nil
}
