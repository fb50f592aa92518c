package inventorysync_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/connection"
	"zapas/internal/document"
	"zapas/internal/inventorysync"
	"zapas/internal/posting"
	"zapas/internal/testassert"
	"zapas/internal/testrecords"
)

var documentTypes = []api.DocumentType{
	api.DocumentTypeReceipt, api.DocumentTypeCashPurchase, api.DocumentTypeDirectNote, api.DocumentTypeTransfer,
	api.DocumentTypeConsumption, api.DocumentTypeProduction, api.DocumentTypeStocktake,
}

func planWriteFault(f *fixture, kind iiko.FaultKind, count int) {
	f.simulator.PlanFaults(iiko.Fault{Kind: kind, Method: http.MethodPost, Path: "/documents/", Text: "Период закрыт", Count: count})
}

func TestEveryTypeIsPostedCancelledAndPostedAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{Duplicates: iiko.DuplicateRejected})
	for _, documentType := range documentTypes {
		id := f.postDocument(documentType, "5")
		testassert.ExpectEqual(t, "posted copies of "+string(documentType), f.countPosted(id), 1)

		f.requestState(id, api.DocumentStateCancelled)
		f.expectState(id, "posted pending")
		f.sendDocuments()
		f.expectState(id, "cancelled idle")
		testassert.ExpectEqual(t, "posted copies after Cancel", f.countPosted(id), 0)

		f.requestState(id, api.DocumentStatePosted)
		f.sendDocuments()
		f.expectState(id, "posted idle")
		testassert.ExpectEqual(t, "posted copies after a repost", f.countPosted(id), 1)
	}

	f.runSync()
	f.expectNoAdjustment()
	f.expectEqualBalances()
	testassert.ExpectEqual(t, "taken licence slots", f.simulator.CountTokens(), 0)
}

func TestPendingDocumentMovesNoStockAndCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})

	id := f.requestPost(api.DocumentTypeConsumption, "5")

	f.expectState(id, "draft pending")
	f.expectKitchenStock("Milk", "100")
	input := document.ToInput(f.loadDocument(id))
	input.Comment = "edited"
	_, err := f.TrySave(f.Manager, id, input)
	f.ExpectError(err, document.ErrPostingInProgress)
}

func TestRefusalKeepsDraftWithItsText(t *testing.T) {
	t.Parallel()
	for _, rejectsWithStatusOK := range []bool{false, true} {
		f := createFixture(t, iiko.Options{RejectsWithStatusOK: rejectsWithStatusOK})
		for _, documentType := range documentTypes {
			planWriteFault(f, iiko.FaultRefusal, 1)
			id := f.requestPost(documentType, "5")

			f.sendDocuments()

			f.expectState(id, "draft failed Период закрыт")
		}
		f.expectKitchenStock("Milk", "100")
	}
}

func TestSupplierThatIikoLacksBlocksPostUntilItIsAdded(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	input := f.buildInput(api.DocumentTypeReceipt, "Milk", "5", time.Now())
	input.SupplierID = new(f.CreateSupplier("Green Row").ID)
	id := f.Save(input).ID

	_, err := posting.Post(t.Context(), f.Pool, f.Manager, id, api.PostingRequest{})
	f.ExpectError(err, posting.ErrSupplierNotLinked)

	f.simulator.Change(func(state *iiko.State) {
		state.Suppliers = append(state.Suppliers, iiko.Record{ID: uuid.NewString(), Name: "green row"})
	})
	f.runSync()
	f.requestState(id, api.DocumentStatePosted)
	f.sendDocuments()
	f.expectState(id, "posted idle")
}

func TestStoreThatIikoLacksBlocksPost(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	input := f.buildInput(api.DocumentTypeReceipt, "Milk", "5", time.Now())
	input.StoreToID = &f.WarehouseID

	_, err := posting.Post(t.Context(), f.Pool, f.Manager, f.Save(input).ID, api.PostingRequest{})

	f.ExpectError(err, posting.ErrStoreNotLinked)
}

func TestNewItemIsSentBeforeItsDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.items["Capers"] = f.CreateItem("Capers", api.UnitKg)
	id := f.saveAndRequestPost(f.buildInput(api.DocumentTypeReceipt, "Capers", "2", time.Now()))

	f.sendDocuments()

	f.expectState(id, "posted idle")
	f.expectEqualBalances()
}

func TestQuantityIsSentInTheProductsUnit(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveAndRequestPost(f.buildInput(api.DocumentTypeReceipt, "Saffron", "0.025", time.Now()))

	f.sendDocuments()
	f.runSync()

	saffron := f.simulator.ListBalances(time.Now())[iiko.StockKey{StoreID: iiko.KitchenID, ProductID: iiko.SaffronID}]
	testassert.ExpectEqual(t, "grams in iiko", saffron.Amount.String(), "25")
	f.expectKitchenStock("Saffron", "0.025")
}

func TestLostResponseIsSettledByLookupWithoutResending(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	planWriteFault(f, iiko.FaultLostResponse, 1)
	id := f.requestPost(api.DocumentTypeReceipt, "5")

	f.sendDocuments()

	f.expectState(id, "posted idle")
	testassert.ExpectEqual(t, "imports", f.countRequests("/import/"), 1)
}

func TestTimedOutPostIsUnknownAndGetsNoOverlappingRequest(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path != "/resto/api/documents/import/incomingInvoice" {
			f.simulator.ServeHTTP(w, r)
			return
		}
		f.simulator.ServeHTTP(httptest.NewRecorder(), r)
		<-r.Context().Done()
	}))
	t.Cleanup(f.server.Close)
	f.saveConnection(true)
	f.service.Connections.HTTPClient.Timeout = 2 * time.Second
	id := f.requestPost(api.DocumentTypeReceipt, "5")
	f.simulator.TakePaths()

	f.sendDocuments()
	f.expectState(id, "draft unknown")
	testassert.ExpectEqual(t, "requests: the login and the import", f.countRequests("/"), 2)

	f.sendDocuments()
	f.expectState(id, "posted idle")
	testassert.ExpectEqual(t, "taken licence slots", f.simulator.CountTokens(), 0)
}

func TestLostReceiptIsResentOnlyAfterRepeatedMisses(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{ReportsMissAsError: true})
	planWriteFault(f, iiko.FaultLostRequest, 1)
	id := f.requestPost(api.DocumentTypeReceipt, "5")

	for range 3 {
		f.sendDocuments()
		f.expectState(id, "draft unknown")
	}
	testassert.ExpectEqual(t, "imports", f.countRequests("/import/"), 1)
	f.sendDocuments()

	f.expectState(id, "posted idle")
	testassert.ExpectEqual(t, "posted copies", f.countPosted(id), 1)
}

func TestRepeatedInternalErrorEndsWithItsText(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	planWriteFault(f, iiko.FaultInternalError, 100)
	id := f.requestPost(api.DocumentTypeReceipt, "5")

	for range 10 {
		f.sendDocuments()
	}

	f.expectState(id, "draft failed Период закрыт")
}

// requestUnprovableProduction returns a production that waits for a manager, and that iiko never got.
func requestUnprovableProduction(f *fixture) api.Document {
	planWriteFault(f, iiko.FaultLostRequest, 1)
	id := f.requestPost(api.DocumentTypeProduction, "5")
	for range 5 {
		f.sendDocuments()
	}
	f.expectState(id, "draft unknown confirmation_required")
	testassert.ExpectEqual(f.T, "imports", f.countRequests("/import/"), 1)
	return f.loadDocument(id)
}

func TestManagerSettlesUnprovableOutcome(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	for isPosted, expected := range map[bool]string{true: "posted idle", false: "draft failed confirmed_not_applied"} {
		waiting := requestUnprovableProduction(f)

		_, err := inventorysync.ConfirmOutcome(t.Context(), f.Pool, f.Manager, waiting.ID, api.PostingOutcome{IsPosted: isPosted, Version: waiting.Version})

		f.RequireNoError(err)
		f.expectState(waiting.ID, expected)
	}
}

