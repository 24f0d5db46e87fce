package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/encryption"
)

var plaintext = []byte("invitation code")

func newKeyring(t *testing.T, secret string) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(secret)
	require.NoError(t, err)
	return keyring
}

func TestDecryptReversesEncryptWithSameSecret(t *testing.T) {
	decrypted, err := newKeyring(t, "first").Decrypt(newKeyring(t, "first").Encrypt(plaintext))

	require.NoError(t, err)
	assert.Equal(t, plaintext, decrypted)
}

func TestEncryptUsesNewNonceForEachCall(t *testing.T) {
	keyring := newKeyring(t, "first")

	first, second := keyring.Encrypt(plaintext), keyring.Encrypt(plaintext)

	assert.NotEqual(t, first, second)
}

func TestDecryptRejectsInvalidCiphertext(t *testing.T) {
	keyring := newKeyring(t, "first")
	altered := keyring.Encrypt(plaintext)
	altered[len(altered)/2] ^= 1
	for name, ciphertext := range map[string][]byte{"altered": altered, "empty": nil, "other secret": newKeyring(t, "second").Encrypt(plaintext)} {
		_, err := keyring.Decrypt(ciphertext)

		require.Error(t, err, name)
	}
}

func TestComputeDigestDependsOnValueAndSecret(t *testing.T) {
	digest := newKeyring(t, "first").ComputeDigest(plaintext)

	assert.Equal(t, digest, newKeyring(t, "first").ComputeDigest(plaintext))
	assert.NotEqual(t, digest, newKeyring(t, "first").ComputeDigest([]byte("other value")))
	assert.NotEqual(t, digest, newKeyring(t, "second").ComputeDigest(plaintext))
}
