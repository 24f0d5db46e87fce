package httpapi_test

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"listStockLevels": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"getStockSummary": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"getStockLevel": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteLevelRequest,
		},
		"listOtherLocationQuantities": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteLevelRequest,
		},
		"listStockMovements": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: prepareSiteLevelRequest,
		},
		"adjustStock": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.level.FormatID()}, body: testfixture.JSON{"quantity": -1, "reason": "used", "version": s.level.Version}}
			},
		},
		"setStockThreshold": {
			level: levelManager, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				return accessRequest{pathValues: []any{s.level.FormatID()}, body: testfixture.JSON{"reorderThreshold": 1, "version": s.level.Version}}
			},
		},
		"undoStockMovement": {
			level: levelStaff, screens: []model.Screen{model.ScreenInventory},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				key := s.level.StockLevelKey
				usage, err := stock.AdjustLevel(s.Ctx, s.DB, s.caller.Actor, stock.AdjustInput{
					Key: key, Quantity: -1, Reason: model.ReasonUsed, Version: s.GetLevel(key).Version,
				})
				require.NoError(s.T, err)
				return accessRequest{pathValues: []any{usage.MovementID}}
			},
		},
		"listAlerts": {
			level: levelStaff, screens: []model.Screen{model.ScreenAlerts},
			otherOrganization: outcomeFiltered, otherLocation: outcomeFiltered,
		},
		"dismissAlert": {
			level: levelStaff, screens: []model.Screen{model.ScreenAlerts},
			otherOrganization: http.StatusNotFound, otherLocation: http.StatusForbidden,
			prepare: func(s *accessScene) accessRequest {
				activeAlert, err := database.FindOne[model.Alert](s.DB.Query(s.Ctx))
				require.NoError(s.T, err)
				return accessRequest{pathValues: []any{activeAlert.ID}}
			},
		},
	})
}

func prepareSiteLevelRequest(s *accessScene) accessRequest {
	return accessRequest{pathValues: []any{s.level.FormatID()}}
}
