package recipe_test

import (
	"errors"
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/recipe"
	"zapas/internal/testassert"
	"zapas/internal/testrecords"
)

var parseDecimal = decimal.RequireFromString

type fixture struct{ *testrecords.Fixture }

func createFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{testrecords.Create(t)}
}

func (f fixture) getItemID(name string) uuid.UUID { return f.CreateItem(name, api.UnitKg).ID }

func (f fixture) buildLine(name, grossQty, netQty string) api.RecipeLineInput {
	return api.RecipeLineInput{ItemID: f.getItemID(name), GrossQty: parseDecimal(grossQty), NetQty: parseDecimal(netQty)}
}

func (f fixture) buildInput(dish, outputQty string, lines ...api.RecipeLineInput) api.RecipeInput {
	return api.RecipeInput{DishItemID: f.getItemID(dish), OutputQty: parseDecimal(outputQty), Lines: lines}
}

func (f fixture) saveCard(dish, outputQty string, lines ...api.RecipeLineInput) uuid.UUID {
	id := uuid.New()
	f.RequireNoError(recipe.Save(f.T.Context(), f.Pool, f.Manager, id, f.buildInput(dish, outputQty, lines...)))
	return id
}

func (f fixture) getRecipe(id uuid.UUID) api.Recipe {
	card, err := recipe.Get(f.T.Context(), f.Pool, f.Manager, id)
	f.RequireNoError(err)
	return card
}

func (f fixture) post(draft api.Document) {
	_, err := posting.Post(f.T.Context(), f.Pool, f.Manager, draft.ID, api.PostingRequest{})
	f.RequireNoError(err)
}

func (f fixture) receive(name, qty, price string) {
	f.post(f.Save(f.BuildReceipt(testrecords.BuildLine(f.CreateItem(name, api.UnitKg), qty, price))))
}

func (f fixture) setNutrition(name string, nutrition api.Nutrition) {
	_, err := catalog.UpdateItem(f.T.Context(), f.Pool, f.ID, f.getItemID(name), api.ItemInput{Name: name, Unit: api.UnitKg, Nutrition: &nutrition})
	f.RequireNoError(err)
}

// saveSoup saves a soup that takes tomatoes both directly and through a sauce.
func (f fixture) saveSoup() uuid.UUID {
	f.saveCard("Sauce", "2", f.buildLine("Tomatoes", "3", "2.5"))
	return f.saveCard("Soup", "4", f.buildLine("Sauce", "1", "1"), f.buildLine("Tomatoes", "0.5", "0.4"))
}

func TestProductionTakesNetAndTrimLossAndReceivesTheirCost(t *testing.T) {
	f := createFixture(t)
	f.receive("Potatoes", "12", "50")
	cardID := f.saveCard("Mash", "1", f.buildLine("Potatoes", "0.2", "0.15"))

	draft, err := recipe.SaveDocument(t.Context(), f.Pool, f.Merchandiser, uuid.New(), api.DocumentInput{
		Type: api.DocumentTypeProduction, Date: testrecords.Date, StoreFromID: &f.KitchenID, RecipeID: &cardID, Portions: new(parseDecimal("50")),
	})
	f.RequireNoError(err)
	f.post(draft)

	var actual []string
	for _, line := range draft.Lines {
		actual = append(actual, fmt.Sprint(line.Kind, " ", line.Qty))
	}
	testassert.ExpectEqual(t, "lines", actual, []string{"output 50", "ingredient 7.5", "trim_loss 2.5"})
	balances, err := ledger.ListBalances(t.Context(), f.Pool, f.ID, ledger.BalanceFilter{ItemID: draft.Lines[0].ItemID})
	if err != nil || balances[0].StockValue.String() != "500" {
		t.Errorf("balances = %+v, %v; expected the cost of 10 kg, 500", balances, err)
	}
}

func TestCycleIsRefusedWithItsPath(t *testing.T) {
	f := createFixture(t)
	f.saveCard("soup", "1", f.buildLine("salt", "1", "1"), f.buildLine("sauce", "1", "1"))
	f.saveCard("sauce", "1", f.buildLine("salt", "1", "1"), f.buildLine("broth", "1", "1"))

	err := recipe.Save(t.Context(), f.Pool, f.Manager, uuid.New(), f.buildInput("broth", "1", f.buildLine("soup", "1", "1")))

	if refusal, ok := errors.AsType[*problem.Error](err); !ok || refusal.Params["path"] != "broth → soup → sauce → broth" {
		t.Errorf("error = %v, expected the path broth → soup → sauce → broth", err)
	}
}

func TestCostUsesGrossQuantitiesThroughNestedCards(t *testing.T) {
	f := createFixture(t)
	f.receive("Tomatoes", "10", "200")

	actual := f.getRecipe(f.saveSoup())

	if actual.Cost.String() != "400" || actual.CostPerPortion.String() != "100" || actual.Lines[0].RecipeID == nil {
		t.Errorf("recipe = %+v, expected cost 400, 100 a portion and a nested card", actual)
	}
}

func TestIngredientWithoutCostIsNamed(t *testing.T) {
	f := createFixture(t)

	actual := f.getRecipe(f.saveSoup())

	if !slices.Equal(actual.ItemsWithoutCost, []string{"Tomatoes"}) || actual.Lines[1].Cost != nil {
		t.Errorf("recipe = %+v, expected Tomatoes without a cost", actual)
	}
}

