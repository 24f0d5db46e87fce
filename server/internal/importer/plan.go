package importer

import (
	"fmt"
	"slices"

	"github.com/samber/lo"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/spreadsheet"
)

// kindPlan is the part of a plan that depends on the kind of file.
type kindPlan interface {
	listBlockers() []string
	// describeChanges adds the rows and their counts to preview.
	describeChanges(preview *Preview)
	// applyChanges writes a plan that was built under catalog.LockCatalog.
	applyChanges(tx *database.Transaction, actor authorization.Actor, stored *upload) error
}

// plan is a file compared with the stored rows.
type plan struct {
	file    *parsedFile
	changes kindPlan
}

func buildPlan(tx *database.Transaction, actor authorization.Actor, sheets []spreadsheet.Sheet, options Options) (*plan, error) {
	locations, err := loadLocations(tx, actor, options.LocationID)
	if err != nil {
		return nil, err
	}
	file := parseFile(sheets, options, locations.listOtherNames())
	if err := authorizeKind(actor, file.kind); err != nil {
		return nil, err
	}
	if err := validateCorrections(options.Columns, file.kind, file.table.columnCount); err != nil {
		return nil, err
	}
	importPlan := &plan{file: file}
	if file.kind == KindPriceList {
		importPlan.changes, err = buildPricePlan(tx, actor, file, options.VendorID)
	} else {
		importPlan.changes, err = buildProductPlan(tx, actor, file, locations)
	}
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(file.errors, func(first, second RowError) int { return first.RowNumber - second.RowNumber })
	return importPlan, nil
}

func (p *plan) buildPreview(stored *upload) *Preview {
	preview := &Preview{
		ID: stored.ID, Kind: p.file.kind, FileName: stored.FileName, IsCommitted: stored.CommittedAt != nil,
		Columns:   describeColumns(p.file.table, p.file.mapping),
		Questions: p.file.questions,
		Blockers:  p.listBlockers(),
		Summary:   Summary{RowCount: p.file.rowCount, InvalidRowCount: p.countInvalidRows()},
		Errors:    lo.Slice(p.file.errors, 0, previewRowCount),
	}
	p.changes.describeChanges(preview)
	return preview
}

func (p *plan) listBlockers() []string {
	if p.file.rowCount == 0 {
		return []string{"This file has no rows below its header."}
	}
	var blockers []string
	if !p.file.mapping.hasField(FieldSKU) {
		blockers = append(blockers, "Choose the column that holds each item's SKU or code.")
	}
	return append(blockers, p.changes.listBlockers()...)
}

// checkReady returns the first reason why the plan cannot be committed.
func (p *plan) checkReady(options Options) error {
	for _, question := range p.file.questions {
		if question.Answer == "" {
			return ErrNotReady.WithMessage(question.Message).WithDetail("questionKey", question.Key)
		}
	}
	if blockers := p.listBlockers(); len(blockers) > 0 {
		return ErrNotReady.WithMessage(blockers[0])
	}
	if len(p.file.errors) > 0 && !lo.FromPtr(options.SkipInvalidRows) {
		first := p.file.errors[0]
		return ErrInvalidRows.
			WithMessage(fmt.Sprintf("Nothing was imported. Row %d, %s: %s", first.RowNumber, first.Column, first.Message)).
			WithDetail("invalidRowCount", p.countInvalidRows())
	}
	return nil
}

func (p *plan) countInvalidRows() int {
	return len(lo.UniqBy(p.file.errors, func(rowError RowError) int { return rowError.RowNumber }))
}
