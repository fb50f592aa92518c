// Package auth describes who is calling and what they may do.
package auth

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/problem"
)

// Principal is an employee acting at one location, or the system acting for a facility.
type Principal struct {
	// EmployeeID is uuid.Nil for the system.
	EmployeeID uuid.UUID
	FacilityID uuid.UUID
	// LocationID and DeviceID are uuid.Nil until the device is bound.
	LocationID uuid.UUID
	DeviceID   uuid.UUID
	SessionID  uuid.UUID
	// InstallationID is the device_id that the app sent at sign-in.
	InstallationID string

	Role     api.Role
	Sections []api.Section
	IsAdmin  bool

	Plan        api.Plan
	TimeZone    *time.Location
	ReclaimsVAT bool
}

// HasSection reports whether p has at least one of sections.
func (p Principal) HasSection(sections ...api.Section) bool {
	return slices.ContainsFunc(sections, func(section api.Section) bool {
		return slices.Contains(p.Sections, section)
	})
}

// HasRole reports whether p has one of roles.
func (p Principal) HasRole(roles ...api.Role) bool {
	return slices.Contains(roles, p.Role)
}

// RequireSection returns problem.ErrForbidden unless p has at least one of sections.
func (p Principal) RequireSection(sections ...api.Section) error {
	if !p.HasSection(sections...) {
		return problem.ErrForbidden.With("sections", sections)
	}
	return nil
}

// RequireRole returns problem.ErrForbidden unless p has one of roles.
func (p Principal) RequireRole(roles ...api.Role) error {
	if !p.HasRole(roles...) {
		return problem.ErrForbidden.With("roles", roles)
	}
	return nil
}

// GetDefaultSections returns the sections of a new employee with role. A manager has all of them.
func GetDefaultSections(role api.Role) []api.Section {
	shared := []api.Section{api.SectionEdi, api.SectionWarehouseDocuments, api.SectionAssistant}
	storeroom := []api.Section{api.SectionPhotoBill, api.SectionCashReceipts, api.SectionDirectNote, api.SectionStocktake}
	switch role {
	case api.RoleManager:
		return slices.Concat(storeroom, shared, []api.Section{api.SectionAnalytics, api.SectionBarcodeLinks, api.SectionCatalog})
	case api.RoleMerchandiser:
		return slices.Concat(storeroom, shared)
	case api.RoleAccountant:
		return append(shared, api.SectionAnalytics)
	default:
		return nil
	}
}