func TestNutritionUsesNetQuantitiesAndLeavesMissingValuesMissing(t *testing.T) {
	f := createFixture(t)
	f.setNutrition("Tomatoes", api.Nutrition{Kcal: new(parseDecimal("20"))})

	actual := f.getRecipe(f.saveSoup())

	// 1.25 kg through the sauce and 0.4 kg directly are 330 kcal in 4 kg.
	if actual.Kcal.String() != "82.5" || actual.NutritionPer100G.Kcal.String() != "8.3" {
		t.Errorf("kcal = %s a portion and %s per 100 g, expected 82.5 and 8.3", actual.Kcal, actual.NutritionPer100G.Kcal)
	}
	if actual.Protein != nil || !slices.Equal(actual.ItemsWithoutNutrition, []string{"Tomatoes"}) {
		t.Errorf("protein = %v, missing for %v; expected none, for Tomatoes", actual.Protein, actual.ItemsWithoutNutrition)
	}
}

func TestExpandTakesPreparedStockBeforeItsIngredients(t *testing.T) {
	f := createFixture(t)
	f.saveSoup()
	book, err := recipe.LoadBook(t.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	sauceID, tomatoID, demand := f.getItemID("Sauce"), f.getItemID("Tomatoes"), recipe.Quantities{f.getItemID("Soup"): parseDecimal("8")}

	for preparedQty, expected := range map[string]recipe.Quantities{
		"0":   {tomatoID: parseDecimal("4")},
		"0.5": {sauceID: parseDecimal("0.5"), tomatoID: parseDecimal("3.25")},
		"9":   {sauceID: parseDecimal("2"), tomatoID: parseDecimal("1")},
	} {
		actual := book.Expand(demand, recipe.Quantities{sauceID: parseDecimal(preparedQty)})

		testassert.ExpectEqual(t, "quantities with "+preparedQty+" of sauce", actual, expected)
	}
}

func TestExpandSumsTheUsesOfDeeplySharedCards(t *testing.T) {
	// Each card uses the next one twice, so 2^60 paths lead to the flour.
	book, flourID := recipe.Book{}, uuid.New()
	itemID := flourID
	for range 60 {
		half := api.RecipeLineInput{ItemID: itemID, GrossQty: parseDecimal("0.5")}
		itemID = uuid.New()
		book[itemID] = recipe.Card{DishItemID: itemID, OutputQty: parseDecimal("1"), Lines: []api.RecipeLineInput{half, half}}
	}

	actual := book.Expand(recipe.Quantities{itemID: parseDecimal("3")}, nil)

	testassert.ExpectEqual(t, "quantities", actual, recipe.Quantities{flourID: parseDecimal("3")})
}

func TestProposalIsUnusedUntilApprovedAndThenReplacesTheCard(t *testing.T) {
	f := createFixture(t)
	activeID := f.saveCard("Mash", "1", f.buildLine("Potatoes", "1", "1"))
	getActiveID := func() uuid.UUID {
		book, err := recipe.LoadBook(t.Context(), f.Pool, f.ID)
		f.RequireNoError(err)
		return book[f.getItemID("Mash")].ID
	}
	proposalID, err := recipe.Propose(t.Context(), f.Pool, f.Merchandiser, f.buildInput("Mash", "2", f.buildLine("Potatoes", "1", "1")))
	f.RequireNoError(err)
	idBefore := getActiveID()

	f.RequireNoError(recipe.Approve(t.Context(), f.Pool, f.Manager, proposalID))

	if idAfter := getActiveID(); idBefore != activeID || idAfter != proposalID {
		t.Errorf("active card = %s, then %s; expected %s, then %s", idBefore, idAfter, activeID, proposalID)
	}
}

func TestOnlyCatalogSectionApprovesProposal(t *testing.T) {
	f := createFixture(t)
	proposalID, err := recipe.Propose(t.Context(), f.Pool, f.Merchandiser, f.buildInput("Mash", "2", f.buildLine("Potatoes", "1", "1")))
	f.RequireNoError(err)

	err = recipe.Approve(t.Context(), f.Pool, f.Merchandiser, proposalID)

	f.ExpectError(err, problem.ErrForbidden)
}

func TestSaveWithoutVersion(t *testing.T) {
	f := createFixture(t)
	storedID := f.saveCard("Mash", "1", f.buildLine("Potatoes", "1", "1"))
	for name, test := range map[string]struct {
		id                uuid.UUID
		outputQty, netQty string
		expected          error
	}{
		"accepts the stored content":      {storedID, "1", "1", nil},
		"refuses other content":           {storedID, "2", "1", recipe.ErrVersionConflict},
		"refuses a second card of a dish": {uuid.New(), "2", "1", recipe.ErrCardExists},
		"refuses a zero output":           {storedID, "0", "1", problem.InvalidField("output_qty", "range")},
		"refuses net above gross":         {storedID, "1", "1.1", problem.InvalidField("lines.0.net_qty", "range")},
	} {
		t.Run(name, func(t *testing.T) {
			input := f.buildInput("Mash", test.outputQty, f.buildLine("Potatoes", "1", test.netQty))

			err := recipe.Save(t.Context(), f.Pool, f.Manager, test.id, input)

			if !errors.Is(err, test.expected) {
				t.Errorf("error = %v, expected %v", err, test.expected)
			}
		})
	}
}
