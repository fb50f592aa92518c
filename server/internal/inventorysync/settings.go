package inventorysync

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/posting"
	"zapas/internal/problem"
)

// listMappings returns each location with its department. Without a setting a location keeps the
// department of the last sync, so that adding a location does not undo an automatic mapping.
func listMappings(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.DepartmentMapping, error) {
	rows, _ := db.Query(ctx, `
		SELECT l.id AS location_id, l.name AS location_name,
			nullif(lower(coalesce(c.settings ->> ($2 || l.id), s.departments ->> l.id::text)), '') AS department_id
		FROM locations l JOIN connections c ON c.facility_id = l.facility_id AND c.kind = 'iiko'
		LEFT JOIN inventory_syncs s ON s.facility_id = l.facility_id
		WHERE l.facility_id = $1 ORDER BY l.created_at`, facilityID, SettingDepartmentPrefix)
	mappings, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.DepartmentMapping])
	if err != nil {
		return nil, fmt.Errorf("list departments of facility %s: %w", facilityID, err)
	}
	return mappings, nil
}

// GetSettings returns the settings that name records of the system.
func (s Service) GetSettings(ctx context.Context, facilityID uuid.UUID) (settings api.InventorySettings, err error) {
	account, err := s.Connections.Load(ctx, facilityID, api.ConnectionKindIiko)
	if err != nil {
		return settings, err
	}
	if settings.Departments, err = listMappings(ctx, s.Pool, facilityID); err != nil {
		return settings, err
	}
	if accountID := account.Settings[SettingWriteoffAccountID]; accountID != "" {
		settings.WriteoffAccountID = &accountID
	}
	err = s.Pool.QueryRow(ctx, `SELECT (SELECT id FROM suppliers WHERE facility_id = $1 AND external_id = lower($2))`,
		facilityID, account.Settings[SettingDefaultSupplierID]).Scan(&settings.DefaultSupplierID)
	if err != nil {
		return settings, fmt.Errorf("find default supplier: %w", err)
	}
	return settings, nil
}

// SaveSettings keeps the connection's other settings, and the departments of locations that input omits.
func (s Service) SaveSettings(ctx context.Context, principal auth.Principal, input api.InventorySettings) (api.InventorySettings, error) {
	account, err := s.Connections.Load(ctx, principal.FacilityID, api.ConnectionKindIiko)
	if err != nil {
		return input, err
	}
	if err := s.applyDepartments(ctx, principal.FacilityID, account, input.Departments); err != nil {
		return input, err
	}
	account.Settings[SettingWriteoffAccountID], account.Settings[SettingDefaultSupplierID] = "", ""
	if input.WriteoffAccountID != nil {
		account.Settings[SettingWriteoffAccountID] = *input.WriteoffAccountID
	}
	if input.DefaultSupplierID != nil {
		supplier, err := catalog.FindSupplier(ctx, s.Pool, principal.FacilityID, *input.DefaultSupplierID)
		switch {
		case err != nil:
			return input, err
		case supplier == nil:
			return input, catalog.ErrUnknownSupplier
		case supplier.ExternalID == nil:
			return input, posting.ErrSupplierNotLinked.With("name", supplier.Name)
		}
		account.Settings[SettingDefaultSupplierID] = *supplier.ExternalID
	}
	if err := s.Connections.Save(ctx, principal, account); err != nil {
		return input, err
	}
	return s.GetSettings(ctx, principal.FacilityID)
}

// ErrDepartmentTaken refuses to map one department to two locations.
var ErrDepartmentTaken = problem.Invalid("department_taken", "two locations have the same department_id")

func (s Service) applyDepartments(ctx context.Context, facilityID uuid.UUID, account connection.Connection, changed []api.DepartmentMapping) error {
	stored, err := listMappings(ctx, s.Pool, facilityID)
	if err != nil {
		return err
	}
	departmentIDs := map[uuid.UUID]string{}
	for index, mapping := range slices.Concat(stored, changed) {
		if _, exists := departmentIDs[mapping.LocationID]; !exists && index >= len(stored) {
			return problem.ErrNotFound
		}
		departmentIDs[mapping.LocationID] = ""
		if mapping.DepartmentID != nil {
			departmentIDs[mapping.LocationID] = strings.ToLower(*mapping.DepartmentID)
		}
	}
	mapped := slices.DeleteFunc(slices.Sorted(maps.Values(departmentIDs)), func(id string) bool { return id == "" })
	if len(slices.Compact(mapped)) < len(mapped) {
		return ErrDepartmentTaken
	}
	for locationID, departmentID := range departmentIDs {
		account.Settings[SettingDepartmentPrefix+locationID.String()] = departmentID
	}
	return nil
}
