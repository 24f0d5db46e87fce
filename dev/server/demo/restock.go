package demo

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/model"
)

const (
	// targetFactor is the multiple of its threshold to which a low level is refilled.
	targetFactor = 3
	// usualLeadDays is under a week, so that each weekly order arrives before the next is placed.
	usualLeadDays = 2
)

// restockLocations refills each low level at the clinics, and then those that this left low at the storeroom.
func (s *seeder) restockLocations(ctx context.Context) error {
	for _, clinic := range clinics {
		if err := s.restockClinic(ctx, clinic.name); err != nil {
			return err
		}
	}
	return s.orderFromVendors(ctx, storeroom, s.listShortfalls(storeroom))
}

// restockClinic takes each shortfall from the storeroom when it has enough, and otherwise from a vendor.
func (s *seeder) restockClinic(ctx context.Context, clinicName string) error {
	transferLines, orderLines := lo.FilterReject(s.listShortfalls(clinicName), func(line plannedLine, _ int) bool {
		source, ok := s.findLevel(storeroom, line.sku)
		return ok && source.OnHand >= line.quantity
	})
	if len(transferLines) > 0 {
		plan := transferPlan{sourceName: storeroom, destinationName: clinicName, status: model.TransferCompleted, lines: transferLines}
		if err := s.runTransferPlan(ctx, plan); err != nil {
			return err
		}
	}
	return s.orderFromVendors(ctx, clinicName, orderLines)
}

func (s *seeder) orderFromVendors(ctx context.Context, locationName string, lines []plannedLine) error {
	for _, vendorLines := range lo.PartitionBy(lines, func(line plannedLine) uuid.UUID { return s.vendorItemsBySKU[line.sku].VendorID }) {
		plan := orderPlan{locationName: locationName, status: model.OrderReconciled, lines: vendorLines, leadDays: usualLeadDays}
		if err := s.runOrderPlan(ctx, plan); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) listShortfalls(locationName string) []plannedLine {
	return lo.FilterMap(s.levelsByLocation[locationName], func(level *stockLevel, _ int) (plannedLine, bool) {
		return plannedLine{sku: level.sku, quantity: targetFactor*level.ReorderThreshold - level.OnHand}, level.IsLow() && !level.isScripted
	})
}