func TestSyncCorrectsWrongConfirmation(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	waiting := requestUnprovableProduction(f)
	_, err := inventorysync.ConfirmOutcome(t.Context(), f.Pool, f.Manager, waiting.ID, api.PostingOutcome{IsPosted: true, Version: waiting.Version})
	f.RequireNoError(err)

	f.runSync()

	f.expectState(waiting.ID, "cancelled idle")
	f.expectEqualBalances()
}

func TestOutcomeCannotBeConfirmedWhileLookupMaySettleIt(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	pending := f.loadDocument(f.requestPost(api.DocumentTypeProduction, "5"))

	_, err := inventorysync.ConfirmOutcome(t.Context(), f.Pool, f.Manager, pending.ID, api.PostingOutcome{IsPosted: true, Version: pending.Version})

	f.ExpectError(err, document.ErrInvalidState)
}

func TestPostWaitsForFreeSlot(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.simulator.TakeSlot()
	id := f.requestPost(api.DocumentTypeTransfer, "5")

	f.sendDocuments()
	f.expectState(id, "draft pending")
	f.simulator.Advance(time.Hour)
	f.sendDocuments()

	f.expectState(id, "posted idle")
}

func TestDraftIsReleasedWhenIikoStaysDown(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.server.Close()
	id := f.requestPost(api.DocumentTypeReceipt, "5")
	f.execSQL(`UPDATE inventory_documents SET requested_at = now() - interval '3 minutes'`)

	f.sendDocuments()

	f.expectState(id, "draft failed inventory_system_unavailable")
}

func TestDraftIsReleasedWhenConnectionIsDeleted(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.requestPost(api.DocumentTypeReceipt, "5")
	f.RequireNoError(connection.Delete(t.Context(), f.Pool, f.Manager, api.ConnectionKindIiko))

	f.sendDocuments()

	f.expectState(id, "draft failed inventory_system_disconnected")
}

func TestDraftIsReleasedWhenSecretsAreUndecryptable(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	id := f.requestPost(api.DocumentTypeReceipt, "5")
	f.execSQL(`UPDATE connections SET secrets = ''`)

	f.sendDocuments()

	f.expectState(id, "draft failed inventory_system_login_refused")
}

func TestStocktakeIsRolledForwardToItsLastCount(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	now := time.Now()
	id := f.Save(api.DocumentInput{Type: api.DocumentTypeStocktake, Date: testrecords.Date, StoreToID: &f.KitchenID}).ID
	for itemName, age := range map[string]time.Duration{"Milk": time.Hour, "Flour": 10 * time.Minute} {
		f.execSQL(`INSERT INTO count_entries (facility_id, document_id, id, item_id, qty, counted_at, version) VALUES ($1, $2, $3, $4, 90, $5, 1)`,
			f.ID, id, uuid.New(), f.items[itemName].ID, now.Add(-age))
	}
	// No sync has seen this sale, which follows the count of milk.
	f.simulator.AddDocument(iiko.TypeSales, "3", now.Add(-30*time.Minute), iiko.MilkID, 4, 0)

	f.requestState(id, api.DocumentStatePosted)
	f.sendDocuments()

	milk := f.simulator.ListBalances(now)[iiko.StockKey{StoreID: iiko.KitchenID, ProductID: iiko.MilkID}]
	testassert.ExpectEqual(t, "milk in iiko", milk.Amount.Equal(decimal.NewFromInt(86)), true)
	f.expectKitchenStock("Milk", "86")
	f.expectKitchenStock("Flour", "90")
}

func TestMovementSecondsAfterCountFollowsItInIiko(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	minute := time.Now().Add(-10 * time.Minute).Truncate(time.Minute)
	f.saveAndRequestPost(f.buildInput(api.DocumentTypeStocktake, "Milk", "90", minute.Add(20*time.Second)))
	f.sendDocuments()

	f.saveAndRequestPost(f.buildInput(api.DocumentTypeConsumption, "Milk", "5", minute.Add(40*time.Second)))
	f.sendDocuments()

	f.expectKitchenStock("Milk", "85")
	f.expectEqualBalances()
}
