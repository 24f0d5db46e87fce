package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/importer"
	"parwell.app/server/internal/money"
)

func (h *handlers) CreateImport(ctx context.Context, request generated.CreateImportRequestObject) (generated.CreateImportResponseObject, error) {
	input, err := parseUpload(request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := importer.CreateImport(ctx, h.db, getActor(ctx), input)
	if err != nil {
		return nil, err
	}
	return generated.CreateImport201JSONResponse{ImportPreviewJSONResponse: presentImportPreview(preview)}, nil
}

func (h *handlers) PreviewImport(ctx context.Context, request generated.PreviewImportRequestObject) (generated.PreviewImportResponseObject, error) {
	preview, err := importer.PreviewImport(ctx, h.db, getActor(ctx), request.ID, parseImportOptions(lo.FromPtr(request.Body)))
	if err != nil {
		return nil, err
	}
	return generated.PreviewImport200JSONResponse{ImportPreviewJSONResponse: presentImportPreview(preview)}, nil
}

func (h *handlers) CommitImport(ctx context.Context, request generated.CommitImportRequestObject) (generated.CommitImportResponseObject, error) {
	preview, err := importer.CommitImport(ctx, h.db, getActor(ctx), request.ID, parseImportOptions(lo.FromPtr(request.Body)))
	if err != nil {
		return nil, err
	}
	return generated.CommitImport200JSONResponse{ImportPreviewJSONResponse: presentImportPreview(preview)}, nil
}

// parseUpload reads the parts into memory. readBody has already limited their size.
func parseUpload(reader *multipart.Reader) (importer.UploadInput, error) {
	var input importer.UploadInput
	fileCount := 0
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return input, errMalformedRequest
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return input, errMalformedRequest
		}
		if part.FormName() == "file" {
			input.FileName, input.Content = part.FileName(), content
			fileCount++
		} else if len(content) > 0 && !parseUploadOption(&input.Options, part.FormName(), string(content)) {
			return input, newInputError(part.FormName(), "This isn't in the expected format.")
		}
	}
	if fileCount != 1 {
		return input, newInputError("file", "Send one file.")
	}
	return input, nil
}

// parseUploadOption sets the option called name. It ignores an unknown name.
func parseUploadOption(options *importer.Options, name, value string) (isValid bool) {
	id, err := uuid.Parse(value)
	switch name {
	case "kind":
		options.Kind = importer.Kind(value)
		return generated.ImportKind(value).Valid()
	case "locationId":
		options.LocationID = &id
	case "vendorId":
		options.VendorID = &id
	default:
		return true
	}
	return err == nil
}

func parseImportOptions(input generated.ImportOptions) importer.Options {
	options := importer.Options{
		Kind: importer.Kind(lo.FromPtr(input.Kind)), LocationID: input.LocationID, VendorID: input.VendorID,
		Answers: lo.FromPtr(input.Answers), SkipInvalidRows: input.SkipInvalidRows,
	}
	if input.Columns != nil {
		options.Columns = mapSlice(*input.Columns, func(column generated.ImportColumnMapping) importer.ColumnCorrection {
			return importer.ColumnCorrection{Index: column.Index, Field: importer.Field(column.Field)}
		})
	}
	return options
}

func presentImportPreview(preview *importer.Preview) generated.ImportPreviewJSONResponse {
	summary := preview.Summary
	return generated.ImportPreviewJSONResponse{
		ID: preview.ID, Kind: generated.ImportKind(preview.Kind), FileName: preview.FileName, IsCommitted: preview.IsCommitted,
		LocationID: preview.LocationID, VendorID: preview.VendorID,
		Columns: mapSlice(preview.Columns, func(column importer.Column) generated.ImportColumn {
			return generated.ImportColumn{Index: column.Index, Header: column.Header, Field: generated.ImportField(column.Field), Samples: column.Samples}
		}),
		Questions: mapSlice(preview.Questions, presentImportQuestion),
		Blockers:  append([]string{}, preview.Blockers...),
		Summary: generated.ImportSummary{
			RowCount: summary.RowCount, CreatedCount: summary.CreatedCount, UpdatedCount: summary.UpdatedCount,
			UnchangedCount: summary.UnchangedCount, InvalidRowCount: summary.InvalidRowCount, TotalQuantity: summary.TotalQuantity,
			NewVendorCount: lo.EmptyableToPtr(summary.NewVendorCount),
		},
		Rows: mapSlice(preview.Rows, presentImportRow),
		Errors: mapSlice(preview.Errors, func(rowError importer.RowError) generated.ImportRowError {
			return generated.ImportRowError{RowNumber: rowError.RowNumber, Column: rowError.Column, Message: rowError.Message}
		}),
	}
}

func presentImportQuestion(question importer.Question) generated.ImportQuestion {
	return generated.ImportQuestion{
		Key: question.Key, Message: question.Message, Answer: lo.EmptyableToPtr(question.Answer),
		Options: mapSlice(question.Options, func(option importer.QuestionOption) generated.ImportQuestionOption {
			return generated.ImportQuestionOption{Value: option.Value, Label: option.Label}
		}),
	}
}

func presentImportRow(row importer.RowPreview) generated.ImportRow {
	presented := generated.ImportRow{
		RowNumber: row.RowNumber, Effect: generated.ImportRowEffect(row.Effect),
		Sku: row.SKU, ProductName: row.ProductName, VariantName: row.VariantName,
		Category: lo.EmptyableToPtr(row.Category), Unit: lo.EmptyableToPtr(row.Unit),
		QuantityBefore: row.QuantityBefore, Quantity: row.Quantity, ReorderThreshold: row.ReorderThreshold,
	}
	if row.UnitCost != nil {
		presented.UnitCost = new(money.FormatUnitCost(*row.UnitCost))
	}
	if row.Price != nil {
		presented.Price = presentImportPrice(*row.Price)
	}
	return presented
}

func presentImportPrice(price importer.PricePreview) *generated.ImportPrice {
	presented := &generated.ImportPrice{
		VendorName: price.VendorName, ItemNumber: price.ItemNumber, PackSize: price.PackSize,
		PackPrice: money.FormatUnitCost(price.PackPrice), UnitCost: money.FormatUnitCost(price.GetUnitCost()),
	}
	if price.PackPriceBefore != nil {
		presented.PackPriceBefore = new(money.FormatUnitCost(*price.PackPriceBefore))
	}
	return presented
}
