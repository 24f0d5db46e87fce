package importer

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// productPlan is a file of products compared with the stored catalog and stock.
type productPlan struct {
	locationChoice
	file    *parsedFile
	matches []matchedItem
	// categories is keyed by lower-case name.
	categories map[string]model.Category
	// levels holds the stock levels at locationID before the import, by variant id.
	levels map[uuid.UUID]model.StockLevel
}

func buildProductPlan(tx *database.Transaction, actor authorization.Actor, file *parsedFile, locations locationChoice) (*productPlan, error) {
	categories, err := database.FindAll[model.Category](tx.Where("org_id = ?", actor.OrgID))
	if err != nil {
		return nil, err
	}
	products, err := loadProducts(tx, actor, file.items)
	if err != nil {
		return nil, err
	}
	levels, err := loadLevels(tx, products, locations.locationID)
	if err != nil {
		return nil, err
	}
	categoriesByName := lo.KeyBy(categories, func(category model.Category) string { return strings.ToLower(category.Name) })
	matches := matchItems(file, products, categoriesByName)
	return &productPlan{locationChoice: locations, file: file, matches: matches, categories: categoriesByName, levels: levels}, nil
}

func (p *productPlan) listBlockers() []string {
	if p.locationID == nil && p.file.hasStockValues() {
		return []string{"Choose the location that these quantities and thresholds belong to."}
	}
	return nil
}
