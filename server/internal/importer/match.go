package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
)

// maxCandidateCount bounds the products that a new variant is compared with, so that a file with
// one name on every row takes linear time.
const maxCandidateCount = 10

// matchedItem is an item with the variant that it creates or updates.
type matchedItem struct {
	item
	product      *productDraft
	variantIndex int
}

func (m matchedItem) getVariant() *model.Variant {
	return &m.product.variants[m.variantIndex]
}

func (m matchedItem) isNew() bool {
	return m.product.stored == nil || m.variantIndex >= len(m.product.stored.Variants)
}

// matcher assigns the items of a file to stored and new products.
type matcher struct {
	file *parsedFile
	// categories is keyed by lower-case name.
	categories map[string]model.Category
	drafts     []*productDraft
	matches    []matchedItem
}

// matchItems returns the items that can be imported, in file order, and adds the others to file.errors.
func matchItems(file *parsedFile, products []model.Product, categories map[string]model.Category) []matchedItem {
	m := matcher{file: file, categories: categories}
	storedBySKU := m.addStoredProducts(products)

	// Stored variants go first, so that new ones join products as the file leaves them.
	var newItems []item
	for _, parsed := range file.items {
		if match, isStored := storedBySKU[catalog.NormalizeSKU(parsed.sku)]; isStored {
			match.item = parsed
			m.updateVariant(match)
		} else {
			newItems = append(newItems, parsed)
		}
	}
	draftsByName := lo.GroupBy(
		lo.Reject(m.drafts, func(draft *productDraft, _ int) bool { return draft.stored.Archived }),
		func(draft *productDraft) string { return strings.ToLower(draft.getValues().name) })
	for _, parsed := range newItems {
		m.addVariant(parsed, draftsByName)
	}
	slices.SortFunc(m.matches, func(first, second matchedItem) int { return first.rowNumbers[0] - second.rowNumbers[0] })
	return m.matches
}

func (m *matcher) addStoredProducts(products []model.Product) map[string]matchedItem {
	categoryNames := map[uuid.UUID]string{}
	for _, category := range m.categories {
		categoryNames[category.ID] = category.Name
	}
	storedBySKU := map[string]matchedItem{}
	for index, product := range products {
		draft := &productDraft{
			stored:       &products[index],
			storedValues: productValues{name: product.Name, unit: product.Unit, category: categoryNames[lo.FromPtr(product.CategoryID)]},
			variants:     slices.Clone(product.Variants),
		}
		m.drafts = append(m.drafts, draft)
		for variantIndex, variant := range product.Variants {
			storedBySKU[variant.NormalizedSKU] = matchedItem{product: draft, variantIndex: variantIndex}
		}
	}
	return storedBySKU
}

func (m *matcher) updateVariant(match matchedItem) {
	draft, variant := match.product, match.getVariant()
	if draft.stored.Archived || variant.Archived {
		m.file.rejectItem(match.item, FieldSKU, fmt.Sprintf("“%s” is archived. Restore it in the catalog first.", variant.SKU))
		return
	}
	values := productValues{name: match.productName, unit: match.unit, category: match.category}
	// A row without a variant name calls the item "Gloves M", which is not the name of the product "Gloves".
	if match.variantName == "" && variant.Name != "" {
		values.name = ""
	}
	if field, hasConflict := draft.fileValues.findConflict(values); hasConflict {
		m.file.rejectItem(match.item, field, fmt.Sprintf("An earlier row gives another value for %s. All its variants share one.", draft.stored.Name))
		return
	}
	if !m.checkCategory(match.item) {
		return
	}
	draft.fileValues = draft.fileValues.fillFrom(values)
	variant.Name, variant.UnitCost = cmp.Or(match.variantName, variant.Name), lo.FromPtrOr(match.unitCost, variant.UnitCost)
	m.matches = append(m.matches, match)
}

func (m *matcher) addVariant(parsed item, draftsByName map[string][]*productDraft) {
	if parsed.productName == "" {
		m.file.rejectItem(parsed, FieldProductName, fmt.Sprintf("“%s” is a new SKU, so it needs a product name.", parsed.sku))
		return
	}
	if !m.checkCategory(parsed) {
		return
	}
	values := productValues{name: parsed.productName, unit: parsed.unit, category: parsed.category}
	nameKey := strings.ToLower(values.name)
	draft, isFound := lo.Find(lo.Subset(draftsByName[nameKey], -maxCandidateCount, maxCandidateCount), func(candidate *productDraft) bool {
		return candidate.acceptsVariant(values, parsed.variantName)
	})
	if !isFound {
		draft = &productDraft{}
		draftsByName[nameKey] = append(draftsByName[nameKey], draft)
	}
	draft.fileValues = draft.fileValues.fillFrom(values)
	draft.variants = append(draft.variants, model.Variant{
		ID: model.NewID(), Name: parsed.variantName, SKU: parsed.sku, UnitCost: lo.FromPtr(parsed.unitCost),
	})
	m.matches = append(m.matches, matchedItem{item: parsed, product: draft, variantIndex: len(draft.variants) - 1})
}

func (m *matcher) checkCategory(parsed item) (isValid bool) {
	category := m.categories[strings.ToLower(parsed.category)]
	if category.Archived {
		m.file.rejectItem(parsed, FieldCategory, fmt.Sprintf("The category “%s” is archived. Restore it first, or use another.", category.Name))
	}
	return !category.Archived
}
