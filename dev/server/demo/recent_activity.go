package demo

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"parwell.app/server/internal/model"
)

const (
	// recentActivityDuration, like every age within it, counts office hours only.
	recentActivityDuration = 4 * time.Hour
	// depletionDayCount is the number of workdays over which the levels of recentRemovals are used up.
	depletionDayCount = 10
)

// recentRemoval is a scripted removal that leaves a level at onHandAfter.
type recentRemoval struct {
	age          time.Duration
	email        string
	locationName string
	sku          string
	onHandAfter  int
	reason       model.MovementReason
	note         string
}

// recentRemovals leaves something low or out at every location, whatever the random history did.
var recentRemovals = []recentRemoval{
	{215 * time.Minute, managerEmail, storeroom, "STR-IND-BIO", 3, model.ReasonCountCorrection, "Recounted the top shelf"},
	{170 * time.Minute, riversideManagerEmail, riverside, "ANE-BUP-05", 0, model.ReasonExpired, "Past its date, sent for disposal"},
	{128 * time.Minute, northgateStaffEmail, northgate, "END-GP-25", 1, model.ReasonUsed, ""},
	{96 * time.Minute, staffEmail, downtown, "RES-CEM-RES", 0, model.ReasonUsed, ""},
	{71 * time.Minute, riversideStaffEmail, riverside, "IMP-ALG", 2, model.ReasonUsed, ""},
	{47 * time.Minute, northgateStaffEmail, northgate, "HYG-SLT", 0, model.ReasonUsed, ""},
	{26 * time.Minute, staffEmail, downtown, "ANE-TOP-MNT", 1, model.ReasonUsed, ""},
	{8 * time.Minute, staffEmail, downtown, "GLV-NIT-M", 7, model.ReasonUsed, ""},
}

// depleteScriptedLevels uses one workday's share of each level in recentRemovals, so that its removal takes one unit.
func (s *seeder) depleteScriptedLevels(ctx context.Context) error {
	remainingDayCount := workdayCount - s.dayIndex
	if remainingDayCount > depletionDayCount {
		return nil
	}
	for _, removal := range recentRemovals {
		level, ok := s.findLevel(removal.locationName, removal.sku)
		if !ok {
			return fmt.Errorf("%s has no stock level of %s", removal.locationName, removal.sku)
		}
		level.isScripted = true
		if quantity := (level.OnHand - removal.onHandAfter - 1) / remainingDayCount; quantity > 0 {
			s.advanceClock(5 * time.Minute)
			if err := s.adjustLevel(ctx, removal.email, level, -quantity, model.ReasonUsed, ""); err != nil {
				return err
			}
		}
	}
	return nil
}

// recordRecentActivity runs the recent removals, orders and transfers in chronological order.
func (s *seeder) recordRecentActivity(ctx context.Context, now time.Time) error {
	stepsByAge := map[time.Duration]func() error{}
	for _, removal := range recentRemovals {
		stepsByAge[removal.age] = func() error { return s.recordRemoval(ctx, removal) }
	}
	for age, plan := range recentOrders {
		stepsByAge[age] = func() error { return s.runOrderPlan(ctx, plan) }
	}
	for age, plan := range recentTransfers {
		stepsByAge[age] = func() error { return s.runTransferPlan(ctx, plan) }
	}
	for _, age := range slices.Backward(slices.Sorted(maps.Keys(stepsByAge))) {
		s.setClock(subtractOfficeTime(now, age))
		if err := stepsByAge[age](); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) recordRemoval(ctx context.Context, removal recentRemoval) error {
	level, ok := s.findLevel(removal.locationName, removal.sku)
	if !ok || level.OnHand <= removal.onHandAfter {
		return fmt.Errorf("%s must have more than %d of %s before the recent activity", removal.locationName, removal.onHandAfter, removal.sku)
	}
	return s.adjustLevel(ctx, removal.email, level, removal.onHandAfter-level.OnHand, removal.reason, removal.note)
}
