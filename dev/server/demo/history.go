package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"parwell.app/server/internal/model"
)

const (
	workdayCount    = 86
	workdaysPerWeek = 5
	openingTime     = 8 * time.Hour
	useDuration     = 8 * time.Hour
	// lossInterval is the mean number of workdays between losses at one clinic.
	lossInterval = 12
	// countInterval is the number of workdays between spot counts.
	countInterval = 20
)

type loss struct {
	reason model.MovementReason
	note   string
	skus   []string
}

var losses = []loss{
	{model.ReasonDamaged, "Crushed in transit", []string{"GLV-NIT-L", "MSK-L3-BLU", "DSP-CUP", "STR-PCH-M"}},
	{model.ReasonDamaged, "Packaging torn, no longer sterile", []string{"DSP-GZE-22", "SUR-SUT-40", "ANE-NDL-27L"}},
	{model.ReasonExpired, "Found during the shelf check", []string{"ANE-MEP-3", "RES-CMP-B1", "RES-BND", "HYG-VAR-CAR", "IMP-PVS-LT"}},
}

// listWorkdays returns the start of the last workdayCount weekdays that ended before the recent activity, oldest first.
func listWorkdays(now time.Time) ([]time.Time, error) {
	zone, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %s: %w", timeZone, err)
	}
	year, month, dayOfMonth := now.Add(-recentActivityDuration).In(zone).Date()
	day := time.Date(year, month, dayOfMonth, 0, 0, 0, 0, zone)
	var workdays []time.Time
	for len(workdays) < workdayCount {
		day = day.AddDate(0, 0, -1)
		if day.Weekday() != time.Saturday && day.Weekday() != time.Sunday {
			workdays = append(workdays, day)
		}
	}
	slices.Reverse(workdays)
	return workdays, nil
}

func (s *seeder) simulateWorkday(ctx context.Context, workday time.Time, dayIndex int) error {
	s.setClock(workday.Add(openingTime))
	if dayIndex%workdaysPerWeek == workdaysPerWeek-2 {
		if err := s.restockLocations(ctx); err != nil {
			return err
		}
	}
	if err := s.recordUses(ctx); err != nil {
		return err
	}
	for _, clinic := range clinics {
		if s.random.IntN(lossInterval) == 0 {
			if err := s.recordLoss(ctx, clinic); err != nil {
				return err
			}
		}
		if dayIndex%countInterval == countInterval-1 {
			if err := s.recordCount(ctx, clinic); err != nil {
				return err
			}
		}
	}
	return nil
}

// recordUses spreads the clinics' uses over the day in random order.
func (s *seeder) recordUses(ctx context.Context) error {
	var uses []clinic
	for _, candidate := range clinics {
		uses = append(uses, slices.Repeat([]clinic{candidate}, candidate.dailyUseCount-2+s.random.IntN(5))...)
	}
	s.random.Shuffle(len(uses), func(left, right int) { uses[left], uses[right] = uses[right], uses[left] })
	for _, clinic := range uses {
		s.advanceClock(useDuration / time.Duration(len(uses)))
		level := s.pickLevel(clinic.name)
		quantity := min(1+s.random.IntN(1+level.ReorderThreshold/3), level.OnHand)
		if err := s.adjustLevel(ctx, clinic.staffEmail, level, -quantity, model.ReasonUsed, ""); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) recordLoss(ctx context.Context, clinic clinic) error {
	loss := losses[s.random.IntN(len(losses))]
	level, ok := s.findLevel(clinic.name, loss.skus[s.random.IntN(len(loss.skus))])
	if !ok || level.OnHand == 0 {
		return nil
	}
	s.advanceClock(10 * time.Minute)
	return s.adjustLevel(ctx, clinic.staffEmail, level, -1, loss.reason, loss.note)
}

// recordCount corrects the few levels that a spot count finds wrong, more often short than over.
func (s *seeder) recordCount(ctx context.Context, clinic clinic) error {
	for _, difference := range []int{-1, 1, -1} {
		s.advanceClock(5 * time.Minute)
		err := s.adjustLevel(ctx, clinic.managerEmail, s.pickLevel(clinic.name), difference, model.ReasonCountCorrection, "Monthly spot count")
		if err != nil {
			return err
		}
	}
	return nil
}
