// Package pdf lays out business documents: blocks of wrapped text and tables that continue over pages.
package pdf

import (
	"bytes"
	_ "embed"
	"fmt"
	"strings"
	"time"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/unicode/norm"
)

// Lengths are in points.
const (
	margin       = 48.0
	footerHeight = 24.0
	fontFamily   = "Inter"
	lineSpacing  = 1.4
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-SemiBold.ttf
	semiBoldFont []byte
)

// Style is a font size, weight and color.
type Style struct {
	size   float64
	isBold bool
	color  [3]int
}

// The text styles.
var (
	StyleTitle     = Style{size: 20, isBold: true, color: [3]int{0xB4, 0x53, 0x09}}
	StyleHeading   = Style{size: 14, isBold: true, color: [3]int{0x1F, 0x29, 0x37}}
	StyleStrong    = Style{size: 10, isBold: true, color: [3]int{0x1F, 0x29, 0x37}}
	StyleBody      = Style{size: 10, color: [3]int{0x1F, 0x29, 0x37}}
	StyleLabel     = Style{size: 8.5, isBold: true, color: [3]int{0x4B, 0x55, 0x63}}
	StyleSecondary = Style{size: 8.5, color: [3]int{0x4B, 0x55, 0x63}}
)

// Options describes a document. PaperSize is "Letter" or "A4".
type Options struct {
	Title     string
	PaperSize string
	CreatedAt time.Time
}

// Document is a PDF in progress, written from top to bottom.
type Document struct {
	file *fpdf.Fpdf
	// writeTableHeader repeats the current table's header on a new page. It is nil outside a table.
	writeTableHeader func()
}

// NewDocument starts a document on its first page.
func NewDocument(options Options) *Document {
	file := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, options.PaperSize, "")
	// fpdf writes into the bytes of a font while it builds the subset, so each document needs its own copy.
	file.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	file.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(semiBoldFont))
	file.SetTitle(cleanText(options.Title), true)
	file.SetCreationDate(options.CreatedAt)
	file.SetMargins(margin, margin, margin)
	file.SetCellMargin(0)
	file.SetAutoPageBreak(false, 0)
	file.AddPage()
	return &Document{file: file}
}

// AddSpace moves down by height.
func (d *Document) AddSpace(height float64) {
	d.file.SetY(d.file.GetY() + height)
}

// Render numbers the pages after footerText, and returns the finished file.
func (d *Document) Render(footerText string) ([]byte, error) {
	_, pageHeight := d.file.GetPageSize()
	pageCount := d.file.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.file.SetPage(pageNumber)
		d.applyStyle(StyleSecondary)
		d.file.SetXY(margin, pageHeight-margin)
		text := fmt.Sprintf("%s · Page %d of %d", cleanText(footerText), pageNumber, pageCount)
		d.file.CellFormat(d.getContentWidth(), footerHeight/2, text, "", 0, "C", false, 0, "")
	}
	var output bytes.Buffer
	if err := d.file.Output(&output); err != nil {
		return nil, fmt.Errorf("render PDF of %d pages: %w", pageCount, err)
	}
	return output.Bytes(), nil
}

func (d *Document) getContentWidth() float64 {
	pageWidth, _ := d.file.GetPageSize()
	return pageWidth - 2*margin
}

// reserveHeight starts a new page unless height fits on this one.
func (d *Document) reserveHeight(height float64) {
	if _, pageHeight := d.file.GetPageSize(); d.file.GetY()+height <= pageHeight-margin-footerHeight {
		return
	}
	d.file.AddPage()
	if d.writeTableHeader != nil {
		d.writeTableHeader()
	}
}

func (d *Document) applyStyle(style Style) {
	weight := ""
	if style.isBold {
		weight = "B"
	}
	d.file.SetFont(fontFamily, weight, style.size)
	d.file.SetTextColor(style.color[0], style.color[1], style.color[2])
}

// cleanText composes accents, drops invisible characters and puts the text on one line.
func cleanText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		case isPrintable(character):
			return character
		default:
			return '?'
		}
	}, norm.NFC.String(strings.Join(strings.Fields(text), " ")))
}

// isPrintable is limited to the font's scripts, because fpdf wraps a missing glyph as if it had no width,
// and to the Basic Multilingual Plane, which is all that fpdf encodes.
func isPrintable(character rune) bool {
	return character < unicode.ReplacementChar && !unicode.IsControl(character) &&
		unicode.In(character, unicode.Latin, unicode.Greek, unicode.Cyrillic, unicode.Common, unicode.Inherited)
}
