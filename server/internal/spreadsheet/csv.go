package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const separatorSampleSize = 100

var lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readCSV(content []byte, collector *rowCollector) error {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return newReadError(`This file's text can't be read. Save it as "CSV UTF-8" or .xlsx and try again.`)
	}
	text := lineEndNormalizer.Replace(string(decoded))
	separator := detectSeparator(text)
	reader := newCSVReader(text, separator)

	var sheet Sheet
	rowNumber := 0
	for {
		startOffset := reader.InputOffset()
		values, err := reader.Read()
		if errors.Is(err, io.EOF) {
			collector.addSheet(sheet)
			return nil
		}
		// The reader skips blank lines, which a spreadsheet program numbers as rows.
		source := text[startOffset:reader.InputOffset()]
		rowNumber += 1 + len(source) - len(strings.TrimLeft(source, "\n"))

		if errors.Is(err, csv.ErrBareQuote) {
			// An inch mark, as in 2" gauze, is text. Only this record is read leniently, because a
			// lenient reader lets an unclosed quote consume the rest of the file.
			values, err = newLenientCSVReader(source, separator).Read()
		}
		if err != nil {
			return newCellError(rowNumber, min(len(values), maxColumnCount), `has a quotation mark (") that isn't closed at the end of the cell.`)
		}
		row, err := collector.newRow(rowNumber, values)
		if err != nil {
			return err
		}
		if len(row.Cells) > 0 {
			row.FieldCount = len(values)
			sheet.Rows = append(sheet.Rows, row)
		}
	}
}

// detectSeparator returns the separator that splits the most records. The comma loses ties,
// because it also occurs in names and decimal numbers.
func detectSeparator(text string) rune {
	bestSeparator, bestCount := ',', 0
	for _, separator := range []rune{'\t', ';', ','} {
		if count := countSplitRecords(text, separator); count > bestCount {
			bestSeparator, bestCount = separator, count
		}
	}
	return bestSeparator
}

func countSplitRecords(text string, separator rune) int {
	reader := newLenientCSVReader(text, separator)
	count := 0
	for range separatorSampleSize {
		values, err := reader.Read()
		if err != nil {
			break
		}
		if len(values) > 1 {
			count++
		}
	}
	return count
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// Trimming would also remove the tabs around empty fields.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

func newLenientCSVReader(text string, separator rune) *csv.Reader {
	reader := newCSVReader(text, separator)
	reader.LazyQuotes = true
	return reader
}
