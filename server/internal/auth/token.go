package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
)

type tokenType string

const (
	accessTokenType  tokenType = "access"
	refreshTokenType tokenType = "refresh"
)

// Principal identifies the user and the sign-in behind an access token.
type Principal struct {
	UserID        uuid.UUID
	AuthSessionID uuid.UUID
}

// Grant is the result of a sign-in or a refresh.
type Grant struct {
	AccessToken       string
	RefreshToken      string
	User              User
	IsPasswordCleared bool
}

type tokenClaims struct {
	jwt.RegisteredClaims
	Type          tokenType `json:"typ"`
	UserID        uuid.UUID `json:"uid"`
	AuthSessionID uuid.UUID `json:"sid"`
	Generation    int64     `json:"gen"`
}

// issueGrant signs both tokens. The refresh token depends only on the stored
// session, so a repeated refresh returns the same one.
func (s *Service) issueGrant(user User, session authSession) (Grant, error) {
	accessToken, err := s.signToken(accessTokenType, session, s.now().Add(accessTokenLifetime))
	if err != nil {
		return Grant{}, err
	}
	refreshToken, err := s.signToken(refreshTokenType, session, session.RefreshedAt.Add(refreshTokenLifetime))
	if err != nil {
		return Grant{}, err
	}
	return Grant{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, nil
}

func (s *Service) signToken(kind tokenType, session authSession, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)},
		Type:             kind,
		UserID:           session.UserID,
		AuthSessionID:    session.ID,
		Generation:       session.RefreshGeneration,
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", kind, err)
	}
	return token, nil
}

func (s *Service) parseToken(token string, expectedType tokenType) (claims tokenClaims, isValid bool) {
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	return claims, err == nil && claims.Type == expectedType
}

// ParseAccessToken checks a token's signature, type and expiry. It does not
// check that the sign-in still exists; CheckAuthSession does.
func (s *Service) ParseAccessToken(accessToken string) (Principal, error) {
	claims, isValid := s.parseToken(accessToken, accessTokenType)
	if !isValid {
		return Principal{}, errUnauthorized
	}
	return Principal{UserID: claims.UserID, AuthSessionID: claims.AuthSessionID}, nil
}
