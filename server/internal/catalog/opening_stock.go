package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
)

// OpeningStock starts stocking a variant at a location.
type OpeningStock struct {
	LocationID       uuid.UUID
	Quantity         int
	ReorderThreshold int
}

type openingLevel struct {
	key model.StockLevelKey
	OpeningStock
}

// updateStockLevels creates the levels that inputs ask for, and carries each variant's archived state to its levels.
func updateStockLevels(tx *database.Transaction, actor authorization.Actor, product *model.Product, inputs []VariantInput) error {
	openings, err := listOpeningLevels(tx, actor, product, inputs)
	if err != nil {
		return err
	}
	keys := lo.Map(openings, func(opening openingLevel, _ int) model.StockLevelKey { return opening.key })
	if err := stock.CreateMissingLevels(tx, actor, keys); err != nil {
		return err
	}
	levels, err := stock.LockProductLevels(tx, actor, product.ID)
	if err != nil {
		return err
	}
	if err := stock.RefreshArchived(tx, levels); err != nil {
		return err
	}
	change := stock.Change{Source: stock.Source{Type: model.SourceProduct, ID: product.ID, Label: product.Name}}
	for _, opening := range openings {
		if movement, ok := stock.BuildCountMovement(levels[opening.key], opening.Quantity); ok {
			change.Movements = append(change.Movements, movement)
		}
		change.Thresholds = append(change.Thresholds, stock.ThresholdChange{Key: opening.key, ReorderThreshold: opening.ReorderThreshold})
	}
	_, err = stock.ApplyMovements(tx, actor, levels, change)
	return err
}

func listOpeningLevels(tx *database.Transaction, actor authorization.Actor, product *model.Product, inputs []VariantInput) ([]openingLevel, error) {
	locations, err := database.FindAll[model.Location](tx.Where("org_id = ? AND NOT archived", actor.OrgID))
	if err != nil {
		return nil, err
	}
	everyLocation := lo.Map(locations, func(location model.Location, _ int) OpeningStock { return OpeningStock{LocationID: location.ID} })

	var openings []openingLevel
	for index, input := range inputs {
		variant, openingStock := product.Variants[index], input.OpeningStock
		if err := validateOpeningStock(actor, locations, variant, openingStock, index); err != nil {
			return nil, err
		}
		if openingStock == nil && input.ID == nil {
			openingStock = everyLocation
		}
		for _, opening := range openingStock {
			openings = append(openings, openingLevel{model.StockLevelKey{LocationID: opening.LocationID, VariantID: variant.ID}, opening})
		}
	}
	return openings, nil
}

func validateOpeningStock(actor authorization.Actor, activeLocations []model.Location, variant model.Variant, openingStock []OpeningStock, variantIndex int) error {
	isStocked := map[uuid.UUID]bool{}
	for _, level := range variant.StockLevels {
		isStocked[level.LocationID] = true
	}
	for index, opening := range openingStock {
		path := fmt.Sprintf("variants.%d.stockLevels.%d.locationId", variantIndex, index)
		location, ok := lo.Find(activeLocations, func(location model.Location) bool { return location.ID == opening.LocationID })
		if !ok {
			return apperror.ErrNotFound.WithMessage("This location doesn't exist or is archived.").WithField(path)
		}
		if err := actor.RequireLocation(location.ID); err != nil {
			return err
		}
		if isStocked[location.ID] {
			return apperror.NewFieldError(path, fmt.Sprintf("%s already stocks this item. Change its quantity in Inventory.", location.Name))
		}
		isStocked[location.ID] = true
	}
	return nil
}
