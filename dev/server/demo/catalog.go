package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/model"
)

type category struct {
	name     string
	icon     string
	products []product
}

type product struct {
	name     string
	unit     string
	variants []variant
}

type variant struct {
	name     string
	sku      string
	unitCost string
	// clinicThreshold is the reorder threshold at a clinic. Opening stock and the rate of use follow from it.
	clinicThreshold int
}

// The storeroom supplies three clinics, and stocks only what they use steadily.
const (
	storeroomThresholdFactor = 2
	minStoreroomThreshold    = 2
)

func (s *seeder) createCatalog(ctx context.Context) error {
	for _, category := range categories {
		s.advanceClock(time.Minute)
		created, err := catalog.CreateCategory(ctx, s.db, s.getOwner(), catalog.CategoryInput{Name: category.name, Icon: category.icon})
		if err != nil {
			return err
		}
		for _, product := range category.products {
			s.advanceClock(4 * time.Minute)
			if err := s.createProduct(ctx, created.ID, s.vendorIDsByCategory[category.name], product); err != nil {
				return err
			}
		}
	}
	return s.createSecondSourceItems(ctx)
}

func (s *seeder) createProduct(ctx context.Context, categoryID, vendorID uuid.UUID, product product) error {
	input := catalog.ProductInput{Name: product.name, Unit: product.unit, CategoryID: &categoryID, DefaultVendorID: &vendorID}
	for _, variant := range product.variants {
		input.Variants = append(input.Variants, catalog.VariantInput{
			Name: variant.name, SKU: variant.sku, UnitCost: decimal.RequireFromString(variant.unitCost),
			OpeningStock: s.buildOpeningStock(variant),
		})
	}
	created, err := catalog.CreateProduct(ctx, s.db, s.getOwner(), input)
	if err != nil {
		return err
	}
	for _, variant := range created.Variants {
		s.trackLevels(variant)
	}
	return s.createVendorItems(ctx, *created)
}

func (s *seeder) buildOpeningStock(variant variant) []catalog.OpeningStock {
	var openingStock []catalog.OpeningStock
	for _, location := range locations {
		threshold := variant.clinicThreshold
		if location.Name == storeroom {
			if threshold < minStoreroomThreshold {
				continue
			}
			threshold *= storeroomThresholdFactor
		}
		openingStock = append(openingStock, catalog.OpeningStock{
			LocationID: s.locationIDsByName[location.Name], ReorderThreshold: threshold,
			Quantity: threshold + 1 + s.random.IntN(2*threshold),
		})
	}
	return openingStock
}

func (s *seeder) trackLevels(variant model.Variant) {
	for locationName, locationID := range s.locationIDsByName {
		for _, level := range variant.StockLevels {
			if level.LocationID == locationID {
				s.levelsByLocation[locationName] = append(s.levelsByLocation[locationName], &stockLevel{StockLevel: level, sku: variant.SKU})
			}
		}
	}
}
