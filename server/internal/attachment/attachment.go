// Package attachment keeps the original bytes of photos, PDFs, spreadsheets and XML files.
package attachment

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
	"zapas/internal/recognition"
	"zapas/internal/storage"
)

// MaxSize is the largest file in bytes.
const MaxSize = recognition.MaxFileSize

const columns = `id, section, file_name, content_type, size, created_at`

// Errors of Save.
var (
	ErrTooLarge = recognition.ErrFileTooLarge
	ErrEmpty    = problem.Invalid("file_empty", "the file is empty")
	ErrIDTaken  = problem.Conflict("attachment_id_taken", "another file has this id")
)

// Service stores files and checks access to them.
type Service struct {
	pool   *pgxpool.Pool
	bucket *storage.Bucket
}

// NewService keeps the descriptions in pool and the bytes in bucket.
func NewService(pool *pgxpool.Pool, bucket *storage.Bucket) *Service {
	return &Service{pool: pool, bucket: bucket}
}

// Upload is the input of Save. The phone creates ID, so that it can repeat an upload.
type Upload struct {
	ID       uuid.UUID
	Section  api.Section
	FileName string
	Content  []byte
}

// Save stores a file of the owner, who must have upload.Section. Repeating it with the same id and
// content succeeds. It calls S3, so it must not run inside a transaction.
func (s *Service) Save(ctx context.Context, owner auth.Principal, upload Upload) (api.Attachment, error) {
	if err := owner.RequireSection(upload.Section); err != nil {
		return api.Attachment{}, err
	}
	if len(upload.Content) == 0 {
		return api.Attachment{}, ErrEmpty
	}
	if len(upload.Content) > MaxSize {
		return api.Attachment{}, ErrTooLarge
	}

	checksum := sha256.Sum256(upload.Content)
	contentType, _, _ := strings.Cut(http.DetectContentType(upload.Content), ";")
	dimensions := measureUpload(ctx, upload)
	rows, _ := s.pool.Query(ctx, `
		INSERT INTO attachments AS a
			(id, facility_id, location_id, employee_id, section, file_name, content_type, size, sha256, page_count, max_pixel_count)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (id) DO UPDATE SET file_name = a.file_name
			WHERE (a.facility_id, a.employee_id, a.sha256)
				IS NOT DISTINCT FROM (excluded.facility_id, excluded.employee_id, excluded.sha256)
		RETURNING `+columns,
		upload.ID, owner.FacilityID, database.ToNullableID(owner.LocationID), database.ToNullableID(owner.EmployeeID),
		upload.Section, upload.FileName, contentType, len(upload.Content), checksum[:], dimensions.PageCount, dimensions.MaxPixelCount)
	attachment, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Attachment])
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Attachment{}, ErrIDTaken
	}
	if err != nil {
		return api.Attachment{}, fmt.Errorf("insert attachment %s: %w", upload.ID, err)
	}

	if err := s.bucket.Put(ctx, formatObjectKey(owner.FacilityID, upload.ID), upload.Content); err != nil {
		return api.Attachment{}, err
	}
	if _, err := s.pool.Exec(ctx, `UPDATE attachments SET is_stored = true WHERE id = $1`, upload.ID); err != nil {
		return api.Attachment{}, fmt.Errorf("mark attachment %s as stored: %w", upload.ID, err)
	}
	return attachment, nil
}

// Get returns the description of a file in the reader's location. An assistant file is private to
// its owner. A file needs its section; warehouse_documents also reads the sources of documents.
func Get(ctx context.Context, db database.Querier, reader auth.Principal, id uuid.UUID) (api.Attachment, error) {
	rows, _ := db.Query(ctx, `
		SELECT `+columns+` FROM attachments
		WHERE facility_id = $1 AND id = $2 AND is_stored
			AND coalesce(location_id = $3, true) AND (section <> 'assistant' OR employee_id = $4)`,
		reader.FacilityID, id, database.ToNullableID(reader.LocationID), reader.EmployeeID)
	attachment, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Attachment])
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Attachment{}, problem.ErrNotFound
	}
	if err != nil {
		return api.Attachment{}, fmt.Errorf("read attachment %s: %w", id, err)
	}

	sections := []api.Section{attachment.Section}
	switch attachment.Section {
	case api.SectionPhotoBill, api.SectionCashReceipts, api.SectionDirectNote, api.SectionStocktake, api.SectionEdi:
		sections = append(sections, api.SectionWarehouseDocuments)
	}
	if err := reader.RequireSection(sections...); err != nil {
		return api.Attachment{}, err
	}
	return attachment, nil
}

// Read returns a file's description and bytes after the access check of Get.
func (s *Service) Read(ctx context.Context, reader auth.Principal, id uuid.UUID) (api.Attachment, []byte, error) {
	attachment, err := Get(ctx, s.pool, reader, id)
	if err != nil {
		return api.Attachment{}, nil, err
	}
	content, err := s.bucket.Get(ctx, formatObjectKey(reader.FacilityID, id))
	return attachment, content, err
}

// Open is Read for a caller that streams the bytes. The caller closes content.
func (s *Service) Open(ctx context.Context, reader auth.Principal, id uuid.UUID) (attachment api.Attachment, content io.ReadCloser, err error) {
	if attachment, err = Get(ctx, s.pool, reader, id); err != nil {
		return api.Attachment{}, nil, err
	}
	content, err = s.bucket.Open(ctx, formatObjectKey(reader.FacilityID, id))
	return attachment, content, err
}

func formatObjectKey(facilityID, id uuid.UUID) string {
	return fmt.Sprintf("attachments/%s/%s", facilityID, id)
}
