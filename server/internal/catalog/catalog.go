// Package catalog holds a facility's items and suppliers, and matches suppliers' lines to items.
package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// DefaultPageSize is the number of records in a page when the request has no limit.
const DefaultPageSize = 2000

// ErrExternallyOwned refuses a change to a field that the inventory control system owns.
var ErrExternallyOwned = problem.Conflict("externally_owned", "the inventory control system owns this record")

// CheckCreate returns problem.ErrForbidden for an accountant who neither receives electronic
// documents nor edits the catalogue.
func CheckCreate(principal auth.Principal) error {
	if principal.Role == api.RoleAccountant {
		return principal.RequireSection(api.SectionEdi, api.SectionCatalog)
	}
	return nil
}

// GetNameKey returns name without differences of case, spacing and ё/е. It fills name_key.
func GetNameKey(name string) string {
	return strings.ReplaceAll(strings.ToLower(cleanText(name)), "ё", "е")
}

func cleanText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// followAlias is an SQL expression for the id that the expression id stands for in facility $1.
func followAlias(id string) string {
	return `coalesce((SELECT target_id FROM catalog_aliases a WHERE a.facility_id = $1 AND a.id = ` + id + `), ` + id + `)`
}

// addAlias makes requestedID, if it is set and differs, a second id of the record targetID.
func addAlias(ctx context.Context, tx database.Querier, facilityID uuid.UUID, requestedID *uuid.UUID, targetID uuid.UUID) error {
	if requestedID == nil || *requestedID == targetID {
		return nil
	}
	_, err := tx.Exec(ctx, `INSERT INTO catalog_aliases (facility_id, id, target_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		facilityID, requestedID, targetID)
	if err != nil {
		return fmt.Errorf("add alias %s of %s: %w", requestedID, targetID, err)
	}
	return nil
}

// lockName serialises the creation of records with nameKey until tx ends.
func lockName(ctx context.Context, tx database.Querier, facilityID uuid.UUID, nameKey string) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, facilityID.String()+nameKey); err != nil {
		return fmt.Errorf("lock name %q: %w", nameKey, err)
	}
	return nil
}

func getOrCreateID(id *uuid.UUID) uuid.UUID {
	if id == nil {
		return uuid.New()
	}
	return *id
}

// findRecord returns the first row of query, or nil if there is none.
func findRecord[Record any](ctx context.Context, db database.Querier, query string, arguments ...any) (*Record, error) {
	rows, _ := db.Query(ctx, query+` LIMIT 1`, arguments...)
	records, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByName[Record])
	if err != nil || len(records) == 0 {
		return nil, err
	}
	return records[0], nil
}

// listPage returns a page of table in name order. A cursor is the id of the previous page's last record.
func listPage[Record any](
	ctx context.Context, db database.Querier, table, columns string, getID func(Record) uuid.UUID,
	facilityID uuid.UUID, cursor *string, limit *int,
) (records []Record, nextCursor *string, err error) {
	pageSize := DefaultPageSize
	if limit != nil {
		pageSize = *limit
	}
	query := `SELECT ` + columns + ` FROM ` + table + ` WHERE facility_id = $1`
	arguments := []any{facilityID, pageSize + 1}
	if cursor != nil {
		lastID, err := uuid.Parse(*cursor)
		if err != nil {
			return nil, nil, problem.InvalidField("cursor", "format")
		}
		query += ` AND (name_key, id) > (SELECT name_key, id FROM ` + table + ` WHERE facility_id = $1 AND id = $3)`
		arguments = append(arguments, lastID)
	}
	rows, _ := db.Query(ctx, query+` ORDER BY name_key, id LIMIT $2`, arguments...)
	records, err = pgx.CollectRows(rows, pgx.RowToStructByName[Record])
	if err != nil {
		return nil, nil, fmt.Errorf("list %s: %w", table, err)
	}
	if len(records) > pageSize {
		return records[:pageSize], new(getID(records[pageSize-1]).String()), nil
	}
	return records, nil, nil
}
