package scan_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/scan"
	"zapas/internal/storage"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/internal/testrecords"
	"zapas/internal/teststorage"
)

// fixture's recognizer calls onRecognize, and records the first file of each scan that is saved.
type fixture struct {
	*testrecords.Fixture
	runner      scan.Runner
	onRecognize func(input scan.Input) error
	savedFiles  []string
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{Fixture: testrecords.Create(t), onRecognize: func(scan.Input) error { return nil }}
	recognize := func(_ context.Context, input scan.Input) (scan.Output, error) {
		return scan.Output{Save: func(context.Context, pgx.Tx) error {
			f.savedFiles = append(f.savedFiles, string(input.Files[0]))
			return nil
		}}, f.onRecognize(input)
	}
	f.runner = scan.Runner{
		Pool: f.Pool, Attachments: attachment.NewService(f.Pool, teststorage.Create(t)),
		Recognizers: map[api.Section]scan.Recognizer{api.SectionPhotoBill: recognize, api.SectionCashReceipts: recognize},
	}
	return f
}

func (f *fixture) submitScan(principal auth.Principal, section api.Section, id uuid.UUID, contents ...string) {
	var attachmentIDs []uuid.UUID
	for _, content := range contents {
		file, err := f.runner.Attachments.Save(f.T.Context(), principal, attachment.Upload{ID: uuid.New(), Section: section, Content: []byte(content)})
		f.RequireNoError(err)
		attachmentIDs = append(attachmentIDs, file.ID)
	}
	f.RequireNoError(scan.Submit(f.T.Context(), f.Pool, principal, scan.NewKey(principal, section, id), attachmentIDs))
}

// readFailureCodes returns the error code of each failed scan.
func (f *fixture) readFailureCodes() (codes []string) {
	f.RequireNoError(f.Pool.QueryRow(f.T.Context(), `SELECT array_agg(error->>'code') FROM scans WHERE status = 'failed'`).Scan(&codes))
	return codes
}

// runAllScans serves the facilities as one worker does, and returns the number of runs that failed.
func (f *fixture) runAllScans() (failureCount int) {
	for {
		facilityIDs, err := f.runner.ListWaitingFacilities(f.T.Context())
		f.RequireNoError(err)
		if len(facilityIDs) == 0 {
			return failureCount
		}
		if f.runner.RunNext(f.T.Context(), facilityIDs[0]) != nil {
			failureCount++
		}
	}
}

func (f *fixture) expectSavedFiles(expected ...string) {
	f.T.Helper()
	testassert.ExpectEqual(f.T, "saved files", f.savedFiles, expected)
}

func TestBacklogDelaysAnotherFacilityByOneScan(t *testing.T) {
	f := newFixture(t)
	for _, content := range []string{"a1", "a2", "a3"} {
		f.submitScan(f.Manager, api.SectionCashReceipts, uuid.New(), content)
	}
	f.submitScan(testdb.CreateFacility(t, f.Pool).Manager, api.SectionCashReceipts, uuid.New(), "b1")

	f.runAllScans()

	f.expectSavedFiles("a1", "b1", "a2", "a3")
}

func TestPhotoBillPrecedesFilesOfReceipts(t *testing.T) {
	f := newFixture(t)
	f.submitScan(f.Manager, api.SectionCashReceipts, uuid.New(), "receipts")
	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")

	f.runAllScans()

	f.expectSavedFiles("bill", "receipts")
}

func TestRetakeDuringRecognitionReplacesResult(t *testing.T) {
	f := newFixture(t)
	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), "blurred")
	f.onRecognize = func(input scan.Input) error {
		if string(input.Files[0]) == "blurred" {
			f.submitScan(f.Manager, api.SectionPhotoBill, input.ID, "sharp")
		}
		return nil
	}

	f.runAllScans()

	f.expectSavedFiles("sharp")
}

func TestScanFailsAfterThreeServerFailures(t *testing.T) {
	f := newFixture(t)
	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")
	f.onRecognize = func(scan.Input) error { return errors.New("disk is full") }

	failureCount := f.runAllScans()

	testassert.ExpectEqual(t, "failureCount", failureCount, 3)
	testassert.ExpectEqual(t, "codes", f.readFailureCodes(), []string{scan.ErrFailed.Code})
}

func TestOutageOfFileStoreUsesNoAttempt(t *testing.T) {
	f := newFixture(t)
	f.submitScan(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")
	remainingFailureCount := 5
	f.onRecognize = func(scan.Input) error {
		if remainingFailureCount--; remainingFailureCount >= 0 {
			return storage.ErrUnavailable
		}
		return nil
	}

	f.runAllScans()

	f.expectSavedFiles("bill")
}
