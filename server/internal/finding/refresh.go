package finding

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// maxDocumentCount bounds the documents that a finding links to.
const maxDocumentCount = 10

// dismissalDayCount is how long a dismissal lasts once its condition has ended, so that a figure near
// its threshold does not reopen the finding.
const dismissalDayCount = 7

// StaleFacilitiesQuery selects the facilities on the ai plan whose ledger changed after their findings were computed.
const StaleFacilitiesQuery = `
	SELECT f.id FROM facilities f JOIN ledgers l ON l.facility_id = f.id LEFT JOIN finding_runs r ON r.facility_id = f.id
	WHERE f.plan = 'ai' AND l.revision IS DISTINCT FROM r.ledger_revision`

// detection is a condition that holds now. Its JSON names are columns of findings.
type detection struct {
	Kind        api.FindingKind       `json:"kind"`
	ItemID      uuid.UUID             `json:"item_id"`
	StoreID     *uuid.UUID            `json:"store_id"`
	Amount      decimal.Decimal       `json:"amount"`
	Detail      api.FindingDetail     `json:"detail"`
	Suggestion  api.FindingSuggestion `json:"suggestion"`
	DocumentIDs []uuid.UUID           `json:"document_ids"`
	EvidenceKey string                `json:"evidence_key"`
}

// detector applies one rule at principal's location. now is in the facility's time zone.
type detector func(ctx context.Context, db database.Querier, principal auth.Principal, now time.Time) ([]detection, error)

// RefreshIfStale calls Refresh if facilityID is among StaleFacilitiesQuery. Concurrent callers share one run.
func RefreshIfStale(ctx context.Context, db database.Querier, facilityID uuid.UUID) error {
	if isStale, err := checkStale(ctx, db, facilityID); err != nil || !isStale {
		return err
	}
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM finding_runs WHERE facility_id = $1 FOR UPDATE`, facilityID); err != nil {
			return fmt.Errorf("lock findings of facility %s: %w", facilityID, err)
		}
		if isStale, err := checkStale(ctx, tx, facilityID); err != nil || !isStale {
			return err
		}
		return Refresh(ctx, tx, facilityID, time.Now())
	})
}

func checkStale(ctx context.Context, db database.Querier, facilityID uuid.UUID) (isStale bool, err error) {
	if err := db.QueryRow(ctx, `SELECT EXISTS (`+StaleFacilitiesQuery+` AND f.id = $1)`, facilityID).Scan(&isStale); err != nil {
		return false, fmt.Errorf("check findings of facility %s: %w", facilityID, err)
	}
	return isStale, nil
}

// Refresh computes the findings of every location of facilityID as of now.
func Refresh(ctx context.Context, db database.Querier, facilityID uuid.UUID, now time.Time) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		// The row lock orders concurrent runs. A posting that commits after this read causes another run.
		_, err := tx.Exec(ctx, `
			INSERT INTO finding_runs VALUES ($1, coalesce((SELECT revision FROM ledgers WHERE facility_id = $1), 0))
			ON CONFLICT (facility_id) DO UPDATE SET ledger_revision = excluded.ledger_revision`, facilityID)
		if err != nil {
			return fmt.Errorf("start findings of facility %s: %w", facilityID, err)
		}
		rows, _ := tx.Query(ctx, `SELECT id FROM locations WHERE facility_id = $1`, facilityID)
		locationIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return fmt.Errorf("list locations of facility %s: %w", facilityID, err)
		}
		for _, locationID := range locationIDs {
			if err := refreshLocation(ctx, tx, facilityID, locationID, now); err != nil {
				return err
			}
		}
		return nil
	})
}

func refreshLocation(ctx context.Context, tx pgx.Tx, facilityID, locationID uuid.UUID, now time.Time) error {
	principal, err := auth.LoadSystemPrincipal(ctx, tx, facilityID, locationID)
	if err != nil {
		return err
	}
	detections := []detection{}
	for _, detect := range []detector{detectIdleStock, detectMismatches, detectPriceRises} {
		detected, err := detect(ctx, tx, principal, now.In(principal.TimeZone))
		if err != nil {
			return err
		}
		detections = append(detections, detected...)
	}

	isChanged, err := saveDetections(ctx, tx, principal, detections, now)
	if err != nil || !isChanged {
		return err
	}
	return notifyChange(ctx, tx, principal)
}

// saveDetections makes detections the location's findings, and writes only the rows that differ.
func saveDetections(ctx context.Context, tx pgx.Tx, principal auth.Principal, detections []detection, now time.Time) (isChanged bool, err error) {
	for index, detected := range detections {
		detections[index].DocumentIDs = append([]uuid.UUID{}, detected.DocumentIDs[:min(len(detected.DocumentIDs), maxDocumentCount)]...)
	}
	const columns = `kind, item_id, store_id, amount, detail, suggestion, document_ids, evidence_key`
	err = tx.QueryRow(ctx, `
		WITH detected AS (
			SELECT `+columns+` FROM json_populate_recordset(NULL::findings, $3)
		), saved AS (
			INSERT INTO findings AS f (facility_id, location_id, `+columns+`)
			SELECT $1, $2, * FROM (
				TABLE detected
				EXCEPT SELECT `+columns+` FROM findings WHERE facility_id = $1 AND location_id = $2 AND status <> 'resolved') changed
			ON CONFLICT (location_id, kind, item_id, store_id) DO UPDATE
			SET amount = excluded.amount, detail = excluded.detail, suggestion = excluded.suggestion,
				document_ids = excluded.document_ids, evidence_key = excluded.evidence_key,
				status = CASE WHEN f.status = 'dismissed' AND f.evidence_key = excluded.evidence_key THEN 'dismissed' ELSE 'open' END
			RETURNING id
		), resolved AS (
			UPDATE findings SET status = 'resolved'
			WHERE facility_id = $1 AND location_id = $2 AND (status = 'open' OR status = 'dismissed' AND dismissed_at < $4)
				AND (kind, item_id, coalesce(store_id, $2)) NOT IN (SELECT kind, item_id, coalesce(store_id, $2) FROM detected)
			RETURNING id)
		SELECT EXISTS (TABLE saved) OR EXISTS (TABLE resolved)`,
		principal.FacilityID, principal.LocationID, detections, now.AddDate(0, 0, -dismissalDayCount)).Scan(&isChanged)
	if err != nil {
		return false, fmt.Errorf("save %d findings of location %s: %w", len(detections), principal.LocationID, err)
	}
	return isChanged, nil
}

func createDetail(from, now time.Time) api.FindingDetail {
	return api.FindingDetail{From: openapi.Date{Time: from.In(now.Location())}, To: openapi.Date{Time: now}}
}
