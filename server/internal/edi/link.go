package edi

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/problem"
)

// ErrNotLinkable means that the two documents are not a transfer document and a waybill.
var ErrNotLinkable = problem.Invalid("edi_not_linkable", "a link joins one transfer document and one transport waybill")

// linkedForms maps a form to the one that it can be linked with.
var linkedForms = map[api.EdiForm]api.EdiForm{api.EdiFormTransfer: api.EdiFormWaybill, api.EdiFormWaybill: api.EdiFormTransfer}

// Link joins a transfer document and a waybill, given in either order. Repeating it succeeds.
func Link(ctx context.Context, db database.Querier, principal auth.Principal, id, linkedID uuid.UUID) error {
	return changeLink(ctx, db, principal, id, linkedID, "edi_document.linked", `
		INSERT INTO edi_links (facility_id, document_id, linked_id)
		VALUES ($1, least($2::uuid, $3::uuid), greatest($2, $3)), ($1, greatest($2, $3), least($2, $3))
		ON CONFLICT DO NOTHING`)
}

// Unlink removes a link. An automatic link is not made again, because linking happens on arrival only.
func Unlink(ctx context.Context, db database.Querier, principal auth.Principal, id, linkedID uuid.UUID) error {
	return changeLink(ctx, db, principal, id, linkedID, "edi_document.unlinked", `
		DELETE FROM edi_links WHERE facility_id = $1 AND (document_id, linked_id) IN (($2, $3), ($3, $2))`)
}

func changeLink(ctx context.Context, db database.Querier, principal auth.Principal, id, linkedID uuid.UUID, auditAction, statement string) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		first, err := getSummary(ctx, tx, principal.FacilityID, id)
		if err != nil {
			return err
		}
		second, err := getSummary(ctx, tx, principal.FacilityID, linkedID)
		if err != nil {
			return err
		}
		if linkedForms[first.Form] != second.Form {
			return ErrNotLinkable
		}
		result, err := tx.Exec(ctx, statement, principal.FacilityID, id, linkedID)
		if err != nil {
			return fmt.Errorf("change link of %s and %s: %w", id, linkedID, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		if err := audit.Record(ctx, tx, principal, auditAction, id, audit.Details{"linked_id": linkedID}); err != nil {
			return err
		}
		return notifyChange(ctx, tx, principal.FacilityID)
	})
}

// linkByReferences stores the references of the new document id, and links it to each document
// that it names or that names it: by file id, or by issuer, number and date.
func linkByReferences(ctx context.Context, tx pgx.Tx, facilityID, id uuid.UUID, content api.EdiContent) error {
	if linkedForms[content.Form] == "" {
		return nil
	}
	batch := &pgx.Batch{}
	for _, reference := range content.References {
		var date *time.Time
		if reference.Date != nil {
			date = &reference.Date.Time
		}
		batch.Queue(`INSERT INTO edi_references (facility_id, document_id, file_id, number_key, date, issuer_tax_id) VALUES ($1, $2, $3, $4, $5, $6)`,
			facilityID, id, reference.FileID, document.GetNumberKey(reference.Number), date, cmp.Or(reference.IssuerTaxID, content.SupplierTaxID))
	}
	const isNamed = `(r.facility_id = target.facility_id AND (
		r.file_id = target.file_id AND r.file_id <> ''
		OR (r.number_key, r.date, r.issuer_tax_id) = (target.number_key, target.date, target.supplier_tax_id) AND r.issuer_tax_id <> ''))`
	batch.Queue(`
		WITH related AS (
			SELECT target.id FROM edi_references r JOIN edi_documents target ON `+isNamed+` WHERE r.document_id = $2
			UNION
			SELECT r.document_id FROM edi_documents target JOIN edi_references r ON `+isNamed+` WHERE target.id = $2
		)
		INSERT INTO edi_links (facility_id, document_id, linked_id)
		SELECT $1, pair.document_id, pair.linked_id
		FROM related JOIN edi_documents other USING (id),
			LATERAL (VALUES ($2, other.id), (other.id, $2)) pair (document_id, linked_id)
		WHERE other.form = $3`, facilityID, id, linkedForms[content.Form])
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("link document %s by references: %w", id, err)
	}
	return nil
}

func listLinks(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) ([]api.EdiDocumentSummary, error) {
	return querySummaries(ctx, db, `AND d.id IN (SELECT linked_id FROM edi_links WHERE document_id = @id) ORDER BY d.received_at`,
		pgx.NamedArgs{"facility_id": facilityID, "id": id})
}

func suggestLinks(ctx context.Context, db database.Querier, facilityID uuid.UUID, summary api.EdiDocumentSummary) ([]api.EdiDocumentSummary, error) {
	return querySummaries(ctx, db, `
		AND d.form = @form AND d.supplier_tax_id = @tax_id AND d.date BETWEEN @date::date - 3 AND @date::date + 3
		AND NOT d.is_revoked AND linked.id IS NULL
		ORDER BY abs(d.date - @date::date), d.received_at LIMIT 3`,
		pgx.NamedArgs{"facility_id": facilityID, "form": linkedForms[summary.Form], "tax_id": summary.SupplierTaxID, "date": summary.Date.Time})
}
