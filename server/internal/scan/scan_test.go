package scan_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/paper"
	"zapas/internal/recognition"
	"zapas/internal/scan"
	"zapas/internal/testassert"
)

func (f *fixture) createPDF(pageCount int) string {
	pdf, err := paper.RenderReceiptsPDF(slices.Repeat([]string{"1"}, pageCount*paper.ReceiptsPerPage))
	f.RequireNoError(err)
	return string(pdf)
}

func TestPagesOfAllFilesPastLimitFailWithoutWorker(t *testing.T) {
	f := newFixture(t)

	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), f.createPDF(recognition.MaxPageCount), f.createPDF(1))

	testassert.ExpectEqual(t, "codes", f.readFailureCodes(), []string{recognition.ErrTooManyPages.Code})
}

func TestPagesAtLimitAreQueued(t *testing.T) {
	f := newFixture(t)

	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), f.createPDF(recognition.MaxPageCount))

	testassert.ExpectEqual(t, "codes", f.readFailureCodes(), nil)
}

func TestRetryPastLimitFailsWithoutWorker(t *testing.T) {
	f := newFixture(t)
	key := scan.NewKey(f.Manager, api.SectionCashReceipts, uuid.New())
	f.submitScan(f.Manager, key.Section, key.ID, f.createPDF(recognition.MaxPageCount+1))

	f.RequireNoError(scan.Retry(t.Context(), f.Pool, key))

	testassert.ExpectEqual(t, "codes", f.readFailureCodes(), []string{recognition.ErrTooManyPages.Code})
}
