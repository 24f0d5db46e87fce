package apperror_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/apperror"
)

func TestWithDetailReplacesAnEarlierValue(t *testing.T) {
	refusal := apperror.ErrInvalidInput.WithDetail("available", 1).WithDetail("available", 2)

	assert.Equal(t, map[string]any{"available": 2}, refusal.Details)
}

func TestWithDetailLeavesTheOriginalUnchanged(t *testing.T) {
	original := apperror.ErrInvalidInput.WithDetail("available", 1)

	_ = original.WithDetail("available", 2)

	assert.Equal(t, map[string]any{"available": 1}, original.Details)
}
