package spreadsheet

import (
	"archive/zip"
	"bytes"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

var (
	errDamagedWorkbook = newReadError("This file isn't a readable Excel workbook. Save it as .xlsx or CSV and try again.")

	zeroPaddedFormatPattern = regexp.MustCompile(`^00+$`)
	zeroPaddedValuePattern  = regexp.MustCompile(`^0\d+$`)
)

func readWorkbook(content []byte, collector *rowCollector) error {
	if err := checkUnpackedSize(content); err != nil {
		return err
	}
	// Equal limits keep the unpacked parts in memory instead of in temporary files.
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:    maxUnpackedBytes,
		UnzipXMLSizeLimit: maxUnpackedBytes,
	})
	if err != nil {
		return errDamagedWorkbook
	}
	defer func() { _ = file.Close() }()

	sheetNames := file.GetSheetList()
	if len(sheetNames) == 0 {
		return errDamagedWorkbook
	}
	for _, name := range sheetNames {
		if isVisible, err := file.GetSheetVisible(name); err == nil && !isVisible {
			continue
		}
		sheet, err := readWorksheet(file, name, collector)
		if err != nil {
			return err
		}
		collector.addSheet(sheet)
	}
	return nil
}

// checkUnpackedSize reads only the archive's directory. archive/zip rejects a part that is longer
// than the directory declares.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return errTooMuchData
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

// readWorksheet reads stored values, not displayed ones: a cost of 0.068 may be displayed as 0.07.
func readWorksheet(file *excelize.File, name string, collector *rowCollector) (Sheet, error) {
	sheet := Sheet{Name: name, IsWorkbook: true}
	rows, err := file.Rows(name)
	if err != nil {
		return Sheet{}, errDamagedWorkbook
	}
	defer func() { _ = rows.Close() }()

	for rowNumber := 1; rows.Next(); rowNumber++ {
		values, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return Sheet{}, newCellError(rowNumber, min(len(values), maxColumnCount), "is damaged. Save the workbook again and retry.")
		}
		row, err := collector.newRow(rowNumber, values)
		if err != nil {
			return Sheet{}, err
		}
		if len(row.Cells) > 0 {
			sheet.Rows = append(sheet.Rows, row)
		}
	}
	if rows.Error() != nil || applyCellFormats(file, sheet) != nil {
		return Sheet{}, errDamagedWorkbook
	}
	return sheet, nil
}

// applyCellFormats resolves the two cases in which a stored value is not enough: 1.234 may be a
// number or text, and 17 may be displayed as 0017. Looking up a cell loads its whole worksheet, so
// other cells are not looked up.
func applyCellFormats(file *excelize.File, sheet Sheet) error {
	hasZeroPadding := hasZeroPaddedFormat(file)
	for _, row := range sheet.Rows {
		for columnIndex := range row.Cells {
			cell := &row.Cells[columnIndex]
			var err error
			switch {
			case IsAmbiguousNumber(*cell):
				cell.HasDecimalPoint, err = isNumericCell(file, sheet.Name, formatCellName(row.Number, columnIndex))
			case hasZeroPadding && cell.Text != "" && strings.Trim(cell.Text, "0123456789") == "":
				var displayed string
				displayed, err = file.GetCellValue(sheet.Name, formatCellName(row.Number, columnIndex))
				if zeroPaddedValuePattern.MatchString(displayed) {
					cell.Text = displayed
				}
			}
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func isNumericCell(file *excelize.File, sheetName, cellName string) (bool, error) {
	cellType, err := file.GetCellType(sheetName, cellName)
	return cellType == excelize.CellTypeNumber || cellType == excelize.CellTypeUnset, err
}

func hasZeroPaddedFormat(file *excelize.File) bool {
	if file.Styles == nil || file.Styles.NumFmts == nil {
		return false
	}
	for _, format := range file.Styles.NumFmts.NumFmt {
		if zeroPaddedFormatPattern.MatchString(format.FormatCode) {
			return true
		}
	}
	return false
}

func formatCellName(rowNumber, columnIndex int) string {
	return FormatColumnLetter(columnIndex) + strconv.Itoa(rowNumber)
}
