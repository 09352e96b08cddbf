// Package apperror defines the errors that clients see. Package httpapi maps
// their codes to HTTP statuses; any other error is an internal one.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Error is an expected failure. Its text never quotes a secret or a field's value.
type Error struct {
	Code       Code
	Message    string
	Fields     map[string]string
	Clubs      []ClubReference
	RetryAfter time.Duration
}

// ClubReference names a club that an error concerns.
type ClubReference struct {
	ID   uuid.UUID
	Name string
}

// New returns an error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewForField returns an error that names one field of the request.
func NewForField(code Code, field, reason string) *Error {
	return &Error{Code: code, Message: field + " " + reason, Fields: map[string]string{field: reason}}
}

// NewInvalidField returns a ValidationFailed error that names one field.
func NewInvalidField(field, reason string) *Error {
	return NewForField(ValidationFailed, field, reason)
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
