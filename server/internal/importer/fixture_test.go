package importer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

type importFixture struct {
	*testfixture.Fixture
}

func newFixture(t *testing.T) importFixture {
	t.Helper()
	t.Parallel()
	return importFixture{testfixture.New(t)}
}

func (f importFixture) uploadFile(content string) *importer.Preview {
	f.T.Helper()
	preview, err := importer.CreateImport(f.Ctx, f.DB, f.Owner.Actor, importer.UploadInput{FileName: "stock.csv", Content: []byte(content)})
	require.NoError(f.T, err)
	return preview
}

func (f importFixture) commitUpload(importID uuid.UUID, options importer.Options) (*importer.Preview, error) {
	return importer.CommitImport(f.Ctx, f.DB, f.Owner.Actor, importID, options)
}

// importFile uploads and commits a file for the first location.
func (f importFixture) importFile(content string) *importer.Preview {
	f.T.Helper()
	preview, err := f.commitUpload(f.uploadFile(content).ID, importer.Options{LocationID: &f.LocationID})
	require.NoError(f.T, err)
	return preview
}

// getLevelBySKU returns a SKU's stock level at the first location.
func (f importFixture) getLevelBySKU(sku string) *model.StockLevelDetail {
	f.T.Helper()
	variant, err := catalog.LookUpVariant(f.Ctx, f.DB, f.Owner.Actor, sku)
	require.NoError(f.T, err)
	return f.GetLevel(model.StockLevelKey{LocationID: f.LocationID, VariantID: variant.ID})
}

func (f importFixture) listMovements() []model.StockMovement {
	f.T.Helper()
	movements, err := database.FindAll[model.StockMovement](f.DB.Query(f.Ctx).Order("sequence_number"))
	require.NoError(f.T, err)
	return movements
}
