// Package picker lists variants for the lines of orders, transfers and vendor items.
package picker

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
	"parwell.app/server/internal/vendors"
)

// Query selects variants. VendorID and LocationID do not filter; they add prices and quantities.
type Query struct {
	Search     string
	VariantID  *uuid.UUID
	VendorID   *uuid.UUID
	LocationID *uuid.UUID
}

// Option is a variant with what the Query asked about it. IsLow is nil at a location that is not the actor's.
type Option struct {
	catalog.VariantSummary
	OnHand      *int               `gorm:"-"`
	IsLow       *bool              `gorm:"-"`
	VendorItems []model.VendorItem `gorm:"-"`
	LastPrice   *vendors.LastPrice `gorm:"-"`
}

var optionKeyset = database.Keyset[Option, string]{
	OrderBy:   "variants.sort_key",
	GetCursor: func(option Option) string { return option.SortKey },
	SeekAfter: func(query *gorm.DB, sortKey string) *gorm.DB { return query.Where("variants.sort_key > ?", sortKey) },
}

// ListVariants returns active variants by name.
func ListVariants(ctx context.Context, db *database.Database, actor authorization.Actor, selection Query, request database.PageRequest) (database.Page[Option], error) {
	if err := authorizeQuery(actor, selection); err != nil {
		return database.Page[Option]{}, err
	}
	query := catalog.SelectVariantSummaries(db.Query(ctx), actor).
		Where("NOT variants.archived AND NOT products.archived").
		Scopes(searchtext.MatchWords("variants.search_text", selection.Search))
	if selection.VariantID != nil {
		query = query.Where("variants.id = ?", *selection.VariantID)
	}
	page, err := database.FindPage(query, optionKeyset, request)
	if err == nil && selection.LocationID != nil {
		err = addQuantities(db.Query(ctx), actor, *selection.LocationID, page.Items)
	}
	if err == nil && selection.VendorID != nil {
		err = addPrices(db.Query(ctx), actor, *selection.VendorID, page.Items)
	}
	return page, err
}

func authorizeQuery(actor authorization.Actor, selection Query) error {
	if selection.VendorID != nil && !actor.HasScreen(model.ScreenVendors) && !actor.HasScreen(model.ScreenPurchaseOrders) {
		return apperror.ErrForbidden
	}
	if selection.LocationID != nil && !actor.HasScreen(model.ScreenTransfers) {
		return actor.RequireLocation(*selection.LocationID)
	}
	return nil
}

func addQuantities(query *gorm.DB, actor authorization.Actor, locationID uuid.UUID, options []Option) error {
	levels, err := database.FindAll[model.StockLevel](query.
		Where("org_id = ? AND location_id = ? AND variant_id = ANY(?)", actor.OrgID, locationID, listVariantIDs(options)))
	if err != nil {
		return err
	}
	levelsByVariant := lo.KeyBy(levels, func(level model.StockLevel) uuid.UUID { return level.VariantID })
	for index := range options {
		level := levelsByVariant[options[index].ID]
		options[index].OnHand = &level.OnHand
		if actor.HasLocation(locationID) {
			options[index].IsLow = new(level.IsLow())
		}
	}
	return nil
}

func addPrices(query *gorm.DB, actor authorization.Actor, vendorID uuid.UUID, options []Option) error {
	variantIDs := listVariantIDs(options)
	items, err := vendors.ListItems(query, actor, &vendorID, variantIDs)
	if err != nil {
		return err
	}
	lastPrices, err := vendors.FindLastPrices(query, actor, variantIDs)
	if err != nil {
		return err
	}
	itemsByVariant := lo.GroupBy(items, func(item model.VendorItem) uuid.UUID { return item.VariantID })
	for index, option := range options {
		options[index].VendorItems, options[index].LastPrice = itemsByVariant[option.ID], lastPrices[option.ID]
	}
	return nil
}

func listVariantIDs(options []Option) model.UUIDArray {
	return lo.Map(options, func(option Option, _ int) uuid.UUID { return option.ID })
}
