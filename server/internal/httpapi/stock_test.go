package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func formatLevelPath(key model.StockLevelKey) string {
	return "/stock/" + url.PathEscape(key.FormatID())
}

func newUsageRequest(f *testfixture.Fixture, key model.StockLevelKey, quantity, version int) *http.Request {
	return f.NewRequest(f.Owner, http.MethodPost, formatLevelPath(key)+"/adjust", testfixture.JSON{"quantity": -quantity, "reason": "used", "version": version})
}

type conflictResponse struct {
	Details struct{ Current generated.StockLevel }
}

func TestAdjustReturnsChangedRowWithDecimalStringValue(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 12, ReorderThreshold: 10, UnitCost: "2.50"})

	row := testfixture.DecodeResponse[generated.StockLevel](t, f.Serve(newUsageRequest(f, level.StockLevelKey, 3, level.Version)), http.StatusOK)

	assert.Equal(t, level.FormatID(), row.ID)
	assert.Equal(t, 9, row.OnHand)
	assert.Equal(t, "22.50", row.Value)
	assert.Equal(t, level.Version+1, row.Version)
	assert.True(t, row.IsLow)
}

func TestAdjustWithStaleVersionGives409WithCurrentRow(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 10})
	f.MustAdjustStock(level.StockLevelKey, -3, model.ReasonUsed)

	response := f.Serve(newUsageRequest(f, level.StockLevelKey, 2, level.Version))

	assert.Equal(t, 7, testfixture.DecodeResponse[conflictResponse](t, response, http.StatusConflict).Details.Current.OnHand)
}

func TestAdjustBelowZeroGives422(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 2})

	response := f.Serve(newUsageRequest(f, level.StockLevelKey, 5, level.Version))

	assert.Equal(t, "Only 2 available", testfixture.DecodeResponse[generated.Error](t, response, http.StatusUnprocessableEntity).Message)
}

// decrementUntilDecided removes one unit, retries on 409 with the current version, and returns the final status.
func decrementUntilDecided(f *testfixture.Fixture, key model.StockLevelKey, version int) int {
	for {
		response := f.Serve(newUsageRequest(f, key, 1, version))
		var conflict conflictResponse
		if response.Code != http.StatusConflict || json.Unmarshal(response.Body.Bytes(), &conflict) != nil {
			return response.Code
		}
		version = conflict.Details.Current.Version
	}
}

func TestConcurrentDecrementsLoseNoUpdate(t *testing.T) {
	const clientCount, decrementCount = 16, 200
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 100})

	statusesByClient := testfixture.CallConcurrently(clientCount, func(clientIndex int) (statuses []int) {
		for index := clientIndex; index < decrementCount; index += clientCount {
			statuses = append(statuses, decrementUntilDecided(f, level.StockLevelKey, level.Version))
		}
		return statuses
	})

	assert.Equal(t, map[int]int{http.StatusOK: 100, http.StatusUnprocessableEntity: 100}, lo.CountValues(lo.Flatten(statusesByClient)))
	assert.Zero(t, f.GetLevel(level.StockLevelKey).OnHand)
	assert.Equal(t, 1+100, f.CountRows("stock_movements"))
}

func TestStockListFollowsNextCursorUntilNull(t *testing.T) {
	f := testfixture.New(t)
	f.CreateItem(testfixture.Item{Name: "Gauze"})
	f.CreateItem(testfixture.Item{Name: "Masks"})
	getPage := func(query string) generated.StockLevelPage {
		return testfixture.DecodeResponse[generated.StockLevelPage](t, f.Send(f.Owner, http.MethodGet, "/stock?limit=1"+query, nil), http.StatusOK)
	}

	secondPage := getPage("&cursor=" + lo.FromPtr(getPage("").NextCursor))

	assert.Equal(t, "Masks", secondPage.Items[0].ProductName)
	assert.Nil(t, secondPage.NextCursor)
}
