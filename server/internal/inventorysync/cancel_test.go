package inventorysync_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/inventorysync"
	"zapas/internal/ledger"
)

func TestCancelRestoresStockBehindLaterSnapshot(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.post(api.DocumentTypeConsumption, "5")
	f.simulator.Change(func(state *iiko.State) { state.Documents[2].Lines[0].Amount = decimal.NewFromInt(7) })
	f.sync()
	f.expectKitchenStock("Milk", "93")

	f.request(id, api.DocumentStateCancelled)
	f.send()

	f.expectKitchenStock("Milk", "100")
	expectEqual(t, "is_running", f.getStatus().IsRunning, true)
}

func TestReceiptIsCancelledWithoutCloudCredentials(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.post(api.DocumentTypeReceipt, "5")

	f.request(id, api.DocumentStateCancelled)
	f.send()

	f.expectState(id, "cancelled idle")
}

func TestCancelWithoutCloudCredentialsFollowsIikoAtNextSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	for _, documentType := range documentTypes[3:] {
		id := f.post(documentType, "5")

		f.request(id, api.DocumentStateCancelled)
		f.send()
		f.sync()
		f.expectState(id, "posted failed cancel_in_inventory_system")

		f.simulator.SetStatus(*f.load(id).ExternalID, iiko.StatusNew)
		f.sync()
		f.expectState(id, "cancelled idle")
		f.expectKitchenStock("Milk", "100")
	}
}

func TestCancelOfStocktakeWithoutDifferencesNeedsManager(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.post(api.DocumentTypeStocktake, "100")
	f.sync()

	f.request(id, api.DocumentStateCancelled)
	f.send()
	f.expectState(id, "posted unknown confirmation_required")
	_, err := inventorysync.ConfirmOutcome(t.Context(), f.Pool, f.Manager, id, api.PostingOutcome{Version: f.load(id).Version})

	f.RequireNoError(err)
	f.expectState(id, "cancelled idle")
}

func TestRefusedCancelStaysPostedWithItsText(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	for _, documentType := range []api.DocumentType{api.DocumentTypeReceipt, api.DocumentTypeConsumption} {
		id := f.post(documentType, "5")
		f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultRefusal, Path: "/unp", Text: "Документ оплачен", Count: 100})

		f.request(id, api.DocumentStateCancelled)
		for range 4 {
			f.send()
		}

		f.expectState(id, "posted failed Документ оплачен")
	}
}

func TestSyncFollowsCancellationAndRepostOfOldDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.requestPostOf(f.buildInput(api.DocumentTypeReceipt, "Milk", "5", getPastTime(13)))
	f.send()
	number := *f.load(id).ExternalID

	f.simulator.SetStatus(number, iiko.StatusNew)
	f.sync()
	f.expectState(id, "cancelled idle")

	f.simulator.SetStatus(number, iiko.StatusProcessed)
	f.sync()
	f.expectState(id, "posted idle")
	f.expectNoAdjustment()
}

func TestLockDateCannotPassPendingCancel(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.post(api.DocumentTypeConsumption, "5")
	f.request(id, api.DocumentStateCancelled)

	err := ledger.SetLockDate(t.Context(), f.Pool, f.Manager, new(time.Now().In(f.Manager.TimeZone)))

	f.ExpectError(err, ledger.ErrPostingInLockedPeriod)
}

func TestCancellationInIikoOfLockedDayBecomesAdjustment(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.requestPostOf(f.buildInput(api.DocumentTypeReceipt, "Milk", "5", getPastTime(1)))
	f.send()
	f.RequireNoError(ledger.SetLockDate(t.Context(), f.Pool, f.Manager, new(getPastTime(1).In(f.Manager.TimeZone))))

	f.simulator.SetStatus(*f.load(id).ExternalID, iiko.StatusNew)
	f.sync()

	f.expectState(id, "posted idle")
	f.expectEqualBalances()
}

func TestStocktakeWhoseVarianceVanishedStaysPosted(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.post(api.DocumentTypeStocktake, "95")
	f.sync()
	f.simulator.AddDocument(iiko.TypeWriteoff, "3", time.Now().Add(-time.Hour), iiko.MilkID, 5, 0)

	f.sync()

	f.expectState(id, "posted idle")
}
