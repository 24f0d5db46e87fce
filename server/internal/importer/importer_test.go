package importer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

const (
	validCSV       = "SKU,Name,Qty\nA,Bibs,40\n"
	partlyValidCSV = validCSV + "B,Floss,2.5\n"
)

func TestPreviewShowsChangeWithoutApplyingIt(t *testing.T) {
	fixture := newFixture(t)
	level := fixture.CreateItem(testfixture.Item{SKU: "A", OnHand: 12})

	row := fixture.uploadFile(validCSV).Rows[0]

	assert.Equal(t, []int{12, 40}, []int{*row.QuantityBefore, *row.Quantity})
	assert.Equal(t, level, fixture.GetLevel(level.StockLevelKey))
}

func TestPreviewDefaultsToMembersOnlyLocation(t *testing.T) {
	fixture := newFixture(t)
	locationID := fixture.CreateLocation("Riverside")

	preview, err := importer.CreateImport(fixture.Ctx, fixture.DB, fixture.CreateManager(locationID).Actor, importer.UploadInput{Content: []byte(validCSV)})

	require.NoError(t, err)
	assert.Equal(t, &locationID, preview.LocationID)
}

func TestCommitWithRowErrorWritesNothing(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.commitUpload(fixture.uploadFile(partlyValidCSV).ID, importer.Options{})

	require.ErrorIs(t, err, importer.ErrInvalidRows)
	require.ErrorContains(t, err, "Row 3, Qty")
	assert.Zero(t, fixture.CountRows("variants"))
}

func TestCommitSkipsInvalidRowsOnRequest(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.commitUpload(fixture.uploadFile(partlyValidCSV).ID, importer.Options{SkipInvalidRows: new(true)})

	require.NoError(t, err)
	assert.Equal(t, 1, fixture.CountRows("variants"))
}

func TestCommitRefusesUploadThatIsNotReady(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateLocation("Riverside")

	for expected, content := range map[string]string{
		"Choose the location":     validCSV,
		"Choose the column":       "Name,Cost\nBibs,4\n",
		"no rows":                 "SKU,Name\n",
		"can be read in two ways": "SKU,Name,Cost\nA,Bibs,1.234\n",
	} {
		_, err := fixture.commitUpload(fixture.uploadFile(content).ID, importer.Options{SkipInvalidRows: new(true)})

		require.ErrorIs(t, err, importer.ErrNotReady)
		assert.ErrorContains(t, err, expected)
	}
}

func TestCommitRefusesInvalidColumnCorrections(t *testing.T) {
	fixture := newFixture(t)
	importID := fixture.uploadFile(validCSV).ID

	for name, columns := range map[string][]importer.ColumnCorrection{
		"unknown column": {{Index: 3, Field: importer.FieldSKU}},
		"repeated index": {{Index: 0, Field: importer.FieldSKU}, {Index: 0, Field: importer.FieldUnit}},
		"repeated field": {{Index: 0, Field: importer.FieldSKU}, {Index: 1, Field: importer.FieldSKU}},
	} {
		_, err := fixture.commitUpload(importID, importer.Options{Columns: columns})

		assert.ErrorIs(t, err, apperror.ErrInvalidInput, name)
	}
}

func TestCommitAppearsAsOneActivityEntry(t *testing.T) {
	fixture := newFixture(t)
	fixture.Clock.Advance(time.Minute)

	fixture.importFile("SKU,Name,Category,Qty\nA,Bibs,Paper,40\nB,Floss,Hygiene,9\n")

	entries, err := database.FindAll[activity.Entry](fixture.DB.Query(fixture.Ctx).Table("activity_entries").Where("at = ? AND NOT is_detail", fixture.DB.Now()))
	require.NoError(t, err)
	require.Len(t, entries, 1)
	assert.Equal(t, model.EntityImport, entries[0].EntityType)
}

func TestCommitErasesFile(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFile(validCSV)

	rowCount, err := database.CountRows(fixture.DB.Query(fixture.Ctx).Table("imports").Where("content IS NULL"))
	require.NoError(t, err)
	assert.Equal(t, 1, rowCount)
}

func TestUploadIsHiddenFromOtherMembers(t *testing.T) {
	fixture := newFixture(t)
	importID := fixture.uploadFile(validCSV).ID

	for _, user := range []*testfixture.User{fixture.CreateManager(fixture.LocationID), fixture.CreateOrganization("USD").Owner} {
		_, err := importer.PreviewImport(fixture.Ctx, fixture.DB, user.Actor, importID, importer.Options{})

		assert.ErrorIs(t, err, apperror.ErrNotFound)
	}
}

func TestExpiredUploadCannotBeCommitted(t *testing.T) {
	fixture := newFixture(t)
	importID := fixture.uploadFile(validCSV).ID
	fixture.Clock.Advance(24 * time.Hour)

	_, err := fixture.commitUpload(importID, importer.Options{})

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestDeleteExpiredUploadsKeepsCommittedAndRecentOnes(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFile(validCSV)
	fixture.uploadFile(validCSV)
	fixture.Clock.Advance(23 * time.Hour)
	fixture.uploadFile(validCSV)
	fixture.Clock.Advance(time.Hour)

	require.NoError(t, importer.DeleteExpiredUploads(fixture.Ctx, fixture.DB))

	assert.Equal(t, 2, fixture.CountRows("imports"))
}

func TestUploadsBeyondLimitReplaceOldestOnes(t *testing.T) {
	fixture := newFixture(t)

	for range 22 {
		fixture.uploadFile(validCSV)
	}

	assert.Equal(t, 20, fixture.CountRows("imports"))
}
