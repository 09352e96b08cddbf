// Package input normalizes text that people type.
package input

import (
	"net/mail"
	"strings"

	"chalkline.app/server/internal/apperror"
)

const maxEmailBytes = 254

// NormalizeEmail trims and lower-cases a bare address, or returns a validation error.
func NormalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", apperror.NewInvalidField("email", "must be an email address")
	}
	return email, nil
}

// NormalizeText trims the value of a required field that is stored in a text column.
func NormalizeText(field, rawText string) (string, error) {
	text := strings.TrimSpace(rawText)
	if text == "" {
		return "", apperror.NewInvalidField(field, "must not be blank")
	}
	if strings.ContainsRune(text, 0) {
		return "", apperror.NewInvalidField(field, "must not contain NUL")
	}
	return text, nil
}
