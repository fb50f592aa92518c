package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// DeleteOrphanedUploads removes the files that nothing refers to, nightly.
var DeleteOrphanedUploads = registerPeriodic(periodicKind{
	name:    "delete_orphaned_uploads",
	timeout: 30 * time.Minute,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return resources.Attachments.DeleteOrphans(ctx, facilityID)
	},
})
