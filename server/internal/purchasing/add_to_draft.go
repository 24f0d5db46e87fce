package purchasing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/vendors"
)

// ErrVendorRequired is returned when nothing says which vendor supplies a variant.
var ErrVendorRequired = apperror.New(apperror.KindInvalid, "vendor_required", "Choose a vendor for this item.")

// DraftLineInput names a variant to order for a location. A nil VendorID selects the variant's usual vendor.
type DraftLineInput struct {
	model.StockLevelKey
	VendorID *uuid.UUID
}

// AddToDraft puts a variant on the actor's newest draft for its vendor and location, or on a new draft.
// A variant that is on that draft already is left as it is.
func AddToDraft(ctx context.Context, db *database.Database, actor authorization.Actor, input DraftLineInput) (*Order, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Order, error) {
		// Two quick taps must not each find no draft and create one.
		if err := tx.AcquireLock("draft-order:" + actor.MemberID.String()); err != nil {
			return nil, err
		}
		vendorID, err := chooseVendor(tx, actor, input)
		if err != nil {
			return nil, err
		}
		line, err := proposeLine(tx, actor, input.StockLevelKey, vendorID)
		if err != nil {
			return nil, err
		}
		drafts, err := database.FindAll[model.PurchaseOrder](tx.
			Where("org_id = ? AND status = ? AND created_by = ?", actor.OrgID, model.OrderDraft, actor.MemberID).
			Where("vendor_id = ? AND location_id = ?", vendorID, input.LocationID).
			Order("ref_number DESC").Limit(1).Scopes(database.LockForUpdate("purchase_orders")))
		if err != nil {
			return nil, err
		}
		ctx := database.WithTransaction(ctx, tx)
		if len(drafts) == 0 {
			return CreateOrder(ctx, db, actor, OrderInput{VendorID: vendorID, LocationID: input.LocationID, Lines: []LineInput{line}})
		}
		return runStep(ctx, db, actor, Target{OrderID: drafts[0].ID}, ActionEdit, func(s *step) error { return s.appendLine(line) })
	})
}

func (s *step) appendLine(added LineInput) error {
	if slices.Contains(listVariantIDs(s.lines), added.VariantID) {
		return nil
	}
	lines := lo.Map(s.lines, func(line Line, _ int) LineInput { return copyLine(line, line.QtyOrdered) })
	return s.replaceDraft(OrderInput{
		VendorID: s.order.VendorID, LocationID: s.order.LocationID, ExpectedDate: s.order.ExpectedDate,
		Note: s.order.Note, Lines: append(lines, added),
	})
}

// chooseVendor prefers the input's vendor, then the product's default vendor, then the only vendor with a price.
func chooseVendor(tx *database.Transaction, actor authorization.Actor, input DraftLineInput) (uuid.UUID, error) {
	variant, err := catalog.GetVariant(tx.DB, actor, input.VariantID)
	if err != nil {
		return uuid.Nil, err
	}
	if input.VendorID != nil {
		return *input.VendorID, nil
	}
	candidates, err := database.FindAll[model.Vendor](tx.Where("org_id = ? AND NOT archived", actor.OrgID).
		Where("(id = ? OR id IN (SELECT vendor_id FROM vendor_items WHERE variant_id = ?))", lo.FromPtr(variant.DefaultVendorID), variant.ID))
	if err != nil {
		return uuid.Nil, err
	}
	for _, vendor := range candidates {
		if len(candidates) == 1 || vendor.ID == lo.FromPtr(variant.DefaultVendorID) {
			return vendor.ID, nil
		}
	}
	return uuid.Nil, ErrVendorRequired
}

// proposeLine orders, in the vendor's cheapest pack, enough to bring stock to twice its threshold, and at least one pack.
func proposeLine(tx *database.Transaction, actor authorization.Actor, key model.StockLevelKey, vendorID uuid.UUID) (LineInput, error) {
	levels, err := database.FindAll[model.StockLevel](tx.Where("org_id = ? AND location_id = ? AND variant_id = ?", actor.OrgID, key.LocationID, key.VariantID))
	if err != nil {
		return LineInput{}, err
	}
	level := lo.FirstOrEmpty(levels)
	line := LineInput{VariantID: key.VariantID, QtyOrdered: lo.Clamp(2*level.ReorderThreshold-level.OnHand, 1, stock.MaxQuantity)}
	items, err := vendors.ListItems(tx.DB, actor, &vendorID, []uuid.UUID{key.VariantID})
	if err != nil || len(items) == 0 {
		return line, err
	}
	item := items[0]
	line.QtyOrdered, line.Pack, line.VendorItemNumber = item.RoundUpToPacks(line.QtyOrdered), &item.Pack, item.ItemNumber
	return line, nil
}
