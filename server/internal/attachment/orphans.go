package attachment

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// orphanRetention is as long as a session lasts, because the document of an upload may still be in
// the outbox of a phone that has been offline since.
const orphanRetention = 90 * 24 * time.Hour

// DeleteOrphans removes the facility's files that are older than orphanRetention and that no row
// refers to. A reference is a column named attachment_id or attachment_ids, in any table.
func (s *Service) DeleteOrphans(ctx context.Context, facilityID uuid.UUID) error {
	referencesQuery, err := s.buildReferencesQuery(ctx)
	if err != nil {
		return err
	}
	// The row is hidden first and deleted last, so that the next run finishes an interrupted removal.
	rows, _ := s.pool.Query(ctx, `
		UPDATE attachments a SET is_stored = false
		WHERE facility_id = $1 AND created_at < now() - $2::interval
			AND NOT EXISTS (SELECT FROM (`+referencesQuery+`) reference (id) WHERE reference.id = a.id)
		RETURNING id`, facilityID, orphanRetention)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("find orphaned attachments of facility %s: %w", facilityID, err)
	}
	for _, id := range ids {
		if err := s.bucket.Delete(ctx, formatObjectKey(facilityID, id)); err != nil {
			return err
		}
		if _, err := s.pool.Exec(ctx, `DELETE FROM attachments WHERE facility_id = $1 AND id = $2`, facilityID, id); err != nil {
			return fmt.Errorf("delete attachment %s: %w", id, err)
		}
	}
	return nil
}

// buildReferencesQuery returns a query of the attachment ids in use in facility $1. It reads the
// schema, because a table missing from a fixed list would lose its files.
func (s *Service) buildReferencesQuery(ctx context.Context) (string, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT format('SELECT %s FROM %I WHERE facility_id = $1',
			CASE column_name WHEN 'attachment_ids' THEN 'unnest(attachment_ids)' ELSE 'attachment_id' END, table_name)
		FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name IN ('attachment_id', 'attachment_ids')`)
	queries, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return "", fmt.Errorf("list columns that refer to attachments: %w", err)
	}
	return strings.Join(queries, " UNION ALL "), nil
}
