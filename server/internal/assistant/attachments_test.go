package assistant

import (
	"testing"

	"github.com/xuri/excelize/v2"

	"zapas/api"
	"zapas/dev/paper"
)

func TestXLSXCountSheetBecomesADraftStocktake(t *testing.T) {
	f := newFixture(t)
	workbook := excelize.NewFile()
	f.RequireNoError(workbook.SetSheetRow("Sheet1", "A1", &[]any{"Item", "Unit", "Counted"}))
	f.RequireNoError(workbook.SetSheetRow("Sheet1", "A2", &[]any{"Milk", "l", 7.5}))
	content, err := workbook.WriteToBuffer()
	f.RequireNoError(err)

	draft := f.getDraft(f.attach("count sheet for the kitchen", content.Bytes()))

	if draft.Type != api.DocumentTypeStocktake || len(draft.Lines) != 1 || *draft.Lines[0].ItemID != f.milk.ID || draft.Lines[0].Qty.String() != "7.5" {
		t.Errorf("draft = %+v, expected a stocktake with 7.5 l of milk", draft)
	}
}

func TestWaybillPhotoBecomesADraftReceipt(t *testing.T) {
	f := newFixture(t)
	photo, err := paper.CreateThreeLinePhoto(t.Context())
	f.RequireNoError(err)

	draft := f.getDraft(f.attach("", photo))

	if total, _ := paper.CreateThreeLineWaybill().ComputeTotals(); draft.Type != api.DocumentTypeReceipt || len(draft.Lines) != 3 || !draft.Total.Equal(total) {
		t.Errorf("draft = %+v, expected a receipt of 3 lines and %s", draft, total)
	}
}
