package importer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// locationChoice is the location of a file's quantities, among the organization's active ones.
type locationChoice struct {
	// locationID is nil when none was chosen.
	locationID      *uuid.UUID
	activeLocations []model.Location
}

func loadLocations(tx *database.Transaction, actor authorization.Actor, requestedID *uuid.UUID) (locationChoice, error) {
	locations, err := database.FindAll[model.Location](tx.Where("org_id = ? AND NOT archived", actor.OrgID))
	if err != nil {
		return locationChoice{}, err
	}
	locationID, err := chooseLocation(actor, locations, requestedID)
	return locationChoice{locationID: locationID, activeLocations: locations}, err
}

func (c locationChoice) listOtherNames() []string {
	return lo.FilterMap(c.activeLocations, func(location model.Location, _ int) (string, bool) {
		return location.Name, c.locationID != nil && location.ID != *c.locationID
	})
}

// chooseLocation returns the requested location, or else the actor's only one, or else nil.
func chooseLocation(actor authorization.Actor, activeLocations []model.Location, requestedID *uuid.UUID) (*uuid.UUID, error) {
	if requestedID == nil {
		own := lo.Filter(activeLocations, func(location model.Location, _ int) bool { return actor.HasLocation(location.ID) })
		if len(own) == 1 {
			requestedID = &own[0].ID
		}
		return requestedID, nil
	}
	if !lo.ContainsBy(activeLocations, func(location model.Location) bool { return location.ID == *requestedID }) {
		return nil, apperror.ErrNotFound.WithMessage("This location doesn't exist or is archived.").WithField("locationId")
	}
	return requestedID, actor.RequireLocation(*requestedID)
}

// loadProducts returns the products that have one of the items' SKUs or names, each with all its variants.
func loadProducts(tx *database.Transaction, actor authorization.Actor, items []item) ([]model.Product, error) {
	var skus, names model.TextArray[string]
	for _, parsed := range items {
		skus, names = append(skus, catalog.NormalizeSKU(parsed.sku)), append(names, parsed.productName)
	}
	products, err := database.FindAll[model.Product](tx.Where(`org_id = ? AND (
			id IN (SELECT product_id FROM variants WHERE org_id = ? AND normalized_sku = ANY(?))
			OR lower(name) IN (SELECT lower(unnest(?::text[]))))`,
		actor.OrgID, actor.OrgID, skus, names).Order("id"))
	if err != nil {
		return nil, err
	}
	productIDs := lo.Map(products, func(product model.Product, _ int) uuid.UUID { return product.ID })
	variants, err := database.FindAll[model.Variant](tx.Where("product_id = ANY(?)", model.UUIDArray(productIDs)).Order("sort_key"))
	if err != nil {
		return nil, err
	}
	variantsByProduct := lo.GroupBy(variants, func(variant model.Variant) uuid.UUID { return variant.ProductID })
	for index := range products {
		products[index].Variants = variantsByProduct[products[index].ID]
	}
	return products, nil
}

// loadLevels returns the products' stock levels at a location, by variant id.
func loadLevels(tx *database.Transaction, products []model.Product, locationID *uuid.UUID) (map[uuid.UUID]model.StockLevel, error) {
	var variantIDs model.UUIDArray
	for _, product := range products {
		for _, variant := range product.Variants {
			variantIDs = append(variantIDs, variant.ID)
		}
	}
	// A nil locationID compares as NULL and selects nothing.
	levels, err := database.FindAll[model.StockLevel](tx.Where("location_id = ? AND variant_id = ANY(?)", locationID, variantIDs))
	return lo.KeyBy(levels, func(level model.StockLevel) uuid.UUID { return level.VariantID }), err
}
