package importer_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestFirstQuantityIsOpeningBalanceWithoutJournalEntry(t *testing.T) {
	fixture := newFixture(t)
	fixture.ConnectAccounting()

	fixture.importFile("SKU,Name,Cost,Qty\nA,Tubes,0.068,3000\n")

	assert.Equal(t, "204", fixture.getLevelBySKU("A").Value.String())
	assert.Equal(t, model.ReasonOpeningBalance, fixture.listMovements()[0].Reason)
	assert.Empty(t, fixture.ListJournalEntries())
}

func TestLaterQuantityIsCountCorrectionWithJournalEntry(t *testing.T) {
	fixture := newFixture(t)
	fixture.ConnectAccounting()
	fixture.CreateItem(testfixture.Item{SKU: "A", OnHand: 12})

	fixture.importFile("SKU,Qty\nA,40\n")

	correction := fixture.listMovements()[1]
	assert.Equal(t, model.ReasonCountCorrection, correction.Reason)
	assert.Equal(t, 28, correction.Quantity)
	assert.Len(t, fixture.ListJournalEntries(), 1)
}

func TestImportRaisesAlertOnFinalBalanceOnly(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFile("SKU,Name,Qty,Min\nA,Bibs,40,10\nB,Floss,9,10\n")

	assert.Equal(t, 1, fixture.CountRows("alerts"))
}

func TestSecondImportOfSameFileChangesNothing(t *testing.T) {
	fixture := newFixture(t)
	const content = "SKU,Name,Size,Category,Cost,Qty,Min\nS,Gloves,S,PPE,8.50,4,10\nM,gloves,M,ppe,0.33333,0,\nB,Bibs,,,,,\n"
	fixture.importFile(content)
	level, entryCount := fixture.getLevelBySKU("S"), fixture.CountRows("activity_entries")

	preview := fixture.importFile(content)

	assert.Equal(t, importer.Summary{RowCount: 3, UnchangedCount: 3, TotalQuantity: 4}, preview.Summary)
	assert.Equal(t, level, fixture.getLevelBySKU("S"))
	assert.Equal(t, entryCount, fixture.CountRows("activity_entries"))
}

func TestCatalogFileWithoutLocationStocksEveryLocation(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateLocation("Riverside")

	_, err := fixture.commitUpload(fixture.uploadFile("SKU,Name\nA,Bibs\n").ID, importer.Options{})

	require.NoError(t, err)
	assert.Equal(t, 2, fixture.CountRows("stock_levels"))
}

func TestImportChangesOnlyChosenLocation(t *testing.T) {
	fixture := newFixture(t)
	elsewhere := fixture.CreateItem(testfixture.Item{SKU: "A", LocationID: fixture.CreateLocation("Riverside"), OnHand: 50})

	fixture.importFile("SKU,Qty\nA,5\n")

	assert.Equal(t, 5, fixture.getLevelBySKU("A").OnHand)
	assert.Equal(t, 50, fixture.GetLevel(elsewhere.StockLevelKey).OnHand)
}

func TestCommitSetsQuantityThatChangedAfterPreview(t *testing.T) {
	fixture := newFixture(t)
	level := fixture.CreateItem(testfixture.Item{SKU: "A", OnHand: 12})
	importID := fixture.uploadFile("SKU,Qty\nA,40\n").ID
	_, err := fixture.AdjustStock(level.StockLevelKey, -3, model.ReasonUsed)
	require.NoError(t, err)

	preview, err := fixture.commitUpload(importID, importer.Options{})

	require.NoError(t, err)
	assert.Equal(t, 9, *preview.Rows[0].QuantityBefore)
	assert.Equal(t, 40, fixture.getLevelBySKU("A").OnHand)
}

func TestConcurrentImportsOfSameFileApplyOnce(t *testing.T) {
	fixture := newFixture(t)
	var group sync.WaitGroup
	for range 4 {
		importID := fixture.uploadFile("SKU,Name,Category,Qty\nA,Bibs,Paper,40\n").ID
		group.Go(func() {
			_, err := fixture.commitUpload(importID, importer.Options{})
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.Equal(t, 40, fixture.getLevelBySKU("A").OnHand)
	assert.Len(t, fixture.listMovements(), 1)
}

func BenchmarkImport50000Rows(b *testing.B) {
	var content strings.Builder
	content.WriteString("SKU,Name,Category,Unit,Cost,Qty,Min\n")
	for index := range 50_000 {
		fmt.Fprintf(&content, "SKU-%06d,Supply item %d,Category %d,box,%d.25,%d,10\n", index, index, index%20, index%90, index%500)
	}
	for b.Loop() {
		b.StopTimer()
		fixture := importFixture{testfixture.New(b)}
		b.StartTimer()
		fixture.importFile(content.String())
	}
}
