package stock

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
)

// isListedCondition keeps an archived item in lists and totals until its last unit is gone.
const isListedCondition = "(NOT stock_levels.archived OR stock_levels.on_hand > 0)"

// Filter narrows ListLevels. A zero field does not filter.
type Filter struct {
	LocationID *uuid.UUID
	CategoryID *uuid.UUID
	Search     string
	LowStock   bool
	OutOfStock bool
}

type levelCursor struct {
	SortKey      string
	LocationName string
}

func newLevelKeyset(filter Filter) database.Keyset[model.StockLevelDetail, levelCursor] {
	keyset := database.Keyset[model.StockLevelDetail, levelCursor]{
		OrderBy: "variants.sort_key, locations.name",
		GetCursor: func(level model.StockLevelDetail) levelCursor {
			return levelCursor{SortKey: level.SortKey, LocationName: level.LocationName}
		},
		SeekAfter: func(query *gorm.DB, cursor levelCursor) *gorm.DB {
			// An index cannot serve a comparison across two tables, so the first condition starts the scan.
			return query.Where("variants.sort_key >= ? AND (variants.sort_key, locations.name) > (?, ?)",
				cursor.SortKey, cursor.SortKey, cursor.LocationName)
		},
	}
	if filter.LocationID != nil {
		// Within one location the index order is final, which saves a sort.
		keyset.OrderBy = "variants.sort_key"
	}
	return keyset
}

// ListLevels returns the stock levels at the actor's locations by product name, variant and location.
func ListLevels(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, page database.PageRequest) (database.Page[model.StockLevelDetail], error) {
	query := model.JoinStockLevelDetails(selectMatchingVariants(db.Query(ctx), actor, filter.Search), actor.OrgID).
		Where(isListedCondition).
		Scopes(actor.RestrictToLocations("stock_levels.location_id", filter.LocationID))
	if filter.CategoryID != nil {
		query = query.Where("products.category_id = ?", *filter.CategoryID)
	}
	if filter.LowStock || filter.OutOfStock {
		query = query.Where("stock_levels.is_low")
	}
	if filter.OutOfStock {
		query = query.Where("stock_levels.on_hand = 0")
	}
	return database.ScanPage(query, newLevelKeyset(filter), page)
}

// selectMatchingVariants sorts the matches before they are joined, so that only one page of them is.
func selectMatchingVariants(query *gorm.DB, actor authorization.Actor, search string) *gorm.DB {
	if search == "" {
		return query.Table("variants")
	}
	matches := query.Table("variants").Where("org_id = ?", actor.OrgID).Scopes(searchtext.MatchWords("search_text", search)).Order("sort_key")
	return query.Table("(?) AS variants", matches)
}

// GetLevel returns a stock level at one of the actor's locations.
func GetLevel(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey) (*model.StockLevelDetail, error) {
	level, err := database.FindOne[model.StockLevelDetail](selectLevel(db.Query(ctx), actor, key))
	if err != nil {
		return nil, err
	}
	if err := actor.RequireLocation(key.LocationID); err != nil {
		return nil, err
	}
	return level, nil
}

func selectLevel(query *gorm.DB, actor authorization.Actor, key model.StockLevelKey) *gorm.DB {
	return model.SelectStockLevelDetails(query, actor.OrgID).
		Where("stock_levels.location_id = ? AND stock_levels.variant_id = ?", key.LocationID, key.VariantID)
}

// LocationQuantity is all that a member may know about a variant at a location that is not theirs.
type LocationQuantity struct {
	model.StockLevelKey
	LocationName string
	OnHand       int
}

// ListOtherLocations returns the quantity of a level's variant at the actor's other locations,
// or at every other location when the actor has the Transfers screen.
func ListOtherLocations(ctx context.Context, db *database.Database, actor authorization.Actor, key model.StockLevelKey) ([]LocationQuantity, error) {
	if _, err := GetLevel(ctx, db, actor, key); err != nil {
		return nil, err
	}
	query := db.Query(ctx).Table("stock_levels").
		Select("location_id, variant_id, locations.name AS location_name, on_hand").
		Joins("JOIN locations ON locations.id = stock_levels.location_id").
		Where("variant_id = ? AND location_id <> ?", key.VariantID, key.LocationID).
		Where(isListedCondition).
		Order("lower(locations.name)")
	if !actor.HasScreen(model.ScreenTransfers) {
		query = query.Scopes(actor.RestrictToLocations("location_id", nil))
	}
	return database.FindAll[LocationQuantity](query)
}
