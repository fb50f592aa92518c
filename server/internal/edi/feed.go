package edi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/connector/httpretry"
	"zapas/internal/edi/edixml"
	"zapas/internal/problem"
)

// SyncInbox reads the operator's event feed from the facility's stored cursor to its end. A failure
// of the operator is stored with the feed, and the next call resumes at the page that failed.
func (s *Service) SyncInbox(ctx context.Context, facilityID uuid.UUID) error {
	source, feedError := s.loadOperator(ctx, facilityID)
	if errors.Is(feedError, connection.ErrNotConfigured) {
		return nil
	}
	if feedError == nil {
		feedError = s.readFeed(ctx, facilityID, source)
	}
	errorCode := getErrorCode(feedError)
	if feedError != nil && errorCode == "" {
		return feedError
	}

	result, err := s.pool.Exec(ctx, `
		INSERT INTO edi_feeds AS feed (facility_id, sync_error) VALUES ($1, nullif($2, ''))
		ON CONFLICT (facility_id) DO UPDATE SET sync_error = excluded.sync_error
		WHERE feed.sync_error IS DISTINCT FROM excluded.sync_error`, facilityID, errorCode)
	if err != nil {
		return fmt.Errorf("store result of the feed: %w", err)
	}
	if result.RowsAffected() > 0 {
		err = notifyChange(ctx, s.pool, facilityID)
	}
	return errors.Join(err, s.recordResult(ctx, facilityID, source.account, feedError))
}

func (s *Service) readFeed(ctx context.Context, facilityID uuid.UUID, source operator) error {
	system, err := auth.LoadSystemPrincipal(ctx, s.pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	var cursor string
	err = s.pool.QueryRow(ctx, `
		INSERT INTO edi_feeds AS feed (facility_id, box_id) VALUES ($1, $2)
		ON CONFLICT (facility_id) DO UPDATE SET box_id = $2, cursor = CASE WHEN feed.box_id = $2 THEN feed.cursor ELSE '' END
		RETURNING cursor`, facilityID, source.account.Settings[SettingBoxID]).Scan(&cursor)
	if err != nil {
		return fmt.Errorf("read feed cursor: %w", err)
	}

	for {
		events, err := source.client.ListEvents(ctx, cursor)
		if err != nil || len(events) == 0 || events[len(events)-1].IndexKey == cursor {
			return err
		}
		for _, event := range events {
			if err := s.applyEvent(ctx, system, source, event); err != nil {
				return err
			}
		}
		cursor = events[len(events)-1].IndexKey
		if _, err := s.pool.Exec(ctx, `UPDATE edi_feeds SET cursor = $2 WHERE facility_id = $1`, facilityID, cursor); err != nil {
			return fmt.Errorf("store feed cursor: %w", err)
		}
	}
}

// applyEvent refreshes the known documents of the event's message and fetches the new ones. It can be repeated.
func (s *Service) applyEvent(ctx context.Context, system auth.Principal, source operator, event diadoc.Event) error {
	knownIDs := map[diadoc.DocumentKey]uuid.UUID{}
	var id uuid.UUID
	var knownKey diadoc.DocumentKey
	rows, _ := s.pool.Query(ctx, `SELECT id, message_id, entity_id FROM edi_documents WHERE facility_id = $1 AND message_id = $2`,
		system.FacilityID, event.GetMessageID())
	_, err := pgx.ForEachRow(rows, []any{&id, &knownKey.MessageID, &knownKey.EntityID}, func() error {
		knownIDs[knownKey] = id
		return nil
	})
	if err != nil {
		return fmt.Errorf("list documents of message %s: %w", event.GetMessageID(), err)
	}

	for key, id := range knownIDs {
		if err := s.refreshDocument(ctx, system, source, id, key); err != nil && !isDocumentFailure(err) {
			return err
		}
	}
	for _, key := range event.ListNewDocumentKeys() {
		if _, isKnown := knownIDs[key]; isKnown {
			continue
		}
		if err := s.fetchDocument(ctx, system, source, key); isDocumentFailure(err) {
			slog.WarnContext(ctx, "electronic document was skipped",
				"facility_id", system.FacilityID, "message_id", key.MessageID, "error", source.account.Secrets.Redact(err))
		} else if err != nil {
			return err
		}
	}
	return nil
}

// isDocumentFailure reports whether err is permanent and concerns one document, such as a deleted or
// an oversized one. It must not stop the feed.
func isDocumentFailure(err error) bool {
	return errors.Is(err, diadoc.ErrRefused) || errors.Is(err, httpretry.ErrResponseTooLarge) ||
		errors.Is(err, attachment.ErrEmpty) || errors.Is(err, attachment.ErrTooLarge)
}

func (s *Service) fetchDocument(ctx context.Context, system auth.Principal, source operator, key diadoc.DocumentKey) error {
	record, err := source.client.GetDocument(ctx, key)
	if err != nil || record.IsDeleted || !record.IsIncomingSupplierDocument() {
		return err
	}
	incoming := arrival{record: &record, file: edixml.File{Name: record.FileName}}
	if incoming.file.Content, err = source.client.GetContent(ctx, key); err != nil {
		return err
	}
	if incoming.content, err = edixml.Parse(incoming.file.Content); err != nil {
		incoming.content, incoming.readError = describeUnreadable(record, time.Now().In(system.TimeZone)), new(problem.GetCode(err))
	}
	_, _, err = storeArrival(ctx, s.pool, s.attachments, system, incoming)
	return err
}

// describeUnreadable lists a file that cannot be parsed under the operator's values, so that it is not missed.
func describeUnreadable(record diadoc.Document, today time.Time) api.EdiContent {
	content := api.EdiContent{
		Kind: api.EdiKindTransferDoc, Form: api.EdiFormTransfer, FileID: record.EntityID, Number: record.DocumentNumber,
		CurrencyCode: edixml.RoubleCode, Lines: []api.EdiLine{}, References: []api.EdiReference{},
	}
	content.Date.Time = record.GetDate(today)
	if record.TypeNamedID == diadoc.TypeWaybill {
		content.Kind, content.Form = api.EdiKindTransportWaybill, api.EdiFormWaybill
	}
	return content
}
