package importer

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/vendors"
)

// pricePlan is a price list compared with the stored vendors and their items.
type pricePlan struct {
	file    *parsedFile
	matches []matchedPrice
	// vendorID is nil when none was chosen.
	vendorID   *uuid.UUID
	newVendors []model.Vendor
}

func buildPricePlan(tx *database.Transaction, actor authorization.Actor, file *parsedFile, vendorID *uuid.UUID) (*pricePlan, error) {
	storedVendors, err := database.FindAll[*model.Vendor](tx.Where("org_id = ?", actor.OrgID))
	if err != nil {
		return nil, err
	}
	vendorsByID := lo.KeyBy(storedVendors, func(vendor *model.Vendor) uuid.UUID { return vendor.ID })
	defaultVendor := vendorsByID[lo.FromPtr(vendorID)]
	if vendorID != nil && (defaultVendor == nil || defaultVendor.Archived) {
		return nil, apperror.ErrNotFound.WithMessage("This vendor doesn't exist or is archived.").WithField("vendorId")
	}
	skus := lo.Map(file.prices, func(row priceRow, _ int) string { return catalog.NormalizeSKU(row.sku) })
	variants, err := database.FindAll[*catalog.VariantSummary](catalog.SelectVariantSummaries(tx.DB, actor).
		Where("variants.normalized_sku = ANY(?)", model.TextArray[string](skus)))
	if err != nil {
		return nil, err
	}
	items, err := vendors.ListItems(tx.DB, actor, nil, lo.Map(variants, func(variant *catalog.VariantSummary, _ int) uuid.UUID { return variant.ID }))
	if err != nil {
		return nil, err
	}

	matcher := priceMatcher{
		actor: actor, file: file, defaultVendor: defaultVendor,
		vendorsByName: lo.KeyBy(storedVendors, func(vendor *model.Vendor) string { return strings.ToLower(vendor.Name) }),
		variantsBySKU: lo.KeyBy(variants, func(variant *catalog.VariantSummary) string { return catalog.NormalizeSKU(variant.SKU) }),
		storedItems: lo.GroupBy(items, func(item model.VendorItem) supplyKey {
			return supplyKey{vendorID: item.VendorID, variantID: item.VariantID}
		}),
	}
	matches := matcher.matchPrices()
	newVendors := lo.Uniq(lo.FilterMap(matches, func(match matchedPrice, _ int) (model.Vendor, bool) {
		return *match.Vendor, !lo.HasKey(vendorsByID, match.Vendor.ID)
	}))
	return &pricePlan{file: file, matches: matches, vendorID: vendorID, newVendors: newVendors}, nil
}

func (p *pricePlan) listBlockers() []string {
	var blockers []string
	if !p.file.hasValues(FieldPackPrice, FieldUnitPrice) {
		blockers = append(blockers, "Choose the column that holds each item's price.")
	}
	if p.vendorID == nil && !p.file.hasValues(FieldVendorName) {
		blockers = append(blockers, "Choose the vendor that these prices are from.")
	}
	return blockers
}

func (p *pricePlan) describeChanges(preview *Preview) {
	preview.VendorID, preview.Summary.NewVendorCount = p.vendorID, len(p.newVendors)
	for _, match := range p.matches {
		row := RowPreview{
			RowNumber: match.rowNumber, Effect: EffectCreate,
			SKU: match.Variant.SKU, ProductName: match.Variant.ProductName, VariantName: match.Variant.Name, Unit: match.Variant.Unit,
			Price: &PricePreview{VendorName: match.Vendor.Name, ItemNumber: match.Item.ItemNumber, Pack: match.Item.Pack},
		}
		if match.Stored != nil {
			row.Effect = lo.Ternary(match.IsUnchanged(), EffectUnchanged, EffectUpdate)
			row.Price.PackPriceBefore = &match.Stored.PackPrice
		}
		preview.addRow(row)
	}
}

func (p *pricePlan) applyChanges(tx *database.Transaction, actor authorization.Actor, _ *upload) error {
	const isDetail = true
	if err := vendors.InsertVendors(tx, actor, p.newVendors, isDetail); err != nil {
		return err
	}
	changes := lo.Map(p.matches, func(match matchedPrice, _ int) vendors.ItemChange { return match.ItemChange })
	return vendors.SaveItems(tx, actor, changes, isDetail)
}
