// Package calendar interprets calendar days in an organization's time zone.
package calendar

import (
	"fmt"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"gorm.io/gorm"
)

// IsValidTimeZone reports whether name is an IANA time zone.
func IsValidTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	// LoadLocation also accepts "" and "Local", which name no fixed zone.
	return err == nil && name != "" && name != "Local"
}

// GetDate returns the calendar date of instant in timeZone, as midnight UTC, which is how a date column is read.
func GetDate(instant time.Time, timeZone string) (time.Time, error) {
	zone, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC), nil
}

// DayRange includes both of its days. Only the date of each is read, and a nil end is open.
type DayRange struct {
	From *time.Time
	To   *time.Time
}

// Restrict is a scope that keeps rows whose timestamp column falls in the range in timeZone.
func (r DayRange) Restrict(column, timeZone string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if r.From == nil && r.To == nil {
			return query
		}
		zone, err := time.LoadLocation(timeZone)
		if err != nil {
			_ = query.AddError(fmt.Errorf("load time zone %q: %w", timeZone, err))
			return query
		}
		if r.From != nil {
			query = query.Where(column+" >= ?", getStartOfDay(*r.From, zone))
		}
		if r.To != nil {
			query = query.Where(column+" < ?", getStartOfDay(r.To.AddDate(0, 0, 1), zone))
		}
		return query
	}
}

func getStartOfDay(day time.Time, zone *time.Location) time.Time {
	start := time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, zone)
	if start.Day() != day.Day() {
		// Daylight saving time skipped midnight, so the day starts when the earlier offset ends.
		_, start = start.ZoneBounds()
	}
	return start
}
