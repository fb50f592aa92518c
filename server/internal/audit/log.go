package audit

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const defaultPageSize = 50

// isAdministrative selects the category "administration". It is the predicate of the index
// audit_log_administration, so a further entity needs a migration.
const isAdministrative = `split_part(a.action, '.', 1) IN ('access_code', 'connection', 'device', 'employee', 'facility', 'location', 'store')`

// ListLog returns one page of the facility's entries, newest first.
func ListLog(ctx context.Context, db database.Querier, facilityID uuid.UUID, filter api.ListAuditLogParams) (log api.AuditLog, err error) {
	pageSize, beforeID := defaultPageSize, int64(math.MaxInt64)
	if filter.Limit != nil {
		pageSize = *filter.Limit
	}
	if filter.Cursor != nil {
		if beforeID, err = strconv.ParseInt(*filter.Cursor, 10, 64); err != nil {
			return api.AuditLog{}, problem.InvalidField("cursor", "format")
		}
	}

	condition := `a.facility_id = @facility_id AND a.id < @before_id`
	if filter.EmployeeID != nil {
		condition += ` AND a.employee_id = @employee_id`
	}
	if filter.Category != nil && *filter.Category == api.AuditCategoryAdministration {
		condition += ` AND ` + isAdministrative
	} else if filter.Category != nil {
		condition += ` AND NOT ` + isAdministrative
	}

	// The best index depends on how active the employee is, so the plan is not cached.
	rows, _ := db.Query(ctx, `
		SELECT a.id, a.action, a.entity_id, a.details, a.created_at,
			(SELECT name FROM employees WHERE id = a.employee_id) AS employee_name,
			coalesce(
				(SELECT number FROM documents WHERE facility_id = a.facility_id AND id = a.entity_id),
				(SELECT number FROM edi_documents WHERE facility_id = a.facility_id AND id = a.entity_id),
				(SELECT name FROM employees WHERE facility_id = a.facility_id AND id IN (a.entity_id, (a.details->>'employee_id')::uuid) LIMIT 1),
				(SELECT name FROM items WHERE facility_id = a.facility_id AND id = a.entity_id),
				(SELECT i.name FROM recipe_cards r JOIN items i ON i.id = r.dish_item_id WHERE r.facility_id = a.facility_id AND r.id = a.entity_id),
				a.details->>'name', a.details->>'number'
			) AS entity_name
		FROM audit_log a WHERE `+condition+` ORDER BY a.id DESC LIMIT @limit`, pgx.QueryExecModeCacheDescribe,
		pgx.NamedArgs{"facility_id": facilityID, "before_id": beforeID, "employee_id": filter.EmployeeID, "limit": pageSize + 1})
	if log.Items, err = pgx.CollectRows(rows, pgx.RowToStructByName[api.AuditLogEntry]); err != nil {
		return api.AuditLog{}, fmt.Errorf("list audit log of facility %s: %w", facilityID, err)
	}
	if len(log.Items) > pageSize {
		log.Items = log.Items[:pageSize]
		log.NextCursor = new(strconv.FormatInt(log.Items[pageSize-1].ID, 10))
	}
	return log, nil
}
