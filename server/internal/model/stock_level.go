package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
)

// StockLevelKey identifies a stock level.
type StockLevelKey struct {
	LocationID uuid.UUID `gorm:"primaryKey"`
	VariantID  uuid.UUID `gorm:"primaryKey"`
}

// FormatID returns the stock level's id in the API.
func (k StockLevelKey) FormatID() string {
	return k.LocationID.String() + "#" + k.VariantID.String()
}

// StockLevel is the quantity, value and threshold of one variant at one location.
type StockLevel struct {
	StockLevelKey
	OrgID            uuid.UUID `gorm:"primaryKey"`
	OnHand           int
	Value            decimal.Decimal
	ReorderThreshold int
	// Archived is true while the product, the variant or the location is archived.
	Archived      bool
	MovementCount int
	Version       int
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// IsLow reports whether the level warrants an alert. The is_low column holds the same rule for filters.
func (l StockLevel) IsLow() bool {
	return !l.Archived && l.ReorderThreshold > 0 && l.OnHand <= l.ReorderThreshold
}

// StockLevelDetail is a stock level with the catalog fields that describe it.
type StockLevelDetail struct {
	StockLevel
	LocationName string
	ProductID    uuid.UUID
	ProductName  string
	CategoryID   *uuid.UUID
	Unit         string
	VariantName  string
	SKU          string
	UnitCost     decimal.Decimal
	SortKey      string
}

// FormatItemName returns the name of the stocked variant.
func (l StockLevelDetail) FormatItemName() string {
	return FormatItemName(l.ProductName, l.VariantName)
}

// StockLevelDetailColumns is the select list of a StockLevelDetail. Decimals are cheaper to decode from text.
const StockLevelDetailColumns = `stock_levels.org_id, stock_levels.location_id, stock_levels.variant_id,
	stock_levels.on_hand, stock_levels.value::text, stock_levels.reorder_threshold, stock_levels.archived,
	stock_levels.movement_count, stock_levels.version, stock_levels.updated_at, locations.name AS location_name,
	variants.product_id, products.name AS product_name, products.category_id, products.unit,
	variants.name AS variant_name, variants.sku, variants.unit_cost::text, variants.sort_key`

// SelectStockLevelDetails starts a query for the organization's StockLevelDetail rows.
func SelectStockLevelDetails(query *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return JoinStockLevelDetails(query.Table("variants"), orgID)
}

// JoinStockLevelDetails is SelectStockLevelDetails for a query whose table, named variants, is already chosen.
func JoinStockLevelDetails(variants *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return variants.
		Select(StockLevelDetailColumns).
		Joins(`JOIN stock_levels ON stock_levels.variant_id = variants.id AND stock_levels.org_id = variants.org_id
			JOIN products ON products.id = variants.product_id
			JOIN locations ON locations.id = stock_levels.location_id`).
		Where("stock_levels.org_id = ?", orgID)
}

// SplitStockLevelKeys returns parallel arrays of keys, for use with unnest.
func SplitStockLevelKeys(keys []StockLevelKey) (locationIDs, variantIDs UUIDArray) {
	for _, key := range keys {
		locationIDs = append(locationIDs, key.LocationID)
		variantIDs = append(variantIDs, key.VariantID)
	}
	return locationIDs, variantIDs
}
