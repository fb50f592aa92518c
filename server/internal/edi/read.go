package edi

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const defaultPageSize = 100

// isSameDelivery holds when the rows d and other are copies or revisions of one document.
const isSameDelivery = `(other.facility_id, other.number_key, other.date, other.form, other.supplier_tax_id)
	= (d.facility_id, d.number_key, d.date, d.form, d.supplier_tax_id)`

const isSuperseded = `EXISTS (
	SELECT FROM edi_documents other
	WHERE ` + isSameDelivery + ` AND other.revision_number > d.revision_number AND NOT other.is_revoked AND other.signature <> 'rejected')`

// deliveryReceipts yields each uncancelled receipt r that describes the row d: its own and, for a waybill,
// those of the documents that it carries. The subquery keeps the planner from scanning edi_documents.
const deliveryReceipts = `unnest(d.id || ARRAY(SELECT linked_id FROM edi_links WHERE document_id = d.id)) delivery_id
	JOIN documents r ON r.id = (SELECT receipt_id FROM edi_documents WHERE id = delivery_id) AND r.state <> 'cancelled'`

// selectSummaries yields an EdiDocumentSummary for each row d of the facility @facility_id.
const selectSummaries = `
	SELECT to_json(summary) FROM edi_documents d
	LEFT JOIN documents receipt ON receipt.id = d.receipt_id
	LEFT JOIN LATERAL (
		SELECT other.id, other.number FROM edi_links link JOIN edi_documents other ON other.id = link.linked_id
		WHERE link.document_id = d.id ORDER BY other.received_at DESC LIMIT 1
	) linked ON true,
	LATERAL (SELECT
		d.id, d.kind, d.form, d.number, d.date, d.revision_number, d.supplier_name, d.supplier_tax_id, d.currency_code,
		d.total, d.vat, d.line_count, d.read_error, d.attachment_id, d.signature, d.signature_error, d.has_discrepancies,
		d.is_revoked, d.receipt_id, d.has_marked, d.code_count, d.withdrawn_count, d.early_withdrawn_count, d.unknown_count,
		d.check_error, d.checked_at, linked.id AS linked_id, linked.number AS linked_number, receipt.state AS receipt_state,
		` + isSuperseded + ` AS is_superseded,
		(SELECT action FROM edi_answers WHERE document_id = d.id AND state IN ('pending', 'sent')) AS pending_action,
		coalesce(receipt.supplier_id, (
			SELECT id FROM suppliers WHERE facility_id = d.facility_id AND tax_id = d.supplier_tax_id AND tax_id <> '' LIMIT 1
		)) AS supplier_id,
		d.check_due_at <= now() AND EXISTS (SELECT FROM connections WHERE facility_id = d.facility_id AND kind = 'marking') AS is_checking,
		EXISTS (
			SELECT FROM ` + deliveryReceipts + `
			JOIN document_lines line ON line.document_id = r.id AND line.accepted_qty < line.qty
		) AS has_short_delivery
	) summary
	WHERE d.facility_id = @facility_id`

// Filter restricts List. A nil field does not restrict.
type Filter struct {
	Kind      *api.EdiKind
	Signature *api.EdiSignature
	HasMarked *bool
}

// List returns a page of the facility's documents, newest first. The cursor is the id of the previous page's last one.
func List(ctx context.Context, db database.Querier, facilityID uuid.UUID, filter Filter, cursor *string, limit *int) (api.EdiDocumentList, error) {
	if cursor != nil && uuid.Validate(*cursor) != nil {
		return api.EdiDocumentList{}, problem.InvalidField("cursor", "format")
	}
	pageSize := getPageSize(limit)
	summaries, err := querySummaries(ctx, db, formatListConditions(filter, cursor != nil)+`
		ORDER BY d.date DESC, d.received_at DESC, d.id DESC LIMIT @limit`,
		pgx.NamedArgs{
			"facility_id": facilityID, "kind": filter.Kind, "signature": filter.Signature, "has_marked": filter.HasMarked,
			"cursor": cursor, "limit": pageSize + 1,
		})
	if len(summaries) <= pageSize {
		return api.EdiDocumentList{Items: summaries}, err
	}
	return api.EdiDocumentList{Items: summaries[:pageSize], NextCursor: new(summaries[pageSize-1].ID.String())}, nil
}

// formatListConditions omits an unset filter, because an optional condition cannot use an index.
func formatListConditions(filter Filter, hasCursor bool) (conditions string) {
	if filter.Kind != nil {
		conditions += ` AND d.kind = @kind`
	}
	if filter.HasMarked != nil {
		conditions += ` AND d.has_marked = @has_marked`
	}
	if filter.Signature != nil {
		conditions += ` AND d.signature = @signature`
		if *filter.Signature == api.EdiSignatureAwaiting {
			conditions += ` AND NOT d.is_revoked AND NOT summary.is_superseded`
		}
	}
	if hasCursor {
		conditions += ` AND (d.date, d.received_at, d.id) < (
			SELECT date, received_at, id FROM edi_documents WHERE facility_id = @facility_id AND id = @cursor)`
	}
	return conditions
}

