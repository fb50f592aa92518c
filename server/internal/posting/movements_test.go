package posting_test

import (
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/ledger"
	"zapas/internal/posting"
)

func TestEveryPurchaseTypeAddsStock(t *testing.T) {
	f := newFixture(t)

	for _, documentType := range []api.DocumentType{api.DocumentTypeReceipt, api.DocumentTypeCashPurchase, api.DocumentTypeDirectNote} {
		input := f.newReceipt(getTime(1, 9), "2", "100")
		input.Type = documentType
		f.post(input)
	}

	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestPackPriceLeavesNoValueAfterConsumingAll(t *testing.T) {
	f := newFixture(t)
	receipt := f.newReceipt(getTime(1, 9), "3", "1250")
	receipt.Lines[0].Unit, receipt.Lines[0].Factor = "box", toDecimal("36")
	f.post(receipt)
	f.expectStock(f.KitchenID, "108 worth 3750")

	f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "108"))

	f.expectStock(f.KitchenID, "0 worth 0")
}

func TestShortDeliveryAddsAcceptedPart(t *testing.T) {
	f := newFixture(t)
	receipt := f.newReceipt(getTime(1, 9), "24", "250")
	receipt.Lines[0].AcceptedQty, receipt.Lines[0].ShortageReason = toDecimal("22.6"), "Underweight"

	f.post(receipt)

	f.expectStock(f.KitchenID, "22.6 worth 5650")
}

func TestFacilityThatReclaimsVATValuesStockWithoutIt(t *testing.T) {
	f := newFixture(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE facilities SET reclaims_vat = true`)
	f.RequireNoError(err)
	f.Manager.ReclaimsVAT = true
	receipt := f.newReceipt(getTime(1, 9), "1", "1220")
	receipt.Lines[0].VatRate = toDecimal("22")

	f.post(receipt)

	f.expectStock(f.KitchenID, "1 worth 1000")
}

func TestTransferCarriesCostOfSource(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))

	f.post(f.newInput(api.DocumentTypeTransfer, getTime(2, 9), "1", "3"))

	f.expectStock(f.BarID, "4 worth 400")
}

func TestProductionReceivesOutputAtCostOfIngredientAndTrimLoss(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "12", "100"))
	production := f.newInput(api.DocumentTypeProduction, getTime(2, 9), "50", "7.5", "2.5")
	dishID := f.createItem("Halibut steak")
	production.Lines[0].ItemID, production.Lines[0].Kind = &dishID, api.LineKindOutput
	production.Lines[2].Kind = api.LineKindTrimLoss

	f.post(production)

	f.expectStock(f.KitchenID, "2 worth 200")
	f.itemID = dishID
	f.expectStock(f.KitchenID, "50 worth 1000")
}

func TestStocktakeLinesWithPricesSetOpeningBalances(t *testing.T) {
	f := newFixture(t)
	opening := f.newInput(api.DocumentTypeStocktake, getTime(1, 9), "3", "1")
	opening.Lines[0].Price, opening.Lines[1].Price = toDecimal("100"), toDecimal("200")

	f.post(opening)

	f.expectStock(f.KitchenID, "4 worth 500")
}

// newSales consumes 13 on day 2, whose trading hours are the 13 from 10:00 to 23:00.
func (f *fixture) newSales() api.DocumentInput {
	sales := f.newInput(api.DocumentTypeConsumption, getTime(2, 12), "13")
	sales.Reason = new(api.ConsumptionReasonSales)
	return sales
}

func (f *fixture) postCount(day, hour int, qty string) uuid.UUID {
	return f.post(f.newInput(api.DocumentTypeStocktake, getTime(day, hour), qty))
}

func TestSalesAreSplitAroundPostedCount(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.postCount(2, 15, "14")

	f.post(f.newSales())

	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestCountSplitsPostedSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())

	f.postCount(2, 15, "14")

	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestCountAfterClosingFollowsAllSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.postCount(2, 23, "5")

	f.post(f.newSales())

	f.expectStock(f.KitchenID, "5 worth 500")
}

func TestReviewOfDraftCountEstimatesSalesAsPostingDoes(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())
	id := f.save(f.newInput(api.DocumentTypeStocktake, getTime(2, 15), "14"))

	for _, state := range []string{"draft", "posted"} {
		review, err := posting.ReviewStocktake(t.Context(), f.Pool, f.Manager, id)

		f.RequireNoError(err)
		if actual := review.Differences[0]; actual.Qty.String() != "-1" || !actual.IsEstimated {
			t.Errorf("%s difference = %+v, expected an estimated -1", state, actual)
		}
		_, err = f.tryPost(id, api.PostingRequest{})
		f.RequireNoError(err)
	}
}

func TestCancellingCountRejoinsSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	salesID := f.post(f.newSales())

	f.cancel(f.postCount(2, 15, "14"))

	movements, err := ledger.ListDocumentMovements(t.Context(), f.Pool, f.ID, salesID)
	if err != nil || len(movements) != 1 {
		t.Errorf("sales movements = %+v, %v, expected one", movements, err)
	}
	f.expectStock(f.KitchenID, "7 worth 700")
}

func TestReviewAcceptsStocktakeWithUnmappedLine(t *testing.T) {
	f := newFixture(t)
	input := f.newInput(api.DocumentTypeStocktake, getTime(2, 15), "14", "3")
	input.Lines[1].ItemID = nil

	review, err := posting.ReviewStocktake(t.Context(), f.Pool, f.Manager, f.save(input))

	if err != nil || len(review.Differences) != 1 {
		t.Errorf("differences = %+v, %v, expected one", review.Differences, err)
	}
}
