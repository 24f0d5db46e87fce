package pdf_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/pdf"
	"parwell.app/server/internal/pdf/pdftest"
)

var tableColumns = []pdf.Column{{Header: "Item", Share: 0.5}, {Header: "Amount", Share: 0.5, IsRightAligned: true}}

func renderTable(t *testing.T, texts ...string) [][]string {
	t.Helper()
	document := pdf.NewDocument(pdf.Options{Title: "Test", PaperSize: "A4"})
	document.WriteTable(tableColumns, lo.Map(texts, func(text string, _ int) []pdf.Cell { return []pdf.Cell{{{Style: pdf.StyleBody, Text: text}}} }))
	content, err := document.Render("Footer")
	require.NoError(t, err)
	return pdftest.ExtractPages(t, content)
}

// getBody returns the lines of a page between the table's header and the footer.
func getBody(page []string) []string {
	return page[len(tableColumns) : len(page)-1]
}

func TestTableContinuesOverNumberedPagesUnderItsHeader(t *testing.T) {
	texts := lo.Times(60, strconv.Itoa)

	pages := renderTable(t, texts...)

	require.Len(t, pages, 3)
	var printed []string
	for index, page := range pages {
		assert.Equal(t, []string{"Item", "Amount"}, page[:2])
		assert.Equal(t, fmt.Sprintf("Footer · Page %d of 3", index+1), lo.LastOrEmpty(page))
		printed = append(printed, getBody(page)...)
	}
	assert.Equal(t, texts, printed)
}

func TestLongTextWrapsWithoutLosingCharacters(t *testing.T) {
	for separator, text := range map[string]string{" ": strings.Repeat("Größe ", 40) + "M", "": strings.Repeat("W", 200)} {
		lines := getBody(renderTable(t, text)[0])

		assert.Greater(t, len(lines), 1)
		assert.Equal(t, text, strings.Join(lines, separator))
	}
}

func TestTextIsPrintedLiterally(t *testing.T) {
	for text, expected := range map[string]string{
		`Gauze (2\3) ) Tj`: `Gauze (2\3) ) Tj`,
		"Cre\u0300me":      "Crème",
		"Перчатки Γάντια Găng ọ": "Перчатки Γάντια Găng ọ",
		"tab\tand\nbreak":        "tab and break",
		"Zero\u200Bwidth":        "Zerowidth",
		"Tooth 🦷":                "Tooth ?",
		"手袋 M":                   "?? M",
	} {
		assert.Equal(t, []string{expected}, getBody(renderTable(t, text)[0]))
	}
}
