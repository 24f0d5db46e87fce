package importer

import (
	"regexp"
	"strings"
	"unicode"
)

// Field is what a column holds.
type Field string

// The fields that a column can be mapped to.
const (
	FieldIgnored          Field = "ignored"
	FieldSKU              Field = "sku"
	FieldProductName      Field = "product_name"
	FieldVariantName      Field = "variant_name"
	FieldCategory         Field = "category"
	FieldUnit             Field = "unit"
	FieldUnitCost         Field = "unit_cost"
	FieldQuantity         Field = "quantity"
	FieldReorderThreshold Field = "reorder_threshold"
	FieldVendorName       Field = "vendor_name"
	FieldVendorItemNumber Field = "vendor_item_number"
	FieldPackSize         Field = "pack_size"
	FieldPackPrice        Field = "pack_price"
	FieldUnitPrice        Field = "unit_price"
)

// These fields are recognized by header only. They are never stored and show as ignored.
const (
	// fieldStockPart is a lot or bin, which splits one item's quantity over several rows.
	fieldStockPart Field = "stock_part"
	fieldLocation  Field = "location"
	// fieldPrice is a price whose header does not say whether it is for a pack or for a unit.
	fieldPrice Field = "price"
)

// headerSynonyms lists each field's headers, best first. A header must match in full, so that
// "Vendor name" is not a name and "Quantity per package" is not a quantity. "Price" and
// "Unit price" are not a cost, because in a product list they usually mean the selling price.
var headerSynonyms = map[Field]string{
	FieldSKU: `sku, variant sku, item sku, product sku, sku code, sku no, product code, item code, item no, product no,
		stock code, stock no, part no, article no, catalog no, cat no, item id, product id, code, ref, reference`,
	FieldProductName: `product name, item name, name, product, product title, title, item, article,
		item description, product description, description`,
	FieldVariantName: `variant name, variation name, variant title, variant, variation, option 1 value, option, size, shade`,
	FieldCategory:    `category, category name, product category, item category, categories, product group, item group`,
	FieldUnit:        `unit, unit of measure, uom, stock unit, base unit, unit name, unit of measurement`,
	FieldUnitCost: `unit cost, cost per unit, cost per item, cost each, default unit cost, cost price, item cost, cost,
		purchase price, purchase cost, purchase rate, buy price, buying price, average cost, avg cost`,
	FieldQuantity: `physical qoh, physical quantity, physical count, counted quantity, counted qty, counted, new quantity,
		quantity on hand, qty on hand, on hand quantity, on hand qty, stock on hand, on hand, qoh, quantity, qty,
		current quantity, current qty, current stock, quantity in stock, qty in stock, units in stock, in stock,
		stock quantity, stock qty, stock level, stock count, stock, inventory quantity, inventory qty, count,
		opening quantity, opening stock, ob qoh`,
	FieldReorderThreshold: `reorder threshold, reorder point, reorder level, reorder at, low stock threshold, threshold,
		minimum level, min level, minimum stock, min stock, minimum quantity, min quantity, min qty, minimum, min, par level, par`,
	FieldVendorName: `vendor name, supplier name, vendor, supplier, distributor name, distributor`,
	FieldVendorItemNumber: `vendor item no, supplier item no, vendor sku, supplier sku, vendor item code, supplier item code,
		vendor part no, supplier part no, vendor product code, supplier product code, vendor catalog no, supplier catalog no,
		vendor item, supplier item, order no, order code`,
	FieldPackSize: `pack size, package size, case size, units per pack, units per package, units per case,
		quantity per pack, quantity per package, quantity per case, qty per pack, qty per package, qty per case,
		pack quantity, pack qty, case quantity, case qty, case pack, pack`,
	FieldPackPrice: `pack price, package price, case price, price per pack, price per package, price per case,
		pack cost, package cost, case cost, cost per pack, cost per package, cost per case`,
	FieldUnitPrice: `unit price, price per unit, price each, each price`,
	fieldPrice:     `your price, contract price, net price, vendor price, supplier price, price, list price`,
	fieldStockPart: `lot, lot no, lot code, batch, batch no, serial no, bin, bin location, bin no, shelf`,
	fieldLocation:  `location, location name, site, warehouse, warehouse name, clinic, office, store, branch`,
}

type synonym struct {
	field Field
	// rank is the position among the field's synonyms. A lower rank is a better match.
	rank int
}

var (
	synonymsByKey = indexSynonyms()

	// headerSuffixPattern matches a remark that leaves the meaning unchanged, as in "Cost (USD)".
	headerSuffixPattern = regexp.MustCompile(`[(\[]([A-Z]{3}|\p{Sc}|(?i:each|ea|units|pcs|required|optional))[)\]]$`)
	numberWordReplacer  = strings.NewReplacer("number", "no", "#", "no")
)

func indexSynonyms() map[string]synonym {
	synonyms := map[string]synonym{}
	for field, headers := range headerSynonyms {
		for rank, header := range strings.Split(headers, ",") {
			synonyms[normalizeHeader(header)] = synonym{field: field, rank: rank}
		}
	}
	return synonyms
}

func findSynonym(header string) (synonym, bool) {
	match, isFound := synonymsByKey[normalizeHeader(header)]
	return match, isFound
}

// normalizeHeader gives "Item #", "item_number" and "ItemNo" the same key.
func normalizeHeader(header string) string {
	if strings.ContainsAny(header, "([") {
		header = headerSuffixPattern.ReplaceAllString(header, "")
	}
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, numberWordReplacer.Replace(strings.ToLower(header)))
}
