// Package encryption protects the secrets that the server stores in the database.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

const keyLength = 32

// Keyring encrypts and digests values under keys derived from one secret.
type Keyring struct {
	aead      cipher.AEAD
	digestKey []byte
}

// NewKeyring derives an AES-256-GCM key and an HMAC-SHA-256 key from secret.
func NewKeyring(secret string) (*Keyring, error) {
	keys, err := hkdf.Key(sha256.New, []byte(secret), nil, "parwell keyring", 2*keyLength)
	if err != nil {
		return nil, fmt.Errorf("derive keys: %w", err)
	}
	block, err := aes.NewCipher(keys[:keyLength])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM mode: %w", err)
	}
	return &Keyring{aead: aead, digestKey: keys[keyLength:]}, nil
}

// Encrypt returns the nonce and ciphertext of plaintext.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	return k.aead.Seal(nil, nil, plaintext, nil)
}

// Decrypt reverses Encrypt. It fails when the ciphertext was altered or the secret differs.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return nil, fmt.Errorf("decrypt %d bytes: %w", len(ciphertext), err)
	}
	return plaintext, nil
}

// ComputeDigest returns a keyed hash, so that a copy of the database does not allow guessing the value.
func (k *Keyring) ComputeDigest(value []byte) []byte {
	mac := hmac.New(sha256.New, k.digestKey)
	mac.Write(value)
	return mac.Sum(nil)
}
