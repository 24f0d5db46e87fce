package importer

import (
	"slices"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
)

// Kind is what a file holds.
type Kind string

// The kinds of file.
const (
	KindProducts  Kind = "products"
	KindPriceList Kind = "price_list"
)

// fieldsByKind lists each kind's fields in the order in which a row is validated.
var fieldsByKind = map[Kind][]Field{
	KindProducts:  {FieldSKU, FieldProductName, FieldVariantName, FieldCategory, FieldUnit, FieldUnitCost, FieldQuantity, FieldReorderThreshold},
	KindPriceList: {FieldSKU, FieldVendorName, FieldVendorItemNumber, FieldPackSize, FieldPackPrice, FieldUnitPrice},
}

func (k Kind) hasField(field Field) bool {
	return field == FieldIgnored || slices.Contains(fieldsByKind[k], field)
}

// chooseKind returns the kind that the options state or imply, or else the one that the headers suggest.
func chooseKind(source table, options Options) Kind {
	if options.Kind != "" {
		return options.Kind
	}
	for _, correction := range options.Columns {
		if !KindProducts.hasField(correction.Field) {
			return KindPriceList
		}
		if !KindPriceList.hasField(correction.Field) {
			return KindProducts
		}
	}
	if options.VendorID != nil || isPriceList(source) {
		return KindPriceList
	}
	return KindProducts
}

// isPriceList is strict, because a product list may also name a vendor and a selling price.
func isPriceList(source table) bool {
	hasValues := func(fields ...Field) bool {
		return slices.ContainsFunc(fields, func(field Field) bool {
			return slices.ContainsFunc(findColumns(source, field), source.hasValues)
		})
	}
	if hasValues(FieldQuantity, FieldReorderThreshold) {
		return false
	}
	if hasValues(FieldPackPrice) {
		return true
	}
	return hasValues(FieldUnitPrice, fieldPrice) &&
		hasValues(FieldVendorName, FieldVendorItemNumber, FieldPackSize) &&
		!hasValues(FieldUnitCost, FieldCategory)
}

// authorizeKind requires the screen whose data the file changes.
func authorizeKind(actor authorization.Actor, kind Kind) error {
	if kind == KindPriceList && !actor.HasScreen(model.ScreenVendors) {
		return apperror.ErrForbidden.WithMessage("This is a vendor price list. You need access to Vendors to import it.")
	}
	if kind == KindProducts && !actor.HasScreen(model.ScreenCatalog) {
		return apperror.ErrForbidden.WithMessage("This is a list of products or stock. You need access to Catalog to import it.")
	}
	return nil
}
