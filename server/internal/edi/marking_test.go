package edi_test

import (
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/simulator/supplierxml"
	markingsimulator "zapas/dev/simulator/trueapi"
	"zapas/internal/connector/trueapi"
	"zapas/internal/edi"
	"zapas/internal/testassert"
)

// checkCodes returns the document's codes by their text after a check.
func (f *fixture) checkCodes(id uuid.UUID) map[string]api.MarkCode {
	f.T.Helper()
	f.RequireNoError(edi.RequestCheck(f.T.Context(), f.Pool, f.ID, id))
	f.RequireNoError(f.service.CheckMarkCodes(f.T.Context(), f.ID))
	page, err := edi.ListMarkCodes(f.T.Context(), f.Pool, f.ID, id, nil, nil)
	f.RequireNoError(err)
	codes := map[string]api.MarkCode{}
	for _, code := range page.Items {
		codes[code.Code] = code
	}
	return codes
}

func TestOnlyAnIntroducedCodeIsInCirculation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	systemStatuses := []string{"INTRODUCED", "RETIRED", "WRITTEN_OFF", "EMITTED", "NEW_STATUS", trueapi.StatusNotFound}
	codes := supplierxml.CreateUnitCodes(milkGTIN, "5", len(systemStatuses))
	for index, code := range codes {
		f.marking.SetStatus(code, systemStatuses[index])
	}

	checked := f.checkCodes(f.importDocument(createTransfer("1", codes...)))

	for index, expected := range []api.MarkCodeStatus{"in_circulation", "withdrawn", "withdrawn", "unknown", "unknown", "unknown"} {
		testassert.ExpectEqual(t, "status for "+systemStatuses[index], checked[codes[index]].Status, expected)
	}
}

func TestFailedCheckKeepsTheKnownStateAndItsTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	codes := supplierxml.CreateUnitCodes(milkGTIN, markingsimulator.RetiredSerialPrefix, 2)
	id := f.importDocument(createTransfer("1", codes...))
	known := f.checkCodes(id)

	f.marking.SetStatus(codes[0], markingsimulator.StatusTimeout)
	f.marking.SetStatus(codes[1], trueapi.StatusNotFound)
	testassert.ExpectEqual(t, "codes after a timeout", f.checkCodes(id), known)

	f.marking.SetFaults(markingsimulator.Faults{HasNoContract: true})
	testassert.ExpectEqual(t, "codes after a refusal", f.checkCodes(id), known)
	testassert.ExpectEqual(t, "check error", f.getDocument(id).Summary.CheckError, new("edi_marking_forbidden"))
}

func TestOnlyAWithdrawalBeforeSigningIsAWarning(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	codes := supplierxml.CreateUnitCodes(milkGTIN, "5", 2)
	id, _ := f.receiveDocument(createTransfer("1", codes...))
	f.marking.SetStatus(codes[0], "RETIRED")
	f.checkCodes(id)
	f.signDocuments(id)
	f.marking.SetStatus(codes[1], "RETIRED")

	f.checkCodes(id)

	summary := f.getDocument(id).Summary
	testassert.ExpectEqual(t, "withdrawn and early counts", []int{summary.WithdrawnCount, summary.EarlyWithdrawnCount}, []int{2, 1})
}

func TestCheckRightAfterSigningKeepsTheLaterCheck(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1", supplierxml.CreateUnitCodes(milkGTIN, "5", 1)...))
	f.signDocuments(id)

	f.checkCodes(id)

	var isScheduled bool
	f.RequireNoError(f.Pool.QueryRow(t.Context(), `SELECT coalesce(check_due_at > now(), false) FROM edi_documents`).Scan(&isScheduled))
	testassert.ExpectEqual(t, "is a later check scheduled", isScheduled, true)
}

func TestVolumeEntryShowsItsGTINAndCountAndIsNotLookedUp(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	code := "02" + milkGTIN + "3712"

	entry := f.checkCodes(f.importDocument(createTransfer("1", code)))[code]

	testassert.ExpectEqual(t, "entry", []string{string(entry.Kind), entry.Gtin, entry.Qty.String()}, []string{"volume", milkGTIN, "12"})
	testassert.ExpectEqual(t, "lookup count", len(f.marking.ListBatchSizes()), 0)
}

func TestScanTellsWhetherAPackageBelongsToTheDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const waterGTIN, otherGTIN, pallet = "04600000000022", "04600000000039", "00146000000000000019"
	const listed = "01" + milkGTIN + "215aB7/q"
	unitsID := f.importDocument(createTransfer("1", listed, "02"+waterGTIN+"3712"))
	palletID := f.importDocument(createTransfer("2", pallet))
	testCases := map[string]struct {
		id       uuid.UUID
		scan     api.MarkCodeScan
		expected api.MarkCodeMatchResult
	}{
		"with the crypto tail":    {unitsID, api.MarkCodeScan{Code: listed + "\x1d93Xy1z", Gtin: new(milkGTIN)}, "listed"},
		"without the separator":   {unitsID, api.MarkCodeScan{Code: listed + "93Xy1z", Gtin: new(milkGTIN)}, "listed"},
		"serial in another case":  {unitsID, api.MarkCodeScan{Code: "01" + milkGTIN + "215AB7/Q", Gtin: new(milkGTIN)}, "other_unit"},
		"product listed by count": {unitsID, api.MarkCodeScan{Code: "01" + waterGTIN + "215zzzzz", Gtin: new(waterGTIN)}, "counted"},
		"another product":         {unitsID, api.MarkCodeScan{Code: "01" + otherGTIN + "215zzzzz", Gtin: new(otherGTIN)}, "absent"},
		"the transport package":   {palletID, api.MarkCodeScan{Code: pallet}, "listed"},
		"a unit beside packages":  {palletID, api.MarkCodeScan{Code: listed, Gtin: new(milkGTIN)}, "packaged"},
	}
	for name, testCase := range testCases {
		match, err := edi.MatchMarkCode(t.Context(), f.Pool, f.ID, testCase.id, testCase.scan)

		f.RequireNoError(err)
		testassert.ExpectEqual(t, name, match.Result, testCase.expected)
	}
}
