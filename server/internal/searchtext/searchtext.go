// Package searchtext derives the stored text by which lists are searched and sorted.
package searchtext

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
)

var (
	digitRunPattern = regexp.MustCompile(`[0-9]+`)
	likeEscaper     = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// Fold removes case and accents, so that "Größe" and "GROSSE" are equal.
func Fold(text string) string {
	folder := transform.Chain(cases.Fold(), norm.NFD, runes.Remove(runes.In(unicode.Mn)), norm.NFC)
	// These transformers fail only on a short buffer, which transform.String grows.
	folded, _, _ := transform.String(folder, text)
	return folded
}

// BuildSortKey returns text whose byte order ignores case and accents and puts "Size 9" before "Size 10".
func BuildSortKey(text string) string {
	return digitRunPattern.ReplaceAllStringFunc(Fold(text), func(digits string) string {
		// The length prefix makes a number with more significant digits sort later.
		significantDigits := strings.TrimLeft(digits, "0")
		return fmt.Sprintf("%03d%s", len(significantDigits), significantDigits)
	})
}

// MatchWords is a scope that keeps rows whose folded column contains every word of search.
func MatchWords(column, search string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		for word := range strings.FieldsFuncSeq(Fold(search), isWordSeparator) {
			// The subquery hides the pattern from the planner, which then reuses one plan for every search.
			query = query.Where(column+" LIKE (SELECT ?::text)", "%"+likeEscaper.Replace(word)+"%")
		}
		return query
	}
}

// A comma separates words because items are shown as "Product, Variant".
func isWordSeparator(character rune) bool {
	return unicode.IsSpace(character) || character == ','
}
