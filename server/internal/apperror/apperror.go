// Package apperror defines the errors that a user may see. Any other error is an internal failure.
package apperror

import "maps"

// Kind classifies an error. The HTTP layer maps each kind to one status code.
type Kind int

// The kinds of error.
const (
	KindMalformed Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// Error is a refusal with a stable code and a message in the user's words.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Details map[string]any
}

// Errors shared by every use case.
var (
	ErrNotFound        = New(KindNotFound, "not_found", "We couldn't find that. It may have been removed.")
	ErrForbidden       = New(KindForbidden, "forbidden", "You don't have access to this.")
	ErrInvalidInput    = New(KindInvalid, "invalid_input", "Check the details and try again.")
	ErrVersionConflict = New(KindConflict, "version_conflict", "Someone else just changed this. Check it and try again.")
)

// New returns an error without details.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns an ErrInvalidInput for the input at path, such as "variants.0.sku".
func NewFieldError(path, message string) *Error {
	return ErrInvalidInput.WithMessage(message).WithField(path)
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is compares codes, so that a copy with another message or details still matches its sentinel.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithMessage returns a copy with another message.
func (e *Error) WithMessage(message string) *Error {
	clone := *e
	clone.Message = message
	return &clone
}

// WithDetail returns a copy whose detail key is value.
func (e *Error) WithDetail(key string, value any) *Error {
	clone := *e
	clone.Details = map[string]any{}
	maps.Copy(clone.Details, e.Details)
	clone.Details[key] = value
	return &clone
}

// WithField returns a copy whose message is shown beside the input at path.
func (e *Error) WithField(path string) *Error {
	return e.WithDetail("fields", map[string]string{path: e.Message})
}
