package attachment

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/internal/teststorage"
)

func TestOnlyOldFilesWithoutReferenceAreDeleted(t *testing.T) {
	t.Parallel()
	pool, bucket := testdb.Create(t), teststorage.Create(t)
	owner, service := testdb.CreateFacility(t, pool).Manager, NewService(pool, bucket)
	execSQL := func(query string, arguments ...any) {
		_, err := pool.Exec(t.Context(), query, arguments...)
		testassert.RequireNoError(t, err)
	}
	saveFile := func(age string) uuid.UUID {
		saved, err := service.Save(t.Context(), owner, Upload{ID: uuid.New(), Section: api.SectionPhotoBill, Content: []byte("photo")})
		testassert.RequireNoError(t, err)
		execSQL(`UPDATE attachments SET created_at = now() - $2::text::interval WHERE id = $1`, saved.ID, age)
		return saved.ID
	}
	ids := map[string]uuid.UUID{
		"orphan": saveFile("91 days"), "in an outbox": saveFile("89 days"), "in a column": saveFile("1 year"), "in an array": saveFile("1 year"),
	}
	execSQL(`CREATE TABLE new_feature (facility_id uuid, attachment_id uuid, attachment_ids uuid[])`)
	execSQL(`INSERT INTO new_feature VALUES ($1, $2, NULL), ($1, NULL, ARRAY[$3::uuid])`, owner.FacilityID, ids["in a column"], ids["in an array"])

	testassert.RequireNoError(t, service.DeleteOrphans(t.Context(), owner.FacilityID))

	for name, id := range ids {
		_, rowError := Get(t.Context(), pool, owner, id)
		_, objectError := bucket.Get(t.Context(), formatObjectKey(owner.FacilityID, id))
		if expectedKept := name != "orphan"; (rowError == nil) != expectedKept || (objectError == nil) != expectedKept {
			t.Errorf("file %s: row error = %v, object error = %v; expected kept = %t", name, rowError, objectError, expectedKept)
		}
	}
}

func TestEveryReferenceToAttachmentsHasRecognisedName(t *testing.T) {
	t.Parallel()

	rows, _ := testdb.Create(t).Query(t.Context(), `
		SELECT t.relname || '.' || a.attname
		FROM pg_attribute a JOIN pg_class t ON t.oid = a.attrelid AND t.relkind = 'r' AND t.relnamespace = 'public'::regnamespace
		WHERE a.attname NOT IN ('attachment_id', 'attachment_ids') AND (a.attname LIKE '%attachment%' OR EXISTS (
			SELECT FROM pg_constraint WHERE conrelid = t.oid AND a.attnum = ANY(conkey) AND confrelid = 'attachments'::regclass
		))`)
	columns, err := pgx.CollectRows(rows, pgx.RowTo[string])

	if err != nil || len(columns) > 0 {
		t.Errorf("error = %v, columns that DeleteOrphans does not read = %v; expected none", err, columns)
	}
}
