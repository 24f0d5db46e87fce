package model

import (
	"time"

	"github.com/google/uuid"
)

// DocumentStatus is the stage of a purchase order or a transfer.
type DocumentStatus string

// Document holds the columns that purchase orders and transfers share.
type Document struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	// RefNumber is the number within RefNo, by which lists are ordered.
	RefNumber int32
	RefNo     string
	Status    DocumentStatus
	Note      string
	Version   int
	CreatedAt time.Time
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// GetDocument returns the shared columns of a type that embeds Document.
func (d *Document) GetDocument() *Document {
	return d
}

// LineItem describes the variant on a document's line.
type LineItem struct {
	ProductName string
	VariantName string
	SKU         string
	Unit        string
	Archived    bool
}

// LineItemColumns is the select list of a LineItem, over the variants and products tables.
const LineItemColumns = `products.name AS product_name, variants.name AS variant_name, variants.sku, products.unit,
	variants.archived OR products.archived AS archived`

// FormatItemName returns the name of the line's variant.
func (i LineItem) FormatItemName() string {
	return FormatItemName(i.ProductName, i.VariantName)
}
