package edi

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/connector/diadoc"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/edi/edixml"
)

// arrival is a document on its way into the inbox.
type arrival struct {
	file    edixml.File
	content api.EdiContent
	// record is nil for an imported file.
	record *diadoc.Document
	// readError is the problem code of a file from the operator that could not be parsed.
	readError *string
}

// storeArrival returns the document's id, and false if the inbox already had its content. A
// document from the operator takes over the imported copy of itself.
func storeArrival(ctx context.Context, pool *pgxpool.Pool, attachments *attachment.Service, principal auth.Principal, incoming arrival) (id uuid.UUID, isNew bool, err error) {
	encoded, err := json.Marshal(incoming.content)
	if err != nil {
		return id, false, fmt.Errorf("encode content of %s: %w", incoming.file.Name, err)
	}
	fingerprint := sha256.Sum256(encoded)
	isImport := incoming.record == nil
	if id, err = findCopy(ctx, pool, principal.FacilityID, fingerprint[:], isImport); err != nil || isImport && id != uuid.Nil {
		return id, false, err
	}

	// The inbox serves the whole facility, so its files belong to no location.
	principal.LocationID = uuid.Nil
	original, err := attachments.Save(ctx, principal, attachment.Upload{
		ID: uuid.New(), Section: api.SectionEdi, Content: incoming.file.Content,
		FileName: cmp.Or(incoming.file.Name, incoming.content.FileID+".xml"),
	})
	if err != nil {
		return id, false, err
	}

	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		// One arrival at a time, so that two copies become one row and two related documents see each other.
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('edi:' || $1::uuid, 0))`, principal.FacilityID); err != nil {
			return fmt.Errorf("lock inbox: %w", err)
		}
		if !isImport {
			// A concurrent sync may have stored the document since this one read the feed.
			if id, err = findOperatorDocument(ctx, tx, principal.FacilityID, *incoming.record); err != nil || id != uuid.Nil {
				return err
			}
		}
		if id, err = findCopy(ctx, tx, principal.FacilityID, fingerprint[:], isImport); err != nil {
			return err
		}
		if isNew = id == uuid.Nil; isNew {
			id = uuid.New()
			if err := insertDocument(ctx, tx, principal, id, original.ID, fingerprint[:], incoming); err != nil {
				return err
			}
		}
		if !isImport {
			if err := attachToOperator(ctx, tx, principal, id, original.ID, *incoming.record); err != nil {
				return err
			}
		}
		return notifyChange(ctx, tx, principal.FacilityID)
	})
	return id, isNew, err
}

// findCopy returns uuid.Nil if no document has fingerprint. Each message at the operator needs its
// own answer, so only an import may match a document that came from there.
func findCopy(ctx context.Context, db database.Querier, facilityID uuid.UUID, fingerprint []byte, isImport bool) (id uuid.UUID, err error) {
	err = db.QueryRow(ctx, `
		SELECT coalesce((
			SELECT id FROM edi_documents WHERE facility_id = $1 AND fingerprint = $2 AND ($3 OR message_id IS NULL)
			ORDER BY received_at LIMIT 1), $4)`, facilityID, fingerprint, isImport, uuid.Nil).Scan(&id)
	if err != nil {
		return id, fmt.Errorf("find document with fingerprint %x: %w", fingerprint, err)
	}
	return id, nil
}

// findOperatorDocument returns uuid.Nil if no document has the message id and entity id of record.
func findOperatorDocument(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID, record diadoc.Document) (id uuid.UUID, err error) {
	err = tx.QueryRow(ctx, `
		SELECT coalesce((SELECT id FROM edi_documents WHERE facility_id = $1 AND message_id = $2 AND entity_id = $3), $4)`,
		facilityID, record.MessageID, record.EntityID, uuid.Nil).Scan(&id)
	if err != nil {
		return id, fmt.Errorf("find document with entity id %s: %w", record.EntityID, err)
	}
	return id, nil
}

func insertDocument(ctx context.Context, tx pgx.Tx, principal auth.Principal, id, attachmentID uuid.UUID, fingerprint []byte, incoming arrival) error {
	content := incoming.content
	markCodes := listMarkCodes(content.Lines)
	content.Lines = slices.Clone(content.Lines)
	for index := range content.Lines {
		content.Lines[index].Gtin = findLineGTIN(content.Lines[index])
		content.Lines[index].MarkCodes = []string{}
	}

	_, err := tx.Exec(ctx, `
		INSERT INTO edi_documents (id, facility_id, content, fingerprint, kind, form, file_id, number, number_key, date, revision_number,
			supplier_name, supplier_tax_id, currency_code, total, vat, line_count, read_error, attachment_id, has_marked, signature)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, 'external')`,
		id, principal.FacilityID, content, fingerprint, content.Kind, content.Form, content.FileID, content.Number,
		document.GetNumberKey(content.Number), content.Date.Time, content.RevisionNumber, content.SupplierName, content.SupplierTaxID,
		content.CurrencyCode, content.Total, content.Vat, len(content.Lines), incoming.readError, attachmentID, len(markCodes) > 0)
	if err != nil {
		return fmt.Errorf("insert electronic document %q: %w", content.Number, err)
	}
	if err := insertMarkCodes(ctx, tx, principal.FacilityID, id, markCodes); err != nil {
		return err
	}
	if err := linkByReferences(ctx, tx, principal.FacilityID, id, content); err != nil {
		return err
	}
	return audit.Record(ctx, tx, principal, "edi_document.received", id, audit.Details{"number": content.Number})
}

// attachToOperator also makes the operator's bytes the original, because the signatures cover them.
func attachToOperator(ctx context.Context, tx pgx.Tx, system auth.Principal, id, attachmentID uuid.UUID, record diadoc.Document) error {
	_, err := tx.Exec(ctx, `
		UPDATE edi_documents SET message_id = $3, entity_id = $4, attachment_id = $5, signature = 'awaiting'
		WHERE facility_id = $1 AND id = $2`, system.FacilityID, id, record.MessageID, record.EntityID, attachmentID)
	if err != nil {
		return fmt.Errorf("store operator key of document %s: %w", id, err)
	}
	return applyOperatorRecord(ctx, tx, system, id, record)
}
