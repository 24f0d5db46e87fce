package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/vendors"
)

const secondSourceName = "Badger Medical Wholesale"

type vendor struct {
	vendors.Input
	itemNumberPrefix string
	// categoryNames lists the categories whose products have this default vendor.
	categoryNames []string
}

var vendorList = []vendor{
	{vendors.Input{
		Name: "Midwest Dental Supply", ContactName: "Karen Lindqvist", Email: "orders@midwestdental.test", Phone: "(608) 555-0142",
		AccountNumber: "LDG-20418", Notes: "Free shipping over $250. Orders placed by 2 pm ship the same day.",
	}, "MD", []string{"Gloves", "Masks and gowns", "Disposables", "Sterilization", "Cleaning"}},
	{vendors.Input{
		Name: "Halden Pharmaceuticals", ContactName: "Andre Whitfield", Email: "service@haldenpharma.test", Phone: "(312) 555-0177",
		AccountNumber: "7730-514", Notes: "Needs a copy of the state license each January.",
	}, "HP", []string{"Anesthetics", "Rinses and irrigants"}},
	{vendors.Input{
		Name: "Brightline Restoratives", ContactName: "Inés Carvalho", Email: "sales@brightline.test", Phone: "(414) 555-0119", AccountNumber: "C-88127",
	}, "BR", []string{"Restorative", "Burs and instruments", "Endodontics", "Impressions and lab"}},
	{vendors.Input{
		Name: "Evergreen Hygiene Products", ContactName: "Joel Park", Email: "joel@evergreenhygiene.test", Phone: "(651) 555-0163", AccountNumber: "40926",
	}, "EH", []string{"Hygiene", "Imaging"}},
	{vendors.Input{Name: "Capitol Office Products", Phone: "(608) 555-0108", Notes: "Orders by phone only."}, "CO", []string{"Front office"}},
	{vendors.Input{
		Name: secondSourceName, ContactName: "Ruth Adeyemi", Email: "wholesale@badgermedical.test", Phone: "(920) 555-0151",
		Notes: "Second source for gloves and masks when Midwest is out.",
	}, "BM", nil},
}

// caseSizes holds the stock units in a case of each product that is bought by the case.
var caseSizes = map[string]int{
	"Nitrile exam gloves": 10, "Level 3 earloop masks": 10, "Saliva ejectors": 10, "High-volume suction tips": 10,
	"Non-woven gauze": 25, "Surface disinfectant wipes": 12, "Hand sanitizer": 12, "Printer paper": 10,
}

var (
	secondSourceSKUs = []string{"GLV-NIT-S", "GLV-NIT-M", "GLV-NIT-L", "MSK-L3-BLU", "MSK-N95"}
	repricedSKUs     = []string{"GLV-NIT-S", "GLV-NIT-M", "GLV-NIT-L"}

	casePriceFactor         = decimal.RequireFromString("0.96")
	secondSourcePriceFactor = decimal.RequireFromString("1.12")
	priceIncreaseFactor     = decimal.RequireFromString("1.08")
)

func (s *seeder) createVendors(ctx context.Context) error {
	for _, vendor := range vendorList {
		s.advanceClock(2 * time.Minute)
		created, err := vendors.CreateVendor(ctx, s.db, s.getOwner(), vendor.Input)
		if err != nil {
			return err
		}
		s.vendorsByID[created.ID] = vendor
		for _, categoryName := range vendor.categoryNames {
			s.vendorIDsByCategory[categoryName] = created.ID
		}
	}
	return nil
}

// createVendorItems records the default vendor's price for each variant of product.
func (s *seeder) createVendorItems(ctx context.Context, product model.Product) error {
	for _, variant := range product.Variants {
		pack := model.Pack{PackSize: 1, PackPrice: variant.UnitCost}
		if caseSize, ok := caseSizes[product.Name]; ok {
			pack = scalePrice(model.Pack{PackSize: caseSize, PackPrice: variant.UnitCost.Mul(decimal.NewFromInt(int64(caseSize)))}, casePriceFactor)
		}
		item, err := s.createVendorItem(ctx, model.VendorItem{VendorID: *product.DefaultVendorID, VariantID: variant.ID, Pack: pack})
		if err != nil {
			return err
		}
		s.vendorItemsBySKU[variant.SKU] = item
	}
	return nil
}

func (s *seeder) createSecondSourceItems(ctx context.Context) error {
	vendorID, _ := lo.FindKeyBy(s.vendorsByID, func(_ uuid.UUID, vendor vendor) bool { return vendor.Name == secondSourceName })
	for _, sku := range secondSourceSKUs {
		usual := s.vendorItemsBySKU[sku]
		item := model.VendorItem{VendorID: vendorID, VariantID: usual.VariantID, Pack: scalePrice(usual.Pack, secondSourcePriceFactor)}
		if _, err := s.createVendorItem(ctx, item); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createVendorItem(ctx context.Context, item model.VendorItem) (*model.VendorItem, error) {
	itemNumber := fmt.Sprintf("%s-%d", s.vendorsByID[item.VendorID].itemNumberPrefix, 100_000+s.random.IntN(900_000))
	return vendors.CreateItem(ctx, s.db, s.getOwner(), item.VendorID, vendors.ItemInput{VariantID: item.VariantID, ItemNumber: itemNumber, Pack: item.Pack})
}

func (s *seeder) raisePrices(ctx context.Context) (err error) {
	for _, sku := range repricedSKUs {
		s.advanceClock(time.Minute)
		item := s.vendorItemsBySKU[sku]
		input := vendors.ItemInput{VariantID: item.VariantID, ItemNumber: item.ItemNumber, Pack: scalePrice(item.Pack, priceIncreaseFactor)}
		if s.vendorItemsBySKU[sku], err = vendors.UpdateItem(ctx, s.db, s.actorsByEmail[managerEmail], item.ID, input); err != nil {
			return err
		}
	}
	return nil
}

func scalePrice(pack model.Pack, factor decimal.Decimal) model.Pack {
	pack.PackPrice = pack.PackPrice.Mul(factor).Round(1)
	return pack
}
