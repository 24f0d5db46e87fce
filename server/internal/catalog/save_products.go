package catalog

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/searchtext"
)

// ProductChange pairs a stored product with what it becomes. Before is nil for a new product.
// After holds every variant, archived ones too, in display order.
type ProductChange struct {
	Before *model.Product
	After  *model.Product
}

// SaveProducts writes the products that differ from their stored state, with their variants and activity
// entries. It fills in each one's derived fields. The caller holds LockCatalog and has checked that SKUs are free.
func SaveProducts(tx *database.Transaction, actor authorization.Actor, changes []ProductChange, isDetail bool) error {
	names, err := loadReferencedNames(tx, actor)
	if err != nil {
		return err
	}

	var products []model.Product
	var variants []model.Variant
	var entries []model.ActivityEntry
	for _, change := range changes {
		deriveFields(change.After, actor.OrgID)
		entry := buildProductEntry(change, names)
		if len(entry.After) == 0 {
			continue
		}
		entry.IsDetail = isDetail
		change.After.Version++
		products, variants, entries = append(products, *change.After), append(variants, change.After.Variants...), append(entries, entry)
	}

	if err := database.UpsertAll(tx.DB, products); err != nil {
		return err
	}
	if err := database.UpsertAll(tx.DB, variants); err != nil {
		return err
	}
	return activity.AppendEntry(tx, actor, entries...)
}

// loadReferencedNames maps the id of each category and vendor to its name.
func loadReferencedNames(tx *database.Transaction, actor authorization.Actor) (map[uuid.UUID]string, error) {
	type namedRow struct {
		ID   uuid.UUID
		Name string
	}
	rows, err := database.FindAll[namedRow](tx.Raw(
		"SELECT id, name FROM categories WHERE org_id = ? UNION ALL SELECT id, name FROM vendors WHERE org_id = ?", actor.OrgID, actor.OrgID))
	return lo.SliceToMap(rows, func(row namedRow) (uuid.UUID, string) { return row.ID, row.Name }), err
}

func deriveFields(product *model.Product, orgID uuid.UUID) {
	product.OrgID = orgID
	product.Name, product.Unit = strings.TrimSpace(product.Name), strings.TrimSpace(product.Unit)
	// \x01 sorts below every printable character, so "Gloves" precedes "Gloves XL". The id breaks ties.
	product.SortKey = searchtext.BuildSortKey(product.Name) + "\x01" + product.ID.String()
	for index := range product.Variants {
		variant := &product.Variants[index]
		variant.OrgID, variant.ProductID = orgID, product.ID
		variant.Name, variant.SKU = strings.TrimSpace(variant.Name), strings.TrimSpace(variant.SKU)
		variant.NormalizedSKU = NormalizeSKU(variant.SKU)
		variant.SortKey = fmt.Sprintf("%s%06d", product.SortKey, index)
		variant.SearchText = searchtext.Fold(product.Name + " " + variant.Name + " " + variant.SKU)
	}
}

func buildProductEntry(change ProductChange, names map[uuid.UUID]string) model.ActivityEntry {
	entry := newProductEntry(change.After, activity.ActionCreated)
	entry.After = describeProduct(change.After, names)
	if change.Before != nil {
		entry.Action = activity.ActionUpdated
		entry.Before, entry.After = activity.DiffFields(describeProduct(change.Before, names), entry.After)
	}
	return entry
}

func newProductEntry(product *model.Product, action string) model.ActivityEntry {
	return model.ActivityEntry{EntityType: model.EntityProduct, EntityID: product.ID.String(), EntityName: product.Name, Action: action}
}

// describeProduct lists every editable field, so two products with equal descriptions need no write.
func describeProduct(product *model.Product, names map[uuid.UUID]string) model.Fields {
	variants := []model.Fields{}
	for _, variant := range product.Variants {
		if !variant.Archived {
			variants = append(variants, model.Fields{
				"id": variant.ID, "name": variant.Name, "sku": variant.SKU, "unitCost": money.FormatUnitCost(variant.UnitCost),
			})
		}
	}
	fields := model.Fields{"name": product.Name, "unit": product.Unit, "category": nil, "defaultVendor": nil, "variants": variants}
	if product.CategoryID != nil {
		fields["category"] = names[*product.CategoryID]
	}
	if product.DefaultVendorID != nil {
		fields["defaultVendor"] = names[*product.DefaultVendorID]
	}
	return fields
}
