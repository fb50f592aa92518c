package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/document"
)

// DeleteExpiredOperations bounds the stored results of document operations, nightly.
var DeleteExpiredOperations = registerPeriodic(periodicKind{
	name:    "delete_expired_operations",
	timeout: 5 * time.Minute,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return document.DeleteExpiredOperations(ctx, resources.Pool, facilityID)
	},
})
