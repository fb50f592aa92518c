package inventorysync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/connection"
	"zapas/internal/inventorysync"
	"zapas/internal/posting"
	"zapas/internal/report"
	"zapas/internal/testassert"
)

const selectMovements = `SELECT string_agg(concat_ws(' ', kind, reason, trim_scale(qty), trim_scale(value)), ', ' ORDER BY occurred_at, qty) FROM movements`

func TestFirstSyncStartsWithOpeningBalancesAndImportsEveryKind(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(200), iiko.MilkID, 100, 9000)
	f.simulator.AddDocument(iiko.TypeInvoice, "2", getPastTime(119), iiko.FlourID, 10, 500)
	f.simulator.AddDocument(iiko.TypeTransfer, "3", getPastTime(90), iiko.MilkID, 10, 0)
	f.simulator.AddDocument(iiko.TypeWriteoff, "4", getPastTime(60), iiko.MilkID, 1, 0)
	f.simulator.AddDocument(iiko.TypeSales, "5", getPastTime(30), iiko.MilkID, 2, 0)
	f.simulator.AddDocument(iiko.TypeProduction, "6", getPastTime(10), iiko.DoughID, 5, 0)
	f.simulator.AddDocument(iiko.TypeInventory, "7", getPastTime(1), iiko.MilkID, 81, 0)

	f.runSync()

	testassert.ExpectEqual(t, "movements", f.queryText(selectMovements), "snapshot 100 9000, receipt 10 500, transfer_out -10 -900, transfer_in 10 900, "+
		"consumption kitchen_use -1 -90, consumption sales -2 -180, "+
		"production_input -3 -150, production_input -2 -180, production_output 5 330, count -4 -360")

	f.expectEqualBalances()
}

func TestReportWithBareDatesIsImported(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{OmitsReportTimes: true})
	f.simulator.AddDocument(iiko.TypeWriteoff, "3", time.Now(), iiko.MilkID, 1, 0)

	f.runSync()

	f.expectNoAdjustment()
	f.expectKitchenStock("Milk", "99")
}

func TestSyncedSalesAndPurchasesShowInReports(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.simulator.Change(func(state *iiko.State) {
		state.Sales = []iiko.Sale{{
			Date: getPastTime(1), DepartmentID: iiko.DepartmentID, ProductID: iiko.DoughID,
			Amount: decimal.NewFromInt(3), Revenue: decimal.NewFromInt(1500), Cost: decimal.NewFromInt(200),
		}}
	})

	f.runSync()
	f.runSync()

	filters := api.ReportFilters{From: new(f.buildInput(api.DocumentTypeReceipt, "Milk", "1", getPastTime(3)).Date)}
	for kind, expected := range map[api.ReportKind]string{api.ReportKindSales: "Dough 1500", api.ReportKindPurchasesBySupplier: "Northern Farm 14000"} {
		result, err := report.Compute(t.Context(), f.Pool, f.Manager, kind, filters)
		f.RequireNoError(err)
		if len(result.Items) != 1 {
			t.Fatalf("%s has %d rows, expected 1", kind, len(result.Items))
		}
		testassert.ExpectEqual(t, string(kind), result.Items[0].Name+" "+result.Items[0].Amount.String(), expected)
	}
}

func TestUnchangedSyncReadsLastPeriodsAndWritesNoMovement(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(1), iiko.MilkID, 100, 9000)
	f.runSync()
	revision := f.queryText(`SELECT revision FROM ledgers`)
	f.simulator.TakePaths()

	f.runSync()

	testassert.ExpectEqual(t, "ledger revision", f.queryText(`SELECT revision FROM ledgers`), revision)
	testassert.ExpectEqual(t, "movement reports", f.countRequests("storeOperations"), 2)
}

