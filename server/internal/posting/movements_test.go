package posting_test

import (
	"testing"

	"zapas/api"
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
	receipt.Lines[0].Unit, receipt.Lines[0].Factor = "box", parseDecimal("36")
	f.post(receipt)
	f.expectStock(f.KitchenID, "108 worth 3750")

	f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "108"))

	f.expectStock(f.KitchenID, "0 worth 0")
}

func TestShortDeliveryAddsAcceptedPart(t *testing.T) {
	f := newFixture(t)
	receipt := f.newReceipt(getTime(1, 9), "24", "250")
	receipt.Lines[0].AcceptedQty, receipt.Lines[0].ShortageReason = parseDecimal("22.6"), "Underweight"

	f.post(receipt)

	f.expectStock(f.KitchenID, "22.6 worth 5650")
}

func TestFacilityThatReclaimsVATValuesStockWithoutIt(t *testing.T) {
	f := newFixture(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE facilities SET reclaims_vat = true`)
	f.RequireNoError(err)
	f.Manager.ReclaimsVAT = true
	receipt := f.newReceipt(getTime(1, 9), "1", "1220")
	receipt.Lines[0].VatRate = parseDecimal("22")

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
	opening.Lines[0].Price, opening.Lines[1].Price = parseDecimal("100"), parseDecimal("200")

	f.post(opening)

	f.expectStock(f.KitchenID, "4 worth 500")
}
