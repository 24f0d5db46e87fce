package workflow_test

import (
	"testing"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/workflow"
)

func matchLineIDs(lineIDs []uuid.UUID, inputs ...uuid.UUID) error {
	_, err := workflow.MatchLines(lineIDs, inputs, func(input uuid.UUID) uuid.UUID { return input })
	return err
}

func TestMatchLinesRefusesLineOfAnotherDocument(t *testing.T) {
	lineID := uuid.New()

	err := matchLineIDs([]uuid.UUID{lineID}, lineID, uuid.New())

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines.1.lineId")
}

func TestMatchLinesRefusesRepeatedLine(t *testing.T) {
	lineID := uuid.New()

	err := matchLineIDs([]uuid.UUID{lineID}, lineID, lineID)

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "lines.1.lineId")
}
