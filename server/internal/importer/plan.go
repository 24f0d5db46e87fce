package importer

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/spreadsheet"
)

// plan is a file compared with the stored catalog and stock.
type plan struct {
	file    *parsedFile
	matches []matchedItem
	// locationID is nil when none was chosen.
	locationID      *uuid.UUID
	activeLocations []model.Location
	// categories is keyed by lower-case name.
	categories map[string]model.Category
	// levels holds the stock levels at locationID before the import, by variant id.
	levels map[uuid.UUID]model.StockLevel
}

func buildPlan(tx *database.Transaction, actor authorization.Actor, sheets []spreadsheet.Sheet, options Options) (*plan, error) {
	locations, err := database.FindAll[model.Location](tx.Where("org_id = ? AND NOT archived", actor.OrgID))
	if err != nil {
		return nil, err
	}
	locationID, err := chooseLocation(actor, locations, options.LocationID)
	if err != nil {
		return nil, err
	}
	file := parseFile(sheets, options, lo.FilterMap(locations, func(location model.Location, _ int) (string, bool) {
		return location.Name, locationID != nil && location.ID != *locationID
	}))
	if err := validateCorrections(options.Columns, file.table.columnCount); err != nil {
		return nil, err
	}
	categories, err := database.FindAll[model.Category](tx.Where("org_id = ?", actor.OrgID))
	if err != nil {
		return nil, err
	}
	products, err := loadProducts(tx, actor, file.items)
	if err != nil {
		return nil, err
	}
	levels, err := loadLevels(tx, products, locationID)
	if err != nil {
		return nil, err
	}
	categoriesByName := lo.KeyBy(categories, func(category model.Category) string { return strings.ToLower(category.Name) })
	matches := matchItems(file, products, categoriesByName)
	slices.SortStableFunc(file.errors, func(first, second RowError) int { return first.RowNumber - second.RowNumber })
	return &plan{file: file, matches: matches, locationID: locationID, activeLocations: locations, categories: categoriesByName, levels: levels}, nil
}

func (p *plan) listBlockers() []string {
	if p.file.rowCount == 0 {
		return []string{"This file has no rows below its header."}
	}
	var blockers []string
	if !p.file.mapping.hasField(FieldSKU) {
		blockers = append(blockers, "Choose the column that holds each item's SKU or code.")
	}
	if p.locationID == nil && p.file.hasStockValues() {
		blockers = append(blockers, "Choose the location that these quantities and thresholds belong to.")
	}
	return blockers
}

// checkReady returns the first reason why the plan cannot be committed.
func (p *plan) checkReady(options Options) error {
	for _, question := range p.file.questions {
		if question.Answer == "" {
			return ErrNotReady.WithMessage(question.Message).WithDetail("questionKey", question.Key)
		}
	}
	if blockers := p.listBlockers(); len(blockers) > 0 {
		return ErrNotReady.WithMessage(blockers[0])
	}
	if len(p.file.errors) > 0 && !lo.FromPtr(options.SkipInvalidRows) {
		first := p.file.errors[0]
		return ErrInvalidRows.
			WithMessage(fmt.Sprintf("Nothing was imported. Row %d, %s: %s", first.RowNumber, first.Column, first.Message)).
			WithDetail("invalidRowCount", p.countInvalidRows())
	}
	return nil
}

func (p *plan) countInvalidRows() int {
	return len(lo.UniqBy(p.file.errors, func(rowError RowError) int { return rowError.RowNumber }))
}
