package importer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
)

const defaultUnit = "each"

// productValues are the values that all variants of a product share. An empty one is not given.
type productValues struct {
	name     string
	unit     string
	category string
}

// findConflict returns the first field for which both sides give a value and the values differ.
func (v productValues) findConflict(other productValues) (field Field, hasConflict bool) {
	switch {
	case !isCompatibleText(v.name, other.name):
		return FieldProductName, true
	case !isCompatibleText(v.unit, other.unit):
		return FieldUnit, true
	case !isCompatibleText(v.category, other.category):
		return FieldCategory, true
	}
	return FieldIgnored, false
}

func (v productValues) fillFrom(other productValues) productValues {
	return productValues{name: cmp.Or(v.name, other.name), unit: cmp.Or(v.unit, other.unit), category: cmp.Or(v.category, other.category)}
}

// productDraft is a stored or new product with the file's values applied in memory.
type productDraft struct {
	// stored is nil for a new product.
	stored       *model.Product
	storedValues productValues
	fileValues   productValues
	variants     []model.Variant
}

// getValues returns the values after the import.
func (d *productDraft) getValues() productValues {
	return productValues{
		name:     chooseText(d.storedValues.name, d.fileValues.name),
		unit:     chooseText(d.storedValues.unit, d.fileValues.unit),
		category: chooseText(d.storedValues.category, d.fileValues.category),
	}
}

// chooseText keeps the stored spelling when the file's differs only in letter case.
func chooseText(storedText, fileText string) string {
	if fileText == "" || strings.EqualFold(storedText, fileText) {
		return storedText
	}
	return fileText
}

// acceptsVariant reports whether a new variant fits without changing the product for its siblings.
func (d *productDraft) acceptsVariant(values productValues, variantName string) bool {
	_, hasConflict := d.getValues().findConflict(values)
	return !hasConflict && len(d.variants) < maxVariantCount && !slices.ContainsFunc(d.variants, func(variant model.Variant) bool {
		return strings.EqualFold(variant.Name, variantName)
	})
}

func (d *productDraft) buildChange(categories map[string]model.Category) catalog.ProductChange {
	product := lo.FromPtr(d.stored)
	if d.stored == nil {
		product.ID = model.NewID()
	}
	values := d.getValues()
	product.Name, product.Unit, product.Variants = values.name, cmp.Or(values.unit, defaultUnit), d.variants
	if d.fileValues.category != "" {
		product.CategoryID = new(categories[strings.ToLower(d.fileValues.category)].ID)
	}
	return catalog.ProductChange{Before: d.stored, After: &product}
}
