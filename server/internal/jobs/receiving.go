package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/connector/taxservice"
	"zapas/internal/fiscal"
	"zapas/internal/photobill"
	"zapas/internal/scan"
)

// maxScanLoopDuration is how long one task keeps starting scans before it frees its worker.
const maxScanLoopDuration = time.Minute

// RunScans recognises photo bills and files of cash receipts. A task only wakes a worker, which
// then serves the facilities in turn and one scan of each at a time. A facility with a long
// backlog therefore delays another by one scan at most.
var RunScans = registerKind(Kind{
	name:         "run_scans",
	queue:        queueRecognition,
	timeout:      maxScanLoopDuration + scan.Timeout + time.Minute,
	pendingQuery: scan.SelectPending,
	run: func(ctx context.Context, resources Resources, _ uuid.UUID) error {
		for start := time.Now(); time.Since(start) < maxScanLoopDuration; {
			if hasRun, err := runNextScan(ctx, resources); err != nil || !hasRun {
				return err
			}
		}
		return nil
	},
})

// FetchCashReceipts asks the tax service for a facility's due receipts. Its id is the facility's.
var FetchCashReceipts = registerKind(Kind{
	name:         "fetch_cash_receipts",
	queue:        queueInteractive,
	timeout:      10 * time.Minute,
	pendingQuery: fiscal.SelectFacilitiesWithDueFetches,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		fetcher := fiscal.Fetcher{Pool: resources.Pool, Connections: resources.Connections, PollInterval: taxservice.DefaultPollInterval}
		return fetcher.FetchDue(ctx, facilityID)
	},
})

// DeletePhotoBillCrops closes the finished bills, which frees the images that only their review needs.
var DeletePhotoBillCrops = registerPeriodic(periodicKind{
	name:    "delete_photo_bill_crops",
	timeout: 5 * time.Minute,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return photobill.CloseFinishedBills(ctx, resources.Pool, facilityID)
	},
})

// NewScanRunner returns the runner of all sections that have scans.
func NewScanRunner(resources Resources) scan.Runner {
	return scan.Runner{Pool: resources.Pool, Attachments: resources.Attachments, Recognizers: map[api.Section]scan.Recognizer{
		api.SectionPhotoBill:    photobill.Recognize,
		api.SectionCashReceipts: fiscal.Recognize,
	}}
}

// runNextScan runs one scan of the first waiting facility that no other worker is serving.
func runNextScan(ctx context.Context, resources Resources) (hasRun bool, err error) {
	runner := NewScanRunner(resources)
	facilityKind := &Kind{name: "facility_scan", run: func(ctx context.Context, _ Resources, facilityID uuid.UUID) error {
		return runner.RunNext(ctx, facilityID)
	}}
	facilityIDs, err := runner.ListWaitingFacilities(ctx)
	for _, facilityID := range facilityIDs {
		if err := runExclusively(ctx, resources, facilityKind, facilityID); !errors.Is(err, errBusy) {
			if resources.Queue != nil {
				resources.Queue.Enqueue(ctx, FetchCashReceipts, facilityID)
			}
			return true, err
		}
	}
	return false, err
}
