package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/testfixture"
)

const glovesCSV = "SKU,Name,Size,Unit,Category\nS,Gloves,S,box,PPE\nM,Gloves,M,,ppe\n"

func TestImportReadsRegionalCSV(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFile("\uFEFFSKU;Name;Cost\nG1;Größe M;151,97\n")

	level := fixture.getLevelBySKU("G1")
	assert.Equal(t, "Größe M", level.ProductName)
	assert.Equal(t, "151.97", level.UnitCost.String())
}

func TestImportGroupsVariantsUnderOneProductAndCategory(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFile(glovesCSV)

	assert.Equal(t, fixture.getLevelBySKU("S").ProductID, fixture.getLevelBySKU("M").ProductID)
	assert.NotNil(t, fixture.getLevelBySKU("M").CategoryID)
	assert.Equal(t, 1, fixture.CountRows("categories"))
}

func TestImportAddsVariantToStoredProduct(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFile(glovesCSV)

	fixture.importFile("SKU,Name,Size\nL,GLOVES,L\n")

	assert.Equal(t, 1, fixture.CountRows("products"))
	assert.Equal(t, "Gloves, L", fixture.getLevelBySKU("L").FormatItemName())
}

func TestImportSeparatesProductsThatCannotShareVariants(t *testing.T) {
	for name, rows := range map[string]string{
		"different units":  "A,Gloves,S,box\nB,Gloves,M,case",
		"no variant names": "A,Gloves,,box\nB,Gloves,,box",
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)

			fixture.importFile("SKU,Name,Size,Unit\n" + rows)

			assert.Equal(t, 2, fixture.CountRows("products"))
		})
	}
}

func TestImportUpdatesVariantBySKUInAnyCase(t *testing.T) {
	fixture := newFixture(t)
	stored := fixture.CreateItem(testfixture.Item{SKU: "GLV-M"})

	fixture.importFile("SKU,Name,Cost\n glv-m ,Vinyl gloves,3.10\n")

	level := fixture.GetLevel(stored.StockLevelKey)
	assert.Equal(t, []string{"GLV-M", "Vinyl gloves", "3.1"}, []string{level.SKU, level.ProductName, level.UnitCost.String()})
}

func TestImportLeavesValuesOfEmptyCellsAlone(t *testing.T) {
	fixture := newFixture(t)
	stored := fixture.CreateItem(testfixture.Item{SKU: "A", OnHand: 12, ReorderThreshold: 10})

	fixture.importFile("SKU,Name,Unit,Cost,Qty,Min\nA,,,,,\n")

	assert.Equal(t, stored, fixture.GetLevel(stored.StockLevelKey))
}

func TestImportDoesNotRenameProductAfterVariantLabel(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFile(glovesCSV)

	fixture.importFile("SKU,Name,Qty\nS,Gloves small,4\nM,Gloves medium,5\n")

	assert.Equal(t, "Gloves", fixture.getLevelBySKU("S").ProductName)
}

func TestPreviewReportsRowsThatConflictWithCatalog(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFile(glovesCSV)
	_, err := catalog.SetProductArchived(fixture.Ctx, fixture.DB, fixture.Owner.Actor, fixture.CreateItem(testfixture.Item{SKU: "OLD"}).ProductID, true)
	require.NoError(t, err)
	category, err := catalog.CreateCategory(fixture.Ctx, fixture.DB, fixture.Owner.Actor, catalog.CategoryInput{Name: "Film"})
	require.NoError(t, err)
	_, err = catalog.SetCategoryArchived(fixture.Ctx, fixture.DB, fixture.Owner.Actor, category.ID, true)
	require.NoError(t, err)

	for rows, expected := range map[string]string{
		"OLD,,,":           "“OLD” is archived",
		"NEW,,,":           "needs a product name",
		"NEW,X-ray,,film":  "The category “Film” is archived",
		"S,,box,\nM,,bag,": "An earlier row gives another value for Gloves",
	} {
		rowErrors := fixture.uploadFile("SKU,Name,Unit,Category\n" + rows).Errors

		require.Len(t, rowErrors, 1, rows)
		assert.Contains(t, rowErrors[0].Message, expected)
	}
}
