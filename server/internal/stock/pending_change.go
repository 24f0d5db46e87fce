package stock

import (
	"fmt"
	"time"

	"parwell.app/server/internal/alert"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
)

// pendingChange applies a Change to locked levels in memory and collects the rows to write.
type pendingChange struct {
	actor  authorization.Actor
	levels LockedLevels
	source Source
	now    time.Time

	// originals holds each changed level as it was before the first change to it.
	originals       map[model.StockLevelKey]model.StockLevel
	changedKeys     []model.StockLevelKey
	movements       []model.StockMovement
	activityEntries []model.ActivityEntry
	journalEntries  []journal.Entry
}

func (p *pendingChange) addMovement(movement Movement) error {
	level, err := p.getLevel(movement.Key)
	if err != nil {
		return err
	}
	p.markChanged(level)
	onHandBefore, onHandAfter := level.OnHand, level.OnHand+movement.Quantity
	if onHandAfter < 0 {
		// The original balance is reported, so two lines of 3 against 5 give "Only 5 available".
		return newInsufficientStockError(level, p.originals[movement.Key].OnHand)
	}
	if onHandAfter > MaxQuantity {
		return ErrQuantityTooLarge
	}
	price := calculatePrice(p.actor.Currency, level, movement)
	value := limitToRemainingValue(level, movement.Quantity, price)
	level.OnHand, level.Value = onHandAfter, level.Value.Add(value)
	level.MovementCount++

	p.movements = append(p.movements, model.StockMovement{
		ID: model.NewID(), OrgID: level.OrgID, LocationID: level.LocationID, VariantID: level.VariantID,
		SequenceNumber: level.MovementCount, LotID: movement.LotID, MemberID: p.actor.MemberID,
		Quantity: movement.Quantity, Value: value, OnHandAfter: level.OnHand, ValueAfter: level.Value,
		Reason: movement.Reason, Note: movement.Note,
		SourceType: p.source.Type, SourceID: p.source.ID, SourceLabel: p.source.Label,
		ReversedMovementID: movement.ReversedMovementID, At: p.now,
	})
	p.addPostings(level, movement, price, value)
	entry := p.buildActivityEntry(level, "adjusted", "onHand", onHandBefore, onHandAfter)
	entry.Reason, entry.Note = string(movement.Reason), movement.Note
	if movement.ReversedMovementID != nil {
		entry.Action = "adjustment_undone"
	}
	if movement.Reason == model.ReasonTransferLoss {
		// A loss is an adjustment in its own right, so it is never hidden behind its transfer's entry.
		entry.IsDetail = false
	}
	p.activityEntries = append(p.activityEntries, entry)
	return nil
}

func (p *pendingChange) setThreshold(change ThresholdChange) error {
	level, err := p.getLevel(change.Key)
	if err != nil || level.ReorderThreshold == change.ReorderThreshold {
		return err
	}
	p.markChanged(level)
	p.activityEntries = append(p.activityEntries,
		p.buildActivityEntry(level, "threshold_changed", "reorderThreshold", level.ReorderThreshold, change.ReorderThreshold))
	level.ReorderThreshold = change.ReorderThreshold
	return nil
}

func (p *pendingChange) getLevel(key model.StockLevelKey) (*model.StockLevelDetail, error) {
	level, ok := p.levels[key]
	if !ok {
		return nil, fmt.Errorf("stock level %s is not among the %d locked levels", key.FormatID(), len(p.levels))
	}
	return level, nil
}

// markChanged raises the level's version once per request.
func (p *pendingChange) markChanged(level *model.StockLevelDetail) {
	if _, ok := p.originals[level.StockLevelKey]; ok {
		return
	}
	if p.originals == nil {
		p.originals = map[model.StockLevelKey]model.StockLevel{}
	}
	p.originals[level.StockLevelKey] = level.StockLevel
	p.changedKeys = append(p.changedKeys, level.StockLevelKey)
	level.Version++
	level.UpdatedAt = p.now
}

func (p *pendingChange) listLevelChanges() []alert.LevelChange {
	changes := make([]alert.LevelChange, len(p.changedKeys))
	for index, key := range p.changedKeys {
		changes[index] = alert.LevelChange{Before: p.originals[key], After: p.levels[key].StockLevel}
	}
	return changes
}

func (p *pendingChange) buildActivityEntry(level *model.StockLevelDetail, action, field string, before, after int) model.ActivityEntry {
	return model.ActivityEntry{
		EntityType: model.EntityStockLevel, EntityID: level.FormatID(), EntityName: level.FormatItemName(),
		Action: action, Before: model.Fields{field: before}, After: model.Fields{field: after},
		LocationIDs: model.UUIDArray{level.LocationID},
		IsDetail:    p.source.Type != model.SourceAdjustment,
	}
}
