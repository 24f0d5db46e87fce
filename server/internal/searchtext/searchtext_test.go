package searchtext_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"parwell.app/server/internal/searchtext"
	"parwell.app/server/internal/testfixture/propertytest"
)

func TestFoldRemovesCaseAndAccents(t *testing.T) {
	for text, expected := range map[string]string{"Größe": "grosse", "CRÈME": "creme", "Cre\u0300me": "creme", "İğne": "igne", "手袋": "手袋"} {
		assert.Equal(t, expected, searchtext.Fold(text))
	}
}

func TestBuildSortKeyOrdersNaturally(t *testing.T) {
	names := []string{"10 ml syringe", "Bur", "bur 008", "Bur 9", "Bur 9 long", "Bur 10", "Éponge", "floss"}

	assert.IsIncreasing(t, lo.Map(names, func(name string, _ int) string { return searchtext.BuildSortKey(name) }))
}

func TestBuildSortKeyOrdersDigitRunsByValue(t *testing.T) {
	propertytest.Check(t, 500, func(t *rapid.T) {
		prefix := rapid.StringMatching(`[A-Za-zÄé -]{0,8}`).Draw(t, "prefix")
		digitRun := rapid.StringMatching(`[0-9]{1,4}|[0-9]{95,105}`)
		first, second := digitRun.Draw(t, "first"), digitRun.Draw(t, "second")

		order := strings.Compare(searchtext.BuildSortKey(prefix+first), searchtext.BuildSortKey(prefix+second))

		assert.Equal(t, decimal.RequireFromString(first).Cmp(decimal.RequireFromString(second)), order)
	})
}

func TestBuildSortKeyIgnoresUnicodeNormalizationForm(t *testing.T) {
	propertytest.Check(t, 500, func(t *rapid.T) {
		name := rapid.StringOf(rapid.RuneFrom(nil, unicode.Latin, unicode.Cyrillic, unicode.Hangul, unicode.Digit)).Draw(t, "name")

		assert.Equal(t, searchtext.BuildSortKey(norm.NFC.String(name)), searchtext.BuildSortKey(norm.NFD.String(name)))
	})
}
