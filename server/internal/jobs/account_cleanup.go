package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/account"
)

// CleanAccounts deletes expired sessions, access codes and attempt counters.
var CleanAccounts = registerPeriodic(periodicKind{
	name:    "clean_accounts",
	timeout: time.Minute,
	// Attempt counters belong to no facility, so one run, on the oldest facility's schedule, serves all.
	facilityQuery: `SELECT id FROM facilities ORDER BY created_at LIMIT 1`,
	run: func(ctx context.Context, resources Resources, _ uuid.UUID) error {
		return account.DeleteExpiredRows(ctx, resources.Pool)
	},
})
