package purchasing

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
	"parwell.app/server/internal/vendors"
	"parwell.app/server/internal/workflow"
)

const (
	refNoPrefix  = "PO"
	maxLineCount = 500
)

// OrderInput is the editable part of a draft.
type OrderInput struct {
	VendorID     uuid.UUID
	LocationID   uuid.UUID
	ExpectedDate *time.Time
	Note         string
	Lines        []LineInput
}

// LineInput is one line of a draft. QtyOrdered is in stock units. A nil Pack means single units at the variant's cost.
type LineInput struct {
	VariantID        uuid.UUID
	QtyOrdered       int
	Pack             *model.Pack
	VendorItemNumber string
}

// CreateOrder creates a draft with the next reference number.
func CreateOrder(ctx context.Context, db *database.Database, actor authorization.Actor, input OrderInput) (*Order, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*Order, error) {
		order, err := insertDraft(tx, actor, input, nil)
		if err != nil {
			return nil, err
		}
		return loadOrder(tx.DB, actor, order.ID, tx.Now)
	})
}

// UpdateOrder replaces a draft.
func UpdateOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, input OrderInput) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionEdit, func(s *step) error { return s.replaceDraft(input) })
}

// insertDraft stores a new draft. copiedFrom, when not nil, is the order that its lines come from.
func insertDraft(tx *database.Transaction, actor authorization.Actor, input OrderInput, copiedFrom *model.PurchaseOrder) (*model.PurchaseOrder, error) {
	if err := validateParties(tx, actor, input, lo.FromPtr(copiedFrom).VendorID); err != nil {
		return nil, err
	}
	rows, err := buildLines(tx, actor, input.Lines, nil)
	if err != nil {
		return nil, err
	}
	document, err := workflow.NewDocument(tx, actor, refNoPrefix, model.OrderDraft)
	if err != nil {
		return nil, err
	}
	order := &model.PurchaseOrder{Document: document, CreatedBy: actor.MemberID}
	applyInput(order, input)
	updateTotals(order, actor.Currency, rows)
	if err := tx.Create(order).Error; err != nil {
		return nil, fmt.Errorf("insert order %s: %w", order.ID, err)
	}
	lines, err := insertLines(tx, order, rows)
	if err != nil {
		return nil, err
	}
	entry := newEntry(order, activity.ActionCreated)
	if entry.After, err = describeDraft(tx, actor, order, lines); err != nil {
		return nil, err
	}
	if copiedFrom != nil {
		entry.After["copiedFrom"] = copiedFrom.RefNo
	}
	return order, activity.AppendEntry(tx, actor, entry)
}

func (s *step) replaceDraft(input OrderInput) error {
	if err := validateParties(s.tx, s.actor, input, s.order.VendorID); err != nil {
		return err
	}
	rows, err := buildLines(s.tx, s.actor, input.Lines, listVariantIDs(s.lines))
	if err != nil {
		return err
	}
	before, err := describeDraft(s.tx, s.actor, s.order, s.lines)
	if err != nil {
		return err
	}
	applyInput(s.order, input)
	updateTotals(s.order, s.actor.Currency, rows)
	if err := s.tx.Where("order_id = ?", s.order.ID).Delete(&model.OrderLine{}).Error; err != nil {
		return fmt.Errorf("delete lines of order %s: %w", s.order.ID, err)
	}
	if s.lines, err = insertLines(s.tx, s.order, rows); err != nil {
		return err
	}
	after, err := describeDraft(s.tx, s.actor, s.order, s.lines)
	s.entry.Before, s.entry.After = activity.DiffFields(before, after)
	s.entry.LocationIDs = lo.Uniq(append(s.entry.LocationIDs, s.order.LocationID))
	return err
}

// validateParties checks the vendor and the destination. A draft or a copy may keep a vendor that is archived.
func validateParties(tx *database.Transaction, actor authorization.Actor, input OrderInput, keptVendorID uuid.UUID) error {
	if _, err := location.HoldActive(tx, actor, input.LocationID, "locationId"); err != nil {
		return err
	}
	if err := actor.RequireLocation(input.LocationID); err != nil {
		return err
	}
	vendor, err := vendors.FindVendor(tx.DB, actor, input.VendorID)
	if err != nil {
		return err
	}
	if vendor.Archived && vendor.ID != keptVendorID {
		return apperror.NewFieldError("vendorId", vendor.Name+" is archived. Restore it or choose another vendor.")
	}
	return nil
}

func applyInput(order *model.PurchaseOrder, input OrderInput) {
	order.VendorID, order.LocationID = input.VendorID, input.LocationID
	order.ExpectedDate, order.Note = input.ExpectedDate, strings.TrimSpace(input.Note)
}

func buildLines(tx *database.Transaction, actor authorization.Actor, inputs []LineInput, keptVariantIDs []uuid.UUID) ([]model.OrderLine, error) {
	if len(inputs) > maxLineCount {
		return nil, apperror.NewFieldError("lines", fmt.Sprintf("An order can have at most %d lines.", maxLineCount))
	}
	variantIDs := lo.Map(inputs, func(input LineInput, _ int) uuid.UUID { return input.VariantID })
	variants, err := catalog.LoadLineVariants(tx, actor, variantIDs, keptVariantIDs)
	if err != nil {
		return nil, err
	}
	lines := make([]model.OrderLine, len(inputs))
	for index, input := range inputs {
		pack := lo.FromPtrOr(input.Pack, model.Pack{PackSize: 1, PackPrice: variants[index].UnitCost})
		if input.QtyOrdered%pack.PackSize != 0 {
			return nil, apperror.NewFieldError(fmt.Sprintf("lines.%d.qtyOrdered", index), fmt.Sprintf("Order whole packs of %d.", pack.PackSize))
		}
		lines[index] = model.OrderLine{
			ID: model.NewID(), OrgID: actor.OrgID, Position: index, VariantID: input.VariantID,
			VendorItemNumber: strings.TrimSpace(input.VendorItemNumber), QtyOrdered: input.QtyOrdered, Pack: pack,
		}
	}
	return lines, nil
}

func insertLines(tx *database.Transaction, order *model.PurchaseOrder, rows []model.OrderLine) ([]Line, error) {
	for index := range rows {
		rows[index].OrderID = order.ID
	}
	if err := database.InsertAll(tx.DB, rows); err != nil {
		return nil, err
	}
	return loadLines(tx.DB, order)
}

// describeDraft lists every editable field, so that an edit with an equal description changes nothing.
func describeDraft(tx *database.Transaction, actor authorization.Actor, order *model.PurchaseOrder, lines []Line) (model.Fields, error) {
	names, err := database.FindOne[Header](tx.Raw(`SELECT (SELECT name FROM vendors WHERE id = ?) AS vendor_name,
		(SELECT name FROM locations WHERE id = ?) AS location_name`, order.VendorID, order.LocationID))
	if err != nil {
		return nil, err
	}
	return model.Fields{
		"vendor": names.VendorName, "location": names.LocationName, "expectedDate": formatDate(order.ExpectedDate),
		"note": order.Note, "total": actor.Currency.FormatAmount(order.Total),
		"lines": lo.Map(lines, func(line Line, _ int) model.Fields {
			return model.Fields{
				"name": line.FormatItemName(), "sku": line.SKU, "vendorItemNumber": line.VendorItemNumber, "qtyOrdered": line.QtyOrdered,
				"unitCost": money.FormatUnitCost(line.GetUnitCost()), "packSize": line.PackSize, "packPrice": money.FormatUnitCost(line.PackPrice),
			}
		}),
	}, nil
}
