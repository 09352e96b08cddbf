package auth

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/database"
)

const (
	minPasswordLength = 8
	// bcrypt ignores everything after 72 bytes when it compares.
	maxPasswordBytes = 72
	// passwordResetWindow is how long a mailed code substitutes for the current password.
	passwordResetWindow = 15 * time.Minute
)

var (
	errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "the email or the password is wrong")
	errWrongPassword      = apperror.NewForField(apperror.WrongPassword, "currentPassword", "is missing or wrong")
)

// SignUp creates an account for a normalized email and queues its confirmation code.
func (s *Service) SignUp(ctx context.Context, email, password string) (Grant, error) {
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return Grant{}, err
	}
	user := s.newUser(email)
	user.PasswordHash = passwordHash

	var grant Grant
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.createChallenge(tx, email, purposeConfirmation); err != nil {
			return err
		}
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		grant, err = s.startAuthSession(tx, user, nil)
		return err
	})
	if database.IsUniqueViolation(err, "users_email_key") {
		return Grant{}, apperror.NewForField(apperror.EmailTaken, "email", "already has an account")
	}
	if err != nil {
		return Grant{}, fmt.Errorf("sign up: %w", err)
	}
	return grant, nil
}

// LogIn starts a sign-in for a normalized email and its password.
func (s *Service) LogIn(ctx context.Context, email, password string) (Grant, error) {
	if err := validatePassword("password", password); err != nil {
		return Grant{}, err
	}
	db := s.db.WithContext(ctx)
	var user User
	if err := db.Limit(1).Find(&user, "email = ?", email).Error; err != nil {
		return Grant{}, fmt.Errorf("find user by email: %w", err)
	}
	if !s.isPasswordCorrect(user, password) {
		return Grant{}, errInvalidCredentials
	}

	var grant Grant
	err := db.Transaction(func(tx *gorm.DB) error {
		// The password may have been changed or cleared during the comparison.
		currentUser, err := LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if currentUser.PasswordHash != user.PasswordHash {
			return errInvalidCredentials
		}
		grant, err = s.startAuthSession(tx, currentUser, nil)
		return err
	})
	if err != nil {
		return Grant{}, fmt.Errorf("log in: %w", err)
	}
	return grant, nil
}

// ChangePassword sets a password and ends the user's other sign-ins.
// currentPassword is empty when the client sent none.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, currentPassword, newPassword string) error {
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	var endedIDs []uuid.UUID
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, principal.UserID)
		if err != nil {
			return err
		}
		session, err := findAuthSession(tx, principal.AuthSessionID)
		if err != nil {
			return err
		}
		if !s.canChangePassword(user, session, currentPassword) {
			return errWrongPassword
		}
		if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		endedIDs, err = endOtherAuthSessions(tx, user.ID, session.ID)
		return err
	})
	if err != nil {
		return fmt.Errorf("change password: %w", err)
	}
	s.notifier.NotifyAuthSessionsEnded(principal.UserID, endedIDs)
	return nil
}

func (s *Service) canChangePassword(user User, session authSession, currentPassword string) bool {
	if user.PasswordHash == "" {
		return true
	}
	if currentPassword != "" {
		return s.isPasswordCorrect(user, currentPassword)
	}
	return session.EmailVerifiedAt != nil && s.now().Sub(*session.EmailVerifiedAt) < passwordResetWindow
}

func (s *Service) isPasswordCorrect(user User, password string) bool {
	if user.PasswordHash == "" {
		_ = bcrypt.CompareHashAndPassword(s.dummyHash, []byte(password))
		return false
	}
	return len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil
}

func (s *Service) hashPassword(field, password string) (string, error) {
	if err := validatePassword(field, password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func validatePassword(field, password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		reason := fmt.Sprintf("must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
		return apperror.NewInvalidField(field, reason)
	}
	return nil
}
