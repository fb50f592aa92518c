package inventorysync

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/connector/inventory"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/recipe"
)

const (
	historyDayCount = 120
	syncInterval    = 5 * time.Minute
	// firstRetryDelay doubles with each failure in a row, up to maxRetryDelay.
	firstRetryDelay = 30 * time.Second
	maxRetryDelay   = 10 * time.Minute
	// rereadDuration covers the documents and sales that are entered late. A change to an earlier day
	// is found by comparing balances.
	rereadDuration = 48 * time.Hour
)

// SelectFacilitiesDueForSync also selects a facility with a changed connection or with unsent records.
const SelectFacilitiesDueForSync = `
	SELECT facility_id FROM connections c LEFT JOIN inventory_syncs s USING (facility_id)
	WHERE c.kind = 'iiko' AND (s.next_sync_at IS NULL OR s.next_sync_at <= now() OR c.updated_at > s.started_at
		OR s.error_code IS NULL AND (
			EXISTS (SELECT FROM items WHERE facility_id = c.facility_id AND external_id IS NULL AND NOT is_archived)
			OR EXISTS (SELECT FROM recipe_cards WHERE facility_id = c.facility_id AND ` + recipe.UnsentCondition + `)))`

// Sync imports the catalogue, exports new items and cards, and imports the periods that may have
// changed. Each period is its own session and is saved with the position, so a posting waits for one
// period at most and a failed sync resumes. A failure is stored for Home and also returned.
func (s Service) Sync(ctx context.Context, facilityID uuid.UUID) error {
	account, err := s.Connections.Load(ctx, facilityID, api.ConnectionKindIiko)
	if errors.Is(err, connection.ErrNotConfigured) {
		return nil
	}
	if err := startSync(ctx, s.Pool, facilityID); err != nil {
		return err
	}
	var refused refusals
	if err == nil {
		refused, err = s.runSync(ctx, facilityID)
	}
	// A shutdown is no failure of the system, and leaves the sync due.
	if errors.Is(ctx.Err(), context.Canceled) {
		return err
	}
	return s.finishSync(context.WithoutCancel(ctx), facilityID, account, refused, err)
}

// startSync fixes the start of history on the first call. It lies after the lock date and after what
// the facility posted while it was standalone, so that no movement is counted twice.
func startSync(ctx context.Context, db database.Querier, facilityID uuid.UUID) error {
	_, err := db.Exec(ctx, `
		INSERT INTO inventory_syncs (facility_id, history_start, resume_at)
		SELECT id, start, start FROM facilities, least(date_trunc('second', now()), greatest(
			date_trunc('day', now() - make_interval(days => $2), timezone),
			(lock_date + 1)::timestamp AT TIME ZONE timezone,
			(SELECT date_trunc('second', max(occurred_at)) + interval '1 second' FROM movements WHERE facility_id = $1))) start
		WHERE id = $1
		ON CONFLICT (facility_id) DO UPDATE SET started_at = now(), next_sync_at = now()`, facilityID, historyDayCount)
	if err != nil {
		return fmt.Errorf("start sync of facility %s: %w", facilityID, err)
	}
	return nil
}

func (s Service) runSync(ctx context.Context, facilityID uuid.UUID) (refused refusals, err error) {
	runStep := func(step func(*session) error) error {
		return s.withSession(ctx, facilityID, priorityBackground, step)
	}
	var search lockedDaySearch
	err = runStep(func(session *session) (err error) {
		if refused, err = session.syncCatalog(ctx); err != nil {
			return err
		}
		if err := session.followFailedDocuments(ctx); err != nil {
			return err
		}
		search, err = session.startLockedDaySearch(ctx)
		return err
	})
	for !search.until.IsZero() && err == nil {
		err = runStep(func(session *session) (err error) {
			search, err = session.searchLockedPeriod(ctx, search)
			return err
		})
	}
	for hasMoved := true; hasMoved && err == nil; {
		err = runStep(func(session *session) (err error) {
			hasMoved, err = session.rewindIfChanged(ctx)
			return err
		})
	}
	for isComplete := false; !isComplete && err == nil; {
		err = runStep(func(session *session) (err error) {
			isComplete, err = session.importNextPeriod(ctx)
			return err
		})
	}
	return refused, err
}

// position is where the next import starts.
type position struct {
	historyStart, resumeAt    time.Time
	lockedDifferencesChecksum []byte
}

