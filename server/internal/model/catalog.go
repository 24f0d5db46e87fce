package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Category groups products.
type Category struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	Name     string
	Icon     string
	Archived bool
}

// Product is a catalog entry. Its variants are what is stocked.
type Product struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	CategoryID      *uuid.UUID
	DefaultVendorID *uuid.UUID
	Name            string
	Unit            string
	Archived        bool
	Version         int
	SortKey         string
	Variants        []Variant `gorm:"-"`
	// DefaultVendorName is set only by queries that select it.
	DefaultVendorName *string `gorm:"->"`
}

// Variant is one size, shade or pack of a product.
type Variant struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	ProductID     uuid.UUID
	Name          string
	SKU           string
	NormalizedSKU string
	UnitCost      decimal.Decimal
	Archived      bool
	SortKey       string
	SearchText    string
	StockLevels   []StockLevel `gorm:"-"`
}

// FormatItemName returns the name by which users know a variant, such as "Nitrile gloves, M".
func FormatItemName(productName, variantName string) string {
	if variantName == "" {
		return productName
	}
	return productName + ", " + variantName
}
