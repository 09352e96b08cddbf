package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/secret"
)

const (
	maxAttemptsPerCode     = 5
	maxWrongCodesPerWindow = 10
	wrongCodeWindow        = 24 * time.Hour
)

var errInvalidCode = apperror.New(apperror.InvalidCode, "the code or link is wrong, used or expired")

// wrongCode records one failed guess for an address.
type wrongCode struct {
	Email     string
	CreatedAt time.Time
}

// VerifyCode signs in with a mailed code. caller is the zero Principal for an anonymous request.
func (s *Service) VerifyCode(ctx context.Context, caller Principal, email, code string) (Grant, error) {
	return s.verify(ctx, caller, email, func(tx *gorm.DB) (bool, error) {
		return s.checkCode(tx, email, code)
	})
}

// VerifyToken signs in with a mailed link's token. caller is the zero Principal for an anonymous request.
func (s *Service) VerifyToken(ctx context.Context, caller Principal, token string) (Grant, error) {
	var challenge emailChallenge
	err := s.db.WithContext(ctx).Take(&challenge, "token_hash = ?", secret.HashToken(token)).Error
	if database.IsNotFound(err) {
		return Grant{}, errInvalidCode
	}
	if err != nil {
		return Grant{}, fmt.Errorf("find challenge by token: %w", err)
	}
	return s.verify(ctx, caller, challenge.Email, func(tx *gorm.DB) (bool, error) {
		var matchCount int64
		err := s.selectLiveChallenges(tx, challenge.Email).Where("id = ?", challenge.ID).Count(&matchCount).Error
		return matchCount > 0, err
	})
}

// verify signs in as email if checkSecret accepts. A rejection still commits,
// because it has counted the attempt.
func (s *Service) verify(ctx context.Context, caller Principal, email string, checkSecret func(*gorm.DB) (bool, error)) (Grant, error) {
	var (
		isAccepted bool
		grant      Grant
		endedIDs   []uuid.UUID
	)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockAddress(tx, email); err != nil {
			return err
		}
		if isAccepted, err = checkSecret(tx); err != nil || !isAccepted {
			return err
		}
		if grant, endedIDs, err = s.signInAsOwner(tx, caller, email); err != nil {
			return err
		}
		return tx.Delete(&emailChallenge{}, "email = ?", email).Error
	})
	if err != nil {
		return Grant{}, fmt.Errorf("verify address: %w", err)
	}
	if !isAccepted {
		return Grant{}, errInvalidCode
	}
	s.notifier.NotifyAuthSessionsEnded(grant.User.ID, endedIDs)
	return grant, nil
}

func (s *Service) selectLiveChallenges(tx *gorm.DB, email string) *gorm.DB {
	return tx.Model(&emailChallenge{}).Where("email = ? AND expires_at > ?", email, s.now())
}

// checkCode reports whether code matches a live challenge, and counts a wrong one.
func (s *Service) checkCode(tx *gorm.DB, email, code string) (bool, error) {
	now := s.now()
	var recent []wrongCode
	if err := tx.Order("created_at").Find(&recent, "email = ? AND created_at > ?", email, now.Add(-wrongCodeWindow)).Error; err != nil {
		return false, err
	}
	if len(recent) >= maxWrongCodesPerWindow {
		limitError := apperror.New(apperror.RateLimited, "an address allows %d wrong codes a day; the mailed link still works", maxWrongCodesPerWindow)
		limitError.RetryAfter = recent[0].CreatedAt.Add(wrongCodeWindow).Sub(now)
		return false, limitError
	}

	var matchCount int64
	err := s.selectLiveChallenges(tx, email).
		Where("code_hash = ? AND attempt_count < ?", secret.HashCode(s.secret, email, code), maxAttemptsPerCode).
		Count(&matchCount).Error
	if err != nil || matchCount > 0 {
		return matchCount > 0, err
	}
	if err := s.selectLiveChallenges(tx, email).Update("attempt_count", gorm.Expr("attempt_count + 1")).Error; err != nil {
		return false, err
	}
	return false, tx.Create(&wrongCode{Email: email, CreatedAt: now}).Error
}

// signInAsOwner signs in the proven owner of email, creating the account if it
// is new. It also returns the ids of the sign-ins that it ended.
func (s *Service) signInAsOwner(tx *gorm.DB, caller Principal, email string) (Grant, []uuid.UUID, error) {
	var user User
	if err := tx.Clauses(database.RowLock).Where("email = ?", email).Attrs(s.newUser(email)).FirstOrCreate(&user).Error; err != nil {
		return Grant{}, nil, err
	}
	isCallerAccount := caller.UserID == user.ID
	// Whoever registered an unconfirmed address may not be its owner, and must lose access.
	isTakeover := !user.IsEmailConfirmed && !isCallerAccount && user.PasswordHash != ""
	if err := ConfirmEmail(tx, &user); err != nil {
		return Grant{}, nil, err
	}
	if isCallerAccount {
		grant, err := s.markSessionVerified(tx, user, caller.AuthSessionID)
		return grant, nil, err
	}

	var endedIDs []uuid.UUID
	if isTakeover {
		err := tx.Model(&user).Update("password_hash", "").Error
		if err != nil {
			return Grant{}, nil, err
		}
		if endedIDs, err = endOtherAuthSessions(tx, user.ID, uuid.Nil); err != nil {
			return Grant{}, nil, err
		}
	}
	grant, err := s.startAuthSession(tx, user, new(s.now()))
	grant.IsPasswordCleared = isTakeover
	return grant, endedIDs, err
}

func (s *Service) markSessionVerified(tx *gorm.DB, user User, authSessionID uuid.UUID) (Grant, error) {
	session, err := findAuthSession(tx, authSessionID)
	if err != nil {
		return Grant{}, err
	}
	if err := tx.Model(&session).Update("email_verified_at", s.now()).Error; err != nil {
		return Grant{}, err
	}
	return s.issueGrant(user, session)
}
