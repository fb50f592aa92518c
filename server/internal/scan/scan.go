// Package scan keeps the queue of files that wait for recognition, with their progress and result.
// Photo bills and files of cash receipts share it, so that facilities take turns across both.
package scan

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// maxTotalSize, in bytes, bounds the memory of a worker, which holds all files of a scan at once.
const maxTotalSize = 100 << 20

// ErrTooLarge refuses files that are each within the upload limit.
var ErrTooLarge = problem.TooLarge("scan_too_large", "the files together are larger than 100 MB", maxTotalSize)

const resetProgress = `status = 'queued', error = NULL, result = NULL, done_page_count = 0, page_count = 0, attempt_count = 0, is_closed = false`

// resources holds the live resource of each section that has scans.
var resources = map[api.Section]string{api.SectionPhotoBill: "photo-bills", api.SectionCashReceipts: "cash-receipt-files"}

// Key identifies a scan and its audience.
type Key struct {
	ID         uuid.UUID
	FacilityID uuid.UUID
	LocationID uuid.UUID
	Section    api.Section
}

// NewKey returns the key of the scan id in the principal's location.
func NewKey(principal auth.Principal, section api.Section, id uuid.UUID) Key {
	return Key{ID: id, FacilityID: principal.FacilityID, LocationID: principal.LocationID, Section: section}
}

// Submit queues the attachments for recognition. Other attachments than before restart the scan;
// the same ones change nothing. A scan past a limit of recognition fails at once.
func Submit(ctx context.Context, db database.Querier, principal auth.Principal, key Key, attachmentIDs []uuid.UUID) error {
	totalSize := 0
	for _, id := range attachmentIDs {
		file, err := attachment.Get(ctx, db, principal, id)
		if err != nil {
			return err
		}
		if file.Section != key.Section {
			return problem.InvalidField("attachment_ids", "section")
		}
		totalSize += file.Size
	}
	if totalSize > maxTotalSize {
		return ErrTooLarge
	}
	_, err := db.Exec(ctx, `
		INSERT INTO scans (id, facility_id, location_id, section, attachment_ids) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO NOTHING`, key.ID, key.FacilityID, key.LocationID, key.Section, attachmentIDs)
	if err != nil {
		return fmt.Errorf("insert scan %s: %w", key.ID, err)
	}
	if err := updateScan(ctx, db, key, `attachment_ids = $5, `+resetProgress, `attachment_ids <> $5`, attachmentIDs); err != nil {
		return err
	}
	return failIfPastLimit(ctx, db, key)
}

// Retry queues a failed scan again, and leaves any other as it is.
func Retry(ctx context.Context, db database.Querier, key Key) error {
	if err := updateScan(ctx, db, key, resetProgress, `status = 'failed'`); err != nil {
		return err
	}
	return failIfPastLimit(ctx, db, key)
}

// failIfPastLimit stores the refusal that a worker would reach only after the scans ahead in the queue.
func failIfPastLimit(ctx context.Context, db database.Querier, key Key) error {
	var attachmentIDs []uuid.UUID
	if err := db.QueryRow(ctx, `SELECT attachment_ids FROM scans WHERE id = $1`, key.ID).Scan(&attachmentIDs); err != nil {
		return fmt.Errorf("read attachments of scan %s: %w", key.ID, err)
	}
	err := attachment.CheckRecognitionLimits(ctx, db, key.FacilityID, attachmentIDs)
	if refusal := problem.ToJobError(err); refusal != nil {
		return updateScan(ctx, db, key, `status = 'failed', error = $5`, `attachment_ids = $6`, refusal, attachmentIDs)
	}
	return err
}

// Remove takes a scan off its list and out of the queue.
func Remove(ctx context.Context, db database.Querier, key Key) error {
	return updateScan(ctx, db, key, `is_removed = true, result = NULL`, `true`)
}

// updateScan applies assignments if condition holds; arguments start at $5. It returns
// problem.ErrNotFound only if the scan does not exist.
func updateScan(ctx context.Context, db database.Querier, key Key, assignments, condition string, arguments ...any) error {
	const hasKey = `(id, facility_id, location_id, section) = ($1, $2, $3, $4)`
	err := db.QueryRow(ctx, `
		WITH updated AS (UPDATE scans SET `+assignments+` WHERE `+hasKey+` AND `+condition+`)
		SELECT FROM scans WHERE `+hasKey,
		append([]any{key.ID, key.FacilityID, key.LocationID, key.Section}, arguments...)...).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("update scan %s: %w", key.ID, err)
	}
	return notifyChange(ctx, db, key)
}

func notifyChange(ctx context.Context, db database.Querier, key Key) error {
	return live.Notify(ctx, db, live.Event{
		Resource: resources[key.Section], ID: key.ID,
		FacilityID: key.FacilityID, LocationID: key.LocationID, Sections: []api.Section{key.Section},
	})
}
