package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/testfixture"
)

func TestIsValidTimeZoneAcceptsOnlyIANANames(t *testing.T) {
	for name, expected := range map[string]bool{"UTC": true, "Pacific/Auckland": true, "": false, "Local": false, "Mars/Olympus": false, "+02:00": false} {
		assert.Equal(t, expected, calendar.IsValidTimeZone(name), "name %q", name)
	}
}

func TestRestrictCoversExactlyOneLocalDay(t *testing.T) {
	f := testfixture.New(t)
	testCases := map[string]struct {
		timeZone, day, expectedStart string
		expectedHourCount            int
	}{
		"behind UTC":                   {"America/Los_Angeles", "2027-11-30", "2027-11-30 08:00:00", 24},
		"ahead of UTC":                 {"Pacific/Auckland", "2027-11-30", "2027-11-29 11:00:00", 24},
		"half-hour offset":             {"Asia/Kolkata", "2027-12-31", "2027-12-30 18:30:00", 24},
		"daylight saving starts":       {"America/New_York", "2027-03-14", "2027-03-14 05:00:00", 23},
		"daylight saving ends":         {"America/New_York", "2027-11-07", "2027-11-07 04:00:00", 25},
		"skipped midnight, behind UTC": {"America/Santiago", "2024-09-08", "2024-09-08 04:00:00", 23},
		"skipped midnight, ahead":      {"Asia/Beirut", "2024-03-31", "2024-03-30 22:00:00", 23},
		"repeated midnight":            {"America/Havana", "2024-11-03", "2024-11-03 04:00:00", 25},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			day, err := time.Parse(time.DateOnly, testCase.day)
			require.NoError(t, err)
			var matchedMinutes struct {
				Start       time.Time
				MinuteCount int
			}

			err = f.DB.Query(f.Ctx).
				Table("generate_series(?::timestamptz, ?::timestamptz, '1 minute') AS at", day.AddDate(0, 0, -1), day.AddDate(0, 0, 2)).
				Select("min(at) AS start, count(*) AS minute_count").
				Scopes(calendar.DayRange{From: &day, To: &day}.Restrict("at", testCase.timeZone)).
				Scan(&matchedMinutes).Error

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedStart, matchedMinutes.Start.UTC().Format(time.DateTime))
			assert.Equal(t, testCase.expectedHourCount*60, matchedMinutes.MinuteCount)
		})
	}
}
