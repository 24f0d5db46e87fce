package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMapColumnsProposesFields(t *testing.T) {
	testCases := map[string]struct {
		content  string
		expected map[Field]string
	}{
		"any case and spelling": {
			"ITEM #,product_name,UnitOfMeasure,Cost (USD),Qty.,Re-order Point\nA,Bib,box,1,2,3",
			map[Field]string{FieldSKU: "ITEM #", FieldProductName: "product_name", FieldUnit: "UnitOfMeasure", FieldUnitCost: "Cost (USD)", FieldQuantity: "Qty.", FieldReorderThreshold: "Re-order Point"},
		},
		"other columns that end in name": {
			"BrandName,VendorCode,Description,Name,ProductCode\nAcme,V1,Long text,Bib,A",
			map[Field]string{FieldSKU: "ProductCode", FieldProductName: "Name"},
		},
		"selling price is not a cost": {
			"SKU,Name,Price,Unit price,Selling price\nA,Bib,9,9,9",
			map[Field]string{FieldSKU: "SKU", FieldProductName: "Name"},
		},
		"pack size is not stock": {
			"SKU,Name,Quantity per Package,Minimum Order Quantity (Each),Quantity (reserved)\nA,Bib,100,5,1",
			map[Field]string{FieldSKU: "SKU", FieldProductName: "Name"},
		},
		"populated column before better header": {
			"SKU,Physical QOH,OB QOH\nA,,4",
			map[Field]string{FieldSKU: "SKU", FieldQuantity: "OB QOH"},
		},
		"counted quantity before recorded one": {
			"SKU,On hand,Counted\nA,5,4",
			map[Field]string{FieldSKU: "SKU", FieldQuantity: "Counted"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getMappedHeaders(parseCSV(t, testCase.content, Options{})))
		})
	}
}

func TestMapColumnsMovesFieldToCorrectedColumn(t *testing.T) {
	file := parseCSV(t, "SKU,Cost,Price\nA,1,2", Options{Columns: []ColumnCorrection{{2, FieldUnitCost}}})

	assert.Equal(t, map[Field]string{FieldSKU: "SKU", FieldUnitCost: "Price"}, getMappedHeaders(file))
}

func TestMapColumnsLeavesIgnoredColumnUnmapped(t *testing.T) {
	file := parseCSV(t, "SKU,Cost\nA,1", Options{Columns: []ColumnCorrection{{1, FieldIgnored}}})

	assert.Equal(t, map[Field]string{FieldSKU: "SKU"}, getMappedHeaders(file))
}

func TestUnknownHeadersCanBeMappedByHand(t *testing.T) {
	file := parseCSV(t, "Inventur\nArtikelnummer;Bestand\nA;4", Options{Columns: []ColumnCorrection{{0, FieldSKU}, {1, FieldQuantity}}})

	assert.Equal(t, map[string]int{"A": 4}, getQuantities(file))
	assert.Empty(t, file.errors)
}
