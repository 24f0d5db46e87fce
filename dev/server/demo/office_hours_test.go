package demo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSubtractOfficeTimeSkipsNightsAndWeekends(t *testing.T) {
	buildTime := func(day, hour int) time.Time { return time.Date(2027, time.March, day, hour, 0, 0, 0, time.UTC) }
	const friday, sunday, monday = 5, 7, 8
	for name, testCase := range map[string]struct{ end, expected time.Time }{
		"afternoon":     {buildTime(monday, 15), buildTime(monday, 13)},
		"evening":       {buildTime(monday, 22), buildTime(monday, 15)},
		"early morning": {buildTime(monday, 9), buildTime(friday, 16)},
		"weekend":       {buildTime(sunday, 12), buildTime(friday, 15)},
	} {
		assert.Equal(t, testCase.expected, subtractOfficeTime(testCase.end, 2*time.Hour), name)
	}
}
