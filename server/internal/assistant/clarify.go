package assistant

import (
	"slices"

	"github.com/google/uuid"

	"zapas/internal/assistant/planner"
)

const maxChoiceCount = 6

// ask returns the question for gap, and records it so that the next message can answer it.
func (t *tools) ask(gap planner.Gap) answer {
	t.plan.Gap = &gap
	var line planner.Line
	if gap.Kind == planner.GapDish || gap.Kind == planner.GapOutput {
		line = *t.plan.Dish
	} else if gap.LineIndex < len(t.plan.Lines) {
		line = t.plan.Lines[gap.LineIndex]
	}
	data := values{"Text": line.Text, "IsKnown": len(line.ItemIDs) > 0, "TypedUnit": line.Unit}
	if len(line.ItemIDs) > 0 {
		item := t.index.ItemsByID[line.ItemIDs[0]]
		data["Item"], data["Unit"] = item.Name, t.formatUnit(item.Unit)
	}
	result := t.formatAnswer("ask."+string(gap.Kind), data)

	switch gap.Kind {
	case planner.GapItem, planner.GapDish:
		result.details.Choices = t.listItemChoices(line)
		if len(t.plan.Lines) > 1 && gap.Kind == planner.GapItem {
			result.details.Choices = append(result.details.Choices, t.format("choice.skip", nil))
		}
	case planner.GapDate:
		result.details.Choices = []string{t.format("choice.today", nil), t.format("choice.yesterday", nil)}
	case planner.GapStore, planner.GapFromStore, planner.GapToStore:
		for _, store := range t.index.Stores {
			isTaken := slices.ContainsFunc([]*uuid.UUID{t.plan.FromStoreID, t.plan.ToStoreID}, func(id *uuid.UUID) bool { return id != nil && *id == store.ID })
			if !isTaken {
				result.details.Choices = append(result.details.Choices, store.Name)
			}
		}
	}
	return result
}

// listPurposeChoices returns what can be done with the goods of an unclear message.
func (t *tools) listPurposeChoices() []string {
	keys := []string{"choice.write_off", "choice.transfer", "choice.receive"}
	if slices.ContainsFunc(t.listLineItemIDs(), func(id uuid.UUID) bool { return t.index.HasRecipe[id] }) {
		keys = append(keys, "choice.produce")
	}
	var choices []string
	for _, key := range append(keys, "choice.balance") {
		choices = append(choices, t.format(key, nil))
	}
	return choices
}

// listItemChoices returns the items that line fits, or else those with a similar name.
func (t *tools) listItemChoices(line planner.Line) []string {
	names := t.listItemNames(line.ItemIDs[:min(len(line.ItemIDs), maxChoiceCount)])
	if len(names) == 0 && line.Text != "" {
		for _, item := range t.index.getMatcher().Match(line.Text).Suggestions {
			names = append(names, item.Name)
		}
	}
	return names
}

func (t *tools) listItemNames(ids []uuid.UUID) []string {
	var names []string
	for _, id := range ids {
		names = append(names, t.index.ItemsByID[id].Name)
	}
	return names
}
