package workflow

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"parwell.app/server/internal/apperror"
)

// LineEdit is a request's input for one line of a document. Index is its position in the request.
type LineEdit[T any] struct {
	Input T
	Index int
}

// FormatPath returns the path of a field of the input, for a field error.
func (e LineEdit[T]) FormatPath(field string) string {
	return fmt.Sprintf("lines.%d.%s", e.Index, field)
}

// MatchLines maps line ids to their inputs. It refuses an input that names no line in lineIDs, or one named before.
func MatchLines[T any](lineIDs []uuid.UUID, inputs []T, getLineID func(T) uuid.UUID) (map[uuid.UUID]LineEdit[T], error) {
	knownIDs := lo.Keyify(lineIDs)
	edits := make(map[uuid.UUID]LineEdit[T], len(inputs))
	for index, input := range inputs {
		lineID, edit := getLineID(input), LineEdit[T]{Input: input, Index: index}
		if _, isKnown := knownIDs[lineID]; !isKnown {
			return nil, apperror.NewFieldError(edit.FormatPath("lineId"), "This line isn't part of the document.")
		}
		if _, isRepeated := edits[lineID]; isRepeated {
			return nil, apperror.NewFieldError(edit.FormatPath("lineId"), "This line is listed twice.")
		}
		edits[lineID] = edit
	}
	return edits, nil
}
