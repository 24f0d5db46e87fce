package httpapi_test

import (
	"net/http"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func init() {
	journalScreen := []model.Screen{model.ScreenJournal}
	filteredCase := accessCase{
		level: levelStaff, screens: journalScreen, otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		prepare: func(scene *accessScene) accessRequest {
			createFailedJournalEntry(scene)
			return accessRequest{}
		},
	}
	connectionCase := accessCase{level: levelOwner, otherOrganization: outcomeFiltered, prepare: prepareAccountingConnection}
	retryAllCase := filteredCase
	retryAllCase.otherOrganization = http.StatusConflict
	registerAccessCases(map[string]accessCase{
		"listJournalEntries":     filteredCase,
		"getJournalSummary":      filteredCase,
		"retryAllJournalEntries": retryAllCase,
		"retryJournalEntry": {
			level: levelStaff, screens: journalScreen, otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(scene *accessScene) accessRequest {
				return accessRequest{pathValues: []any{createFailedJournalEntry(scene).ID}}
			},
		},
		"getAccountingConnection":    connectionCase,
		"deleteAccountingConnection": connectionCase,
		"testAccountingConnection":   {level: levelOwner, otherOrganization: http.StatusConflict, prepare: prepareAccountingConnection},
		"setAccountingConnection": {
			level: levelOwner, otherOrganization: outcomeFiltered,
			// No worker runs, so the endpoint is only stored.
			prepare: func(*accessScene) accessRequest {
				return accessRequest{body: testfixture.JSON{"endpoint": "https://books.example", "accountCodes": testfixture.AccountCodes}}
			},
		},
	})
}

func prepareAccountingConnection(scene *accessScene) accessRequest {
	scene.ConnectAccounting()
	return accessRequest{}
}

func createFailedJournalEntry(scene *accessScene) model.JournalEntry {
	scene.ConnectAccounting()
	scene.MustAdjustStock(scene.level.StockLevelKey, -1, model.ReasonUsed)
	scene.FailJournalEntries()
	return scene.ListJournalEntries()[0]
}
