package purchasing

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/workflow"
)

// ReconcileInput holds the findings of a reconciliation. A line that it leaves out stays as it is.
type ReconcileInput struct {
	Lines            []ReconcileLineInput
	ReorderShortfall bool
}

// ReconcileLineInput flags or corrects one line. A nil QtyReceived keeps the line's quantity.
type ReconcileLineInput struct {
	LineID      uuid.UUID
	QtyReceived *int
	Flagged     bool
	FlagNote    string
}

// ReconcileOrder corrects received quantities, and stock with them, and closes the order.
func ReconcileOrder(ctx context.Context, db *database.Database, actor authorization.Actor, target Target, input ReconcileInput) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionReconcile, func(s *step) error {
		movements, err := s.correctLines(input.Lines)
		if err != nil {
			return err
		}
		// The draft comes first because it locks the location, which is always locked before stock levels.
		if input.ReorderShortfall {
			if err := s.reorderShortfall(); err != nil {
				return err
			}
		}
		return s.applyMovements(model.SourceReconcile, movements)
	})
}

// correctLines returns additions before removals, so that two lines of one variant are checked as their sum.
func (s *step) correctLines(inputs []ReconcileLineInput) ([]stock.Movement, error) {
	edits, err := workflow.MatchLines(s.getLineIDs(), inputs, func(input ReconcileLineInput) uuid.UUID { return input.LineID })
	if err != nil {
		return nil, err
	}
	var additions, removals []stock.Movement
	var linesBefore, linesAfter []model.Fields
	for index := range s.lines {
		line := &s.lines[index]
		edit := edits[line.ID]
		note := strings.TrimSpace(edit.Input.FlagNote)
		change := lo.FromPtrOr(edit.Input.QtyReceived, line.QtyReceived) - line.QtyReceived
		if change == 0 && note == "" && !edit.Input.Flagged {
			continue
		}
		if change != 0 && note == "" {
			return nil, apperror.NewFieldError(edit.FormatPath("flagNote"), "Add a note that says why the quantity changed.")
		}
		linesBefore = append(linesBefore, describeFinding(*line))
		line.Flagged, line.FlagNote = edit.Input.Flagged, note
		if change > 0 {
			additions = append(additions, s.changeReceived(line, change, model.ReasonReconciliation, note))
		} else if change < 0 {
			removals = append(removals, s.changeReceived(line, change, model.ReasonReconciliation, note))
		}
		linesAfter = append(linesAfter, describeFinding(*line))
	}
	if len(linesAfter) > 0 {
		s.entry.Before["lines"], s.entry.After["lines"] = linesBefore, linesAfter
	}
	return append(additions, removals...), nil
}

// reorderShortfall creates a draft for what did not arrive, in whole packs, unless that is nothing.
func (s *step) reorderShortfall() error {
	input := OrderInput{VendorID: s.order.VendorID, LocationID: s.order.LocationID}
	for _, line := range s.lines {
		if line.GetShortfall() > 0 && !line.Archived {
			input.Lines = append(input.Lines, copyLine(line, line.RoundUpToPacks(line.GetShortfall())))
		}
	}
	if len(input.Lines) == 0 {
		return nil
	}
	draft, err := insertDraft(s.tx, s.actor, input, s.order)
	if err != nil {
		return err
	}
	s.order.ReorderID = &draft.ID
	return nil
}

func describeFinding(line Line) model.Fields {
	return model.Fields{"name": line.FormatItemName(), "qtyReceived": line.QtyReceived, "flagged": line.Flagged, "flagNote": line.FlagNote}
}
