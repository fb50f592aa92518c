package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/inventorysync"
)

// SendInventoryDocuments sends a facility's pending Posts and Cancels. Its id is the facility's.
var SendInventoryDocuments = registerKind(Kind{
	name:         "send_inventory_documents",
	queue:        queueInteractive,
	timeout:      10 * time.Minute,
	pendingQuery: inventorysync.SelectFacilitiesWithDueDocuments,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		if err := (inventorysync.Service{Pool: resources.Pool, Connections: resources.Connections}).SendDocuments(ctx, facilityID); err != nil {
			return err
		}
		// A confirmed document that precedes a snapshot has made a sync due.
		if status, err := inventorysync.GetStatus(ctx, resources.Pool, facilityID); err == nil && status.IsRunning && resources.Queue != nil {
			resources.Queue.Enqueue(ctx, SyncInventorySystem, facilityID)
		}
		return nil
	},
})

// SyncInventorySystem imports a facility's records. It keeps its own schedule, which backs off after a failure.
var SyncInventorySystem = registerKind(Kind{
	name:         "sync_inventory_system",
	queue:        queueBatch,
	timeout:      30 * time.Minute,
	pendingQuery: inventorysync.SelectFacilitiesDueForSync,
	run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
		return inventorysync.Service{Pool: resources.Pool, Connections: resources.Connections}.Sync(ctx, facilityID)
	},
})
