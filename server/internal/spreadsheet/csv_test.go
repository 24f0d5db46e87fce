package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"parwell.app/server/internal/spreadsheet"
)

// readRows returns the first sheet's text by row number.
func readRows(t *testing.T, content string) map[int][]string {
	t.Helper()
	sheets, err := spreadsheet.ReadSheets([]byte(content))
	require.NoError(t, err)
	rows := map[int][]string{}
	for _, row := range sheets[0].Rows {
		for _, cell := range row.Cells {
			rows[row.Number] = append(rows[row.Number], cell.Text)
		}
	}
	return rows
}

func TestReadSheetsAcceptsCSVDialects(t *testing.T) {
	unicodeText, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("SKU\tBin\tName\r\n0017\t\tGröße M, blau\r\n")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"commas":             "SKU,Bin,Name\n0017,,\"Größe M, blau\"\n",
		"semicolons and BOM": "\uFEFFSKU;Bin;Name\r\n0017;;Größe M, blau",
		"carriage returns":   "SKU;Bin;Name\r0017;;Größe M, blau\r",
		"Excel Unicode text": unicodeText,
		"padded cells":       "SKU , Bin , Name ,\n 0017 , , \"Größe\u00A0 M, blau \",\n,,,\n",
		"decomposed accents": "SKU;Bin;Name\n0017;;Gro\u0308ße M, blau\x00\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, map[int][]string{1: {"SKU", "Bin", "Name"}, 2: {"0017", "", "Größe M, blau"}}, readRows(t, content))
		})
	}
}

func TestReadSheetsNumbersRowsAsSpreadsheetDoes(t *testing.T) {
	rows := readRows(t, "\nSKU,Name\nA,\"Two\nlines\"\n\n,\nB,Bib\n")

	assert.Equal(t, map[int][]string{2: {"SKU", "Name"}, 3: {"A", "Two lines"}, 6: {"B", "Bib"}}, rows)
}

func TestReadSheetsKeepsInchMarks(t *testing.T) {
	rows := readRows(t, "SKU,Name,Qty\nA,Gauze 2\" x 2\",4\nB,Bib,5\n")

	assert.Equal(t, map[int][]string{1: {"SKU", "Name", "Qty"}, 2: {"A", `Gauze 2" x 2"`, "4"}, 3: {"B", "Bib", "5"}}, rows)
}

func TestReadSheetsExplainsUnreadableFile(t *testing.T) {
	for expected, content := range map[string]string{
		"Row 3, column B has a character":      "SKU,Name\nA,Bib\nB,Gr\xf6\xdfe M\n",
		"Row 2, column B has a quotation mark": "SKU,Name\nA,\"Bib\nB,Floss\n",
		"This file is empty":                   " \n,,\n",
		"old .xls format":                      "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1",
		"isn't a readable Excel workbook":      "PK\x03\x04truncated",
		"larger than 20 MB":                    strings.Repeat("a", spreadsheet.MaxFileBytes+1),
		"more than 100,000 rows":               strings.Repeat("a,b\n", 101_000),
		"Row 1 has more than 500 columns":      strings.Repeat("a,", 501),
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := spreadsheet.ReadSheets([]byte(content))

			var readError *spreadsheet.ReadError
			require.ErrorAs(t, err, &readError)
			assert.Contains(t, readError.Message, expected)
		})
	}
}
