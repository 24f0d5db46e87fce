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
		switch {
		case part.FormName() == "file":
			input.FileName, input.Content = part.FileName(), content
			fileCount++
		case part.FormName() == "locationId" && len(content) > 0:
			locationID, err := uuid.ParseBytes(content)
			if err != nil {
				return input, newInputError("locationId", "This isn't in the expected format.")
			}
			input.LocationID = &locationID
		}
	}
	if fileCount != 1 {
		return input, newInputError("file", "Send one file.")
	}
	return input, nil
}

func parseImportOptions(input generated.ImportOptions) importer.Options {
	options := importer.Options{LocationID: input.LocationID, Answers: lo.FromPtr(input.Answers), SkipInvalidRows: input.SkipInvalidRows}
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
		ID: preview.ID, FileName: preview.FileName, IsCommitted: preview.IsCommitted, LocationID: preview.LocationID,
		Columns: mapSlice(preview.Columns, func(column importer.Column) generated.ImportColumn {
			return generated.ImportColumn{Index: column.Index, Header: column.Header, Field: generated.ImportField(column.Field), Samples: column.Samples}
		}),
		Questions: mapSlice(preview.Questions, presentImportQuestion),
		Blockers:  append([]string{}, preview.Blockers...),
		Summary: generated.ImportSummary{
			RowCount: summary.RowCount, CreatedCount: summary.CreatedCount, UpdatedCount: summary.UpdatedCount,
			UnchangedCount: summary.UnchangedCount, InvalidRowCount: summary.InvalidRowCount, TotalQuantity: summary.TotalQuantity,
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
	return presented
}
