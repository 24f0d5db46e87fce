package onetimecode_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/onetimecode"
)

func TestGenerateReturnsDistinctGroupedCodes(t *testing.T) {
	codes := lo.Times(100, func(int) string { return onetimecode.Generate(3) })

	assert.Len(t, lo.Uniq(codes), len(codes))
	for _, code := range codes {
		assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$`, code)
	}
}

func TestDigestIgnoresHowCodeIsTyped(t *testing.T) {
	keyring, err := encryption.NewKeyring("secret")
	require.NoError(t, err)
	expected := onetimecode.ComputeDigest(keyring, "sam@example.test", "7KQ0-M91D")

	for _, typed := range []string{"7kq0m91d", " 7KQ0 M91D\n", "7KQ0\u2013M91D", "7KQO-M9lD", "7kqo-m9Id"} {
		assert.Equal(t, expected, onetimecode.ComputeDigest(keyring, "sam@example.test", typed), typed)
	}
}
