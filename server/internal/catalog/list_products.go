package catalog

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/searchtext"
)

// categoryOrder sorts by category name and puts uncategorized products last.
const categoryOrder = `coalesce('0' || lower(categories.name), '1') COLLATE "C"`

// ProductFilter narrows ListProducts. Archived selects archived products in place of active ones.
type ProductFilter struct {
	CategoryID *uuid.UUID
	Search     string
	Archived   bool
}

type productRow struct {
	model.Product
	CategoryOrder string
}

type productCursor struct {
	CategoryOrder string
	SortKey       string
}

var productKeyset = database.Keyset[productRow, productCursor]{
	OrderBy:   "category_order, products.sort_key",
	GetCursor: func(row productRow) productCursor { return productCursor{row.CategoryOrder, row.SortKey} },
	SeekAfter: func(query *gorm.DB, cursor productCursor) *gorm.DB {
		return query.Where("("+categoryOrder+", products.sort_key) > (?, ?)", cursor.CategoryOrder, cursor.SortKey)
	},
}

// ListProducts returns products by category and name, each with its active variants that match the search.
func ListProducts(ctx context.Context, db *database.Database, actor authorization.Actor, filter ProductFilter, request database.PageRequest) (database.Page[model.Product], error) {
	selectMatchingVariants := func() *gorm.DB {
		return db.Query(ctx).Model(&model.Variant{}).
			Where("org_id = ? AND NOT archived", actor.OrgID).
			Scopes(searchtext.MatchWords("search_text", filter.Search))
	}
	query := db.Query(ctx).Table("products").
		Select("products.*, "+categoryOrder+" AS category_order").
		Joins("LEFT JOIN categories ON categories.id = products.category_id").
		Where("products.org_id = ? AND products.archived = ?", actor.OrgID, filter.Archived)
	if filter.CategoryID != nil {
		query = query.Where("products.category_id = ?", *filter.CategoryID)
	}
	if filter.Search != "" {
		query = query.Where("products.id IN (?)", selectMatchingVariants().Select("product_id"))
	}
	page, err := database.FindPage(query, productKeyset, request)
	if err != nil {
		return database.Page[model.Product]{}, err
	}

	productIDs := model.UUIDArray(lo.Map(page.Items, func(row productRow, _ int) uuid.UUID { return row.ID }))
	variants, err := database.FindAll[model.Variant](selectMatchingVariants().Where("product_id = ANY(?)", productIDs).Order("sort_key"))
	if err != nil {
		return database.Page[model.Product]{}, err
	}
	variantsByProduct := lo.GroupBy(variants, func(variant model.Variant) uuid.UUID { return variant.ProductID })
	products := lo.Map(page.Items, func(row productRow, _ int) model.Product {
		row.Variants = variantsByProduct[row.ID]
		return row.Product
	})
	return database.Page[model.Product]{Items: products, NextCursor: page.NextCursor}, nil
}
