package demo

import (
	"context"
	"slices"
	"time"

	"parwell.app/server/internal/model"
)

const (
	workdayCount    = 86
	workdaysPerWeek = 5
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

// scheduleStep runs step at the start of the workday that is delay workdays after the current one.
func (s *seeder) scheduleStep(delay int, step func() error) {
	s.stepsByDay[s.dayIndex+delay] = append(s.stepsByDay[s.dayIndex+delay], step)
}

func (s *seeder) simulateWorkday(ctx context.Context, workday time.Time) error {
	s.setClock(workday.Add(openingTime))
	for _, step := range s.stepsByDay[s.dayIndex] {
		if err := step(); err != nil {
			return err
		}
	}
	if s.dayIndex%workdaysPerWeek == workdaysPerWeek-usualLeadDays {
		if err := s.restockLocations(ctx); err != nil {
			return err
		}
	}
	if err := s.recordUses(ctx); err != nil {
		return err
	}
	if err := s.depleteScriptedLevels(ctx); err != nil {
		return err
	}
	for _, clinic := range clinics {
		if s.random.IntN(lossInterval) == 0 {
			if err := s.recordLoss(ctx, clinic); err != nil {
				return err
			}
		}
		if s.dayIndex%countInterval == 0 {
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
