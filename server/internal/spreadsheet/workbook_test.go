package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"parwell.app/server/internal/spreadsheet"
)

// newWorkbook returns a workbook with values in row 3, displayed with numberFormat.
func newWorkbook(t *testing.T, numberFormat string, values ...any) *excelize.File {
	t.Helper()
	file := excelize.NewFile()
	style, err := file.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, file.SetSheetRow("Sheet1", "A3", &values))
	require.NoError(t, file.SetCellStyle("Sheet1", "A3", "C3", style))
	return file
}

func readWorkbook(t *testing.T, file *excelize.File) []spreadsheet.Sheet {
	t.Helper()
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	sheets, err := spreadsheet.ReadSheets(content.Bytes())
	require.NoError(t, err)
	return sheets
}

func TestWorkbookYieldsStoredValuesInsteadOfRoundedOnes(t *testing.T) {
	sheets := readWorkbook(t, newWorkbook(t, "$0.00", "0017", 0.068))

	assert.Equal(t, []spreadsheet.Row{{Number: 3, Cells: []spreadsheet.Cell{{Text: "0017"}, {Text: "0.068"}}}}, sheets[0].Rows)
}

func TestWorkbookKeepsZerosOfPaddedNumberFormat(t *testing.T) {
	sheets := readWorkbook(t, newWorkbook(t, "00000", 17))

	assert.Equal(t, "00017", sheets[0].Rows[0].GetCell(0).Text)
}

func TestWorkbookNumberIsAmbiguousOnlyWhenStoredAsText(t *testing.T) {
	row := readWorkbook(t, newWorkbook(t, "0.00", 1.234, "1.234"))[0].Rows[0]

	assert.False(t, spreadsheet.IsAmbiguousNumber(row.GetCell(0)))
	assert.True(t, spreadsheet.IsAmbiguousNumber(row.GetCell(1)))
}

func TestWorkbookOmitsHiddenSheets(t *testing.T) {
	file := newWorkbook(t, "0.00", "visible")
	_, err := file.NewSheet("Lookup")
	require.NoError(t, err)
	require.NoError(t, file.SetCellValue("Lookup", "A1", "hidden"))
	require.NoError(t, file.SetSheetVisible("Lookup", false))

	assert.Len(t, readWorkbook(t, file), 1)
}

func TestWorkbookAboveUnpackedLimitIsRefused(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 101 << 20})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = spreadsheet.ReadSheets(content.Bytes())

	assert.ErrorContains(t, err, "too much data")
}
