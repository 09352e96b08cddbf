package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/database"
)

var errInvalidRefreshToken = apperror.New(apperror.InvalidRefreshToken, "the refresh token is invalid, expired or superseded")

// authSession is a signed-in device. Deleting it invalidates both of its tokens.
type authSession struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	RefreshGeneration int64
	RefreshedAt       time.Time
	// EmailVerifiedAt is when this device last presented a mailed code or link.
	EmailVerifiedAt *time.Time
}

func (s *Service) startAuthSession(tx *gorm.DB, user User, emailVerifiedAt *time.Time) (Grant, error) {
	session := authSession{ID: uuid.New(), UserID: user.ID, RefreshedAt: s.now(), EmailVerifiedAt: emailVerifiedAt}
	if err := tx.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("create auth session: %w", err)
	}
	return s.issueGrant(user, session)
}

func findAuthSession(db *gorm.DB, authSessionID uuid.UUID) (authSession, error) {
	var session authSession
	err := db.Take(&session, "id = ?", authSessionID).Error
	if database.IsNotFound(err) {
		return authSession{}, errUnauthorized
	}
	if err != nil {
		return authSession{}, fmt.Errorf("find auth session: %w", err)
	}
	return session, nil
}

// CheckAuthSession returns an Unauthorized error once the principal's sign-in has ended.
func (s *Service) CheckAuthSession(ctx context.Context, principal Principal) error {
	var exists bool
	err := s.db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM auth_sessions WHERE id = ?)", principal.AuthSessionID).
		Row().Scan(&exists)
	if err != nil {
		return fmt.Errorf("check auth session: %w", err)
	}
	if !exists {
		return errUnauthorized
	}
	return nil
}

// RotateRefreshToken exchanges a refresh token for its successor. The previous
// token yields the same successor again. An older one may have been stolen, so
// it ends the sign-in.
func (s *Service) RotateRefreshToken(ctx context.Context, refreshToken string) (Grant, error) {
	claims, isValid := s.parseToken(refreshToken, refreshTokenType)
	if !isValid {
		return Grant{}, errInvalidRefreshToken
	}
	db := s.db.WithContext(ctx)
	err := db.Model(&authSession{}).
		Where("id = ? AND refresh_generation <= ?", claims.AuthSessionID, claims.Generation).
		Updates(map[string]any{"refresh_generation": claims.Generation + 1, "refreshed_at": s.now()}).Error
	if err != nil {
		return Grant{}, fmt.Errorf("rotate refresh token: %w", err)
	}
	session, err := findAuthSession(db, claims.AuthSessionID)
	if apperror.HasCode(err, apperror.Unauthorized) {
		return Grant{}, errInvalidRefreshToken
	}
	if err != nil {
		return Grant{}, err
	}
	if session.RefreshGeneration != claims.Generation+1 {
		if err := s.LogOut(ctx, Principal{UserID: session.UserID, AuthSessionID: session.ID}); err != nil {
			return Grant{}, err
		}
		return Grant{}, errInvalidRefreshToken
	}
	user, err := FindUser(db, session.UserID)
	if err != nil {
		return Grant{}, err
	}
	return s.issueGrant(user, session)
}

// LogOut ends the principal's sign-in.
func (s *Service) LogOut(ctx context.Context, principal Principal) error {
	if err := s.db.WithContext(ctx).Delete(&authSession{}, "id = ?", principal.AuthSessionID).Error; err != nil {
		return fmt.Errorf("end auth session: %w", err)
	}
	s.notifier.NotifyAuthSessionsEnded(principal.UserID, []uuid.UUID{principal.AuthSessionID})
	return nil
}

// endOtherAuthSessions ends each of the user's sign-ins except keptID, and returns their ids.
func endOtherAuthSessions(tx *gorm.DB, userID, keptID uuid.UUID) ([]uuid.UUID, error) {
	var endedIDs []uuid.UUID
	err := tx.Raw("DELETE FROM auth_sessions WHERE user_id = ? AND id <> ? RETURNING id", userID, keptID).Scan(&endedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("end other auth sessions: %w", err)
	}
	return endedIDs, nil
}
