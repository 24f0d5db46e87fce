package importer

import (
	"github.com/samber/lo"
)

const previewRowCount = 100

func (p *plan) buildPreview(stored *upload) *Preview {
	preview := &Preview{
		ID: stored.ID, FileName: stored.FileName, IsCommitted: stored.CommittedAt != nil, LocationID: p.locationID,
		Columns:   describeColumns(p.file.table, p.file.mapping),
		Questions: p.file.questions,
		Blockers:  p.listBlockers(),
		Summary:   Summary{RowCount: p.file.rowCount, InvalidRowCount: p.countInvalidRows()},
		Errors:    lo.Slice(p.file.errors, 0, previewRowCount),
	}
	for _, match := range p.matches {
		effect := p.getEffect(match)
		switch effect {
		case EffectCreate:
			preview.Summary.CreatedCount++
		case EffectUpdate:
			preview.Summary.UpdatedCount++
		case EffectUnchanged:
			preview.Summary.UnchangedCount++
		}
		preview.Summary.TotalQuantity += lo.FromPtr(match.quantity)
		if len(preview.Rows) < previewRowCount {
			preview.Rows = append(preview.Rows, p.describeRow(match, effect))
		}
	}
	return preview
}

func (p *plan) getEffect(match matchedItem) Effect {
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

func (p *plan) describeRow(match matchedItem, effect Effect) RowPreview {
	variant := match.getVariant()
	row := RowPreview{
		RowNumber: match.rowNumbers[0], Effect: effect,
		SKU: variant.SKU, ProductName: match.product.getValues().name, VariantName: variant.Name,
		Category: match.category, Unit: match.unit, UnitCost: match.unitCost,
		Quantity: match.quantity, ReorderThreshold: match.reorderThreshold,
	}
	if level, isStocked := p.levels[variant.ID]; isStocked && match.quantity != nil {
		row.QuantityBefore = &level.OnHand
	}
	return row
}
