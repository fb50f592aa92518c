package planner

import (
	"encoding/csv"
	"fmt"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/calendar"
	"zapas/internal/testassert"
)

// testNow is a Wednesday.
var testNow = time.Date(2027, time.January, 13, 15, 0, 0, 0, time.UTC)

// fixture is the demo restaurant with its names in one language.
type fixture struct {
	index *Index
	// keys maps the id of a record, or the name of a category, to the key that the phrasings use.
	keys map[any]string
}

func readDemoTable(t testing.TB, fileName string) []map[string]string {
	t.Helper()
	content, err := os.ReadFile("../../../dev/demo/restaurant/" + fileName)
	testassert.RequireNoError(t, err)
	records, err := csv.NewReader(strings.NewReader(string(content))).ReadAll()
	testassert.RequireNoError(t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, column := range records[0] {
			row[column] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func newFixture(t testing.TB, language Language) fixture {
	t.Helper()
	keys, catalog := map[any]string{}, Catalog{HasRecipe: map[uuid.UUID]bool{}}
	createID := func(key string) uuid.UUID {
		id := uuid.New()
		keys[id] = key
		return id
	}
	for _, row := range readDemoTable(t, "items.csv") {
		item := api.Item{ID: createID(row["key"]), Name: row[string(language)], Unit: api.Unit(row["unit"]), Category: row["category_"+string(language)]}
		if row["pack_factor"] != "" {
			item.Packs = []api.Pack{{Name: row["pack_"+string(language)], Factor: decimal.RequireFromString(row["pack_factor"])}}
		}
		keys[item.Category] = "cat:" + strings.ToLower(strings.Fields(row["category_en"])[0])
		catalog.Items, catalog.HasRecipe[item.ID] = append(catalog.Items, item), row["supplier"] == ""
	}
	for _, row := range readDemoTable(t, "suppliers.csv") {
		catalog.Suppliers = append(catalog.Suppliers, api.Supplier{ID: createID(row["key"]), Name: row[string(language)]})
	}
	storeNames := map[Language][]string{English: {"Kitchen", "Bar", "Warehouse"}, Russian: {"Кухня", "Бар", "Склад"}}
	for index, name := range storeNames[language] {
		catalog.Stores = append(catalog.Stores, api.Store{ID: createID(strings.ToLower(storeNames[English][index])), Name: name})
	}
	return fixture{NewIndex(catalog), keys}
}

// converse returns the plan of the last of texts, each of which follows the one before.
func (f fixture) converse(texts ...string) Plan {
	var plan Plan
	for _, text := range texts {
		if plan = Parse(text, f.index, testNow, plan); plan.Intent.IsAction() {
			plan.Gap = plan.FindGap(f.index, calendar.GetDate(testNow).Time)
		}
	}
	return plan
}

// describe returns plan in the notation of the phrasings: the intent, then its facts in sorted order.
// Any other plan than "unclear" that runs no tool, or asks a question back, is "none".
func (f fixture) describe(plan Plan) string {
	if plan.Intent == IntentUnclear {
		return string(IntentUnclear)
	}
	if plan.Gap != nil || !plan.Intent.IsAction() && !plan.Intent.IsQuestion() {
		return "none"
	}
	facts := strings.Fields(f.keys[plan.Category] + " " + string(plan.Reason))
	addRecord := func(format string, id *uuid.UUID) {
		if id != nil {
			facts = append(facts, fmt.Sprintf(format, f.keys[*id]))
		}
	}
	storeFormats := map[Intent]string{IntentConsumption: "%s>", IntentReceipt: ">%s"}
	if format, ok := storeFormats[plan.Intent]; ok {
		addRecord(format, plan.StoreID)
	} else {
		addRecord("@%s", plan.StoreID)
	}
	addRecord("%s>", plan.FromStoreID)
	addRecord(">%s", plan.ToStoreID)
	addRecord("%s", plan.SupplierID)
	if plan.Dish != nil && len(plan.Dish.ItemIDs) > 0 {
		addRecord("%s", &plan.Dish.ItemIDs[0])
	}
	for _, line := range plan.Lines {
		if len(line.ItemIDs) == 0 {
			return "none"
		}
		facts = append(facts, f.describeLine(line))
	}
	if period := plan.Period; period != nil && plan.Intent != IntentReorder {
		facts = append(facts, strings.Join(slices.Compact([]string{period.From.Format("0102"), period.To.Format("0102")}), "-"))
	}
	slices.Sort(facts)
	return strings.Join(append([]string{string(plan.Intent)}, facts...), " ")
}

func (f fixture) describeLine(line Line) string {
	item := f.index.ItemsByID[line.ItemIDs[0]]
	text := f.keys[item.ID]
	if !line.Qty.IsZero() {
		text += ":" + line.GetStockQty(item).String()
	}
	if amount := line.GetAmount(item); amount != nil {
		text += "=" + amount.String()
	}
	return text
}
