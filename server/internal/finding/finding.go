// Package finding detects idle stock, write-offs that disagree with recipe cards, and price rises.
// The rules are in docs/analytics.md.
package finding

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// List returns the open findings of principal's location, the largest amount first, and computes them
// first if the job has not caught up with the ledger. They reveal documents, so an employee who reads
// neither reports nor all documents gets none.
func List(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.Finding, error) {
	if !canRead(principal) {
		return []api.Finding{}, nil
	}
	if err := RefreshIfStale(ctx, db, principal.FacilityID); err != nil {
		return nil, err
	}
	rows, _ := db.Query(ctx, `
		SELECT f.id, f.kind, f.status, f.item_id, i.name AS item_name, i.unit, f.store_id, f.amount, f.detail, f.suggestion,
			(SELECT coalesce(json_agg(json_build_object('id', id, 'type', type, 'number', number, 'date', date)
				ORDER BY occurred_at DESC), '[]') FROM documents WHERE id = ANY (f.document_ids)) AS documents
		FROM findings f JOIN items i ON i.id = f.item_id
		WHERE f.facility_id = $1 AND f.location_id = $2 AND f.status = 'open'
		ORDER BY f.amount DESC, i.name, f.id`, principal.FacilityID, principal.LocationID)
	findings, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Finding])
	if err != nil {
		return nil, fmt.Errorf("list findings of location %s: %w", principal.LocationID, err)
	}
	return findings, nil
}

// SetDismissal dismisses the finding id or opens it again. A resolved finding stays resolved.
func SetDismissal(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, isDismissed bool) error {
	if !canRead(principal) {
		return problem.ErrForbidden
	}
	status, action := api.FindingStatusOpen, "finding.reopened"
	if isDismissed {
		status, action = api.FindingStatusDismissed, "finding.dismissed"
	}
	tag, err := tx.Exec(ctx, `
		UPDATE findings SET status = CASE status WHEN 'resolved' THEN status ELSE $4 END, dismissed_at = CASE WHEN $5 THEN now() END
		WHERE facility_id = $1 AND location_id = $2 AND id = $3`, principal.FacilityID, principal.LocationID, id, status, isDismissed)
	if err != nil {
		return fmt.Errorf("set status of finding %s: %w", id, err)
	}
	if tag.RowsAffected() == 0 {
		return problem.ErrNotFound
	}
	if err := audit.Record(ctx, tx, principal, action, id, audit.Details{}); err != nil {
		return err
	}
	return notifyChange(ctx, tx, principal)
}

func canRead(principal auth.Principal) bool {
	return principal.HasSection(api.SectionAnalytics, api.SectionWarehouseDocuments)
}

func notifyChange(ctx context.Context, tx database.Querier, principal auth.Principal) error {
	return live.Notify(ctx, tx, live.Event{
		Resource: "findings", FacilityID: principal.FacilityID, LocationID: principal.LocationID, Sections: []api.Section{api.SectionAssistant},
	})
}
