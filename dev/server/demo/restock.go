package demo

import (
	"context"
	"time"

	"parwell.app/server/internal/model"
)

// targetFactor is the multiple of its threshold to which a low level is refilled.
const targetFactor = 3

// restockLocations refills each low level at the clinics, and then those that this left low at the storeroom.
func (s *seeder) restockLocations(ctx context.Context) error {
	for _, clinic := range clinics {
		for _, level := range s.levelsByLocation[clinic.name] {
			if level.IsLow() {
				if err := s.restockClinicLevel(ctx, clinic, level); err != nil {
					return err
				}
			}
		}
	}
	for _, level := range s.levelsByLocation[storeroom] {
		if level.IsLow() {
			if err := s.receiveDelivery(ctx, managerEmail, level); err != nil {
				return err
			}
		}
	}
	return nil
}

// restockClinicLevel takes the shortfall from the storeroom when it has enough, and otherwise from a supplier.
func (s *seeder) restockClinicLevel(ctx context.Context, clinic clinic, level *stockLevel) error {
	quantity := calculateShortfall(level)
	source, ok := s.findLevel(storeroom, level.sku)
	if !ok || source.OnHand < quantity {
		return s.receiveDelivery(ctx, clinic.managerEmail, level)
	}
	s.advanceClock(time.Minute)
	if err := s.adjustLevel(ctx, clinic.managerEmail, source, -quantity, model.ReasonOther, "Sent to "+clinic.name); err != nil {
		return err
	}
	s.advanceClock(time.Minute)
	return s.adjustLevel(ctx, clinic.managerEmail, level, quantity, model.ReasonOther, "From "+storeroom)
}

func (s *seeder) receiveDelivery(ctx context.Context, email string, level *stockLevel) error {
	s.advanceClock(time.Minute)
	return s.adjustLevel(ctx, email, level, calculateShortfall(level), model.ReasonOther, "Supplier delivery")
}

func calculateShortfall(level *stockLevel) int {
	return targetFactor*level.ReorderThreshold - level.OnHand
}