// Get returns the document id with its content, links and last answer.
func Get(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) (result api.EdiDocument, err error) {
	if result.Summary, err = getSummary(ctx, db, facilityID, id); err != nil {
		return result, err
	}
	if result.Links, err = listLinks(ctx, db, facilityID, id); err != nil {
		return result, err
	}
	if result.SuggestedLinks, err = suggestLinks(ctx, db, facilityID, result.Summary); err != nil {
		return result, err
	}
	err = db.QueryRow(ctx, `
		SELECT content, (
			SELECT json_build_object('action', a.action, 'reason', a.reason, 'employee_name', e.name, 'requested_at', a.requested_at)
			FROM edi_answers a JOIN employees e ON e.id = a.requested_by
			WHERE a.document_id = d.id ORDER BY a.requested_at DESC LIMIT 1)
		FROM edi_documents d WHERE facility_id = $1 AND id = $2`, facilityID, id).Scan(&result.Content, &result.LastAnswer)
	if err != nil {
		return result, fmt.Errorf("read content of electronic document %s: %w", id, err)
	}
	return result, nil
}

// GetInbox returns the state of the connections that feed the facility's inbox.
func GetInbox(ctx context.Context, db database.Querier, facilityID uuid.UUID) (inbox api.EdiInbox, err error) {
	if inbox.IsMarkingConnected, err = connection.IsConfigured(ctx, db, facilityID, api.ConnectionKindMarking); err != nil {
		return inbox, err
	}
	if inbox.IsOperatorConnected, err = connection.IsConfigured(ctx, db, facilityID, api.ConnectionKindEdi); err != nil || !inbox.IsOperatorConnected {
		return inbox, err
	}
	err = db.QueryRow(ctx, `SELECT (SELECT sync_error FROM edi_feeds WHERE facility_id = $1)`, facilityID).Scan(&inbox.SyncError)
	if err != nil {
		return inbox, fmt.Errorf("read feed of facility %s: %w", facilityID, err)
	}
	return inbox, nil
}

// CountUnsigned returns the number of documents that wait for a signature, or zero without the edi section.
// lastDate, if not nil, leaves out the documents dated after it.
func CountUnsigned(ctx context.Context, db database.Querier, principal auth.Principal, lastDate *time.Time) (documentCount int, err error) {
	if !principal.HasSection(api.SectionEdi) {
		return 0, nil
	}
	err = db.QueryRow(ctx, `
		SELECT count(*) FROM edi_documents d
		WHERE facility_id = $1 AND signature IN ('awaiting', 'error') AND date <= coalesce($2, date)
			AND NOT is_revoked AND NOT `+isSuperseded, principal.FacilityID, lastDate).Scan(&documentCount)
	if err != nil {
		return 0, fmt.Errorf("count unsigned documents: %w", err)
	}
	return documentCount, nil
}

func getSummary(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) (api.EdiDocumentSummary, error) {
	summaries, err := querySummaries(ctx, db, `AND d.id = @id`, pgx.NamedArgs{"facility_id": facilityID, "id": id})
	if err != nil {
		return api.EdiDocumentSummary{}, err
	}
	if len(summaries) == 0 {
		return api.EdiDocumentSummary{}, problem.ErrNotFound
	}
	return summaries[0], nil
}

func querySummaries(ctx context.Context, db database.Querier, clauses string, arguments pgx.NamedArgs) ([]api.EdiDocumentSummary, error) {
	rows, _ := db.Query(ctx, selectSummaries+" "+clauses, arguments)
	summaries, err := pgx.CollectRows(rows, pgx.RowTo[api.EdiDocumentSummary])
	if err != nil {
		return nil, fmt.Errorf("read electronic documents: %w", err)
	}
	for index, summary := range summaries {
		summaries[index].AnswerRefusal = findProblemCode(checkAnswerable(summary))
		summaries[index].ReceiptRefusal = findProblemCode(checkReceivable(summary))
	}
	return summaries, nil
}

// checkInForce returns an error unless the document is readable and neither revoked nor replaced.
func checkInForce(summary api.EdiDocumentSummary) error {
	switch {
	case summary.ReadError != nil:
		return ErrUnreadable
	case summary.IsRevoked:
		return ErrRevoked
	case summary.IsSuperseded:
		return ErrSuperseded
	default:
		return nil
	}
}

func findProblemCode(err error) *string {
	if err == nil {
		return nil
	}
	return new(problem.GetCode(err))
}

func getPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}
