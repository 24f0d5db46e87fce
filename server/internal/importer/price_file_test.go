package importer

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestChooseKind(t *testing.T) {
	testCases := map[string]struct {
		content  string
		options  Options
		expected Kind
	}{
		"pack price":                        {"SKU,Name,Case price\nA,Bib,9", Options{}, KindPriceList},
		"vendor and price":                  {"SKU,Supplier,Price\nA,Acme,9", Options{}, KindPriceList},
		"selling price without a vendor":    {"SKU,Name,Price\nA,Bib,9", Options{}, KindProducts},
		"vendor and price beside a cost":    {"SKU,Name,Vendor,Cost,Price\nA,Bib,Acme,5,9", Options{}, KindProducts},
		"vendor and price beside a group":   {"SKU,Name,Vendor,Category,Price\nA,Bib,Acme,Paper,9", Options{}, KindProducts},
		"pack price beside a quantity":      {"SKU,Case price,On hand\nA,9,4", Options{}, KindProducts},
		"empty price list columns":          {"SKU,Name,Vendor,Case price\nA,Bib,,", Options{}, KindProducts},
		"chosen vendor":                     {"SKU,Cost\nA,9", Options{VendorID: new(uuid.New())}, KindPriceList},
		"column corrected to a pack price":  {"SKU,Preis\nA,9", Options{Columns: []ColumnCorrection{{1, FieldPackPrice}}}, KindPriceList},
		"column corrected to a unit cost":   {"SKU,Case price\nA,9", Options{Columns: []ColumnCorrection{{1, FieldUnitCost}}}, KindProducts},
		"stated kind before header's hints": {"SKU,Case price\nA,9", Options{Kind: KindProducts}, KindProducts},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseCSV(t, testCase.content, testCase.options).kind)
		})
	}
}

func TestMapColumnsProposesPriceListFields(t *testing.T) {
	testCases := map[string]struct {
		content  string
		expected map[Field]string
	}{
		"every field, and no product name": {
			"Product Code,Product Name,Supplier Name,Supplier Item No,Contract price (Each),Quantity per Package,Package Price\nA,Bib,Acme,X1,,10,9",
			map[Field]string{FieldSKU: "Product Code", FieldVendorName: "Supplier Name", FieldVendorItemNumber: "Supplier Item No", FieldPackSize: "Quantity per Package", FieldPackPrice: "Package Price"},
		},
		"second code column": {
			"Item #,SKU,Unit price\nX1,A,9",
			map[Field]string{FieldSKU: "SKU", FieldVendorItemNumber: "Item #", FieldUnitPrice: "Unit price"},
		},
		"price beside a pack size": {
			"SKU,Pack size,Price\nA,10,9",
			map[Field]string{FieldSKU: "SKU", FieldPackSize: "Pack size", FieldPackPrice: "Price"},
		},
		"price of each beside a pack size": {
			"SKU,Pack size,Price (each)\nA,10,9",
			map[Field]string{FieldSKU: "SKU", FieldPackSize: "Pack size", FieldUnitPrice: "Price (each)"},
		},
		"cost without a pack size": {
			"SKU,Cost\nA,9",
			map[Field]string{FieldSKU: "SKU", FieldUnitPrice: "Cost"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getMappedHeaders(parseCSV(t, testCase.content, Options{Kind: KindPriceList})))
		})
	}
}

func TestPriceListReportsInvalidCells(t *testing.T) {
	file := parseCSV(t, "SKU,Vendor SKU,Pack size,Pack price\nA,,0,1\nB,,2.5,1\nC,,1,call\nD,1.2E+13,1,1\nE,,2000000,1", Options{})

	assert.Equal(t, []string{
		"2 Pack size: “0” isn't a pack size. Use 1 for an item that is bought singly.",
		"3 Pack size: “2.5” isn't a whole number.",
		"4 Pack price: “call” isn't a number.",
		"5 Vendor SKU: “1.2E+13” is a long code that the spreadsheet shortened. Format the column as text and enter it again.",
		"6 Pack size: “2000000” is too large.",
	}, formatErrors(file))
}

func TestPriceListAsksAboutAmbiguousPrice(t *testing.T) {
	file := parseCSV(t, "SKU;Pack size;Pack price\nA;10;1.250", Options{})

	assert.Equal(t, decimalSeparatorQuestionKey, file.questions[0].Key)
	assert.Empty(t, file.prices)
}

func TestChangingKindDropsColumnCorrections(t *testing.T) {
	options := Options{Columns: []ColumnCorrection{{1, FieldUnitCost}}}

	assert.Empty(t, options.mergeChanges(Options{Kind: KindPriceList}).Columns)
}
