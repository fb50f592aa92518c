package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/finding"
)

// RefreshFindings follows every change to a facility's ledger. Its id is a facility id.
var RefreshFindings = registerKind(Kind{
	name:         "refresh_findings",
	queue:        queueBatch,
	timeout:      5 * time.Minute,
	pendingQuery: finding.StaleFacilitiesQuery,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return finding.RefreshIfStale(ctx, resources.Pool, facilityID)
	},
})

// RefreshFindingsNightly catches the conditions that begin or end with time alone.
var RefreshFindingsNightly = registerPeriodic(periodicKind{
	name:          "refresh_findings_nightly",
	timeout:       5 * time.Minute,
	facilityQuery: `SELECT id FROM facilities WHERE plan = 'ai'`,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return finding.Refresh(ctx, resources.Pool, facilityID, time.Now())
	},
})
