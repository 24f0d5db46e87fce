package importer

import (
	"github.com/samber/lo"
)

func (p *productPlan) describeChanges(preview *Preview) {
	preview.LocationID = p.locationID
	for _, match := range p.matches {
		preview.addRow(p.describeRow(match))
	}
}

func (p *productPlan) getEffect(match matchedItem) Effect {
	if match.isNew() {
		return EffectCreate
	}
	variant, storedVariant := match.getVariant(), match.product.stored.Variants[match.variantIndex]
	if match.product.getValues() != match.product.storedValues || variant.Name != storedVariant.Name || !variant.UnitCost.Equal(storedVariant.UnitCost) {
		return EffectUpdate
	}
	level, isStocked := p.levels[variant.ID]
	if match.hasStockValues() && !isStocked ||
		lo.FromPtrOr(match.quantity, level.OnHand) != level.OnHand ||
		lo.FromPtrOr(match.reorderThreshold, level.ReorderThreshold) != level.ReorderThreshold {
		return EffectUpdate
	}
	return EffectUnchanged
}

func (p *productPlan) describeRow(match matchedItem) RowPreview {
	variant := match.getVariant()
	row := RowPreview{
		RowNumber: match.rowNumbers[0], Effect: p.getEffect(match),
		SKU: variant.SKU, ProductName: match.product.getValues().name, VariantName: variant.Name,
		Category: match.category, Unit: match.unit, UnitCost: match.unitCost,
		Quantity: match.quantity, ReorderThreshold: match.reorderThreshold,
	}
	if level, isStocked := p.levels[variant.ID]; isStocked && match.quantity != nil {
		row.QuantityBefore = &level.OnHand
	}
	return row
}