func TestSyncFindsBackdatedAndDeletedDocuments(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(40), iiko.MilkID, 100, 9000)
	f.runSync()
	f.simulator.SetStatus("1", iiko.StatusNew)
	f.simulator.AddDocument(iiko.TypeInvoice, "2", getPastTime(25), iiko.FlourID, 10, 500)

	f.runSync()

	testassert.ExpectEqual(t, "movements", f.queryText(selectMovements), "receipt 10 500")
}

func TestEditOfOwnDocumentInIikoShowsAsOneAdjustment(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.postDocument(api.DocumentTypeConsumption, "5")
	f.simulator.Change(func(state *iiko.State) { state.Documents[2].Lines[0].Amount = decimal.NewFromInt(7) })

	f.runSync()
	f.runSync()

	testassert.ExpectEqual(t, "adjustments", f.queryText(selectMovements+` WHERE kind = 'snapshot'`), "snapshot -2 -180")
	f.expectEqualBalances()
}

func TestFailedFirstSyncShowsProgressAndResumes(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(100), iiko.MilkID, 100, 9000)
	f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultErrorPage, Path: "storeOperations", SkipCount: 9, Count: 1})

	if err := f.service.Sync(t.Context(), f.ID); err == nil {
		t.Fatal("Sync error = nil, expected the error page")
	}
	status := f.getStatus()
	testassert.ExpectEqual(t, "progress_percent", *status.ProgressPercent, 52)
	testassert.ExpectEqual(t, "error_code", *status.ErrorCode, api.InventoryErrorCodeInventorySystemFailed)
	testassert.ExpectEqual(t, "due facilities", f.queryText(inventorysync.SelectFacilitiesDueForSync), "")
	f.simulator.TakePaths()
	f.runSync()

	testassert.ExpectEqual(t, "movement reports of the remaining periods", f.countRequests("storeOperations"), 9)
	status = f.getStatus()
	testassert.ExpectEqual(t, "is complete", status.SyncedAt != nil && status.ProgressPercent == nil && status.ErrorCode == nil, true)
	f.expectEqualBalances()
}

func TestHistoryStartsAfterStandaloneMovements(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	f.RequireNoError(connection.Delete(t.Context(), f.Pool, f.Manager, api.ConnectionKindIiko))
	f.items = map[string]api.Item{"Milk": f.CreateItem("Milk", api.UnitL)}
	draft := f.Save(f.buildInput(api.DocumentTypeReceipt, "Milk", "10", getPastTime(5)))
	_, err := posting.Post(t.Context(), f.Pool, f.Manager, draft.ID, api.PostingRequest{})
	f.RequireNoError(err)
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(6), iiko.MilkID, 10, 1000)
	f.saveConnection(true)

	f.runSync()

	testassert.ExpectEqual(t, "movements", f.queryText(selectMovements), "receipt 10 1000")
}

func TestSeveralDepartmentsNeedMapping(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	otherID := uuid.NewString()
	f.simulator.Change(func(state *iiko.State) {
		state.Departments = append(state.Departments, iiko.Record{ID: otherID, Name: "Oak"})
		state.Stores = append(state.Stores, iiko.Record{ID: uuid.NewString(), ParentID: otherID, Name: "Cellar"})
	})

	if err := f.service.Sync(t.Context(), f.ID); err == nil {
		t.Fatal("Sync error = nil, expected a missing mapping")
	}
	testassert.ExpectEqual(t, "error_code", *f.getStatus().ErrorCode, api.InventoryErrorCodeInventorySystemNotMapped)
	_, err := f.service.SaveSettings(t.Context(), f.Manager, api.InventorySettings{
		Departments: []api.DepartmentMapping{{LocationID: f.LocationID, DepartmentID: &otherID}},
	})
	f.RequireNoError(err)
	testassert.ExpectEqual(t, "due facilities", f.queryText(inventorysync.SelectFacilitiesDueForSync), f.ID.String())
	f.runSync()

	testassert.ExpectEqual(t, "linked stores", f.queryText(`SELECT string_agg(name, ', ') FROM stores WHERE external_id IS NOT NULL`), "Cellar")
}
