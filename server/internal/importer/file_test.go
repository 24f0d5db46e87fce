package importer

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/spreadsheet"
)

func readSheet(t *testing.T, name, content string) spreadsheet.Sheet {
	t.Helper()
	sheets, err := spreadsheet.ReadSheets([]byte(content))
	require.NoError(t, err)
	sheets[0].Name = name
	return sheets[0]
}

func parseCSV(t *testing.T, content string, options Options) *parsedFile {
	t.Helper()
	return parseFile([]spreadsheet.Sheet{readSheet(t, "", content)}, options, []string{"Eastside"})
}

func getMappedHeaders(file *parsedFile) map[Field]string {
	headers := map[Field]string{}
	for field, columnIndex := range file.mapping {
		headers[field] = file.table.getColumnName(columnIndex)
	}
	return headers
}

func getQuantities(file *parsedFile) map[string]int {
	quantities := map[string]int{}
	for _, parsed := range file.items {
		if parsed.quantity != nil {
			quantities[parsed.sku] = *parsed.quantity
		}
	}
	return quantities
}

func formatErrors(file *parsedFile) []string {
	var messages []string
	for _, rowError := range file.errors {
		messages = append(messages, fmt.Sprintf("%d %s: %s", rowError.RowNumber, rowError.Column, rowError.Message))
	}
	return messages
}

func TestParseFileFindsTableAmongOtherRows(t *testing.T) {
	for name, content := range map[string]string{
		"title rows":      "Stock list, March\nName,Dana\n\nSKU,Name,Qty\nA,Bib,4\nB,Total,5\n",
		"group header":    "Item,,Stock\nSKU,Name,Qty\nA,Bib,4\nB,Total,5\n",
		"empty rows":      "SKU,Name,Qty\n\nA,Bib,4\n , ,\nB,Total,5\n,,\n",
		"totals rows":     "SKU,Name,Qty\nA,Bib,4\n,Subtotal,4\nB,Total,5\nGrand total:,,9\n",
		"repeated header": "SKU,Name,Qty\nA,Bib,4\nSKU,Name,Qty\nB,Total,5\n",
		"trailing commas": "SKU,Name,Qty\nA,Bib,4,\nB,Total,5,\n",
	} {
		t.Run(name, func(t *testing.T) {
			file := parseCSV(t, content, Options{})

			assert.Equal(t, map[string]int{"A": 4, "B": 5}, getQuantities(file))
			assert.Empty(t, file.errors)
		})
	}
}

func TestParseFileKeepsFirstRowOfFileWithoutHeader(t *testing.T) {
	file := parseCSV(t, "A,4\nB,5\n", Options{Columns: []ColumnCorrection{{0, FieldSKU}, {1, FieldQuantity}}})

	assert.Equal(t, map[string]int{"A": 4, "B": 5}, getQuantities(file))
}

func TestParseFileReportsRowErrors(t *testing.T) {
	for row, expected := range map[string]string{
		",Bib,1,4":                         "3 SKU: The SKU is missing.",
		"1.23457E+11,Bib,1,4":              "3 SKU: “1.23457E+11” is a long code that the spreadsheet shortened",
		"B,Bib,1,2.5":                      "3 Qty: “2.5” isn't a whole number.",
		"B,Bib,1,-3":                       "3 Qty: “-3” is below zero.",
		"B,Bib,1,1000000001":               "3 Qty: “1000000001” is too large.",
		"B,Bib,n/a,4":                      "3 Cost: “n/a” isn't a number.",
		"B,#REF!,1,4":                      "3 Name: “#REF!” is a formula error.",
		"B,Bib,1,50,4":                     "3 Column E: This row has more cells than the header.",
		"B,Bib,1,50,":                      "3 Qty: This row has more cells than the header.",
		fmt.Sprintf("B,%0201d,1,4", 0):     "…” is longer than 200 characters.",
		"Item code,Qty,Name\nB,4,Bib\n,,,": "4 SKU: A table with other columns starts at row 3.",
	} {
		t.Run(expected, func(t *testing.T) {
			file := parseCSV(t, "SKU,Name,Cost,Qty\nA,Floss,1,7\n"+row, Options{})

			require.Len(t, file.errors, 1)
			assert.Contains(t, formatErrors(file)[0], expected)
			assert.Equal(t, map[string]int{"A": 7}, getQuantities(file))
		})
	}
}

func TestParseFileRejectsEveryRowOfDuplicateSKU(t *testing.T) {
	file := parseCSV(t, "SKU,Qty\nglv-m,4\nGLV-M,5\n", Options{})

	assert.Empty(t, file.items)
	assert.ElementsMatch(t, []string{
		"2 SKU: “glv-m” is also on row 3. Fix or remove that row first.",
		"3 SKU: “GLV-M” is also on row 2. Keep one row for each SKU.",
	}, formatErrors(file))
}

func TestParseFileDistinguishesSKUsByLeadingZeros(t *testing.T) {
	assert.Equal(t, map[string]int{"0017": 4, "17": 5}, getQuantities(parseCSV(t, "SKU,Qty\n0017,4\n17,5\n", Options{})))
}

func TestParseFileSumsLotsAndBinsOfOneSKU(t *testing.T) {
	file := parseCSV(t, "SKU,Lot #,Bin,Qty\nA,L1,Top,4\nA,L2,Top,5\nA,L2,Fridge,6\n", Options{})

	assert.Equal(t, map[string]int{"A": 15}, getQuantities(file))
}

func TestParseFileRejectsSKUWithOneInvalidLot(t *testing.T) {
	for name, secondRow := range map[string]string{
		"repeated lot": "A,L1,1,5", "invalid quantity": "A,L2,1,many", "conflicting cost": "A,L2,2,5", "total too large": "A,L2,1,999999999",
	} {
		t.Run(name, func(t *testing.T) {
			file := parseCSV(t, "SKU,Lot,Cost,Qty\nA,L1,1,4\n"+secondRow, Options{})

			assert.Empty(t, file.items)
			assert.Len(t, file.errors, 2)
		})
	}
}

func TestParseFileRejectsRowsOfOtherLocation(t *testing.T) {
	file := parseCSV(t, "SKU,Location,Qty\nA,Main Street,4\nA,EASTSIDE,50\n", Options{})

	assert.Equal(t, map[string]int{"A": 4}, getQuantities(file))
	assert.Equal(t, []string{"3 Location: This row is for EASTSIDE. Import it with that location chosen."}, formatErrors(file))
}

func TestParseFileRemovesFloatingPointNoise(t *testing.T) {
	file := parseCSV(t, "SKU,Cost,Qty\nA,6.8000000000000005E-2,11.999999999999998\n", Options{})

	assert.Equal(t, "0.068", file.items[0].unitCost.String())
	assert.Equal(t, 12, *file.items[0].quantity)
}
