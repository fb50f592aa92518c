package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/edi"
)

// SyncEdiInbox reads a facility's feed at its EDI operator.
var SyncEdiInbox = registerPeriodic(periodicKind{
	name:          "sync_edi_inbox",
	timeout:       10 * time.Minute,
	interval:      time.Minute,
	facilityQuery: `SELECT facility_id FROM connections WHERE kind = 'edi'`,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return resources.EDI.SyncInbox(ctx, facilityID)
	},
})

// SendEdiAnswers sends a facility's requested signatures and rejections. Its id is the facility's,
// so that a bulk action takes one worker.
var SendEdiAnswers = registerKind(Kind{
	name:         "send_edi_answers",
	queue:        queueInteractive,
	timeout:      10 * time.Minute,
	pendingQuery: edi.SelectFacilitiesWithDueAnswers,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return resources.EDI.SendAnswers(ctx, facilityID)
	},
})

// CheckMarkCodes looks up the marking codes of a facility's documents. Its id is the facility's.
var CheckMarkCodes = registerKind(Kind{
	name:         "check_mark_codes",
	queue:        queueInteractive,
	timeout:      10 * time.Minute,
	pendingQuery: edi.SelectFacilitiesWithDueChecks,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return resources.EDI.CheckMarkCodes(ctx, facilityID)
	},
})
