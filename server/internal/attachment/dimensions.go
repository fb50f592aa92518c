package attachment

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/recognition"
)

// measurementTimeout bounds the delay that measuring adds to an upload.
const measurementTimeout = 3 * time.Second

var (
	recognizedSections = []api.Section{api.SectionPhotoBill, api.SectionCashReceipts, api.SectionAssistant}
	// measurementSlots bounds the Poppler processes that uploads start.
	measurementSlots = semaphore.NewWeighted(2)
)

// measureUpload returns zero dimensions for a file that is not for recognition, and for one that it
// cannot measure in time. Recognition checks every file again, and reports the cause.
func measureUpload(ctx context.Context, upload Upload) recognition.Dimensions {
	ctx, cancel := context.WithTimeout(ctx, measurementTimeout)
	defer cancel()
	if !slices.Contains(recognizedSections, upload.Section) || measurementSlots.Acquire(ctx, 1) != nil {
		return recognition.Dimensions{}
	}
	defer measurementSlots.Release(1)
	dimensions, _ := recognition.MeasureFile(ctx, upload.Content)
	return dimensions
}

// CheckRecognitionLimits returns the refusal that recognition would give to the pages or pixels of
// the files ids, as one document. It reads no file.
func CheckRecognitionLimits(ctx context.Context, db database.Querier, facilityID uuid.UUID, ids []uuid.UUID) error {
	var dimensions recognition.Dimensions
	err := db.QueryRow(ctx, `
		SELECT coalesce(sum(page_count), 0), coalesce(max(max_pixel_count), 0) FROM attachments
		WHERE facility_id = $1 AND id = ANY ($2)`, facilityID, ids).Scan(&dimensions.PageCount, &dimensions.MaxPixelCount)
	if err != nil {
		return fmt.Errorf("read dimensions of attachments %v: %w", ids, err)
	}
	return dimensions.CheckLimits()
}
