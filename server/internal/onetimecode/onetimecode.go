// Package onetimecode generates the random codes that people read out and type.
package onetimecode

import (
	"crypto/rand"
	"strings"
	"unicode"

	"parwell.app/server/internal/encryption"
)

const (
	// alphabet is Crockford's base 32, which leaves out I, L, O and U.
	alphabet    = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	groupLength = 4
)

var homoglyphReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// Generate returns groupCount groups of 20 random bits each, such as "7KQ4-M9XD".
func Generate(groupCount int) string {
	groups := make([]string, groupCount)
	for groupIndex := range groups {
		group := make([]byte, groupLength)
		_, _ = rand.Read(group) // It never returns an error.
		for index, randomByte := range group {
			group[index] = alphabet[int(randomByte)%len(alphabet)]
		}
		groups[groupIndex] = string(group)
	}
	return strings.Join(groups, "-")
}

// ComputeDigest returns the stored form of a code that was sent to email.
// It ignores case and separators, and reads O as 0 and I or L as 1.
func ComputeDigest(keyring *encryption.Keyring, email, code string) []byte {
	normalizedCode := homoglyphReplacer.Replace(strings.Map(normalizeCharacter, code))
	return keyring.ComputeDigest([]byte(email + " " + normalizedCode))
}

func normalizeCharacter(character rune) rune {
	if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
		return -1
	}
	return unicode.ToUpper(character)
}
