package catalog

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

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
	categories, err := database.FindAll[model.Category](tx.Where("org_id = ?", actor.OrgID))
	if err != nil {
		return err
	}
	categoryNames := map[uuid.UUID]string{}
	for _, category := range categories {
		categoryNames[category.ID] = category.Name
	}

	var products []model.Product
	var variants []model.Variant
	var entries []model.ActivityEntry
	for _, change := range changes {
		deriveFields(change.After, actor.OrgID)
		entry := buildProductEntry(change, categoryNames)
		if len(entry.After) == 0 {
			continue
		}
		entry.IsDetail = isDetail
		change.After.Version++
		products, variants, entries = append(products, *change.After), append(variants, change.After.Variants...), append(entries, entry)
	}

	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, UpdateAll: true}
	if err := database.InsertAll(tx.Clauses(upsert), products); err != nil {
		return err
	}
	if err := database.InsertAll(tx.Clauses(upsert), variants); err != nil {
		return err
	}
	return activity.AppendEntry(tx, actor, entries...)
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

func buildProductEntry(change ProductChange, categoryNames map[uuid.UUID]string) model.ActivityEntry {
	entry := newProductEntry(change.After, activity.ActionCreated)
	entry.After = describeProduct(change.After, categoryNames)
	if change.Before != nil {
		entry.Action = activity.ActionUpdated
		entry.Before, entry.After = activity.DiffFields(describeProduct(change.Before, categoryNames), entry.After)
	}
	return entry
}

func newProductEntry(product *model.Product, action string) model.ActivityEntry {
	return model.ActivityEntry{EntityType: model.EntityProduct, EntityID: product.ID.String(), EntityName: product.Name, Action: action}
}

// describeProduct lists every editable field, so two products with equal descriptions need no write.
func describeProduct(product *model.Product, categoryNames map[uuid.UUID]string) model.Fields {
	variants := []model.Fields{}
	for _, variant := range product.Variants {
		if !variant.Archived {
			variants = append(variants, model.Fields{
				"id": variant.ID, "name": variant.Name, "sku": variant.SKU, "unitCost": money.FormatUnitCost(variant.UnitCost),
			})
		}
	}
	fields := model.Fields{"name": product.Name, "unit": product.Unit, "category": nil, "variants": variants}
	if product.CategoryID != nil {
		fields["category"] = categoryNames[*product.CategoryID]
	}
	return fields
}
