package httpapi_test

import (
	"parwell.app/server/internal/model"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"listActivity": {
			level: levelStaff, screens: []model.Screen{model.ScreenActivity},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"listActivityMembers": {
			level: levelStaff, screens: []model.Screen{model.ScreenActivity},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"getDashboard": {
			level: levelStaff, screens: []model.Screen{model.ScreenDashboard},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"getBadges": {level: levelStaff, otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered},
	})
}
