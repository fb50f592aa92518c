package inventorysync

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/connector/inventory"
	"zapas/internal/problem"
)

// probeResult is what one login has shown.
type probeResult struct {
	account   connection.Connection
	structure inventory.Structure
	// callError is the server's failure. Without one, unpostError is the result of CheckUnpost.
	callError, unpostError error
}

func (r probeResult) hasCloudFailure() bool {
	return r.unpostError != nil && !errors.Is(r.unpostError, inventory.ErrCannotUnpost)
}

// probeConnection logs in with the saved connection, reads three short lists and logs out. It records
// the server's result on the connection.
func (s Service) probeConnection(ctx context.Context, facilityID uuid.UUID) (result probeResult, err error) {
	err = s.withSession(ctx, facilityID, priorityUser, func(session *session) error {
		result.account = session.connection
		if result.structure, result.callError = session.system.ReadStructure(ctx); result.callError == nil {
			result.unpostError = session.system.CheckUnpost(ctx)
		}
		return s.recordResult(ctx, facilityID, result.account, result.callError)
	})
	return result, err
}

func (s Service) recordResult(ctx context.Context, facilityID uuid.UUID, account connection.Connection, callError error) error {
	return s.Connections.RecordResult(ctx, facilityID, account, callError, string(getErrorCode(callError)))
}

// CheckConnection returns a failure of the system as a *problem.Error, with the parameter "is_cloud"
// if only the cloud credentials failed.
func (s Service) CheckConnection(ctx context.Context, facilityID uuid.UUID) error {
	probe, err := s.probeConnection(ctx, facilityID)
	switch {
	case err != nil:
		return err
	case probe.callError != nil:
		return connection.DescribeFailure(probe.callError, string(getErrorCode(probe.callError)))
	case probe.hasCloudFailure():
		return connection.DescribeFailure(probe.unpostError, string(getErrorCode(probe.unpostError))).With("is_cloud", true)
	default:
		return nil
	}
}

// ListChoices returns the records of the system that the settings can name, and the system's failure
// as a problem with an api.InventoryErrorCode.
func (s Service) ListChoices(ctx context.Context, facilityID uuid.UUID) (api.InventorySystemTest, error) {
	probe, err := s.probeConnection(ctx, facilityID)
	if err != nil {
		return api.InventorySystemTest{}, err
	}
	if probe.callError != nil {
		return api.InventorySystemTest{}, problem.Conflict(string(getErrorCode(probe.callError)), "the inventory control system did not accept the connection").
			With("text", probe.account.Secrets.Redact(probe.callError))
	}
	choices := api.InventorySystemTest{
		Departments: convertRecords(probe.structure.Departments),
		Accounts:    convertRecords(probe.structure.ExpenseAccounts),
		CanUnpost:   probe.unpostError == nil,
	}
	if probe.hasCloudFailure() {
		choices.UnpostErrorCode = new(getErrorCode(probe.unpostError))
	}
	return choices, nil
}

func convertRecords(records []inventory.Record) []api.InventoryRecord {
	converted := make([]api.InventoryRecord, len(records))
	for index, record := range records {
		converted[index] = api.InventoryRecord{ID: record.ID, Name: record.Name}
	}
	return converted
}
