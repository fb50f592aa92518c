package restaurant

import (
	"maps"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/recipe"
)

const (
	// plannedDayCount lets the last deliveries cover days that have not happened yet.
	plannedDayCount = 14
	// butterOveruseShare of the norm is written off in each of the last two weeks, for a writeoff_mismatch finding.
	butterOveruseShare    = 0.18
	butterOveruseDayCount = 14
)

// preparationKeys are produced in batches on Mondays; dishes are made to order.
var preparationKeys = []string{"broth", "tomato_sauce", "pesto", "dressing", "dough"}

var salesFactorsByWeekday = [7]float64{1.1, 0.75, 0.8, 0.9, 1, 1.3, 1.35}

// planHistory plans what leaves the stores first, and then the transfers and deliveries that cover it.
func (r *Restaurant) planHistory() {
	now := time.Now().In(r.Manager.TimeZone)
	r.Days = make([]Day, HistoryDayCount+plannedDayCount)
	for index := range r.Days {
		r.Days[index].Date = time.Date(now.Year(), now.Month(), now.Day()-HistoryDayCount+index, 0, 0, 0, 0, now.Location())
		r.planSales(&r.Days[index])
	}
	prepared := recipe.Quantities{}
	for index := range r.Days {
		r.planProduction(index, prepared)
		r.planConsumption(index, prepared)
	}
	r.planSupply()
	for index := range r.Days {
		slices.SortStableFunc(r.Days[index].Documents, func(a, b api.DocumentInput) int { return a.OccurredAt.Compare(*b.OccurredAt) })
	}
}

func createRandom(day *Day, stream uint64) *rand.Rand {
	return rand.New(rand.NewPCG(uint64(day.Date.Unix()), stream))
}

// varyValue returns value changed by up to share of itself, in either direction.
func varyValue(value decimal.Decimal, share float64, random *rand.Rand) decimal.Decimal {
	return value.Mul(decimal.NewFromFloat(1 + share*(2*random.Float64()-1)))
}

func (r *Restaurant) planSales(day *Day) {
	random := createRandom(day, 0)
	for _, row := range r.menuRows {
		expectedQty := row.getDecimal("daily_sales").Mul(decimal.NewFromFloat(salesFactorsByWeekday[day.Date.Weekday()]))
		qty := varyValue(expectedQty, 0.25, random).Round(0)
		day.Sales = append(day.Sales, Sale{
			ItemID: r.Items[row["item"]].ID, StoreID: r.getStoreID(row["store"]), Qty: qty, Revenue: qty.Mul(row.getDecimal("price")),
		})
	}
}

func sumSales(days []Day, storeID uuid.UUID) recipe.Quantities {
	demand := recipe.Quantities{}
	for _, day := range days {
		for _, sale := range day.Sales {
			if sale.StoreID == storeID {
				demand[sale.ItemID] = demand[sale.ItemID].Add(sale.Qty)
			}
		}
	}
	return demand
}

// planProduction makes enough of each preparation for the coming week.
func (r *Restaurant) planProduction(index int, prepared recipe.Quantities) {
	day := &r.Days[index]
	if index > 0 && day.Date.Weekday() != time.Monday {
		return
	}
	menuBook := maps.Clone(r.book)
	for _, key := range preparationKeys {
		delete(menuBook, r.Items[key].ID)
	}
	needed := menuBook.Expand(sumSales(r.Days[index:min(index+7, len(r.Days))], r.KitchenID), nil)
	for position, key := range preparationKeys {
		card := r.book[r.Items[key].ID]
		portions := needed[card.DishItemID].Sub(prepared[card.DishItemID]).Ceil()
		if !portions.IsPositive() {
			continue
		}
		prepared[card.DishItemID] = prepared[card.DishItemID].Add(portions)
		day.addDocument(10*time.Hour+time.Duration(20+7*position)*time.Minute, api.DocumentInput{
			Type: api.DocumentTypeProduction, StoreFromID: &r.KitchenID, RecipeID: &card.ID, Portions: &portions,
			Lines: card.BuildProductionLines(uuid.New(), portions),
		})
	}
}

func (r *Restaurant) planConsumption(index int, prepared recipe.Quantities) {
	day := &r.Days[index]
	consume := func(timeOfDay time.Duration, storeID uuid.UUID, reason api.ConsumptionReason, quantities recipe.Quantities) {
		day.addDocument(timeOfDay, api.DocumentInput{
			Type: api.DocumentTypeConsumption, StoreFromID: &storeID, Reason: &reason, Lines: r.buildLines(quantities),
		})
	}
	kitchenUse := r.book.Expand(sumSales(r.Days[index:index+1], r.KitchenID), prepared)
	consume(23*time.Hour, r.KitchenID, api.ConsumptionReasonSales, kitchenUse)
	consume(23*time.Hour, r.BarID, api.ConsumptionReasonSales, r.book.Expand(sumSales(r.Days[index:index+1], r.BarID), nil))

	random := createRandom(day, 1)
	switch day.Date.Weekday() {
	case time.Sunday:
		weeklyUse := recipe.Quantities{}
		for _, row := range r.itemRows {
			if qty := row.findDecimal("weekly_use"); qty != nil {
				item := r.Items[row["key"]]
				weeklyUse[item.ID] = roundToStep(varyValue(*qty, 0.2, random), getWeighingStep(item))
			}
		}
		consume(21*time.Hour, r.KitchenID, api.ConsumptionReasonKitchenUse, weeklyUse)
	case time.Wednesday:
		spoiled := recipe.Quantities{}
		for _, key := range []string{"tomatoes", "romaine", "halibut"} {
			itemID := r.Items[key].ID
			spoiled[itemID] = varyValue(kitchenUse[itemID], 0.5, random).Div(decimal.NewFromInt(5)).Round(2)
		}
		consume(16*time.Hour, r.KitchenID, api.ConsumptionReasonSpoilage, spoiled)
	default:
	}
	if index >= HistoryDayCount-butterOveruseDayCount {
		butterID := r.Items["butter"].ID
		overuse := amount.RoundQty(kitchenUse[butterID].Mul(decimal.NewFromFloat(butterOveruseShare)))
		consume(21*time.Hour+30*time.Minute, r.KitchenID, api.ConsumptionReasonKitchenUse, recipe.Quantities{butterID: overuse})
	}
}

// addDocument dates input and appends it, unless it has no lines.
func (day *Day) addDocument(timeOfDay time.Duration, input api.DocumentInput) {
	if len(input.Lines) > 0 {
		occurredAt := day.Date.Add(timeOfDay)
		input.Date, input.OccurredAt, input.CreatedAt = openapi.Date{Time: day.Date}, &occurredAt, &occurredAt
		day.Documents = append(day.Documents, input)
	}
}

// buildLines returns a line for each positive quantity, in the order of item keys.
func (r *Restaurant) buildLines(quantities recipe.Quantities) []api.DocumentLine {
	var lines []api.DocumentLine
	for _, key := range slices.Sorted(maps.Keys(r.Items)) {
		if itemID := r.Items[key].ID; quantities[itemID].IsPositive() {
			lines = append(lines, api.DocumentLine{ID: uuid.New(), ItemID: &itemID, Qty: quantities[itemID]})
		}
	}
	return lines
}

func getWeighingStep(item api.Item) decimal.Decimal {
	if item.Unit == api.UnitPcs {
		return decimal.NewFromInt(1)
	}
	return decimal.New(1, -1)
}

// roundToStep rounds qty up to a multiple of step.
func roundToStep(qty, step decimal.Decimal) decimal.Decimal {
	return qty.Div(step).Ceil().Mul(step)
}
