package demo

import (
	"slices"
	"time"
)

const (
	openingTime = 8 * time.Hour
	closingTime = 17 * time.Hour
)

// listWorkdays returns the start of the last workdayCount weekdays before the day of end, oldest first.
func listWorkdays(end time.Time) []time.Time {
	var workdays []time.Time
	for day := getDayStart(end).AddDate(0, 0, -1); len(workdays) < workdayCount; day = day.AddDate(0, 0, -1) {
		if isWorkday(day) {
			workdays = append(workdays, day)
		}
	}
	slices.Reverse(workdays)
	return workdays
}

// subtractOfficeTime goes back from end by duration, and skips nights and weekends in end's time zone.
func subtractOfficeTime(end time.Time, duration time.Duration) time.Time {
	for day := getDayStart(end); ; day = day.AddDate(0, 0, -1) {
		timeOfDay := min(end.Sub(day), closingTime)
		if !isWorkday(day) || timeOfDay <= openingTime {
			continue
		}
		if timeOfDay-duration >= openingTime {
			return day.Add(timeOfDay - duration)
		}
		duration -= timeOfDay - openingTime
	}
}

// addWorkdays returns the calendar date that is dayCount weekdays after the date of start in UTC.
func addWorkdays(start time.Time, dayCount int) time.Time {
	day := getDayStart(start.UTC())
	for dayCount > 0 {
		if day = day.AddDate(0, 0, 1); isWorkday(day) {
			dayCount--
		}
	}
	return day
}

func getDayStart(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, instant.Location())
}

func isWorkday(day time.Time) bool {
	return day.Weekday() != time.Saturday && day.Weekday() != time.Sunday
}
