package importer

import (
	"strings"

	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

func (p *productPlan) applyChanges(tx *database.Transaction, actor authorization.Actor, stored *upload) error {
	if err := saveCatalog(tx, actor, p); err != nil {
		return err
	}
	if err := stock.CreateMissingLevels(tx, actor, p.listMissingLevels()); err != nil {
		return err
	}
	return saveStock(tx, actor, p, stock.Source{Type: model.SourceImport, ID: stored.ID, Label: stored.FileName})
}

func saveCatalog(tx *database.Transaction, actor authorization.Actor, importPlan *productPlan) error {
	var newCategories []model.Category
	var changes []catalog.ProductChange
	for _, draft := range lo.UniqMap(importPlan.matches, func(match matchedItem, _ int) *productDraft { return match.product }) {
		name := draft.fileValues.category
		if key := strings.ToLower(name); name != "" && !lo.HasKey(importPlan.categories, key) {
			importPlan.categories[key] = catalog.NewCategory(actor, catalog.CategoryInput{Name: name})
			newCategories = append(newCategories, importPlan.categories[key])
		}
		changes = append(changes, draft.buildChange(importPlan.categories))
	}
	const isDetail = true
	if err := catalog.InsertCategories(tx, actor, newCategories, isDetail); err != nil {
		return err
	}
	return catalog.SaveProducts(tx, actor, changes, isDetail)
}

// listMissingLevels stocks a new variant at the chosen location, or at every active one when none is
// chosen. It stocks a stored variant only where the file gives it a quantity or threshold.
func (p *productPlan) listMissingLevels() []model.StockLevelKey {
	locations := lo.Filter(p.activeLocations, func(location model.Location, _ int) bool {
		return p.locationID == nil || location.ID == *p.locationID
	})
	var keys []model.StockLevelKey
	for _, match := range p.matches {
		variantID := match.getVariant().ID
		if (match.isNew() || match.hasStockValues()) && !lo.HasKey(p.levels, variantID) {
			for _, location := range locations {
				keys = append(keys, model.StockLevelKey{LocationID: location.ID, VariantID: variantID})
			}
		}
	}
	return keys
}

func saveStock(tx *database.Transaction, actor authorization.Actor, importPlan *productPlan, source stock.Source) error {
	matches := lo.Filter(importPlan.matches, func(match matchedItem, _ int) bool { return match.hasStockValues() })
	keys := lo.Map(matches, func(match matchedItem, _ int) model.StockLevelKey {
		return model.StockLevelKey{LocationID: *importPlan.locationID, VariantID: match.getVariant().ID}
	})
	levels, err := stock.LockLevels(tx, actor, keys)
	if err != nil {
		return err
	}
	change := stock.Change{Source: source}
	for index, match := range matches {
		level := levels[keys[index]]
		// The plan read the level without a lock, and the result must report what was really replaced.
		if lo.HasKey(importPlan.levels, level.VariantID) {
			importPlan.levels[level.VariantID] = level.StockLevel
		}
		if movement, isNeeded := stock.BuildCountMovement(level, lo.FromPtrOr(match.quantity, level.OnHand)); isNeeded {
			change.Movements = append(change.Movements, movement)
		}
		if match.reorderThreshold != nil {
			change.Thresholds = append(change.Thresholds, stock.ThresholdChange{Key: keys[index], ReorderThreshold: *match.reorderThreshold})
		}
	}
	_, err = stock.ApplyMovements(tx, actor, levels, change)
	return err
}
