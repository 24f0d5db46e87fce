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

func (d *productDraft) getValues() productValues {
	return d.fileValues.fillFrom(d.storedValues)
}

// hasNewValues reports whether the product's own values change. A category matches in any letter case.
func (d *productDraft) hasNewValues() bool {
	values := d.getValues()
	return values.name != d.storedValues.name || values.unit != d.storedValues.unit ||
		!strings.EqualFold(values.category, d.storedValues.category)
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
		product.CategoryID = new(categories[strings.ToLower(values.category)].ID)
	}
	return catalog.ProductChange{Before: d.stored, After: &product}
}
