// Package catalog manages categories, products and variants.
package catalog

import (
	"strings"

	"golang.org/x/text/unicode/norm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
)

// LockCatalog serializes the organization's changes to products, categories and locations, so that a check
// such as "this SKU is free" still holds at commit. A transaction takes it before it locks any stock level.
func LockCatalog(tx *database.Transaction, actor authorization.Actor) error {
	return tx.AcquireLock("catalog:" + actor.OrgID.String())
}

// NormalizeSKU returns the form in which SKUs are compared: without case or outer spaces, and with accents composed.
func NormalizeSKU(sku string) string {
	return norm.NFC.String(strings.ToLower(strings.TrimSpace(sku)))
}
