// Package workflow holds what purchase orders and transfers share: transition tables, numbering and timelines.
package workflow

import (
	"fmt"
	"slices"
	"strings"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/model"
)

// ErrWrongStatus is returned for an action that the document's status does not allow.
var ErrWrongStatus = apperror.New(apperror.KindConflict, "wrong_status", "That can't be done at this stage.")

// Action is something that a member does to a document, under its name in the API.
type Action string

// Document is a purchase order or a transfer.
type Document interface {
	GetDocument() *model.Document
}

// Transition is one row of a Table.
type Transition[D Document] struct {
	Action Action
	// OperationID names the authorization rule that the action's role and screen come from.
	OperationID string
	From        []model.DocumentStatus
	// To is empty when the action keeps the status, or when its use case works the status out.
	To model.DocumentStatus
	// PastTense is the action's name in the activity log and in messages.
	PastTense string
	// Authorize adds the checks that need the document. It may be nil.
	Authorize func(actor authorization.Actor, document D) error
	// IsTask reports whether the document waits for this action by an actor who is allowed it. Nil means never.
	IsTask func(actor authorization.Actor, document D) bool
}

// Table lists every action on one kind of document.
type Table[D Document] []Transition[D]

// AlwaysTask is an IsTask that holds for everyone who is allowed the action.
func AlwaysTask[D Document](authorization.Actor, D) bool {
	return true
}

// Require returns the transition of action, or the reason that actor cannot take it on document now.
// The version is checked when expectedVersion is not nil.
func (t Table[D]) Require(actor authorization.Actor, document D, action Action, expectedVersion *int) (Transition[D], error) {
	index := slices.IndexFunc(t, func(transition Transition[D]) bool { return transition.Action == action })
	if index < 0 {
		return Transition[D]{}, fmt.Errorf("action %q is not in the transition table", action)
	}
	if err := t[index].check(actor, document); err != nil {
		return Transition[D]{}, err
	}
	if expectedVersion != nil && *expectedVersion != document.GetDocument().Version {
		return Transition[D]{}, apperror.ErrVersionConflict
	}
	return t[index], nil
}

// Actions is what one member can do with a document now. Next is the step that waits for them, if any.
type Actions struct {
	Allowed []Action
	Next    Action
}

// ListActions returns what actor can do with document now.
func (t Table[D]) ListActions(actor authorization.Actor, document D) Actions {
	var actions Actions
	for _, transition := range t {
		if transition.check(actor, document) != nil {
			continue
		}
		actions.Allowed = append(actions.Allowed, transition.Action)
		if transition.IsTask != nil && transition.IsTask(actor, document) {
			actions.Next = transition.Action
		}
	}
	return actions
}

func (t Transition[D]) check(actor authorization.Actor, document D) error {
	if err := authorization.Authorize(actor, t.OperationID); err != nil {
		return err
	}
	if t.Authorize != nil {
		if err := t.Authorize(actor, document); err != nil {
			return err
		}
	}
	if header := document.GetDocument(); !slices.Contains(t.From, header.Status) {
		return ErrWrongStatus.WithMessage(t.describeWrongStatus(header)).WithDetail("status", header.Status)
	}
	return nil
}

func (t Transition[D]) describeWrongStatus(header *model.Document) string {
	if header.Status == t.To {
		return fmt.Sprintf("%s is already %s.", header.RefNo, describeStatus(header.Status))
	}
	return fmt.Sprintf("%s is %s, so it can't be %s.", header.RefNo, describeStatus(header.Status), t.PastTense)
}

func describeStatus(status model.DocumentStatus) string {
	if status == model.OrderDraft {
		return "a draft"
	}
	return strings.ReplaceAll(string(status), "_", " ")
}
