package importer

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/vendors"
)

// supplyKey identifies the items of one vendor for one variant, which differ in pack size.
type supplyKey struct {
	vendorID  uuid.UUID
	variantID uuid.UUID
}

// matchedPrice is a row with the vendor item that it creates or updates.
type matchedPrice struct {
	vendors.ItemChange
	rowNumber int
}

// priceMatcher assigns the rows of a price list to vendors, variants and stored items.
type priceMatcher struct {
	actor authorization.Actor
	file  *parsedFile
	// defaultVendor is nil when none was chosen.
	defaultVendor *model.Vendor
	// vendorsByName is keyed by lower-case name, and gains each vendor that only the file has.
	vendorsByName map[string]*model.Vendor
	variantsBySKU map[string]*catalog.VariantSummary
	storedItems   map[supplyKey][]model.VendorItem
}

// matchPrices returns the rows that can be imported, in file order, and adds the others to file.errors.
func (m *priceMatcher) matchPrices() []matchedPrice {
	var matches []matchedPrice
	for _, row := range m.file.prices {
		variant := m.matchVariant(row)
		if variant == nil {
			continue
		}
		vendor := m.matchVendor(row)
		if vendor == nil {
			continue
		}
		if change, isValid := m.buildChange(row, vendor, variant); isValid {
			matches = append(matches, matchedPrice{ItemChange: change, rowNumber: row.rowNumber})
		}
	}
	return m.rejectDuplicates(matches)
}

func (m *priceMatcher) matchVariant(row priceRow) *catalog.VariantSummary {
	variant := m.variantsBySKU[catalog.NormalizeSKU(row.sku)]
	switch {
	case variant == nil:
		m.file.addError(row.rowNumber, FieldSKU, fmt.Sprintf("“%s” isn't in your catalog. Add the product first.", truncateText(row.sku)))
	case variant.Archived:
		m.file.addError(row.rowNumber, FieldSKU, fmt.Sprintf("“%s” is archived. Restore it in the catalog first.", variant.SKU))
	default:
		return variant
	}
	return nil
}

func (m *priceMatcher) matchVendor(row priceRow) *model.Vendor {
	if row.vendorName == "" {
		if m.defaultVendor == nil {
			m.file.addError(row.rowNumber, FieldVendorName, "The vendor is missing.")
		}
		return m.defaultVendor
	}
	key := strings.ToLower(row.vendorName)
	if !lo.HasKey(m.vendorsByName, key) {
		m.vendorsByName[key] = new(vendors.NewVendor(m.actor, vendors.Input{Name: row.vendorName}))
	}
	vendor := m.vendorsByName[key]
	if vendor.Archived {
		m.file.addError(row.rowNumber, FieldVendorName, fmt.Sprintf("%s is archived. Restore it in Vendors first.", vendor.Name))
		return nil
	}
	return vendor
}

func (m *priceMatcher) buildChange(row priceRow, vendor *model.Vendor, variant *catalog.VariantSummary) (change vendors.ItemChange, isValid bool) {
	candidates := m.storedItems[supplyKey{vendorID: vendor.ID, variantID: variant.ID}]
	packSize, isKnown := choosePackSize(row, candidates)
	if !isKnown {
		m.file.addError(row.rowNumber, FieldPackSize, "The pack size is missing. Use 1 for an item that is bought singly.")
		return change, false
	}
	change = vendors.ItemChange{Vendor: vendor, Variant: variant, Item: model.VendorItem{
		ID: model.NewID(), OrgID: m.actor.OrgID, VendorID: vendor.ID, VariantID: variant.ID, Pack: model.Pack{PackSize: packSize},
	}}
	if stored, isStored := lo.Find(candidates, func(item model.VendorItem) bool { return item.PackSize == packSize }); isStored {
		change.Stored, change.Item = &stored, stored
	}
	change.Item.ItemNumber = cmp.Or(row.itemNumber, change.Item.ItemNumber)

	switch {
	case row.packPrice != nil:
		change.Item.PackPrice = *row.packPrice
	case row.unitPrice != nil:
		change.Item.PackPrice = row.unitPrice.Mul(decimal.NewFromInt(int64(packSize))).Round(unitCostDecimals)
	case change.Stored == nil:
		m.file.addError(row.rowNumber, lo.Ternary(m.file.mapping.hasField(FieldPackPrice), FieldPackPrice, FieldUnitPrice), "The price is missing.")
		return change, false
	}
	if change.Item.PackPrice.GreaterThan(maxUnitCost) {
		m.file.addError(row.rowNumber, FieldUnitPrice, "This price makes the pack's price too large.")
		return change, false
	}
	return change, true
}

// choosePackSize completes a row without a pack size. A unit price is then for one unit, and a pack
// price is for the one stored pack that the row can mean.
func choosePackSize(row priceRow, candidates []model.VendorItem) (packSize int, isKnown bool) {
	if row.packSize != nil {
		return *row.packSize, true
	}
	if row.packPrice == nil && row.unitPrice != nil {
		return 1, true
	}
	compatible := lo.Filter(candidates, func(item model.VendorItem, _ int) bool { return isCompatibleText(item.ItemNumber, row.itemNumber) })
	if len(compatible) != 1 {
		return 0, false
	}
	return compatible[0].PackSize, true
}

// rejectDuplicates rejects every row of a repeated pack, since none of their prices is more likely right.
func (m *priceMatcher) rejectDuplicates(matches []matchedPrice) []matchedPrice {
	type packKey struct {
		supplyKey
		packSize int
	}
	getKey := func(match matchedPrice) packKey {
		return packKey{supplyKey{vendorID: match.Item.VendorID, variantID: match.Item.VariantID}, match.Item.PackSize}
	}
	groups := lo.GroupBy(matches, getKey)
	return lo.Filter(matches, func(match matchedPrice, _ int) bool {
		group := groups[getKey(match)]
		if len(group) == 1 {
			return true
		}
		other := lo.Ternary(group[0].rowNumber == match.rowNumber, group[1], group[0])
		m.file.addError(match.rowNumber, FieldSKU,
			fmt.Sprintf("“%s” is also on row %d with the same vendor and pack size. Keep one of the rows.", match.Variant.SKU, other.rowNumber))
		return false
	})
}