func (s *session) loadPosition(ctx context.Context) (p position, err error) {
	err = s.pool.QueryRow(ctx, `SELECT history_start, resume_at, locked_differences_checksum FROM inventory_syncs WHERE facility_id = $1`,
		s.principal.FacilityID).Scan(&p.historyStart, &p.resumeAt, &p.lockedDifferencesChecksum)
	if err != nil {
		return p, fmt.Errorf("read sync position: %w", err)
	}
	p.historyStart = p.historyStart.In(s.principal.TimeZone)
	return p, nil
}

// movePosition does nothing if a confirmed document has moved the position back meanwhile.
func (s *session) movePosition(ctx context.Context, previous position, resumeAt time.Time) (hasMoved bool, err error) {
	result, err := s.pool.Exec(ctx, `UPDATE inventory_syncs SET resume_at = $3 WHERE facility_id = $1 AND resume_at = $2`,
		s.principal.FacilityID, previous.resumeAt, resumeAt)
	if err != nil {
		return false, fmt.Errorf("save sync position: %w", err)
	}
	return result.RowsAffected() == 1, notifyChange(ctx, s.pool, s.principal.FacilityID)
}

// rewindIfChanged moves the position one period back if the quantities at the start of its period
// no longer agree, which means that someone changed an earlier document.
func (s *session) rewindIfChanged(ctx context.Context) (hasMoved bool, err error) {
	p, err := s.loadPosition(ctx)
	if err != nil {
		return false, err
	}
	current := p.findPeriod(p.resumeAt)
	if current.isFirst {
		return false, nil
	}
	if hasChanged, err := s.hasChangedBefore(ctx, current.from); err != nil || !hasChanged {
		return false, err
	}
	return s.movePosition(ctx, p, p.findPeriod(current.from.Add(-time.Second)).from)
}

func (s *session) importNextPeriod(ctx context.Context) (isComplete bool, err error) {
	p, err := s.loadPosition(ctx)
	if err != nil {
		return false, err
	}
	now := time.Now()
	current := p.findPeriod(p.resumeAt)
	if err := s.importPeriod(ctx, current, now); err != nil {
		return false, err
	}
	isLast, resumeAt := current.until.After(now), current.until
	if isLast {
		resumeAt = now.Add(-rereadDuration)
	}
	hasMoved, err := s.movePosition(ctx, p, resumeAt)
	return isLast && hasMoved, err
}

// finishSync stores syncError, or else one of the refused records, and schedules the next sync.
func (s Service) finishSync(ctx context.Context, facilityID uuid.UUID, account connection.Connection, refused refusals, syncError error) error {
	shownError := syncError
	if syncError == nil && len(refused) > 0 {
		shownError = refused[slices.MinFunc(slices.Collect(maps.Keys(refused)), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })]
	}
	var code *api.InventoryErrorCode
	var text *string
	if shownError != nil {
		code = new(getErrorCode(shownError))
	}
	if refusal, isRefusal := errors.AsType[*inventory.Refusal](shownError); isRefusal && refusal.Text != "" {
		text = new(account.Secrets.Redact(refusal))
	}

	batch := &pgx.Batch{}
	batch.Queue(`UPDATE inventory_syncs SET error_code = $2, error_text = $3 WHERE facility_id = $1`, facilityID, code, text)
	if syncError == nil {
		batch.Queue(`UPDATE inventory_syncs SET synced_at = now(), failure_count = 0, next_sync_at = now() + $2::interval WHERE facility_id = $1`,
			facilityID, syncInterval)
	} else {
		batch.Queue(`
			UPDATE inventory_syncs SET failure_count = failure_count + 1,
				next_sync_at = now() + least($2::interval * 2 ^ least(failure_count, 10), $3::interval)
			WHERE facility_id = $1`, facilityID, firstRetryDelay, maxRetryDelay)
	}
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("finish sync of facility %s: %w", facilityID, err)
	}
	return errors.Join(syncError, s.recordResult(ctx, facilityID, account, shownError), notifyChange(ctx, s.Pool, facilityID))
}

func notifyChange(ctx context.Context, db database.Querier, facilityID uuid.UUID) error {
	return live.Notify(ctx, db, live.Event{Resource: "inventory_sync", FacilityID: facilityID})
}
