package demo

import (
	"context"
	"fmt"
	"time"

	"parwell.app/server/internal/model"
)

const recentActivityDuration = 4 * time.Hour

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

func (s *seeder) recordRecentActivity(ctx context.Context, now time.Time) error {
	for _, removal := range recentRemovals {
		level, ok := s.findLevel(removal.locationName, removal.sku)
		if !ok || level.OnHand <= removal.onHandAfter {
			return fmt.Errorf("%s must have more than %d of %s before the recent activity", removal.locationName, removal.onHandAfter, removal.sku)
		}
		s.setClock(now.Add(-removal.age))
		if err := s.adjustLevel(ctx, removal.email, level, removal.onHandAfter-level.OnHand, removal.reason, removal.note); err != nil {
			return err
		}
	}
	return nil
}
