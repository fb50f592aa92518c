package scan_test

import (
	"context"
	"errors"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/scan"
	"zapas/internal/storage"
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

func (f *fixture) submit(principal auth.Principal, section api.Section, id uuid.UUID, content string) {
	file, err := f.runner.Attachments.Save(f.T.Context(), principal, attachment.Upload{ID: uuid.New(), Section: section, Content: []byte(content)})
	f.RequireNoError(err)
	f.RequireNoError(scan.Submit(f.T.Context(), f.Pool, principal, scan.NewKey(principal, section, id), []uuid.UUID{file.ID}))
}

// runAll serves the facilities as one worker does, and returns the number of runs that failed.
func (f *fixture) runAll() (failureCount int) {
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
	if !slices.Equal(f.savedFiles, expected) {
		f.T.Errorf("saved files = %v, expected %v", f.savedFiles, expected)
	}
}

func TestBacklogDelaysAnotherFacilityByOneScan(t *testing.T) {
	f := newFixture(t)
	for _, content := range []string{"a1", "a2", "a3"} {
		f.submit(f.Manager, api.SectionCashReceipts, uuid.New(), content)
	}
	f.submit(testdb.CreateFacility(t, f.Pool).Manager, api.SectionCashReceipts, uuid.New(), "b1")

	f.runAll()

	f.expectSavedFiles("a1", "b1", "a2", "a3")
}

func TestPhotoBillPrecedesFilesOfReceipts(t *testing.T) {
	f := newFixture(t)
	f.submit(f.Manager, api.SectionCashReceipts, uuid.New(), "receipts")
	f.submit(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")

	f.runAll()

	f.expectSavedFiles("bill", "receipts")
}

func TestRetakeDuringRecognitionReplacesResult(t *testing.T) {
	f := newFixture(t)
	f.submit(f.Manager, api.SectionPhotoBill, uuid.New(), "blurred")
	f.onRecognize = func(input scan.Input) error {
		if string(input.Files[0]) == "blurred" {
			f.submit(f.Manager, api.SectionPhotoBill, input.ID, "sharp")
		}
		return nil
	}

	f.runAll()

	f.expectSavedFiles("sharp")
}

func TestScanFailsAfterThreeServerFailures(t *testing.T) {
	f := newFixture(t)
	f.submit(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")
	f.onRecognize = func(scan.Input) error { return errors.New("disk is full") }

	failureCount := f.runAll()

	var code string
	f.RequireNoError(f.Pool.QueryRow(t.Context(), `SELECT error->>'code' FROM scans WHERE status = 'failed'`).Scan(&code))
	if failureCount != 3 || code != scan.ErrFailed.Code {
		t.Errorf("failureCount = %d, code = %s, expected 3 and %s", failureCount, code, scan.ErrFailed.Code)
	}
}

func TestOutageOfFileStoreUsesNoAttempt(t *testing.T) {
	f := newFixture(t)
	f.submit(f.Manager, api.SectionPhotoBill, uuid.New(), "bill")
	remainingFailureCount := 5
	f.onRecognize = func(scan.Input) error {
		if remainingFailureCount--; remainingFailureCount >= 0 {
			return storage.ErrUnavailable
		}
		return nil
	}

	f.runAll()

	f.expectSavedFiles("bill")
}
