package location_test

import (
	"errors"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

func setArchived(f *testfixture.Fixture, locationID uuid.UUID, archived bool) error {
	_, err := location.SetLocationArchived(f.Ctx, f.DB, f.Owner.Actor, locationID, archived)
	return err
}

func listLocationNames(f *testfixture.Fixture, includeArchived bool) []string {
	f.T.Helper()
	locations := testfixture.CollectPages(f.T, 1, func(request database.PageRequest) (database.Page[model.Location], error) {
		return location.ListLocations(f.Ctx, f.DB, f.Owner.Actor, includeArchived, request)
	})
	return lo.Map(locations, func(site model.Location, _ int) string { return site.Name })
}

func TestLocationNameIsUniqueIgnoringCase(t *testing.T) {
	f := testfixture.New(t)
	input := location.Input{Name: " DOWNTOWN ", Type: "office"}

	_, createErr := location.CreateLocation(f.Ctx, f.DB, f.Owner.Actor, input, nil)
	_, updateErr := location.UpdateLocation(f.Ctx, f.DB, f.Owner.Actor, f.CreateLocation("North"), input)

	require.ErrorIs(t, createErr, location.ErrNameTaken)
	require.ErrorIs(t, updateErr, location.ErrNameTaken)
}

func TestUpdateLocationLogsOnlyChangedFields(t *testing.T) {
	f := testfixture.New(t)

	_, err := location.UpdateLocation(f.Ctx, f.DB, f.Owner.Actor, f.LocationID, location.Input{Name: "Downtown", Type: "office"})

	require.NoError(t, err)
	entry := f.GetLatestActivityEntry(model.EntityLocation)
	assert.Equal(t, model.Fields{"type": "clinic"}, entry.Before)
	assert.Equal(t, model.Fields{"type": "office"}, entry.After)
}

func TestCreateLocationCopiesActiveItemsAndThresholdsWithoutStock(t *testing.T) {
	f := testfixture.New(t)
	source := f.CreateItem(testfixture.Item{OnHand: 12, ReorderThreshold: 4})
	f.SetProductArchived(f.CreateItem(testfixture.Item{OnHand: 1}).ProductID, true)

	created, err := location.CreateLocation(f.Ctx, f.DB, f.Owner.Actor, location.Input{Name: "North", Type: "clinic"}, &f.LocationID)

	require.NoError(t, err)
	copied := f.GetLevel(model.StockLevelKey{LocationID: created.ID, VariantID: source.VariantID})
	assert.Equal(t, 4, copied.ReorderThreshold)
	assert.Zero(t, copied.OnHand)
	assert.Equal(t, 3, f.CountRows("stock_levels"))
}

func TestCreateLocationRejectsMoreThan200ActiveLocations(t *testing.T) {
	f := testfixture.New(t)
	require.NoError(t, database.InsertAll(f.DB.Query(f.Ctx), lo.Times(199, func(index int) model.Location {
		return model.Location{ID: model.NewID(), OrgID: f.Owner.OrgID, Name: strconv.Itoa(index), Type: "clinic"}
	})))

	_, err := location.CreateLocation(f.Ctx, f.DB, f.Owner.Actor, location.Input{Name: "North", Type: "clinic"}, nil)

	require.ErrorIs(t, err, location.ErrLimitReached)
}

func TestListLocationsIncludesArchivedOnlyOnRequest(t *testing.T) {
	f := testfixture.New(t)
	f.CreateLocation("annex")
	require.NoError(t, setArchived(f, f.CreateLocation("Closed"), true))

	assert.Equal(t, []string{"annex", "Downtown"}, listLocationNames(f, false))
	assert.Equal(t, []string{"annex", "Closed", "Downtown"}, listLocationNames(f, true))
}

func TestArchiveRejectsLocationWithStockAndNamesItem(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{Name: "Gauze", LocationID: f.CreateLocation("North"), OnHand: 1})

	err := setArchived(f, level.LocationID, true)

	assert.Contains(t, testfixture.RequireRefusal(t, err, location.ErrHoldsStock).Message, "North still holds stock of Gauze")
}

func TestArchiveKeepsOneActiveLocationWhenConcurrent(t *testing.T) {
	f := testfixture.New(t)
	locationIDs := []uuid.UUID{f.LocationID, f.CreateLocation("North")}

	results := testfixture.CallConcurrently(2, func(index int) error { return setArchived(f, locationIDs[index], true) })

	require.ErrorIs(t, errors.Join(results...), location.ErrLastLocation)
	assert.Len(t, listLocationNames(f, false), 1)
}

func TestArchivedLocationAcceptsNoStockUntilRestored(t *testing.T) {
	f := testfixture.New(t)
	key := f.CreateItem(testfixture.Item{LocationID: f.CreateLocation("North")}).StockLevelKey
	require.NoError(t, setArchived(f, key.LocationID, true))

	_, err := f.AdjustStock(key, 1, model.ReasonCountCorrection)
	require.ErrorIs(t, err, stock.ErrLocationArchived)
	require.NoError(t, setArchived(f, key.LocationID, false))

	assert.Equal(t, 1, f.MustAdjustStock(key, 1, model.ReasonCountCorrection).Level.OnHand)
}

func TestArchiveResolvesAlertsOfLocation(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{LocationID: f.CreateLocation("North"), ReorderThreshold: 4})

	require.NoError(t, setArchived(f, level.LocationID, true))

	activeCount, err := alert.CountActive(f.Ctx, f.DB, f.Owner.Actor, nil)
	require.NoError(t, err)
	assert.Zero(t, activeCount)
}
