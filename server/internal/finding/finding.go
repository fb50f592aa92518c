// Package finding detects idle stock, write-offs that disagree with recipe cards, and price rises.
// The rules are in docs/analytics.md.
package finding

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// List is ListStored, after computing the findings if the job has not caught up with the ledger.
func List(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.Finding, error) {
	if canRead(principal) {
		if err := RefreshIfStale(ctx, db, principal.FacilityID); err != nil {
			return nil, err
		}
	}
	return ListStored(ctx, db, principal)
}

// ListStored returns the open findings of principal's location as last computed, the largest amount
// first. They reveal documents, so an employee who reads neither reports nor all documents gets none.
func ListStored(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.Finding, error) {
	if !canRead(principal) {
		return []api.Finding{}, nil
	}
	rows, _ := db.Query(ctx, `
		SELECT f.id, f.kind, f.status, f.item_id, i.name AS item_name, i.unit, f.store_id, f.amount, f.detail, f.suggestion, f.document_ids
		FROM findings f JOIN items i ON (i.facility_id, i.id) = (f.facility_id, f.item_id)
		WHERE f.facility_id = $1 AND f.location_id = $2 AND f.status = 'open'
		ORDER BY f.amount DESC, i.name, f.id`, principal.FacilityID, principal.LocationID)
	stored, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[storedFinding])
	if err != nil {
		return nil, fmt.Errorf("list findings of location %s: %w", principal.LocationID, err)
	}
	documentsByID, err := loadDocuments(ctx, db, principal.FacilityID, stored)
	if err != nil {
		return nil, err
	}

	findings := make([]api.Finding, len(stored))
	for index, row := range stored {
		row.Documents = make([]api.FindingDocument, 0, len(row.DocumentIDs))
		for _, id := range slices.Compact(row.DocumentIDs) {
			if linked, exists := documentsByID[id]; exists {
				row.Documents = append(row.Documents, linked)
			}
		}
		findings[index] = row.Finding
	}
	return findings, nil
}

type storedFinding struct {
	api.Finding
	// DocumentIDs are latest first. A document with several lines of the item repeats.
	DocumentIDs []uuid.UUID
}

// loadDocuments reads each linked document once, because one delivery is the evidence of many findings.
func loadDocuments(ctx context.Context, db database.Querier, facilityID uuid.UUID, findings []storedFinding) (map[uuid.UUID]api.FindingDocument, error) {
	isLinked := map[uuid.UUID]bool{}
	for _, row := range findings {
		for _, id := range row.DocumentIDs {
			isLinked[id] = true
		}
	}
	rows, _ := db.Query(ctx, `SELECT id, type, number, date FROM documents WHERE facility_id = $1 AND id = ANY ($2)`,
		facilityID, slices.Collect(maps.Keys(isLinked)))
	documentsByID := make(map[uuid.UUID]api.FindingDocument, len(isLinked))
	var linked api.FindingDocument
	_, err := pgx.ForEachRow(rows, []any{&linked.ID, &linked.Type, &linked.Number, &linked.Date.Time}, func() error {
		documentsByID[linked.ID] = linked
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read %d documents of findings: %w", len(isLinked), err)
	}
	return documentsByID, nil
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
	if err := audit.Record(ctx, tx, principal, action, id, nil); err != nil {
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
