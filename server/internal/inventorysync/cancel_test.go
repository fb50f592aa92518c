package inventorysync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/inventorysync"
	"zapas/internal/ledger"
	"zapas/internal/testassert"
)

func TestCancelRestoresStockBehindLaterSnapshot(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.postDocument(api.DocumentTypeConsumption, "5")
	f.simulator.Change(func(state *iiko.State) { state.Documents[2].Lines[0].Amount = decimal.NewFromInt(7) })
	f.runSync()
	f.expectKitchenStock("Milk", "93")

	f.requestState(id, api.DocumentStateCancelled)
	f.sendDocuments()

	f.expectKitchenStock("Milk", "100")
	testassert.ExpectEqual(t, "is_running", f.getStatus().IsRunning, true)
}

func TestReceiptIsCancelledWithoutCloudCredentials(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.postDocument(api.DocumentTypeReceipt, "5")

	f.requestState(id, api.DocumentStateCancelled)
	f.sendDocuments()

	f.expectState(id, "cancelled idle")
}

func TestCancelWithoutCloudCredentialsFollowsIikoAtNextSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	for _, documentType := range documentTypes[3:] {
		id := f.postDocument(documentType, "5")

		f.requestState(id, api.DocumentStateCancelled)
		f.sendDocuments()
		f.runSync()
		f.expectState(id, "posted failed cancel_in_inventory_system")

		f.simulator.SetStatus(*f.loadDocument(id).ExternalID, iiko.StatusNew)
		f.runSync()
		f.expectState(id, "cancelled idle")
		f.expectKitchenStock("Milk", "100")
	}
}

func TestCancelOfStocktakeWithoutDifferencesNeedsManager(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.postDocument(api.DocumentTypeStocktake, "100")
	f.runSync()

	f.requestState(id, api.DocumentStateCancelled)
	f.sendDocuments()
	f.expectState(id, "posted unknown confirmation_required")
	_, err := inventorysync.ConfirmOutcome(t.Context(), f.Pool, f.Manager, id, api.PostingOutcome{Version: f.loadDocument(id).Version})

	f.RequireNoError(err)
	f.expectState(id, "cancelled idle")
}

func TestRefusedCancelStaysPostedWithItsText(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	for _, documentType := range []api.DocumentType{api.DocumentTypeReceipt, api.DocumentTypeConsumption} {
		id := f.postDocument(documentType, "5")
		f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultRefusal, Path: "/unp", Text: "Документ оплачен", Count: 100})

		f.requestState(id, api.DocumentStateCancelled)
		for range 4 {
			f.sendDocuments()
		}

		f.expectState(id, "posted failed Документ оплачен")
	}
}

func TestSyncFollowsCancellationAndRepostOfOldDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.saveAndRequestPost(f.buildInput(api.DocumentTypeReceipt, "Milk", "5", getPastTime(13)))
	f.sendDocuments()
	number := *f.loadDocument(id).ExternalID

	f.simulator.SetStatus(number, iiko.StatusNew)
	f.runSync()
	f.expectState(id, "cancelled idle")

	f.simulator.SetStatus(number, iiko.StatusProcessed)
	f.runSync()
	f.expectState(id, "posted idle")
	f.expectNoAdjustment()
}

func TestLockDateCannotPassPendingCancel(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.postDocument(api.DocumentTypeConsumption, "5")
	f.requestState(id, api.DocumentStateCancelled)

	err := ledger.SetLockDate(t.Context(), f.Pool, f.Manager, new(time.Now().In(f.Manager.TimeZone)))

	f.ExpectError(err, ledger.ErrPostingInLockedPeriod)
}

// unpostOnLockedDay returns a receipt of two weeks ago that iiko un-posted after yesterday was locked.
func (f *fixture) unpostOnLockedDay() uuid.UUID {
	id := f.saveAndRequestPost(f.buildInput(api.DocumentTypeReceipt, "Milk", "5", getPastTime(14)))
	f.sendDocuments()
	f.runSync()
	f.RequireNoError(ledger.SetLockDate(f.T.Context(), f.Pool, f.Manager, new(getPastTime(1).In(f.Manager.TimeZone))))
	f.simulator.SetStatus(*f.loadDocument(id).ExternalID, iiko.StatusNew)
	f.runSync()
	return id
}

func TestCancellationInIikoOfLockedDayIsFlaggedOnceAndAdjusted(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.unpostOnLockedDay()
	flaggedVersion := f.loadDocument(id).Version

	f.runSync()

	f.expectState(id, "posted failed unposted_in_locked_period")
	testassert.ExpectEqual(t, "version", f.loadDocument(id).Version, flaggedVersion)
	f.expectEqualBalances()
}

func TestLockedDaysAreSearchedOncePerChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.unpostOnLockedDay()
	f.simulator.TakePaths()

	f.runSync()

	// The last 48 hours lie in one or two periods, and the search would read three more.
	if reportCount := f.countRequests("storeOperations"); reportCount > 2 {
		t.Errorf("movement reports = %d, expected at most 2", reportCount)
	}
}

func TestUnlockingTheDayCancelsFlaggedDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.unpostOnLockedDay()
	f.RequireNoError(ledger.SetLockDate(t.Context(), f.Pool, f.Manager, nil))

	f.runSync()

	f.expectState(id, "cancelled idle")
	f.expectNoAdjustment()
}

func TestRepostInIikoClearsTheFlag(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.unpostOnLockedDay()
	f.simulator.SetStatus(*f.loadDocument(id).ExternalID, iiko.StatusProcessed)

	f.runSync()

	f.expectState(id, "posted idle")
	f.expectNoAdjustment()
}

func TestStocktakeUnpostedInIikoWithoutCloudCredentialsIsFlagged(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.postDocument(api.DocumentTypeStocktake, "95")
	f.simulator.SetStatus(*f.loadDocument(id).ExternalID, iiko.StatusNew)

	f.runSync()

	f.expectState(id, "posted failed variance_missing_in_inventory_system")
	f.expectEqualBalances()
}

func TestStocktakeWhoseVarianceBecameZeroStaysPosted(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveConnection(false)
	id := f.postDocument(api.DocumentTypeStocktake, "95")
	f.runSync()
	f.simulator.AddDocument(iiko.TypeWriteoff, "3", time.Now().Add(-time.Hour), iiko.MilkID, 5, 0)

	f.runSync()

	f.expectState(id, "posted idle")
}
